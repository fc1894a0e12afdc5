import type { ReactElement } from 'react';
import { useSheetState } from '@/features/items/hooks/useSheetState';
import { updateEntity } from '@/services/commands/entities';
import { moveFolder } from '@/services/commands/projects';
import { useCommand } from '@/services/hooks/useCommand';
import type { Folder } from '@/shared/api/generated';
import type { SheetVisibility } from '@/shared/components/BottomSheet';
import { MenuSheet } from '@/shared/components/MenuSheet';
import { TextPromptSheet } from '@/shared/components/TextPromptSheet';
import { useRemovalActions } from '../hooks/useRemovalActions';
import { FolderPickerSheet } from './FolderPickerSheet';

interface FolderMenuProps extends SheetVisibility {
  folder: Folder;
  /** Called once the folder is archived or deleted. */
  onRemove?(): void;
}

export function FolderMenu({ folder, onRemove, ...visibility }: FolderMenuProps): ReactElement {
  const runCommand = useCommand();
  const removalActions = useRemovalActions('folder', folder, onRemove);
  const { openSheet, getVisibility } = useSheetState<'rename' | 'move'>();
  return (
    <>
      <MenuSheet
        {...visibility}
        title={folder.name}
        actions={[
          { label: 'Rename folder', icon: 'edit-2', onPress: () => openSheet('rename') },
          { label: 'Move to folder', icon: 'folder', onPress: () => openSheet('move') },
          ...removalActions,
        ]}
      />
      <TextPromptSheet
        {...getVisibility('rename')}
        title="Rename folder"
        label="Name"
        initialValue={folder.name}
        onSubmit={(name) =>
          runCommand((database) => updateEntity(database, 'folder', folder.id, { name }))
        }
      />
      <FolderPickerSheet
        {...getVisibility('move')}
        currentFolderId={folder.parentId}
        movedFolderId={folder.id}
        onSelect={({ id, name }) =>
          runCommand((database) => moveFolder(database, folder.id, id), {
            undoMessage: `Moved to ${name}`,
          })
        }
      />
    </>
  );
}
