import { normalizeSearchText } from '@dayleaf/core';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, SheetBody, type SheetVisibility } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { TextField } from '@/shared/components/TextField';
import { Spacing } from '@/shared/constants/layout';
import { useTagsInUse } from '../hooks/useTagsInUse';
import { appendTags, hasTag, tagsSchema } from '../utils/tags';

const MAX_SUGGESTION_COUNT = 8;

interface TagsSheetProps extends SheetVisibility {
  tags: string[];
  /** Called for each tag that is added or removed. */
  onChange(tags: string[]): void;
}

interface TagsFormProps extends Omit<TagsSheetProps, 'isOpen'> {
  onChangeText(text: string): void;
}

function TagsForm({ tags, onChange, onChangeText, onClose }: TagsFormProps): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const tagsInUse = useTagsInUse();
  const searchText = normalizeSearchText(text.trim().replace(/^#/, ''));
  const suggestions = tagsInUse
    .filter((tag) => !hasTag(tags, tag) && normalizeSearchText(tag).includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);

  function changeText(newText: string): void {
    setText(newText);
    onChangeText(newText);
  }

  function submitTags(newTags: string[]): boolean {
    const result = tagsSchema.safeParse(newTags);
    setError(result.error?.issues[0]?.message);
    if (!result.success) return false;
    if (newTags.length > tags.length) onChange(newTags);
    changeText('');
    return true;
  }

  return (
    <SheetBody>
      <TextField
        label="Add a tag"
        placeholder="travel, work"
        value={text}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={() => submitTags(appendTags(tags, text))}
      />
      <View style={styles.chips}>
        {tags.map((tag) => {
          const removeTag = (): void => onChange(tags.filter((otherTag) => otherTag !== tag));
          return (
            <Chip key={tag} label={`#${tag}`} isSelected onPress={removeTag} onRemove={removeTag} />
          );
        })}
        {suggestions.map((tag) => (
          <Chip
            key={tag}
            label={`#${tag}`}
            accessibilityLabel={`Add #${tag}`}
            onPress={() => submitTags([...tags, tag])}
          />
        ))}
      </View>
      <Button
        label={text.trim() === '' ? 'Done' : 'Add and finish'}
        size="large"
        onPress={() => submitTags(appendTags(tags, text)) && onClose()}
      />
    </SheetBody>
  );
}

/** Dismissing the sheet adds a tag that was typed but not yet submitted. */
export function TagsSheet({ isOpen, ...formProps }: TagsSheetProps): ReactElement {
  const { tags, onChange, onClose } = formProps;
  const typedTextRef = useRef('');

  function handleDismiss(): void {
    const { data: newTags = tags } = tagsSchema.safeParse(appendTags(tags, typedTextRef.current));
    typedTextRef.current = '';
    if (newTags.length > tags.length) onChange(newTags);
    onClose();
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={handleDismiss} title="Tags">
      <TagsForm {...formProps} onChangeText={(text) => (typedTextRef.current = text)} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: Spacing.sm },
});
