import type { DownloadAttachmentData, UploadAttachmentData } from '@/shared/api/generated';
import { authenticateRequest, FakeHttpError, type FakeRoute } from './fakeState';

const uploadAttachment: FakeRoute<UploadAttachmentData> = {
  method: 'put',
  url: '/attachments/{id}',
  handleRequest: (request) => {
    authenticateRequest(request).attachments.set(String(request.path.id), {
      contentType: request.contentType,
      data: request.body,
    });
    return { status: 204 };
  },
};

const downloadAttachment: FakeRoute<DownloadAttachmentData> = {
  method: 'get',
  url: '/attachments/{id}',
  handleRequest: (request) => {
    const attachment = authenticateRequest(request).attachments.get(String(request.path.id));
    if (!attachment) throw new FakeHttpError(404);
    return attachment;
  },
};

export const attachmentRoutes: FakeRoute[] = [uploadAttachment, downloadAttachment];
