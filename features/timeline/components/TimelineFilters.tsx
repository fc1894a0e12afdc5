import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventFacets, EventFilter, EventScope } from '@/repositories/events';
import { Button } from '@/shared/components/Button';
import { Chip, ChipRow } from '@/shared/components/Chip';
import type { Option } from '@/shared/components/OptionSheet';
import { SearchField } from '@/shared/components/SearchField';
import { GUTTER, Spacing } from '@/shared/constants/layout';

const SCOPE_OPTIONS: Option<EventScope>[] = [
  { value: 'undated', label: 'No date', icon: 'calendar' },
  { value: 'archived', label: 'Archived', icon: 'archive' },
];

interface TimelineFiltersProps {
  facets: EventFacets;
  filter: EventFilter;
  onChange(filter: EventFilter): void;
}

export function TimelineFilters({ facets, filter, onChange }: TimelineFiltersProps): ReactElement {
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function closeSearch(): void {
    setIsSearchOpen(false);
    onChange({ ...filter, searchText: '' });
  }

  return (
    <>
      {isSearchOpen && (
        <View style={styles.searchRow}>
          <View style={styles.searchField}>
            <SearchField
              label="Find events"
              value={filter.searchText}
              autoFocus
              onChangeText={(searchText) => onChange({ ...filter, searchText })}
            />
          </View>
          <Button label="Cancel" variant="plain" onPress={closeSearch} />
        </View>
      )}
      <ChipRow>
        {!isSearchOpen && (
          <Chip
            label="Find"
            accessibilityLabel="Find events"
            icon="search"
            onPress={() => setIsSearchOpen(true)}
          />
        )}
        <Chip
          role="radio"
          label="All"
          isSelected={filter.scope === 'current' && filter.tag === null}
          onPress={() => onChange({ ...filter, scope: 'current', tag: null })}
        />
        {facets.tags.map((tag) => (
          <Chip
            key={tag.name}
            role="radio"
            label={`#${tag.name}`}
            isSelected={tag.name === filter.tag?.name}
            onPress={() => onChange({ ...filter, scope: 'current', tag })}
          />
        ))}
        {SCOPE_OPTIONS.filter(({ value }) => facets.scopes.includes(value)).map(
          ({ value, label, icon }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              icon={icon}
              isSelected={value === filter.scope}
              onPress={() => onChange({ ...filter, scope: value, tag: null })}
            />
          ),
        )}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', paddingLeft: GUTTER, paddingTop: Spacing.md },
  searchField: { flex: 1 },
});
