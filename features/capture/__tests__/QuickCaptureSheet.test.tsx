import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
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
