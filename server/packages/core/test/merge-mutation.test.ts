import { expect, it } from 'vitest';
import { createDocument, createId, mergeMutation } from '../src';

const BASE_MUTATION = {
  entityType: 'item',
  entityId: createId(),
  operation: 'upsert',
  baseRevision: 0,
  updatedAt: '2027-01-08T10:00:00.000Z',
};

function mergeInOrder(first, second) {
  const { nextEntity } = mergeMutation(undefined, { ...BASE_MUTATION, ...first }, 1);
  return mergeMutation(nextEntity, { ...BASE_MUTATION, ...second }, 2);
}

it.each([
  ['a', 'b'],
  ['b', 'a'],
])('breaks a tie by deviceId when %s arrives before %s', (firstId, secondId) => {
  const createWrite = (deviceId) => ({
    deviceId,
    changedFields: { type: 'todo', title: deviceId },
  });

  expect(mergeInOrder(createWrite(firstId), createWrite(secondId)).nextEntity.fields.title).toBe(
    'b',
  );
});

it('keeps the title of a conflict copy within 200 characters', () => {
  const createWrite = (deviceId) => ({
    deviceId,
    changedFields: { type: 'memo', title: 'x'.repeat(200), body: createDocument(deviceId) },
  });

  const { title } = mergeInOrder(createWrite('a'), createWrite('b')).copyMutation.changedFields;

  expect(title).toBe(`${'x'.repeat(183)}… (conflict copy)`);
});
