import { compareByOrder, type CalendarDate } from '@dayleaf/core';
import { and, between, gt, isNull, sql, type SQL } from 'drizzle-orm';
import type { RecordEntry, RecordField } from '@/shared/api/generated';
import type { Database } from './database';
import { recordFields, records } from './schema/entities';

export type RecordRow = Pick<RecordEntry, 'id' | 'date' | 'values'>;

/** What decides which weeks the record book lists. */
export interface RecordDateExtent {
  earliestDate: CalendarDate | null;
  /** The dates after today that have a record, earliest first. */
  futureDates: CalendarDate[];
}

function matchFieldValue(fieldId: string): SQL | undefined {
  return and(
    isNull(records.deletedAt),
    sql`json_type(${records.values}, ${`$."${fieldId}"`}) is not null`,
  );
}

/** Returns the fields in column order. */
export async function listRecordFields({ orm }: Database): Promise<RecordField[]> {
  const fields = await orm.select().from(recordFields).where(isNull(recordFields.deletedAt));
  return fields.sort(compareByOrder);
}

/** Returns the records from `startDate` to `endDate`, both included, earliest first. */
export function listRecords(
  { orm }: Database,
  startDate: CalendarDate,
  endDate: CalendarDate,
): Promise<RecordRow[]> {
  return orm
    .select({ id: records.id, date: records.date, values: records.values })
    .from(records)
    .where(and(isNull(records.deletedAt), between(records.date, startDate, endDate)))
    .orderBy(records.date, records.createdAt);
}

export async function getRecordDateExtent(
  { orm }: Database,
  today: CalendarDate,
): Promise<RecordDateExtent> {
  const [earliestRow] = await orm
    .select({ date: records.date })
    .from(records)
    .where(isNull(records.deletedAt))
    .orderBy(records.date)
    .limit(1);
  const futureRows = await orm
    .selectDistinct({ date: records.date })
    .from(records)
    .where(and(isNull(records.deletedAt), gt(records.date, today)))
    .orderBy(records.date);
  return {
    earliestDate: earliestRow?.date ?? null,
    futureDates: futureRows.map((row) => row.date),
  };
}

export async function listRecordIdsWithValue(
  { orm }: Database,
  fieldId: string,
): Promise<string[]> {
  const rows = await orm.select({ id: records.id }).from(records).where(matchFieldValue(fieldId));
  return rows.map((row) => row.id);
}

export async function hasFieldValues({ orm }: Database, fieldId: string): Promise<boolean> {
  const rows = await orm
    .select({ id: records.id })
    .from(records)
    .where(matchFieldValue(fieldId))
    .limit(1);
  return rows.length > 0;
}
