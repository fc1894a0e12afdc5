import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { MissingContainer } from '@/features/projects/components/MissingContainer';
import { loadProjectTree } from '@/repositories/projectTree';
import { listProjectSheets } from '@/repositories/sheets';
import { markProjectOpened } from '@/services/commands/projects';
import { useCommand } from '@/services/hooks/useCommand';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { usePreference } from '@/services/hooks/usePreference';
import { Screen } from '@/shared/components/Screen';
import { ProjectSheets } from '../components/ProjectSheets';

type ProjectScreenProps = StaticScreenProps<{
  projectId: string;
  sheetId?: string;
  elementId?: string;
}>;

export function ProjectScreen({ route }: ProjectScreenProps): ReactElement {
  const { projectId, sheetId, elementId } = route.params;
  const navigation = useNavigation();
  const runCommand = useCommand();
  const lastSheetId = usePreference<string | null>(`lastSheetId.${projectId}`, null);
  const query = useLocalQuery({
    queryKey: ['projectWithSheets', projectId],
    topics: ['folder', 'project', 'sheet'],
    load: async (database) => {
      const project = (await loadProjectTree(database)).projects.find(({ id }) => id === projectId);
      return project ? { project, sheets: await listProjectSheets(database, projectId) } : null;
    },
  });

  const openedProjectId = query.data?.project.id;
  const recordOpening = useEffectEvent((id: string) =>
    runCommand((database) => markProjectOpened(database, id)),
  );
  useEffect(() => {
    if (openedProjectId) void recordOpening(openedProjectId);
  }, [openedProjectId]);

  function selectSheet(newSheetId: string | undefined): void {
    navigation.dispatch(CommonActions.setParams({ sheetId: newSheetId, elementId: undefined }));
    lastSheetId.setValue(newSheetId ?? null);
  }

  if (!query.data) return <MissingContainer noun="project" query={query} />;

  const { project, sheets } = query.data;
  const activeSheets = sheets.filter(({ archivedAt }) => archivedAt === null);
  const selectedSheet =
    sheets.find(({ id }) => id === sheetId) ??
    activeSheets.find(({ id }) => id === lastSheetId.value) ??
    activeSheets[0];
  return (
    <Screen isFullWidth>
      {lastSheetId.isLoaded && (
        <ProjectSheets
          project={project}
          sheets={sheets}
          selectedSheet={selectedSheet}
          initialElementId={elementId}
          onSelectSheet={selectSheet}
          onLeave={navigation.goBack}
        />
      )}
    </Screen>
  );
}
