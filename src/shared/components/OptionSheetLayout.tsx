import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSheetDraft } from '../hooks/useSheetDraft';
import { useSheetResult, type SheetVisibility } from '../hooks/useSheetResult';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { Button, type ButtonAction } from './Button';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

export interface SearchAction extends Omit<ButtonAction, 'onPress'> {
  onPress: (searchTerm: string) => void;
}

interface OptionSheetLayoutProps<Value> extends SheetVisibility {
  title: string;
  onSelect: (value: Value) => void;
  searchPlaceholder?: string;
  action?: SearchAction;
  /** Renders the list. `selectValue` closes the sheet, then calls `onSelect`. */
  children: (
    searchTerm: string,
    selectValue: (value: Value) => void,
  ) => ReactNode;
}

/** The sheet, search field and button around a list of options. */
export function OptionSheetLayout<Value>({
  title,
  onSelect,
  searchPlaceholder,
  action,
  children,
  ...visibility
}: OptionSheetLayoutProps<Value>) {
  const styles = useThemedStyles(createStyles);
  const { sheetProps, closeWithResult } = useSheetResult(visibility);
  const [searchTerm, setSearchTerm] = useSheetDraft('', visibility.visible);
  const isSearchable = searchPlaceholder !== undefined;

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
            onPress={() => closeWithResult(() => action.onPress(searchTerm))}
          />
        )
      }
    >
      {isSearchable && (
        <View style={styles.search}>
          <SearchField
            value={searchTerm}
            onChangeText={setSearchTerm}
            placeholder={searchPlaceholder}
          />
        </View>
      )}
      {children(searchTerm, value => closeWithResult(() => onSelect(value)))}
    </Sheet>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  });
}
