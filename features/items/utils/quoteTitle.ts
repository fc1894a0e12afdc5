import { truncateText } from '@dayleaf/core';

const MAX_QUOTED_TITLE_LENGTH = 40;

/** Returns `title` in quotation marks, shortened to fit within a sentence. */
export function quoteTitle(title: string): string {
  return `“${truncateText(title, MAX_QUOTED_TITLE_LENGTH)}”`;
}
