// What the Kanban and canvas views take from the screen around them. The owner's board and a
// public board render the same views, so these types hold only what a viewer may see.
import type { Point } from '@dayleaf/core/board';
import type { Ref } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Database } from '@/repositories/database';
import type { CardItem } from '@/repositories/sheetContent';
import type { BoardElement, ElementKind, Sheet } from '@/shared/api/generated';

export type { CardItem };

/** The height at the bottom of an editable view over which the toolbar floats. */
export const BOARD_TOOLBAR_CLEARANCE = 76;

export type VisibleSheet = Pick<Sheet, 'id' | 'title' | 'columns' | 'mode'>;

export type VisibleElement = Pick<
  BoardElement,
  'id' | 'kind' | 'itemId' | 'x' | 'y' | 'w' | 'h' | 'content' | 'parentId' | 'collapsed' | 'order'
> &
  Partial<Pick<BoardElement, 'groupId' | 'archivedAt' | 'revision'>>;

export interface BoardEditing {
  /** Runs `command` in one transaction, as one undo step. Resolves to false when it fails. */
  runEdit(command: (database: Database) => Promise<unknown>): Promise<boolean>;
  selectedIds: ReadonlySet<string>;
  /** True in the toolbar's Select mode, where a tap toggles an element. */
  isSelecting: boolean;
  /** Selects `elementIds` and the other members of their groups. */
  setSelectedIds(elementIds: string[]): void;
  toggleSelected(elementId: string): void;
  openItem(itemId: string): void;
  /** Opens the menu of actions that all kinds share: copy, duplicate, archive, delete and so on. */
  openElementMenu(elementId: string): void;
}

/** Each view gives the fields its own meaning. */
export interface BoardViewport {
  x: number;
  y: number;
  scale: number;
}

export interface BoardViewHandle {
  /** Scrolls or pans until the element is in view. */
  revealElement(elementId: string): void;
  /** Adds a card for an existing item at a point in the window, or at a free position when it is null. */
  dropItem(itemId: string, windowPoint: Point | null): void;
  /** Begins creating an element. Kanban takes only `card`. */
  addElement(kind: ElementKind): void;
}

export interface BoardViewProps {
  ref?: Ref<BoardViewHandle>;
  sheet: VisibleSheet;
  /** Filtered and sorted for display. An element that did not change keeps its identity. */
  elements: VisibleElement[];
  /** Holds the item of every card in `elements`. An item that did not change keeps its identity. */
  itemsById: Readonly<Record<string, CardItem>>;
  /** The elements that Find matches, and the current one. */
  matches?: { elementIds: ReadonlySet<string>; activeElementId: string | null };
  /** True while `elements` is not in manual order, so that reordering would have no visible effect. */
  isSorted?: boolean;
  /** What this view last passed to `onViewportChange` for the sheet. Read only when the view mounts. */
  initialViewport?: BoardViewport | null;
  /** Called when a pan, zoom or scroll ends. */
  onViewportChange?(viewport: BoardViewport): void;
  /** The window point at which an item from the drawer is held over the board, or null. */
  drawerDropPoint?: SharedValue<Point | null>;
  /** Null on a read-only board, where no account may be signed in. */
  editing: BoardEditing | null;
}
