import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type {
  StarterGroup,
  StarterItem,
} from '../../../domain/starterEquipment';
import { translateZoneName } from '../../../i18n/domainText';
import { formatItemQuantity } from '../../../i18n/vehicleText';
import { Button } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { ChipRow } from '../../../shared/components/ChipRow';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { Sheet } from '../../../shared/components/Sheet';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useSheetDraft } from '../../../shared/hooks/useSheetDraft';
import {
  useSheetResult,
  type SheetVisibility,
} from '../../../shared/hooks/useSheetResult';

interface StarterListSheetProps extends SheetVisibility {
  groups: StarterGroup[];
  onAdd: (items: StarterItem[]) => void;
}

export function StarterListSheet({
  groups,
  onAdd,
  ...visibility
}: StarterListSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { sheetProps, closeWithResult } = useSheetResult(visibility);
  const [selectedItems, setSelectedItems] = useSheetDraft(
    groups.flatMap(group => group.items),
    visibility.visible,
  );

  function renderItem(item: StarterItem) {
    const isSelected = selectedItems.includes(item);
    const toggledItems = isSelected
      ? selectedItems.filter(other => other !== item)
      : [...selectedItems, item];
    return (
      <Chip
        key={item.key}
        label={formatItemQuantity({
          ...item,
          name: t(`fleet.starter.item.${item.key}`),
        })}
        icon="plus"
        selected={isSelected}
        onPress={() => setSelectedItems(toggledItems)}
      />
    );
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('fleet.starter.title')}
      subtitle={t('fleet.starter.hint')}
      footer={
        <Button
          label={t('fleet.starter.add', { count: selectedItems.length })}
          disabled={selectedItems.length === 0}
          onPress={() => closeWithResult(() => onAdd(selectedItems))}
        />
      }
    >
      {groups.map(({ zone, items }) => (
        <View key={zone.id}>
          <SectionHeader title={translateZoneName(zone.name, language)} />
          <ChipRow>{items.map(renderItem)}</ChipRow>
        </View>
      ))}
    </Sheet>
  );
}
