import { getPlainText, truncateText, type DocumentNode } from '@dayleaf/core';

const MAX_DERIVED_TITLE_LENGTH = 60;

/** A page without a title is named after its first line. */
export function getPageTitle(title: string, content: DocumentNode | null): string {
  const [firstLine = ''] = getPlainText(content).trim().split('\n', 1);
  return title.trim() || truncateText(firstLine.trim(), MAX_DERIVED_TITLE_LENGTH) || 'Untitled';
}
