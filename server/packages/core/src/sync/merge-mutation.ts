import { dequal } from 'dequal';
import { ENTITY_DEFINITIONS, REQUIRED_FIELDS, type FieldValues } from './entity-definitions';
import { applyChangedFields, splitIntoMergeUnits } from './merge-units';
import { createConflictCopy, createRecoveredCopy } from './text-copies';
import type { FieldWrite, MutationOutcome, ResolvedMutation, StoredEntity } from './types';

/** Returns the write of `unitName` that another device made after the mutation's `baseRevision`. */
function findConflictingWrite(
  stored: StoredEntity,
  mutation: ResolvedMutation,
  unitName: string,
): FieldWrite | undefined {
  return stored.fieldWrites.find(
    (write) =>
      write.units.includes(unitName) &&
      write.deviceId !== mutation.deviceId &&
      write.revision > mutation.baseRevision,
  );
}

function isLaterWrite(mutation: ResolvedMutation, write: FieldWrite): boolean {
  return mutation.updatedAt === write.updatedAt
    ? mutation.deviceId > write.deviceId
    : mutation.updatedAt > write.updatedAt;
}

function appendFieldWrite(fieldWrites: FieldWrite[], newWrite: FieldWrite): FieldWrite[] {
  const earlierWrites = fieldWrites.map((write) => ({
    ...write,
    units: write.units.filter((unitName) => !newWrite.units.includes(unitName)),
  }));
  return [...earlierWrites, newWrite].filter((write) => write.units.length > 0);
}

function preserveLosingText(
  stored: StoredEntity,
  storedFields: FieldValues,
  mutation: ResolvedMutation,
): ResolvedMutation | undefined {
  const { textField } = ENTITY_DEFINITIONS[mutation.entityType];
  if (!textField || !(textField in mutation.changedFields)) return undefined;
  const write = findConflictingWrite(stored, mutation, textField);
  if (!write || dequal(storedFields[textField], mutation.changedFields[textField]))
    return undefined;
  return isLaterWrite(mutation, write)
    ? createConflictCopy(mutation, write, write.deviceId, storedFields)
    : createConflictCopy(mutation, write, mutation.deviceId, {
        ...storedFields,
        ...mutation.changedFields,
      });
}

function mergeFields(
  stored: StoredEntity,
  storedFields: FieldValues,
  mutation: ResolvedMutation,
  revision: number,
): MutationOutcome {
  const { entityType, deviceId, updatedAt } = mutation;
  const winningUnits = [...splitIntoMergeUnits(entityType, mutation.changedFields)].filter(
    ([unitName]) => {
      const write = findConflictingWrite(stored, mutation, unitName);
      return !write || isLaterWrite(mutation, write);
    },
  );

  let fields =
    updatedAt > String(storedFields.updatedAt) ? { ...storedFields, updatedAt } : storedFields;
  for (const [, unitFields] of winningUnits)
    fields = applyChangedFields(entityType, fields, unitFields);
  const units = winningUnits.map(([unitName]) => unitName);
  const fieldWrites = appendFieldWrite(stored.fieldWrites, {
    deviceId,
    revision,
    updatedAt,
    units,
  });

  // The revision advances even when every unit loses, so that the sender pulls the winning values.
  return {
    status: 'applied',
    nextEntity: { ...stored, revision, fields, fieldWrites },
    copyMutation: preserveLosingText(stored, storedFields, mutation),
  };
}

function createStoredEntity(mutation: ResolvedMutation, revision: number): MutationOutcome {
  const { entityType, entityId, changedFields, deviceId, updatedAt } = mutation;
  const missingFields = REQUIRED_FIELDS[entityType].filter(
    (fieldName) => !(fieldName in changedFields),
  );
  if (missingFields.length > 0) {
    return {
      status: 'rejected',
      message: `changedFields of a new ${entityType} lacks ${missingFields.join(', ')}`,
    };
  }
  const defaults = {
    createdAt: updatedAt,
    updatedAt,
    deletedAt: null,
    ...ENTITY_DEFINITIONS[entityType].defaults,
  };
  const fields = applyChangedFields(entityType, defaults, changedFields);
  const units = [...splitIntoMergeUnits(entityType, changedFields).keys()];
  return {
    status: 'applied',
    nextEntity: {
      entityType,
      entityId,
      revision,
      fields,
      fieldWrites: [{ deviceId, revision, updatedAt, units }],
    },
  };
}

function purgeStoredEntity(
  stored: StoredEntity | undefined,
  mutation: ResolvedMutation,
  revision: number,
): MutationOutcome {
  const { entityType, entityId } = mutation;
  const { textField } = ENTITY_DEFINITIONS[entityType];
  const nextEntity = { entityType, entityId, revision, fields: null, fieldWrites: [] };
  // Text that the purging device never saw is not what its user chose to delete.
  if (stored?.fields && textField && findConflictingWrite(stored, mutation, textField)) {
    return {
      status: 'applied',
      nextEntity,
      copyMutation: createRecoveredCopy(mutation, stored.fields),
    };
  }
  return { status: 'applied', nextEntity };
}

/** Merges `mutation` into `stored` (undefined for a new id). A changed entity takes `revision`. */
export function mergeMutation(
  stored: StoredEntity | undefined,
  mutation: ResolvedMutation,
  revision: number,
): MutationOutcome {
  if (mutation.operation === 'purge') return purgeStoredEntity(stored, mutation, revision);
  if (!stored) return createStoredEntity(mutation, revision);
  if (!stored.fields)
    return {
      status: 'purged',
      copyMutation: createRecoveredCopy(mutation, mutation.changedFields),
    };
  return mergeFields(stored, stored.fields, mutation, revision);
}
