import { formatCount, type CalendarDate } from '@dayleaf/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DayCard } from '@/features/dayClosing/components/DayCard';
import { DayCloseNote } from '@/features/dayClosing/components/DayCloseNote';
import { findDayClose } from '@/repositories/dayCloses';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { formatDate } from '@/shared/utils/formatDate';

interface AgendaHeaderProps {
  date: CalendarDate;
  itemCount: number;
  /** Leads to day closing while the day has no mood. */
  offersClosing: boolean;
  onAdd(): void;
}

export function AgendaHeader({
  date,
  itemCount,
  offersClosing,
  onAdd,
}: AgendaHeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: dayClose } = useLocalQuery({
    queryKey: ['dayClose', date],
    topics: ['dayClose'],
    keepsPreviousData: true,
    load: (database) => findDayClose(database, date),
  });
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="subheading" style={styles.date}>
          {formatDate(date, 'long')}
        </Text>
        {itemCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {formatCount(itemCount, 'item')}
          </Text>
        )}
        <IconButton icon="plus" label="Add on this day" variant="tinted" onPress={onAdd} />
      </View>
      {dayClose && <DayCloseNote dayClose={dayClose} />}
      {dayClose === null && offersClosing && (
        <DayCard
          leading={<Icon name="moon" color="accent" />}
          title="Close this day"
          subtitle="Add a mood and a note"
          trailingIcon="arrow-right"
          onPress={() => navigation.navigate('DayClosing', { date })}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    marginTop: Spacing.xs,
    paddingTop: Spacing.sm,
    paddingBottom: Spacing.xs,
    paddingLeft: GUTTER,
    paddingRight: GUTTER - 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  date: { flex: 1 },
}));
