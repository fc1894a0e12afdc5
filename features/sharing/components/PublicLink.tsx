import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Share, View } from 'react-native';
import { useAccountSession } from '@/services/session/SessionContext';
import { getPublication, type Project } from '@/shared/api/generated';
import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { showErrorToast, showToast } from '@/shared/utils/toast';
import { RequestErrorBanner } from './RequestErrorBanner';

function copyLink(url: string): void {
  setStringAsync(url).then(
    () => showToast('Link copied'),
    () => showErrorToast("Couldn't copy the link."),
  );
}

function shareLink(url: string, title: string): void {
  // Android shares only `message`.
  Share.share({ title, message: url }).catch(() =>
    showErrorToast("Couldn't open sharing. Copy the link instead."),
  );
}

interface PublicLinkProps {
  project: Project;
  isOffline: boolean;
}

/** The server words the link, because its public address may differ from the one that the app calls. */
export function PublicLink({ project, isOffline }: PublicLinkProps): ReactElement | null {
  const styles = useStyles();
  const { apiClient } = useAccountSession();
  const {
    data: url,
    error,
    refetch,
  } = useQuery({
    queryKey: ['publicLink', project.id, project.shareSlug],
    queryFn: async () =>
      (await getPublication({ client: apiClient, path: { id: project.id } })).data.url,
    enabled: !isOffline,
  });

  if (!url && isOffline) return null;
  if (!url && error) return <RequestErrorBanner error={error} onRetry={refetch} />;
  return (
    <View style={styles.container}>
      <View style={styles.link}>
        <Icon name="link" size={16} color="textSecondary" />
        <Text variant="detail" selectable numberOfLines={1} style={styles.url}>
          {url ?? 'Getting the link…'}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          label="Copy link"
          icon="copy"
          isDisabled={!url}
          onPress={() => url && copyLink(url)}
          style={styles.button}
        />
        <Button
          label="Share link"
          icon="share"
          variant="tinted"
          isDisabled={!url}
          onPress={() => url && shareLink(url, project.title)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: Spacing.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    padding: Spacing.md,
    borderRadius: Radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  url: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  button: { flexGrow: 1 },
}));
