import { describe, expect, it, vi } from 'vitest';
import { deleteTransfersOfAccount } from '../../src/modules/sharing/transfer-service';
import {
  createEmail,
  createMutation,
  createTestAccount,
  createTestApp,
  type TestAccount,
} from '../helpers/test-app';
import { createBoard, NOW } from './boards';

const { app } = await createTestApp();

async function createOffer() {
  const board = await createBoard(app);
  const recipient = await createTestAccount(app);
  const { id } = (await board.offerProject(recipient.email)).json();
  const answerOffer = async (account: TestAccount, action: string) =>
    (await account.sendRequest('POST', `/transfers/${id}/${action}`)).statusCode;
  return { ...board, recipient, answerOffer };
}

type TestOffer = Awaited<ReturnType<typeof createOffer>>;

async function listIncomingTransfers(account: TestAccount) {
  return (await account.sendRequest('GET', '/transfers')).json().incoming;
}

async function countProjects(account: TestAccount) {
  return (await account.pullEntities('project')).length;
}

describe('an offer', () => {
  it('leaves the project with the sender, marked as pending', async () => {
    const { owner, recipient } = await createOffer();

    expect(await owner.pullEntities('project')).toMatchObject([
      { pendingTransferTo: recipient.email },
    ]);
    expect(await countProjects(recipient)).toBe(0);
  });

  it('shows the recipient the sender and a summary without trashed content', async () => {
    const { owner, recipient, projectId, addCard } = await createOffer();
    await addCard({ title: 'Renew passport' });
    await addCard({ title: 'Trashed', deletedAt: NOW });
    await owner.saveEntity('sheet', { projectId, title: 'Trashed', deletedAt: NOW });

    expect(await listIncomingTransfers(recipient)).toMatchObject([
      { sender: { email: owner.email }, project: { title: 'Lisbon', sheetCount: 1, itemCount: 1 } },
    ]);
  });

  it('gets the same response whether or not the address has an account', async () => {
    const { projectId, offerProject } = await createBoard(app);
    const emails = [(await createTestAccount(app)).email, createEmail()];

    for (const recipientEmail of emails) {
      expect((await offerProject(recipientEmail)).json()).toEqual({
        id: expect.any(String),
        createdAt: expect.any(String),
        projectId,
        recipientEmail,
      });
    }
  });

  it('waits for an address that signs up later, whatever its case', async () => {
    const email = createEmail();
    await (await createBoard(app)).offerProject(` ${email.toUpperCase()} `);

    const recipient = await createTestAccount(app, email);

    expect(await listIncomingTransfers(recipient)).toHaveLength(1);
  });

  it("is refused for the sender's own address", async () => {
    const { owner, offerProject } = await createBoard(app);

    expect((await offerProject(owner.email)).statusCode).toBe(400);
  });

  it('is refused after 20 in an hour', async () => {
    const { offerProject } = await createBoard(app);
    for (let count = 0; count < 20; count += 1) await offerProject(createEmail());

    expect((await offerProject(createEmail())).statusCode).toBe(429);
  });

  it('replaces an earlier offer of the project', async () => {
    const { recipient, offerProject, answerOffer } = await createOffer();

    await offerProject(createEmail());

    expect(await answerOffer(recipient, 'accept')).toBe(404);
  });

  it('ends when the project is purged', async () => {
    const { owner, recipient, projectId } = await createOffer();

    await owner.pushMutations([
      createMutation('project', {}, { entityId: projectId, operation: 'purge' }),
    ]);

    expect((await owner.sendRequest('GET', '/transfers')).json().outgoing).toEqual([]);
    expect(await listIncomingTransfers(recipient)).toEqual([]);
  });
});

const withdrawals: Record<string, (offer: TestOffer) => Promise<unknown>> = {
  'the sender cancels': ({ owner, answerOffer }) => answerOffer(owner, 'cancel'),
  'the recipient declines': ({ recipient, answerOffer }) => answerOffer(recipient, 'decline'),
  'the project is trashed': ({ owner, projectId }) =>
    owner.saveEntity('project', { id: projectId, deletedAt: NOW }),
  "the recipient's account is being deleted": ({ recipient }) =>
    deleteTransfersOfAccount(app.appContext, recipient),
};

describe.each(Object.entries(withdrawals))('when %s', (_name, withdrawOffer) => {
  it('the offer cannot be accepted', async () => {
    const offer = await createOffer();

    await withdrawOffer(offer);

    expect(await offer.answerOffer(offer.recipient, 'accept')).toBe(404);
  });

  it("the sender's project is no longer pending", async () => {
    const offer = await createOffer();

    await withdrawOffer(offer);

    expect(await offer.owner.pullEntities('project')).toMatchObject([{ pendingTransferTo: null }]);
  });

  it("the recipient's devices are notified", async () => {
    const offer = await createOffer();
    const emitEvent = vi.spyOn(app.appContext.events, 'emitTransfersChanged').mockClear();

    await withdrawOffer(offer);

    expect(emitEvent).toHaveBeenCalledWith(offer.recipient.id);
  });
});

describe('answering an offer', () => {
  it('creates one project when it is accepted twice at once', async () => {
    const { recipient, answerOffer } = await createOffer();

    const statuses = await Promise.all([
      answerOffer(recipient, 'accept'),
      answerOffer(recipient, 'accept'),
    ]);

    expect(statuses.sort()).toEqual([200, 404]);
    expect(await countProjects(recipient)).toBe(1);
  });

  it('lets exactly one of a racing accept and cancel succeed', { repeats: 5 }, async () => {
    const { owner, recipient, answerOffer } = await createOffer();

    const statuses = await Promise.all([
      answerOffer(recipient, 'accept'),
      answerOffer(owner, 'cancel'),
    ]);

    const projectCounts = [await countProjects(recipient), await countProjects(owner)];
    expect([
      { statuses: [200, 404], projectCounts: [1, 0] },
      { statuses: [404, 204], projectCounts: [0, 1] },
    ]).toContainEqual({ statuses, projectCounts });
  });

  it.each(['accept', 'decline', 'cancel'])('refuses %s from a third account', async (action) => {
    const { recipient, answerOffer } = await createOffer();

    expect(await answerOffer(await createTestAccount(app), action)).toBe(404);
    expect(await listIncomingTransfers(recipient)).toHaveLength(1);
  });

  it('refuses accept from the sender', async () => {
    const { owner, answerOffer } = await createOffer();

    expect(await answerOffer(owner, 'accept')).toBe(404);
  });
});
