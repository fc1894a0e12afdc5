import {
  findNodes,
  getChecklistProgress,
  getPlainText,
  truncateText,
  type DocumentNode,
} from '@dayleaf/core';

const MAX_TEXT_LENGTH = 240;
const MAX_ENTRY_COUNT = 3;

interface MemoPreview {
  /** The start of the text outside checklists. */
  text: string;
  /** The first checklist entries, those still unchecked first. */
  entries: { text: string; isChecked: boolean }[];
}

export function getMemoPreview(body: DocumentNode | null): MemoPreview {
  const blocks = (body?.content ?? []).filter((block) => block.type !== 'taskList');
  const lines = getPlainText({ type: 'doc', content: blocks }).split('\n');
  const entries = findNodes(body, ['taskItem']).map((entry) => ({
    text: getPlainText(entry.content?.[0] ?? null),
    isChecked: entry.attrs?.checked === true,
  }));
  return {
    text: truncateText(lines.filter((line) => line.trim() !== '').join('\n'), MAX_TEXT_LENGTH),
    entries: [
      ...entries.filter((entry) => !entry.isChecked),
      ...entries.filter((entry) => entry.isChecked),
    ].slice(0, MAX_ENTRY_COUNT),
  };
}

/** Returns the preview for screen readers, which cannot reach the text inside a labelled card. */
export function describeMemoBody(body: DocumentNode | null): string {
  const { checkedCount, totalCount } = getChecklistProgress(body);
  return [totalCount > 0 && `${checkedCount} of ${totalCount} checked`, getMemoPreview(body).text]
    .filter(Boolean)
    .join(', ');
}
