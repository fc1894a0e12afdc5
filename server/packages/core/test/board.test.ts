import { describe, expect, it } from 'vitest';
import {
  doFramesIntersect,
  findFreePosition,
  layoutCanvas,
  layoutTable,
  listDescendantIds,
  MAX_TABLE_COLUMN_COUNT,
  type Frame,
  type LayoutElement,
} from '../src/board';

type ElementFields = Partial<LayoutElement> & Pick<LayoutElement, 'kind'>;

function buildElements(fieldsById: Record<string, ElementFields>): LayoutElement[] {
  const defaults = { x: 0, y: 0, w: 180, h: 84, parentId: null, content: {}, collapsed: false };
  return Object.entries(fieldsById).map(([id, fields], order) => ({
    id,
    order,
    ...defaults,
    ...fields,
  }));
}

function layoutById(fieldsById: Record<string, ElementFields>) {
  return new Map(layoutCanvas(buildElements(fieldsById)).map((node) => [node.element.id, node]));
}

function hasOverlap(frames: Frame[]): boolean {
  return frames.some((frame, index) =>
    frames.slice(index + 1).some((other) => doFramesIntersect(frame, other)),
  );
}

describe('listDescendantIds', () => {
  it('reaches every depth and leaves out the given ids', () => {
    const elements = buildElements({
      section: { kind: 'section' },
      list: { kind: 'collection', parentId: 'section' },
      entry: { kind: 'card', parentId: 'list' },
      loose: { kind: 'card' },
    });

    expect(listDescendantIds(elements, ['section'])).toEqual(['list', 'entry']);
  });
});

describe('layoutCanvas', () => {
  it('draws sections behind other elements', () => {
    expect([
      ...layoutById({ card: { kind: 'card' }, section: { kind: 'section' } }).keys(),
    ]).toEqual(['section', 'card']);
  });

  it('draws an element whose parent is missing', () => {
    expect(
      layoutById({ card: { kind: 'card', parentId: 'deleted' } }).get('card')?.parent,
    ).toBeNull();
  });

  it('breaks a cycle at its lowest id', () => {
    const nodes = layoutById({
      b: { kind: 'mindNode', parentId: 'a' },
      a: { kind: 'mindNode', parentId: 'b' },
    });

    expect([nodes.get('a')?.parent, nodes.get('b')?.parent?.id]).toEqual([null, 'a']);
  });

  it('reduces a collapsed section to its header and card count', () => {
    const nodes = layoutById({
      section: { kind: 'section', collapsed: true },
      card: { kind: 'card', parentId: 'section' },
      list: { kind: 'collection', parentId: 'section' },
      entry: { kind: 'card', parentId: 'list' },
    });

    expect([...nodes.values()]).toMatchObject([{ frame: { h: 44 }, contentCount: 2 }]);
  });

  it('grows a section around its contents', () => {
    const nodes = layoutById({
      section: { kind: 'section' },
      card: { kind: 'card', parentId: 'section', x: 100, y: 200 },
    });

    expect(nodes.get('section')?.frame).toEqual({ x: 0, y: 0, w: 292, h: 296 });
  });

  it('stacks the entries of a collection', () => {
    const nodes = layoutById({
      list: { kind: 'collection', x: 10, w: 260 },
      first: { kind: 'card', parentId: 'list' },
      second: { kind: 'card', parentId: 'list', x: 900 },
    });

    expect(nodes.get('second')?.frame).toEqual({ x: 10, y: 88, w: 260, h: 44 });
  });

  it('grows a sticky note to fit its text', () => {
    const nodes = layoutById({ note: { kind: 'sticky', content: { text: 'a\nb\nc\nd\ne' } } });

    expect(nodes.get('note')?.frame.h).toBe(158);
  });
});

describe('mind maps', () => {
  const mindMap: Record<string, ElementFields> = {
    root: { kind: 'mindNode', x: 40, y: 300 },
    long: { kind: 'mindNode', parentId: 'root', content: { text: 'many words '.repeat(15) } },
    short: { kind: 'mindNode', parentId: 'root', content: { color: 'pink' } },
    firstLeaf: { kind: 'mindNode', parentId: 'short' },
    secondLeaf: { kind: 'mindNode', parentId: 'short' },
    thirdLeaf: { kind: 'mindNode', parentId: 'long' },
  };

  it('keeps the root at its position', () => {
    expect(layoutById(mindMap).get('root')?.frame).toMatchObject({ x: 40, y: 300 });
  });

  it('overlaps no nodes of different sizes', () => {
    expect(hasOverlap([...layoutById(mindMap).values()].map((node) => node.frame))).toBe(false);
  });

  it("starts a connector at the middle of the parent's right edge", () => {
    expect(layoutById(mindMap).get('short')?.connector?.start).toEqual({ x: 120, y: 319 });
  });

  it('gives a node the colour of its branch', () => {
    expect(layoutById(mindMap).get('firstLeaf')?.color).toBe('pink');
  });

  it('counts the descendants that a collapsed node hides', () => {
    const nodes = layoutById({ ...mindMap, root: { kind: 'mindNode', collapsed: true } });

    expect([...nodes.values()]).toMatchObject([{ contentCount: 5 }]);
  });
});

describe('layoutTable', () => {
  it('pads short rows', () => {
    expect(layoutTable([['a', 'b'], ['c']], 0).rows[1]?.cells).toEqual(['c', '']);
  });

  it('marks a column of amounts as numeric', () => {
    const { columns } = layoutTable(
      [
        ['Stay', 'Night'],
        ['Alfama', '€92'],
      ],
      0,
    );

    expect(columns.map((column) => column.isNumeric)).toEqual([false, true]);
  });

  it('draws no more than the maximum number of columns', () => {
    expect(layoutTable([Array<string>(10_000).fill('')], 0).columns).toHaveLength(
      MAX_TABLE_COLUMN_COUNT,
    );
  });
});

describe('findFreePosition', () => {
  const size = { w: 180, h: 84 };

  it('returns preferredPoint when it is free', () => {
    expect(
      findFreePosition(buildElements({ card: { kind: 'card' } }), size, { x: -400, y: 9 }),
    ).toEqual({ x: -400, y: 9 });
  });

  it('positions 100 cards without overlap', () => {
    const cards: Record<string, ElementFields> = {};

    for (let index = 0; index < 100; index++)
      cards[`card${index}`] = { kind: 'card', ...findFreePosition(buildElements(cards), size) };

    expect(hasOverlap(buildElements(cards))).toBe(false);
  });

  it('leaves room for a collapsed section to expand', () => {
    const frame = { x: 0, y: 0, w: 400, h: 400 };
    const elements = buildElements({ section: { kind: 'section', collapsed: true, ...frame } });

    const position = findFreePosition(elements, size, { x: 100, y: 200 });

    expect(doFramesIntersect({ ...position, ...size }, frame)).toBe(false);
  });
});
