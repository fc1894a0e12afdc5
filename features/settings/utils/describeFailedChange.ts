import { MAX_SHEET_ELEMENT_COUNT, type FieldValues } from '@dayleaf/core';
import type { FailedChange } from '@/services/sync/failedMutations';
import type { EntityType } from '@/shared/api/entities';

const ENTITY_NAMES: Record<EntityType, string> = {
  item: 'An item',
  routineLog: 'A routine day',
  folder: 'A folder',
  project: 'A project',
  sheet: 'A sheet',
  boardElement: 'Something on a board',
  page: 'A page',
  recordField: 'A record field',
  record: 'A record',
  dayClose: 'A day note',
  retrospective: 'A retrospective',
  companionRequest: 'A companion request',
  companionPermissions: 'Companion permissions',
};

function getReason({ state, rejectionMessage }: FailedChange['mutation']): string {
  if (state === 'purged')
    return 'It was deleted or handed over before your edit synced. Any text you wrote is in Notebook, marked “recovered”.';
  if (rejectionMessage?.includes('size limit'))
    return "It's over 1 MB of text. Shorten it and it will sync.";
  if (rejectionMessage?.includes('depth limit'))
    return 'Its lists are nested too deeply. Flatten them and it will sync.';
  if (rejectionMessage?.startsWith('sheetId exceeds'))
    return `Its sheet already holds ${MAX_SHEET_ELEMENT_COUNT} things. Remove some and try again.`;
  return "The server didn't accept this edit. It's still on this phone.";
}

export function describeFailedChange({ mutation, entity }: FailedChange): {
  title: string;
  reason: string;
} {
  const fields: FieldValues = { ...mutation.changedFields, ...entity };
  const name = fields.title ?? fields.name;
  return {
    title: typeof name === 'string' && name !== '' ? name : ENTITY_NAMES[mutation.entityType],
    reason: getReason(mutation),
  };
}
