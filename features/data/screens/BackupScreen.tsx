import type { ReactElement } from 'react';
import { useIsOffline } from '@/services/hooks/useIsOffline';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { BackupPartStep } from '../components/BackupPartStep';
import { StepBanner, StepLayout } from '../components/StepLayout';
import { TaskScreen } from '../components/TaskScreen';
import { useBackup } from '../hooks/useBackup';
import { useDataTask } from '../hooks/useDataTask';

export function BackupScreen(): ReactElement {
  const task = useDataTask();
  const isOffline = useIsOffline();
  const { part, prepareNextPart, sharePart } = useBackup(task);

  return (
    <TaskScreen title="Back up" task={task}>
      {isOffline && !part && (
        <StepBanner
          icon="wifi-off"
          message="You're offline, so the backup will hold only what is on this phone."
        />
      )}
      {part ? (
        <BackupPartStep part={part} onShare={() => sharePart(part)} onContinue={prepareNextPart} />
      ) : (
        <StepLayout
          icon="archive"
          title="A copy that's yours to keep"
          message="A ZIP file of your whole notebook, which any Dayleaf account can restore."
          actions={<Button label="Create backup" size="large" onPress={prepareNextPart} />}
        >
          <ListRow
            icon="layers"
            title="Everything you've written"
            subtitle="Items, boards, pages, records, days and Trash"
          />
          <ListRow icon="image" title="Photos and drawings" subtitle="As ordinary image files" />
          <ListRow
            icon="file-text"
            title="Readable without Dayleaf"
            subtitle="Memos and pages as Markdown, records as CSV"
          />
        </StepLayout>
      )}
    </TaskScreen>
  );
}
