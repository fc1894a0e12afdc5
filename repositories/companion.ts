import { ENTITY_DEFINITIONS } from '@dayleaf/core';
import { and, desc, inArray, isNull } from 'drizzle-orm';
import type {
  CompanionPermissions,
  CompanionRequest,
  SubmitCompanionRequestData,
} from '@/shared/api/generated';
import type { Database } from './database';
import { findEntity } from './entities';
import type { PageRequest } from './items';
import { getPreference, savePreference } from './preferences';
import { companionRequests } from './schema/entities';

const DELIVERIES_KEY = 'companionDeliveries';

export type PermissionName = keyof Pick<
  CompanionPermissions,
  'createItems' | 'editItems' | 'deleteItems' | 'readAttachments'
>;

/** The clock and formats in which the server resolves a request's dates. */
export type DeviceSettings = Omit<
  SubmitCompanionRequestData['body'],
  'id' | 'input' | 'attachments'
>;

/**
 * What only this device knows about a request: that it has yet to submit it, or has stopped
 * waiting. A failure is never synced, because it could overwrite an answer that arrived meanwhile.
 */
export type Delivery =
  { status: 'queued'; settings: DeviceSettings } | { status: 'failed'; message: string };

export interface ChatRequest extends CompanionRequest {
  delivery: Delivery | null;
}

export async function getPermissions(database: Database): Promise<Record<PermissionName, boolean>> {
  const values =
    (await findEntity(database, 'companionPermissions', database.accountId)) ??
    ENTITY_DEFINITIONS.companionPermissions.defaults;
  return {
    createItems: values.createItems === true,
    editItems: values.editItems === true,
    deleteItems: values.deleteItems === true,
    readAttachments: values.readAttachments === true,
  };
}

/** Returns the deliveries by request id. */
async function getDeliveries(database: Database): Promise<Record<string, Delivery>> {
  return (await getPreference<Record<string, Delivery>>(database, DELIVERIES_KEY)) ?? {};
}

export function saveDelivery(
  database: Database,
  requestId: string,
  delivery: Delivery | null,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const deliveries = await getDeliveries(transaction);
    if (delivery) deliveries[requestId] = delivery;
    else delete deliveries[requestId];
    await savePreference(transaction, DELIVERIES_KEY, deliveries, 'companionRequest');
  });
}

export function deleteDeliveries(database: Database): Promise<void> {
  return savePreference(database, DELIVERIES_KEY, null, 'companionRequest');
}

export async function findChatRequest(
  database: Database,
  requestId: string,
): Promise<ChatRequest | null> {
  const deliveries = await getDeliveries(database);
  const request = await findEntity(database, 'companionRequest', requestId);
  if (!request || request.deletedAt !== null) return null;
  return { ...request, delivery: deliveries[requestId] ?? null };
}

/** Returns a page of the conversation, newest first. */
export async function listChatRequests(
  database: Database,
  { offset, limit }: PageRequest,
): Promise<ChatRequest[]> {
  const deliveries = await getDeliveries(database);
  const requests = await database.orm
    .select()
    .from(companionRequests)
    .where(isNull(companionRequests.deletedAt))
    .orderBy(desc(companionRequests.createdAt))
    .limit(limit)
    .offset(offset);
  return requests.map((request) => ({ ...request, delivery: deliveries[request.id] ?? null }));
}

/** Returns the ids of the requests that this device has to submit, or is waiting on. */
export async function listPendingRequestIds(database: Database): Promise<string[]> {
  const deliveries = await getDeliveries(database);
  const { id, state, deletedAt } = companionRequests;
  const unansweredRows = await database.orm
    .select({ id })
    .from(companionRequests)
    .where(and(inArray(state, ['sent', 'running']), isNull(deletedAt)));
  const requestIds = new Set([...Object.keys(deliveries), ...unansweredRows.map((row) => row.id)]);
  return [...requestIds].filter((requestId) => deliveries[requestId]?.status !== 'failed');
}
