import { createId } from '@dayleaf/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '@/dev/testing/renderScreen';
import type { BoardViewport, VisibleElement } from '@/features/boards/boardView';
import { ProjectScreen } from '@/features/boards/screens/ProjectScreen';
import { savePreference } from '@/repositories/preferences';
import { listSheetElements } from '@/repositories/sheetContent';
import { addElements, createCardWithTodo } from '@/services/commands/cards';
import { createEntity } from '@/services/commands/entities';
import type { BoardElement } from '@/shared/api/generated';
import { buildElement } from '../utils/elementKinds';

export const note = buildElement('sticky', { content: { text: 'Tulips' } });
export const section = buildElement('section', { y: 200, content: { text: 'Spring' } });
export const noteInSection = { ...note, x: 20, y: 250, parentId: section.id };

/** Opens a canvas sheet. A card's `content.text` becomes the title of its to-do. */
export async function openSheet(elements: VisibleElement[], viewport?: BoardViewport) {
  const [projectId, sheetId] = [createId(), createId()];
  const { database, onNavigate } = await renderScreen(ProjectScreen, {
    params: { projectId, sheetId },
    seedDatabase: async (store) => {
      await createEntity(store, 'project', { id: projectId, title: 'Garden' });
      await createEntity(store, 'sheet', {
        id: sheetId,
        projectId,
        title: 'Ideas',
        mode: 'canvas',
      });
      await savePreference(store, `sheetViewports.${sheetId}`, { canvas: viewport });
      const rows = elements.map((element, order) => ({ ...element, sheetId, order }));
      await addElements(
        store,
        sheetId,
        rows.filter(({ kind }) => kind !== 'card'),
      );
      for (const card of rows.filter(({ kind }) => kind === 'card'))
        await createCardWithTodo(store, { ...card, title: card.content.text! });
    },
  });
  await screen.findByTestId('canvas-view');
  const listElements = () => listSheetElements(database, sheetId);
  const expectElements = (expected: Partial<BoardElement>[]) =>
    waitFor(async () => expect(await listElements()).toMatchObject(expected));
  return { database, onNavigate, listElements, expectElements };
}

export async function pressButton(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function runAction(label: string | RegExp, actionName = 'activate') {
  fireEvent(await screen.findByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function enterText(label: string, text: string) {
  await typeText(label, text);
  await pressButton('Done editing');
}
