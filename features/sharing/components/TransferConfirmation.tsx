import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { loadTransferPreview } from '@/repositories/transferPreview';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { offerProject } from '@/services/sharing/projectSharing';
import type { Project } from '@/shared/api/generated';
import { Button } from '@/shared/components/Button';
import { QueryView } from '@/shared/components/QueryView';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { showToast } from '@/shared/utils/toast';
import { useSharingRequest } from '../hooks/useSharingRequest';
import { PROJECT_REFUSALS } from '../utils/refusalMessages';
import { TransferPreviewList } from './TransferPreviewList';

interface TransferConfirmationProps {
  project: Project;
  recipientEmail: string;
  onBack(): void;
  onSent(): void;
}

/** The content of a fixed-height sheet: what goes and what stays, above the button that sends the offer. */
export function TransferConfirmation({
  project,
  recipientEmail,
  onBack,
  onSent,
}: TransferConfirmationProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const query = useLocalQuery({
    queryKey: ['transferPreview', project.id],
    topics: ['sheet', 'boardElement', 'item'],
    load: (database) => loadTransferPreview(database, project.id),
  });
  const { sendRequest, isPending } = useSharingRequest(async (session) => {
    await offerProject(session, project.id, recipientEmail);
    showToast(`Offered to ${recipientEmail}`);
    onSent();
  }, PROJECT_REFUSALS);

  return (
    <>
      <View style={styles.list}>
        <QueryView query={query}>
          {(preview) => (
            <TransferPreviewList
              preview={preview}
              recipientEmail={recipientEmail}
              isPublic={project.isPublic}
            />
          )}
        </QueryView>
      </View>
      <View style={[styles.buttons, { paddingBottom: insets.bottom + Spacing.md }]}>
        <Button
          label="Back"
          variant="secondary"
          size="large"
          isDisabled={isPending}
          onPress={onBack}
        />
        <Button
          label="Send offer"
          size="large"
          isDisabled={!query.data}
          isLoading={isPending}
          onPress={sendRequest}
          style={styles.sendButton}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1, overflow: 'hidden' },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: Spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: Spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  sendButton: { flexGrow: 1 },
}));
