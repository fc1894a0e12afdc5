import type { CalendarDate } from '@dayleaf/core';
import { useState } from 'react';
import { createBackupParts, type BackupPart } from '@/services/backup/createBackupParts';
import { usePreference } from '@/services/hooks/usePreference';
import { useAccountSession } from '@/services/session/SessionContext';
import { useToday } from '@/shared/hooks/useToday';
import type { DataTask } from './useDataTask';
import { useSyncAttempt } from './useSyncAttempt';

export const LAST_BACKUP_DATE_KEY = 'lastBackupDate';

export interface ReadyPart extends BackupPart {
  /** The share sheet doesn't say whether the user saved the file, so a part can be shared again. */
  wasShared: boolean;
  laterParts: AsyncGenerator<BackupPart, void>;
}

interface BackupFlow {
  part: ReadyPart | null;
  /** Prepares the part that follows `part`, or the first. */
  prepareNextPart(): Promise<void>;
  sharePart(part: ReadyPart): Promise<void>;
}

const PREPARE_MESSAGES = {
  label: 'Packing your notebook',
  failureMessage: "Couldn't make the backup. Check that your phone has free space, then try again.",
};
const SHARE_MESSAGES = {
  failureMessage: "Couldn't save the file. Check that your phone has free space, then try again.",
};

export function useBackup({ runTask, reportProgress }: DataTask): BackupFlow {
  const session = useAccountSession();
  const { today } = useToday();
  const attemptSync = useSyncAttempt();
  const lastBackupDate = usePreference<CalendarDate | null>(LAST_BACKUP_DATE_KEY, null);
  const [part, setPart] = useState<ReadyPart | null>(null);

  async function prepareNextPart(): Promise<void> {
    const isFirstPart = part === null;
    const laterParts = part?.laterParts ?? createBackupParts(session, { today, reportProgress });
    await runTask(PREPARE_MESSAGES, async () => {
      setPart(null);
      if (isFirstPart) await attemptSync();
      const { value: nextPart } = await laterParts.next();
      if (nextPart) setPart({ ...nextPart, wasShared: false, laterParts });
    });
  }

  async function sharePart(readyPart: ReadyPart): Promise<void> {
    await runTask(SHARE_MESSAGES, async () => {
      await session.files.shareFile(readyPart.file);
      setPart({ ...readyPart, wasShared: true });
      if (readyPart.isLastPart) lastBackupDate.setValue(today);
    });
  }

  return { part, prepareNextPart, sharePart };
}
