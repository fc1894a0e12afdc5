import { createDocument, createId } from '@dayleaf/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import JSZip from 'jszip';
import { AppState } from 'react-native';
import { renderScreen } from '@/dev/testing/renderScreen';
import { findEntity } from '@/repositories/entities';
import { savePreference } from '@/repositories/preferences';
import { createEntities, type NewEntity } from '@/services/commands/entities';
import { PageEditorScreen } from '../screens/PageEditorScreen';
import { PagesSection } from '../screens/PagesSection';

jest.mock('expo-image-picker');

function renderShelf(pages: NewEntity<'page'>[]) {
  return renderScreen(PagesSection, {
    seedDatabase: (database) => createEntities(database, 'page', pages),
  });
}

async function renderEditor(fields: NewEntity<'page'> = {}) {
  const pageId = createId();
  const { database } = await renderScreen(PageEditorScreen, {
    params: { pageId },
    seedDatabase: (emptyDatabase) =>
      createEntities(emptyDatabase, 'page', [{ id: pageId, title: 'Trip', ...fields }]),
  });
  await screen.findByLabelText('Page text');
  return { getStoredPage: () => findEntity(database, 'page', pageId) };
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function selectAllPages() {
  await pressButton('Shelf options');
  await pressButton(/^Select pages/);
  await pressButton('Select all');
  await screen.findByText(/^[1-9] selected/);
}

describe('shelf', () => {
  it('opens a new page from the empty state', async () => {
    const { onNavigate } = await renderShelf([]);

    await pressButton('Write your first page');

    expect(onNavigate.mock.calls[0][0]).toMatchObject({
      name: 'PageEditor',
      params: { isNew: true },
    });
  });

  it('names an untitled page after its first line', async () => {
    await renderShelf([{ content: createDocument('Rain all day\nStayed in') }]);

    expect(await screen.findByRole('button', { name: /^Rain all day,/ })).toBeOnTheScreen();
  });

  it('opens in the remembered view', async () => {
    await renderScreen(PagesSection, {
      seedDatabase: async (database) => {
        await createEntities(database, 'page', [{ title: 'One' }, { title: 'Two' }]);
        await savePreference(database, 'shelfView', 'single');
      },
    });

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  });

  it('moves the selected pages to Trash', async () => {
    await renderShelf([{ title: 'One' }, { title: 'Two' }]);
    await selectAllPages();

    await pressButton('Delete selected pages');

    expect(await screen.findByText('Your shelf is empty')).toBeOnTheScreen();
  });

  it('exports pages with the same title as separate files', async () => {
    const { files } = await renderShelf([{ title: 'Trip' }, { title: 'Trip' }]);
    await selectAllPages();

    await pressButton('Export selected pages');

    await waitFor(() => expect(files.sharedFiles).toHaveLength(1));
    const archive = await JSZip.loadAsync(files.sharedFiles[0].bytes);
    expect(Object.keys(archive.files)).toEqual(['Trip.md', 'Trip 2.md']);
  });

  it('asks before exporting without a photo that cannot be downloaded', async () => {
    const content = {
      type: 'doc',
      content: [{ type: 'photo', attrs: { attachmentId: createId() } }],
    };
    const { files } = await renderShelf([{ content }]);
    await selectAllPages();

    await pressButton('Export selected pages');

    expect(await screen.findByText(/^1 picture couldn't be downloaded/)).toBeOnTheScreen();
    expect(files.sharedFiles).toEqual([]);
  });
});

describe('editor', () => {
  it('saves the text as soon as the app leaves the foreground', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    const { getStoredPage } = await renderEditor();
    fireEvent.changeText(screen.getByLabelText('Page text'), 'Last words');

    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('background')));

    expect(await getStoredPage()).toMatchObject({ content: createDocument('Last words') });
  });

  it('saves the text when the screen is removed straight after typing', async () => {
    const { getStoredPage } = await renderEditor();
    fireEvent.changeText(screen.getByLabelText('Page text'), 'Last words');

    await screen.unmountAsync();

    expect(await getStoredPage()).toMatchObject({ content: createDocument('Last words') });
  });

  it('saves the chosen theme', async () => {
    const { getStoredPage } = await renderEditor();
    await pressButton('Theme');

    fireEvent.press(await screen.findByRole('radio', { name: 'Kraft' }));

    await waitFor(async () => expect(await getStoredPage()).toMatchObject({ themeId: 'kraft' }));
  });

  it('restores a page that is in Trash', async () => {
    const { getStoredPage } = await renderEditor({ deletedAt: new Date().toISOString() });

    await pressButton('Restore');

    await waitFor(async () => expect(await getStoredPage()).toMatchObject({ deletedAt: null }));
  });

  it('explains an unknown page id', async () => {
    await renderScreen(PageEditorScreen, { params: { pageId: createId() } });

    expect(await screen.findByText("This page isn't in your notebook")).toBeOnTheScreen();
  });

  it('explains a denied camera permission', async () => {
    jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
    await renderEditor();
    await pressButton('Insert photo');

    await pressButton('Take a photo');

    expect(await screen.findByText(/allow Dayleaf to use the camera/)).toBeOnTheScreen();
  });
});
