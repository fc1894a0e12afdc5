import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ItemOperations, type ItemOperation } from '@/features/items/utils/itemOperations';
import { findTrackedRoutine } from '@/repositories/routines';
import { useCommand } from '@/services/hooks/useCommand';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import type { Item } from '@/shared/api/generated';
import { EmptyState } from '@/shared/components/EmptyState';
import { StackHeader } from '@/shared/components/Header';
import { IconButton } from '@/shared/components/IconButton';
import { MenuSheet } from '@/shared/components/MenuSheet';
import { QueryView } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import { RoutineCalendar } from '../components/RoutineCalendar';
import { RoutineSummary } from '../components/RoutineSummary';
import { TodayActions } from '../components/TodayActions';

function HeaderActions({ item }: { item: Item }): ReactElement {
  const navigation = useNavigation();
  const runCommand = useCommand();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function runOperation({ command, undoMessage }: ItemOperation): Promise<boolean> {
    return runCommand((database) => command(database, item.id), { undoMessage });
  }

  async function deleteRoutine(): Promise<void> {
    if (await runOperation(ItemOperations.delete)) navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="edit-2"
        label="Edit routine"
        onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
      />
      <IconButton icon="more-horizontal" label="More actions" onPress={() => setIsMenuOpen(true)} />
      <MenuSheet
        title={item.title}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: 'Archive',
            description: 'Pauses the routine and keeps its streak',
            icon: 'archive',
            isHidden: item.status !== 'open',
            onPress: () => runOperation(ItemOperations.archive),
          },
          { label: 'Delete', icon: 'trash-2', isDestructive: true, onPress: deleteRoutine },
        ]}
      />
    </>
  );
}

export function RoutineScreen({ route }: StaticScreenProps<{ itemId: string }>): ReactElement {
  const { itemId } = route.params;
  const navigation = useNavigation();
  const query = useLocalQuery({
    queryKey: ['routine', itemId],
    topics: ['item', 'routineLog'],
    load: (database) => findTrackedRoutine(database, itemId),
  });

  return (
    <Screen>
      <StackHeader actions={query.data && <HeaderActions item={query.data.item} />} />
      <QueryView query={query}>
        {(routine) =>
          routine ? (
            <>
              <ScrollView>
                <RoutineSummary routine={routine} />
                <RoutineCalendar routine={routine} />
              </ScrollView>
              <TodayActions routine={routine} />
            </>
          ) : (
            <EmptyState
              icon="repeat"
              title="This routine is gone"
              message="It was deleted, or it is no longer a routine."
              action={{ label: 'Look in Trash', onPress: () => navigation.navigate('Trash') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
