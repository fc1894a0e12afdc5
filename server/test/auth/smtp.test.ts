import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, it } from 'vitest';
import { createLogger } from '../../src/logger';
import { createSmtpMailer } from '../../src/mailer';
import { createTestApp } from '../helpers/test-app';

const receivedMessages = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('refused') ? new Error('No such mailbox') : null),
  onData: async (stream, { envelope }, done) => {
    receivedMessages.push({
      from: envelope.mailFrom.address,
      to: envelope.rcptTo[0].address,
      source: await text(stream),
    });
    done();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

const mailer = createSmtpMailer({
  SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
  MAIL_FROM: 'Dayleaf <hello@dayleaf.example>',
});
const { app } = await createTestApp({ dependencies: { mailer, logger: createLogger('silent') } });
const postJson = (url, payload) => app.inject({ method: 'POST', url, payload });

it('signs in with the code that arrives over SMTP', async () => {
  await postJson('/auth/codes', { email: 'mina@example.com' });
  const [message] = receivedMessages;
  const [, code] = /Subject: (\d{6})/.exec(message.source);

  const response = await postJson('/auth/sessions', { email: message.to, code });

  expect(message.from).toBe('hello@dayleaf.example');
  expect(response.json().account.email).toBe('mina@example.com');
});

it('answers 503 when the SMTP server refuses the message', async () => {
  expect((await postJson('/auth/codes', { email: 'refused@example.com' })).statusCode).toBe(503);
});
