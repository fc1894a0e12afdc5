export interface PickedFile {
  fileName: string;
  contentType: string;
  /** Known before the file is read, so that an oversized one is refused at once. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface SharedFile {
  fileName: string;
  contentType: string;
  bytes: Uint8Array;
}

/** Each `path` is relative to the app's private document directory. */
export interface FileAccess {
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  readFile(path: string): Promise<Uint8Array>;
  getFileUri(path: string): Promise<string>;
  /** Does nothing when `path` does not exist, as does `deleteDirectory`. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  /** Opens the system's document picker. Resolves to no files when the user cancels. */
  pickFiles(options: { contentTypes: string[]; allowsMultiple?: boolean }): Promise<PickedFile[]>;
  /** Opens the system's share sheet, and resolves when it closes. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that sharing and picking files or photos have left in the cache. */
  deleteTemporaryFiles(): Promise<void>;
}
