import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { findTrackedRoutine } from '@/repositories/routines';
import { deleteEntity } from '@/services/commands/entities';
import { setItemArchived } from '@/services/commands/items';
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

  function archiveRoutine(): void {
    void runCommand((database) => setItemArchived(database, item.id, true), {
      undoMessage: 'Moved to the archive',
    });
  }

  async function deleteRoutine(): Promise<void> {
    const isDeleted = await runCommand((database) => deleteEntity(database, 'item', item.id), {
      undoMessage: 'Moved to Trash',
    });
    if (isDeleted) navigation.goBack();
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
            description: 'Stops the routine and keeps its history',
            icon: 'archive',
            isHidden: item.status !== 'open',
            onPress: archiveRoutine,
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
