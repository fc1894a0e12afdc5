import { getRetrospectivePeriodError, type Period } from '@dayleaf/core/companion';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheetState } from '@/features/items/hooks/useSheetState';
import { useIsOffline } from '@/services/hooks/useIsOffline';
import { useWeekStart } from '@/services/hooks/useWeekStart';
import { Banner } from '@/shared/components/Banner';
import { BottomSheet, SheetBody, type SheetVisibility } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { DatePickerSheet } from '@/shared/components/DatePicker';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { useToday } from '@/shared/hooks/useToday';
import { formatDate } from '@/shared/utils/formatDate';
import { formatPeriodLength, listPeriodPresets } from '../utils/periods';

const BOUNDS = [
  { name: 'from', label: 'Start date', icon: 'sunrise' },
  { name: 'to', label: 'End date', icon: 'sunset' },
] as const;

interface PeriodFormProps {
  weekStartsOn: number;
  onSubmit(period: Period): void;
}

function PeriodForm({ weekStartsOn, onSubmit }: PeriodFormProps): ReactElement {
  const { today } = useToday();
  const isOffline = useIsOffline();
  const sheets = useSheetState<keyof Period>();
  const presets = listPeriodPresets(today, weekStartsOn);
  const [period, setPeriod] = useState<Period>(presets[0]);
  const error = getRetrospectivePeriodError(period);

  return (
    <>
      <View role="radiogroup" aria-label="Period" style={styles.presets}>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset.from === period.from && preset.to === period.to}
            onPress={() => setPeriod(preset)}
          />
        ))}
      </View>
      {BOUNDS.map(({ name, label, icon }) => (
        <View key={name}>
          <ListRow
            title={label}
            icon={icon}
            value={formatDate(period[name], 'shortWithYear')}
            hasChevron
            onPress={() => sheets.openSheet(name)}
          />
          <DatePickerSheet
            {...sheets.getVisibility(name)}
            title={label}
            selectedDate={period[name]}
            weekStartsOn={weekStartsOn}
            onSelect={(date) => setPeriod({ ...period, [name]: date })}
          />
        </View>
      ))}
      <Text
        role={error ? 'alert' : undefined}
        variant="detail"
        color={error ? 'danger' : 'textSecondary'}
        style={styles.summary}
      >
        {error ?? `${formatPeriodLength(period)}, compared with the period before.`}
      </Text>
      <SheetBody>
        {isOffline && (
          <Banner icon="cloud-off" message="You're offline. Connect to write a retrospective." />
        )}
        <Button
          label="Write retrospective"
          icon="feather"
          size="large"
          isDisabled={error !== null || isOffline}
          onPress={() => onSubmit(period)}
        />
      </SheetBody>
    </>
  );
}

export function PeriodSheet({
  onSubmit,
  ...visibility
}: SheetVisibility & Pick<PeriodFormProps, 'onSubmit'>): ReactElement {
  const weekStartsOn = useWeekStart();

  function submitPeriod(period: Period): void {
    // A second tap while the sheet closes would write the retrospective twice.
    if (!visibility.isOpen) return;
    visibility.onClose();
    onSubmit(period);
  }

  return (
    <BottomSheet {...visibility} title="Look back on…">
      <PeriodForm weekStartsOn={weekStartsOn} onSubmit={submitPeriod} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: Spacing.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: Spacing.sm,
  },
  summary: { padding: GUTTER },
});
