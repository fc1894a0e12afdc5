import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileAccess } from '../files';

const SHARE_DIRECTORY_NAME = 'shared';

/** The last three are where Expo's modules of those names write, inside the cache directory. */
const TEMPORARY_DIRECTORY_NAMES = [
  SHARE_DIRECTORY_NAME,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
];

/** expo-file-system does not escape all of these, and Android's java.net.URI throws on them. */
const INVALID_URI_CHARACTERS = /[[\]{}^`|]/g;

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
      };
    });
  },

  // The file stays in the cache, because the receiving app may read it after the sheet has closed.
  shareFile: async ({ fileName, contentType, bytes }) => {
    const file = new File(
      Paths.cache,
      SHARE_DIRECTORY_NAME,
      fileName.replace(INVALID_URI_CHARACTERS, '_'),
    );
    writeBytes(file, bytes);
    await shareAsync(file.uri, { mimeType: contentType });
  },
  deleteTemporaryFiles: async () => {
    for (const name of TEMPORARY_DIRECTORY_NAMES)
      await deleteIfExists(new Directory(Paths.cache, name));
  },
};
