import type { ReactElement } from 'react';
import { useSheetState } from '@/features/items/hooks/useSheetState';
import { updateEntity } from '@/services/commands/entities';
import { useCommand } from '@/services/hooks/useCommand';
import type { Project } from '@/shared/api/generated';
import type { SheetVisibility } from '@/shared/components/BottomSheet';
import { MenuSheet, type MenuAction } from '@/shared/components/MenuSheet';
import { useRemovalActions } from '../hooks/useRemovalActions';
import { FolderPickerSheet } from './FolderPickerSheet';
import { ProjectFormSheet } from './ProjectFormSheet';

interface ProjectMenuProps extends SheetVisibility {
  project: Project;
  extraActions?: MenuAction[];
  /** Called once the project is archived or deleted. */
  onRemove?(): void;
}

export function ProjectMenu({
  project,
  extraActions = [],
  onRemove,
  ...visibility
}: ProjectMenuProps): ReactElement {
  const runCommand = useCommand();
  const removalActions = useRemovalActions('project', project, onRemove);
  const { openSheet, getVisibility } = useSheetState<'edit' | 'move'>();
  return (
    <>
      <MenuSheet
        {...visibility}
        title={project.title}
        actions={[
          { label: 'Rename or recolour', icon: 'edit-2', onPress: () => openSheet('edit') },
          { label: 'Move to folder', icon: 'folder', onPress: () => openSheet('move') },
          ...extraActions,
          ...removalActions,
        ]}
      />
      <ProjectFormSheet
        {...getVisibility('edit')}
        title="Edit project"
        submitLabel="Save"
        initialValues={{ title: project.title, color: project.color }}
        onSubmit={(values) =>
          runCommand((database) => updateEntity(database, 'project', project.id, values))
        }
      />
      <FolderPickerSheet
        {...getVisibility('move')}
        currentFolderId={project.folderId}
        onSelect={({ id: folderId, name }) =>
          runCommand((database) => updateEntity(database, 'project', project.id, { folderId }), {
            undoMessage: `Moved to ${name}`,
          })
        }
      />
    </>
  );
}
