import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RichBody } from '@/features/editor/components/RichBody';
import { RichBodyScrollView } from '@/features/editor/components/RichBodyScrollView';
import type { ItemEdits } from '@/services/commands/itemEdits';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { StackHeader } from '@/shared/components/Header';
import { IconButton } from '@/shared/components/IconButton';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { useItemEditor } from '../../hooks/useItemEditor';
import { useSheetState } from '../../hooks/useSheetState';
import { ItemFields } from '../fields/ItemFields';
import { EditorFooter } from './EditorFooter';
import { EditorSheets, type EditorSheetName } from './EditorSheets';
import { StoredItemBanner } from './StoredItemBanner';
import { TitleInput } from './TitleInput';
import { TypeButton } from './TypeButton';

const MIN_BODY_HEIGHT = 72;
const MIN_MEMO_BODY_HEIGHT = 280;

interface ItemFormProps {
  edits: ItemEdits;
  isDraftRestored: boolean;
  onReload(): void;
}

export function ItemForm({ edits, isDraftRestored, onReload }: ItemFormProps): ReactElement {
  const sheets = useSheetState<EditorSheetName>();
  const editor = useItemEditor(edits, () => sheets.openSheet('discard'));
  const { values, bodyEditor } = editor;

  return (
    <>
      <StackHeader
        onBack={editor.requestClose}
        actions={
          <>
            <IconButton
              icon="more-horizontal"
              label="More"
              onPress={() => sheets.openSheet('menu')}
            />
            <Button label="Save" onPress={editor.saveAndClose} />
          </>
        }
      >
        <TypeButton type={values.type} onPress={() => sheets.openSheet('type')} />
      </StackHeader>
      {isDraftRestored && (
        <Banner
          tone="accent"
          icon="edit-3"
          message="Your unsaved changes are back."
          action={{ label: 'Discard', onPress: () => sheets.openSheet('discard') }}
          style={styles.banner}
        />
      )}
      {!edits.isNew && (
        <StoredItemBanner
          edits={edits}
          hasChanges={editor.hasChanges}
          isSaving={editor.isClosing}
          onReload={onReload}
        />
      )}
      <RichBodyScrollView
        editor={bodyEditor}
        footer={
          <EditorFooter
            editor={editor}
            isNew={edits.isNew}
            onLetGo={() => sheets.openSheet('letGo')}
          />
        }
      >
        <TitleInput editor={editor} autoFocus={edits.values.title === '' && !isDraftRestored} />
        <RichBody
          editor={bodyEditor}
          label="Notes"
          placeholder={values.type === 'memo' ? 'Start writing…' : 'Notes, a checklist, photos…'}
          minHeight={values.type === 'memo' ? MIN_MEMO_BODY_HEIGHT : MIN_BODY_HEIGHT}
        />
        <ItemFields itemId={edits.itemId} values={values} onChange={editor.changeValues} />
      </RichBodyScrollView>
      <EditorSheets editor={editor} edits={edits} sheets={sheets} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginVertical: Spacing.xs },
});
