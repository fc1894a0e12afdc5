import { getPlainText } from '@dayleaf/core';
import { getCurrentStreak, getRoutineStatistics } from '@dayleaf/core/routines';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TrackedRoutine } from '@/repositories/routines';
import { StatisticRow } from '@/shared/components/StatisticRow';
import { Text } from '@/shared/components/Text';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { useToday } from '@/shared/hooks/useToday';
import { describeSchedule } from '../utils/describeSchedule';

export function RoutineSummary({
  routine: { item, history },
}: {
  routine: TrackedRoutine;
}): ReactElement {
  const { today } = useToday();
  const { streak } = getCurrentStreak(history, today);
  const { bestStreak, completionRate } = getRoutineStatistics(history, today);
  const notes = getPlainText(item.body).trim();
  const completion = completionRate === null ? '–' : `${Math.round(completionRate * 100)}%`;

  return (
    <View style={styles.summary}>
      <View style={styles.titles}>
        <Text variant="overline" color="accent">
          {describeSchedule(item, today)}
        </Text>
        <Text role="heading" variant="title">
          {item.title}
        </Text>
        {notes !== '' && (
          <Text color="textSecondary" numberOfLines={4}>
            {notes}
          </Text>
        )}
      </View>
      <StatisticRow
        statistics={[
          { label: 'Streak', value: streak, icon: 'zap', color: 'warning' },
          { label: 'Best streak', value: bestStreak, icon: 'award', color: 'eventAccent' },
          { label: 'Completion', value: completion, icon: 'pie-chart', color: 'accent' },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: Spacing.lg, paddingHorizontal: GUTTER, paddingVertical: Spacing.md },
  titles: { gap: Spacing.xs },
});
