import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { MissingContainer } from '@/features/projects/components/MissingContainer';
import { loadProjectTree } from '@/repositories/projectTree';
import { listProjectSheets } from '@/repositories/sheets';
import { markProjectOpened } from '@/services/commands/projects';
import { useCommand } from '@/services/hooks/useCommand';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { usePreference } from '@/services/hooks/usePreference';
import type { Sheet } from '@/shared/api/generated';
import { Screen } from '@/shared/components/Screen';
import { ProjectSheets } from '../components/ProjectSheets';

type ProjectScreenProps = StaticScreenProps<{
  projectId: string;
  sheetId?: string;
  elementId?: string;
}>;

/** An archived sheet shows only when the route asks for it. */
function findSheetToShow(
  sheets: Sheet[],
  requestedId: string | undefined,
  lastShownId: string | null,
): Sheet | undefined {
  const activeSheets = sheets.filter(({ archivedAt }) => archivedAt === null);
  return (
    sheets.find(({ id }) => id === requestedId) ??
    activeSheets.find(({ id }) => id === lastShownId) ??
    activeSheets[0]
  );
}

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

  const sheets = query.data?.sheets ?? [];
  const selectedSheet = lastSheetId.isLoaded
    ? findSheetToShow(sheets, sheetId, lastSheetId.value)
    : undefined;
  const selectedSheetId = selectedSheet?.id;
  const saveLastSheetId = useEffectEvent(lastSheetId.setValue);
  useEffect(() => {
    if (selectedSheetId) saveLastSheetId(selectedSheetId);
  }, [selectedSheetId]);

  if (!query.data) return <MissingContainer noun="project" query={query} />;
  return (
    <Screen isFullWidth>
      {lastSheetId.isLoaded && (
        <ProjectSheets
          project={query.data.project}
          sheets={sheets}
          selectedSheet={selectedSheet}
          initialElementId={elementId}
          onSelectSheet={(id) =>
            navigation.dispatch(CommonActions.setParams({ sheetId: id, elementId: undefined }))
          }
          onLeave={navigation.goBack}
        />
      )}
    </Screen>
  );
}
