import { formatCount, type CalendarDate } from '@dayleaf/core';
import { getRoutineDayState } from '@dayleaf/core/routines';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ArchiveFilter, type ArchiveStatus } from '@/features/items/components/ArchiveFilter';
import { listRoutineProgress, type RoutineProgress } from '@/repositories/routines';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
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
  const [status, setStatus] = useState<ArchiveStatus>('open');
  const showsArchived = status === 'archived';
  const query = useLocalQuery({
    queryKey: ['routines', status, today],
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
      message="Archive a routine to pause it. Its history and streak are kept."
      action={{ label: 'Back to your routines', onPress: () => setStatus('open') }}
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
      <ArchiveFilter selectedStatus={status} onSelect={setStatus} />
      <FlashList
        key={status}
        data={query.data}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: routine }) => <RoutineRow routine={routine} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      />
    </>
  );
}
