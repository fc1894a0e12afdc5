import { getPlainText, truncateText, type DocumentNode } from '@dayleaf/core';

const MAX_DERIVED_TITLE_LENGTH = 60;

export function deriveTitle(plainText: string): string {
  const [firstLine = ''] = plainText.trim().split('\n', 1);
  return truncateText(firstLine.trim(), MAX_DERIVED_TITLE_LENGTH) || 'Untitled';
}

/** A page without a title is named after its first line. */
export function getPageTitle(title: string, content: DocumentNode | null): string {
  return title.trim() || deriveTitle(getPlainText(content));
}
