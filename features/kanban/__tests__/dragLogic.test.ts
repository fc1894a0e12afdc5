import {
  findCardIndex,
  getAutoScrollSpeed,
  getCardShift,
  getColumnLeft,
  getInsertionIndex,
  getNearestColumnIndex,
  getPlaceholderTop,
  MAX_AUTO_SCROLL_SPEED,
} from '../utils/dragGeometry';
import { applyCardMove, getDropDestination, getStepDestination } from '../utils/kanbanColumns';

const CARD_EDGES = [0, 60, 160, 220];
const SOURCE = { columnIndex: 0, cardIndex: 0, height: 60 };

function createColumn(id, cardIds) {
  return { id, cards: cardIds.map((cardId) => ({ element: { id: cardId } })) };
}

const COLUMNS = [createColumn('todo', ['a', 'b', 'c']), createColumn('done', ['d'])];

it.each([
  [-100, 0],
  [getColumnLeft(1) + 1, 1],
  [9999, 2],
])('finds the column nearest to x = %i', (contentX, expectedIndex) => {
  expect(getNearestColumnIndex(contentX, 3)).toBe(expectedIndex);
});

it.each([
  [-5, -1],
  [0, 0],
  [159, 1],
  [220, -1],
])('finds the card at y = %i', (contentY, expectedIndex) => {
  expect(findCardIndex(CARD_EDGES, contentY)).toBe(expectedIndex);
});

it('inserts after a card once the finger passes its middle', () => {
  expect([109, 111].map((y) => getInsertionIndex(CARD_EDGES, y, -1))).toEqual([1, 2]);
});

it('does not count the lifted card in the insertion index', () => {
  expect(getInsertionIndex(CARD_EDGES, 111, 0)).toBe(1);
});

it('puts the placeholder under the cards that moved up', () => {
  expect(getPlaceholderTop(CARD_EDGES, SOURCE, { columnIndex: 0, cardIndex: 1 })).toBe(100);
});

it('shifts only the cards between source and target', () => {
  const shifts = [1, 2].map((cardIndex) =>
    getCardShift({ columnIndex: 0, cardIndex }, SOURCE, { columnIndex: 0, cardIndex: 1 }),
  );

  expect(shifts).toEqual([-60, 0]);
});

it.each([
  [-500, -MAX_AUTO_SCROLL_SPEED],
  [180, 0],
  [900, MAX_AUTO_SCROLL_SPEED],
])('auto-scrolls within the speed cap at x = %i', (position, expectedSpeed) => {
  expect(getAutoScrollSpeed(position, 360)).toBe(expectedSpeed);
});

it('drops above the next card that is not itself moving', () => {
  const destination = getDropDestination(COLUMNS, ['a', 'c'], SOURCE, {
    columnIndex: 0,
    cardIndex: 1,
  });

  expect(destination).toEqual({ columnId: 'todo', nextCardId: null });
});

it('previews a move of several cards', () => {
  const columns = applyCardMove(COLUMNS, ['a', 'c'], { columnId: 'done', nextCardId: 'd' });

  expect(columns).toEqual([createColumn('todo', ['b']), createColumn('done', ['a', 'c', 'd'])]);
});

it.each([
  [
    { x: 0, y: -1 },
    { columnId: 'todo', nextCardId: 'a' },
  ],
  [
    { x: 0, y: 1 },
    { columnId: 'todo', nextCardId: null },
  ],
  [
    { x: 1, y: 0 },
    { columnId: 'done', nextCardId: null },
  ],
  [{ x: -1, y: 0 }, null],
])('steps a card in direction %j', (direction, expectedDestination) => {
  expect(getStepDestination(COLUMNS, ['b'], direction)).toEqual(expectedDestination);
});
