import { formatCount } from '@dayleaf/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '@/services/hooks/useIsOffline';
import { useSyncSummary } from '@/services/hooks/useSyncSummary';
import { Banner } from '@/shared/components/Banner';
import { GUTTER, Spacing } from '@/shared/constants/layout';

/** Says when sync needs attention, is offline or is partway through a long download. */
export function SyncBanner(): ReactElement | null {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { rejectedCount = 0, purgedCount = 0, syncState } = useSyncSummary() ?? {};
  const failedCount = rejectedCount + purgedCount;

  if (failedCount > 0) {
    return (
      <Banner
        tone="warning"
        icon="alert-triangle"
        message={`${formatCount(failedCount, 'change')} couldn't sync`}
        action={{ label: 'Review', onPress: () => navigation.navigate('Settings') }}
        style={styles.banner}
      />
    );
  }
  if (isOffline)
    return (
      <Banner
        icon="cloud-off"
        message="You're offline. Changes will sync later."
        style={styles.banner}
      />
    );
  if (syncState && syncState.cursor < syncState.latestRevision) {
    const percentage = Math.floor((100 * syncState.cursor) / syncState.latestRevision);
    return (
      <Banner
        tone="accent"
        icon="download-cloud"
        message={`Bringing in your notebook… ${percentage}%`}
        style={styles.banner}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: Spacing.xs },
});
