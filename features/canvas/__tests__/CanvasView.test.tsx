import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { BoardViewHandle, BoardViewProps } from '@/features/boards/boardView';
import { updateEntity } from '@/services/commands/entities';
import { CanvasView } from '../components/CanvasView';
import { StickyFace } from '../components/faces/StickyFace';
import { buildElement } from '../utils/elementKinds';
import { note, noteInSection, openSheet, pressButton, runAction, section } from './screenHelpers';

const mockKeyboard = { isVisible: true, height: 600 };

jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  useKeyboardState: (select: (state: typeof mockKeyboard) => unknown) => select(mockKeyboard),
}));
jest.mock('../components/faces/StickyFace', () => ({
  StickyFace: jest.fn(jest.requireActual('../components/faces/StickyFace').StickyFace),
}));

function SignedOutCanvas(props: Partial<BoardViewProps>) {
  const sheet = { id: 'sheet', title: 'Ideas', columns: [], mode: 'canvas' as const };
  return (
    <GestureHandlerRootView>
      <CanvasView sheet={sheet} elements={[]} itemsById={{}} editing={null} {...props} />
    </GestureHandlerRootView>
  );
}
const collapsedElements = [{ ...section, collapsed: true }, noteInSection];
const notes = Array.from({ length: 1000 }, (_, index) =>
  buildElement('sticky', {
    x: (index % 25) * 170,
    y: Math.floor(index / 25) * 160,
    content: { text: `Note ${index}` },
  }),
);
const actualSize = { x: 0, y: 0, scale: 1 };

it('lets a viewer expand a section', async () => {
  await renderAsync(<SignedOutCanvas elements={collapsedElements} />);

  await runAction('Expand Spring');

  expect(screen.getByText('Tulips')).toBeOnTheScreen();
});

it('highlights a revealed match inside a collapsed section', async () => {
  const ref = createRef<BoardViewHandle>();
  const matches = { elementIds: new Set([note.id]), activeElementId: note.id };
  await renderAsync(<SignedOutCanvas ref={ref} elements={collapsedElements} matches={matches} />);

  act(() => ref.current?.revealElement(note.id));

  expect(screen.getByTestId('active-match')).toBeOnTheScreen();
});

it('mounts only the elements near the viewport', async () => {
  await renderAsync(<SignedOutCanvas elements={notes} initialViewport={actualSize} />);

  expect(screen.getAllByTestId('canvas-element').length).toBeLessThan(70);
});

it('mounts no element when 1,000 are in view', async () => {
  await renderAsync(<SignedOutCanvas elements={notes} />);

  expect(screen.queryByTestId('canvas-element')).toBeNull();
});

describe('a stored sheet of 1,000 notes', () => {
  /** Waits until the view has the first note's stored `x`, and returns the notes rendered meanwhile. */
  async function getRenderedIds(expectedX: number) {
    await waitFor(() =>
      expect(screen.UNSAFE_getByType(CanvasView).props.elements[0].x).toBe(expectedX),
    );
    return new Set(jest.mocked(StickyFace).mock.calls.map(([{ face }]) => face.node.element.id));
  }

  it('renders only the note that the user moves', async () => {
    await openSheet(notes, actualSize);
    jest.mocked(StickyFace).mockClear();

    await runAction('Sticky note: Note 0', 'moveRight');

    expect(await getRenderedIds(40)).toEqual(new Set([notes[0].id]));
  });

  it('renders only the note that another device moves', async () => {
    const { database } = await openSheet(notes, actualSize);
    jest.mocked(StickyFace).mockClear();

    await updateEntity(database, 'boardElement', notes[0].id, { x: 30 });

    expect(await getRenderedIds(30)).toEqual(new Set([notes[0].id]));
  });
});

it('pans the note being edited above the keyboard', async () => {
  const keyboardTop = Dimensions.get('window').height - mockKeyboard.height;
  const onViewportChange = jest.fn();
  const editing = {
    selectedIds: new Set([note.id]),
    isSelecting: false,
    runEdit: jest.fn(),
    setSelectedIds: jest.fn(),
    toggleSelected: jest.fn(),
    openItem: jest.fn(),
    openElementMenu: jest.fn(),
  };
  await renderAsync(
    <SignedOutCanvas
      elements={[{ ...note, y: keyboardTop }]}
      editing={editing}
      initialViewport={actualSize}
      onViewportChange={onViewportChange}
    />,
  );

  await pressButton('Edit');

  expect(onViewportChange.mock.lastCall[0].y).toBeLessThan(-note.h);
});
