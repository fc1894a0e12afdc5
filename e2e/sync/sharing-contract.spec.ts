import { createId } from '@dayleaf/core';
import { expect, test } from '@playwright/test';
import {
  acceptTransfer,
  cancelTransfer,
  declineTransfer,
  getPublication,
  getPublicBoard,
  listTransfers,
  offerTransfer,
  publishProject,
  pullChanges,
  pushMutations,
  unpublishProject,
} from '@/shared/api/generated';
import { describeApiContract } from '../support/apiContract';

async function pullProject(client) {
  return (await pullChanges({ client, query: { cursor: 0 } })).data.changes[0].entity;
}

describeApiContract(({ createClient, signIn }) => {
  /** Returns the options of its owner's requests for a new project. */
  async function createProject() {
    const { client } = await signIn();
    const entityId = createId();
    const updatedAt = new Date().toISOString();
    const changedFields = { title: 'Lisbon' };
    const mutation = { id: createId(), entityType: 'project', entityId, updatedAt, changedFields };
    await pushMutations({
      client,
      body: { deviceId: 'phone', clientTimestamp: updatedAt, mutations: [mutation] },
    });
    return { client, path: { id: entityId } };
  }

  async function createOffer() {
    const project = await createProject();
    const { client: recipient, account } = await signIn();
    const { data } = await offerTransfer({ ...project, body: { email: account.email } });
    return { sender: project.client, recipient, path: { id: data.id } };
  }

  function requestBoard(slug: string) {
    return getPublicBoard({ client: createClient(), path: { slug } });
  }

  test('a published board is read without a session', async () => {
    const { data } = await publishProject(await createProject());

    expect((await requestBoard(data.shareSlug)).data).toEqual({ title: 'Lisbon', sheets: [] });
  });

  test('the owner reads the same link again', async () => {
    const project = await createProject();

    const { data } = await publishProject(project);

    expect((await getPublication(project)).data).toEqual(data);
  });

  test('an unpublished slug gets 404', async () => {
    const project = await createProject();
    const { data } = await publishProject(project);

    await unpublishProject(project);

    await expect(requestBoard(data.shareSlug)).rejects.toMatchObject({ response: { status: 404 } });
  });

  test('an offer is listed for both accounts', async () => {
    const { sender, recipient, path } = await createOffer();

    expect((await listTransfers({ client: sender })).data.outgoing).toMatchObject([path]);
    expect((await listTransfers({ client: recipient })).data.incoming).toMatchObject([
      { id: path.id, project: { title: 'Lisbon', sheetCount: 0, itemCount: 0 } },
    ]);
  });

  test('accepting moves the project', async () => {
    const { sender, recipient, path } = await createOffer();

    const { data } = await acceptTransfer({ client: recipient, path });

    expect(await pullProject(recipient)).toMatchObject({ id: data.projectId, title: 'Lisbon' });
    expect(await pullProject(sender)).toBeNull();
  });

  test('declining clears pendingTransferTo', async () => {
    const { sender, recipient, path } = await createOffer();

    await declineTransfer({ client: recipient, path });

    expect(await pullProject(sender)).toMatchObject({ pendingTransferTo: null });
  });

  test('accepting a cancelled offer gets 404', async () => {
    const { sender, recipient, path } = await createOffer();

    await cancelTransfer({ client: sender, path });

    await expect(acceptTransfer({ client: recipient, path })).rejects.toMatchObject({
      response: { status: 404 },
    });
  });
});
