import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import {
  SEARCH_PAGE_SIZE,
  searchItems,
  type SearchFilters,
  type SearchPage,
} from '@/repositories/search';
import { useNextPageRequest } from '@/services/hooks/useNextPageRequest';
import { useAccountSession } from '@/services/session/SessionContext';
import type { QueryState } from '@/shared/components/QueryView';

interface QueriedPage extends SearchPage {
  /** The text that the results are for. It lags behind the typed text while they load. */
  query: string;
}

/** Returns the pages loaded so far as one page. Unlike `usePagedLocalQuery`, it keeps their counts. */
export function useSearch(
  filters: SearchFilters,
): QueryState<QueriedPage> & { loadNextPage(): void } {
  const { database } = useAccountSession();
  const query = useInfiniteQuery({
    queryKey: ['search', filters],
    queryFn: async ({ pageParam }) => ({
      ...(await searchItems(database, filters, { offset: pageParam, limit: SEARCH_PAGE_SIZE })),
      query: filters.query,
    }),
    initialPageParam: 0,
    getNextPageParam: ({ totalCount }, _pages, offset) =>
      offset + SEARCH_PAGE_SIZE < totalCount ? offset + SEARCH_PAGE_SIZE : undefined,
    select: ({ pages }) =>
      pages[0] && { ...pages[0], results: pages.flatMap((page) => page.results) },
    meta: {
      topics: ['item', 'page', 'folder', 'project', 'sheet', 'boardElement', 'record', 'dayClose'],
    },
    placeholderData: keepPreviousData,
    // Every keystroke is a new query, and none is worth keeping.
    gcTime: 0,
  });
  const { data, isError, refetch } = query;
  const loadNextPage = useNextPageRequest(query, data?.results.length);
  return { data, isError, refetch, loadNextPage };
}
