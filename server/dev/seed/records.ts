import type { RecordEntry, RecordField } from '../../src/modules/sync/entities/notebook';
import type { SeedBuilder } from './seed-builder';

const DAY_COUNT = 140;

// Daily values, from today backwards; 0 is a day without one. The lengths share no factor with
// each other or with 7, so no two weeks repeat.
const RUNNING_MINUTES = [
  0, 15, 0, 20, 30, 0, 0, 35, 0, 40, 0, 0, 0, 25, 0, 0, 22, 0, 0, 0, 0, 0, 45,
];
const READING_PAGES = [24, 31, 18, 42, 27, 0, 12, 0, 35, 16, 0, 54, 20, 8, 0, 33, 46];
const EATING_OUT_EUROS = [0, 14.5, 0, 23.5, 0, 0, 0, 0, 31, 0, 0, 0, 0, 0, 46.8, 0, 9.2, 0, 38];

const HIGHLIGHTS_BY_AGE: Record<number, string> = {
  1: 'Frost on the towpath',
  3: 'Ramen with Jonas',
  4: 'First run in new shoes',
  8: 'Finished the Tove Jansson',
  11: 'Read in the bath until it went cold',
  14: 'Long lunch, no phones',
  22: 'Twice round the lake',
  30: 'Kingfisher by the lock',
  45: 'Ran the hill without stopping',
};

export function seedRecords(seed: SeedBuilder): void {
  const addField = (name: string, kind: RecordField['kind'], unit: string, order: number): string =>
    seed.addEntity('recordField', `field ${name}`, { name, kind, unit, order });
  const runningId = addField('Running', 'duration', 'min', 0);
  const readingId = addField('Reading', 'number', 'pages', 1);
  const eatingOutId = addField('Eating out', 'number', '€', 2);
  const highlightId = addField('Highlight', 'text', '', 3);

  for (let age = 0; age < DAY_COUNT; age++) {
    const dayValues = {
      [runningId]: RUNNING_MINUTES[age % RUNNING_MINUTES.length],
      [readingId]: READING_PAGES[age % READING_PAGES.length],
      [eatingOutId]: EATING_OUT_EUROS[age % EATING_OUT_EUROS.length],
      [highlightId]: HIGHLIGHTS_BY_AGE[age],
    };
    const values: RecordEntry['values'] = {};
    for (const [fieldId, value] of Object.entries(dayValues)) if (value) values[fieldId] = value;
    if (Object.keys(values).length === 0) continue;

    const createdAt = seed.getTimestamp(-age, '00:00');
    seed.addEntity('record', `record ${age}`, { date: seed.getDate(-age), values, createdAt });
  }
  seed.addEntity('record', 'second record of yesterday', {
    date: seed.getDate(-1),
    values: { [readingId]: 9 },
  });
}
