import { createId } from '@dayleaf/core';
import { screen } from '@testing-library/react-native';
import { renderScreen } from '@/dev/testing/renderScreen';
import { uploadAttachment } from '@/shared/api/generated';
import { AttachmentImage } from '../components/AttachmentImage';

it('shows the photo by itself once its upload reaches the server', async () => {
  const attachmentId = createId();
  const { session } = await renderScreen(() => (
    <AttachmentImage attachmentId={attachmentId} label="Sunset" />
  ));
  await screen.findByRole('img', { name: 'Sunset, not downloaded yet' });

  await uploadAttachment({
    client: session.apiClient,
    path: { id: attachmentId },
    body: new Uint8Array([0xff, 0xd8]),
    bodySerializer: null,
    headers: { 'Content-Type': 'image/jpeg' },
  });

  expect(await screen.findByRole('img', { name: 'Sunset' })).toBeOnTheScreen();
});
