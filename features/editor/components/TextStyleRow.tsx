import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { TextFormat } from '@/services/platform/richEditor';
import type { RichBodyController } from '../utils/richBodyController';
import { ToolbarButton, type ToolbarSymbol } from './ToolbarButton';

const LIST_FORMATS: TextFormat[] = ['bulletList', 'orderedList', 'taskList'];

const FORMAT_BUTTONS: { format: TextFormat; label: string; symbol: ToolbarSymbol }[] = [
  { format: 'bold', label: 'Bold', symbol: { icon: 'bold' } },
  { format: 'italic', label: 'Italic', symbol: { icon: 'italic' } },
  { format: 'heading', label: 'Heading', symbol: { text: 'H1' } },
  { format: 'subheading', label: 'Subheading', symbol: { text: 'H2' } },
  { format: 'bulletList', label: 'Bulleted list', symbol: { icon: 'list' } },
  { format: 'orderedList', label: 'Numbered list', symbol: { text: '1.' } },
];

export function TextStyleRow({
  editor: { store, runCommand, openDialog },
}: {
  editor: RichBodyController;
}): ReactElement {
  const { activeFormats, linkUrl } = useStore(store, (state) => state.selection);
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerStyle={styles.row}>
      {FORMAT_BUTTONS.map(({ format, ...buttonProps }) => (
        <ToolbarButton
          key={format}
          {...buttonProps}
          isActive={activeFormats.includes(format)}
          onPress={() => runCommand({ type: 'toggleFormat', format })}
        />
      ))}
      <ToolbarButton
        label="Link"
        symbol={{ icon: linkUrl === null ? 'link' : 'external-link' }}
        onPress={() => openDialog({ type: 'link' })}
      />
      {LIST_FORMATS.some((format) => activeFormats.includes(format)) && (
        <>
          <ToolbarButton
            label="Indent"
            symbol={{ icon: 'chevrons-right' }}
            onPress={() => runCommand({ type: 'indent' })}
          />
          <ToolbarButton
            label="Outdent"
            symbol={{ icon: 'chevrons-left' }}
            onPress={() => runCommand({ type: 'outdent' })}
          />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1, justifyContent: 'space-between' } });
