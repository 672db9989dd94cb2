import { StyleSheet, View } from 'react-native';

import type { PageRequest } from '../../domain/summaries';
import { Divider } from '../components/Divider';
import { NoOptions } from '../components/NoOptions';
import { OptionRow } from '../components/OptionRow';
import type { SheetOption } from '../components/OptionSheet';
import { usePagedQuery } from '../hooks/usePagedQuery';
import { PagedList } from '../lists/PagedList';

interface PagedOptionListProps<Item> {
  /** Names `loadPage` and its arguments, apart from `searchTerm`. */
  queryKey: readonly unknown[];
  searchTerm: string;
  loadPage: (page: PageRequest) => Promise<Item[]>;
  buildOption: (item: Item) => SheetOption<string>;
  value?: string | null;
  onSelect: (item: Item) => void;
}

/** The list of an `OptionSheetLayout` for records. It queries only while its sheet is open. */
export function PagedOptionList<Item>({
  queryKey,
  searchTerm,
  loadPage,
  buildOption,
  value,
  onSelect,
}: PagedOptionListProps<Item>) {
  const query = usePagedQuery([...queryKey, searchTerm], loadPage);

  function renderOption(item: Item, index: number) {
    const option = buildOption(item);
    return (
      <>
        {index > 0 && <Divider />}
        <OptionRow
          option={option}
          selected={option.value === value}
          onPress={() => onSelect(item)}
        />
      </>
    );
  }

  return (
    <View role="radiogroup" style={styles.list}>
      <PagedList
        query={query}
        scrollResetKey={searchTerm}
        getKey={item => buildOption(item).value}
        renderItem={renderOption}
        emptyState={<NoOptions searchTerm={searchTerm} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
