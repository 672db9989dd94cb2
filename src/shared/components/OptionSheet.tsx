import { FlatList } from 'react-native';

import { useScrollProps } from '../hooks/useScrollProps';
import type { SheetVisibility } from '../hooks/useSheetResult';
import { Divider } from './Divider';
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
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  ...layoutProps
}: OptionSheetProps<Value>) {
  const scrollProps = useScrollProps();

  return (
    <OptionSheetLayout {...layoutProps}>
      {(_searchTerm, selectValue) => (
        <FlatList
          {...scrollProps}
          role="radiogroup"
          data={options}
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
        />
      )}
    </OptionSheetLayout>
  );
}
