import {
  deleteDeliveries,
  getPermissions,
  saveDelivery,
  type DeviceSettings,
  type PermissionName,
} from '@/repositories/companion';
import type { Database } from '@/repositories/database';
import { findEntity, listEntityIds } from '@/repositories/entities';
import type { CompanionRequest } from '@/shared/api/generated';
import { UserFacingError } from '@/shared/utils/UserFacingError';
import { createEntity, purgeEntities, updateEntity } from './entities';

/** Stores a request for `startCompanion` to submit, and returns its id. */
export function queueRequest(
  database: Database,
  message: Pick<CompanionRequest, 'input' | 'attachments'>,
  settings: DeviceSettings,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    if (message.attachments.length > 0 && !(await getPermissions(transaction)).readAttachments)
      throw new UserFacingError(
        "Reading attachments is off. Remove the files, or allow it in the companion's settings.",
      );
    const { id } = await createEntity(transaction, 'companionRequest', message);
    await saveDelivery(transaction, id, { status: 'queued', settings });
    return id;
  });
}

export function retryRequest(
  database: Database,
  requestId: string,
  settings: DeviceSettings,
): Promise<void> {
  return saveDelivery(database, requestId, { status: 'queued', settings });
}

/** Deletes every request forever. What their cards created stays. */
export function clearConversation(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const requestIds = await listEntityIds(transaction, 'companionRequest');
    await purgeEntities(transaction, 'companionRequest', requestIds);
    await deleteDeliveries(transaction);
  });
}

/** Writes only `name`, so that two devices which each create the row keep both changes. */
export function setPermission(
  database: Database,
  name: PermissionName,
  isAllowed: boolean,
): Promise<void> {
  const id = database.accountId;
  const fields = { [name]: isAllowed };
  return database.runTransaction(async (transaction) => {
    if (await findEntity(transaction, 'companionPermissions', id))
      await updateEntity(transaction, 'companionPermissions', id, fields);
    else await createEntity(transaction, 'companionPermissions', { id, ...fields });
  });
}
