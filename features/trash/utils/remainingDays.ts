import { MILLISECONDS_PER_DAY, TRASH_RETENTION_DAYS } from '@dayleaf/core';

/** Returns the started days until `cutoff` passes `deletedAt`. A clock that is behind never adds any. */
export function countRemainingDays(deletedAt: string, cutoff: string): number {
  const dayCount = Math.ceil((Date.parse(deletedAt) - Date.parse(cutoff)) / MILLISECONDS_PER_DAY);
  return Math.min(dayCount, TRASH_RETENTION_DAYS);
}
