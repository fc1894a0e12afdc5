import { StackActions, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ProjectTree } from '@/repositories/projectTree';
import type { Folder, Project } from '@/shared/api/generated';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { useContentWidth } from '@/shared/hooks/useContentWidth';
import { useIsLargeText } from '@/shared/hooks/useIsLargeText';
import { useTargetSheet } from '@/shared/hooks/useTargetSheet';
import { splitIntoChunks } from '@/shared/utils/collections';
import { countProjects, getFolderContents, type FolderContents } from '../utils/folderContents';
import { FolderMenu } from './FolderMenu';
import { FolderRow } from './FolderRow';
import { ProjectCard } from './ProjectCard';
import { ProjectMenu } from './ProjectMenu';

const MIN_CARD_WIDTH = 156;
const MAX_COLUMN_COUNT = 3;

type GridRow = Folder | Project[];

interface ProjectGridProps {
  tree: ProjectTree;
  contents: FolderContents;
  emptyState: ReactElement;
  footer?: ReactElement;
}

/** Folders as rows, then projects as cards, each with its menu. */
export function ProjectGrid({
  tree,
  contents,
  emptyState,
  footer,
}: ProjectGridProps): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const fittingCount = Math.floor(
    (useContentWidth() - 2 * GUTTER) / (MIN_CARD_WIDTH * (isLargeText ? fontScale : 1)),
  );
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));
  const menu = useTargetSheet<string>();
  const menuVisibility = { isOpen: menu.isOpen, onClose: menu.close };
  const menuFolder = tree.folders.find(({ id }) => id === menu.target);
  const menuProject = tree.projects.find(({ id }) => id === menu.target);

  function renderFolder({ id, name }: Folder): ReactElement {
    return (
      <FolderRow
        name={name}
        projectCount={countProjects(tree, getFolderContents(tree, id))}
        onOpen={() => navigation.dispatch(StackActions.push('Folder', { folderId: id }))}
        onOpenMenu={() => menu.open(id)}
      />
    );
  }

  function renderProjects(projects: Project[]): ReactElement {
    const cells = Array.from({ length: columnCount }, (_, index) => projects[index]);
    return (
      <View style={styles.cardRow}>
        {cells.map((project, index) => (
          <View key={index} style={styles.cell}>
            {project && (
              <ProjectCard
                project={project}
                onOpen={() => navigation.navigate('Project', { projectId: project.id })}
                onOpenMenu={() => menu.open(project.id)}
              />
            )}
          </View>
        ))}
      </View>
    );
  }

  return (
    <>
      <FlashList<GridRow>
        data={[...contents.folders, ...splitIntoChunks(contents.projects, columnCount)]}
        keyExtractor={(row, index) => (Array.isArray(row) ? String(index) : row.id)}
        getItemType={(row) => (Array.isArray(row) ? 'projects' : 'folder')}
        renderItem={({ item: row }) =>
          Array.isArray(row) ? renderProjects(row) : renderFolder(row)
        }
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
      />
      {menuFolder && <FolderMenu {...menuVisibility} folder={menuFolder} />}
      {menuProject && <ProjectMenu {...menuVisibility} project={menuProject} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: Spacing.xxl },
  cardRow: { flexDirection: 'row', gap: Spacing.md, paddingTop: 14 },
  cell: { flex: 1 },
});
