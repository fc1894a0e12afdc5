import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { listRecordFields, listRecords } from '@/repositories/records';
import { createEntities, deleteEntity } from '@/services/commands/entities';
import {
  createRecord,
  createRecordField,
  deleteRecordField,
  moveRecordField,
  updateRecord,
  updateRecordField,
} from '@/services/commands/records';
import { recordEdits, revertEdits } from '@/services/commands/undo';
import { loadChartWeeks } from '../utils/loadChartWeeks';
import { listTableWeeks } from '../utils/tableWeeks';

const date = '2027-01-08';

async function createFixture(orders = [0, 1, 2]) {
  const database = await createTestDatabase();
  const [running, reading, note] = await createEntities(database, 'recordField', [
    { id: 'a', name: 'Running', kind: 'duration', order: orders[0] },
    { id: 'b', name: 'Reading', kind: 'number', order: orders[1] },
    { id: 'c', name: 'Note', kind: 'text', order: orders[2] },
  ]);
  const listNames = async () => (await listRecordFields(database)).map((field) => field.name);
  const listValues = async () =>
    (await listRecords(database, date, date)).map((record) => record.values);
  return { database, running, reading, note, listNames, listValues };
}

it('adds a field as the last column', async () => {
  const { database, listNames } = await createFixture();

  await createRecordField(database, { name: 'Water', kind: 'number', unit: 'glasses' });

  expect(await listNames()).toEqual(['Running', 'Reading', 'Note', 'Water']);
});

it.each([
  [0, ['Running', 'Reading', 'Note']],
  [1, ['Reading', 'Running', 'Note']],
  [2, ['Reading', 'Note', 'Running']],
])('moves the first column to index %d', async (targetIndex, expectedNames) => {
  const { database, running, listNames } = await createFixture();

  await moveRecordField(database, running.id, targetIndex);

  expect(await listNames()).toEqual(expectedNames);
});

it('writes one row to move a column', async () => {
  const { database, note } = await createFixture();

  const edits = await recordEdits(database, (transaction) =>
    moveRecordField(transaction, note.id, 0),
  );

  expect(edits.map((edit) => edit.entityId)).toEqual([note.id]);
});

it('moves a column between two that share an order', async () => {
  const { database, note, listNames } = await createFixture([0, 0, 1]);

  await moveRecordField(database, note.id, 1);

  expect(await listNames()).toEqual(['Running', 'Note', 'Reading']);
});

it('refuses to change the kind of a field that has values', async () => {
  const { database, reading } = await createFixture();
  await createRecord(database, { date, values: { [reading.id]: 0 } });

  const update = updateRecordField(database, reading.id, {
    name: 'Reading',
    kind: 'text',
    unit: '',
  });

  await expect(update).rejects.toThrow("its kind can't change");
});

it('changes the kind of a field whose only record is deleted', async () => {
  const { database, reading } = await createFixture();
  const record = await createRecord(database, { date, values: { [reading.id]: 5 } });
  await deleteEntity(database, 'record', record.id);

  const field = await updateRecordField(database, reading.id, {
    name: 'Reading',
    kind: 'text',
    unit: '',
  });

  expect(field.kind).toBe('text');
});

it('removes a null value and keeps the others', async () => {
  const { database, running, reading, listValues } = await createFixture();
  const record = await createRecord(database, {
    date,
    values: { [running.id]: 30, [reading.id]: 5 },
  });

  await updateRecord(database, record.id, { values: { [running.id]: null } });

  expect(await listValues()).toEqual([{ [reading.id]: 5 }]);
});

it('removes the text of a deleted field', async () => {
  const { database, running, note, listValues } = await createFixture();
  await createRecord(database, { date, values: { [running.id]: 30, [note.id]: 'Frost' } });

  await deleteRecordField(database, note.id);

  expect(await listValues()).toEqual([{ [running.id]: 30 }]);
});

it('restores the text when the deletion of its field is undone', async () => {
  const { database, note, listValues } = await createFixture();
  await createRecord(database, { date, values: { [note.id]: 'Frost' } });
  const edits = await recordEdits(database, (transaction) =>
    deleteRecordField(transaction, note.id),
  );

  await revertEdits(database, edits);

  expect(await listValues()).toEqual([{ [note.id]: 'Frost' }]);
});

it('charts every week back to a record of five years ago', async () => {
  const { database, running } = await createFixture();
  await createRecord(database, { date: '2022-01-08', values: { [running.id]: 30 } });

  const weeks = await loadChartWeeks(database, {
    fieldIds: [running.id],
    range: 'all',
    today: date,
    weekStartsOn: 1,
  });

  expect(weeks).toHaveLength(262);
  expect(weeks[0]).toEqual({ weekStart: '2022-01-03', sums: { [running.id]: 30 } });
});

it('lists a future week in the table without the empty weeks before it', () => {
  const weekStarts = listTableWeeks(
    { earliestDate: '2037-01-08', futureDates: ['2037-01-08'] },
    date,
    1,
  );

  expect(weekStarts.slice(0, 2)).toEqual(['2037-01-05', '2027-01-04']);
});
