import { getElementText, normalizeSearchText } from '@dayleaf/core';
import { listSearchTerms } from '@/repositories/search';
import { getCardItem } from '@/repositories/sheetContent';
import type { BoardViewProps, VisibleElement } from '../boardView';

/** Returns the ids of the elements whose text holds every word of `searchText`, in the order of `elements`. */
export function findMatchingIds(
  elements: VisibleElement[],
  itemsById: BoardViewProps['itemsById'],
  searchText: string,
): string[] {
  const words = listSearchTerms(searchText);
  if (words.length === 0) return [];

  function hasEveryWord(element: VisibleElement): boolean {
    const item = getCardItem(element, itemsById);
    const text = normalizeSearchText(
      item ? [item.title, ...item.tags].join(' #') : getElementText(element.content),
    );
    return words.every((word) => text.includes(word));
  }
  return elements.filter(hasEveryWord).map((element) => element.id);
}
