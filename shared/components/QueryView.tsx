import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch(): unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** Shows the loading and error states of a local query, and `children` once it has data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Skeleton />;
  return (
    <EmptyState
      icon="alert-circle"
      title="Couldn't open this"
      message="Your phone's storage couldn't be read. Nothing is lost."
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  );
}
