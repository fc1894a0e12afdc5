import { formatCount } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { listActiveProjects } from '@/repositories/projectTree';
import { TabHeader } from '@/shared/components/Header';
import { QueryView } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import { FolderView } from '../components/FolderView';
import { NewFolderButton } from '../components/NewFolderButton';
import { useProjectTree } from '../hooks/useProjectQueries';

export function ProjectsScreen(): ReactElement {
  const query = useProjectTree();
  return (
    <Screen isTab>
      <TabHeader
        title="Projects"
        label={query.data ? formatCount(listActiveProjects(query.data).length, 'project') : ''}
        actions={<NewFolderButton parentId={null} />}
      />
      <QueryView query={query}>{(tree) => <FolderView tree={tree} folderId={null} />}</QueryView>
    </Screen>
  );
}
