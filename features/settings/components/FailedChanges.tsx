import { formatCount } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { listAttachments } from '@/repositories/attachments';
import { useCommand } from '@/services/hooks/useCommand';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import {
  dismissFailedChange,
  listFailedChanges,
  retryRejectedChanges,
} from '@/services/sync/failedMutations';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { describeFailedChange } from '../utils/describeFailedChange';

/** Lists the edits and files that the server did not take, with the reason for each. */
export function FailedChanges(): ReactElement | null {
  const runCommand = useCommand();
  const { data: changes = [] } = useLocalQuery({
    queryKey: ['failedChanges'],
    topics: ['outbox'],
    load: listFailedChanges,
  });
  const { data: files = [] } = useLocalQuery({
    queryKey: ['rejectedAttachments'],
    topics: ['attachment'],
    load: (database) => listAttachments(database, 'rejected'),
  });
  if (changes.length === 0 && files.length === 0) return null;
  const canRetry =
    files.length > 0 || changes.some(({ mutation }) => mutation.state === 'rejected');

  return (
    <>
      <SectionLabel label="Not synced" />
      {changes.map((change) => {
        const { id, state } = change.mutation;
        const { title, reason } = describeFailedChange(change);
        const dismissButton = (
          <IconButton
            icon="x"
            label={`Dismiss ${title}`}
            variant="plain"
            onPress={() => runCommand((database) => dismissFailedChange(database, id))}
          />
        );
        return (
          <ListRow
            key={id}
            icon="alert-triangle"
            title={title}
            subtitle={reason}
            trailing={state === 'purged' && dismissButton}
          />
        );
      })}
      {files.length > 0 && (
        <ListRow
          icon="alert-triangle"
          title={formatCount(files.length, 'photo or file', 'photos and files')}
          subtitle="Your account's storage is full. Delete some photos and empty Trash to make room."
        />
      )}
      {canRetry && (
        <ListRow
          icon="refresh-cw"
          color="accent"
          title="Try again"
          onPress={() => runCommand(retryRejectedChanges)}
        />
      )}
    </>
  );
}
