import { formatCount, type CalendarDate } from '@dayleaf/core';
import { getRoutineDayState } from '@dayleaf/core/routines';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { listRoutineProgress, type RoutineProgress } from '@/repositories/routines';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { Chip, ChipRow } from '@/shared/components/Chip';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { QueryView } from '@/shared/components/QueryView';
import { SectionHeader } from '@/shared/components/SectionedScreen';
import { useToday } from '@/shared/hooks/useToday';
import { RoutineRow } from '../components/RoutineRow';

function describeProgress(routines: RoutineProgress[], today: CalendarDate): string {
  const states = routines.map(({ history }) => getRoutineDayState(history, today, today));
  const doneCount = states.filter((state) => state === 'done').length;
  const totalCount = doneCount + states.filter((state) => state === 'due').length;
  return totalCount > 0
    ? `${doneCount} of ${totalCount} done today`
    : formatCount(routines.length, 'routine');
}

export function RoutinesSection(): ReactElement {
  const navigation = useNavigation();
  const { today } = useToday();
  const [showsArchived, setShowsArchived] = useState(false);
  const query = useLocalQuery({
    queryKey: ['routines', showsArchived, today],
    topics: ['item', 'routineLog'],
    // A routine that ended in any other way is listed with the archived ones.
    load: (database) =>
      listRoutineProgress(
        database,
        showsArchived ? ['archived', 'done', 'letGo'] : ['open'],
        today,
      ),
  });
  const addRoutine = (): void => navigation.navigate('ItemEditor', { type: 'routine' });

  const emptyState = showsArchived ? (
    <EmptyState
      icon="archive"
      title="No archived routines"
      message="Archive a routine to stop it and keep its history."
    />
  ) : (
    <EmptyState
      icon="repeat"
      title="No routines yet"
      message="Pick one small thing to repeat, and watch the streak grow."
      action={{ label: 'Start a routine', onPress: addRoutine }}
    />
  );

  return (
    <>
      <SectionHeader
        label={query.data ? describeProgress(query.data, today) : ''}
        actions={<IconButton icon="plus" label="New routine" onPress={addRoutine} />}
      />
      <ChipRow>
        <Chip
          role="radio"
          label="Active"
          isSelected={!showsArchived}
          onPress={() => setShowsArchived(false)}
        />
        <Chip
          role="radio"
          label="Archived"
          isSelected={showsArchived}
          onPress={() => setShowsArchived(true)}
        />
      </ChipRow>
      <QueryView query={query}>
        {(routines) => (
          <FlashList
            data={routines}
            keyExtractor={({ item }) => item.id}
            renderItem={({ item: routine }) => <RoutineRow routine={routine} />}
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryView>
    </>
  );
}
