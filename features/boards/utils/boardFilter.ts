import { countDaysBetween, getDueDate, type CalendarDate } from '@dayleaf/core';
import { getCardItem, type SheetContent } from '@/repositories/sheetContent';
import type { BoardElement, ItemStatus, ItemType, Priority } from '@/shared/api/generated';
import type { CardItem, VisibleElement } from '../boardView';

export type DueRange = 'overdue' | 'today' | 'week' | 'none';

/** An empty list places no condition. A card must satisfy one value of every other list. */
export interface BoardFilter {
  types: ItemType[];
  statuses: ItemStatus[];
  priorities: Priority[];
  dueRanges: DueRange[];
  /** In lower case. */
  tags: string[];
  /** Shows what is archived, in place of everything else. */
  isArchived: boolean;
}

interface Clock {
  today: CalendarDate;
  timeZone: string;
}

export const EMPTY_FILTER: BoardFilter = {
  types: [],
  statuses: [],
  priorities: [],
  dueRanges: [],
  tags: [],
  isArchived: false,
};

export function isFilterActive({ isArchived, ...valueLists }: BoardFilter): boolean {
  return isArchived || Object.values(valueLists).some((values) => values.length > 0);
}

function isInDueRange(item: CardItem, range: DueRange, { today, timeZone }: Clock): boolean {
  const dueDate = getDueDate(item, timeZone);
  if (dueDate === null) return range === 'none';
  const dayOffset = countDaysBetween(today, dueDate);
  if (range === 'overdue') return dayOffset < 0 && item.status === 'open';
  if (range === 'today') return dayOffset === 0;
  return range === 'week' && dayOffset >= 0 && dayOffset < 7;
}

function satisfiesAny<Value>(values: Value[], isSatisfied: (value: Value) => boolean): boolean {
  return values.length === 0 || values.some(isSatisfied);
}

function isItemShown(item: CardItem, filter: BoardFilter, clock: Clock): boolean {
  if (item.status === 'letGo' && !filter.isArchived && !filter.statuses.includes('letGo'))
    return false;
  return (
    satisfiesAny(filter.types, (type) => type === item.type) &&
    satisfiesAny(filter.statuses, (status) => status === item.status) &&
    satisfiesAny(filter.priorities, (priority) => priority === item.priority) &&
    satisfiesAny(filter.dueRanges, (range) => isInDueRange(item, range, clock)) &&
    satisfiesAny(filter.tags, (tag) => item.tags.some((itemTag) => itemTag.toLowerCase() === tag))
  );
}

function isElementArchived(element: VisibleElement, itemsById: SheetContent['itemsById']): boolean {
  return Boolean(element.archivedAt) || getCardItem(element, itemsById)?.status === 'archived';
}

/** Returns the filter that shows `element`, which EMPTY_FILTER hides when it is archived or let go. */
export function getFilterShowing(
  element: VisibleElement,
  itemsById: SheetContent['itemsById'],
): BoardFilter {
  if (isElementArchived(element, itemsById)) return { ...EMPTY_FILTER, isArchived: true };
  const isLetGo = getCardItem(element, itemsById)?.status === 'letGo';
  return isLetGo ? { ...EMPTY_FILTER, statuses: ['letGo'] } : EMPTY_FILTER;
}

/** Conditions on items hide only cards, so the notes and sections around them stay in view. */
export function filterElements(
  { elementsById, itemsById }: SheetContent,
  filter: BoardFilter,
  clock: Clock,
): BoardElement[] {
  return Object.values(elementsById).filter((element) => {
    if (isElementArchived(element, itemsById) !== filter.isArchived) return false;
    const item = getCardItem(element, itemsById);
    return !item || isItemShown(item, filter, clock);
  });
}

/** Returns the tags of a sheet's cards in lower case, sorted. */
export function listSheetTags(itemsById: SheetContent['itemsById']): string[] {
  const tags = Object.values(itemsById).flatMap((item) =>
    item.tags.map((tag) => tag.toLowerCase()),
  );
  return [...new Set(tags)].sort();
}
