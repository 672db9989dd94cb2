import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { QueryContent } from '../components/QueryContent';
import type { PagedQuery } from '../hooks/usePagedQuery';
import { useScrollProps } from '../hooks/useScrollProps';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number, items: Item[]) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  /** Each change scrolls to the first row, as a new search should. */
  scrollResetKey?: string;
  gap?: number;
  hasFloatingButton?: boolean;
}

/** A virtualised list with loading, error and empty states, for a `Screen` with a fixed layout. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  emptyState,
  header,
  footer,
  scrollResetKey,
  ...scrollOptions
}: PagedListProps<Item>) {
  const scrollProps = useScrollProps(scrollOptions);
  const items = query.data ?? [];
  const listRef = useRef<FlatList<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      {...scrollProps}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, index, items)}
      onEndReached={query.loadNextPage}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <QueryContent query={query}>{() => emptyState}</QueryContent>
      }
    />
  );
}
