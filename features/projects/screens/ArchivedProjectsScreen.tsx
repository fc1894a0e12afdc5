import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '@/shared/components/EmptyState';
import { StackHeader } from '@/shared/components/Header';
import { QueryView } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import { ProjectGrid } from '../components/ProjectGrid';
import { useProjectTree } from '../hooks/useProjectQueries';
import { getArchivedContents } from '../utils/folderContents';

export function ArchivedProjectsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useProjectTree();
  const emptyState = (
    <EmptyState
      icon="archive"
      title="Nothing archived"
      message="Archive a finished project to keep it out of the way."
      action={{ label: 'Back to projects', onPress: navigation.goBack }}
    />
  );
  return (
    <Screen>
      <StackHeader title="Archived" subtitle="Out of the way, never deleted" />
      <QueryView query={query}>
        {(tree) => (
          <ProjectGrid tree={tree} contents={getArchivedContents(tree)} emptyState={emptyState} />
        )}
      </QueryView>
    </Screen>
  );
}
