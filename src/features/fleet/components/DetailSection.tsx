import { useTranslation } from 'react-i18next';

import type { Vehicle } from '../../../domain/entities/vehicle';
import { FieldValueList } from '../../../shared/components/FieldValueList';
import { SectionHeader } from '../../../shared/components/SectionHeader';

export function DetailSection({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const levelNames = vehicle.levelKinds.map(kind =>
    t(`domain.levelKind.${kind}`),
  );
  const rows = [
    { label: t('fleet.field.model'), value: vehicle.model },
    { label: t('fleet.field.year'), value: vehicle.year },
    { label: t('fleet.field.vin'), value: vehicle.vin },
    {
      label: t('domain.fuel'),
      value: t(`domain.fuelType.${vehicle.fuelType}`),
    },
    { label: t('fleet.field.levels'), value: levelNames.join(', ') },
  ];

  return (
    <>
      <SectionHeader title={t('fleet.details')} />
      <FieldValueList rows={rows} />
    </>
  );
}
