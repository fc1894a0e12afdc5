import {
  createDocument,
  getRoutineLogId,
  listRoutineDates,
  type RecurrenceRule,
} from '@dayleaf/core';
import type { Item } from '../../src/modules/sync/entities/item';
import type { SeedBuilder } from './seed-builder';

interface DemoRoutine {
  title: string;
  rule: Pick<RecurrenceRule, 'freq'> & Partial<RecurrenceRule>;
  startOffset: number;
  /** The last day that has a log. */
  endOffset: number;
  /** These count scheduled days back from the last one. Every other scheduled day is done. */
  missedIndexes: number[];
  skippedIndexes: number[];
  fields?: Partial<Item>;
}

const ROUTINES: DemoRoutine[] = [
  {
    title: 'Read 20 pages',
    rule: { freq: 'daily' },
    startOffset: -96,
    endOffset: -1,
    missedIndexes: [13, 21, 22, 54, 61, 77, 90],
    skippedIndexes: [6, 33],
    fields: {
      tags: ['reading'],
      body: createDocument('Paper only, with the phone in the other room.'),
    },
  },
  {
    title: 'Morning run',
    rule: { freq: 'weekly', days: [1, 3, 5], time: '07:00' },
    startOffset: -110,
    endOffset: 0,
    missedIndexes: [8, 19, 20, 37],
    skippedIndexes: [6],
    fields: { tags: ['health'] },
  },
  {
    title: 'Practise Portuguese',
    rule: { freq: 'weekly', days: [2, 4, 6], time: '19:30' },
    startOffset: -45,
    endOffset: -1,
    missedIndexes: [1, 7, 12],
    skippedIndexes: [4],
    fields: { tags: ['language'] },
  },
  {
    title: 'Water the plants',
    rule: { freq: 'weekly', days: [0], interval: 2 },
    startOffset: -98,
    endOffset: -1,
    missedIndexes: [5],
    skippedIndexes: [],
    fields: { tags: ['home'] },
  },
  {
    title: 'Review the budget',
    rule: { freq: 'monthly', days: [31] },
    startOffset: -120,
    endOffset: -1,
    missedIndexes: [],
    skippedIndexes: [],
  },
  {
    title: 'Cold showers',
    rule: { freq: 'daily' },
    startOffset: -88,
    endOffset: -67,
    missedIndexes: [1, 2, 4, 9],
    skippedIndexes: [],
    fields: { status: 'archived', statusBeforeArchive: 'open' },
  },
];

function seedRoutine(seed: SeedBuilder, routine: DemoRoutine): void {
  const { title, startOffset, endOffset, missedIndexes, skippedIndexes } = routine;
  const startDate = seed.getDate(startOffset);
  const routineRule = { days: [], interval: 1, time: null, startDate, ...routine.rule };
  const itemId = seed.addEntity('item', title, {
    type: 'routine',
    title,
    routineRule,
    createdAt: seed.getTimestamp(startOffset, '08:00'),
    updatedAt: seed.getTimestamp(endOffset, '00:00'),
    ...routine.fields,
  });

  const dates = listRoutineDates(
    { routineRule, routineRuleHistory: [] },
    startDate,
    seed.getDate(endOffset),
  );
  dates.reverse().forEach((date, index) => {
    if (missedIndexes.includes(index)) return;
    const skipped = skippedIndexes.includes(index);
    seed.changes.push({
      entityType: 'routineLog',
      entityId: getRoutineLogId(itemId, date),
      changedFields: { itemId, date, done: !skipped, skipped },
    });
  });
}

export function seedRoutines(seed: SeedBuilder): void {
  for (const routine of ROUTINES) seedRoutine(seed, routine);
  seed.addEntity('item', 'Up at five', {
    type: 'routine',
    title: 'Up at five',
    routineRule: {
      freq: 'daily',
      days: [],
      interval: 1,
      time: '05:00',
      startDate: seed.getDate(-7),
    },
    deletedAt: seed.getTimestamp(-5, '09:15'),
  });
}
