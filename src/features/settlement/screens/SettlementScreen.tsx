import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useReportDetails } from '../../../shared/hooks/useReportDetails';
import type { ScreenProps } from '../../../shared/types/navigation';
import { SettlementContent } from '../components/SettlementContent';

export function SettlementScreen({
  route,
  navigation,
}: ScreenProps<'Settlement'>) {
  const { t } = useTranslation();
  const query = useReportDetails(route.params.reportId);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('settlement.title')}
          subtitle={query.data?.document.renter.fullName}
          onBack={navigation.goBack}
        />
      }
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <QueryContent query={query}>
        {details => <SettlementContent details={details} />}
      </QueryContent>
    </Screen>
  );
}
