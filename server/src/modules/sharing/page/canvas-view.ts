import { formatCount, isCompletableType } from '@dayleaf/core';
import { getCanvasColorName, ITEM_TYPE_APPEARANCE } from '@dayleaf/core/appearance';
import {
  expandFrame,
  getBoundingFrame,
  getConnectorPath,
  layoutCanvas,
  layoutTable,
  type Frame,
  type LayoutNode,
} from '@dayleaf/core/board';
import type { PublicElement, PublicItem, PublicSheet } from '../schemas';
import { createCardView } from './card-view';

const CANVAS_MARGIN = 16;

export interface CanvasContext {
  itemsById: Map<string | null, PublicItem>;
  /** The collapsed sections and branches that the viewer has opened. */
  expandedIds: string[];
}

/** The name of a template in views/faces, and the values that it needs besides the node's. */
type Face = { template: string } & Record<string, unknown>;

interface NodeView {
  id: string;
  /** Relative to the top left corner of the canvas. */
  frame: Frame;
  colorName: string;
  text: string;
  isCollapsed: boolean;
  /** The query string that expands or collapses the node; null unless its owner collapsed it. */
  toggleQuery: string | null;
  face: Face;
}

export interface CanvasView {
  bounds: Frame;
  nodes: NodeView[];
  connectors: { path: string; colorName: string }[];
}

function createItemFace(item: PublicItem, isInCollection: boolean): Face {
  const card = createCardView(item);
  if (!isInCollection) return { template: 'card', card };
  const typeMark = isCompletableType(item.type) ? null : ITEM_TYPE_APPEARANCE[item.type];
  return { template: 'entry', card, typeMark };
}

function createFace(node: LayoutNode<PublicElement>, { itemsById }: CanvasContext): Face {
  const { element, frame, parent, contentCount, connector } = node;
  const item = itemsById.get(element.itemId);
  if (item) return createItemFace(item, parent?.kind === 'collection');
  switch (element.kind) {
    case 'table':
      return { template: 'table', table: layoutTable(element.content.rows, frame.w) };
    case 'drawing':
      return { template: 'drawing', attachmentId: element.content.attachmentId };
    case 'mindNode':
      return { template: 'mind-node', isRoot: !connector, contentCount };
    case 'section': {
      const icon = element.collapsed ? 'chevron-right' : 'chevron-down';
      return { template: 'container', icon, countText: formatCount(contentCount, 'card') };
    }
    case 'collection': {
      const countText = formatCount(contentCount, 'item');
      return { template: 'container', icon: 'layers', countText };
    }
    default:
      return { template: 'sticky' };
  }
}

function createToggleQuery(
  sheetId: string,
  { id, collapsed }: PublicElement,
  expandedIds: string[],
): string | null {
  if (!collapsed && !expandedIds.includes(id)) return null;
  const nextIds = collapsed ? [...expandedIds, id] : expandedIds.filter((other) => other !== id);
  return new URLSearchParams({ canvas: sheetId, expand: nextIds.join(',') }).toString();
}

/** Lays `sheet` out as the app does. Returns null when it has no element. */
export function createCanvasView(sheet: PublicSheet, context: CanvasContext): CanvasView | null {
  const { expandedIds } = context;
  const nodes = layoutCanvas(
    sheet.elements.map((element) =>
      expandedIds.includes(element.id) ? { ...element, collapsed: false } : element,
    ),
  );
  const contentBounds = getBoundingFrame(nodes.map((node) => node.frame));
  if (!contentBounds) return null;

  const bounds = expandFrame(contentBounds, CANVAS_MARGIN);
  return {
    bounds,
    nodes: nodes.map((node) => ({
      id: node.element.id,
      frame: { ...node.frame, x: node.frame.x - bounds.x, y: node.frame.y - bounds.y },
      colorName: getCanvasColorName(node),
      text: node.element.content.text ?? '',
      isCollapsed: node.element.collapsed,
      toggleQuery: createToggleQuery(sheet.id, node.element, expandedIds),
      face: createFace(node, context),
    })),
    connectors: nodes.flatMap((node) =>
      node.connector
        ? { path: getConnectorPath(node.connector), colorName: getCanvasColorName(node) }
        : [],
    ),
  };
}
