import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet, type SheetVisibility } from '@/shared/components/BottomSheet';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Spacing } from '@/shared/constants/layout';
import { useProjectTree } from '../hooks/useProjectQueries';
import { listDestinationFolders } from '../utils/folderContents';

const MAX_INDENT_DEPTH = 6;
const ROOT_DESTINATION = { folder: { id: null, name: 'Projects' }, depth: 0 };

interface FolderPickerSheetProps extends SheetVisibility {
  currentFolderId: string | null;
  /** The folder that is being moved, which cannot go inside itself. */
  movedFolderId?: string;
  onSelect(folder: { id: string | null; name: string }): void;
}

export function FolderPickerSheet({
  currentFolderId,
  movedFolderId,
  onSelect,
  ...visibility
}: FolderPickerSheetProps): ReactElement {
  const { data: tree } = useProjectTree();
  const destinations = [
    ROOT_DESTINATION,
    ...(tree ? listDestinationFolders(tree, movedFolderId) : []),
  ];
  return (
    <BottomSheet {...visibility} title="Move to folder">
      {destinations.map(({ folder, depth }) => (
        <View
          key={String(folder.id)}
          style={{ paddingLeft: Math.min(depth, MAX_INDENT_DEPTH) * Spacing.xl }}
        >
          <ListRow
            role="radio"
            aria-checked={folder.id === currentFolderId}
            title={folder.name}
            icon={folder.id === null ? 'grid' : 'folder'}
            trailing={folder.id === currentFolderId && <Icon name="check" color="accent" />}
            hasDivider={false}
            onPress={() => {
              visibility.onClose();
              if (folder.id !== currentFolderId) onSelect(folder);
            }}
          />
        </View>
      ))}
    </BottomSheet>
  );
}
