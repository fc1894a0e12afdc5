import { formatCount } from '@dayleaf/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import type { ReadyPart } from '../hooks/useBackup';
import { formatFileSize } from '@/shared/utils/formatNumber';
import { StepBanner, StepLayout } from './StepLayout';

interface BackupPartStepProps {
  part: ReadyPart;
  onShare(): void;
  onContinue(): void;
}

function getMessage({ partNumber, isLastPart }: ReadyPart): string {
  if (!isLastPart)
    return 'Your backup comes in several parts. Save this one, then go on to the next.';
  return partNumber === 1
    ? 'Keep it somewhere safe, away from this phone. Anyone who has the file can read it.'
    : 'This is the last part. Keep them together somewhere safe: anyone who has the files can read them.';
}

export function BackupPartStep({ part, onShare, onContinue }: BackupPartStepProps): ReactElement {
  const navigation = useNavigation();
  const { file, partNumber, isLastPart, missingAttachmentCount, wasShared } = part;
  const isOnlyPart = partNumber === 1 && isLastPart;

  const actions = wasShared ? (
    <>
      <Button
        label={isLastPart ? 'Done' : `Continue to part ${partNumber + 1}`}
        size="large"
        onPress={isLastPart ? navigation.goBack : onContinue}
      />
      <Button label="Save again" variant="plain" onPress={onShare} />
    </>
  ) : (
    <Button
      label={isOnlyPart ? 'Save backup' : `Save part ${partNumber}`}
      icon="share"
      size="large"
      onPress={onShare}
    />
  );

  return (
    <StepLayout
      icon="check"
      title={isOnlyPart ? 'Your backup is ready' : `Part ${partNumber} is ready`}
      message={getMessage(part)}
      actions={actions}
    >
      {missingAttachmentCount > 0 && (
        <StepBanner
          tone="warning"
          icon="image"
          message={`This backup lacks ${formatCount(missingAttachmentCount, 'photo or file', 'photos or files')} that couldn't be downloaded. Back up again when you're online.`}
        />
      )}
      <ListRow
        icon="archive"
        title={file.fileName}
        value={formatFileSize(file.bytes.length)}
        hasDivider={false}
      />
    </StepLayout>
  );
}
