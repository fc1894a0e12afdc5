import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SearchFilters } from '@/repositories/search';
import type { ItemStatus } from '@/shared/api/generated';
import { BottomSheet, type SheetVisibility } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { STATUS_LABELS } from '@/shared/constants/itemAppearance';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { ChipGroup } from './ChipGroup';
import { TagChips } from './TagChips';

const STATUSES: ItemStatus[] = ['open', 'done', 'letGo', 'archived'];

interface SearchFilterSheetProps extends SheetVisibility {
  filters: Required<SearchFilters>;
  onChange(changes: Partial<SearchFilters>): void;
}

export function SearchFilterSheet({
  filters,
  onChange,
  ...visibility
}: SearchFilterSheetProps): ReactElement {
  return (
    <BottomSheet {...visibility} title="Filters">
      <ChipGroup label="Status">
        {STATUSES.map((status) => (
          <Chip
            key={status}
            role="checkbox"
            label={STATUS_LABELS[status]}
            isSelected={status === filters.status}
            onPress={() => onChange({ status: status === filters.status ? null : status })}
          />
        ))}
      </ChipGroup>
      <TagChips selectedTag={filters.tag} onSelect={(tag) => onChange({ tag })} />
      <Button
        label="Show results"
        size="large"
        onPress={visibility.onClose}
        style={styles.button}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ button: { marginTop: Spacing.xl, marginHorizontal: GUTTER } });
