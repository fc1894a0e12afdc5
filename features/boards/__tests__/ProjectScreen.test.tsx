import { createId, DEFAULT_SHEET_COLUMNS } from '@dayleaf/core';
import {
  act,
  fireEvent,
  renderAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { useKeyEventListener } from 'expo-key-event';
import { BackHandler } from 'react-native';
import { createBoardFixture, loadColumnTitles, seedBoard } from '@/dev/testing/createBoardFixture';
import { renderScreen } from '@/dev/testing/renderScreen';
import { useAppLockStore } from '@/features/appLock/appLockStore';
import { KanbanView } from '@/features/kanban/components/KanbanView';
import { loadSheetContent } from '@/repositories/sheetContent';
import { moveCard } from '@/services/commands/cards';
import { getEntity, updateEntity } from '@/services/commands/entities';
import { createItem, updateItem } from '@/services/commands/items';
import { ProjectScreen } from '../screens/ProjectScreen';

async function renderBoard() {
  const projectId = createId();
  let board;
  const { onNavigate } = await renderScreen(ProjectScreen, {
    params: { projectId },
    seedDatabase: async (database) => {
      board = await seedBoard(database, ['Card B', 'Card A'], projectId);
    },
  });
  await screen.findByText('Card A');
  return { ...board, onNavigate };
}

async function pressControls(...labels) {
  for (const label of labels) {
    await waitFor(() => expect(screen.getByLabelText(label)).toBeEnabled());
    fireEvent.press(screen.getByLabelText(label));
  }
}

function expectColumn(name, expectedTitles) {
  return waitFor(() => {
    const titles = within(screen.getByLabelText(`${name} column`)).queryAllByText(/^Card /);
    expect(titles.map((title) => title.props.children).sort()).toEqual(expectedTitles);
  });
}

function getViewProps() {
  return screen.UNSAFE_getByType(KanbanView).props;
}

function pressKey(keyPress) {
  return act(async () => jest.mocked(useKeyEventListener).mock.lastCall[0](keyPress));
}

afterEach(() => act(() => useAppLockStore.setState({ isEnabled: false })));

describe('Kanban', () => {
  it('adds a card inline', async () => {
    await renderBoard();

    await pressControls('Add card to Doing');
    fireEvent.changeText(screen.getByLabelText('Card title'), 'Card C');
    fireEvent(screen.getByLabelText('Card title'), 'submitEditing');

    await expectColumn('Doing', ['Card C']);
  });

  it('saves a half-typed card when its sheet is left', async () => {
    const { database, sheetId } = await renderBoard();
    await pressControls('Add to board', 'Card');
    fireEvent.changeText(screen.getByLabelText('Card title'), 'Card C');

    fireEvent.press(screen.getByText('Ideas'));

    await waitFor(async () =>
      expect((await loadColumnTitles(database, sheetId)).Todo).toContain('Card C'),
    );
  });

  it('opens the item of a tapped card', async () => {
    const { cards, onNavigate } = await renderBoard();

    await pressControls('Card B');

    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'ItemEditor', params: { itemId: cards[0].itemId } }),
    );
  });

  it('keeps the identity of every other card when one moves', async () => {
    const { database, cards } = await renderBoard();
    const propsBefore = getViewProps();

    await moveCard(database, { cardId: cards[1].id, columnId: 'doing', nextCardId: null });

    await expectColumn('Doing', ['Card A']);
    expect(getViewProps().elements).toContain(propsBefore.elements[0]);
    expect(getViewProps().itemsById[cards[0].itemId]).toBe(propsBefore.itemsById[cards[0].itemId]);
  });

  it('renders read-only without an account', async () => {
    const { database, sheetId } = await createBoardFixture(['Card A']);
    const { elementsById, itemsById } = await loadSheetContent(database, sheetId);
    const sheet = { id: sheetId, columns: DEFAULT_SHEET_COLUMNS };

    await renderAsync(
      <KanbanView
        sheet={sheet}
        elements={Object.values(elementsById)}
        itemsById={itemsById}
        editing={null}
      />,
    );

    await expectColumn('Todo', ['Card A']);
    expect(screen.queryByText('Add card')).toBeNull();
  });
});

