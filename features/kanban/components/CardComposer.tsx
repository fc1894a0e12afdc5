import { MAX_TITLE_LENGTH } from '@dayleaf/core';
import { useState, type ReactElement } from 'react';
import { useSaveOnExit } from '@/features/boards/hooks/useSaveOnExit';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { TextInput } from '@/shared/components/TextField';
import { Touchable } from '@/shared/components/Touchable';
import { MIN_TOUCH_TARGET, Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { CARD_MARGIN } from '../utils/dragGeometry';

interface CardComposerProps {
  columnName: string;
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
  /** Resolves to false when the card was not saved. */
  onAddCard(title: string): Promise<boolean>;
}

/** Return adds the card and stays ready for the next. Leaving the field, the board or the app also adds it. */
export function CardComposer({
  columnName,
  isOpen,
  onOpenChange,
  onAddCard,
}: CardComposerProps): ReactElement {
  const styles = useStyles();
  const [title, setTitle] = useState('');

  async function submitTitle(): Promise<void> {
    setTitle('');
    if (title.trim() === '') return;
    if (!(await onAddCard(title))) setTitle((newTitle) => title + newTitle);
  }

  function closeComposer(): void {
    onOpenChange(false);
    void submitTitle();
  }

  useSaveOnExit(submitTitle);

  if (!isOpen && title === '') {
    return (
      <Touchable
        aria-label={`Add card to ${columnName}`}
        onPress={() => onOpenChange(true)}
        style={styles.button}
      >
        <Icon name="plus" size={16} color="textSecondary" />
        <Text variant="label" color="textSecondary">
          Add card
        </Text>
      </Touchable>
    );
  }
  return (
    <TextInput
      label="Card title"
      placeholder="What needs doing?"
      variant="bodyMedium"
      value={title}
      maxLength={MAX_TITLE_LENGTH}
      autoFocus
      enterKeyHint="done"
      blurOnSubmit={false}
      onChangeText={setTitle}
      onSubmitEditing={title.trim() === '' ? closeComposer : submitTitle}
      onBlur={closeComposer}
      style={styles.input}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 14,
  },
  input: {
    minHeight: 48,
    marginHorizontal: CARD_MARGIN,
    marginBottom: CARD_MARGIN,
    paddingHorizontal: Spacing.md,
    borderRadius: Radius.md,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));
