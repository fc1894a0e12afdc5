import { createDueFields } from '@dayleaf/core';
import { EMPTY_FILTER, filterElements, getFilterShowing } from '../utils/boardFilter';
import { findMatchingIds } from '../utils/boardFind';
import { sortElements } from '../utils/boardSort';
import { expandGroups, toggleElement } from '../utils/selection';
import { findShortcut } from '../utils/shortcuts';

const CLOCK = { today: '2027-01-08', timeZone: 'UTC' };

const ITEMS = [
  { id: 'overdue', title: 'Day 10', ...createDueFields('2027-01-07', null, 'UTC') },
  { id: 'memo', title: 'Pastéis de nata', type: 'memo', tags: ['Food'] },
  {
    id: 'today',
    title: 'Day 2',
    priority: 'high',
    ...createDueFields('2027-01-08', '09:00', 'UTC'),
  },
  { id: 'letGo', title: 'Surf lesson', status: 'letGo' },
  { id: 'archived', title: 'Tram map', status: 'archived' },
].map((fields) => ({
  type: 'todo',
  status: 'open',
  priority: 'none',
  dueAt: null,
  tags: [],
  ...fields,
}));

const ELEMENTS = [
  ...ITEMS.map(({ id }) => ({ id, kind: 'card', itemId: id, content: {} })),
  { id: 'table', kind: 'table', itemId: null, content: { rows: [['Alfama', '€92']] } },
].map((fields, order) => ({ archivedAt: null, order, ...fields }));

function indexById(rows) {
  return Object.fromEntries(rows.map((row) => [row.id, row]));
}

const CONTENT = { elementsById: indexById(ELEMENTS), itemsById: indexById(ITEMS) };

it.each([
  [{}, ['overdue', 'memo', 'today', 'table']],
  [{ types: ['memo'] }, ['memo', 'table']],
  [{ statuses: ['letGo'] }, ['letGo', 'table']],
  [{ priorities: ['high'] }, ['today', 'table']],
  [{ tags: ['food'] }, ['memo', 'table']],
  [{ dueRanges: ['overdue', 'none'] }, ['overdue', 'memo', 'table']],
  [{ dueRanges: ['week'], types: ['memo'] }, ['table']],
  [{ isArchived: true }, ['archived']],
])('filters by %j', (conditions, expectedIds) => {
  const elements = filterElements(CONTENT, { ...EMPTY_FILTER, ...conditions }, CLOCK);

  expect(elements.map(({ id }) => id)).toEqual(expectedIds);
});

it.each(['letGo', 'archived'])('finds the filter that shows the %s card', (elementId) => {
  const element = CONTENT.elementsById[elementId];

  const filter = getFilterShowing(element, CONTENT.itemsById);

  expect(filterElements(CONTENT, filter, CLOCK)).toContain(element);
});

it.each([
  ['manual', ['overdue', 'memo', 'today']],
  ['due', ['overdue', 'today', 'memo']],
  ['priority', ['today', 'overdue', 'memo']],
  ['title', ['today', 'overdue', 'memo']],
])('sorts in %s order', (sortOrder, expectedIds) => {
  const elements = sortElements(ELEMENTS.slice(0, 3), CONTENT.itemsById, sortOrder, 'UTC');

  expect(elements.map(({ id }) => id)).toEqual(expectedIds);
});

it.each([
  ['NATA pasteis', ['memo']],
  ['#food', ['memo']],
  ['alfama', ['table']],
  ['  ', []],
])('finds "%s"', (searchText, expectedIds) => {
  expect(findMatchingIds(ELEMENTS, CONTENT.itemsById, searchText)).toEqual(expectedIds);
});

describe('selection', () => {
  const elements = [
    { id: 'a', groupId: 'group' },
    { id: 'b', groupId: 'group' },
    { id: 'c', groupId: null },
    { id: 'd', groupId: null },
  ];

  it('selects a whole group', () => {
    expect(expandGroups(elements, ['a', 'c'])).toEqual(new Set(['a', 'b', 'c']));
  });

  it('deselects a whole group', () => {
    expect(toggleElement(elements, new Set(['a', 'b', 'c']), 'b')).toEqual(new Set(['c']));
  });
});

describe('findShortcut', () => {
  it.each([
    [{ key: 'KeyZ', metaKey: true }, 'Undo'],
    [{ key: 'KeyZ', ctrlKey: true, shiftKey: true }, 'Redo'],
    [{ key: 'Backspace' }, 'Delete'],
    [{ key: 'KeyZ' }, undefined],
  ])('maps %j to %s', (keyPress, expectedLabel) => {
    expect(findShortcut(keyPress, 1)?.label).toBe(expectedLabel);
  });

  it('follows the printed letter on another keyboard layout', () => {
    expect(findShortcut({ key: 'KeyW', character: 'z', metaKey: true }, 0).label).toBe('Undo');
  });

  it('ignores Group with one element selected', () => {
    expect(findShortcut({ key: 'KeyG', metaKey: true }, 1)).toBeUndefined();
  });
});
