import { ENTITY_DEFINITIONS, type EntityType, type FieldValues } from './entity-definitions';

/** Splits `changedFields` into the parts that win or lose a conflict independently, by unit name. */
export function splitIntoMergeUnits(
  entityType: EntityType,
  changedFields: FieldValues,
): Map<string, FieldValues> {
  const { fieldGroups = [], keyedField } = ENTITY_DEFINITIONS[entityType];
  const units = new Map<string, FieldValues>();
  for (const [fieldName, value] of Object.entries(changedFields)) {
    if (fieldName === keyedField) {
      for (const [key, keyValue] of Object.entries(value ?? {})) {
        units.set(`${fieldName}.${key}`, { [fieldName]: { [key]: keyValue } });
      }
    } else {
      const unitName = fieldGroups.find((group) => group.includes(fieldName))?.[0] ?? fieldName;
      const unitFields = units.get(unitName) ?? {};
      unitFields[fieldName] = value;
      units.set(unitName, unitFields);
    }
  }
  return units;
}

/** Returns `fields` overwritten by `changedFields`; the entity's keyed field merges per key. */
export function applyChangedFields<Fields extends FieldValues>(
  entityType: EntityType,
  fields: Fields,
  changedFields: FieldValues,
): Fields {
  const { keyedField } = ENTITY_DEFINITIONS[entityType];
  if (!keyedField || !(keyedField in changedFields)) return { ...fields, ...changedFields };
  const mergedEntries = Object.entries({
    ...(fields[keyedField] ?? {}),
    ...(changedFields[keyedField] ?? {}),
  });
  return {
    ...fields,
    ...changedFields,
    [keyedField]: Object.fromEntries(mergedEntries.filter(([, value]) => value !== null)),
  };
}
