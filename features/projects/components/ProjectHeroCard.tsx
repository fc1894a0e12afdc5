import { formatCount } from '@dayleaf/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listActiveProjects } from '@/repositories/projectTree';
import type { Project } from '@/shared/api/generated';
import { Icon } from '@/shared/components/Icon';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { GUTTER, Radius, Shadow, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { useProjectSummary, useProjectTree } from '../hooks/useProjectQueries';
import { ProjectGlyph } from './ProjectGlyph';

function HeroCard({ project }: { project: Project }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const summary = useProjectSummary(project.id);
  const { doneCount = 0, openCount = 0, sheetCount = 0 } = summary ?? {};
  const todoCount = doneCount + openCount;
  const progressText =
    todoCount > 0 ? `${doneCount} of ${todoCount}` : formatCount(sheetCount, 'sheet');

  return (
    <Touchable
      aria-label={`Continue ${project.title}, ${progressText}`}
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
      style={styles.card}
    >
      <ProjectGlyph color={project.color} size={60} />
      <View style={styles.fill}>
        <Text variant="overline" color="accent">
          Continue
        </Text>
        <Text variant="subheading" numberOfLines={1}>
          {project.title}
        </Text>
        <View style={styles.progress}>
          {todoCount > 0 && (
            <View style={styles.fill}>
              <ProgressBar fraction={doneCount / todoCount} label="To-dos done" />
            </View>
          )}
          {summary && (
            <Text variant="caption" color="textSecondary">
              {progressText}
            </Text>
          )}
        </View>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

/** The most recently opened project that is not archived. */
export function ProjectHeroCard(): ReactElement | null {
  const { data: tree } = useProjectTree();
  const project = tree && listActiveProjects(tree)[0];
  return project ? <HeroCard project={project} /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginHorizontal: GUTTER,
    marginBottom: Spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: Spacing.md,
    borderRadius: Radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: Shadow.card,
  },
  fill: { flex: 1 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md, minHeight: 20 },
}));
