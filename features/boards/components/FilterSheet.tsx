import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, SheetBody, type SheetVisibility } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import type { Option } from '@/shared/components/OptionSheet';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { Text } from '@/shared/components/Text';
import {
  ITEM_TYPE_APPEARANCE,
  ITEM_TYPES,
  PRIORITIES,
  PRIORITY_APPEARANCE,
  STATUS_LABELS,
} from '@/shared/constants/itemAppearance';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import {
  EMPTY_FILTER,
  isFilterActive,
  type BoardFilter,
  type DueRange,
} from '../utils/boardFilter';

const TYPE_OPTIONS = ITEM_TYPES.map((value) => ({
  value,
  label: ITEM_TYPE_APPEARANCE[value].pluralLabel,
}));
const STATUS_OPTIONS = (['open', 'done', 'letGo'] as const).map((value) => ({
  value,
  label: STATUS_LABELS[value],
}));
const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({
  value,
  label: PRIORITY_APPEARANCE[value].label,
}));
const DUE_OPTIONS: Option<DueRange>[] = [
  { value: 'overdue', label: 'Overdue' },
  { value: 'today', label: 'Today' },
  { value: 'week', label: 'Next 7 days' },
  { value: 'none', label: 'No date' },
];

interface ChipGroupProps<Value> {
  label: string;
  options: Option<Value>[];
  values: Value[];
  onChange(values: Value[]): void;
}

function ChipGroup<Value extends string>({
  label,
  options,
  values,
  onChange,
}: ChipGroupProps<Value>): ReactElement | null {
  if (options.length === 0) return null;
  return (
    <View role="group" aria-label={label}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <View style={styles.chips}>
        {options.map((option) => {
          const isSelected = values.includes(option.value);
          return (
            <Chip
              key={option.value}
              role="checkbox"
              label={option.label}
              isSelected={isSelected}
              onPress={() =>
                onChange(
                  isSelected
                    ? values.filter((value) => value !== option.value)
                    : [...values, option.value],
                )
              }
            />
          );
        })}
      </View>
    </View>
  );
}

interface FilterSheetProps extends SheetVisibility {
  filter: BoardFilter;
  sheetTags: string[];
  onChange(filter: BoardFilter): void;
}

export function FilterSheet({
  filter,
  sheetTags,
  onChange,
  ...visibility
}: FilterSheetProps): ReactElement {
  const tagOptions = sheetTags.map((value) => ({ value, label: `#${value}` }));
  return (
    <BottomSheet {...visibility} title="Filter">
      <SheetBody>
        <ChipGroup
          label="Type"
          options={TYPE_OPTIONS}
          values={filter.types}
          onChange={(types) => onChange({ ...filter, types })}
        />
        <ChipGroup
          label="Status"
          options={STATUS_OPTIONS}
          values={filter.statuses}
          onChange={(statuses) => onChange({ ...filter, statuses })}
        />
        <ChipGroup
          label="Priority"
          options={PRIORITY_OPTIONS}
          values={filter.priorities}
          onChange={(priorities) => onChange({ ...filter, priorities })}
        />
        <ChipGroup
          label="Due"
          options={DUE_OPTIONS}
          values={filter.dueRanges}
          onChange={(dueRanges) => onChange({ ...filter, dueRanges })}
        />
        <ChipGroup
          label="Tag"
          options={tagOptions}
          values={filter.tags}
          onChange={(tags) => onChange({ ...filter, tags })}
        />
      </SheetBody>
      <SwitchRow
        title="Archived only"
        icon="archive"
        hasDivider={false}
        isOn={filter.isArchived}
        onChange={(isArchived) => onChange({ ...filter, isArchived })}
      />
      <View style={styles.buttons}>
        <Button
          label="Reset"
          variant="secondary"
          size="large"
          isDisabled={!isFilterActive(filter)}
          onPress={() => onChange(EMPTY_FILTER)}
          style={styles.button}
        />
        <Button
          label="Show board"
          size="large"
          onPress={visibility.onClose}
          style={styles.button}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  buttons: {
    flexDirection: 'row',
    gap: Spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: Spacing.xs,
  },
  button: { flex: 1 },
});
