import { createId } from '@dayleaf/core';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { useKeyEventListener } from 'expo-key-event';
import { seedBoard } from '@/dev/testing/createBoardFixture';
import { renderScreen } from '@/dev/testing/renderScreen';
import { KanbanView } from '@/features/kanban/components/KanbanView';
import { ProjectScreen } from '../screens/ProjectScreen';

export async function renderBoard() {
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

export async function pressControls(...labels) {
  for (const label of labels) {
    await waitFor(() => expect(screen.getByLabelText(label)).toBeEnabled());
    fireEvent.press(screen.getByLabelText(label));
  }
}

export function expectColumn(name, expectedTitles) {
  return waitFor(() => {
    const titles = within(screen.getByLabelText(`${name} column`)).queryAllByText(/^Card /);
    expect(titles.map((title) => title.props.children).sort()).toEqual(expectedTitles);
  });
}

export function getViewProps() {
  return screen.UNSAFE_getByType(KanbanView).props;
}

export function pressKey(keyPress) {
  return act(async () => jest.mocked(useKeyEventListener).mock.lastCall[0](keyPress));
}
