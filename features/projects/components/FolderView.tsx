import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DashedButton } from '@/features/boards/components/DashedButton';
import type { ProjectTree } from '@/repositories/projectTree';
import { EmptyState } from '@/shared/components/EmptyState';
import { Spacing } from '@/shared/constants/layout';
import {
  countProjects,
  getArchivedContents,
  getFolderContents,
  type FolderContents,
} from '../utils/folderContents';
import { FolderRow } from './FolderRow';
import { NewProjectSheet } from './NewProjectSheet';
import { ProjectGrid } from './ProjectGrid';

function hasEntries({ folders, projects }: FolderContents): boolean {
  return folders.length + projects.length > 0;
}

/** The contents of a folder, or of the root when `folderId` is null. */
export function FolderView({
  tree,
  folderId,
}: {
  tree: ProjectTree;
  folderId: string | null;
}): ReactElement {
  const navigation = useNavigation();
  const [isCreating, setIsCreating] = useState(false);
  const contents = getFolderContents(tree, folderId);
  const archivedContents = getArchivedContents(tree);
  const createAction = { label: 'New project', onPress: () => setIsCreating(true) };

  return (
    <>
      <ProjectGrid
        tree={tree}
        contents={contents}
        emptyState={
          <EmptyState
            icon="folder"
            title={folderId === null ? 'No projects yet' : 'This folder is empty'}
            message="Give a trip, a goal or a piece of work its own boards."
            action={createAction}
          />
        }
        footer={
          <View style={styles.footer}>
            {hasEntries(contents) && <DashedButton {...createAction} />}
            {folderId === null && hasEntries(archivedContents) && (
              <FolderRow
                name="Archived"
                icon="archive"
                projectCount={countProjects(tree, archivedContents)}
                onOpen={() => navigation.navigate('ArchivedProjects')}
              />
            )}
          </View>
        }
      />
      <NewProjectSheet
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        folderId={folderId}
      />
    </>
  );
}

const styles = StyleSheet.create({ footer: { gap: Spacing.sm, paddingTop: 14 } });
