import type { CalendarDate } from '@dayleaf/core';
import type { Database } from './database';
import type { ItemListEntry } from './items';

export const listRoutineOccurrences: (
  database: Database,
  date: CalendarDate,
) => Promise<ItemListEntry[]> = async () => [];
