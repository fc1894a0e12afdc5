import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DueSelection } from '@/features/items/utils/dueSelection';
import type { Priority } from '@/shared/api/generated';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import type { ColorName } from '@/shared/constants/colors';
import { PRIORITY_APPEARANCE } from '@/shared/constants/itemAppearance';
import { MIN_TOUCH_TARGET, Radius, Spacing } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';
import { useToday } from '@/shared/hooks/useToday';
import { formatShortDate, formatTime } from '@/shared/utils/formatDate';

interface Editable {
  /** Undefined on a resolved card, whose values can no longer be edited. */
  onPress?(): void;
}

interface ValueChipProps extends Editable {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function ValueRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

/** Unlike a `Badge` it wraps, because a card shows the whole of what will change. */
export function ValueChip({
  label,
  icon,
  color = 'textSecondary',
  onPress,
}: ValueChipProps): ReactElement {
  const { colors } = useTheme();
  const content = (
    <View style={[styles.chipContent, { backgroundColor: colors.surfaceMuted }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="captionStrong" color={color} style={styles.chipLabel}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return <View style={styles.readOnlyChip}>{content}</View>;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Edits this value"
      onPress={() => onPress()}
      style={styles.chip}
    >
      {content}
    </Touchable>
  );
}

export function DueChips({
  date,
  time,
  isUnresolved,
  onPress,
}: DueSelection & Editable & { isUnresolved?: boolean }): ReactElement {
  const { today } = useToday();
  const emptyLabel = isUnresolved ? 'Which day?' : 'No date';
  return (
    <>
      <ValueChip
        icon="calendar"
        label={date === null || isUnresolved ? emptyLabel : formatShortDate(date, today)}
        color={isUnresolved ? 'warning' : undefined}
        onPress={onPress}
      />
      {time !== null && <ValueChip icon="clock" label={formatTime(time)} onPress={onPress} />}
    </>
  );
}

export function PriorityChip({
  priority,
  onPress,
}: Editable & { priority: Priority }): ReactElement {
  const { label, color } = PRIORITY_APPEARANCE[priority];
  const chipLabel = priority === 'none' ? 'No priority' : `${label} priority`;
  return <ValueChip icon="flag" label={chipLabel} color={color} onPress={onPress} />;
}

/** The value that a change replaces, struck through and followed by an arrow. */
export function PreviousValue({ label }: { label: string }): ReactElement {
  return (
    <View accessible role="note" aria-label={`From ${label} to`} style={styles.previousValue}>
      <Text variant="detail" color="textSecondary" style={styles.previousLabel}>
        {label}
      </Text>
      <Icon name="arrow-right" size={14} color="textSecondary" />
    </View>
  );
}

export function CardNote({
  text,
  color = 'textSecondary',
  numberOfLines,
}: {
  text: string;
  color?: ColorName;
  numberOfLines?: number;
}): ReactElement {
  return (
    <Text variant="detail" color={color} numberOfLines={numberOfLines} style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  chip: {
    maxWidth: '100%',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
  chipContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingVertical: Spacing.xs,
    paddingHorizontal: Spacing.sm,
    borderRadius: Radius.sm,
  },
  chipLabel: { flexShrink: 1 },
  readOnlyChip: { maxWidth: '100%', paddingVertical: 6 },
  previousValue: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  previousLabel: { flexShrink: 1, textDecorationLine: 'line-through' },
  note: { marginTop: Spacing.xxs, marginBottom: Spacing.sm },
});
