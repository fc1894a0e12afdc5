import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { failWrites } from '@/dev/testing/failWrites';
import { renderScreen } from '@/dev/testing/renderScreen';
import { items } from '@/repositories/schema/entities';
import { QuickCaptureSheet } from '../components/QuickCaptureSheet';
import { CAPTURE_DRAFT_KEY } from '../hooks/useCapture';
import { closeQuickCapture, openQuickCapture, useQuickCaptureStore } from '../quickCaptureStore';

const INPUT_LABEL = 'What do you want to add?';

async function openWithText(text: string) {
  const context = await renderScreen(QuickCaptureSheet);
  act(() => openQuickCapture());
  fireEvent.changeText(await screen.findByLabelText(INPUT_LABEL), text);
  return context;
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function listAddedItems(database) {
  await screen.findByText(/^To-do added/);
  return database.orm.select().from(items);
}

it('adds one to-do when Add is pressed twice', async () => {
  const { database } = await openWithText('Buy stamps tomorrow #errands');

  pressButton('Add');
  pressButton('Add');

  expect(await listAddedItems(database)).toMatchObject([
    { title: 'Buy stamps', tags: ['errands'] },
  ]);
});

it('restores the date words to the title when the date chip is removed', async () => {
  const { database } = await openWithText('Plan for tomorrow');

  pressButton(/^Remove /);
  pressButton('Add');

  expect(await listAddedItems(database)).toMatchObject([
    { title: 'Plan for tomorrow', dueAt: null },
  ]);
});

it('opens the date picker when the date cannot be resolved', async () => {
  await openWithText('Pay the deposit on February 30');

  pressButton('Add');

  expect(await screen.findByRole('button', { name: 'Set date' })).toBeOnTheScreen();
});

it('asks for a title when the text is blank', async () => {
  await openWithText('  ');

  pressButton('Add');

  expect(await screen.findByText('Add a title first.')).toBeOnTheScreen();
});

it('names the limit when the title is too long', async () => {
  await openWithText('x'.repeat(201));

  expect(
    screen.getByText('A title can have up to 200 characters. This one has 201.'),
  ).toBeOnTheScreen();
});

it('shows dismissed text when it opens again', async () => {
  const { session } = await openWithText('Half a thought');
  act(closeQuickCapture);
  await waitFor(() => expect(session.queryClient.getQueryData([CAPTURE_DRAFT_KEY])).not.toBeNull());

  act(() => openQuickCapture());

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

it('closes when the account changes', async () => {
  const { signIn } = await openWithText('Private thought');

  await act(() => signIn('theo@example.com', 'Theo'));

  expect(useQuickCaptureStore.getState().isOpen).toBe(false);
});

describe('when the write fails', () => {
  it('reports it and keeps the text', async () => {
    await failWrites(await openWithText('Buy stamps'));

    pressButton('Add');

    expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('Buy stamps');
  });

  it('adds one to-do on the next attempt', async () => {
    const context = await openWithText('Buy stamps');
    const endFault = await failWrites(context);
    pressButton('Add');
    await screen.findByText(/^Couldn't save/);
    await endFault();

    pressButton('Add');

    expect(await listAddedItems(context.database)).toMatchObject([{ title: 'Buy stamps' }]);
  });
});

describe('the input', () => {
  it('takes the focus at once when no keyboard is visible', async () => {
    await openWithText('');

    expect(screen.getByLabelText(INPUT_LABEL)).toHaveProp('autoFocus', true);
  });

  it("takes the focus only after another input's keyboard has hidden", async () => {
    let finishHiding = () => {};
    const keyboardHidden = new Promise<void>((resolve) => (finishHiding = resolve));
    jest.mocked(KeyboardController.dismiss).mockReturnValue(keyboardHidden);
    jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);
    const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();
    await openWithText('');
    expect(focusInput).not.toHaveBeenCalled();

    finishHiding();

    await waitFor(() => expect(focusInput).toHaveBeenCalledTimes(1));
  });
});
