import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * Returns the function that requests the page after the `rowCount` loaded rows. A reload cancels a
 * page in progress and a list reports its end only once, so the request stands until the page has arrived.
 */
export function useNextPageRequest(
  { hasNextPage, isFetching, isError, fetchNextPage }: UseInfiniteQueryResult,
  rowCount: number | undefined,
): () => void {
  const [reachedRowCount, setReachedRowCount] = useState<number | null>(null);
  const needsNextPage = hasNextPage && !isFetching && !isError && rowCount === reachedRowCount;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [needsNextPage, fetchNextPage]);
  return () => setReachedRowCount(rowCount ?? null);
}
