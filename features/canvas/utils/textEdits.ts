import { MAX_TITLE_LENGTH } from '@dayleaf/core';
import {
  layoutTable,
  MIND_NODE_METRICS,
  SECTION_METRICS,
  STICKY_METRICS,
  TABLE_METRICS,
  type Frame,
} from '@dayleaf/core/board';
import type { VisibleElement } from '@/features/boards/boardView';
import { setContentText, type TableCell } from '@/services/commands/canvasElements';
import { MIN_TOUCH_TARGET, Spacing } from '@/shared/constants/layout';
import type { TextVariant } from '@/shared/constants/typography';
import type { CanvasNode, TextEdit } from '../canvasTypes';
import { includeElement } from './applyChanges';
import { CARD_INSET, getCardHeight } from './cardMetrics';
import { isCollectionEntry, isMindBranch } from './elementKinds';

const MAX_NOTE_LENGTH = 5000;
const MAX_CELL_LENGTH = 1000;

/** The width of the icon before the title of a section or collection. */
export const HEADER_ICON_WIDTH = 36;

/** Where and how an element's text is edited in place. */
interface TextSlot {
  frame: Frame;
  label: string;
  variant: TextVariant;
  maxLength: number;
  /** In a `paragraph` the text wraps, but Return submits as it does in a `line`. */
  mode: 'line' | 'paragraph' | 'multiline';
  align?: 'center';
}

function insetFrame({ x, y, w, h }: Frame, insetX: number, insetY: number): Frame {
  return { x: x + insetX, y: y + insetY, w: w - 2 * insetX, h: h - 2 * insetY };
}

function getLineSlot(
  { x, y, w }: Frame,
  indent: number,
  label: string,
  variant: TextVariant,
): TextSlot {
  const rowFrame = {
    x: x + indent,
    y,
    w: w - indent - Spacing.md,
    h: SECTION_METRICS.headerHeight,
  };
  const frame = insetFrame(rowFrame, 0, Spacing.sm);
  return { frame, label, variant, maxLength: MAX_TITLE_LENGTH, mode: 'line' };
}

export function getCellLabel({ rowIndex, columnIndex }: TableCell): string {
  return `Row ${rowIndex + 1}, column ${columnIndex + 1}`;
}

function getCellSlot({ element, frame }: CanvasNode, cell: TableCell): TextSlot {
  const { rows, columns } = layoutTable(element.content.rows, frame.w);
  const { y = 0, h = 0 } = rows[cell.rowIndex] ?? {};
  const { x = 0, w = 0 } = columns[cell.columnIndex] ?? {};
  const cellFrame = { x: frame.x + x, y: frame.y + y, w, h };
  return {
    frame: insetFrame(cellFrame, TABLE_METRICS.paddingX, TABLE_METRICS.paddingY),
    label: getCellLabel(cell),
    variant: cell.rowIndex === 0 ? 'label' : 'detail',
    maxLength: MAX_CELL_LENGTH,
    mode: 'paragraph',
  };
}

export function getTextSlot(node: CanvasNode, cell: TableCell | undefined): TextSlot {
  const { element, frame } = node;
  if (cell) return getCellSlot(node, cell);
  if (isCollectionEntry(node)) return getLineSlot(frame, MIN_TOUCH_TARGET, 'Card title', 'body');
  switch (element.kind) {
    case 'section':
      return getLineSlot(frame, HEADER_ICON_WIDTH, 'Section title', 'bodyStrong');
    case 'collection':
      return getLineSlot(frame, HEADER_ICON_WIDTH, 'Collection title', 'bodyStrong');
    case 'mindNode':
      return {
        frame: insetFrame(
          frame,
          MIND_NODE_METRICS.paddingX - Spacing.xxs,
          MIND_NODE_METRICS.paddingY,
        ),
        label: 'Topic text',
        variant: isMindBranch(node) ? 'label' : 'bodyStrong',
        maxLength: MAX_TITLE_LENGTH,
        mode: 'paragraph',
        align: 'center',
      };
    case 'sticky':
      return {
        frame: insetFrame(frame, STICKY_METRICS.padding, STICKY_METRICS.padding),
        label: 'Note text',
        variant: 'handwriting',
        maxLength: MAX_NOTE_LENGTH,
        mode: 'multiline',
      };
    default:
      return {
        frame: insetFrame(frame, CARD_INSET, CARD_INSET),
        label: 'Card title',
        variant: 'bodyMedium',
        maxLength: MAX_TITLE_LENGTH,
        mode: 'paragraph',
      };
  }
}

export function setElementText(
  element: VisibleElement,
  text: string,
  cell?: TableCell,
): VisibleElement {
  const h =
    element.kind === 'card' ? Math.max(element.h, getCardHeight(text, element.w)) : element.h;
  return { ...element, h, content: setContentText(element.content, text, cell) };
}

/** The edited element stays in the result even if another device has deleted it meanwhile. */
export function applyTextEdit(
  elements: VisibleElement[],
  textEdit: TextEdit | null,
): VisibleElement[] {
  if (!textEdit) return elements;
  const { element: editedElement, text, cell } = textEdit;
  return includeElement(elements, editedElement).map((element) =>
    element.id === editedElement.id ? setElementText(element, text, cell) : element,
  );
}
