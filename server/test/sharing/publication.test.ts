import { createChecklist, createId } from '@dayleaf/core';
import { describe, expect, it } from 'vitest';
import { createMutation, createTestAccount, createTestApp } from '../helpers/test-app';
import { createBoard, NOW, uploadAttachment, type TestBoard } from './boards';

const { app } = await createTestApp({ environment: { PUBLIC_URL: 'https://dayleaf.example' } });

function requestBoard(slug: string, subpath = '') {
  return app.inject(`/public/boards/${slug}${subpath}`);
}

describe('a public link', () => {
  it('is on PUBLIC_URL and has 128 random bits', async () => {
    const { owner, projectId } = await createBoard(app);

    const response = await owner.sendRequest('POST', `/projects/${projectId}/publication`);

    expect(response.json().url).toMatch(/^https:\/\/dayleaf\.example\/p\/[\da-f]{32}$/);
  });

  it("reaches the owner's other devices", async () => {
    const { owner, publishProject } = await createBoard(app);

    const shareSlug = await publishProject();

    expect(await owner.pullEntities('project')).toMatchObject([{ isPublic: true, shareSlug }]);
  });

  it.each(['POST', 'GET', 'DELETE'])('refuses %s from another account', async (method) => {
    const { projectId, publishProject } = await createBoard(app);
    await publishProject();
    const otherAccount = await createTestAccount(app);

    const response = await otherAccount.sendRequest(method, `/projects/${projectId}/publication`);

    expect(response.statusCode).toBe(404);
  });

  it('cannot be made for a project in a trashed folder', async () => {
    const { owner, projectId } = await createBoard(app);
    const folderId = await owner.saveEntity('folder', { name: 'Old', deletedAt: NOW });
    await owner.saveEntity('project', { id: projectId, folderId });

    const response = await owner.sendRequest('POST', `/projects/${projectId}/publication`);

    expect(response.statusCode).toBe(404);
  });

  it('keeps working when another folder is trashed', async () => {
    const { owner, publishProject } = await createBoard(app);
    const slug = await publishProject();

    await owner.saveEntity('folder', { name: 'Old', deletedAt: NOW });

    expect((await requestBoard(slug)).statusCode).toBe(200);
  });

  it('answers 404 to a slug that holds a NUL', async () => {
    expect((await requestBoard('%00')).statusCode).toBe(404);
  });

  const revocations: Record<string, (board: TestBoard) => Promise<unknown>> = {
    'made private': ({ owner, projectId }) =>
      owner.sendRequest('DELETE', `/projects/${projectId}/publication`),
    'published again': ({ publishProject }) => publishProject(),
    trashed: ({ owner, projectId }) =>
      owner.saveEntity('project', { id: projectId, deletedAt: NOW }),
    'trashed and restored in one push': ({ owner, projectId }) =>
      owner.pushMutations(
        [NOW, null].map((deletedAt) =>
          createMutation('project', { deletedAt }, { entityId: projectId }),
        ),
      ),
    'moved into a trashed folder': async ({ owner, projectId }) => {
      const folderId = await owner.saveEntity('folder', { name: 'Old', deletedAt: NOW });
      await owner.saveEntity('project', { id: projectId, folderId });
    },
    purged: ({ owner, projectId }) =>
      owner.pushMutations([
        createMutation('project', {}, { entityId: projectId, operation: 'purge' }),
      ]),
    transferred: async ({ offerProject }) => {
      const recipient = await createTestAccount(app);
      const { id } = (await offerProject(recipient.email)).json();
      await recipient.sendRequest('POST', `/transfers/${id}/accept`);
    },
  };

  it.each(Object.entries(revocations))('ends when the project is %s', async (_name, revokeLink) => {
    const board = await createBoard(app);
    const slug = await board.publishProject();

    await revokeLink(board);

    expect((await requestBoard(slug)).statusCode).toBe(404);
  });

  it('ends for every project inside a trashed folder', async () => {
    const owner = await createTestAccount(app);
    const parentId = await owner.saveEntity('folder', { name: 'Trips' });
    const childId = await owner.saveEntity('folder', { name: 'Europe', parentId });
    for (const folderId of [parentId, childId]) {
      const { projectId, publishProject } = await createBoard(app, owner);
      await owner.saveEntity('project', { id: projectId, folderId });
      await publishProject();
    }

    await owner.saveEntity('folder', { id: parentId, deletedAt: NOW });

    const privateFields = { isPublic: false, shareSlug: null };
    expect(await owner.pullEntities('project')).toMatchObject([privateFields, privateFields]);
  });
});

