import { useState } from 'react';
import { parseImportFile } from '@/services/import/parseImportFile';
import { readImportText } from '@/services/import/readImportText';
import { countImportedItems, saveImport, type ImportResult } from '@/services/import/saveImport';
import type { ParsedImport } from '@/services/import/types';
import type { PickedFile } from '@/services/platform/files';
import { useAccountSession } from '@/services/session/SessionContext';
import { useToday } from '@/shared/hooks/useToday';
import { PICKER_MESSAGES } from '../utils/wording';
import type { DataTask } from './useDataTask';

export interface ImportPreview {
  fileName: string;
  content: ParsedImport;
  /** How many of the file's items an earlier import has added. */
  importedCount: number;
}

interface ImportFlow {
  preview: ImportPreview | null;
  result: ImportResult | null;
  chooseFile(): Promise<void>;
  startImport(content: ParsedImport): Promise<void>;
}

const READ_MESSAGES = {
  label: 'Reading the file',
  failureMessage: "Couldn't read this file. Save it to this phone, then choose it again.",
};
const SAVE_MESSAGES = {
  label: 'Importing',
  failureMessage:
    "Couldn't finish. Check that your phone has free space, then import again to add the rest.",
  stopMessage: 'Import stopped. Import the file again to add the rest.',
};

export function useImport({ runTask, reportProgress }: DataTask): ImportFlow {
  const { database, files } = useAccountSession();
  const { timeZone } = useToday();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);

  async function readPreview(file: PickedFile): Promise<ImportPreview> {
    await reportProgress(0);
    const { fileName } = file;
    const content = parseImportFile({
      fileName,
      text: await readImportText(file),
      timeZone,
      referenceTime: new Date(),
    });
    return {
      fileName,
      content,
      importedCount: await countImportedItems(database, content.items, reportProgress),
    };
  }

  async function chooseFile(): Promise<void> {
    // Providers disagree on the content types of CSV and calendar files, so none is filtered out.
    const [file] =
      (await runTask(PICKER_MESSAGES, () => files.pickFiles({ contentTypes: ['*/*'] }))) ?? [];
    if (!file) return;
    setResult(null);
    setPreview(null);
    setPreview(await runTask(READ_MESSAGES, () => readPreview(file)));
  }

  async function startImport(content: ParsedImport): Promise<void> {
    setResult(await runTask(SAVE_MESSAGES, () => saveImport(database, content, reportProgress)));
  }

  return { preview, result, chooseFile, startImport };
}
