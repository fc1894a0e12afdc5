import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { RecordSheet } from '@/features/records/components/RecordSheet';
import type { RecordTarget } from '@/features/records/utils/recordForm';
import { listSearchTerms, type SearchFilters } from '@/repositories/search';
import type { SearchResult } from '@/repositories/searchResults';
import { EmptyState } from '@/shared/components/EmptyState';
import { QueryView } from '@/shared/components/QueryView';
import { useTargetSheet } from '@/shared/hooks/useTargetSheet';
import { useOpenSearchResult } from '../hooks/useOpenSearchResult';
import { useRecentSearches } from '../hooks/useRecentSearches';
import { useSearch } from '../hooks/useSearch';
import { CategoryChips } from './CategoryChips';
import { SearchResultRow } from './SearchResultRow';

export const NO_FILTERS = { category: null, tag: null, status: null };

interface SearchResultsProps {
  filters: Required<SearchFilters>;
  onChangeFilters(changes: Partial<SearchFilters>): void;
}

function NoResults({ filters, onChangeFilters }: SearchResultsProps): ReactElement {
  const isFiltered = Boolean(filters.category ?? filters.tag ?? filters.status);
  return (
    <EmptyState
      icon="search"
      title="No matches"
      message={
        isFiltered
          ? 'Nothing matches with these filters.'
          : "Try fewer or shorter words. Trash isn't searched."
      }
      action={
        isFiltered
          ? { label: 'Clear filters', onPress: () => onChangeFilters(NO_FILTERS) }
          : undefined
      }
    />
  );
}

export function SearchResults({ filters, onChangeFilters }: SearchResultsProps): ReactElement {
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const search = useSearch(filters);
  const recordSheet = useTargetSheet<RecordTarget>();
  const openSearchResult = useOpenSearchResult(recordSheet.open);
  const { addRecentQuery } = useRecentSearches();
  const shownQuery = search.data?.query ?? '';
  const terms = listSearchTerms(shownQuery);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  function handleResultPress(result: SearchResult): void {
    Keyboard.dismiss();
    addRecentQuery(shownQuery);
    openSearchResult(result);
  }

  function renderResult({ item: result }: ListRenderItemInfo<SearchResult>): ReactElement {
    return (
      <SearchResultRow result={result} terms={terms} onPress={() => handleResultPress(result)} />
    );
  }

  return (
    <QueryView query={search}>
      {({ results, countsByCategory }) => (
        <>
          <CategoryChips
            countsByCategory={countsByCategory}
            selectedCategory={filters.category}
            onSelect={(category) => onChangeFilters({ category })}
          />
          <FlashList
            ref={listRef}
            data={results}
            keyExtractor={(result) => result.entityId}
            renderItem={renderResult}
            onEndReached={search.loadNextPage}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            ListEmptyComponent={<NoResults filters={filters} onChangeFilters={onChangeFilters} />}
          />
          <RecordSheet sheet={recordSheet} />
        </>
      )}
    </QueryView>
  );
}
