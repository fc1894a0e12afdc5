import { getDocumentAsync } from 'expo-document-picker';
import type { FileAccess } from '@/services/platform/files';

// Cache Storage stands in for the document directory, and a download for the share sheet.
const openCache = (): Promise<Cache> => caches.open('files');

async function readBlob(path: string): Promise<Blob> {
  const response = await (await openCache()).match(`/${path}`);
  if (!response) throw new Error(`No file at path ${path}`);
  return response.blob();
}

export const browserFiles: FileAccess = {
  writeFile: async (path, bytes) =>
    (await openCache()).put(`/${path}`, new Response(new Uint8Array(bytes))),
  readFile: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
  getFileUri: async (path) => URL.createObjectURL(await readBlob(path)),
  deleteFile: async (path) => {
    await (await openCache()).delete(`/${path}`);
  },
  deleteDirectory: async (path) => {
    const cache = await openCache();
    const requests = (await cache.keys()).filter((request) =>
      new URL(request.url).pathname.startsWith(`/${path}/`),
    );
    await Promise.all(requests.map((request) => cache.delete(request)));
  },
  pickFiles: async ({ contentTypes, allowsMultiple }) => {
    const { output } = await getDocumentAsync({
      type: contentTypes,
      multiple: allowsMultiple,
      base64: false,
    });
    return Array.from(output ?? [], (file) => ({
      fileName: file.name,
      contentType: file.type,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    }));
  },
  shareFile: async ({ fileName, contentType, bytes }) => {
    const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: contentType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  // A browser keeps no copy of a picked or downloaded file.
  deleteTemporaryFiles: async () => undefined,
};
