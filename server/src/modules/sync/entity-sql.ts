import { ENTITY_TYPES, type EntityType } from '@dayleaf/core';
import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { ENTITY_TABLES } from '../../db/tables/entities';

const METADATA_FIELDS = new Set(['fieldWrites', 'jsonLength']);

/** SQL fragments that let one statement read or write any number of rows of an entity's table. */
interface EntitySql {
  table: SQL;
  /** An expression for a row in the JSON form of the API. */
  entityJson: SQL;
  columnNames: SQL;
  /** The column definitions of `json_to_recordset`, in the order of `columnNames`. */
  recordDefinition: SQL;
  upsertAssignments: SQL;
}

// Only names from the table definitions enter these raw fragments; values are always parameters.
function createEntitySql(entityType: EntityType): EntitySql {
  const table = ENTITY_TABLES[entityType];
  const columns = Object.entries(getTableColumns(table)).map(([fieldName, column]) => ({
    fieldName,
    name: `"${toSnakeCase(fieldName)}"`,
    type: column.getSQLType(),
  }));
  const jsonArguments = columns
    .filter(({ fieldName }) => !METADATA_FIELDS.has(fieldName))
    .map(({ fieldName, name, type }) => {
      const isoTimestamp = `to_char(${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
      return `'${fieldName}', ${type.startsWith('timestamp') ? isoTimestamp : name}`;
    });
  return {
    table: sql.raw(getTableName(table)),
    entityJson: sql.raw(`json_build_object(${jsonArguments.join(', ')})`),
    columnNames: sql.raw(columns.map(({ name }) => name).join(', ')),
    recordDefinition: sql.raw(
      columns.map(({ fieldName, type }) => `"${fieldName}" ${type}`).join(', '),
    ),
    upsertAssignments: sql.raw(columns.map(({ name }) => `${name} = excluded.${name}`).join(', ')),
  };
}

export const ENTITY_SQL = Object.fromEntries(
  ENTITY_TYPES.map((entityType) => [entityType, createEntitySql(entityType)]),
) as Record<EntityType, EntitySql>;
