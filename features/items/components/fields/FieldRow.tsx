import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ItemValues } from '@/repositories/itemDrafts';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import type { ColorName } from '@/shared/constants/colors';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

/** The props of every field of the item editor. */
export interface FieldProps {
  itemId: string;
  values: ItemValues;
  onChange(changes: Partial<ItemValues>): void;
}

interface FieldRowProps {
  icon: IconName;
  label: string;
  /** Null shows "Add". */
  value: string | null;
  valueColor?: ColorName;
  /** A smaller line under the value. */
  note?: string | null;
  /** Shown in place of `value`, which screen readers still read. */
  children?: ReactNode;
  onPress(): void;
}

export function FieldRow({
  icon,
  label,
  value,
  valueColor,
  note,
  children,
  onPress,
}: FieldRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={[label, value ?? 'Add', note].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon name={icon} size={18} color="textSecondary" />
      <View style={styles.content}>
        <Text color="textSecondary">{label}</Text>
        <View style={styles.value}>
          {children || (
            <Text
              variant="bodyMedium"
              color={value === null ? 'accent' : valueColor}
              align="right"
              numberOfLines={2}
            >
              {value ?? 'Add'}
            </Text>
          )}
          {note ? (
            <Text variant="caption" color="textSecondary" align="right">
              {note}
            </Text>
          ) : null}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md, paddingLeft: GUTTER },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.lg,
    minHeight: 50,
    paddingVertical: Spacing.sm,
    paddingRight: GUTTER,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  value: { flex: 1 },
}));
