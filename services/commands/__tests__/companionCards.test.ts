import { createDocument, createId, getRoutineLogId } from '@dayleaf/core';
import { createFakeApi } from '@/dev/fakeApi';
import { createFakeSession } from '@/dev/fakeRoutes/auth';
import { createFakeItemCard } from '@/dev/fakeRoutes/companion';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { findEntity, listEntityIds } from '@/repositories/entities';
import { createApiClient } from '@/services/api/createApiClient';
import type { Proposal } from '@/services/companion/proposals';
import { syncDatabase } from '@/services/sync/syncDatabase';
import type { ItemChange } from '@/shared/api/generated';
import { acceptCard, setCardDiscarded } from '../companionCards';
import { queueRequest, setPermission } from '../companionRequests';
import { createEntity, deleteEntity, getEntity } from '../entities';
import { createItem } from '../items';
import { createRecordField } from '../records';
import { recordEdits, revertEdits } from '../undo';

const TIME_ZONE = 'America/New_York';

function storeCard(database, card) {
  return createEntity(database, 'companionRequest', {
    input: 'A request',
    state: 'done',
    resultCards: [card],
  });
}

async function createCardFixture(card: Proposal, existingDatabase?) {
  const database = existingDatabase ?? (await createTestDatabase());
  const { id: requestId } = await storeCard(database, card);
  return {
    database,
    requestId,
    card,
    acceptProposal: () => acceptCard(database, requestId, card, TIME_ZONE),
    getResolution: async () =>
      (await getEntity(database, 'companionRequest', requestId)).cardResolutions[card.id],
  };
}

async function createChangeFixture(change: ItemChange, fields = {}) {
  const database = await createTestDatabase();
  const item = await createItem(database, { type: 'todo', title: 'Dentist', ...fields });
  const summary = { ...item, dueDate: null, dueTime: null };
  const card = { id: createId(), kind: 'changeItem' as const, item: summary, change };
  return { ...(await createCardFixture(card, database)), itemId: item.id };
}

async function createRecordFixture() {
  const database = await createTestDatabase();
  const definition = { name: 'Running', kind: 'duration', unit: 'min' } as const;
  const { id: fieldId } = await createRecordField(database, definition);
  const values = [{ ...definition, fieldId, value: 30 }];
  const card = { id: createId(), kind: 'createRecord' as const, date: '2027-01-08', values };
  return { ...(await createCardFixture(card, database)), fieldId };
}

describe('creating', () => {
  it('sets the due time and alarm in the given time zone', async () => {
    const { database, card, acceptProposal } = await createCardFixture(
      createFakeItemCard({ dueDate: '2027-01-11', dueTime: '09:00', hasAlarm: true }),
    );

    await acceptProposal();

    const dueAt = '2027-01-11T14:00:00.000Z';
    expect(await findEntity(database, 'item', card.id)).toMatchObject({ dueAt, alarmAt: dueAt });
  });

  it('creates one item when Accept is tapped twice', async () => {
    const { database, card, acceptProposal } = await createCardFixture(createFakeItemCard({}));

    await Promise.all([acceptProposal(), acceptProposal()]);

    expect(await listEntityIds(database, 'item')).toEqual([card.id]);
  });

  it('creates one memo when two devices accept before syncing', async () => {
    const fakeApi = createFakeApi();
    const { account, token } = createFakeSession(fakeApi.state, 'mina@example.com', 'Mina');
    const client = createApiClient({ apiUrl: 'http://localhost', token });
    client.instance.defaults.adapter = fakeApi.adapter;
    const [phone, tablet] = [
      await createTestDatabase(account.id),
      await createTestDatabase(account.id),
    ];
    const card = createFakeItemCard({ type: 'memo', body: createDocument('Gate code 4411') });
    const { id: requestId } = await storeCard(phone, card);
    for (const database of [phone, tablet]) await syncDatabase(database, client);

    for (const database of [phone, tablet]) await acceptCard(database, requestId, card, TIME_ZONE);
    for (const database of [phone, tablet, phone]) await syncDatabase(database, client);

    expect(await listEntityIds(phone, 'item')).toEqual([card.id]);
  });

  it('restores the item when a card is accepted again after Undo', async () => {
    const { database, requestId, card, acceptProposal } = await createCardFixture(
      createFakeItemCard({}),
    );
    const edits = await recordEdits(database, (transaction) =>
      acceptCard(transaction, requestId, card, TIME_ZONE),
    );
    await revertEdits(database, edits);

    await acceptProposal();

    expect(await findEntity(database, 'item', card.id)).toMatchObject({ deletedAt: null });
  });

  it('creates nothing from a discarded card', async () => {
    const { database, requestId, card, acceptProposal } = await createCardFixture(
      createFakeItemCard({}),
    );
    await setCardDiscarded(database, requestId, card.id, true);

    await acceptProposal();

    expect(await listEntityIds(database, 'item')).toEqual([]);
  });

  it('refuses an unresolved date', async () => {
    const { acceptProposal } = await createCardFixture(
      createFakeItemCard({ hasUnresolvedDate: true }),
    );

    await expect(acceptProposal()).rejects.toThrow('Pick a date first.');
  });

  it('creates a record under the id of its card', async () => {
    const { database, card, fieldId, acceptProposal } = await createRecordFixture();

    await acceptProposal();

    expect(await findEntity(database, 'record', card.id)).toMatchObject({
      values: { [fieldId]: 30 },
    });
  });

  it('refuses a record whose field was deleted', async () => {
    const { database, fieldId, acceptProposal } = await createRecordFixture();
    await deleteEntity(database, 'recordField', fieldId);

    await expect(acceptProposal()).rejects.toThrow('“Running”');
  });
});

