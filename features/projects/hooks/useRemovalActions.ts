import type { Database } from '@/repositories/database';
import { deleteEntity } from '@/services/commands/entities';
import { setArchived } from '@/services/commands/projects';
import { useCommand } from '@/services/hooks/useCommand';
import type { MenuAction } from '@/shared/components/MenuSheet';

const NOUNS = { folder: 'Folder', project: 'Project', sheet: 'Sheet' };

/** Returns the Archive (or Unarchive) and Delete entries of a container's menu. Both offer Undo. */
export function useRemovalActions(
  entityType: keyof typeof NOUNS,
  { id, archivedAt }: { id: string; archivedAt: string | null },
  onRemove?: () => void,
): MenuAction[] {
  const runCommand = useCommand();
  const noun = NOUNS[entityType];

  async function removeContainer(
    command: (database: Database) => Promise<void>,
    undoMessage: string,
  ): Promise<void> {
    if (await runCommand(command, { undoMessage })) onRemove?.();
  }

  return [
    {
      label: `Archive ${entityType}`,
      icon: 'archive',
      isHidden: archivedAt !== null,
      onPress: () =>
        removeContainer(
          (database) => setArchived(database, entityType, id, true),
          `${noun} archived`,
        ),
    },
    {
      label: `Unarchive ${entityType}`,
      icon: 'rotate-ccw',
      isHidden: archivedAt === null,
      onPress: () =>
        runCommand((database) => setArchived(database, entityType, id, false), {
          undoMessage: `${noun} unarchived`,
        }),
    },
    {
      label: `Delete ${entityType}`,
      icon: 'trash-2',
      isDestructive: true,
      onPress: () =>
        removeContainer(
          (database) => deleteEntity(database, entityType, id),
          `${noun} moved to Trash`,
        ),
    },
  ];
}
