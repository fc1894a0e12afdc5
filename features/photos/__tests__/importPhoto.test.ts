import { MAX_ATTACHMENT_BYTES } from '@dayleaf/core';
import { ImageManipulator } from 'expo-image-manipulator';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { findAttachment } from '@/repositories/attachments';
import { importPhoto } from '../utils/importPhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const CAMERA_PHOTO = {
  uri: 'file:///photo.jpg',
  width: 6000,
  height: 8000,
  fileSize: 2 * MAX_ATTACHMENT_BYTES,
};

async function createFixture({ resizedByteCount = 1000 } = {}) {
  const jpeg = {
    width: 1536,
    height: 2048,
    base64: Buffer.alloc(resizedByteCount).toString('base64'),
  };
  const manipulator = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => ({ saveAsync: async () => jpeg, release: jest.fn() })),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(manipulator);
  const context = { database: await createTestDatabase(), files: { writeFile: jest.fn() } };
  return { context, manipulator };
}

it('stores a photo over 10 MB that fits once it is resized', async () => {
  const { context } = await createFixture({ resizedByteCount: 1000 });

  const { attachmentId } = await importPhoto(context, CAMERA_PHOTO);

  expect(await findAttachment(context.database, attachmentId)).toMatchObject({
    byteCount: 1000,
    uploadState: 'pending',
  });
});

it('resizes an upright photo by its height', async () => {
  const { context, manipulator } = await createFixture();

  await importPhoto(context, CAMERA_PHOTO);

  expect(manipulator.resize).toHaveBeenCalledWith({ height: 2048 });
});

it('refuses a photo that is still over 10 MB when resized', async () => {
  const { context } = await createFixture({ resizedByteCount: MAX_ATTACHMENT_BYTES + 1 });

  await expect(importPhoto(context, CAMERA_PHOTO)).rejects.toThrow('over 10 MB');
});

it('refuses a file that is no picture', async () => {
  const { context, manipulator } = await createFixture();
  manipulator.renderAsync.mockRejectedValue(new Error('Decoding failed'));

  await expect(importPhoto(context, CAMERA_PHOTO)).rejects.toThrow("isn't a picture");
});
