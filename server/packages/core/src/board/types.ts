import type { Frame, Point } from './geometry';

/** The fields of a board element that its containment depends on. */
export interface TreeElement {
  id: string;
  kind: 'card' | 'sticky' | 'table' | 'mindNode' | 'drawing' | 'section' | 'collection';
  parentId: string | null;
}

/** `x` and `y` are absolute canvas coordinates, also inside a section. */
export interface LayoutElement extends TreeElement, Frame {
  content: { text?: string; color?: string; rows?: string[][] };
  collapsed: boolean;
  order: number;
}

/** The curve from a mind node's parent to the node. */
export interface Connector {
  start: Point;
  end: Point;
}

/** An element as it is drawn. */
export interface LayoutNode<Element extends LayoutElement = LayoutElement> {
  element: Element;
  frame: Frame;
  /** Null also when `parentId` names an element that is missing or cannot contain this one. */
  parent: Element | null;
  /** The cards of a section, the entries of a collection or the descendants of a mind node. */
  contentCount: number;
  /** `content.color`, or the colour that a mind node takes from its branch. */
  color: string | undefined;
  connector?: Connector;
}
