import { getPlainText, type DocumentNode } from '@dayleaf/core';
import { isSafeLinkUrl } from '@/shared/utils/linkUrl';

/** Returns the attachment's path relative to the Markdown file, or null when it is not exported. */
type GetAttachmentPath = (attachmentId: string) => string | null;

/** From the innermost to the outermost. */
const EMPHASIS_DELIMITERS = { italic: '*', bold: '**', strike: '~~' };
const LIST_TYPES = new Set(['bulletList', 'orderedList', 'taskList']);
const MAX_HEADING_LEVEL = 6;

function escapeText(text: string): string {
  return text.replace(/[\\`*_[\]<>~|]|&(?=#?\w+;)/g, '\\$&');
}

/** Escapes what would start a heading, list or rule at the beginning of a line. */
function escapeLineStarts(text: string): string {
  return text
    .replace(/^[ \t]+/gm, '')
    .replace(/^[#+=-]/gm, '\\$&')
    .replace(/^(\d+)([.)])(?=\s|$)/gm, '$1\\$2');
}

function encodeDestination(url: string): string {
  return url.replaceAll(' ', '%20').replaceAll('(', '%28').replaceAll(')', '%29');
}

/** Returns a run of backticks that is longer than any in `code`. */
function getCodeDelimiter(code: string, minLength: number): string {
  let delimiter = '`'.repeat(minLength);
  while (code.includes(delimiter)) delimiter += '`';
  return delimiter;
}

function renderCodeSpan(code: string): string {
  const delimiter = getCodeDelimiter(code, 1);
  return [delimiter, code, delimiter].join(code.includes('`') ? ' ' : '');
}

function renderInlineNode({ type, text = '', marks = [] }: DocumentNode): string {
  if (type === 'hardBreak') return '  \n';
  // A delimiter next to a space is not emphasis, so the spaces stay outside.
  const trimmedText = text.trim();
  if (trimmedText === '') return text;

  const hasMark = (markType: string): boolean => marks.some((mark) => mark.type === markType);
  let markdown = hasMark('code') ? renderCodeSpan(trimmedText) : escapeText(trimmedText);
  for (const [markType, delimiter] of Object.entries(EMPHASIS_DELIMITERS))
    if (hasMark(markType)) markdown = delimiter + markdown + delimiter;
  const url = marks.find((mark) => mark.type === 'link')?.attrs?.href;
  if (isSafeLinkUrl(url)) markdown = `[${markdown}](${encodeDestination(url)})`;
  return text.replace(trimmedText, () => markdown);
}

function renderInlineContent({ content = [] }: DocumentNode): string {
  return content.map(renderInlineNode).join('');
}

function renderMedia({ type, attrs }: DocumentNode, getAttachmentPath: GetAttachmentPath): string {
  const label = type === 'photo' ? 'Photo' : 'Drawing';
  const path = getAttachmentPath(String(attrs?.attachmentId));
  return path === null
    ? `*(${label} missing: it couldn't be downloaded for this export.)*`
    : `![${label}](${encodeDestination(path)})`;
}

function renderList(list: DocumentNode, getAttachmentPath: GetAttachmentPath): string {
  const entries = (list.content ?? []).map(({ type, attrs, content = [] }, index) => {
    const marker =
      list.type === 'orderedList' ? `${Number(list.attrs?.start ?? 1) + index}. ` : '- ';
    const checkbox = type === 'taskItem' ? `[${attrs?.checked === true ? 'x' : ' '}] ` : '';
    const blocks = content.map(
      (block) =>
        (LIST_TYPES.has(block.type) ? '\n' : '\n\n') + renderBlock(block, getAttachmentPath),
    );
    const text = blocks.join('').trim();
    return marker + checkbox + text.replace(/\n(?=.)/g, `\n${' '.repeat(marker.length)}`);
  });
  return entries.join('\n');
}

function renderChildBlocks(
  { content = [] }: DocumentNode,
  getAttachmentPath: GetAttachmentPath,
): string {
  return content
    .map((block) => renderBlock(block, getAttachmentPath))
    .filter((markdown) => markdown !== '')
    .join('\n\n');
}

function renderBlock(block: DocumentNode, getAttachmentPath: GetAttachmentPath): string {
  if (LIST_TYPES.has(block.type)) return renderList(block, getAttachmentPath);
  switch (block.type) {
    case 'text':
      return renderInlineNode(block);
    case 'paragraph':
      return escapeLineStarts(renderInlineContent(block));
    case 'heading': {
      const level = Math.min(MAX_HEADING_LEVEL, Math.max(1, Number(block.attrs?.level) || 1));
      return `${'#'.repeat(level)} ${renderInlineContent(block)}`;
    }
    case 'photo':
    case 'drawing':
      return renderMedia(block, getAttachmentPath);
    case 'blockquote':
      return renderChildBlocks(block, getAttachmentPath).replace(/^/gm, '> ');
    case 'codeBlock': {
      const code = getPlainText(block);
      const fence = getCodeDelimiter(code, 3);
      return [fence, code, fence].join('\n');
    }
    case 'horizontalRule':
      return '---';
    default:
      return renderChildBlocks(block, getAttachmentPath);
  }
}

/** Returns `document` as GitHub-flavoured Markdown, under a heading unless `title` is empty. */
export function renderMarkdown(
  title: string,
  document: DocumentNode | null,
  getAttachmentPath: GetAttachmentPath,
): string {
  const heading = title.trim() === '' ? '' : `# ${escapeText(title.trim())}\n\n`;
  const body = document ? renderChildBlocks(document, getAttachmentPath) : '';
  return `${(heading + body).trimEnd()}\n`;
}
