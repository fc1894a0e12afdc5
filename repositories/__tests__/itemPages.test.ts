import { addCalendarDays, createDueFields } from '@dayleaf/core';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { createEntities } from '@/services/commands/entities';
import { searchItemTitles } from '../itemLinks';
import { loadTodoPage } from '../itemPages';
import { listTagsByUsage } from '../itemTags';

const FIRST_PAGE = { offset: 0, limit: 50 };

async function createTodos(todos: object[]) {
  const database = await createTestDatabase();
  await createEntities(
    database,
    'item',
    todos.map((fields) => ({ type: 'todo', title: 'Trip', ...fields })),
  );
  return database;
}

async function loadTitles(database, sortOrder, page = FIRST_PAGE, timeZone = 'UTC') {
  const entries = await loadTodoPage(database, { status: 'open', sortOrder, timeZone }, page);
  return entries.map(({ item }) => item.title);
}

it.each(['Pacific/Pago_Pago', 'UTC', 'Pacific/Kiritimati'])(
  'pages by local due date, with undated to-dos last, in %s',
  async (timeZone) => {
    const datedTodos = [0, 1, 2, 3].flatMap((dayOffset) =>
      [null, '00:30', '23:30'].map((time) => ({
        title: `Day ${dayOffset} at ${time}`,
        ...createDueFields(addCalendarDays('2027-01-15', dayOffset), time, timeZone),
      })),
    );
    const sortedTodos = [...datedTodos, { title: 'Undated' }];
    const database = await createTodos([...sortedTodos].reverse());

    const pages = await Promise.all(
      sortedTodos.map((_, offset) => loadTitles(database, 'dueAt', { offset, limit: 1 }, timeZone)),
    );

    expect(pages.flat()).toEqual(sortedTodos.map((todo) => todo.title));
  },
);

it('sorts by priority from high to none', async () => {
  const database = await createTodos(
    ['low', 'none', 'high', 'medium'].map((priority) => ({ title: priority, priority })),
  );

  expect(await loadTitles(database, 'priority')).toEqual(['high', 'medium', 'low', 'none']);
});

it('sorts by title without regard to case', async () => {
  const database = await createTodos(['Cherry', 'banana', 'Apple'].map((title) => ({ title })));

  expect(await loadTitles(database, 'title')).toEqual(['Apple', 'banana', 'Cherry']);
});

it('omits to-dos that are in Trash', async () => {
  const database = await createTodos([{ deletedAt: new Date().toISOString() }]);

  expect(await loadTitles(database, 'dueAt')).toEqual([]);
});

it('finds a title to link without regard to accents', async () => {
  const database = await createTodos([{ title: 'Café list' }, { title: 'Shopping list' }]);

  expect(await searchItemTitles(database, 'list cafe', FIRST_PAGE)).toMatchObject([
    { title: 'Café list' },
  ]);
});

it('lists tags that differ only in case once, the most used first', async () => {
  const database = await createTodos([
    { tags: ['art', 'work'] },
    { tags: ['work'] },
    { tags: ['Work'] },
  ]);

  expect(await listTagsByUsage(database)).toEqual(['work', 'art']);
});
