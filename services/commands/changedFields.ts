import { ENTITY_DEFINITIONS, type FieldValues } from '@dayleaf/core';
import { dequal } from 'dequal';
import type { EntityType } from '@/shared/api/entities';

function selectDifferences(currentValues: FieldValues, newValues: FieldValues): FieldValues {
  const entries = Object.entries(newValues).filter(
    ([key, value]) => value !== undefined && !dequal(value, currentValues[key] ?? null),
  );
  return Object.fromEntries(entries);
}

function selectValues(values: FieldValues, keys: string[]): FieldValues {
  return Object.fromEntries(keys.map((key) => [key, values[key] ?? null]));
}

function getKeyedValues(fields: FieldValues, keyedField: string): FieldValues {
  return { ...(fields[keyedField] ?? {}) };
}

/** Returns what a mutation must carry: the changed fields, their whole groups, and only the changed keys of a keyed field. */
export function selectChangedFields(
  entityType: EntityType,
  entity: FieldValues,
  fields: FieldValues,
): FieldValues {
  const { fieldGroups = [], keyedField } = ENTITY_DEFINITIONS[entityType];
  const changedFields = selectDifferences(entity, fields);

  if (keyedField && keyedField in changedFields) {
    const changedKeys = selectDifferences(
      getKeyedValues(entity, keyedField),
      getKeyedValues(fields, keyedField),
    );
    if (Object.keys(changedKeys).length > 0) changedFields[keyedField] = changedKeys;
    else delete changedFields[keyedField];
  }

  const groupedFieldNames = fieldGroups
    .filter((group) => group.some((fieldName) => fieldName in changedFields))
    .flat();
  return { ...selectValues(entity, groupedFieldNames), ...changedFields };
}

/** Returns the values that `entity` has for the fields and keys named in `changedFields`. */
export function getCurrentValues(
  entityType: EntityType,
  entity: FieldValues,
  changedFields: FieldValues,
): FieldValues {
  const { keyedField } = ENTITY_DEFINITIONS[entityType];
  const values = selectValues(entity, Object.keys(changedFields));
  if (keyedField && keyedField in changedFields) {
    values[keyedField] = selectValues(
      getKeyedValues(entity, keyedField),
      Object.keys(getKeyedValues(changedFields, keyedField)),
    );
  }
  return values;
}
