import { createDueFields, createId, getDayCloseId } from '@dayleaf/core';
import { expect, test } from '@playwright/test';
import { createEntity, updateEntity } from '@/services/commands/entities';
import { completeItem, letGoOfItem, updateItem } from '@/services/commands/items';
import { logRoutineDay } from '@/services/commands/routines';
import {
  createDevicePair,
  createPairWithTodo,
  runOneMinuteAgo,
  syncDevices,
} from '../support/syncDevice';

const MINIMAL_ENTITIES = {
  item: { type: 'todo', title: 'Call landlord' },
  routineLog: { itemId: createId(), date: '2027-01-08' },
  folder: { name: 'Home' },
  project: { title: 'Lisbon' },
  sheet: { projectId: createId(), title: 'Plan' },
  boardElement: { sheetId: createId(), kind: 'sticky', x: 0.1 },
  page: {},
  recordField: { name: 'Running', kind: 'duration' },
  record: { date: '2027-01-08' },
  dayClose: { date: '2027-01-08', mood: 4 },
  retrospective: { from: '2027-01-01', to: '2027-01-08' },
  companionRequest: { input: 'Hello' },
  companionPermissions: {},
};

for (const [entityType, fields] of Object.entries(MINIMAL_ENTITIES)) {
  test(`a new ${entityType} reaches the second device whole, before any parent`, async () => {
    const { phone, tablet } = await createDevicePair();
    const { createdAt, updatedAt, revision, ...expectedFields } = await createEntity(
      phone.database,
      entityType,
      fields,
    );

    await syncDevices(phone, tablet);

    expect(await tablet.listEntities(entityType)).toMatchObject([expectedFields]);
  });
}

test('edits of different fields both apply', async () => {
  const { phone, tablet, id } = await createPairWithTodo();
  await updateItem(phone.database, id, { title: 'Call the agent' });
  await updateItem(tablet.database, id, { priority: 'high' });

  await syncDevices(phone, tablet);

  expect(await phone.listEntities('item')).toMatchObject([
    { title: 'Call the agent', priority: 'high' },
  ]);
});

test('the later edit of a field wins although it is pushed first', async () => {
  const { phone, tablet, id } = await createPairWithTodo();
  await runOneMinuteAgo(() => updateItem(tablet.database, id, { priority: 'low' }));
  await updateItem(phone.database, id, { priority: 'high' });

  await syncDevices(phone, tablet);

  expect(await tablet.listEntities('item')).toMatchObject([{ priority: 'high' }]);
});

test('an edit based on the latest revision applies whatever its updatedAt', async () => {
  const { phone, tablet, id } = await createPairWithTodo({ priority: 'high' });
  await runOneMinuteAgo(() => updateItem(tablet.database, id, { priority: 'low' }));

  await syncDevices(tablet, phone);

  expect(await phone.listEntities('item')).toMatchObject([{ priority: 'low' }]);
});

test('status and letGoReason merge as one unit', async () => {
  const { phone, tablet, id } = await createPairWithTodo();
  await runOneMinuteAgo(() => letGoOfItem(phone.database, id, 'No longer needed'));
  await completeItem(tablet.database, id);

  await syncDevices(phone, tablet);

  expect(await phone.listEntities('item')).toMatchObject([{ status: 'done', letGoReason: null }]);
});

test('dueAt and allDay merge as one unit', async () => {
  const { phone, tablet, id } = await createPairWithTodo(
    createDueFields('2027-01-08', null, 'UTC'),
  );
  const expectedDue = createDueFields('2027-01-10', null, 'UTC');
  await runOneMinuteAgo(() =>
    updateItem(phone.database, id, createDueFields('2027-01-09', '17:00', 'UTC')),
  );
  await updateItem(tablet.database, id, expectedDue);

  await syncDevices(phone, tablet);

  expect(await phone.listEntities('item')).toMatchObject([expectedDue]);
});

test("a record's values merge per key", async () => {
  const { phone, tablet } = await createDevicePair();
  const { id } = await createEntity(phone.database, 'record', {
    date: '2027-01-08',
    values: { running: 30, reading: 10, note: 'Cold' },
  });
  await syncDevices(phone, tablet);
  await updateEntity(phone.database, 'record', id, {
    values: { running: 45, reading: 10, note: null },
  });
  await updateEntity(tablet.database, 'record', id, {
    values: { running: 30, reading: 20, note: 'Cold' },
  });

  await syncDevices(phone, tablet);

  expect((await phone.listEntities('record'))[0].values).toEqual({ running: 45, reading: 20 });
});

test('two devices that log one routine day write one row', async () => {
  const { phone, tablet, id } = await createPairWithTodo({ type: 'routine' });
  await runOneMinuteAgo(() => logRoutineDay(phone.database, id, '2027-01-08', 'skipped'));
  await logRoutineDay(tablet.database, id, '2027-01-08', 'done');

  await syncDevices(phone, tablet);

  expect(await phone.listEntities('routineLog')).toMatchObject([{ done: true, skipped: false }]);
});

test('two devices that close one day write one row', async () => {
  const { session, phone, tablet } = await createDevicePair();
  const fields = { id: getDayCloseId(session.account.id, '2027-01-08'), date: '2027-01-08' };
  await runOneMinuteAgo(() => createEntity(phone.database, 'dayClose', { ...fields, mood: 2 }));
  await createEntity(tablet.database, 'dayClose', { ...fields, mood: 5 });

  await syncDevices(phone, tablet);

  expect(await phone.listEntities('dayClose')).toMatchObject([{ mood: 5 }]);
});

test('a device cannot write server-owned fields', async () => {
  const { session, phone, tablet } = await createDevicePair();
  await createEntity(phone.database, 'project', {
    title: 'Lisbon',
    ownerId: createId(),
    isPublic: true,
    shareSlug: 'lisbon',
    pendingTransferTo: 'theo@example.com',
  });

  await syncDevices(phone, tablet);

  expect(await tablet.listEntities('project')).toMatchObject([
    { ownerId: session.account.id, isPublic: false, shareSlug: null, pendingTransferTo: null },
  ]);
});
