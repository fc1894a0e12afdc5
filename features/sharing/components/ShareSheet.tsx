import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '@/services/hooks/useIsOffline';
import { useAccountSession } from '@/services/session/SessionContext';
import type { Project } from '@/shared/api/generated';
import { Banner } from '@/shared/components/Banner';
import { BottomSheet, SheetBody, type SheetVisibility } from '@/shared/components/BottomSheet';
import { ListRow } from '@/shared/components/ListRow';
import { Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { PendingOfferRow } from './PendingOfferRow';
import { VisibilitySection } from './VisibilitySection';

interface ShareSheetProps extends SheetVisibility {
  project: Project;
  onTransfer(): void;
}

export function ShareSheet({ project, onTransfer, ...visibility }: ShareSheetProps): ReactElement {
  const styles = useStyles();
  const { syncLoop } = useAccountSession();
  const isOffline = useIsOffline();
  return (
    <BottomSheet {...visibility} title={`Share ${project.title}`}>
      <SheetBody>
        {isOffline && (
          <Banner
            tone="warning"
            icon="cloud-off"
            message="You're offline. Sharing needs a connection."
            action={{ label: 'Retry', onPress: syncLoop.requestRun }}
          />
        )}
        <VisibilitySection project={project} isOffline={isOffline} />
      </SheetBody>
      <View style={styles.transfer}>
        {project.pendingTransferTo ? (
          <PendingOfferRow
            projectId={project.id}
            recipientEmail={project.pendingTransferTo}
            isOffline={isOffline}
          />
        ) : (
          <ListRow
            icon="send"
            title="Transfer ownership"
            subtitle="Hand this project to someone else"
            hasChevron
            hasDivider={false}
            disabled={isOffline}
            onPress={onTransfer}
          />
        )}
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  transfer: {
    marginTop: Spacing.lg,
    paddingTop: Spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
