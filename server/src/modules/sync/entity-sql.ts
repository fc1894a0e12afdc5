import { ENTITY_TYPES, type EntityType } from '@dayleaf/core';
import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { ENTITY_TABLES } from '../../db/tables/entities';

const METADATA_FIELDS = new Set(['fieldWrites', 'jsonLength']);

/** The column types whose text form is already JSON. */
const JSON_LITERAL_TYPES = new Set(['jsonb', 'boolean', 'integer', 'bigint']);

/** SQL fragments that let one statement read or write any number of rows of an entity's table. */
interface EntitySql {
  table: SQL;
  /** An expression for a row as the JSON text of the API. */
  entityJson: SQL;
  columnNames: SQL;
  /** The column definitions of `json_to_recordset`, in the order of `columnNames`. */
  recordDefinition: SQL;
  upsertAssignments: SQL;
}

/** `json_build_object` takes twice as long, because it looks up each column's type for every row. */
function encodeJsonValue(columnName: string, type: string): string {
  if (type.startsWith('timestamp'))
    return `'"' || to_char(${columnName} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS') || 'Z"'`;
  if (type === 'uuid') return `'"' || ${columnName} || '"'`;
  return JSON_LITERAL_TYPES.has(type) ? `${columnName}::text` : `to_json(${columnName})::text`;
}

// Only names from the table definitions enter these raw fragments; values are always parameters.
function createEntitySql(entityType: EntityType): EntitySql {
  const table = ENTITY_TABLES[entityType];
  const columns = Object.entries(getTableColumns(table)).map(([fieldName, column]) => ({
    fieldName,
    name: `"${toSnakeCase(fieldName)}"`,
    type: column.getSQLType(),
  }));
  const jsonMembers = columns
    .filter(({ fieldName }) => !METADATA_FIELDS.has(fieldName))
    .map(({ fieldName, name, type }, index) => {
      const key = `${index === 0 ? '{' : ','}"${fieldName}":`;
      return `'${key}', coalesce(${encodeJsonValue(name, type)}, 'null')`;
    });
  return {
    table: sql.raw(getTableName(table)),
    entityJson: sql.raw(`concat(${jsonMembers.join(', ')}, '}')`),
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
