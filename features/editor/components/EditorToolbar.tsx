import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Radius, Shadow, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import type { RichBodyEditor } from '../hooks/useRichBody';
import { TextStyleRow } from './TextStyleRow';
import { ToolbarButton } from './ToolbarButton';

export function EditorToolbar({ editor }: { editor: RichBodyEditor }): ReactElement {
  const styles = useStyles();
  const { store, isFocused, runCommand, openDialog, addPhotos } = editor;
  const { activeFormats, linkUrl, canUndo, canRedo } = useStore(store, (state) => state.selection);
  const [isStyleRowOpen, setIsStyleRowOpen] = useState(false);

  return (
    <View role="toolbar" aria-label="Formatting" style={styles.toolbar}>
      {/* A tap on a link places the caret in it, and this row then offers to open it. */}
      {(isStyleRowOpen || linkUrl !== null) && <TextStyleRow editor={editor} />}
      <View style={styles.row}>
        <ToolbarButton
          label="Text style"
          symbol={{ text: 'Aa' }}
          isActive={isStyleRowOpen}
          onPress={() => setIsStyleRowOpen(!isStyleRowOpen)}
        />
        <ToolbarButton
          label="Checklist"
          symbol={{ icon: 'check-square' }}
          isActive={activeFormats.includes('taskList')}
          onPress={() => runCommand({ type: 'toggleFormat', format: 'taskList' })}
        />
        <ToolbarButton label="Insert photo" symbol={{ icon: 'image' }} onPress={addPhotos} />
        <ToolbarButton
          label="Insert drawing"
          symbol={{ icon: 'pen-tool' }}
          onPress={() => openDialog({ type: 'newDrawing' })}
        />
        <ToolbarButton
          label="Undo edit"
          symbol={{ icon: 'corner-up-left' }}
          isDisabled={!canUndo}
          onPress={() => runCommand({ type: 'undo' })}
        />
        <ToolbarButton
          label="Redo edit"
          symbol={{ icon: 'corner-up-right' }}
          isDisabled={!canRedo}
          onPress={() => runCommand({ type: 'redo' })}
        />
        {isFocused && (
          <ToolbarButton
            label="Hide keyboard"
            symbol={{ icon: 'chevron-down' }}
            onPress={() => runCommand({ type: 'blur' })}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    width: '92%',
    maxWidth: 420,
    alignSelf: 'center',
    marginVertical: 6,
    paddingHorizontal: 6,
    paddingVertical: Spacing.xxs,
    borderRadius: Radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: Shadow.card,
  },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
}));
