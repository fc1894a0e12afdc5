import { useState, type ReactElement } from 'react';
import { useSheetState } from '@/features/items/hooks/useSheetState';
import type { Project } from '@/shared/api/generated';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { IconButton } from '@/shared/components/IconButton';
import { RecipientSheet } from './RecipientSheet';
import { ShareSheet } from './ShareSheet';
import { TransferConfirmation } from './TransferConfirmation';

/** The header button of a project, with the share menu and the two steps of a transfer. */
export function ShareButton({ project }: { project: Project }): ReactElement {
  const { openSheet, getVisibility } = useSheetState<'share' | 'recipient' | 'confirmation'>(
    project.id,
  );
  const [recipientEmail, setRecipientEmail] = useState('');
  const confirmation = getVisibility('confirmation');

  function reviewTransfer(email: string): void {
    setRecipientEmail(email);
    openSheet('confirmation');
  }

  return (
    <>
      <IconButton icon="share" label="Share project" onPress={() => openSheet('share')} />
      <ShareSheet
        {...getVisibility('share')}
        project={project}
        onTransfer={() => openSheet('recipient')}
      />
      <RecipientSheet {...getVisibility('recipient')} onSubmit={reviewTransfer} />
      <BottomSheet {...confirmation} title={`Transfer ${project.title}?`} height="88%">
        <TransferConfirmation
          project={project}
          recipientEmail={recipientEmail}
          onBack={() => openSheet('recipient')}
          onSent={confirmation.onClose}
        />
      </BottomSheet>
    </>
  );
}
