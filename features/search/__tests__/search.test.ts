import { createDocument } from '@dayleaf/core';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import type { Database } from '@/repositories/database';
import { listSearchTerms, searchItems, type SearchFilters } from '@/repositories/search';
import {
  createEntities,
  createEntity,
  deleteEntity,
  updateEntity,
} from '@/services/commands/entities';
import { createSnippet, splitByMatches } from '../utils/highlights';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function createTodo(title: string, fields = {}) {
  return createEntity(database, 'item', { type: 'todo', title, ...fields });
}

async function searchTitles(filters: SearchFilters) {
  return (await searchItems(database, filters)).results.map((result) => result.title);
}

async function createTripBoard() {
  const folder = await createEntity(database, 'folder', { name: 'Travel' });
  const subfolder = await createEntity(database, 'folder', { name: 'Europe', parentId: folder.id });
  const project = await createEntity(database, 'project', {
    title: 'Lisbon',
    folderId: subfolder.id,
  });
  const sheet = await createEntity(database, 'sheet', { title: 'Ideas', projectId: project.id });
  await createEntity(database, 'boardElement', {
    kind: 'sticky',
    sheetId: sheet.id,
    content: { text: 'Day trip' },
  });
  return { folder, subfolder, project, sheet };
}

describe('matching', () => {
  it.each([
    ['trip', 'Roadtrip', 'Trap'],
    ['cafe', 'Café', 'Cake'],
    ['CAFÉ'.normalize('NFD'), 'café', 'Cake'],
    ['여행', '제주여행을', '여해'],
    ['"hello', 'Say "hello"', 'Say hello'],
    ['to-do', 'A to-do list', 'Things to do'],
    ['C++', 'Learn C++', 'Learn C'],
    ['50%', '50% off', '500 off'],
    ['a_b', 'Rename a_b', 'Rename axb'],
    ['c:\\temp', 'Clear C:\\temp', 'Clear C:temp'],
    ['flat book', 'Book the flat', 'Book the train'],
  ])('%s finds %s and not %s', async (query, matchingTitle, otherTitle) => {
    await createTodo(matchingTitle);
    await createTodo(otherTitle);

    expect(await searchTitles({ query })).toEqual([matchingTitle]);
  });

  it.each([
    ['body', createDocument('Porto in October')],
    ['tags', ['porto']],
    ['place', { lat: 41, lng: -8, label: 'Porto' }],
  ])('looks in the %s of an item', async (fieldName, value) => {
    await createTodo('Sunset', { [fieldName]: value });

    expect(await searchTitles({ query: 'porto' })).toEqual(['Sunset']);
  });

  it('puts a title match before a newer body match', async () => {
    await createTodo('Trip');
    await createTodo('Packing', { body: createDocument('For the trip') });

    expect(await searchTitles({ query: 'trip' })).toEqual(['Trip', 'Packing']);
  });

  it('accepts a pasted text of thousands of words', async () => {
    const query = Array.from({ length: 5000 }, (_, index) =>
      String.fromCodePoint(0x4e00 + index),
    ).join(' ');

    expect(await searchTitles({ query })).toEqual([]);
  });
});

describe('counts, filters and pages', () => {
  it('counts every category, whichever one is selected', async () => {
    await createTripBoard();
    await createTodo('Trip');
    await createEntity(database, 'project', { title: 'Trip' });
    await createEntity(database, 'page', { content: createDocument('Trip') });
    await createEntity(database, 'record', { date: '2027-01-08', values: { notes: 'Trip' } });
    await createEntity(database, 'dayClose', { date: '2027-01-08', mood: 4, note: 'Trip' });

    const page = await searchItems(database, { query: 'trip', category: 'dayClose' });

    expect(page).toMatchObject({
      results: [{ date: '2027-01-08' }],
      countsByCategory: { todo: 1, page: 1, project: 1, boardElement: 1, record: 1, dayClose: 1 },
    });
  });

  it('filters by a whole tag, ignoring case', async () => {
    await createTodo('Invoice', { tags: ['Work'] });
    await createTodo('Squats', { tags: ['workout'] });

    expect(await searchTitles({ query: '', tag: 'work' })).toEqual(['Invoice']);
  });

  it('filters by status', async () => {
    await createTodo('Trip to Porto', { status: 'done' });
    await createTodo('Trip to Lisbon');

    expect(await searchTitles({ query: 'trip', status: 'done' })).toEqual(['Trip to Porto']);
  });

  it('returns every match once over its pages', async () => {
    const todos = await createEntities(
      database,
      'item',
      Array(120).fill({ type: 'todo', title: 'Trip' }),
    );

    const pages = await Promise.all(
      [0, 50, 100].map((offset) => searchItems(database, { query: 'trip' }, { offset, limit: 50 })),
    );

    const resultIds = pages.flatMap((page) => page.results.map((result) => result.entityId));
    expect(resultIds.sort()).toEqual(todos.map((todo) => todo.id).sort());
  });
});

describe('Trash', () => {
  it('hides a deleted item', async () => {
    await deleteEntity(database, 'item', (await createTodo('Trip')).id);

    expect(await searchTitles({ query: 'trip' })).toEqual([]);
  });

  it.each(['folder', 'project', 'sheet'] as const)(
    'hides board text under a deleted %s',
    async (entityType) => {
      const containers = await createTripBoard();

      await deleteEntity(database, entityType, containers[entityType].id);

      expect((await searchItems(database, { query: 'trip' })).totalCount).toBe(0);
    },
  );

  it('hides a project in a cycle of folders of which one is deleted', async () => {
    const { folder, subfolder } = await createTripBoard();
    await updateEntity(database, 'folder', folder.id, { parentId: subfolder.id });

    await deleteEntity(database, 'folder', folder.id);

    expect(await searchTitles({ query: 'lisbon' })).toEqual([]);
  });
});

describe('highlights', () => {
  it.each([
    ['Roadtrip, TRIP', 'trip', 'Road[trip], [TRIP]'],
    ['Cafe\u0301 noir', 'cafe', '[Cafe\u0301] noir'],
    ['Große Straße 5', 'strasse', 'Große [Straße] 5'],
    ['제주여행을', '여행', '제주[여행]을'],
    ['Notebook', 'note ebook', '[Notebook]'],
  ])('marks the matches in %s for %s', (text, query, expectedText) => {
    const segments = splitByMatches(text, listSearchTerms(query));

    expect(
      segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join(''),
    ).toBe(expectedText);
  });

  it('starts a snippet at a word shortly before a distant match', () => {
    const text = `${'Straße '.repeat(500)}\nthen we took the ferry home`;

    expect(createSnippet(text, ['ferry'])).toBe('…Straße then we took the ferry home');
  });
});
