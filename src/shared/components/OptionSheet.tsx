import { FlatList } from 'react-native';

import { normaliseSearchText } from '../../domain/text';
import { useScrollProps } from '../hooks/useScrollProps';
import type { SheetVisibility } from '../hooks/useSheetResult';
import type { ButtonAction } from './Button';
import { Divider } from './Divider';
import { NoOptions } from './NoOptions';
import { OptionRow, type OptionContent } from './OptionRow';
import { OptionSheetLayout } from './OptionSheetLayout';

export interface SheetOption<Value> extends OptionContent {
  value: Value;
}

interface OptionSheetProps<Value> extends SheetVisibility {
  title: string;
  options: readonly SheetOption<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
  /** Adds a search over each option's `label` and `description`. */
  searchPlaceholder?: string;
  /** A button under the list. */
  action?: ButtonAction;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  ...layoutProps
}: OptionSheetProps<Value>) {
  const scrollProps = useScrollProps();

  return (
    <OptionSheetLayout {...layoutProps}>
      {(searchTerm, selectValue) => (
        <FlatList
          {...scrollProps}
          role="radiogroup"
          data={filterOptions(options, searchTerm)}
          keyExtractor={option => String(option.value)}
          renderItem={({ item }) => (
            <OptionRow
              option={item}
              selected={item.value === value}
              onPress={() => selectValue(item.value)}
            />
          )}
          initialNumToRender={16}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={<NoOptions searchTerm={searchTerm} />}
        />
      )}
    </OptionSheetLayout>
  );
}

function filterOptions<Value>(
  options: readonly SheetOption<Value>[],
  query: string,
): readonly SheetOption<Value>[] {
  const searchTerm = normaliseSearchText(query);
  if (searchTerm === '') {
    return options;
  }
  return options.filter(({ label, description = '' }) =>
    [label, description].some(text =>
      normaliseSearchText(text).includes(searchTerm),
    ),
  );
}
