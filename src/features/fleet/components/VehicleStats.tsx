import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../../i18n/numberFormat';
import { StatRow } from '../../../shared/components/StatRow';
import { StatTile } from '../../../shared/components/StatTile';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import type { VehicleDetails } from '../hooks/useVehicleDetails';

export function VehicleStats({ details }: { details: VehicleDetails }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { vehicle, currentOdometerKm, zones } = details;
  const damagedZoneCount = zones.filter(zone => zone.knownDamage).length;

  function describeQuantity(quantity: number | null, unit: string) {
    return quantity
      ? { value: formatNumber(quantity, language), caption: unit }
      : { value: '–', caption: t('fleet.stats.notSet') };
  }

  return (
    <StatRow>
      <StatTile
        label={t('domain.odometer')}
        {...describeQuantity(currentOdometerKm, 'km')}
      />
      {vehicle.fuelType !== 'electric' && (
        <StatTile
          label={t('fleet.field.tank')}
          {...describeQuantity(vehicle.tankLitres, t('fleet.stats.litres'))}
        />
      )}
      <StatTile
        label={t('fleet.stats.damage')}
        value={String(damagedZoneCount)}
        caption={t('fleet.stats.zones', { count: damagedZoneCount })}
        tone={damagedZoneCount > 0 ? 'warning' : undefined}
      />
    </StatRow>
  );
}
