import { useState } from 'react';
import { inspectBackup, type InspectedPart } from '@/services/backup/inspectBackup';
import { restoreBackup, type RestoreResult } from '@/services/backup/restoreBackup';
import { useAccountSession } from '@/services/session/SessionContext';
import { PICKER_MESSAGES } from '../utils/wording';
import type { DataTask } from './useDataTask';
import { useSyncAttempt } from './useSyncAttempt';

interface RestoreFlow {
  parts: InspectedPart[] | null;
  result: RestoreResult | null;
  chooseFiles(): Promise<void>;
  startRestore(parts: InspectedPart[]): Promise<void>;
}

const ZIP_CONTENT_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];
const INSPECT_MESSAGES = {
  label: 'Checking the backup',
  failureMessage: "Couldn't read this backup. Save it to this phone, then choose it again.",
};
const RESTORE_MESSAGES = {
  label: 'Restoring',
  failureMessage:
    "Couldn't finish. Check that your phone has free space, then restore again to add the rest.",
  stopMessage: 'Restore stopped. Restore the backup again to add the rest.',
};

export function useRestore({ runTask, reportProgress }: DataTask): RestoreFlow {
  const session = useAccountSession();
  const attemptSync = useSyncAttempt();
  const [parts, setParts] = useState<InspectedPart[] | null>(null);
  const [result, setResult] = useState<RestoreResult | null>(null);

  async function chooseFiles(): Promise<void> {
    const pickedFiles = await runTask(PICKER_MESSAGES, () =>
      session.files.pickFiles({ contentTypes: ZIP_CONTENT_TYPES, allowsMultiple: true }),
    );
    if (!pickedFiles?.length) return;
    setResult(null);
    setParts(null);
    setParts(await runTask(INSPECT_MESSAGES, () => inspectBackup(pickedFiles, reportProgress)));
  }

  async function startRestore(chosenParts: InspectedPart[]): Promise<void> {
    await runTask(RESTORE_MESSAGES, async () => {
      await attemptSync();
      setResult(await restoreBackup(session, chosenParts, reportProgress));
    });
  }

  return { parts, result, chooseFiles, startRestore };
}
