import { View } from 'react-native';

import { useSheetResult, type SheetVisibility } from '../hooks/useSheetResult';
import type { ButtonAction } from './Button';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction extends ButtonAction {
  /** For a `disabled` action, the reason. */
  description?: string;
  destructive?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps extends SheetVisibility {
  title: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({
  title,
  actions,
  ...visibility
}: ActionSheetProps) {
  const { sheetProps, closeWithResult } = useSheetResult(visibility);

  return (
    <Sheet {...sheetProps} title={title}>
      <View>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.destructive ? 'danger' : undefined}
            disabled={action.disabled}
            onPress={() => closeWithResult(action.onPress)}
          />
        ))}
      </View>
    </Sheet>
  );
}
