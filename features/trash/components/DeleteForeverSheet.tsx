import type { ReactElement } from 'react';
import type { TrashEntry } from '@/repositories/trash';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import { useAccountSession } from '@/services/session/SessionContext';
import { deleteForever } from '@/services/trash/purgeTrash';
import type { SheetVisibility } from '@/shared/components/BottomSheet';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { showErrorToast, showToast } from '@/shared/utils/toast';

const CONTENT_DESCRIPTIONS: Record<TrashEntry['entityType'], string> = {
  item: '',
  page: '',
  folder: ' and the projects in it',
  project: ' and all its sheets',
  sheet: ' and the notes on it',
};

function describeDeletion(entries: TrashEntry[]): string {
  const [entry] = entries;
  const subject =
    entry && entries.length === 1
      ? `“${entry.title}”${CONTENT_DESCRIPTIONS[entry.entityType]}`
      : `All ${entries.length} things in Trash`;
  return `${subject} will be deleted from all your devices. This can't be undone.`;
}

export function DeleteForeverSheet({
  entries,
  ...visibility
}: SheetVisibility & { entries: TrashEntry[] }): ReactElement {
  const session = useAccountSession();
  const { crashReporter } = usePlatform();

  async function deleteEntries(): Promise<void> {
    try {
      await deleteForever(session, entries);
      showToast('Deleted forever');
    } catch (error) {
      showErrorToast("Couldn't finish deleting. Try again.");
      crashReporter.reportError(error);
    }
  }

  return (
    <ConfirmSheet
      {...visibility}
      title={entries.length === 1 ? 'Delete forever?' : 'Empty Trash?'}
      message={describeDeletion(entries)}
      confirmLabel="Delete forever"
      onConfirm={deleteEntries}
    />
  );
}
