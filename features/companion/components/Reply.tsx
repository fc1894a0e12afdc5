import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ChatRequest } from '@/repositories/companion';
import { retryRequest } from '@/services/commands/companionRequests';
import { getRequestStatus } from '@/services/companion/requestStatus';
import { useCommand } from '@/services/hooks/useCommand';
import { useIsOffline } from '@/services/hooks/useIsOffline';
import { Banner } from '@/shared/components/Banner';
import { Text } from '@/shared/components/Text';
import { Spacing } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';
import { useDeviceSettings } from '../hooks/useDeviceSettings';

interface ReplyProps {
  request: ChatRequest;
}

function describeProgress(request: ChatRequest): string {
  if (request.attachments.length === 0) return 'Thinking…';
  return getRequestStatus(request) === 'queued' ? 'Uploading…' : 'Reading what you attached…';
}

function PendingReply({ request }: ReplyProps): ReactElement {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  return (
    <View role="status" style={styles.pending}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text color="textSecondary" style={styles.pendingLabel}>
        {isOffline ? "You're offline. Waiting for a connection…" : describeProgress(request)}
      </Text>
    </View>
  );
}

function FailedReply({ request: { id, delivery } }: ReplyProps): ReactElement {
  const runCommand = useCommand();
  const getDeviceSettings = useDeviceSettings();
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      message={
        delivery?.status === 'failed'
          ? delivery.message
          : "I couldn't finish this one. Nothing was changed."
      }
      action={{
        label: 'Retry',
        onPress: () => runCommand((database) => retryRequest(database, id, getDeviceSettings())),
      }}
    />
  );
}

/** The companion's words, or the state of a request that has none yet. */
export function Reply({ request }: ReplyProps): ReactElement {
  const status = getRequestStatus(request);
  if (status === 'done') return <Text selectable>{request.replyText}</Text>;
  if (status === 'failed') return <FailedReply request={request} />;
  return <PendingReply request={request} />;
}

const styles = StyleSheet.create({
  pending: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  pendingLabel: { flex: 1 },
});
