import { MAX_TAG_BADGE_COUNT, type BadgeFields } from '../appearance/card-badges';
import { listDescendantIds } from '../board/element-tree';
import { MAX_TABLE_COLUMN_COUNT, MAX_TABLE_ROW_COUNT } from '../board/table-layout';
import type { LayoutElement } from '../board/types';
import { compareByOrder } from '../kanban';

interface PublicItem extends Omit<BadgeFields, 'linkCount'> {
  id: string;
  title: string;
  columnStatusId: string | null;
  dueAt: string | null;
  allDay: boolean;
}

interface PublicElement extends LayoutElement {
  itemId: string | null;
  content: LayoutElement['content'] & { attachmentId?: string };
}

interface SheetFields {
  id: string;
  title: string;
  mode: 'kanban' | 'canvas';
  columns: { id: string; name: string; order: number }[];
}

interface PublicSheet extends SheetFields {
  elements: PublicElement[];
  items: PublicItem[];
}

interface RemovalFields {
  archivedAt: string | null;
  deletedAt: string | null;
}

type StoredSheet = SheetFields & RemovalFields & { order: number };
type StoredElement = PublicElement & RemovalFields & { sheetId: string };
type StoredItem = PublicItem & { deletedAt: string | null };

function isRemoved({ archivedAt, deletedAt }: RemovalFields): boolean {
  return archivedAt !== null || deletedAt !== null;
}

function isItemPublic({ status, deletedAt }: StoredItem): boolean {
  return deletedAt === null && (status === 'open' || status === 'done');
}

function pickItemFields(item: StoredItem): PublicItem {
  const { id, type, title, status, columnStatusId, priority, dueAt, allDay, checklist } = item;
  const tags = item.tags.slice(0, MAX_TAG_BADGE_COUNT);
  return { id, type, title, status, columnStatusId, priority, dueAt, allDay, checklist, tags };
}

/** A stored `content` may hold any key, so only those that its `kind` draws are taken. */
function pickContent({ kind, content }: StoredElement): PublicElement['content'] {
  switch (kind) {
    case 'card':
      return {};
    case 'drawing':
      return { attachmentId: content.attachmentId };
    case 'table':
      return {
        rows: content.rows
          ?.slice(0, MAX_TABLE_ROW_COUNT)
          .map((cells) => cells.slice(0, MAX_TABLE_COLUMN_COUNT)),
      };
    default:
      return { text: content.text, color: content.color };
  }
}

function pickElementFields(element: StoredElement): PublicElement {
  const { id, kind, x, y, w, h, parentId, collapsed, order } = element;
  const itemId = kind === 'card' ? element.itemId : null;
  const content = pickContent(element);
  return { id, kind, itemId, x, y, w, h, content, parentId, collapsed, order };
}

/** Returns, in manual order, the `elements` that are not archived, deleted or inside one that is. */
function selectPublicElements(elements: StoredElement[]): PublicElement[] {
  const removedIds = elements.filter(isRemoved).map((element) => element.id);
  const hiddenIds = new Set([...removedIds, ...listDescendantIds(elements, removedIds)]);
  return elements
    .filter((element) => !hiddenIds.has(element.id))
    .map(pickElementFields)
    .sort(compareByOrder);
}

function createPublicSheet(
  { id, title, mode, columns }: StoredSheet,
  storedElements: StoredElement[],
  itemsById: Map<string | null, PublicItem>,
): PublicSheet {
  const elements = selectPublicElements(storedElements).filter(
    ({ kind, itemId }) => kind !== 'card' || itemsById.has(itemId),
  );
  const items = new Set(elements.flatMap(({ itemId }) => itemsById.get(itemId) ?? []));
  return { id, title, mode, columns, elements, items: [...items] };
}

/** Reduces the rows of a project to what a viewer of its public link may see. */
export function createPublicSheets(rows: {
  sheets: StoredSheet[];
  elements: StoredElement[];
  items: StoredItem[];
}): PublicSheet[] {
  const sheets = rows.sheets.filter((sheet) => !isRemoved(sheet)).sort(compareByOrder);
  const itemsById = new Map(
    rows.items.filter(isItemPublic).map((item) => [item.id, pickItemFields(item)]),
  );
  const elementsBySheetId = new Map(sheets.map(({ id }): [string, StoredElement[]] => [id, []]));
  for (const element of rows.elements) elementsBySheetId.get(element.sheetId)?.push(element);
  return sheets.map((sheet) =>
    createPublicSheet(sheet, elementsBySheetId.get(sheet.id) ?? [], itemsById),
  );
}
