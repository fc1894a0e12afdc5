import { createDocument, createDueFields } from '@dayleaf/core';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { getEventFacets, listAnniversaryEvents, listEvents } from '@/repositories/events';
import { createEntities } from '@/services/commands/entities';
import { createTimelineEntry, sortTimelineEntries } from '../utils/timelineEntries';

const TIME_ZONE = 'America/New_York';

async function createEvents(events) {
  const database = await createTestDatabase();
  await createEntities(
    database,
    'item',
    events.map(({ date = null, time = null, ...fields }) => ({
      type: 'event',
      ...createDueFields(date, time, TIME_ZONE),
      ...fields,
    })),
  );
  return database;
}

async function listTitles(database, filter = {}) {
  const events = await listEvents(
    database,
    { scope: 'current', tag: null, searchText: '', ...filter },
    { offset: 0, limit: 50 },
  );
  return sortTimelineEntries(events.map((event) => createTimelineEntry(event, TIME_ZONE))).map(
    ({ event }) => event.title,
  );
}

it('orders events by their local day, with undated events last', async () => {
  const database = await createEvents([
    { title: 'Undated' },
    { title: 'Thursday night', date: '2027-01-07', time: '22:00' },
    { title: 'All Friday', date: '2027-01-08' },
  ]);

  expect(await listTitles(database)).toEqual(['All Friday', 'Thursday night', 'Undated']);
});

it('omits archived events, deleted events and other item types', async () => {
  const database = await createEvents([
    { title: 'Archived', status: 'archived' },
    { title: 'Deleted', deletedAt: '2027-01-01T00:00:00.000Z' },
    { title: 'Memo', type: 'memo' },
  ]);

  expect(await listTitles(database)).toEqual([]);
});

it('requires every word, from the title, the body or the place, ignoring accents', async () => {
  const database = await createEvents([
    {
      title: 'Swim',
      body: createDocument('Cold water'),
      place: { lat: 43, lng: -5, label: 'Gijón' },
    },
    { title: 'Cold swim' },
  ]);

  expect(await listTitles(database, { searchText: 'GIJON swim cold' })).toEqual(['Swim']);
});

it('treats a percent sign in the search as text', async () => {
  const database = await createEvents([{ title: '100% rye' }, { title: 'Picnic' }]);

  expect(await listTitles(database, { searchText: '%' })).toEqual(['100% rye']);
});

it('treats the casings of a tag as one tag', async () => {
  const database = await createEvents([
    { title: 'Lake', tags: ['Été'] },
    { title: 'Beach', tags: ['été'] },
    { title: 'Snow' },
  ]);

  const { tags } = await getEventFacets(database);

  expect((await listTitles(database, { tag: tags[0] })).sort()).toEqual(['Beach', 'Lake']);
});

it.each([
  ['2026-01-08', null, '2027-01-08', 1],
  ['2024-12-31', '23:30', '2026-12-31', 1],
  ['2024-02-29', '23:30', '2027-02-28', 1],
  ['2024-02-29', null, '2028-02-28', 0],
  ['2026-01-07', '23:30', '2027-01-08', 0],
  ['2027-01-08', null, '2027-01-08', 0],
])(
  'counts an event of %s at %s on the day %s %d times',
  async (date, time, today, expectedCount) => {
    const database = await createEvents([{ title: 'Swim', date, time }]);

    expect(await listAnniversaryEvents(database, today, TIME_ZONE)).toHaveLength(expectedCount);
  },
);
