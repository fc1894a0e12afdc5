// Fits imported values to the limits that the server enforces. Whatever is cut stays in the body.
import {
  countJsonBytes,
  createParagraph,
  findExceededDocumentLimit,
  getPlainText,
  MAX_DOCUMENT_BYTES,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
  truncateText,
  type DocumentNode,
} from '@dayleaf/core';
import type { Place } from '@/shared/api/generated';
import { addDetail, type SourceItem } from './sourceContent';

const DOCUMENT_OVERHEAD_BYTES = 100;
const LINE_SEGMENT = /[^]{1,50000}/gu;

/** Returns `text` on one line, without control characters. */
export function toSingleLine(text: string): string {
  return text.replace(/[\s\u0000-\u001f]+/g, ' ').trim();
}

export function fitTitle(item: SourceItem): string {
  const title = toSingleLine(item.title);
  if (title === '') {
    item.warningKinds.push('missingTitle');
    return truncateText(toSingleLine(getPlainText(item.blocks[0] ?? null))) || 'Untitled';
  }
  if (title.length > MAX_TITLE_LENGTH) {
    item.blocks.unshift(createParagraph(title));
    item.warningKinds.push('longTitle');
  }
  return truncateText(title);
}

export function fitTags(item: SourceItem): string[] {
  const tagsByKey = new Map<string, string>();
  for (const tag of item.tags.map(toSingleLine)) {
    const shortTag = truncateText(tag, MAX_TAG_LENGTH);
    const key = shortTag.toLowerCase();
    if (tag !== '' && !tagsByKey.has(key) && tagsByKey.size < MAX_TAG_COUNT)
      tagsByKey.set(key, shortTag);
    if (shortTag !== tag || !tagsByKey.has(key)) addDetail(item, 'Tag', tag, 'excessTags');
  }
  return [...tagsByKey.values()];
}

export function fitPlace(item: SourceItem): Place | null {
  if (!item.place) return null;
  const { label } = item.place;
  if (label.length > MAX_TITLE_LENGTH) addDetail(item, 'Location', label);
  return { ...item.place, label: truncateText(toSingleLine(label)) };
}

function splitText(text: string): DocumentNode[] {
  const paragraphs = text
    .split('\n')
    .flatMap((line) => line.match(LINE_SEGMENT) ?? [''])
    .map(createParagraph);
  const documents: DocumentNode[] = [];
  let content: DocumentNode[] = [];
  let remainingBytes = 0;
  for (const paragraph of paragraphs) {
    const byteCount = countJsonBytes(paragraph) + ','.length;
    if (byteCount > remainingBytes) {
      content = [];
      documents.push({ type: 'doc', content });
      remainingBytes = MAX_DOCUMENT_BYTES - DOCUMENT_OVERHEAD_BYTES;
    }
    content.push(paragraph);
    remainingBytes -= byteCount;
  }
  return documents;
}

/** Returns the body of `item` as the fewest documents that the server accepts: usually one, or none. */
export function fitBody(item: SourceItem): DocumentNode[] {
  const details = [...new Set(item.details.map(toSingleLine))].map(createParagraph);
  const body = { type: 'doc', content: [...item.blocks, ...details] };
  if (body.content.length === 0) return [];
  if (findExceededDocumentLimit(body) === null) return [body];
  item.warningKinds.push('longBody');
  return splitText(getPlainText(body));
}
