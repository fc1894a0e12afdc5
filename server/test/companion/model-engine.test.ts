import Fastify from 'fastify';
import { afterAll, expect, it, vi } from 'vitest';
import { createTestAccount } from '../helpers/test-app';
import { createTextPdf } from './files';
import { askCompanion, createListeningApp, uploadFile } from './requests';

const generateContent = vi.fn<(request: { body: unknown; authorization?: string }) => string>();
const modelServer = Fastify().post('/v1/chat/completions', ({ body, headers }) => ({
  choices: [
    { message: { content: generateContent({ body, authorization: headers.authorization }) } },
  ],
}));
const modelOrigin = await modelServer.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => modelServer.close());

const app = await createListeningApp({
  environment: {
    COMPANION_MODEL_URL: `${modelOrigin}/v1`,
    COMPANION_MODEL_NAME: 'test-model',
    COMPANION_MODEL_API_KEY: 'test-key',
  },
});
const account = await createTestAccount(app);
const itemId = await account.saveEntity('item', { type: 'todo', title: 'Renew passport' });

function mockActions(...actions: object[]) {
  generateContent.mockReturnValue(JSON.stringify({ reply: 'Hello from the model.', actions }));
}

it('sends the configured model name and key', async () => {
  mockActions();

  await askCompanion(account, 'Hello');

  expect(generateContent.mock.lastCall).toMatchObject([
    { authorization: 'Bearer test-key', body: { model: 'test-model' } },
  ]);
});

it("shows the model's reply when it proposes nothing", async () => {
  mockActions();

  expect(await askCompanion(account, 'Hello')).toMatchObject({
    replyText: 'Hello from the model.',
    resultCards: [],
  });
});

it('turns a create action into a card', async () => {
  mockActions({
    kind: 'create',
    type: 'reminder',
    title: 'Pay rent',
    date: '2027-01-11',
    time: '09:00',
  });

  const request = await askCompanion(account, 'Rent, Monday at nine');

  expect(request.resultCards).toMatchObject([
    { kind: 'createItem', item: { title: 'Pay rent', dueDate: '2027-01-11', dueTime: '09:00' } },
  ]);
});

it('only proposes a deletion that the model asks for', async () => {
  mockActions({ kind: 'change', target: 'passport', change: { action: 'delete' } });

  const request = await askCompanion(account, 'Drop the passport thing');

  expect(request.resultCards).toMatchObject([
    { item: { id: itemId }, change: { action: 'delete' } },
  ]);
  expect(await account.pullEntities('item')).toMatchObject([{ deletedAt: null }]);
});

it('replaces an invalid action with a notice', async () => {
  mockActions({ kind: 'create', type: 'todo', title: 'Party', date: '2027-02-30' });

  const request = await askCompanion(account, 'Party');

  expect(request.resultCards).toMatchObject([{ kind: 'notice' }]);
});

it('sends the text of an attachment', async () => {
  mockActions();
  const text = 'The boiler service is booked for the spring';
  const attachments = [await uploadFile(account, 'application/pdf', createTextPdf([text]))];

  await askCompanion(account, 'Read this', { attachments });

  expect(JSON.stringify(generateContent.mock.lastCall)).toContain(text);
});

it('fails the request when the reply is not JSON', async () => {
  generateContent.mockReturnValue('Sure, all done!');

  expect(await askCompanion(account, 'Hello')).toMatchObject({ state: 'failed' });
});

it('fails the request when the endpoint returns an error', async () => {
  generateContent.mockImplementation(() => {
    throw new Error('model overloaded');
  });

  expect(await askCompanion(account, 'Hello')).toMatchObject({ state: 'failed' });
});
