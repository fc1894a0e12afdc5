import { compareByOrder } from '../kanban';
import { buildElementTree, type ElementTree } from './element-tree';
import { getFrameUnion, type Frame } from './geometry';
import { layoutMindMap } from './mind-map-layout';
import { layoutTable } from './table-layout';
import { estimateLineCount, estimateTextWidth } from './text-metrics';
import type { LayoutElement, LayoutNode } from './types';

export const SECTION_METRICS = {
  headerHeight: 44,
  padding: 12,
  fontSize: 16,
  /** The width of a header's chevron, count and padding. */
  controlsWidth: 124,
  minCollapsedWidth: 240,
} as const;

export const COLLECTION_METRICS = { headerHeight: 44, rowHeight: 44, paddingBottom: 4 } as const;

/** Handwriting of size 24 is about as wide as Outfit of size `equivalentFontSize`. */
export const STICKY_METRICS = { padding: 14, lineHeight: 26, equivalentFontSize: 17 } as const;

function createNode<Element extends LayoutElement>(
  element: Element,
  parent: Element | null,
  frame: Partial<Frame> = {},
  contentCount = 0,
): LayoutNode<Element> {
  const { x, y, w, h, content } = element;
  return { element, parent, frame: { x, y, w, h, ...frame }, contentCount, color: content.color };
}

/** A sticky note grows to fit its text. */
function getStickyHeight({ w, h, content }: LayoutElement): number {
  const { padding, lineHeight, equivalentFontSize } = STICKY_METRICS;
  const textWidth = Math.max(equivalentFontSize, w - 2 * padding);
  const lineCount = estimateLineCount(content.text ?? '', equivalentFontSize, textWidth);
  return Math.max(h, lineCount * lineHeight + 2 * padding);
}

function layoutCollection<Element extends LayoutElement>(
  tree: ElementTree<Element>,
  collection: Element,
  parent: Element | null,
): LayoutNode<Element>[] {
  const { headerHeight, rowHeight, paddingBottom } = COLLECTION_METRICS;
  const { x, y, w } = collection;
  const entries = tree.getChildren(collection.id);
  // An empty collection keeps one row, as the area to drop a card on.
  const h = headerHeight + Math.max(1, entries.length) * rowHeight + paddingBottom;
  return [
    createNode(collection, parent, { h }, entries.length),
    ...entries.map((entry, index) =>
      createNode(entry, collection, {
        x,
        y: y + headerHeight + index * rowHeight,
        w,
        h: rowHeight,
      }),
    ),
  ];
}

/** A note, table, drawing or whole mind map counts as one card; a container counts as its contents. */
function countCards(tree: ElementTree<LayoutElement>, { id, kind }: LayoutElement): number {
  if (kind !== 'section' && kind !== 'collection') return 1;
  return tree.getChildren(id).reduce((sum, child) => sum + countCards(tree, child), 0);
}

/** An expanded section grows around contents that reach past its stored frame. */
function layoutSection<Element extends LayoutElement>(
  tree: ElementTree<Element>,
  section: Element,
  parent: Element | null,
): LayoutNode<Element>[] {
  const { headerHeight, padding, fontSize, controlsWidth, minCollapsedWidth } = SECTION_METRICS;
  const cardCount = countCards(tree, section);
  if (section.collapsed) {
    const titleWidth = Math.ceil(estimateTextWidth(section.content.text ?? '', fontSize));
    const w = Math.max(minCollapsedWidth, Math.min(section.w, titleWidth + controlsWidth));
    return [createNode(section, parent, { w, h: headerHeight }, cardCount)];
  }

  const sectionNode = createNode(section, parent, {}, cardCount);
  const contentNodes = layoutSiblings(tree, tree.getChildren(section.id), section);
  const frame = contentNodes
    .map(({ frame: { x, y, w, h } }) => ({
      x: x - padding,
      y: y - headerHeight,
      w: w + 2 * padding,
      h: h + headerHeight + padding,
    }))
    .reduce(getFrameUnion, sectionNode.frame);
  return [{ ...sectionNode, frame }, ...contentNodes];
}

function layoutSiblings<Element extends LayoutElement>(
  tree: ElementTree<Element>,
  siblings: Element[],
  parent: Element | null,
): LayoutNode<Element>[] {
  return [...siblings].sort(compareByOrder).flatMap((element) => {
    switch (element.kind) {
      case 'section':
        return layoutSection(tree, element, parent);
      case 'collection':
        return layoutCollection(tree, element, parent);
      case 'mindNode':
        return layoutMindMap(tree, element, parent);
      case 'table': {
        const { w, h } = layoutTable(element.content.rows, element.w);
        return createNode(element, parent, { w, h });
      }
      case 'sticky':
        return createNode(element, parent, { h: getStickyHeight(element) });
      default:
        return createNode(element, parent);
    }
  });
}

/**
 * Returns what a canvas draws, from back to front: sections first, and nothing that a collapsed
 * section or branch hides. A collection lists its entries in the order that they have in `elements`.
 */
export function layoutCanvas<Element extends LayoutElement>(
  elements: readonly Element[],
): LayoutNode<Element>[] {
  const tree = buildElementTree(elements);
  const nodes = layoutSiblings(tree, tree.roots, null);
  return [
    ...nodes.filter((node) => node.element.kind === 'section'),
    ...nodes.filter((node) => node.element.kind !== 'section'),
  ];
}
