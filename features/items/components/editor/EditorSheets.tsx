import type { ReactElement } from 'react';
import type { ItemEdits } from '@/services/commands/itemEdits';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { MenuSheet, type MenuAction } from '@/shared/components/MenuSheet';
import { ITEM_TYPE_APPEARANCE } from '@/shared/constants/itemAppearance';
import { useToday } from '@/shared/hooks/useToday';
import type { ItemEditor } from '../../hooks/useItemEditor';
import type { SheetState } from '../../hooks/useSheetState';
import { createLetGoOperation, ItemOperations } from '../../utils/itemOperations';
import { getTypeChanges } from '../../utils/valueChanges';
import { ItemTypeSheet } from '../ItemTypeSheet';
import { LetGoSheet } from '../LetGoSheet';

export type EditorSheetName = 'type' | 'menu' | 'letGo' | 'discard';

interface EditorSheetsProps {
  editor: ItemEditor;
  edits: ItemEdits;
  sheets: SheetState<EditorSheetName>;
}

export function EditorSheets({
  editor,
  edits: { isNew, baseValues },
  sheets,
}: EditorSheetsProps): ReactElement {
  const { values, hasChanges, changeValues, saveAndClose } = editor;
  const { today, timeZone } = useToday();

  function deleteItem(): void {
    // A cleared title would fail the save that comes first.
    if (values.title.trim() === '') changeValues({ title: baseValues.title });
    void saveAndClose(ItemOperations.delete);
  }

  const menuActions: MenuAction[] = [
    {
      label: 'Duplicate',
      icon: 'copy',
      isHidden: isNew,
      onPress: () => saveAndClose(ItemOperations.duplicate),
    },
    {
      label: 'Archive',
      icon: 'archive',
      isHidden: isNew || values.status === 'archived',
      onPress: () => saveAndClose(ItemOperations.archive),
    },
    {
      label: 'Discard changes',
      icon: 'x-circle',
      isHidden: !isNew && !hasChanges,
      onPress: () => sheets.openSheet('discard'),
    },
    { label: 'Delete', icon: 'trash-2', isDestructive: true, isHidden: isNew, onPress: deleteItem },
  ];

  return (
    <>
      <ItemTypeSheet
        {...sheets.getVisibility('type')}
        type={values.type}
        onChange={(type) => changeValues(getTypeChanges(values, type, today, timeZone))}
      />
      <MenuSheet
        {...sheets.getVisibility('menu')}
        title={values.title.trim() || ITEM_TYPE_APPEARANCE[values.type].label}
        actions={menuActions}
      />
      <LetGoSheet
        {...sheets.getVisibility('letGo')}
        itemTitle={values.title}
        onConfirm={(reason) => saveAndClose(createLetGoOperation(reason))}
      />
      <ConfirmSheet
        {...sheets.getVisibility('discard')}
        title="Discard your changes?"
        message="They haven't been saved, and can't be brought back."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={editor.discardAndClose}
      />
    </>
  );
}