describe('a public board', () => {
  it('holds exactly the allowed fields', async () => {
    const { sheetId, addCard, publishProject } = await createBoard(app);
    const checklist = createChecklist([
      { text: 'Photos', checked: true },
      { text: 'Form', checked: false },
    ]);
    const cardId = createId();
    const itemId = await addCard(
      { title: 'Renew passport', tags: ['admin'], body: { type: 'doc', content: [checklist] } },
      { id: cardId },
    );

    const response = await requestBoard(await publishProject());

    const frame = { x: 0, y: 0, w: 180, h: 84 };
    const element = { id: cardId, kind: 'card', itemId, ...frame, content: {} };
    const item = { id: itemId, type: 'todo', title: 'Renew passport', status: 'open' };
    expect(response.json()).toEqual({
      title: 'Lisbon',
      sheets: [
        {
          id: sheetId,
          title: 'Plan',
          mode: 'kanban',
          columns: expect.any(Array),
          elements: [{ ...element, parentId: null, collapsed: false, order: 0 }],
          items: [
            {
              ...item,
              columnStatusId: null,
              priority: 'none',
              dueAt: null,
              allDay: false,
              tags: ['admin'],
              checklist: { checkedCount: 1, totalCount: 2 },
            },
          ],
        },
      ],
    });
  });

  const content = { text: 'Secret' };
  const privateContent: Record<string, (board: TestBoard) => Promise<unknown>> = {
    "an item's body": ({ addCard }) =>
      addCard({ title: 'Card', body: { type: 'text', text: 'Secret' } }),
    'a linked item': async ({ owner, addCard }) => {
      const memoId = await owner.saveEntity('item', { type: 'memo', title: 'Secret' });
      await addCard({ title: 'Card', linkedItemIds: [memoId] });
    },
    'a tag that the card has no room for': ({ addCard }) =>
      addCard({ title: 'Card', tags: ['one', 'two', 'Secret'] }),
    'a let-go item': ({ addCard }) => addCard({ title: 'Secret', status: 'letGo' }),
    'an archived item': ({ addCard }) => addCard({ title: 'Secret', status: 'archived' }),
    'a deleted item': ({ addCard }) => addCard({ title: 'Secret', deletedAt: NOW }),
    'an archived card': ({ addCard }) => addCard({ title: 'Secret' }, { archivedAt: NOW }),
    'a deleted note': ({ addElement }) => addElement('sticky', { content, deletedAt: NOW }),
    'an unknown content key': ({ addElement }) =>
      addElement('sticky', { content: { draft: 'Secret' } }),
    'content that its kind does not draw': ({ addElement }) => addElement('table', { content }),
    'a card in an archived section': async ({ addElement, addCard }) =>
      addCard({ title: 'Secret' }, { parentId: await addElement('section', { archivedAt: NOW }) }),
    'a note deep in a deleted section': async ({ addElement }) => {
      const outerId = await addElement('section', { deletedAt: NOW });
      const innerId = await addElement('section', { parentId: outerId });
      await addElement('sticky', { content, parentId: innerId });
    },
    'an archived sheet': ({ owner, projectId }) =>
      owner.saveEntity('sheet', { projectId, title: 'Secret', archivedAt: NOW }),
    'a card on a deleted sheet': async ({ owner, sheetId, addCard }) => {
      await addCard({ title: 'Secret' });
      await owner.saveEntity('sheet', { id: sheetId, deletedAt: NOW });
    },
  };

  async function readPublicText(board: TestBoard) {
    const slug = await board.publishProject();
    const responses = [await requestBoard(slug), await app.inject(`/p/${slug}`)];
    expect(responses).toMatchObject([{ statusCode: 200 }, { statusCode: 200 }]);
    return responses.map((response) => response.body).join();
  }

  it.each(Object.entries(privateContent))('and its page omit %s', async (_name, addContent) => {
    const board = await createBoard(app);
    await addContent(board);

    expect(await readPublicText(board)).not.toContain('Secret');
  });

  it.each(['email', 'id'] as const)("and its page omit the owner's %s", async (fieldName) => {
    const board = await createBoard(app);
    await board.addCard({ title: 'Card' });

    expect(await readPublicText(board)).not.toContain(board.owner[fieldName]);
  });
});

describe.each(['attachments', 'drawings'])('/public/boards/:slug/%s', (directory) => {
  async function requestAttachment(addContent: (board: TestBoard, id: string) => unknown) {
    const board = await createBoard(app);
    const attachmentId = await uploadAttachment(board.owner);
    await addContent(board, attachmentId);
    return requestBoard(await board.publishProject(), `/${directory}/${attachmentId}`);
  }

  it('serves a drawing that is on the board', async () => {
    const response = await requestAttachment(({ addElement }, attachmentId) =>
      addElement('drawing', { content: { attachmentId } }),
    );

    expect(response).toMatchObject({ statusCode: 200, headers: { 'cache-control': 'no-store' } });
  });

  const hiddenUses: Record<string, (board: TestBoard, attachmentId: string) => unknown> = {
    'on another board of the owner': async ({ owner }, attachmentId) =>
      (await createBoard(app, owner)).addElement('drawing', { content: { attachmentId } }),
    "in a card's body": ({ addCard }, attachmentId) =>
      addCard({ title: 'Card', body: { type: 'drawing', attrs: { attachmentId } } }),
    'named by a sticky note': ({ addElement }, attachmentId) =>
      addElement('sticky', { content: { attachmentId } }),
    'in an archived section': async ({ addElement }, attachmentId) => {
      const parentId = await addElement('section', { archivedAt: NOW });
      await addElement('drawing', { content: { attachmentId }, parentId });
    },
  };

  it.each(Object.entries(hiddenUses))('refuses a drawing %s', async (_name, addContent) => {
    expect((await requestAttachment(addContent)).statusCode).toBe(404);
  });

  it('refuses a drawing once the project is private', async () => {
    const { owner, projectId, addElement, publishProject } = await createBoard(app);
    const attachmentId = await uploadAttachment(owner);
    await addElement('drawing', { content: { attachmentId } });
    const slug = await publishProject();

    await owner.sendRequest('DELETE', `/projects/${projectId}/publication`);

    expect((await requestBoard(slug, `/${directory}/${attachmentId}`)).statusCode).toBe(404);
  });
});
