import type { FileAccess, PickedFile, SharedFile } from '@/services/platform/files';
import type { SecureStorage } from '@/services/platform/secureStorage';

export interface MemoryFiles extends FileAccess {
  bytesByPath: Map<string, Uint8Array>;
  /** The next `pickFiles` call takes these. */
  filesToPick: PickedFile[];
  sharedFiles: SharedFile[];
}

export function createMemoryFiles(): MemoryFiles {
  const bytesByPath = new Map<string, Uint8Array>();
  const filesToPick: PickedFile[] = [];
  const sharedFiles: SharedFile[] = [];
  return {
    bytesByPath,
    filesToPick,
    sharedFiles,
    writeFile: async (path, bytes) => void bytesByPath.set(path, bytes),
    readFile: async (path) =>
      bytesByPath.get(path) ?? Promise.reject(new Error(`No file at path ${path}`)),
    getFileUri: async (path) => `file:///${path}`,
    deleteFile: async (path) => void bytesByPath.delete(path),
    deleteDirectory: async (directoryPath) => {
      for (const path of bytesByPath.keys())
        if (path.startsWith(`${directoryPath}/`)) bytesByPath.delete(path);
    },
    pickFiles: async () => filesToPick.splice(0),
    shareFile: async (file) => void sharedFiles.push(file),
    deleteTemporaryFiles: async () => void sharedFiles.splice(0),
  };
}

export function createMemorySecureStorage(): SecureStorage {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    deleteItem: async (key) => void valuesByKey.delete(key),
  };
}
