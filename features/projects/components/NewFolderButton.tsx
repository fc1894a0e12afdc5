import { useState, type ReactElement } from 'react';
import { createEntity } from '@/services/commands/entities';
import { useCommand } from '@/services/hooks/useCommand';
import { IconButton } from '@/shared/components/IconButton';
import { TextPromptSheet } from '@/shared/components/TextPromptSheet';

export function NewFolderButton({ parentId }: { parentId: string | null }): ReactElement {
  const runCommand = useCommand();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="folder-plus" label="New folder" onPress={() => setIsOpen(true)} />
      <TextPromptSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="New folder"
        label="Name"
        placeholder="Home and family"
        submitLabel="Create folder"
        onSubmit={(name) =>
          runCommand((database) => createEntity(database, 'folder', { name, parentId }))
        }
      />
    </>
  );
}
