import { compareByOrder, getDueDate, getDueTime, normalizeSearchText } from '@dayleaf/core';
import { getCardItem, type SheetContent } from '@/repositories/sheetContent';
import type { BoardElement } from '@/shared/api/generated';
import { PRIORITIES } from '@/shared/constants/itemAppearance';
import type { CardItem } from '../boardView';

export type BoardSortOrder = 'manual' | 'due' | 'priority' | 'title';

/** Sorts after every date. */
const UNDATED_KEY = '~';
const NUMBER_WIDTH = 12;

function getSortKey(item: CardItem, sortOrder: BoardSortOrder, timeZone: string): string {
  switch (sortOrder) {
    case 'manual':
      return '';
    case 'due':
      return `${getDueDate(item, timeZone) ?? UNDATED_KEY} ${getDueTime(item, timeZone) ?? ''}`;
    case 'priority':
      return String(PRIORITIES.indexOf(item.priority));
    case 'title':
      // Padding puts "Day 2" before "Day 10".
      return normalizeSearchText(item.title).replace(/\d+/g, (digits) =>
        digits.padStart(NUMBER_WIDTH, '0'),
      );
  }
}

/** Ties, and every kind but cards, keep their manual order. */
export function sortElements(
  elements: BoardElement[],
  itemsById: SheetContent['itemsById'],
  sortOrder: BoardSortOrder,
  timeZone: string,
): BoardElement[] {
  return elements
    .map((element) => {
      const item = getCardItem(element, itemsById);
      return { element, key: item ? getSortKey(item, sortOrder, timeZone) : '' };
    })
    .sort((left, right) => {
      if (left.key === right.key) return compareByOrder(left.element, right.element);
      return left.key < right.key ? -1 : 1;
    })
    .map(({ element }) => element);
}

/** From top to bottom, then from left to right. */
export function sortByPosition(elements: BoardElement[]): BoardElement[] {
  return [...elements].sort((left, right) => left.y - right.y || left.x - right.x);
}
