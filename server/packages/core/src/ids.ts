import { v4, v5 } from 'uuid';
import type { CalendarDate } from './calendar-date';

export function createId(): string {
  return v4();
}

/** Returns the UUIDv5 of `name` in `namespaceId`, so that every device derives the same id. */
export function deriveId(namespaceId: string, name: string): string {
  return v5(name, namespaceId);
}

export function getRoutineLogId(itemId: string, date: CalendarDate): string {
  return deriveId(itemId, date);
}

export function getDayCloseId(accountId: string, date: CalendarDate): string {
  return deriveId(accountId, date);
}
