import { createId, deriveId, listAttachmentIds } from '@dayleaf/core';
import { planTransfer } from '@dayleaf/core/sharing';
import type { AppContext } from '../../context';
import { applyServerChanges } from '../sync/server-changes';
import type { SyncTransaction } from '../sync/sync-transaction';
import {
  findMissingAttachmentIds,
  listReferencedAttachmentIds,
} from '../trash/attachment-references';
import { purgeWithDependents } from '../trash/purge-dependents';
import { copyAttachments } from './copy-attachments';
import { copyProjectRows, type MapId } from './copy-project-rows';
import {
  listCardItems,
  listItemIdsInOtherProjects,
  listProjectElements,
  listProjectSheets,
  type ProjectRow,
} from './project-repository';

/**
 * Creates `project` in the account of `recipientId`, purges it from its owner's, and returns its
 * new id. Every id is new, because the tombstones of the old ones would block a transfer back.
 */
export async function moveProject(
  { config }: AppContext,
  transaction: SyncTransaction,
  project: ProjectRow,
  recipientId: string,
): Promise<string> {
  const { executor } = transaction;
  const senderId = project.ownerId;
  const elements = await listProjectElements(executor, project);
  const plan = planTransfer({
    sheets: await listProjectSheets(executor, project),
    elements,
    items: await listCardItems(executor, senderId, elements),
    itemIdsInOtherProjects: await listItemIdsInOtherProjects(executor, project),
  });
  const items = [...plan.movedItems, ...plan.copiedItems];
  const attachmentIds = await listReferencedAttachmentIds(executor, senderId, [
    ...items.map(({ id }) => ({ entityType: 'item' as const, entityId: id })),
    ...plan.elements.map(({ id }) => ({ entityType: 'boardElement' as const, entityId: id })),
  ]);

  const namespaceId = createId();
  const mapId: MapId = (sourceId) => deriveId(namespaceId, sourceId.toLowerCase());
  await copyAttachments(executor, {
    senderId,
    recipientId,
    newIdsBySourceId: new Map(attachmentIds.map((id) => [id, mapId(id)])),
    maxByteCount: config.ACCOUNT_STORAGE_BYTES,
  });
  await applyServerChanges(transaction, recipientId, copyProjectRows(project, plan, mapId));

  // A photo that is still uploading exists only on the sender's device, so its to-do stays there too.
  const missingIds = await findMissingAttachmentIds(executor, senderId, plan.movedItems);
  const leavingItems = plan.movedItems.filter(
    (item) => !listAttachmentIds(item.body).some((id) => missingIds.includes(id)),
  );
  await purgeWithDependents(transaction, senderId, [
    { entityType: 'project', entityIds: [project.id] },
    { entityType: 'item', entityIds: leavingItems.map((item) => item.id) },
  ]);
  return mapId(project.id);
}
