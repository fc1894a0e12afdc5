import { MAX_ATTACHMENT_BYTES } from '@dayleaf/core';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { listAttachments } from '@/repositories/attachments';
import { addAttachment, readAttachment } from '../attachmentStore';

const PHOTO = { contentType: 'image/jpeg', bytes: new Uint8Array([1, 2, 3]) };

it('refuses a file over 10 MB before storing it', async () => {
  const { signIn, files } = createTestDevice();
  const oversizedPhoto = { ...PHOTO, bytes: new Uint8Array(MAX_ATTACHMENT_BYTES + 1) };

  await expect(addAttachment(await signIn(), oversizedPhoto)).rejects.toThrow('over 10 MB');
  expect(files.bytesByPath.size).toBe(0);
});

it('uploads in a new session what was added offline', async () => {
  const { signIn, fakeApi } = createTestDevice();
  fakeApi.switches.isFailing = true;
  const offlineSession = await signIn('mina@example.com');
  const attachmentId = await addAttachment(offlineSession, PHOTO);
  offlineSession.stopSession();
  fakeApi.switches.isFailing = false;

  await (await signIn('mina@example.com')).uploadLoop.runNow();

  expect([...fakeApi.state.accountsByEmail.get('mina@example.com').attachments.keys()]).toEqual([
    attachmentId,
  ]);
});

it('keeps a file that the server refuses', async () => {
  const { signIn, fakeApi } = createTestDevice();
  const session = await signIn();
  fakeApi.switches.refusalStatus = 413;
  const attachmentId = await addAttachment(session, PHOTO);

  await session.uploadLoop.runNow();

  expect(await listAttachments(session.database, 'rejected')).toMatchObject([{ id: attachmentId }]);
  expect(await readAttachment(session, attachmentId)).toEqual(PHOTO);
});
