import type { KeyEvent } from 'expo-key-event';
import type { Board } from '../hooks/useBoard';

type KeyPress = Pick<KeyEvent, 'key' | 'character' | 'ctrlKey' | 'metaKey' | 'shiftKey'>;

interface ShortcutContext {
  board: Board;
  selectedIds: string[];
  key: string;
  showHelp(): void;
}

export interface Shortcut {
  label: string;
  /** Values of `KeyboardEvent.code`. */
  keys: string[];
  keyLabel: string;
  /** Command or Control. */
  hasModifier?: boolean;
  hasShift?: boolean;
  minSelectedCount?: number;
  run(context: ShortcutContext): void;
}

const ARROW_DIRECTIONS: Record<string, { x: number; y: number }> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

function bindLetter(letter: string): Pick<Shortcut, 'keys' | 'keyLabel' | 'hasModifier'> {
  return { keys: [`Key${letter}`], keyLabel: letter, hasModifier: true };
}

export const SHORTCUTS: Shortcut[] = [
  { label: 'Undo', ...bindLetter('Z'), run: ({ board }) => board.history.undo() },
  { label: 'Redo', ...bindLetter('Z'), hasShift: true, run: ({ board }) => board.history.redo() },
  {
    label: 'Copy',
    ...bindLetter('C'),
    minSelectedCount: 1,
    run: ({ board, selectedIds }) => board.actions.copyElements(selectedIds),
  },
  { label: 'Paste', ...bindLetter('V'), run: ({ board }) => board.actions.pasteCopies() },
  {
    label: 'Duplicate',
    ...bindLetter('D'),
    minSelectedCount: 1,
    run: ({ board, selectedIds }) => board.actions.duplicateElements(selectedIds),
  },
  {
    label: 'Select all',
    ...bindLetter('A'),
    run: ({ board }) => board.selection.startSelecting(board.shownElements.map(({ id }) => id)),
  },
  {
    label: 'Group',
    ...bindLetter('G'),
    minSelectedCount: 2,
    run: ({ board, selectedIds }) => board.actions.setGrouped(selectedIds, true),
  },
  {
    label: 'Ungroup',
    ...bindLetter('G'),
    hasShift: true,
    minSelectedCount: 1,
    run: ({ board, selectedIds }) => board.actions.setGrouped(selectedIds, false),
  },
  { label: 'Find', ...bindLetter('F'), run: ({ board }) => board.find.setSearchText('') },
  {
    label: 'Delete',
    keys: ['Delete', 'Backspace'],
    keyLabel: 'Delete',
    minSelectedCount: 1,
    run: ({ board, selectedIds }) => board.actions.deleteElements(selectedIds),
  },
  {
    label: 'Move the selection',
    keys: Object.keys(ARROW_DIRECTIONS),
    keyLabel: 'Arrows',
    minSelectedCount: 1,
    run: ({ board, selectedIds, key }) =>
      board.actions.moveOneStep(selectedIds, ARROW_DIRECTIONS[key] ?? { x: 0, y: 0 }),
  },
  {
    label: 'Deselect and close Find',
    keys: ['Escape'],
    keyLabel: 'Esc',
    run: ({ board }) => {
      board.selection.clearSelection();
      board.find.setSearchText(null);
    },
  },
  {
    label: 'Show shortcuts',
    keys: ['Slash'],
    keyLabel: '/',
    hasModifier: true,
    run: ({ showHelp }) => showHelp(),
  },
];

/** `key` names a physical key, which is not the printed letter on AZERTY or QWERTZ. */
function getLayoutKey({ key, character }: KeyPress): string {
  return character && /^[a-z]$/i.test(character) ? `Key${character.toUpperCase()}` : key;
}

export function findShortcut(keyPress: KeyPress, selectedCount: number): Shortcut | undefined {
  return SHORTCUTS.find(
    ({ keys, hasModifier = false, hasShift = false, minSelectedCount = 0 }) =>
      keys.includes(getLayoutKey(keyPress)) &&
      hasModifier === Boolean(keyPress.ctrlKey || keyPress.metaKey) &&
      hasShift === Boolean(keyPress.shiftKey) &&
      selectedCount >= minSelectedCount,
  );
}
