import { createId, DRAWING_CONTENT_TYPE } from '@dayleaf/core';
import type { FastifyInstance } from 'fastify';
import { createTestAccount, type TestAccount } from '../helpers/test-app';

export const NOW = new Date().toISOString();
const DRAWING_JSON =
  '{"strokes":[{"tool":"pen","ink":"graphite","width":4,"points":[[0,0],[40,40]]}]}';

export async function uploadAttachment(
  account: TestAccount,
  content = DRAWING_JSON,
  contentType = DRAWING_CONTENT_TYPE,
) {
  const id = createId();
  await account.sendRequest('PUT', `/attachments/${id}`, Buffer.from(content), {
    'content-type': contentType,
  });
  return id;
}

/** Creates a project with one sheet, for `existingOwner` or for a new account. */
export async function createBoard(app: FastifyInstance, existingOwner?: TestAccount) {
  const owner = existingOwner ?? (await createTestAccount(app));
  const projectId = await owner.saveEntity('project', { title: 'Lisbon' });
  const sheetId = await owner.saveEntity('sheet', { projectId, title: 'Plan' });

  function addElement(kind, fields = {}) {
    return owner.saveEntity('boardElement', { sheetId, kind, ...fields });
  }

  /** Returns the id of the card's item. */
  async function addCard(itemFields, cardFields = {}) {
    const itemId = await owner.saveEntity('item', { type: 'todo', ...itemFields });
    await addElement('card', { itemId, ...cardFields });
    return itemId;
  }

  async function publishProject(): Promise<string> {
    return (await owner.sendRequest('POST', `/projects/${projectId}/publication`)).json().shareSlug;
  }

  function offerProject(email: string) {
    return owner.sendRequest('POST', `/projects/${projectId}/transfer`, { email });
  }

  return { owner, projectId, sheetId, addElement, addCard, publishProject, offerProject };
}

export type TestBoard = Awaited<ReturnType<typeof createBoard>>;
