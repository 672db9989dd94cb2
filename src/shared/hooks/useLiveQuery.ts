import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { RECORD_QUERY_KEY } from '../queryClient';
import { useIsScreenFocused } from './useIsScreenFocused';

/**
 * Runs `loadData`, and again after each commit while the screen is focused.
 * `key` names the query and its arguments. Unchanged parts of the result keep their identity.
 * With `select`, the caller re-renders only when the selected part changes.
 */
export function useLiveQuery<Data, Selection = Data>(
  key: readonly unknown[],
  loadData: () => Promise<Data>,
  select?: (data: Data) => Selection,
): UseQueryResult<Selection> {
  return useQuery({
    queryKey: [RECORD_QUERY_KEY, ...key],
    queryFn: () => loadData(),
    select,
    enabled: useIsScreenFocused(),
  });
}
