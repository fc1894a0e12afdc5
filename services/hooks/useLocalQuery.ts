import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ChangeTopic, Database } from '@/repositories/database';
import type { PageRequest } from '@/repositories/items';
import { useAccountSession } from '@/services/session/SessionContext';
import type { QueryState } from '@/shared/components/QueryView';
import { useIsTabHidden } from './useIsTabHidden';
import { useNextPageRequest } from './useNextPageRequest';

const PAGE_SIZE = 50;

interface LocalQueryOptions {
  /** Must hold every value that `load` reads. */
  queryKey: unknown[];
  /** The query reloads after any write to one of these, local or pulled. In a hidden tab it waits until the tab is shown. */
  topics: ChangeTopic[];
  /** Keeps the last result on screen while a changed `queryKey` loads. */
  keepsPreviousData?: boolean;
}

export interface PagedQueryState<Row> extends QueryState<Row[]> {
  loadNextPage(): void;
}

/** Reads the active account's local store. `load` returns null, not undefined, for no result. */
export function useLocalQuery<Data>({
  queryKey,
  topics,
  keepsPreviousData,
  load,
}: LocalQueryOptions & { load(database: Database): Promise<Data> }): UseQueryResult<Data> {
  const { database } = useAccountSession();
  const isTabHidden = useIsTabHidden();
  return useQuery({
    queryKey,
    queryFn: () => load(database),
    meta: { topics },
    enabled: !isTabHidden,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Reads a list of any length a page at a time. Pass `loadNextPage` to the list's `onEndReached`. */
export function usePagedLocalQuery<Row>({
  queryKey,
  topics,
  keepsPreviousData,
  load,
}: LocalQueryOptions & {
  load(database: Database, page: PageRequest): Promise<Row[]>;
}): PagedQueryState<Row> {
  const { database } = useAccountSession();
  const isTabHidden = useIsTabHidden();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => load(database, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined,
    select: ({ pages }) => pages.flat(),
    meta: { topics },
    enabled: !isTabHidden,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  const { data, isError, refetch } = query;
  const loadNextPage = useNextPageRequest(query, data?.length);
  return { data, isError, refetch, loadNextPage };
}
