import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
} from '@tanstack/react-query';

import { PAGE_SIZE, type PageRequest } from '../../domain/summaries';
import { RECORD_QUERY_KEY } from '../queryClient';
import { useIsScreenFocused } from './useIsScreenFocused';

export interface PagedQuery<Item> {
  /** The rows of every loaded page. The previous rows stay while a new `key` loads. */
  data: Item[] | undefined;
  error: Error | null;
  refetch: () => void;
  loadNextPage: () => void;
}

/** The paged form of `useLiveQuery`. Pass `loadNextPage` to a list's `onEndReached`. */
export function usePagedQuery<Item>(
  key: readonly unknown[],
  loadPage: (page: PageRequest) => Promise<Item[]>,
): PagedQuery<Item> {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery(
    {
      queryKey: [RECORD_QUERY_KEY, 'paged', ...key],
      queryFn: ({ pageParam }) =>
        loadPage({ offset: pageParam, limit: PAGE_SIZE }),
      initialPageParam: 0,
      getNextPageParam: (lastPage, _pages, lastOffset) =>
        lastPage.length === PAGE_SIZE ? lastOffset + PAGE_SIZE : null,
      select: flattenPages<Item>,
      placeholderData: keepPreviousData,
      enabled: useIsScreenFocused(),
    },
  );

  function loadNextPage(): void {
    if (hasNextPage) {
      fetchNextPage({ cancelRefetch: false });
    }
  }

  return { data, error, refetch, loadNextPage };
}

function flattenPages<Item>({ pages }: InfiniteData<Item[]>): Item[] {
  return pages.flat();
}
