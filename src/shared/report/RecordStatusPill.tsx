import { useTranslation } from 'react-i18next';

import type { ReportStatus } from '../../domain/entities/report';
import { Pill } from '../components/Pill';

export function RecordStatusPill({ status }: { status: ReportStatus }) {
  const { t } = useTranslation();
  const isDraft = status === 'draft';

  return (
    <Pill
      tone={isDraft ? 'primary' : 'success'}
      icon={isDraft ? 'pencil' : 'lock'}
      label={t(`domain.reportStatus.${status}`)}
    />
  );
}
