import { DEFAULT_SHEET_COLUMNS } from '@dayleaf/core';
import { fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { createBoardFixture, loadColumnTitles } from '@/dev/testing/createBoardFixture';
import { KanbanView } from '@/features/kanban/components/KanbanView';
import { loadSheetContent } from '@/repositories/sheetContent';
import { moveCard } from '@/services/commands/cards';
import { getEntity, updateEntity } from '@/services/commands/entities';
import { createItem, updateItem } from '@/services/commands/items';
import { expectColumn, getViewProps, pressControls, renderBoard } from './boardScreenDriver';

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
