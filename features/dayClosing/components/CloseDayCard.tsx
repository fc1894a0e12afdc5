import { addCalendarDays, formatCount } from '@dayleaf/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadDayClosingStatus } from '@/repositories/dayCloses';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { Spacing } from '@/shared/constants/layout';
import { useTimeOfDay, useToday } from '@/shared/hooks/useToday';
import { DayCard } from './DayCard';
import { DayCloseNote } from './DayCloseNote';

export function CloseDayCard(): ReactElement | null {
  const navigation = useNavigation();
  const { today, timeZone } = useToday();
  const timeOfDay = useTimeOfDay();
  const { data: status } = useLocalQuery({
    queryKey: ['dayClosingStatus', today, timeZone],
    topics: ['item', 'dayClose'],
    load: (database) => loadDayClosingStatus(database, today, timeZone),
  });
  if (!status) return null;

  const { dayClose, openTodoCount, isYesterdayUnclosed } = status;
  return (
    <View style={styles.container}>
      {dayClose ? (
        <DayCloseNote dayClose={dayClose} />
      ) : (
        <DayCard
          leading={<Icon name="moon" color="accent" />}
          title="Close the day"
          subtitle={
            openTodoCount > 0
              ? `${formatCount(openTodoCount, 'to-do')} left to settle`
              : 'Add a mood and a note'
          }
          trailingIcon="arrow-right"
          isProminent={timeOfDay === 'evening' || timeOfDay === 'night'}
          onPress={() => navigation.navigate('DayClosing')}
        />
      )}
      {isYesterdayUnclosed && (
        <Button
          label="Close yesterday"
          variant="plain"
          onPress={() => navigation.navigate('DayClosing', { date: addCalendarDays(today, -1) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: Spacing.xs, paddingTop: Spacing.lg } });
