import { isCompletableType } from '@dayleaf/core';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/components/Button';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import type { ItemEditor } from '../../hooks/useItemEditor';
import { ItemOperations } from '../../utils/itemOperations';

interface EditorFooterProps {
  editor: ItemEditor;
  isNew: boolean;
  onLetGo(): void;
}

function listButtons({
  editor,
  isNew,
  onLetGo,
}: EditorFooterProps): ComponentProps<typeof Button>[] {
  const { values, bodyEditor, saveAndClose } = editor;
  if (values.status === 'archived')
    return [
      {
        label: 'Unarchive',
        icon: 'archive',
        onPress: () => saveAndClose(ItemOperations.unarchive),
      },
    ];
  if (values.type === 'memo' || values.type === 'event') {
    return [
      { label: 'Add photo', icon: 'image', onPress: bodyEditor.addPhotos },
      {
        label: 'Draw',
        icon: 'pen-tool',
        onPress: () => bodyEditor.openDialog({ type: 'newDrawing' }),
      },
    ];
  }
  if (isNew || !isCompletableType(values.type)) return [];
  if (values.status !== 'open')
    return [
      { label: 'Reopen', icon: 'rotate-ccw', onPress: () => saveAndClose(ItemOperations.reopen) },
    ];
  return [
    { label: 'Let go', icon: 'wind', onPress: onLetGo },
    {
      label: 'Done',
      icon: 'check',
      variant: 'tinted',
      onPress: () => saveAndClose(ItemOperations.complete),
    },
  ];
}

/** The main actions for the item's type and status. */
export function EditorFooter(props: EditorFooterProps): ReactElement | null {
  const styles = useStyles();
  const buttons = listButtons(props);
  if (buttons.length === 0) return null;
  return (
    <View style={styles.footer}>
      {buttons.map((button) => (
        <Button
          key={button.label}
          variant="secondary"
          size="large"
          style={styles.button}
          {...button}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    flexDirection: 'row',
    gap: Spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: Spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  button: { flex: 1 },
}));
