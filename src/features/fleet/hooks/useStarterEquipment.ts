import { useTranslation } from 'react-i18next';

import { LANGUAGES, type Language } from '../../../domain/entities/fields';
import {
  groupStarterItems,
  STARTER_EQUIPMENT,
  type StarterItem,
} from '../../../domain/starterEquipment';
import { normaliseSearchText } from '../../../domain/text';
import type { ZoneLayout } from '../../../domain/vehicleLayout';
import { getTranslator } from '../../../i18n';
import { useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useToast } from '../../../shared/hooks/useToast';

/** The starter items that the vehicle does not have yet, under their name in any language. */
export function useStarterEquipment(vehicleId: string, layout: ZoneLayout[]) {
  const { t } = useTranslation();
  const language = useLanguage();
  const services = useServices();
  const showToast = useToast();
  const zones = layout.map(({ zone }) => zone);
  const existingNames = new Set(
    layout
      .flatMap(({ equipmentItems }) => equipmentItems)
      .map(({ name }) => normaliseSearchText(name)),
  );
  const missingItems = STARTER_EQUIPMENT.filter(
    item =>
      !LANGUAGES.some(candidate =>
        existingNames.has(normaliseSearchText(getItemName(item, candidate))),
      ),
  );

  const { runAction: addStarterItems } = useAction(
    async (selectedItems: StarterItem[]) => {
      const inputs = groupStarterItems(selectedItems, zones).flatMap(
        ({ zone, items }) =>
          items.map(item => ({
            zoneId: zone.id,
            name: getItemName(item, language),
            expectedQty: item.expectedQty,
          })),
      );
      await services.layout.addEquipmentItems(vehicleId, inputs);
      showToast(t('fleet.starter.added', { count: inputs.length }));
    },
  );

  return {
    starterGroups: groupStarterItems(missingItems, zones),
    addStarterItems,
  };
}

function getItemName({ key }: StarterItem, language: Language): string {
  return getTranslator(language)(`fleet.starter.item.${key}`);
}
