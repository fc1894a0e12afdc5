import { createId } from '@dayleaf/core';
import type { Point, Size } from '@dayleaf/core/board';
import type { VisibleElement } from '@/features/boards/boardView';
import { CARD_SIZE } from '@/services/commands/cards';
import type { ElementKind } from '@/shared/api/generated';
import type { CanvasNode } from '../canvasTypes';

/** A null `h` means that the height follows the content, so only the width can be resized. */
interface MinSize {
  w: number;
  h: number | null;
}

interface KindDefinition {
  label: string;
  /** Stands for empty text, on the element and in its editor. */
  placeholder: string;
  initialSize: Size;
  minSize: MinSize | null;
}

export const ELEMENT_KINDS: Record<ElementKind, KindDefinition> = {
  card: {
    label: 'Card',
    placeholder: 'New to-do',
    initialSize: CARD_SIZE,
    minSize: { w: 120, h: 48 },
  },
  sticky: {
    label: 'Sticky note',
    placeholder: 'Write a note',
    initialSize: { w: 148, h: 140 },
    minSize: { w: 88, h: 64 },
  },
  table: {
    label: 'Table',
    placeholder: '',
    initialSize: { w: 224, h: 102 },
    minSize: { w: 72, h: null },
  },
  mindNode: {
    label: 'Mind map topic',
    placeholder: 'Topic',
    initialSize: { w: 80, h: 38 },
    minSize: null,
  },
  drawing: {
    label: 'Drawing',
    placeholder: 'Empty drawing',
    initialSize: { w: 200, h: 160 },
    minSize: { w: 72, h: 72 },
  },
  section: {
    label: 'Section',
    placeholder: 'Untitled section',
    initialSize: { w: 320, h: 220 },
    minSize: { w: 200, h: 96 },
  },
  collection: {
    label: 'Collection',
    placeholder: 'Untitled collection',
    initialSize: { w: 260, h: 92 },
    minSize: { w: 180, h: null },
  },
};

export function isCollectionEntry({ parent }: CanvasNode): boolean {
  return parent?.kind === 'collection';
}

/** A branch is any mind node but the root. The map's layout decides its position. */
export function isMindBranch({ parent }: CanvasNode): boolean {
  return parent?.kind === 'mindNode';
}

/** Returns null when `node` cannot be resized. */
export function getMinSize(node: CanvasNode): MinSize | null {
  const { kind, collapsed } = node.element;
  return collapsed || isCollectionEntry(node) ? null : ELEMENT_KINDS[kind].minSize;
}

export function getResizedSize(size: Size, offset: Point, minSize: MinSize): Size {
  'worklet';
  return {
    w: Math.max(minSize.w, Math.round(size.w + offset.x)),
    h: minSize.h === null ? size.h : Math.max(minSize.h, Math.round(size.h + offset.y)),
  };
}

/** Returns an element that is not stored yet. */
export function buildElement(
  kind: ElementKind,
  fields: Partial<VisibleElement> = {},
): VisibleElement {
  return {
    id: createId(),
    kind,
    itemId: null,
    x: 0,
    y: 0,
    ...ELEMENT_KINDS[kind].initialSize,
    content: kind === 'table' ? { rows: Array.from({ length: 3 }, () => ['', '']) } : {},
    parentId: null,
    collapsed: false,
    order: 0,
    ...fields,
  };
}

export function getElementTitle({ kind, content }: VisibleElement): string {
  return content.text || ELEMENT_KINDS[kind].placeholder;
}

/** Returns the accessible name of an element that has its own text, such as "Sticky note: Buy stamps". */
export function getElementLabel({ kind, content }: VisibleElement): string {
  const { label } = ELEMENT_KINDS[kind];
  return content.text ? `${label}: ${content.text}` : label;
}
