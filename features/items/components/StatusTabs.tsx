import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ItemStatus } from '@/shared/api/generated';
import { Chip } from '@/shared/components/Chip';
import { IconButton } from '@/shared/components/IconButton';
import type { Option } from '@/shared/components/OptionSheet';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { GUTTER, Spacing } from '@/shared/constants/layout';

/** Grows with the text size, so that large text wraps the filters onto a line of their own. */
const MIN_TABS_WIDTH = 180;
const TAB_OPTIONS: Option<ItemStatus>[] = [
  { value: 'open', label: 'Open' },
  { value: 'done', label: 'Completed' },
];

interface StatusTabsProps {
  selectedStatus: ItemStatus;
  onSelect(status: ItemStatus): void;
}

/** The Open and Completed tabs, beside the filters for items that belong to neither. */
export function StatusTabs({ selectedStatus, onSelect }: StatusTabsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isArchiveShown = selectedStatus === 'archived';
  const toggleFilter = (status: ItemStatus): void =>
    onSelect(status === selectedStatus ? 'open' : status);

  return (
    <View style={styles.row}>
      <View style={[styles.tabs, { flexBasis: MIN_TABS_WIDTH * fontScale }]}>
        <SegmentedControl
          options={TAB_OPTIONS}
          selectedValue={selectedStatus}
          onSelect={onSelect}
        />
      </View>
      <View style={styles.filters}>
        <Chip
          role="checkbox"
          label="Let go"
          isSelected={selectedStatus === 'letGo'}
          onPress={() => toggleFilter('letGo')}
        />
        <IconButton
          icon="archive"
          label={isArchiveShown ? 'Hide archived' : 'Show archived'}
          variant={isArchiveShown ? 'tinted' : 'outlined'}
          onPress={() => toggleFilter('archived')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: Spacing.md,
    paddingHorizontal: GUTTER,
    paddingTop: Spacing.md,
    paddingBottom: Spacing.xs,
  },
  tabs: { flexGrow: 1, flexShrink: 1 },
  filters: { flexDirection: 'row', alignItems: 'center', gap: Spacing.xs },
});
