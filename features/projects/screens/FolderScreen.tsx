import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { isFolderArchived, listFolderPath } from '@/repositories/projectTree';
import { StackHeader } from '@/shared/components/Header';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { FolderMenu } from '../components/FolderMenu';
import { FolderView } from '../components/FolderView';
import { MissingContainer } from '../components/MissingContainer';
import { NewFolderButton } from '../components/NewFolderButton';
import { useProjectTree } from '../hooks/useProjectQueries';

export function FolderScreen({ route }: StaticScreenProps<{ folderId: string }>): ReactElement {
  const { folderId } = route.params;
  const navigation = useNavigation();
  const query = useProjectTree();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const tree = query.data;
  const folder = tree?.folders.find(({ id }) => id === folderId);
  if (!tree || !folder) return <MissingContainer noun="folder" query={query} />;

  const ancestorNames = listFolderPath(tree, folder.parentId).map(({ name }) => name);
  return (
    <Screen>
      <StackHeader
        title={folder.name}
        subtitle={[
          isFolderArchived(tree, folderId) ? 'Archived' : 'Projects',
          ...ancestorNames,
        ].join(' / ')}
        actions={
          <>
            <NewFolderButton parentId={folderId} />
            <IconButton
              icon="more-horizontal"
              label="Folder options"
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      <FolderView tree={tree} folderId={folderId} />
      <FolderMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        folder={folder}
        onRemove={navigation.goBack}
      />
    </Screen>
  );
}
