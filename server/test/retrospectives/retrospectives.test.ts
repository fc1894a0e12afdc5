import { createId } from '@dayleaf/core';
import { beforeEach, expect, it } from 'vitest';
import type { Item } from '../../src/modules/sync/entities/item';
import { createTestAccount, createTestApp, type TestAccount } from '../helpers/test-app';

const WEEK = { from: '2024-03-04', to: '2024-03-10' };

const { app } = await createTestApp();
let account: TestAccount;

beforeEach(async () => {
  account = await createTestAccount(app);
});

function postRetrospective(fields: object = {}) {
  return account.sendRequest('POST', '/retrospectives', {
    id: createId(),
    timeZone: 'America/New_York',
    ...WEEK,
    ...fields,
  });
}

async function getText(fields?: object) {
  return (await postRetrospective(fields)).json().text;
}

function saveClosedTodo(fields: Partial<Item> = {}) {
  return account.saveEntity('item', {
    type: 'todo',
    title: 'Send invoice',
    status: 'done',
    closedAt: '2024-03-05T17:00:00Z',
    ...fields,
  });
}

it('stores a ready retrospective that devices can pull', async () => {
  await postRetrospective();

  expect(await account.pullEntities('retrospective')).toMatchObject([{ ...WEEK, status: 'ready' }]);
});

it('says so when the period is empty', async () => {
  expect(await getText()).toMatch(/^Nothing was recorded from Mon, Mar 4 to Sun, Mar 10\./);
});

it('compares finished to-dos with the period before', async () => {
  await saveClosedTodo();
  await saveClosedTodo();
  await saveClosedTodo({ closedAt: '2024-02-28T17:00:00Z' });

  expect(await getText()).toContain('You finished **2 to-dos**, up from 1 the week before.');
});

it('compares a calendar month with the whole month before', async () => {
  await saveClosedTodo({ closedAt: '2024-02-10T17:00:00Z' });
  await saveClosedTodo({ closedAt: '2024-01-01T17:00:00Z' });

  expect(await getText({ from: '2024-02-01', to: '2024-02-29' })).toContain(
    'the same as the month before',
  );
});

it('bounds the period in the given time zone', async () => {
  await saveClosedTodo({ title: 'Late on Sunday', closedAt: '2024-03-11T03:30:00Z' });
  await saveClosedTodo({ title: 'Early on Monday', closedAt: '2024-03-11T04:30:00Z' });

  expect(await getText()).toMatch(/\n\n- Late on Sunday$/);
});

it('leaves out items in Trash', async () => {
  await saveClosedTodo({ deletedAt: '2024-03-06T00:00:00Z' });

  expect(await getText()).toContain('Nothing was recorded');
});

it('counts a to-do that was archived after it was finished', async () => {
  await saveClosedTodo({ status: 'archived', statusBeforeArchive: 'done' });

  expect(await getText()).toContain('**1 to-do**');
});

it('names the project of a finished to-do', async () => {
  const projectId = await account.saveEntity('project', { title: 'Studio' });
  const sheetId = await account.saveEntity('sheet', { projectId, title: 'Board' });
  await account.saveEntity('boardElement', {
    sheetId,
    kind: 'card',
    itemId: await saveClosedTodo(),
  });

  expect(await getText()).toContain('“Studio” (1 done)');
});

it('gives the reason for what was let go', async () => {
  await saveClosedTodo({
    title: 'Learn the ukulele',
    status: 'letGo',
    letGoReason: 'No longer needed',
  });

  expect(await getText()).toContain('- Learn the ukulele: “No longer needed”');
});

it("leaves skipped days out of a routine's rate", async () => {
  const routineRule = {
    freq: 'weekly' as const,
    days: [1, 3, 5],
    interval: 1,
    startDate: WEEK.from,
    time: null,
  };
  const itemId = await account.saveEntity('item', { type: 'routine', title: 'Swim', routineRule });
  await account.saveEntity('routineLog', { itemId, date: '2024-03-04', done: true });
  await account.saveEntity('routineLog', { itemId, date: '2024-03-06', skipped: true });

  expect(await getText()).toContain('- Swim: **50%** (1 of 2 days).');
});

it('describes the trend in mood', async () => {
  for (const [index, mood] of [2, 3, 4, 5].entries())
    await account.saveEntity('dayClose', { date: `2024-03-0${index + 4}`, mood });

  expect(await getText()).toContain(
    '**3.5 out of 5**. It rose from 2.5 in the first half of those days to 4.5 in the second.',
  );
});

it('totals each record field', async () => {
  const fieldId = await account.saveEntity('recordField', { name: 'Running', kind: 'duration' });
  for (const minutes of [30, 20, 15])
    await account.saveEntity('record', { date: '2024-03-05', values: { [fieldId]: minutes } });

  expect(await getText()).toContain('- Running: **1h 5m** over 1 day.');
});

it('names the places of events', async () => {
  const place = { lat: 38.7, lng: -9.1, label: 'Lisbon' };
  await account.saveEntity('item', {
    type: 'event',
    title: 'Tram ride',
    dueAt: '2024-03-04T00:00:00Z',
    allDay: true,
    place,
  });

  expect(await getText()).toContain('Your timeline took you to “Lisbon”.');
});

it("escapes Markdown in the user's text", async () => {
  await saveClosedTodo({ title: '1. ![a](b) *c*\n# d' });

  expect(await getText()).toContain(String.raw`- 1\. !\[a\](b) \*c\* \# d`);
});

it('returns the same text when an id is posted again', async () => {
  const { id, text } = (await postRetrospective()).json();
  await saveClosedTodo();

  expect(await getText({ id })).toBe(text);
});

it.each([
  ['to before from', '2024-03-03', 400],
  ['366 days', '2025-03-04', 200],
  ['367 days', '2025-03-05', 400],
])('checks a period with %s', async (_name, to, expectedStatusCode) => {
  expect((await postRetrospective({ to })).statusCode).toBe(expectedStatusCode);
});
