import { useTranslation } from 'react-i18next';

import type { VehicleSummary } from '../../domain/summaries';
import { describeModel } from '../../i18n/vehicleText';
import { AvailabilityPill } from './AvailabilityPill';
import { VehicleRowLayout } from './VehicleRowLayout';

export function VehicleRow({ summary }: { summary: VehicleSummary }) {
  const { t } = useTranslation();
  const { vehicle, cover } = summary;

  return (
    <VehicleRowLayout
      cover={cover}
      title={vehicle.name}
      subtitle={describeModel(vehicle, t)}
      plate={vehicle.plate}
      pill={<AvailabilityPill summary={summary} />}
    />
  );
}
