import { createId } from '@dayleaf/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createProject } from '@/services/commands/projects';
import type { ProjectTemplateName } from '@/services/commands/projectTemplates';
import { useCommand } from '@/services/hooks/useCommand';
import type { SheetVisibility } from '@/shared/components/BottomSheet';
import type { Option } from '@/shared/components/OptionSheet';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { Text } from '@/shared/components/Text';
import { PROJECT_COLORS } from '@/shared/constants/projectColors';
import { useProjectTree } from '../hooks/useProjectQueries';
import { ProjectFormSheet, type ProjectFormValues } from './ProjectFormSheet';

const TEMPLATE_OPTIONS: Option<ProjectTemplateName>[] = [
  { value: 'blank', label: 'Blank', description: 'One empty board, yours to shape.' },
  {
    value: 'trip',
    label: 'Trip',
    description: 'A booking checklist, an ideas canvas and a budget.',
  },
  { value: 'goal', label: 'Goal', description: 'First steps, your reasons and milestones.' },
];

export function NewProjectSheet({
  folderId,
  ...visibility
}: SheetVisibility & { folderId: string | null }): ReactElement {
  const navigation = useNavigation();
  const runCommand = useCommand();
  const projectCount = useProjectTree().data?.projects.length ?? 0;
  const [templateName, setTemplateName] = useState<ProjectTemplateName>('blank');

  async function submitProject(values: ProjectFormValues): Promise<boolean> {
    const projectId = createId();
    const isSaved = await runCommand((database) =>
      createProject(database, { ...values, id: projectId, folderId, templateName }),
    );
    if (isSaved) {
      setTemplateName('blank');
      navigation.navigate('Project', { projectId });
    }
    return isSaved;
  }

  return (
    <ProjectFormSheet
      {...visibility}
      title="New project"
      submitLabel="Create project"
      initialValues={{
        title: '',
        color: PROJECT_COLORS[projectCount % PROJECT_COLORS.length] ?? 'clay',
      }}
      onSubmit={submitProject}
    >
      <View style={styles.field}>
        <Text variant="label" color="textSecondary">
          Start from
        </Text>
        <SegmentedControl<ProjectTemplateName>
          options={TEMPLATE_OPTIONS}
          selectedValue={templateName}
          onSelect={setTemplateName}
        />
        <Text variant="caption" color="textSecondary">
          {TEMPLATE_OPTIONS.find(({ value }) => value === templateName)?.description}
        </Text>
      </View>
    </ProjectFormSheet>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
