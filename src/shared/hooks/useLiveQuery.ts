import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { RECORD_QUERY_KEY } from '../queryClient';
import { useIsScreenFocused } from './useIsScreenFocused';

/**
 * Runs `loadData`, and again after each commit while the screen is focused.
 * `key` names the query and its arguments. Unchanged parts of the result keep their identity.
 */
export function useLiveQuery<Data>(
  key: readonly unknown[],
  loadData: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [RECORD_QUERY_KEY, ...key],
    queryFn: () => loadData(),
    enabled: useIsScreenFocused(),
  });
}
