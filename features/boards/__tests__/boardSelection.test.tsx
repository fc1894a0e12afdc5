import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { loadColumnTitles } from '@/dev/testing/createBoardFixture';
import { useAppLockStore } from '@/features/appLock/appLockStore';
import { expectColumn, pressControls, pressKey, renderBoard } from './boardScreenDriver';

afterEach(() => act(() => useAppLockStore.setState({ isEnabled: false })));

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
