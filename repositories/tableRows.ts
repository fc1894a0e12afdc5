// Whole-row reads and writes. Any number of rows travels as one JSON parameter, which avoids
// SQLite's parameter limit and crosses to the native module once.
import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './database';

interface TableSql {
  columns: [fieldName: string, column: SQLiteColumn][];
  select: string;
  upsert: string;
}

const sqlByTable = new Map<SQLiteTable, TableSql>();

function createTableSql(table: SQLiteTable): TableSql {
  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([fieldName]) => `"${toSnakeCase(fieldName)}"`).join(', ');
  const jsonValues = columns.map((_, index) => `value ->> ${index}`).join(', ');
  return {
    columns,
    select: `select ${columnNames} from ${getTableName(table)}`,
    upsert: `insert or replace into ${getTableName(table)} (${columnNames}) select ${jsonValues} from json_each(?)`,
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

/** Returns the rows of `table` whose `fieldName` is one of `values`. */
export async function selectRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  fieldName: keyof Table['$inferSelect'] & string,
  values: string[],
): Promise<Table['$inferSelect'][]> {
  const { columns, select } = getTableSql(table);
  const rows = await database.runStatement(
    `${select} where "${toSnakeCase(fieldName)}" in (select value from json_each(?))`,
    [JSON.stringify(values)],
  );
  return rows.map((row) => {
    const entries = columns.map(([name, column], index) => [
      name,
      row[index] === null ? null : column.mapFromDriverValue(row[index]),
    ]);
    return Object.fromEntries(entries);
  });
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
    columns.map(([fieldName]) => row[fieldName]),
  );
  await database.runStatement(upsert, [JSON.stringify(rowValues)]);
}
