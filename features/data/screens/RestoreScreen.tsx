import type { ReactElement } from 'react';
import { hasEveryPart } from '@/services/backup/inspectBackup';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { RestorePreviewStep } from '../components/RestorePreviewStep';
import { RestoreReportStep } from '../components/RestoreReportStep';
import { StepLayout } from '../components/StepLayout';
import { TaskScreen } from '../components/TaskScreen';
import { useDataTask } from '../hooks/useDataTask';
import { useRestore } from '../hooks/useRestore';

export function RestoreScreen(): ReactElement {
  const task = useDataTask();
  const { parts, result, chooseFiles, startRestore } = useRestore(task);

  return (
    <TaskScreen title="Restore" task={task}>
      {!parts && (
        <StepLayout
          icon="rotate-ccw"
          title="Bring a backup back"
          message="Choose a Dayleaf backup of this account or any other."
          actions={<Button label="Choose a backup" size="large" onPress={chooseFiles} />}
        >
          <ListRow
            icon="plus-circle"
            title="What's missing comes back"
            subtitle="Even what you deleted forever"
          />
          <ListRow
            icon="shield"
            title="Newer edits are safe"
            subtitle="Nothing you've changed since is overwritten"
          />
          <ListRow
            icon="copy"
            title="Parts go in any order"
            subtitle="Choose them all at once, or one at a time"
          />
        </StepLayout>
      )}
      {parts && !result && (
        <RestorePreviewStep
          parts={parts}
          onRestore={() => startRestore(parts)}
          onChooseFiles={chooseFiles}
        />
      )}
      {parts && result && (
        <RestoreReportStep
          result={result}
          hasMoreParts={!hasEveryPart(parts)}
          onChooseFiles={chooseFiles}
        />
      )}
    </TaskScreen>
  );
}
