import { useTranslation } from 'react-i18next';

import type { VehicleSummary } from '../../../domain/summaries';
import { Card } from '../../../shared/components/Card';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { VehicleRow } from '../../../shared/lists/VehicleRow';

interface NoRentalSheetProps {
  /** The vehicle with no active or planned rental. Null hides the sheet. */
  summary: VehicleSummary | null;
  onClose: () => void;
}

export function NoRentalSheet({ summary, onClose }: NoRentalSheetProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const state = summary?.isArchived ? 'archived' : 'noRental';

  function openNextScreen(): void {
    if (summary) {
      navigation.replace(summary.isArchived ? 'Vehicle' : 'RentalForm', {
        vehicleId: summary.vehicle.id,
      });
    }
  }

  return (
    <ConfirmSheet
      visible={summary !== null}
      onClose={onClose}
      title={t(`scan.${state}.title`)}
      message={t(`scan.${state}.message`)}
      confirmLabel={t(`scan.${state}.action`)}
      onConfirm={openNextScreen}
    >
      {summary && (
        <Card>
          <VehicleRow summary={summary} />
        </Card>
      )}
    </ConfirmSheet>
  );
}
