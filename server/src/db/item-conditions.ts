import { getInstantRange } from '@dayleaf/core';
import type { Period } from '@dayleaf/core/companion';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { items } from './tables/entities';

/** Matches the rows of `ownerId` that are not in Trash. */
export function matchLiveRows(table: { ownerId: Column; deletedAt: Column }, ownerId: string): SQL {
  return sql`${table.ownerId} = ${ownerId} and ${table.deletedAt} is null`;
}

export function matchInstantInPeriod(column: Column, { from, to }: Period, timeZone: string): SQL {
  const { startAt, endAt } = getInstantRange(from, to, timeZone);
  return sql`${column} >= ${startAt} and ${column} < ${endAt}`;
}

/** An all-day `dueAt` is midnight UTC of its date, whatever `timeZone` is. */
export function matchDueInPeriod(period: Period, timeZone: string): SQL {
  return sql`(${items.allDay} and ${matchInstantInPeriod(items.dueAt, period, 'UTC')}
    or not ${items.allDay} and ${matchInstantInPeriod(items.dueAt, period, timeZone)})`;
}

/** An item that was archived afterwards still counts as done or let go. */
export function matchClosedStatus(status: 'done' | 'letGo'): SQL {
  return sql`(${items.status} = ${status}
    or ${items.status} = 'archived' and ${items.statusBeforeArchive} = ${status})`;
}
