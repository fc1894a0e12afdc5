import { getCalendarDate } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { retryRetrospective } from '@/services/commands/retrospectives';
import { useCommand } from '@/services/hooks/useCommand';
import { useIsOffline } from '@/services/hooks/useIsOffline';
import type { Retrospective } from '@/shared/api/generated';
import { Banner } from '@/shared/components/Banner';
import { LeafMark } from '@/shared/components/LeafMark';
import { Text } from '@/shared/components/Text';
import { Spacing } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';
import { useToday } from '@/shared/hooks/useToday';
import { formatDate } from '@/shared/utils/formatDate';
import { RetrospectiveText } from './RetrospectiveText';

export function RetrospectiveContent({
  retrospective: { id, text, status, createdAt },
}: {
  retrospective: Retrospective;
}): ReactElement {
  const { colors } = useTheme();
  const { timeZone } = useToday();
  const isOffline = useIsOffline();
  const runCommand = useCommand();

  // A device that lost the response marks a written retrospective as failed, so `text` decides.
  if (text)
    return (
      <>
        <RetrospectiveText markdown={text} />
        <View style={styles.note}>
          <LeafMark size={32} />
          <Text variant="caption" color="textSecondary" align="center">
            Written from your notebook on{' '}
            {formatDate(getCalendarDate(createdAt, timeZone), 'monthDayYear')}
          </Text>
        </View>
      </>
    );

  if (status === 'pending')
    return (
      <View role="status" style={styles.note}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text color="textSecondary" align="center">
          Reading through these days…
        </Text>
      </View>
    );

  return (
    <Banner
      tone={isOffline ? 'neutral' : 'danger'}
      icon={isOffline ? 'cloud-off' : 'alert-circle'}
      message={
        isOffline
          ? "You're offline. Connect to write this retrospective."
          : "This retrospective couldn't be written."
      }
      action={{
        label: 'Retry',
        onPress: () => runCommand((database) => retryRetrospective(database, id)),
      }}
    />
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', gap: Spacing.md, paddingVertical: Spacing.xxxl },
});
