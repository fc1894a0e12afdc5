import {
  chooseDragMode,
  createDragTarget,
  findTapTarget,
  getMarqueeFrame,
} from '../utils/hitTesting';
import { selectMountedNodes } from '../utils/mountedNodes';
import { listMarqueeIds } from '../utils/selection';
import { buildScene } from './canvasFixtures';

const { nodes } = buildScene({
  section: { kind: 'section', w: 400, h: 400 },
  note: { kind: 'sticky', parentId: 'section', x: 50, y: 100, w: 100, h: 100 },
  table: { kind: 'table', x: 500, w: 200 },
  list: { kind: 'collection', y: 500 },
  entry: { kind: 'card', parentId: 'list' },
});
const ON_NOTE = { x: 80, y: 130 };
const ON_SECTION_BACKGROUND = { x: 300, y: 300 };

describe('chooseDragMode', () => {
  it.each([
    ['pans on the empty canvas', { x: -50, y: -50 }, {}, 'pan'],
    ['moves an element', ON_NOTE, {}, 'move'],
    ['pans over an element when zoomed far out', ON_NOTE, { scale: 0.2 }, 'pan'],
    ['moves a section by its header', { x: 200, y: 20 }, {}, 'move'],
    ['pans on the background of a section', ON_SECTION_BACKGROUND, {}, 'pan'],
    [
      'moves a section by its background after a long press',
      ON_SECTION_BACKGROUND,
      { isHeld: true },
      'move',
    ],
    ['draws a marquee in Select mode', ON_NOTE, { isSelecting: true }, 'marquee'],
    [
      'moves the selection in Select mode',
      ON_NOTE,
      { isSelecting: true, selectedIds: ['note'] },
      'move',
    ],
    [
      'resizes from just outside the corner of the selected element',
      { x: 160, y: 210 },
      { selectedIds: ['note'] },
      'resize',
    ],
  ])('%s', (_title, point, { selectedIds = [], ...options }, expectedMode) => {
    const targets = nodes.map((node) => createDragTarget(node, new Set(selectedIds)));

    const { mode } = chooseDragMode(targets, point, {
      scale: 1,
      isSelecting: false,
      isHeld: false,
      ...options,
    });

    expect(mode).toBe(expectedMode);
  });
});

describe('findTapTarget', () => {
  it('prefers an element to the section behind it', () => {
    expect(findTapTarget(nodes, ON_NOTE)?.node.element.id).toBe('note');
  });

  it('finds the cell of a table', () => {
    expect(findTapTarget(nodes, { x: 650, y: 80 })?.cell).toEqual({ rowIndex: 2, columnIndex: 1 });
  });

  it('finds the checkbox of an entry', () => {
    expect(findTapTarget(nodes, { x: 20, y: 560 })?.part).toBe('checkbox');
  });

  it('finds the chevron of a section', () => {
    expect(findTapTarget(nodes, { x: 20, y: 20 })?.part).toBe('collapseToggle');
  });
});

describe('listMarqueeIds', () => {
  it('selects within a section without the section', () => {
    expect(
      listMarqueeIds(nodes, getMarqueeFrame(ON_SECTION_BACKGROUND, { x: -200, y: -150 })),
    ).toEqual(['note']);
  });

  it('selects a section by its header', () => {
    expect(listMarqueeIds(nodes, { x: -10, y: -10, w: 30, h: 30 })).toEqual(['section']);
  });
});

describe('selectMountedNodes', () => {
  it('keeps a mind node whose connector crosses the region', () => {
    const scene = buildScene({
      root: { kind: 'mindNode' },
      child: { kind: 'mindNode', parentId: 'root' },
    });

    const mounted = selectMountedNodes(scene.nodes, () => ({ x: 100, y: 0, w: 10, h: 40 }), false);

    expect(mounted.nodes.map((node) => node.element.id)).toEqual(['child']);
  });

  it('draws a few elements in full also when zoomed out', () => {
    expect(
      selectMountedNodes(nodes, () => ({ x: 0, y: 0, w: 9000, h: 9000 }), true).showsPlaceholders,
    ).toBe(false);
  });
});
