import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useReportDetails } from '../../../shared/hooks/useReportDetails';
import type { ScreenProps } from '../../../shared/types/navigation';
import { ChargeForm } from '../components/ChargeForm';

export function ChargeFormScreen({ route }: ScreenProps<'ChargeForm'>) {
  const { t } = useTranslation();
  const { reportId, charge } = route.params;
  const query = useReportDetails(reportId);

  return (
    <QueryScreen query={query} title={t('settlement.title')}>
      {({ document }) => <ChargeForm document={document} charge={charge} />}
    </QueryScreen>
  );
}
