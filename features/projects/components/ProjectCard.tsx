import { formatCount } from '@dayleaf/core';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { ProjectSummary } from '@/repositories/projectSummary';
import type { Project } from '@/shared/api/generated';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { Radius, Spacing } from '@/shared/constants/layout';
import {
  POCKET_SHADOW,
  POCKET_TRACK_COLOR,
  PROJECT_SHADES,
} from '@/shared/constants/projectColors';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { useProjectSummary } from '../hooks/useProjectQueries';

const TAB_HEIGHT = 11;
const POCKET_OVERLAP = 14;

interface ProjectCardProps {
  project: Project;
  onOpen(): void;
  onOpenMenu(): void;
}

/** The page that sticks out of the folder, with the next to-dos. */
function PreviewPage({ summary }: { summary: ProjectSummary | undefined }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      {summary?.nextTodos.map(({ id, title }) => (
        <View key={id} style={styles.todo}>
          <Icon name="circle" size={11} color="textSecondary" />
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.todoTitle}>
            {title}
          </Text>
        </View>
      ))}
      {summary?.openCount === 0 && (
        <Text variant="caption" color="textSecondary">
          {summary.doneCount > 0 ? 'All done' : 'No to-dos yet'}
        </Text>
      )}
    </View>
  );
}

export function ProjectCard({ project, onOpen, onOpenMenu }: ProjectCardProps): ReactElement {
  const styles = useStyles();
  const gradientId = useId();
  const summary = useProjectSummary(project.id);
  const { cover, pocket } = PROJECT_SHADES[project.color];
  const details = summary
    ? `${formatCount(summary.sheetCount, 'sheet')} · ${summary.openCount} open`
    : ' ';
  const doneFraction = summary?.doneCount
    ? summary.doneCount / (summary.doneCount + summary.openCount)
    : 0;

  return (
    <View style={styles.fill}>
      <Touchable
        aria-label={`${project.title}, ${details}`}
        onPress={() => onOpen()}
        onLongPress={() => onOpenMenu()}
        style={styles.card}
      >
        <View style={[styles.tab, { backgroundColor: cover }]} />
        <View style={[styles.cover, { backgroundColor: cover }]} />
        <PreviewPage summary={summary} />
        <View style={[styles.pocket, { backgroundColor: pocket[0] }]}>
          <View style={styles.gradient}>
            <Svg aria-hidden width="100%" height="100%">
              <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                  <Stop offset="0" stopColor={pocket[0]} />
                  <Stop offset="1" stopColor={pocket[1]} />
                </LinearGradient>
              </Defs>
              <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
            </Svg>
          </View>
          <Text variant="bodyStrong" color="onPrimary" numberOfLines={2}>
            {project.title}
          </Text>
          <Text variant="caption" color="onPrimary" style={styles.details}>
            {details}
          </Text>
          <View style={styles.track}>
            <View style={[styles.progress, { width: `${doneFraction * 100}%` }]} />
          </View>
        </View>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon="more-horizontal"
          label={`Options for ${project.title}`}
          variant="plain"
          iconColor="onPrimary"
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flexGrow: 1 },
  card: { flexGrow: 1, paddingTop: TAB_HEIGHT + 9 },
  tab: {
    position: 'absolute',
    top: 0,
    width: '48%',
    height: 40,
    borderTopLeftRadius: Radius.md,
    borderTopRightRadius: Radius.lg,
  },
  cover: {
    ...StyleSheet.absoluteFill,
    top: TAB_HEIGHT,
    bottom: Spacing.xl,
    borderRadius: Radius.lg,
  },
  page: {
    minHeight: 62 + POCKET_OVERLAP,
    gap: 3,
    marginHorizontal: 9,
    padding: 10,
    paddingBottom: Spacing.sm + POCKET_OVERLAP,
    borderRadius: 10,
    backgroundColor: colors.surface,
  },
  todo: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  todoTitle: { flex: 1 },
  pocket: {
    flexGrow: 1,
    marginTop: -POCKET_OVERLAP,
    padding: Spacing.md,
    paddingBottom: Spacing.xl,
    borderRadius: Radius.lg,
    boxShadow: POCKET_SHADOW,
  },
  gradient: { ...StyleSheet.absoluteFill, overflow: 'hidden', borderRadius: Radius.lg },
  details: { flexGrow: 1 },
  menuButton: { position: 'absolute', right: 0, bottom: 0 },
  track: {
    height: 5,
    marginTop: 14,
    marginRight: Spacing.xxxl,
    borderRadius: Radius.pill,
    backgroundColor: POCKET_TRACK_COLOR,
  },
  progress: { height: '100%', borderRadius: Radius.pill, backgroundColor: colors.onPrimary },
}));
