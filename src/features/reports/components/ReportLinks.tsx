import { useTranslation } from 'react-i18next';

import type { SignedReport } from '../../../domain/entities/report';
import { CardList } from '../../../shared/components/CardList';
import { ListRow } from '../../../shared/components/ListRow';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { SentStatusRow } from '../../../shared/report/SentStatusRow';

interface ReportLinksProps {
  report: SignedReport;
  /** Null until the rental has a signed check-out to compare. */
  checkoutReportId: string | null;
}

export function ReportLinks({ report, checkoutReportId }: ReportLinksProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <CardList>
      <SentStatusRow sentAt={report.sentAt} />
      {checkoutReportId !== null && (
        <ListRow
          icon="compare"
          title={t('domain.comparison')}
          chevron
          onPress={() =>
            navigation.navigate('Comparison', { reportId: checkoutReportId })
          }
        />
      )}
      <ListRow
        icon="calendar-range"
        title={t('reports.openRental')}
        chevron
        onPress={() =>
          navigation.navigate('Rental', { rentalId: report.rentalId })
        }
      />
    </CardList>
  );
}
