import { useState, type ReactElement } from 'react';
import { useRemovalActions } from '@/features/projects/hooks/useRemovalActions';
import { updateEntity } from '@/services/commands/entities';
import { moveSheet } from '@/services/commands/sheets';
import { useCommand } from '@/services/hooks/useCommand';
import type { Sheet } from '@/shared/api/generated';
import type { SheetVisibility } from '@/shared/components/BottomSheet';
import { MenuSheet } from '@/shared/components/MenuSheet';
import { TextPromptSheet } from '@/shared/components/TextPromptSheet';

interface SheetMenuProps extends SheetVisibility {
  sheet: Sheet;
  /** The project's unarchived sheets, in order. */
  activeSheets: Sheet[];
  onRemove(): void;
}

export function SheetMenu({
  sheet,
  activeSheets,
  onRemove,
  ...visibility
}: SheetMenuProps): ReactElement {
  const runCommand = useCommand();
  const removalActions = useRemovalActions('sheet', sheet, onRemove);
  const [isRenaming, setIsRenaming] = useState(false);
  const sheetIndex = activeSheets.findIndex(({ id }) => id === sheet.id);

  return (
    <>
      <MenuSheet
        {...visibility}
        title={sheet.title}
        actions={[
          { label: 'Rename sheet', icon: 'edit-2', onPress: () => setIsRenaming(true) },
          {
            label: 'Move left',
            icon: 'arrow-left',
            isHidden: sheetIndex <= 0,
            onPress: () => runCommand((database) => moveSheet(database, sheet.id, -1)),
          },
          {
            label: 'Move right',
            icon: 'arrow-right',
            isHidden: sheetIndex === -1 || sheetIndex === activeSheets.length - 1,
            onPress: () => runCommand((database) => moveSheet(database, sheet.id, 1)),
          },
          ...removalActions,
        ]}
      />
      <TextPromptSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        title="Rename sheet"
        label="Name"
        initialValue={sheet.title}
        onSubmit={(title) =>
          runCommand((database) => updateEntity(database, 'sheet', sheet.id, { title }))
        }
      />
    </>
  );
}
