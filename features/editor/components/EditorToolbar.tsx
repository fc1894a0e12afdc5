import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import type { TextFormat } from '@/services/platform/richEditor';
import { Radius, Shadow, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import type { RichBodyEditor } from '../hooks/useRichBody';
import { ToolbarButton, type ToolbarSymbol } from './ToolbarButton';

const LIST_FORMATS: TextFormat[] = ['bulletList', 'orderedList', 'taskList'];

export function EditorToolbar({ editor }: { editor: RichBodyEditor }): ReactElement {
  const styles = useStyles();
  const { store, isFocused, runCommand, openDialog } = editor;
  const { activeFormats, linkUrl, canUndo, canRedo } = useStore(store, (state) => state.selection);
  const isInList = LIST_FORMATS.some((format) => activeFormats.includes(format));

  function renderFormatButton(
    format: TextFormat,
    label: string,
    symbol: ToolbarSymbol,
  ): ReactElement {
    return (
      <ToolbarButton
        label={label}
        symbol={symbol}
        isActive={activeFormats.includes(format)}
        onPress={() => runCommand({ type: 'toggleFormat', format })}
      />
    );
  }

  return (
    <View role="toolbar" aria-label="Formatting" style={styles.toolbar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        {linkUrl !== null && (
          <ToolbarButton
            label="Open or edit link"
            symbol={{ icon: 'external-link' }}
            onPress={() => openDialog({ type: 'link' })}
          />
        )}
        {renderFormatButton('taskList', 'Checklist', { icon: 'check-square' })}
        <ToolbarButton label="Insert photo" symbol={{ icon: 'image' }} onPress={editor.addPhotos} />
        <ToolbarButton
          label="Insert drawing"
          symbol={{ icon: 'pen-tool' }}
          onPress={() => openDialog({ type: 'newDrawing' })}
        />
        {renderFormatButton('bold', 'Bold', { icon: 'bold' })}
        {renderFormatButton('italic', 'Italic', { icon: 'italic' })}
        {renderFormatButton('heading', 'Heading', { text: 'H1' })}
        {renderFormatButton('subheading', 'Subheading', { text: 'H2' })}
        {renderFormatButton('bulletList', 'Bulleted list', { icon: 'list' })}
        {renderFormatButton('orderedList', 'Numbered list', { text: '1.' })}
        {linkUrl === null && (
          <ToolbarButton
            label="Insert link"
            symbol={{ icon: 'link' }}
            onPress={() => openDialog({ type: 'link' })}
          />
        )}
        {isInList && (
          <>
            <ToolbarButton
              label="Outdent"
              symbol={{ icon: 'chevrons-left' }}
              onPress={() => runCommand({ type: 'outdent' })}
            />
            <ToolbarButton
              label="Indent"
              symbol={{ icon: 'chevrons-right' }}
              onPress={() => runCommand({ type: 'indent' })}
            />
          </>
        )}
      </ScrollView>
      <View style={styles.divider} />
      {canRedo && (
        <ToolbarButton
          label="Redo edit"
          symbol={{ icon: 'corner-up-right' }}
          onPress={() => runCommand({ type: 'redo' })}
        />
      )}
      <ToolbarButton
        label="Undo edit"
        symbol={{ icon: 'corner-up-left' }}
        isDisabled={!canUndo}
        onPress={() => runCommand({ type: 'undo' })}
      />
      {isFocused && (
        <ToolbarButton
          label="Hide keyboard"
          symbol={{ icon: 'chevron-down' }}
          onPress={() => runCommand({ type: 'blur' })}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: Spacing.lg,
    marginVertical: 6,
    paddingHorizontal: 6,
    paddingVertical: Spacing.xxs,
    borderRadius: Radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: Shadow.card,
  },
  divider: {
    width: 1,
    height: Spacing.xxl,
    marginRight: Spacing.sm,
    backgroundColor: colors.border,
  },
}));
