// Whole-row reads and writes. Any number of rows travels as one JSON parameter, which avoids
// SQLite's parameter limit and crosses to the native module once.
import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './database';

interface TableSql {
  columns: { fieldName: string; column: SQLiteColumn }[];
  /** Copying a row that has every field is faster than adding the fields one by one. */
  emptyRow: Record<string, unknown>;
  columnNames: string;
  upsert: string;
}

const sqlByTable = new Map<SQLiteTable, TableSql>();

function createTableSql(table: SQLiteTable): TableSql {
  const columns = Object.entries(getTableColumns(table)).map(([fieldName, column]) => ({
    fieldName,
    column,
  }));
  const columnNames = columns.map(({ fieldName }) => `"${toSnakeCase(fieldName)}"`).join(', ');
  const jsonValues = columns.map((_, index) => `value ->> ${index}`).join(', ');
  return {
    columns,
    emptyRow: Object.fromEntries(columns.map(({ fieldName }) => [fieldName, null])),
    columnNames,
    // Unless `input` is materialized, SQLite renders each row as text again for every column.
    upsert: `with input as materialized (select jsonb(value) as value from json_each(?))
      insert or replace into ${getTableName(table)} (${columnNames}) select ${jsonValues} from input`,
  };
}

function getTableSql(table: SQLiteTable): TableSql {
  const tableSql = sqlByTable.get(table) ?? createTableSql(table);
  sqlByTable.set(table, tableSql);
  return tableSql;
}

/** Like drizzle's `inArray`, for a list of any length. */
export function isAnyOf(column: SQLiteColumn, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Returns the select list whose values `decodeRow` takes. */
export function getColumnList(table: SQLiteTable): SQL {
  return sql.raw(getTableSql(table).columnNames);
}

/** Several times faster than drizzle's `select()`, which inspects the class of each column for every row. */
export function decodeRow<Table extends SQLiteTable>(
  table: Table,
  values: unknown[],
): Table['$inferSelect'] {
  const { columns, emptyRow } = getTableSql(table);
  const row = { ...emptyRow };
  columns.forEach(({ fieldName, column }, index) => {
    row[fieldName] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
  });
  return row;
}

export async function selectRowsWhere<Table extends SQLiteTable>(
  { orm }: Database,
  table: Table,
  condition: SQL | undefined,
): Promise<Table['$inferSelect'][]> {
  const rows = await orm.values(
    sql`select ${getColumnList(table)} from ${table} where ${condition}`,
  );
  return rows.map((values) => decodeRow(table, values));
}

/** Returns the rows of `table` whose `fieldName` is one of `values`. */
export async function selectRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  fieldName: keyof Table['$inferSelect'] & string,
  values: string[],
): Promise<Table['$inferSelect'][]> {
  const { columnNames } = getTableSql(table);
  const rows = await database.runStatement(
    `select ${columnNames} from ${getTableName(table)}
    where "${toSnakeCase(fieldName)}" in (select value from json_each(?))`,
    [JSON.stringify(values)],
  );
  return rows.map((rowValues) => decodeRow(table, rowValues));
}

/** Inserts `rows`, replacing those with the same key. An omitted field is stored as null. */
export async function upsertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return;
  const { columns, upsert } = getTableSql(table);
  const rowValues = rows.map((row: Record<string, unknown>) =>
    columns.map(({ fieldName }) => row[fieldName]),
  );
  await database.runStatement(upsert, [JSON.stringify(rowValues)]);
}
