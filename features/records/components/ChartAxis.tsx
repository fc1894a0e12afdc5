import type { CalendarDate } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/shared/components/Text';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { Typography } from '@/shared/constants/typography';
import { listAxisTicks } from '../utils/chartAxis';

const MIN_TICK_SPACING = 40;
const LABEL_WIDTH = 56;

interface ChartAxisProps {
  weekStarts: CalendarDate[];
  selectedIndex: number;
  width: number;
}

/** The time axis that all the charts above it share. */
export function ChartAxis({ weekStarts, selectedIndex, width }: ChartAxisProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const ticks = listAxisTicks(weekStarts, Math.floor(width / (MIN_TICK_SPACING * fontScale)));
  const weekWidth = width / weekStarts.length;
  const labelWidth = LABEL_WIDTH * fontScale;
  return (
    <View aria-hidden style={[styles.axis, { height: Typography.footnote.lineHeight * fontScale }]}>
      {ticks.map(({ weekIndex, label }) => (
        <Text
          key={weekIndex}
          variant="footnote"
          color={weekIndex === selectedIndex ? 'textPrimary' : 'textSecondary'}
          align="center"
          numberOfLines={1}
          style={[
            styles.label,
            weekIndex === selectedIndex && styles.selectedLabel,
            { width: labelWidth, left: GUTTER + (weekIndex + 0.5) * weekWidth - labelWidth / 2 },
          ]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { marginTop: Spacing.xs, overflow: 'hidden' },
  label: { position: 'absolute' },
  selectedLabel: { fontFamily: Typography.heading.fontFamily },
});