describe('changing', () => {
  it.each<[ItemChange, object]>([
    [{ action: 'complete' }, { status: 'done' }],
    [{ action: 'rename', title: 'Hygienist' }, { title: 'Hygienist' }],
    [{ action: 'reprioritize', priority: 'high' }, { priority: 'high' }],
    [
      { action: 'letGo', reason: 'Moved' },
      { status: 'letGo', letGoReason: 'Moved' },
    ],
  ])('applies %j', async (change, expectedFields) => {
    const { database, itemId, acceptProposal } = await createChangeFixture(change);

    await acceptProposal();

    expect(await findEntity(database, 'item', itemId)).toMatchObject(expectedFields);
  });

  it('moves the alarm with a rescheduled reminder', async () => {
    const { database, itemId, acceptProposal } = await createChangeFixture(
      { action: 'reschedule', dueDate: '2027-01-14', dueTime: '10:00', hasUnresolvedDate: false },
      { type: 'reminder', dueAt: '2027-01-12T15:00:00.000Z' },
    );

    await acceptProposal();

    expect((await getEntity(database, 'item', itemId)).alarmAt).toBe('2027-01-14T15:00:00.000Z');
  });

  it('skips one day of a routine', async () => {
    const date = '2027-01-09';
    const { database, itemId, acceptProposal } = await createChangeFixture(
      { action: 'skipRoutineDay', date },
      { type: 'routine' },
    );

    await acceptProposal();

    const log = await findEntity(database, 'routineLog', getRoutineLogId(itemId, date));
    expect(log).toMatchObject({ skipped: true });
  });

  it('leaves the card unresolved when its item was deleted', async () => {
    const { database, itemId, acceptProposal, getResolution } = await createChangeFixture({
      action: 'complete',
    });
    await deleteEntity(database, 'item', itemId);

    await expect(acceptProposal()).rejects.toThrow('“Dentist” has since been deleted.');

    expect(await getResolution()).toBeUndefined();
  });
});

describe('permissions', () => {
  it('refuses to create after createItems is turned off', async () => {
    const { database, acceptProposal } = await createCardFixture(createFakeItemCard({}));
    await setPermission(database, 'createItems', false);

    await expect(acceptProposal()).rejects.toThrow("isn't allowed");
  });

  it('refuses to edit after editItems is turned off', async () => {
    const { database, acceptProposal } = await createChangeFixture({ action: 'complete' });
    await setPermission(database, 'editItems', false);

    await expect(acceptProposal()).rejects.toThrow("isn't allowed");
  });

  it('refuses to delete by default', async () => {
    const { acceptProposal } = await createChangeFixture({ action: 'delete' });

    await expect(acceptProposal()).rejects.toThrow("isn't allowed");
  });

  it('deletes once deleteItems is on', async () => {
    const { database, itemId, acceptProposal } = await createChangeFixture({ action: 'delete' });
    await setPermission(database, 'deleteItems', true);

    await acceptProposal();

    expect((await getEntity(database, 'item', itemId)).deletedAt).not.toBeNull();
  });

  it('refuses to queue attachments while readAttachments is off', async () => {
    const database = await createTestDatabase();
    await setPermission(database, 'readAttachments', false);
    const settings = {
      timeZone: TIME_ZONE,
      locale: 'en-US',
      referenceTime: '2027-01-08T12:00:00Z',
    };

    const result = queueRequest(database, { input: '', attachments: [createId()] }, settings);

    await expect(result).rejects.toThrow('Reading attachments is off');
  });
});
