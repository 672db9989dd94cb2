import { useTranslation } from 'react-i18next';

import type { ZoneLayout } from '../../../domain/vehicleLayout';
import { Button, type ButtonAction } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useSheet } from '../../../shared/hooks/useSheet';
import { useStarterEquipment } from '../hooks/useStarterEquipment';
import { EquipmentGroup } from './EquipmentGroup';
import { StarterListSheet } from './StarterListSheet';

interface EquipmentListProps {
  vehicleId: string;
  layout: ZoneLayout[];
}

export function EquipmentList({ vehicleId, layout }: EquipmentListProps) {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useSheet();
  const { starterGroups, addStarterItems } = useStarterEquipment(
    vehicleId,
    layout,
  );
  const equippedZones = layout.filter(
    ({ equipmentItems }) => equipmentItems.length > 0,
  );
  const starterAction: ButtonAction = {
    label: t('fleet.starter.open'),
    icon: 'playlist-plus',
    onPress: openSheet,
  };

  return (
    <>
      {equippedZones.map(zoneLayout => (
        <EquipmentGroup key={zoneLayout.zone.id} {...zoneLayout} />
      ))}
      {equippedZones.length === 0 ? (
        <EmptyState
          compact
          illustration="van"
          title={t('fleet.equipment.emptyTitle')}
          message={t('fleet.equipment.emptyMessage')}
          secondaryAction={starterAction}
        />
      ) : (
        starterGroups.length > 0 && (
          <Button {...starterAction} variant="secondary" />
        )
      )}
      <StarterListSheet
        {...sheetProps}
        groups={starterGroups}
        onAdd={addStarterItems}
      />
    </>
  );
}
