import { createDocument } from '@dayleaf/core';
import { expect, test } from '../support/fixtures';
import { getButton, getItemRow } from '../support/itemActions';
import { createTestSession, pullEntities, pushEntities } from '../support/testApi';

test('a memo edited in airplane mode appears on a second device after reconnecting', async ({
  openDevice,
}) => {
  const session = await createTestSession();
  const body = createDocument('Walking shoes');
  await pushEntities(session, 'item', [{ type: 'memo', title: 'Packing list', body }]);
  const phone = await openDevice(session, { path: '/notebook/memos' });
  const secondDevice = await openDevice(session, { path: '/notebook/memos' });
  await getItemRow(phone, 'Packing list').waitFor();

  await phone.context().setOffline(true);
  await getItemRow(phone, 'Packing list').tap();
  await phone.getByRole('textbox', { name: 'Notes' }).fill('Walking shoes and a hat');
  await getButton(phone, 'Save').tap();
  await expect(getItemRow(phone, 'Packing list')).toContainText('and a hat');
  expect(await pullEntities(session, 'item')).toMatchObject([{ body }]);
  await phone.context().setOffline(false);

  await expect(getItemRow(secondDevice, 'Packing list')).toContainText('Walking shoes and a hat');
});

test('a to-do edited in airplane mode appears on a second device after reconnecting', async ({
  openDevice,
}) => {
  const session = await createTestSession();
  await pushEntities(session, 'item', [{ type: 'todo', title: 'Call the bank' }]);
  const phone = await openDevice(session, { path: '/plan/todos' });
  const secondDevice = await openDevice(session, { path: '/plan/todos' });
  await getItemRow(phone, 'Call the bank').waitFor();

  await phone.context().setOffline(true);
  await getItemRow(phone, 'Call the bank').tap();
  await phone.getByRole('textbox', { name: 'Title' }).fill('Visit the bank');
  await getButton(phone, 'Save').tap();
  await expect(getItemRow(phone, 'Visit the bank')).toBeVisible();
  expect(await pullEntities(session, 'item')).toMatchObject([{ title: 'Call the bank' }]);
  await phone.context().setOffline(false);

  await expect(getItemRow(secondDevice, 'Visit the bank')).toBeVisible();
});
