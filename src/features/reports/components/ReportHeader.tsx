import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../domain/text';
import { findHandoverHint } from '../../../i18n/domainText';
import type { ReportDetails } from '../../../services/reports/reportService';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { RecordStatusPill } from '../../../shared/report/RecordStatusPill';

export function ReportHeader({ details }: { details: ReportDetails }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { type, vehicle } = details.document;

  return (
    <ScreenHeader
      title={t(`domain.reportType.${type}`)}
      subtitle={joinParts([findHandoverHint(type, t), vehicle.name])}
      onBack={navigation.goBack}
      trailing={<RecordStatusPill status={details.report.status} />}
    />
  );
}
