/** Sixty code points take at most 240 bytes, which leaves room for a suffix in a 255-byte name. */
const MAX_BASE_NAME_LENGTH = 60;
const FALLBACK_BASE_NAME = 'Untitled';

/** Characters that a file system refuses or a URL misreads, and control and text-direction characters. */
const UNSAFE_CHARACTERS =
  /[<>:"/\\|?*#%\u0000-\u001f\u007f\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

function trimDotsAndSpaces(text: string): string {
  return text.replace(/^[. ]+|[. ]+$/g, '');
}

/** Returns a name without an extension that is valid on iOS, Android, macOS, Windows and Linux. */
export function toSafeBaseName(title: string): string {
  const safeText = trimDotsAndSpaces(
    title.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' '),
  );
  const baseName = trimDotsAndSpaces(Array.from(safeText).slice(0, MAX_BASE_NAME_LENGTH).join(''));
  return WINDOWS_DEVICE_NAME.test(baseName) ? `_${baseName}` : baseName || FALLBACK_BASE_NAME;
}

/** Returns a function that gives each title a safe file name, unique even where case is ignored. */
export function createFileNameAllocator(): (title: string, extension: string) => string {
  const usedNames = new Set<string>();
  const nextNumbersByName = new Map<string, number>();

  return function allocateFileName(title, extension) {
    const baseName = toSafeBaseName(title);
    let fileName = `${baseName}.${extension}`;
    const nameKey = fileName.toLowerCase();
    let nextNumber = nextNumbersByName.get(nameKey) ?? 2;
    while (usedNames.has(fileName.toLowerCase()))
      fileName = `${baseName} ${nextNumber++}.${extension}`;
    nextNumbersByName.set(nameKey, nextNumber);
    usedNames.add(fileName.toLowerCase());
    return fileName;
  };
}
