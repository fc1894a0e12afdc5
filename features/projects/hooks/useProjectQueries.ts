import type { UseQueryResult } from '@tanstack/react-query';
import { loadProjectSummary, type ProjectSummary } from '@/repositories/projectSummary';
import { loadProjectTree, type ProjectTree } from '@/repositories/projectTree';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';

export function useProjectTree(): UseQueryResult<ProjectTree> {
  return useLocalQuery({
    queryKey: ['projectTree'],
    topics: ['folder', 'project'],
    load: loadProjectTree,
  });
}

/** Returns undefined while loading. */
export function useProjectSummary(projectId: string): ProjectSummary | undefined {
  return useLocalQuery({
    queryKey: ['projectSummary', projectId],
    topics: ['sheet', 'boardElement', 'item'],
    load: (database) => loadProjectSummary(database, projectId),
  }).data;
}
