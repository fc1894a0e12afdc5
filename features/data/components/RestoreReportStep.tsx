import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { RestoreResult } from '@/services/backup/restoreBackup';
import { Button } from '@/shared/components/Button';
import { CountRows } from './CountRows';
import { StepLayout } from './StepLayout';

interface RestoreReportStepProps {
  result: RestoreResult;
  hasMoreParts: boolean;
  onChooseFiles(): void;
}

export function RestoreReportStep({
  result,
  hasMoreParts,
  onChooseFiles,
}: RestoreReportStepProps): ReactElement {
  const navigation = useNavigation();
  const { added, updated, unchanged, kept, skipped } = result.rowCounts;
  const hasChanges = added + updated + result.addedAttachmentCount > 0;

  return (
    <StepLayout
      icon="check"
      title={hasChanges ? 'Backup restored' : 'Nothing to bring back'}
      message={
        hasChanges
          ? 'It syncs to your other devices from here.'
          : 'Your notebook is as new as this backup, or newer.'
      }
      actions={
        <>
          <Button label="Done" size="large" onPress={navigation.goBack} />
          {hasMoreParts && (
            <Button label="Restore another part" variant="plain" onPress={onChooseFiles} />
          )}
        </>
      }
    >
      <CountRows
        rows={[
          { icon: 'plus-circle', title: 'Brought back', count: added },
          { icon: 'image', title: 'Photos and files', count: result.addedAttachmentCount },
          {
            icon: 'refresh-cw',
            title: 'Updated',
            subtitle: 'The backup had a newer version',
            count: updated,
          },
          {
            icon: 'shield',
            title: 'Left as they are',
            subtitle: 'Edited or deleted since the backup',
            count: kept,
          },
          { icon: 'check', title: 'Already here', count: unchanged },
          {
            icon: 'alert-triangle',
            title: 'Left out',
            subtitle: 'Unreadable, or on a sheet that is full',
            count: skipped,
          },
        ]}
      />
    </StepLayout>
  );
}