describe('toolbar', () => {
  it('steps through the matches of Find', async () => {
    await renderBoard();
    await pressControls('Find');
    fireEvent.changeText(screen.getByLabelText('Find on this sheet'), 'card');

    await pressControls('Next match');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('filters cards', async () => {
    const { database, cards } = await renderBoard();
    await updateItem(database, cards[0].itemId, { priority: 'high' });

    await pressControls('Filter', 'High', 'Show board');

    await expectColumn('Todo', ['Card B']);
  });

  it('clears a filter that would hide a new card', async () => {
    await renderBoard();
    await pressControls('Filter', 'High', 'Show board', 'Add card to Doing');

    fireEvent.changeText(screen.getByLabelText('Card title'), 'Card C');
    fireEvent(screen.getByLabelText('Card title'), 'submitEditing');

    await expectColumn('Doing', ['Card C']);
  });

  it('sorts without rewriting the manual order', async () => {
    const { database, sheetId, cards } = await renderBoard();

    await pressControls('Sort', 'Title');

    expect(getViewProps().elements).toMatchObject([{ id: cards[1].id }, { id: cards[0].id }]);
    expect((await loadColumnTitles(database, sheetId)).Todo).toEqual(['Card B', 'Card A']);
  });

  it('undoes a move', async () => {
    await renderBoard();
    await pressControls('Select', 'Card A', 'Move to', 'Done');
    await expectColumn('Done', ['Card A']);

    await pressControls('Undo');

    await expectColumn('Done', []);
  });

  it('redoes an undone move', async () => {
    await renderBoard();
    await pressControls('Select', 'Card A', 'Move to', 'Done');
    await expectColumn('Done', ['Card A']);
    await pressControls('Undo');
    await expectColumn('Done', []);

    await pressControls('Redo');

    await expectColumn('Done', ['Card A']);
  });

  it('adds an item that a search in the drawer finds', async () => {
    const { database } = await renderBoard();
    await createItem(database, { type: 'memo', title: 'Card Café' });
    await pressControls('Item drawer');
    fireEvent.changeText(screen.getByLabelText('Search your items'), 'cafe');

    await pressControls('Card Café');

    await expectColumn('Todo', ['Card A', 'Card B', 'Card Café']);
  });
});

describe('selection', () => {
  it('selects a group with one tap', async () => {
    await renderBoard();
    await pressControls('Select', 'Card A', 'Card B', 'More actions', 'Group');
    await screen.findAllByHintText('In a group');

    await pressControls('Select', 'Card A');

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it("ends with Android's back button", async () => {
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await renderBoard();
    await pressControls('Select', 'Card A');

    await act(async () => addListenerSpy.mock.lastCall[1]());

    expect(screen.queryByText('1 selected')).toBeNull();
  });

  it('ungroups', async () => {
    await renderBoard();
    await pressControls('Select', 'Card A', 'Card B', 'More actions', 'Group');
    await screen.findAllByHintText('In a group');

    await pressControls('Select', 'Card A', 'More actions', 'Ungroup');

    await waitFor(() => expect(screen.queryAllByHintText('In a group').length).toBe(0));
  });

  it('copies and pastes across sheets', async () => {
    await renderBoard();
    await pressControls('Select', 'Card A', 'Copy');
    await screen.findByText(/^Copied/);

    fireEvent.press(screen.getByText('Ideas'));
    await pressControls('Add to board', 'Paste');

    await expectColumn('Todo', ['Card A']);
  });

  it.each([
    ['Duplicate', ['Card A', 'Card A', 'Card B']],
    ['Archive', ['Card B']],
  ])('applies %s', async (action, expectedTitles) => {
    await renderBoard();

    await pressControls('Select', 'Card A', 'More actions', action);

    await expectColumn('Todo', expectedTitles);
  });

  it('restores deleted cards from the toast', async () => {
    await renderBoard();
    await pressControls('Select', 'Card A', 'Card B', 'Delete');
    await expectColumn('Todo', []);

    fireEvent.press(screen.getByText('Undo'));

    await expectColumn('Todo', ['Card A', 'Card B']);
  });

  it('moves up within its column without a drag', async () => {
    const { database, sheetId } = await renderBoard();

    await pressControls('Select', 'Card A', 'Move to', 'Move up');

    await waitFor(async () =>
      expect((await loadColumnTitles(database, sheetId)).Todo).toEqual(['Card A', 'Card B']),
    );
  });

  it('ignores keys while the app is locked', async () => {
    useAppLockStore.setState({ isEnabled: true, status: 'locked' });
    await renderBoard();

    await pressKey({ key: 'KeyA', metaKey: true });

    expect(screen.queryByText('2 selected')).toBeNull();
  });

  it('moves to the next column with an arrow key', async () => {
    await renderBoard();
    await pressControls('Select', 'Card A');

    await pressKey({ key: 'ArrowRight' });

    await expectColumn('Doing', ['Card A']);
  });
});

describe('sheets', () => {
  it('opens a new sheet', async () => {
    await renderBoard();

    await pressControls('Add sheet');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Budget');
    await pressControls('Add');

    expect(await screen.findByRole('tab', { name: 'Budget', selected: true })).toBeOnTheScreen();
  });

  it('remembers the mode', async () => {
    const { database, sheetId } = await renderBoard();

    await pressControls('Canvas');

    await waitFor(async () =>
      expect(await getEntity(database, 'sheet', sheetId)).toMatchObject({ mode: 'canvas' }),
    );
  });

  it('keeps its view when another device changes the mode', async () => {
    const { database, sheetId } = await renderBoard();

    await updateEntity(database, 'sheet', sheetId, { mode: 'canvas', title: 'Itinerary' });

    await screen.findByText('Itinerary');
    expect(screen.getByLabelText('Todo column')).toBeOnTheScreen();
  });

  it('stays on a sheet that is moved right', async () => {
    await renderBoard();

    fireEvent.press(screen.getByText('Plan'));
    await pressControls('Move right');

    await waitFor(() => expect(screen.getByLabelText('Sheets')).toHaveTextContent('IdeasPlan'));
    expect(screen.getByText('Card A')).toBeOnTheScreen();
  });

  it('opens the next sheet after deleting one', async () => {
    await renderBoard();

    fireEvent.press(screen.getByText('Plan'));
    await pressControls('Delete sheet');

    expect(await screen.findByRole('tab', { name: 'Ideas', selected: true })).toBeOnTheScreen();
  });
});
