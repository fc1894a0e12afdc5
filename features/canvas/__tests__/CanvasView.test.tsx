import { act, renderAsync, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { BoardViewHandle, BoardViewProps } from '@/features/boards/boardView';
import { CanvasView } from '../components/CanvasView';
import { StickyFace } from '../components/faces/StickyFace';
import { buildElement } from '../utils/elementKinds';
import { note, noteInSection, pressButton, runAction, section } from './screenHelpers';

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
  buildElement('sticky', { x: (index % 25) * 170, y: Math.floor(index / 25) * 160 }),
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

it('renders only the element that moved', async () => {
  await renderAsync(<SignedOutCanvas elements={notes} initialViewport={actualSize} />);
  jest.mocked(StickyFace).mockClear();

  await screen.rerenderAsync(
    <SignedOutCanvas elements={[{ ...notes[0], x: 30 }, ...notes.slice(1)]} />,
  );

  expect(StickyFace).toHaveBeenCalledTimes(1);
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
