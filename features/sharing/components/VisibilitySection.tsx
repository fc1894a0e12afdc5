import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeProjectPrivate, makeProjectPublic } from '@/services/sharing/projectSharing';
import type { Project } from '@/shared/api/generated';
import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { showToast } from '@/shared/utils/toast';
import { useSharingRequest } from '../hooks/useSharingRequest';
import { PROJECT_REFUSALS } from '../utils/refusalMessages';
import { ExplanationLine } from './ExplanationLine';
import { PublicLink } from './PublicLink';

function VisibilityStatus({ isPublic }: { isPublic: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-live="polite" style={styles.status}>
      <View style={[styles.iconTile, isPublic && styles.publicIconTile]}>
        <Icon name={isPublic ? 'globe' : 'lock'} color={isPublic ? 'accent' : 'textSecondary'} />
      </View>
      <View style={styles.labels}>
        <Text variant="bodyStrong">{isPublic ? 'Public' : 'Private'}</Text>
        <Text variant="detail" color="textSecondary">
          {isPublic ? 'Anyone with the link can view it.' : 'Only you can see this project.'}
        </Text>
      </View>
    </View>
  );
}

interface VisibilitySectionProps {
  project: Project;
  isOffline: boolean;
}

export function VisibilitySection({ project, isOffline }: VisibilitySectionProps): ReactElement {
  const styles = useStyles();
  const { id, isPublic } = project;
  const { sendRequest, isPending } = useSharingRequest(async (session) => {
    if (!isPublic) return makeProjectPublic(session, id);
    await makeProjectPrivate(session, id);
    showToast('Private again. The old link no longer works.');
  }, PROJECT_REFUSALS);

  return (
    <>
      <VisibilityStatus isPublic={isPublic} />
      {isPublic && <PublicLink project={project} isOffline={isOffline} />}
      <View style={styles.explanation}>
        <ExplanationLine
          icon="eye"
          text="A public link shows every sheet as it changes: cards with their dates and tags, sticky notes, tables, mind maps and drawings. No one can edit."
        />
        <ExplanationLine
          icon="eye-off"
          text="It never shows your name or email, the text and photos inside a card, or anything archived, let go or deleted."
        />
      </View>
      <Button
        label={isPublic ? 'Make private' : 'Make public'}
        icon={isPublic ? 'lock' : 'globe'}
        variant={isPublic ? 'secondary' : 'primary'}
        size={isPublic ? 'regular' : 'large'}
        isDisabled={isOffline}
        isLoading={isPending}
        onPress={sendRequest}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  status: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md },
  iconTile: { padding: Spacing.md, borderRadius: Radius.md, backgroundColor: colors.surfaceMuted },
  publicIconTile: { backgroundColor: colors.accentBackground },
  labels: { flex: 1 },
  explanation: { gap: Spacing.sm },
}));
