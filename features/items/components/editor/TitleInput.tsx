import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ItemType } from '@/shared/api/generated';
import { Text } from '@/shared/components/Text';
import { TextInput } from '@/shared/components/TextField';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import type { ItemEditor } from '../../hooks/useItemEditor';
import { joinLines } from '../../utils/joinLines';

const PLACEHOLDERS: Record<ItemType, string> = {
  todo: 'What needs doing?',
  routine: 'What will you keep up?',
  memo: 'Title',
  reminder: 'Remind me to…',
  event: "What's the occasion?",
};

export function TitleInput({
  editor,
  autoFocus,
}: {
  editor: ItemEditor;
  autoFocus: boolean;
}): ReactElement {
  const {
    field: { ref, value },
    fieldState: { error },
  } = useController({ control: editor.control, name: 'title' });
  const placeholder = PLACEHOLDERS[editor.values.type];
  return (
    <View style={styles.container}>
      <TextInput
        ref={ref}
        label="Title"
        placeholder={placeholder}
        variant="title"
        value={value}
        autoFocus={autoFocus}
        multiline
        scrollEnabled={false}
        enterKeyHint="next"
        blurOnSubmit
        onChangeText={(text) => editor.changeValues({ title: joinLines(text) })}
        onSubmitEditing={editor.bodyEditor.focusBody}
        style={styles.input}
      />
      {error && (
        <Text role="alert" variant="detail" color="danger">
          {error.message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER, paddingTop: Spacing.xs },
  input: { paddingVertical: Spacing.sm },
});
