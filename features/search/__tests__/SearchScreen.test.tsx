import { createId } from '@dayleaf/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@/dev/testing/renderScreen';
import type { Database } from '@/repositories/database';
import { createEntity } from '@/services/commands/entities';
import { SearchScreen } from '../screens/SearchScreen';

const [itemId, pageId, projectId, sheetId, elementId] = Array.from({ length: 5 }, () => createId());
const date = '2025-03-14';

async function seedDatabase(database: Database) {
  await createEntity(database, 'item', { id: itemId, type: 'memo', title: 'Packing' });
  await createEntity(database, 'page', { id: pageId, title: 'Ridge' });
  await createEntity(database, 'project', { id: projectId, title: 'Lisbon' });
  await createEntity(database, 'sheet', { id: sheetId, projectId, title: 'Ideas' });
  await createEntity(database, 'boardElement', {
    id: elementId,
    sheetId,
    kind: 'sticky',
    content: { text: 'Tram' },
  });
  await createEntity(database, 'dayClose', { date, mood: 4, note: 'Ramen' });
  const field = await createEntity(database, 'recordField', { name: 'Route', kind: 'text' });
  await createEntity(database, 'record', { date, values: { [field.id]: 'Canal loop' } });
}

async function openResult(query: string) {
  fireEvent.changeText(await screen.findByLabelText('Search everything'), query);
  fireEvent.press(await screen.findByRole('button', { name: new RegExp(query) }));
}

it.each([
  ['Packing', 'ItemEditor', { itemId }],
  ['Ridge', 'PageEditor', { pageId }],
  ['Lisbon', 'Project', { projectId }],
  ['Tram', 'Project', { projectId, sheetId, elementId }],
  ['Ramen', 'DayClosing', { date }],
])('opens the match for %s in %s', async (query, name, params) => {
  const { onNavigate } = await renderScreen(SearchScreen, { seedDatabase });

  await openResult(query);

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name, params }));
});

it('opens a record in its sheet', async () => {
  await renderScreen(SearchScreen, { seedDatabase });

  await openResult('Canal');

  expect(await screen.findByDisplayValue('Canal loop')).toBeOnTheScreen();
});

it('offers a query again once one of its results was opened', async () => {
  await renderScreen(SearchScreen, { seedDatabase });
  await openResult('Pack');

  fireEvent.press(screen.getByLabelText('Clear search'));

  expect(await screen.findByLabelText('Pack')).toBeOnTheScreen();
});
