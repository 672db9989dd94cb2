import { useTranslation } from 'react-i18next';

import type { Vehicle } from '../../domain/entities/vehicle';
import type { VehicleSummary } from '../../domain/summaries';
import { joinParts } from '../../domain/text';
import type { ButtonAction } from '../components/Button';
import { OptionSheetLayout } from '../components/OptionSheetLayout';
import { useServices } from '../contexts';
import type { SheetVisibility } from '../hooks/useSheetResult';
import { CoverThumbnail } from '../media/CoverThumbnail';
import { PagedOptionList } from './PagedOptionList';

interface VehicleSheetProps extends SheetVisibility {
  /** The selected vehicle's id. */
  value?: string | null;
  onSelect: (vehicle: Vehicle) => void;
  includesArchived?: boolean;
  /** A button under the list. */
  action?: ButtonAction;
}

export function VehicleSheet({
  value,
  includesArchived = false,
  ...layoutProps
}: VehicleSheetProps) {
  const { t } = useTranslation();
  const { fleet } = useServices();
  const filter = includesArchived ? {} : { isArchived: false };

  function buildOption({ vehicle, cover, isArchived }: VehicleSummary) {
    return {
      value: vehicle.id,
      label: vehicle.name,
      description: joinParts([
        vehicle.plate,
        isArchived ? t('fleet.availability.archived') : vehicle.model,
      ]),
      leading: <CoverThumbnail cover={cover} />,
    };
  }

  return (
    <OptionSheetLayout
      {...layoutProps}
      title={t('domain.vehicle')}
      searchPlaceholder={t('fleet.search')}
    >
      {(searchTerm, selectVehicle) => (
        <PagedOptionList
          queryKey={['vehicleOptions', filter]}
          searchTerm={searchTerm}
          loadPage={page => fleet.listVehicles({ ...filter, searchTerm }, page)}
          buildOption={buildOption}
          value={value}
          onSelect={({ vehicle }) => selectVehicle(vehicle)}
        />
      )}
    </OptionSheetLayout>
  );
}
