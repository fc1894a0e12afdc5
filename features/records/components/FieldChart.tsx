import { formatDuration, formatNumber, sumDecimals } from '@dayleaf/core/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import type { RecordField } from '@/shared/api/generated';
import { Text } from '@/shared/components/Text';
import type { ColorName } from '@/shared/constants/colors';
import { Spacing } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';
import { getDeviceLocale } from '@/shared/utils/deviceLocale';
import { layOutBars } from '../utils/chartBars';

const SCRUB_THRESHOLD = 8;
/** From here on, minutes are hard to read without their hours. */
const MIN_MINUTES_WITH_HOURS = 120;

interface FieldChartProps {
  field: RecordField;
  sums: number[];
  color: ColorName;
  width: number;
  height: number;
  selectedIndex: number;
  selectedWeekLabel: string;
  /** May receive an index outside `sums`, when a finger leaves the chart. */
  onSelectIndex(index: number): void;
}

function formatRounded(value: number): string {
  return formatNumber(Number(value.toFixed(Math.abs(value) < 10 ? 2 : 1)), getDeviceLocale());
}

function formatSum(field: RecordField, sum: number): { amount: string; unit: string } {
  if (field.kind !== 'duration')
    return { amount: formatNumber(sum, getDeviceLocale()), unit: field.unit };
  const unit = sum < MIN_MINUTES_WITH_HOURS ? 'min' : `min · ${formatDuration(Math.round(sum))}`;
  return { amount: formatRounded(sum), unit };
}

/** Leaves out the weeks before the first value, when the field was not yet in use. */
function formatAverage(field: RecordField, sums: number[]): string {
  const firstIndex = sums.findIndex((sum) => sum !== 0);
  if (firstIndex === -1 || firstIndex === sums.length - 1) return '';
  const average = sumDecimals(sums) / (sums.length - firstIndex);
  return `avg ${field.kind === 'duration' ? formatDuration(Math.round(average)) : formatRounded(average)}`;
}

/** One field's weekly sums. A tap or a sideways drag selects a week. */
export function FieldChart({
  field,
  sums,
  color,
  width,
  height,
  selectedIndex,
  selectedWeekLabel,
  onSelectIndex,
}: FieldChartProps): ReactElement {
  const { colors } = useTheme();
  const { barPaths, baselineY } = layOutBars(sums, width, height);
  const { amount, unit } = formatSum(field, sums[selectedIndex] ?? 0);

  const selectWeekAt = ({ x }: { x: number }): void =>
    onSelectIndex(Math.floor((x / width) * sums.length));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
      .failOffsetY([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
      .onUpdate(selectWeekAt),
    Gesture.Tap().runOnJS(true).maxDistance(SCRUB_THRESHOLD).onStart(selectWeekAt),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={field.name}
        aria-valuemin={0}
        aria-valuemax={sums.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={`${selectedWeekLabel}: ${amount} ${unit}`.trim()}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onSelectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
      >
        <View style={styles.heading}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {field.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.average}>
            {formatAverage(field, sums)}
          </Text>
          <Text variant="title" color={color}>
            {amount}
          </Text>
          {unit !== '' && (
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.unit}>
              {unit}
            </Text>
          )}
        </View>
        <Svg width={width} height={height + 1}>
          <Path
            d={`M0 0.5H${width}M0 ${height / 2}H${width}`}
            stroke={colors.border}
            strokeDasharray="3 4"
          />
          <Path d={`M0 ${baselineY + 0.5}H${width}`} stroke={colors.border} />
          {/* One path for all bars keeps five years of weeks to a single native view. */}
          <Path d={barPaths.join('')} fill={colors[color]} fillOpacity={0.34} />
          <Path d={barPaths[selectedIndex]} fill={colors[color]} />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: Spacing.sm,
    marginBottom: Spacing.xs,
  },
  name: { flexShrink: 1 },
  average: { flex: 1 },
  unit: { flexShrink: 0, maxWidth: '30%' },
});
