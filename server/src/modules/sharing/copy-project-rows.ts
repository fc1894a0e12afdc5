import { compareByOrder } from '@dayleaf/core';
import type { TransferPlan } from '@dayleaf/core/sharing';
import type { ServerChange } from '../sync/server-changes';
import type { ElementRow, ItemRow, ProjectRow, SheetRow } from './project-repository';

/** Returns the recipient's id for an id of the sender, and the same one each time. */
export type MapId = (sourceId: string) => string;

type StorageField = 'id' | 'ownerId' | 'revision' | 'updatedAt' | 'fieldWrites' | 'jsonLength';

function omitStorageFields<Row extends Record<StorageField, unknown>>(
  row: Row,
): Omit<Row, StorageField> {
  const { id, ownerId, revision, updatedAt, fieldWrites, jsonLength, ...fields } = row;
  return fields;
}

/** Returns a copy of the JSON value `document` with each `attachmentId` mapped, at any depth. */
function mapAttachmentIds<Document>(document: Document, mapId: MapId): Document {
  return JSON.parse(JSON.stringify(document), (key, value: unknown) =>
    key === 'attachmentId' && typeof value === 'string' ? mapId(value) : value,
  );
}

function copyProject({ id, title, color, createdAt }: ProjectRow, mapId: MapId): ServerChange {
  const changedFields = { title, color, createdAt, lastOpenedAt: new Date().toISOString() };
  return { entityType: 'project', entityId: mapId(id), changedFields };
}

function copySheet(sheet: SheetRow, mapId: MapId): ServerChange {
  const changedFields = { ...omitStorageFields(sheet), projectId: mapId(sheet.projectId) };
  return { entityType: 'sheet', entityId: mapId(sheet.id), changedFields };
}

function copyItem(item: ItemRow, mapId: MapId, itemIds: Set<string>): ServerChange {
  const changedFields = {
    ...omitStorageFields(item),
    body: mapAttachmentIds(item.body, mapId),
    photos: item.photos.map(mapId),
    linkedItemIds: item.linkedItemIds.filter((id) => itemIds.has(id)).map(mapId),
  };
  return { entityType: 'item', entityId: mapId(item.id), changedFields };
}

function copyElement(element: ElementRow, mapId: MapId, elementIds: Set<string>): ServerChange {
  const { sheetId, itemId, parentId, groupId, content } = element;
  const changedFields = {
    ...omitStorageFields(element),
    sheetId: mapId(sheetId),
    itemId: itemId && mapId(itemId),
    parentId: parentId && elementIds.has(parentId) ? mapId(parentId) : null,
    groupId: groupId && mapId(groupId),
    content: mapAttachmentIds(content, mapId),
  };
  return { entityType: 'boardElement', entityId: mapId(element.id), changedFields };
}

/** Equal orders are sorted by id, so they must be made distinct before the ids change. */
function renumberOrders<Row extends { id: string; order: number }>(rows: Row[]): Row[] {
  return rows.toSorted(compareByOrder).map((row, order) => ({ ...row, order }));
}

/** Returns the changes that create `project` in another account: private, and outside any folder. */
export function copyProjectRows(
  project: ProjectRow,
  { sheets, elements, movedItems, copiedItems }: TransferPlan<SheetRow, ElementRow, ItemRow>,
  mapId: MapId,
): ServerChange[] {
  const items = [...movedItems, ...copiedItems];
  const itemIds = new Set(items.map((item) => item.id));
  const elementIds = new Set(elements.map((element) => element.id));
  return [
    copyProject(project, mapId),
    ...renumberOrders(sheets).map((sheet) => copySheet(sheet, mapId)),
    ...items.map((item) => copyItem(item, mapId, itemIds)),
    ...renumberOrders(elements).map((element) => copyElement(element, mapId, elementIds)),
  ];
}
