import { MILLISECONDS_PER_DAY } from '@dayleaf/core';
import { expect, test } from '@playwright/test';
import { deleteEntity } from '@/services/commands/entities';
import { updateItem } from '@/services/commands/items';
import { createPairWithTodo, runWithClockOffset, syncDevices } from '../support/syncDevice';

const MONTH_MS = 31 * MILLISECONDS_PER_DAY;
const MINUTE_MS = 60_000;

test('an earlier edit from a clock 31 days ahead loses to a later one', async () => {
  const { phone, tablet, id } = await createPairWithTodo();
  await runWithClockOffset(MONTH_MS - MINUTE_MS, () =>
    updateItem(phone.database, id, { title: 'Earlier' }),
  );
  await updateItem(tablet.database, id, { title: 'Later' });

  await runWithClockOffset(MONTH_MS, phone.syncNow);
  await syncDevices(tablet, phone);

  expect(await phone.listEntities('item')).toMatchObject([{ title: 'Later' }]);
});

test('an edit made 31 days ahead and pushed after the clock is corrected is not dated in the future', async () => {
  const { phone, tablet, id } = await createPairWithTodo();
  await runWithClockOffset(MONTH_MS, () => updateItem(phone.database, id, { title: 'Edited' }));

  await syncDevices(phone, tablet);

  const [item] = await tablet.listEntities('item');
  expect(item.title).toBe('Edited');
  expect(Date.parse(item.updatedAt)).toBeLessThanOrEqual(Date.now());
});

test('a deletion from a clock 31 days behind gets its full time in Trash', async () => {
  const { phone, tablet, id } = await createPairWithTodo();
  await runWithClockOffset(-MONTH_MS, () => deleteEntity(phone.database, 'item', id));

  await syncDevices(phone, tablet);

  const [item] = await tablet.listEntities('item');
  expect(Date.now() - Date.parse(item.deletedAt)).toBeLessThan(MINUTE_MS);
});
