import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { normaliseSearchText } from '../../domain/text';
import { useScrollProps } from '../hooks/useScrollProps';
import { useSheetDraft } from '../hooks/useSheetDraft';
import { useSheetResult, type SheetVisibility } from '../hooks/useSheetResult';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { Button, type ButtonAction } from './Button';
import { Divider } from './Divider';
import { EmptyState } from './EmptyState';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> extends SheetVisibility {
  title: string;
  options: readonly SheetOption<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
  /** Adds a search over each option's `label` and `description`. */
  searchPlaceholder?: string;
  /** A button under the list, such as "New renter". */
  action?: ButtonAction;
}

export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onSelect,
  searchPlaceholder,
  action,
  ...visibility
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const scrollProps = useScrollProps();
  const { sheetProps, closeWithResult } = useSheetResult(visibility);
  const [query, setQuery] = useSheetDraft('', visibility.visible);
  const isSearchable = searchPlaceholder !== undefined;

  function renderOption({ item }: { item: SheetOption<Value> }) {
    const isSelected = item.value === value;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => closeWithResult(() => onSelect(item.value))}
      >
        <ListRow
          title={item.label}
          subtitle={item.description}
          icon={item.icon}
          leading={item.leading}
          tone={isSelected ? 'primary' : undefined}
          control={isSelected && <Icon name="check" tone="primary" />}
        />
      </Touchable>
    );
  }

  return (
    <Sheet
      {...sheetProps}
      title={title}
      layout="fixed"
      fullHeight={isSearchable}
      footer={
        action && (
          <Button
            {...action}
            variant="secondary"
            onPress={() => closeWithResult(action.onPress)}
          />
        )
      }
    >
      {isSearchable && (
        <View style={styles.search}>
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={searchPlaceholder}
          />
        </View>
      )}
      <FlatList
        {...scrollProps}
        role="radiogroup"
        data={filterOptions(options, query)}
        keyExtractor={option => String(option.value)}
        renderItem={renderOption}
        initialNumToRender={16}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            compact
            illustration="noResults"
            title={query === '' ? t('common.noOptions') : t('common.noResults')}
          />
        }
      />
    </Sheet>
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

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  });
}
