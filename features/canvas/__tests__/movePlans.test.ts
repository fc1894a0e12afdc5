import { doFramesIntersect, type Point } from '@dayleaf/core/board';
import type { CanvasScene } from '../canvasTypes';
import { applyChanges } from '../utils/applyChanges';
import { listChildren } from '../utils/elementOrder';
import { planDrop, planResize } from '../utils/movePlans';
import { findNode } from '../utils/scene';
import { getMovingSet, listDraggedIds } from '../utils/selection';
import { buildScene } from './canvasFixtures';

/** Drags an element by its top-left corner to `dropPoint`. */
function dragElement(
  scene: CanvasScene,
  elementId: string,
  dropPoint: Point,
  selectedIds: string[] = [],
) {
  const { frame } = findNode(scene, elementId)!;
  const moving = getMovingSet(scene, listDraggedIds(scene, elementId, new Set(selectedIds)));
  const offset = { x: dropPoint.x - frame.x, y: dropPoint.y - frame.y };
  const elements = applyChanges(scene.elements, planDrop(scene, moving, offset, dropPoint));
  return {
    getElement: (id: string) => elements.find((element) => element.id === id)!,
    listChildIds: (parentId: string) => listChildren(elements, parentId).map(({ id }) => id),
  };
}

describe('sections', () => {
  const scene = buildScene({
    section: { kind: 'section', w: 400, h: 400 },
    inside: { kind: 'card', parentId: 'section', x: 20, y: 60 },
    outside: { kind: 'sticky', x: 600, groupId: 'pair' },
    grouped: { kind: 'card', x: 800, groupId: 'pair' },
    loose: { kind: 'card', y: 600 },
    closed: { kind: 'section', y: 1000, collapsed: true },
    hidden: { kind: 'card', parentId: 'closed', x: 12, y: 1044 },
  });

  it('moves the contents with the section', () => {
    expect(dragElement(scene, 'section', { x: -100, y: 30 }).getElement('inside')).toMatchObject({
      x: -80,
      y: 90,
    });
  });

  it('moves hidden contents with a collapsed section', () => {
    expect(dragElement(scene, 'closed', { x: 0, y: 2000 }).getElement('hidden').y).toBe(2044);
  });

  it('moves contents once when they are selected with their section', () => {
    expect(
      dragElement(scene, 'section', { x: -100, y: 0 }, ['section', 'inside']).getElement('inside'),
    ).toMatchObject({ x: -80, parentId: 'section' });
  });

  it('takes an element that is dropped on it', () => {
    expect(dragElement(scene, 'loose', { x: 100, y: 200 }).getElement('loose').parentId).toBe(
      'section',
    );
  });

  it('releases an element that is dragged out', () => {
    expect(
      dragElement(scene, 'inside', { x: 500, y: 500 }).getElement('inside').parentId,
    ).toBeNull();
  });

  it('finds free space for an element dropped on a collapsed section', () => {
    const { getElement } = dragElement(scene, 'loose', { x: 20, y: 1020 });

    expect(getElement('loose').parentId).toBe('closed');
    expect(doFramesIntersect(getElement('loose'), getElement('hidden'))).toBe(false);
  });

  it('does not take distant elements that move with one of its own', () => {
    expect(
      dragElement(scene, 'inside', { x: 30, y: 60 }, ['inside', 'loose']).getElement('loose')
        .parentId,
    ).toBeNull();
  });

  it('moves a group together', () => {
    expect(dragElement(scene, 'outside', { x: 650, y: 0 }).getElement('grouped').x).toBe(850);
  });

  it('keeps a parent that a filter hides', () => {
    const filteredScene = buildScene({ card: { kind: 'card', parentId: 'filtered' } });

    expect(dragElement(filteredScene, 'card', { x: 9, y: 9 }).getElement('card').parentId).toBe(
      'filtered',
    );
  });
});

describe('collections', () => {
  const scene = buildScene({
    list: { kind: 'collection' },
    first: { kind: 'card', parentId: 'list' },
    second: { kind: 'card', parentId: 'list' },
    card: { kind: 'card', x: 500 },
    note: { kind: 'sticky', x: 800 },
  });

  it('inserts a card at the nearest row boundary', () => {
    expect(dragElement(scene, 'card', { x: 100, y: 90 }).listChildIds('list')).toEqual([
      'first',
      'card',
      'second',
    ]);
  });

  it('reorders an entry', () => {
    expect(dragElement(scene, 'first', { x: 100, y: 130 }).listChildIds('list')).toEqual([
      'second',
      'first',
    ]);
  });

  it('leaves an entry that is dragged out where it is dropped', () => {
    expect(dragElement(scene, 'second', { x: 0, y: 400 }).getElement('second')).toMatchObject({
      parentId: null,
      y: 400,
    });
  });

  it('takes only cards', () => {
    expect(dragElement(scene, 'note', { x: 100, y: 90 }).getElement('note').parentId).toBeNull();
  });
});

describe('mind maps', () => {
  const scene = buildScene({
    root: { kind: 'mindNode' },
    first: { kind: 'mindNode', parentId: 'root' },
    second: { kind: 'mindNode', parentId: 'root' },
    leaf: { kind: 'mindNode', parentId: 'first' },
  });

  it('attaches a branch to the node that it is dropped on', () => {
    expect(
      dragElement(scene, 'second', findNode(scene, 'leaf')!.frame).getElement('second').parentId,
    ).toBe('leaf');
  });

  it('does not attach a branch to its own descendant', () => {
    expect(
      dragElement(scene, 'first', findNode(scene, 'leaf')!.frame).getElement('first').parentId,
    ).toBe('root');
  });

  it('reorders a branch that is dropped below its sibling', () => {
    expect(dragElement(scene, 'first', { x: 150, y: 300 }).listChildIds('root')).toEqual([
      'second',
      'first',
    ]);
  });
});

describe('planResize', () => {
  const scene = buildScene({ note: { kind: 'sticky' }, table: { kind: 'table', w: 200 } });

  it('stops at the minimum size', () => {
    expect(planResize(findNode(scene, 'note')!, { x: -999, y: -999 })).toMatchObject([
      { w: 88, h: 64 },
    ]);
  });

  it('changes only the width of a table', () => {
    expect(planResize(findNode(scene, 'table')!, { x: 50, y: 50 })).toMatchObject([
      { w: 250, h: 102 },
    ]);
  });
});
