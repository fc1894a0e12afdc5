import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/shared/constants/colors';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { useIsLargeText } from '@/shared/hooks/useIsLargeText';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled' | 'onLongPress'
> {
  title: string;
  subtitle?: string;
  /** Text at the trailing edge, such as a setting's current value. */
  value?: string;
  valueColor?: ColorName;
  icon?: IconName;
  /** Colours the icon and the title. */
  color?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  hasDivider?: boolean;
  onPress?(): void;
}

/** A flat row with an inset divider. With `onPress` the whole row is one control. */
export function ListRow({
  title,
  subtitle,
  value,
  valueColor = 'textSecondary',
  icon,
  color,
  leading,
  trailing,
  hasChevron,
  hasDivider = true,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isValueBelow = useIsLargeText();
  const content = (
    <>
      {icon ? <Icon name={icon} color={color ?? 'textSecondary'} /> : leading}
      <View style={[styles.body, hasDivider && styles.divider]}>
        <View style={styles.labels}>
          <Text variant="bodyMedium" color={color} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
          {value && isValueBelow ? <Text color={valueColor}>{value}</Text> : null}
        </View>
        {value && !isValueBelow ? (
          <Text color={valueColor} align="right" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        ) : null}
        {trailing}
        {hasChevron && <Icon name="chevron-right" size={18} color="textSecondary" />}
      </View>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md, paddingLeft: GUTTER },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    minHeight: 52,
    paddingVertical: 10,
    paddingRight: GUTTER,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  labels: { flex: 1 },
  value: { maxWidth: '60%' },
}));
