import { useState, type ReactElement } from 'react';
import { listSearchTerms, type SearchFilters } from '@/repositories/search';
import { Chip, ChipRow } from '@/shared/components/Chip';
import { StackHeader } from '@/shared/components/Header';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { STATUS_LABELS } from '@/shared/constants/itemAppearance';
import { SearchFilterSheet } from '../components/SearchFilterSheet';
import { NO_FILTERS, SearchResults } from '../components/SearchResults';
import { SearchSuggestions } from '../components/SearchSuggestions';

export function SearchScreen(): ReactElement {
  const [filters, setFilters] = useState<Required<SearchFilters>>({ query: '', ...NO_FILTERS });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { query, tag, status } = filters;
  const hasItemFilter = tag !== null || status !== null;
  const openSheet = (): void => setIsSheetOpen(true);
  const changeFilters = (changes: Partial<SearchFilters>): void =>
    setFilters((current) => ({ ...current, ...changes }));

  return (
    <Screen>
      <StackHeader
        actions={
          <IconButton
            icon="sliders"
            label="Filters"
            variant={hasItemFilter ? 'tinted' : 'outlined'}
            onPress={openSheet}
          />
        }
      >
        <SearchField
          label="Search everything"
          autoFocus
          value={query}
          onChangeText={(text) => changeFilters({ query: text })}
        />
      </StackHeader>
      {hasItemFilter && (
        <ChipRow>
          {status !== null && (
            <Chip
              label={STATUS_LABELS[status]}
              isSelected
              onPress={openSheet}
              onRemove={() => changeFilters({ status: null })}
            />
          )}
          {tag !== null && (
            <Chip
              label={`#${tag}`}
              isSelected
              onPress={openSheet}
              onRemove={() => changeFilters({ tag: null })}
            />
          )}
        </ChipRow>
      )}
      {hasItemFilter || listSearchTerms(query).length > 0 ? (
        <SearchResults filters={filters} onChangeFilters={changeFilters} />
      ) : (
        <SearchSuggestions
          onSelect={(suggestion) => changeFilters({ ...NO_FILTERS, ...suggestion })}
        />
      )}
      <SearchFilterSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        filters={filters}
        onChange={changeFilters}
      />
    </Screen>
  );
}
