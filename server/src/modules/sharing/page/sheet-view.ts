import { compareByOrder, getColumnIndex } from '@dayleaf/core';
import type { PublicSheet } from '../schemas';
import { createCanvasView, type CanvasContext, type CanvasView } from './canvas-view';
import { createCardView, type CardView } from './card-view';

interface ColumnView {
  name: string;
  cards: CardView[];
}

interface SheetView extends Pick<PublicSheet, 'id' | 'title' | 'mode'> {
  columns: ColumnView[];
  canvas: CanvasView | null;
}

function createColumnViews(
  sheet: PublicSheet,
  itemsById: CanvasContext['itemsById'],
): ColumnView[] {
  const sortedColumns = sheet.columns.toSorted(compareByOrder);
  const columnViews = sortedColumns.map(({ name }): ColumnView => ({ name, cards: [] }));
  for (const { itemId } of sheet.elements) {
    const item = itemsById.get(itemId);
    if (item) columnViews[getColumnIndex(item, sortedColumns)]?.cards.push(createCardView(item));
  }
  return columnViews;
}

/** Returns both modes of `sheet`. It opens in its own, unless it is the sheet that `query.canvas` names. */
export function createSheetView(
  sheet: PublicSheet,
  query: { canvas?: string; expand: string[] },
): SheetView {
  const itemsById = new Map(sheet.items.map((item) => [item.id, item]));
  return {
    id: sheet.id,
    title: sheet.title,
    mode: query.canvas === sheet.id ? 'canvas' : sheet.mode,
    columns: createColumnViews(sheet, itemsById),
    canvas: createCanvasView(sheet, { itemsById, expandedIds: query.expand }),
  };
}
