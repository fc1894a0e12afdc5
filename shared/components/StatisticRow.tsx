import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/shared/constants/colors';
import { Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Statistic {
  label: string;
  value: number | string;
  icon: IconName;
  color: ColorName;
}

/** A card of a few headline numbers, side by side. */
export function StatisticRow({ statistics }: { statistics: Statistic[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {statistics.map(({ label, value, icon, color }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.cell, index > 0 && styles.divider]}
        >
          <View style={styles.value}>
            <Icon name={icon} size={17} color={color} />
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {value}
            </Text>
          </View>
          <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    paddingVertical: Spacing.md,
    borderRadius: Radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cell: { flex: 1, alignItems: 'center' },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
