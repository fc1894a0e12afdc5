import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/shared/components/EmptyState';
import { StackHeader } from '@/shared/components/Header';
import { QueryView, type QueryState } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';

const MESSAGES = {
  project: 'It may be in Trash, handed over to someone else, or not on this phone yet.',
  folder: 'It may be in Trash, or not on this phone yet.',
};

/** The screen of a project or folder that is loading, cannot be read or is not in the notebook. */
export function MissingContainer({
  noun,
  query,
}: {
  noun: keyof typeof MESSAGES;
  query: QueryState<unknown>;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader />
      <ScrollView contentContainerStyle={styles.content}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="folder"
              title={`This ${noun} isn't here`}
              message={MESSAGES[noun]}
              action={{ label: 'Open Trash', onPress: () => navigation.navigate('Trash') }}
            />
          )}
        </QueryView>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
