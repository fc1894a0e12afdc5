import { createId } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSheetState } from '@/features/items/hooks/useSheetState';
import { ProjectMenu } from '@/features/projects/components/ProjectMenu';
import { setArchived } from '@/services/commands/projects';
import { addSheet } from '@/services/commands/sheets';
import { useCommand } from '@/services/hooks/useCommand';
import type { Project, Sheet } from '@/shared/api/generated';
import { Banner } from '@/shared/components/Banner';
import { EmptyState } from '@/shared/components/EmptyState';
import { OptionSheet } from '@/shared/components/OptionSheet';
import { TextPromptSheet } from '@/shared/components/TextPromptSheet';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { useSheetMode } from '../hooks/useSheetMode';
import { ProjectHeader } from './ProjectHeader';
import { MODE_ICONS, SheetBar } from './SheetBar';
import { SheetBoard } from './SheetBoard';
import { SheetMenu } from './SheetMenu';
import { ShortcutsSheet } from './ShortcutsSheet';

interface ProjectSheetsProps {
  project: Project;
  /** Archived ones included. */
  sheets: Sheet[];
  /** Undefined when the project has no sheet to show. */
  selectedSheet: Sheet | undefined;
  initialElementId: string | undefined;
  onSelectSheet(sheetId: string | undefined): void;
  onLeave(): void;
}

export function ProjectSheets({
  project,
  sheets,
  selectedSheet,
  initialElementId,
  onSelectSheet,
  onLeave,
}: ProjectSheetsProps): ReactElement {
  const runCommand = useCommand();
  const { sheet, selectMode } = useSheetMode(selectedSheet);
  const { openSheet: openPanel, getVisibility } = useSheetState<
    'project' | 'sheet' | 'newSheet' | 'archivedSheets' | 'shortcuts'
  >();
  const activeSheets = sheets.filter(({ archivedAt }) => archivedAt === null);
  const archivedSheets = sheets.filter(({ archivedAt }) => archivedAt !== null);

  async function createSheet(title: string): Promise<boolean> {
    const id = createId();
    const isSaved = await runCommand((database) =>
      addSheet(database, { id, projectId: project.id, title }),
    );
    if (isSaved) onSelectSheet(id);
    return isSaved;
  }

  return (
    <>
      <ProjectHeader project={project} onOpenMenu={() => openPanel('project')} />
      {sheet ? (
        <>
          <SheetBar
            sheets={sheet.archivedAt === null ? activeSheets : [...activeSheets, sheet]}
            selectedSheet={sheet}
            onSelectSheet={onSelectSheet}
            onSelectMode={selectMode}
            onOpenMenu={() => openPanel('sheet')}
            onAddSheet={() => openPanel('newSheet')}
          />
          {sheet.archivedAt !== null && (
            <Banner
              icon="archive"
              message="This sheet is archived."
              action={{
                label: 'Unarchive',
                onPress: () =>
                  runCommand((database) => setArchived(database, 'sheet', sheet.id, false)),
              }}
              style={styles.banner}
            />
          )}
          <SheetBoard
            key={`${sheet.id} ${initialElementId}`}
            sheet={sheet}
            otherSheets={activeSheets.filter(({ id }) => id !== sheet.id)}
            initialElementId={initialElementId}
            onSelectMode={selectMode}
            onShowShortcuts={() => openPanel('shortcuts')}
          />
          <SheetMenu
            {...getVisibility('sheet')}
            sheet={sheet}
            activeSheets={activeSheets}
            onRemove={() => onSelectSheet(undefined)}
          />
        </>
      ) : (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            icon="columns"
            title="No sheets here"
            message="A sheet holds this project's cards and notes."
            action={{ label: 'Add sheet', onPress: () => openPanel('newSheet') }}
          />
        </ScrollView>
      )}
      <ProjectMenu
        {...getVisibility('project')}
        project={project}
        onRemove={onLeave}
        extraActions={[
          {
            label: 'Sheet options',
            icon: 'columns',
            description: sheet?.title,
            isHidden: !sheet,
            onPress: () => openPanel('sheet'),
          },
          {
            label: 'Archived sheets',
            icon: 'inbox',
            isHidden: archivedSheets.length === 0,
            onPress: () => openPanel('archivedSheets'),
          },
          { label: 'Keyboard shortcuts', icon: 'command', onPress: () => openPanel('shortcuts') },
        ]}
      />
      <TextPromptSheet
        {...getVisibility('newSheet')}
        title="New sheet"
        label="Name"
        placeholder="Ideas"
        submitLabel="Add"
        onSubmit={createSheet}
      />
      <OptionSheet
        {...getVisibility('archivedSheets')}
        title="Archived sheets"
        options={archivedSheets.map(({ id, title, mode }) => ({
          value: id,
          label: title,
          icon: MODE_ICONS[mode],
        }))}
        selectedValue={sheet?.id}
        onSelect={onSelectSheet}
      />
      <ShortcutsSheet {...getVisibility('shortcuts')} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginTop: Spacing.sm },
  emptyContent: { flexGrow: 1 },
});
