import { createDocument, createId, MAX_DOCUMENT_BYTES } from '@dayleaf/core';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { findEntity, listEntityIds, saveEntityRows } from '@/repositories/entities';
import { listPendingMutations } from '@/repositories/outbox';
import { purgeEntities } from '@/services/commands/entities';
import type { Page } from '@/shared/api/generated';
import { createPageAutosave } from '../utils/pageAutosave';

const TIMESTAMP = '2027-01-01T10:00:00.000Z';

async function createFixture({ isNew = false } = {}) {
  const database = await createTestDatabase();
  const pageId = createId();
  const page: Page = {
    id: pageId,
    ownerId: database.accountId,
    revision: 3,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    deletedAt: null,
    title: 'Trip',
    themeId: 'lined',
    content: createDocument('Original'),
    photos: [],
  };
  const storePulledPage = (fields: Partial<Page>) =>
    database.runTransaction((transaction) =>
      saveEntityRows(transaction, 'page', [{ ...page, ...fields }]),
    );
  if (!isNew) await storePulledPage({});

  const runCommand = jest.fn((command) =>
    database.runTransaction(command).then(
      () => true,
      () => false,
    ),
  );
  const autosave = createPageAutosave({
    database,
    runCommand,
    pageId,
    initialPage: isNew ? null : page,
  });
  const getStoredPage = () => findEntity(database, 'page', autosave.store.getState().pageId);
  return { database, pageId, autosave, runCommand, storePulledPage, getStoredPage };
}

it('stores nothing for a new page whose only change is its theme', async () => {
  const { autosave, getStoredPage } = await createFixture({ isNew: true });

  await autosave.saveChanges({ themeId: 'kraft' });

  expect(await getStoredPage()).toBeNull();
});

it('creates a new page with the theme that was chosen before typing', async () => {
  const { autosave, getStoredPage } = await createFixture({ isNew: true });
  await autosave.saveChanges({ themeId: 'kraft' });

  await autosave.saveChanges({ title: 'Walk' });

  expect(await getStoredPage()).toMatchObject({ title: 'Walk', themeId: 'kraft' });
});

it('discards a new page that was emptied again', async () => {
  const { database, autosave } = await createFixture({ isNew: true });
  await autosave.saveChanges({ title: 'W' });
  await autosave.saveChanges({ title: '' });

  await autosave.discardIfBlank();

  expect(await listEntityIds(database, 'page')).toEqual([]);
});

it('keeps an existing page that was emptied', async () => {
  const { autosave, getStoredPage } = await createFixture();
  await autosave.saveChanges({ title: '', content: null });

  await autosave.discardIfBlank();

  expect(await getStoredPage()).not.toBeNull();
});

it('lists the photos of the content in photos', async () => {
  const { autosave, getStoredPage } = await createFixture();
  const attachmentId = createId();

  await autosave.saveChanges({
    content: { type: 'doc', content: [{ type: 'photo', attrs: { attachmentId } }] },
  });

  expect(await getStoredPage()).toMatchObject({ photos: [attachmentId] });
});

it("keeps another device's title when only the content is edited", async () => {
  const { autosave, storePulledPage, getStoredPage } = await createFixture();
  await storePulledPage({ title: 'Renamed elsewhere', revision: 4 });

  await autosave.saveChanges({ content: createDocument('Edited') });

  expect(await getStoredPage()).toMatchObject({ title: 'Renamed elsewhere' });
});

it("takes over another device's content while idle", async () => {
  const { autosave, storePulledPage } = await createFixture();
  const onContentChange = jest.fn();
  await storePulledPage({ content: createDocument('Remote'), revision: 4 });

  await autosave.refreshDraft(() => false, onContentChange);

  expect(onContentChange).toHaveBeenCalledWith(createDocument('Remote'));
});

it('saves against the loaded revision when other content arrived during editing', async () => {
  const { database, autosave, storePulledPage } = await createFixture();
  await storePulledPage({ content: createDocument('Remote'), revision: 4 });
  await autosave.refreshDraft(() => true, jest.fn());

  await autosave.saveChanges({ content: createDocument('Local') });

  expect(await listPendingMutations(database, 10)).toMatchObject([{ baseRevision: 3 }]);
});

it('saves a failed change with the next one', async () => {
  const { autosave, runCommand, getStoredPage } = await createFixture();
  runCommand.mockResolvedValueOnce(false);
  await autosave.saveChanges({ title: 'Failed at first' });

  await autosave.saveChanges({ themeId: 'night' });

  expect(await getStoredPage()).toMatchObject({ title: 'Failed at first', themeId: 'night' });
});

it('keeps a page that was deleted forever during editing under a new id', async () => {
  const { database, pageId, autosave, getStoredPage } = await createFixture();
  await purgeEntities(database, 'page', [pageId]);

  await autosave.saveChanges({ content: createDocument('Still writing') });

  expect(await getStoredPage()).toMatchObject({
    id: expect.not.stringContaining(pageId),
    title: 'Trip',
    content: createDocument('Still writing'),
  });
});

it('refuses content over 1 MB', async () => {
  const { autosave } = await createFixture();

  const isSaved = await autosave.saveChanges({
    content: createDocument('a'.repeat(MAX_DOCUMENT_BYTES)),
  });

  expect(isSaved).toBe(false);
});
