import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/shared/constants/colors';
import { Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
  allowFontScaling?: boolean;
}

/** A small read-only value, such as a date, a tag or a streak. */
export function Badge({
  label,
  icon,
  color = 'textSecondary',
  allowFontScaling,
}: BadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        allowFontScaling={allowFontScaling}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: Spacing.sm,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.sm,
    backgroundColor: colors.surfaceMuted,
  },
  label: { flexShrink: 1 },
}));
