import { useTranslation } from 'react-i18next';

import {
  findSignedSummary,
  isDuplicateReport,
} from '../../../domain/rentalProgress';
import { findNextHandover, type Handover } from '../../../domain/rentalStatus';
import { joinParts } from '../../../domain/text';
import { findHandoverHint } from '../../../i18n/domainText';
import type { RentalDetails } from '../../../services/rentalService';
import { useDeviceTime } from '../../../shared/hooks/useDeviceTime';
import { useIsOverdue } from '../../../shared/hooks/useIsOverdue';
import { OverduePill } from '../../../shared/lists/OverduePill';
import { TimelineReport } from './TimelineReport';
import { TimelineStep } from './TimelineStep';

interface HandoverStepProps extends Handover {
  details: RentalDetails;
}

export function HandoverStep({ details, type, dueAt }: HandoverStepProps) {
  const { t } = useTranslation();
  const { formatTime } = useDeviceTime();
  const { rental, status, reports } = details;
  const isNext = findNextHandover(rental, status)?.type === type;
  const isSigned = findSignedSummary(reports, type) !== null;
  const isOverdue = useIsOverdue(dueAt) && isNext && !isSigned;
  const otherState = isSigned ? 'done' : 'upcoming';

  return (
    <TimelineStep
      state={isNext ? 'current' : otherState}
      title={joinParts([
        t(`domain.reportType.${type}`),
        findHandoverHint(type, t),
      ])}
      subtitle={formatTime(dueAt, 'shortWeekdayDateTime')}
    >
      {isOverdue && <OverduePill />}
      {reports
        .filter(report => report.type === type)
        .map(report => (
          <TimelineReport
            key={report.id}
            report={report}
            isDuplicate={isDuplicateReport(report, reports)}
          />
        ))}
    </TimelineStep>
  );
}
