import type { ReportDocument } from '../../domain/entities/report';
import { describeOdometerCorrection } from '../../i18n/entryText';
import { Banner } from '../components/Banner';
import { useTextContext } from './useTextContext';

/** Cites the addendum, if any, that corrected the reading from which a check-out counts. */
export function OdometerCorrectionBanner({
  document,
}: {
  document: ReportDocument;
}) {
  const message = describeOdometerCorrection(
    document.checkin,
    useTextContext(document),
  );
  return message === null ? null : <Banner icon="counter" message={message} />;
}
