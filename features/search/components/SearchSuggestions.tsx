import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { SearchFilters } from '@/repositories/search';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { useRecentSearches } from '../hooks/useRecentSearches';
import { TagChips } from './TagChips';

/** What the screen offers before anything is typed. */
export function SearchSuggestions({
  onSelect,
}: {
  onSelect(filters: Partial<SearchFilters>): void;
}): ReactElement {
  const { recentQueries, clearRecentQueries } = useRecentSearches();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      {recentQueries.length === 0 ? (
        <EmptyState
          icon="search"
          title="Find anything"
          message="To-dos, memos, pages, boards, records and day notes, even offline."
        />
      ) : (
        <>
          <SectionLabel label="Recent" />
          {recentQueries.map((query) => (
            <ListRow key={query} icon="clock" title={query} onPress={() => onSelect({ query })} />
          ))}
          <Button label="Clear recent searches" variant="plain" onPress={clearRecentQueries} />
        </>
      )}
      <TagChips onSelect={(tag) => onSelect({ tag })} />
    </ScrollView>
  );
}
