import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/shared/components/Text';
import { Radius, Shadow, Spacing } from '@/shared/constants/layout';
import { MapColors } from '@/shared/constants/mapColors';
import { createThemedStyles, useTheme } from '@/shared/hooks/useTheme';
import { MAX_PIN_LABEL_WIDTH, PIN_SIZE } from '../utils/clusterPins';

const BADGE_SIZE = 28;
const MAX_SHOWN_COUNT = 99;

export function MapPin({ eventCount, label }: { eventCount: number; label: string }): ReactElement {
  const styles = useStyles();
  const { land } = MapColors[useTheme().colorScheme];
  return (
    <View style={styles.pin}>
      <View style={styles.badge}>
        <Text variant="footnote" color="onPrimary" maxFontSizeMultiplier={1.2}>
          {eventCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : eventCount}
        </Text>
      </View>
      {label !== '' && (
        <View style={[styles.label, { backgroundColor: land }]}>
          <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pin: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xxs,
    padding: (PIN_SIZE - BADGE_SIZE) / 2,
  },
  badge: {
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: Spacing.xs,
    borderRadius: Radius.pill,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
    boxShadow: Shadow.control,
  },
  label: { maxWidth: MAX_PIN_LABEL_WIDTH, paddingHorizontal: Spacing.xs, borderRadius: Radius.sm },
}));
