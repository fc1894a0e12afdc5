import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWeekStart } from '@/services/hooks/useWeekStart';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { MIN_TOUCH_TARGET, Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { formatWeekday } from '@/shared/utils/formatDate';

interface DayOption {
  day: number;
  text: string;
  label: string;
}

const MONTH_DAY_OPTIONS = Array.from({ length: 31 }, (_, index): DayOption => {
  const day = index + 1;
  return { day, text: String(day), label: `Day ${day}` };
});

function listWeekdayOptions(weekStartsOn: number): DayOption[] {
  return Array.from({ length: 7 }, (_, index) => {
    const day = (weekStartsOn + index) % 7;
    return { day, text: formatWeekday(day, 'weekdayNarrow'), label: formatWeekday(day, 'weekday') };
  });
}

interface RuleDayGridProps {
  freq: 'weekly' | 'monthly';
  selectedDays: number[];
  /** Never receives an empty list: the last selected day stays selected. */
  onChange(days: number[]): void;
}

export function RuleDayGrid({ freq, selectedDays, onChange }: RuleDayGridProps): ReactElement {
  const styles = useStyles();
  const weekStartsOn = useWeekStart();
  const options = freq === 'weekly' ? listWeekdayOptions(weekStartsOn) : MONTH_DAY_OPTIONS;

  function toggleDay(day: number): void {
    if (!selectedDays.includes(day))
      onChange([...selectedDays, day].sort((left, right) => left - right));
    else if (selectedDays.length > 1) onChange(selectedDays.filter((otherDay) => otherDay !== day));
  }

  return (
    <View style={styles.grid}>
      {options.map(({ day, text, label }) => {
        const isSelected = selectedDays.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => toggleDay(day)}
            style={styles.cell}
          >
            <View style={[styles.circle, isSelected && styles.selectedCircle]}>
              <Text
                variant="label"
                color={isSelected ? 'onPrimary' : 'textPrimary'}
                maxFontSizeMultiplier={1.4}
              >
                {text}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: Spacing.md,
    paddingTop: Spacing.md,
  },
  cell: {
    width: '14.28%',
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedCircle: { backgroundColor: colors.primary },
}));
