import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => void;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton or an error with a retry until `query` has data. */
export function QueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={() => query.refetch()} />
  ) : (
    <ListSkeleton />
  );
}
