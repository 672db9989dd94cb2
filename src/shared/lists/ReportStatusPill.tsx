import { useTranslation } from 'react-i18next';

import type { ReportSummary } from '../../domain/summaries';
import { Pill } from '../components/Pill';

/** Shows the one fact about a report that most needs attention. */
export function ReportStatusPill({ report }: { report: ReportSummary }) {
  const { t } = useTranslation();

  if (report.status === 'draft') {
    return (
      <Pill
        tone="primary"
        icon="pencil"
        label={t('domain.reportStatus.draft')}
      />
    );
  }
  if (report.status === 'signed') {
    return (
      <Pill
        tone="warning"
        icon="file-clock-outline"
        label={t('domain.noPdfYet')}
      />
    );
  }
  if (report.sentAt === null) {
    return (
      <Pill tone="warning" icon="email-outline" label={t('domain.notSent')} />
    );
  }
  if (
    report.type === 'checkout' &&
    report.zones.some(zone => zone.status === 'newDamage')
  ) {
    return (
      <Pill
        tone="danger"
        icon="alert"
        label={t('domain.zoneStatus.newDamage')}
      />
    );
  }
  return <Pill tone="success" icon="check" label={t('domain.sent')} />;
}
