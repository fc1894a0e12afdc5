import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { ColorName } from '@/shared/constants/colors';
import { GUTTER, MIN_TOUCH_TARGET, Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  /** `radio` for one choice of several, `checkbox` for a filter that toggles. */
  role?: 'button' | 'radio' | 'checkbox';
  count?: number;
  icon?: IconName;
  color?: ColorName;
  isSelected?: boolean;
  /** Adds a remove button, labelled "Remove" and the chip's label. */
  onRemove?(): void;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel,
  role = 'button',
  count,
  icon,
  color,
  isSelected = false,
  onRemove,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const foreground = color ?? (isSelected ? 'accent' : 'textPrimary');
  const defaultLabel = count === undefined ? label : `${label}, ${count}`;
  return (
    <View style={styles.chip}>
      <View style={[styles.pill, isSelected && styles.selectedPill]} />
      <Touchable
        role={role}
        aria-label={accessibilityLabel ?? defaultLabel}
        aria-checked={role === 'button' ? undefined : isSelected}
        onPress={() => onPress()}
        style={[styles.content, onRemove && styles.removableContent]}
      >
        {icon && <Icon name={icon} size={15} color={foreground} />}
        <Text variant="label" color={foreground} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="label" color={isSelected ? foreground : 'textSecondary'}>
            {count}
          </Text>
        )}
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={`Remove ${label}`}
          onPress={() => onRemove()}
          hitSlop={{ left: 4, right: 4 }}
          style={styles.removeButton}
        >
          <Icon name="x" size={15} color={foreground} />
        </Touchable>
      )}
    </View>
  );
}

/** One line of chips that scrolls sideways, with the screen's gutters. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: { flexDirection: 'row', maxWidth: 300 },
  pill: {
    position: 'absolute',
    top: Spacing.xs,
    bottom: Spacing.xs,
    left: 0,
    right: 0,
    borderRadius: Radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.accentBackground, backgroundColor: colors.accentBackground },
  content: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: Spacing.sm,
    paddingHorizontal: 15,
  },
  removableContent: { paddingRight: 0 },
  label: { flexShrink: 1 },
  removeButton: { width: 36, alignItems: 'center', justifyContent: 'center' },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: Spacing.sm, paddingHorizontal: GUTTER, paddingVertical: Spacing.sm },
}));
