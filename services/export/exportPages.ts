import { listAttachmentIds } from '@dayleaf/core';
import JSZip from 'jszip';
import { findAttachment } from '@/repositories/attachments';
import { findEntities } from '@/repositories/entities';
import { isOfflineError } from '@/services/api/apiErrors';
import {
  readAttachment,
  type AttachmentContent,
  type AttachmentContext,
} from '@/services/attachments/attachmentStore';
import type { SharedFile } from '@/services/platform/files';
import { getPageTitle } from '@/shared/utils/pageTitle';
import { toExportedImage } from './exportedImage';
import { createFileNameAllocator, toSafeBaseName } from './fileNames';
import { renderMarkdown } from './markdown';

/** Reading attachments fills this much of the progress bar, and writing the archive the rest. */
const ATTACHMENT_PROGRESS_SHARE = 0.8;

interface ExportOptions {
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

export interface PageExport {
  file: SharedFile;
  /** The number of photos and drawings that could not be read. The Markdown marks where each belongs. */
  missingCount: number;
}

/** Once the server is unreachable, the reader tries only local files, so that timeouts don't add up. */
export function createAttachmentReader(
  context: AttachmentContext,
): (attachmentId: string) => Promise<AttachmentContent | null> {
  let isOffline = false;
  return async (attachmentId) => {
    if (isOffline && !(await findAttachment(context.database, attachmentId))) return null;
    return readAttachment(context, attachmentId).catch((error: unknown) => {
      isOffline ||= isOfflineError(error);
      return null;
    });
  };
}

/** Returns the path in `archive` of each attachment that was added. */
async function addImages(
  context: AttachmentContext,
  archive: JSZip,
  attachmentIds: string[],
  { onProgress, signal }: ExportOptions,
): Promise<Map<string, string>> {
  const readContent = createAttachmentReader(context);
  const pathsById = new Map<string, string>();
  const countsByKind = { photo: 0, drawing: 0 };
  for (const [index, attachmentId] of attachmentIds.entries()) {
    if (signal?.aborted) throw new Error('The export was aborted through signal');
    const content = await readContent(attachmentId);
    const image = content && toExportedImage(content);
    if (image) {
      countsByKind[image.kind] += 1;
      const path = `${image.kind}s/${image.kind}-${countsByKind[image.kind]}.${image.extension}`;
      archive.file(path, image.bytes);
      pathsById.set(attachmentId, path);
    }
    onProgress?.((ATTACHMENT_PROGRESS_SHARE * (index + 1)) / attachmentIds.length);
  }
  return pathsById;
}

/** Builds a ZIP with one Markdown file per page, downloading the images that are not on the device. */
export async function exportPages(
  context: AttachmentContext,
  pageIds: string[],
  options: ExportOptions = {},
): Promise<PageExport> {
  const pages = await findEntities(context.database, 'page', pageIds);
  pages.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  const attachmentIds = [...new Set(pages.flatMap((page) => listAttachmentIds(page.content)))];
  const archive = new JSZip();
  const pathsById = await addImages(context, archive, attachmentIds, options);

  const allocateFileName = createFileNameAllocator();
  for (const { title, content } of pages) {
    const markdown = renderMarkdown(title, content, (id) => pathsById.get(id) ?? null);
    const fileName = allocateFileName(getPageTitle(title, content), 'md');
    archive.file(fileName, markdown, { compression: 'DEFLATE' });
  }

  const bytes = await archive.generateAsync({ type: 'uint8array' }, ({ percent }) =>
    options.onProgress?.(
      ATTACHMENT_PROGRESS_SHARE + ((1 - ATTACHMENT_PROGRESS_SHARE) * Math.round(percent)) / 100,
    ),
  );
  const archiveTitle = (pages.length === 1 && pages[0]?.title) || 'Dayleaf pages';
  return {
    file: {
      fileName: `${toSafeBaseName(archiveTitle)}.zip`,
      contentType: 'application/zip',
      bytes,
    },
    missingCount: attachmentIds.length - pathsById.size,
  };
}
