import { usePreference } from '@/services/hooks/usePreference';

const MAX_RECENT_QUERY_COUNT = 6;

interface RecentSearches {
  recentQueries: string[];
  addRecentQuery(query: string): void;
  clearRecentQueries(): void;
}

export function useRecentSearches(): RecentSearches {
  const { value: recentQueries, setValue } = usePreference<string[]>('recentSearches', []);

  function addRecentQuery(query: string): void {
    if (query.trim() === '') return;
    setValue([...new Set([query.trim(), ...recentQueries])].slice(0, MAX_RECENT_QUERY_COUNT));
  }

  return { recentQueries, addRecentQuery, clearRecentQueries: () => setValue([]) };
}
