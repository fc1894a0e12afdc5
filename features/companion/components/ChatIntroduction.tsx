import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CategoryIcon } from '@/shared/components/CategoryIcon';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { useMessageDraft } from '../hooks/useMessageDraft';

const EXAMPLES = [
  { category: 'reminder', text: 'Remind me to call home Sunday 6pm' },
  { category: 'todo', text: 'Buy stamps and book a haircut' },
  { category: 'routine', text: 'Stretch every weekday at 7am' },
] as const;

/** Stands in for an empty conversation. An example goes into the input, to be edited or sent. */
export function ChatIntroduction(): ReactElement {
  const { draft, updateDraft } = useMessageDraft();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon="feather"
        title="What's on your mind?"
        message="Say it in your own words, or attach a booking, a bill or a list. Nothing changes until you accept it."
      />
      {draft.text === '' &&
        EXAMPLES.map(({ category, text }) => (
          <ListRow
            key={text}
            title={`“${text}”`}
            leading={<CategoryIcon category={category} />}
            hasDivider={false}
            onPress={() => updateDraft({ text })}
          />
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
