import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileAccess } from '../files';

function writeBytes(file: File, bytes: Uint8Array): void {
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
}

async function deleteIfExists(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

export const nativeFiles: FileAccess = {
  writeFile: async (path, bytes) => writeBytes(new File(Paths.document, path), bytes),
  readFile: (path) => new File(Paths.document, path).bytes(),
  getFileUri: async (path) => new File(Paths.document, path).uri,
  deleteFile: (path) => deleteIfExists(new File(Paths.document, path)),
  deleteDirectory: (path) => deleteIfExists(new Directory(Paths.document, path)),

  pickFiles: async ({ contentTypes, allowsMultiple = false }) => {
    const { assets } = await getDocumentAsync({
      type: contentTypes,
      multiple: allowsMultiple,
      copyToCacheDirectory: true,
    });
    return (assets ?? []).map(({ uri, name, mimeType }) => {
      const file = new File(uri);
      return {
        fileName: name,
        contentType: mimeType ?? file.type,
        byteCount: file.size,
        readBytes: () => file.bytes(),
        readText: () => file.text(),
      };
    });
  },

  // The file stays in the cache, because the receiving app may read it after the sheet has closed.
  shareFile: async ({ fileName, contentType, bytes }) => {
    const file = new File(Paths.cache, 'shared', fileName);
    writeBytes(file, bytes);
    await shareAsync(file.uri, { mimeType: contentType });
  },
};
