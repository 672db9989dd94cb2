import { useTranslation } from 'react-i18next';

import { getNextAction, type NextAction } from '../../../domain/rentalProgress';
import type { RentalDetails } from '../../../services/rentalService';
import { Button, type ButtonAction } from '../../../shared/components/Button';
import { useServices } from '../../../shared/contexts';
import { useReportNavigation } from '../../../shared/hooks/useReportNavigation';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';

export function NextActionButton({ details }: { details: RentalDetails }) {
  const { t } = useTranslation();
  const { deviceId } = useServices();
  const navigation = useStackNavigation();
  const { startReport, openReport } = useReportNavigation();
  const { id: rentalId, vehicleId, renterId } = details.rental;

  function getButtonAction(action: NextAction): ButtonAction {
    switch (action.kind) {
      case 'start':
        return {
          label: t(`rentals.action.start.${action.type}`),
          onPress: () => startReport(rentalId, action.type),
        };
      case 'continue':
        return {
          label: t(`rentals.action.continue.${action.report.type}`),
          onPress: () => openReport(action.report),
        };
      case 'createPdf':
        return {
          label: t('reports.pdf.create'),
          icon: 'file-document-outline',
          onPress: () =>
            navigation.navigate('Pdf', {
              source: { kind: 'report', id: action.report.id },
            }),
        };
      case 'compare':
        return {
          label: t('domain.comparison'),
          icon: 'compare',
          onPress: () =>
            navigation.navigate('Comparison', { reportId: action.report.id }),
        };
      case 'rebook':
        return {
          label: t('rentals.action.rebook'),
          icon: 'plus',
          onPress: () =>
            navigation.navigate('RentalForm', { vehicleId, renterId }),
        };
    }
  }

  return <Button {...getButtonAction(getNextAction(details, deviceId))} />;
}
