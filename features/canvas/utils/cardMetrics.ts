import { estimateLineCount } from '@dayleaf/core/board';
import { Typography } from '@/shared/constants/typography';

/** The padding and border on each side of a `CardFace`. */
export const CARD_INSET = 13;
const BADGE_ROW_HEIGHT = 34;

/** Returns the height at which a card of `width` shows all of `title` and one row of badges. */
export function getCardHeight(title: string, width: number): number {
  const { fontSize, lineHeight } = Typography.bodyMedium;
  const lineCount = estimateLineCount(title, fontSize, Math.max(fontSize, width - 2 * CARD_INSET));
  return lineCount * lineHeight + BADGE_ROW_HEIGHT + 2 * CARD_INSET;
}

export function countFittingTitleLines(cardHeight: number): number {
  return Math.max(1, Math.floor((cardHeight - 2 * CARD_INSET) / Typography.bodyMedium.lineHeight));
}
