import type { EntityType, FieldValues } from './entity-definitions';
import type { ResolvedMutation } from './types';

interface PushedMutation {
  entityType: EntityType;
  entityId: string;
  updatedAt: string;
  changedFields?: FieldValues;
  baseRevision?: number;
  operation?: 'upsert' | 'purge';
}

interface PushOrigin {
  deviceId: string;
  clientTimestamp: string;
  serverTimestamp: string;
}

/** Moves the times of `mutation` from the device's untrusted clock to the server's, and fills in its defaults. */
export function resolveMutation(
  mutation: PushedMutation,
  { deviceId, clientTimestamp, serverTimestamp }: PushOrigin,
): ResolvedMutation {
  const { entityType, entityId, changedFields = {}, operation = 'upsert' } = mutation;
  const ageMs = Math.max(0, Date.parse(clientTimestamp) - Date.parse(mutation.updatedAt));
  return {
    entityType,
    entityId,
    operation,
    deviceId,
    changedFields: changedFields.deletedAt
      ? { ...changedFields, deletedAt: serverTimestamp }
      : changedFields,
    // Without a base, an upsert has seen no revision and a purge is unconditional.
    baseRevision: mutation.baseRevision ?? (operation === 'purge' ? Infinity : 0),
    updatedAt: new Date(Math.max(0, Date.parse(serverTimestamp) - ageMs)).toISOString(),
  };
}
