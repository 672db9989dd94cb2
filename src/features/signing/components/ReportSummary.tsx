import type { ReactNode } from 'react';

import type { ReportDetails } from '../../../services/reports/reportService';
import { CheckinSummary } from './CheckinSummary';
import { CheckoutSummary } from './CheckoutSummary';

interface ReportSummaryProps {
  details: ReportDetails;
  /** The signer's own actions. */
  children?: ReactNode;
}

export function ReportSummary({
  details: { document, comparison },
  children,
}: ReportSummaryProps) {
  return comparison ? (
    <CheckoutSummary document={document} comparison={comparison}>
      {children}
    </CheckoutSummary>
  ) : (
    <CheckinSummary document={document}>{children}</CheckinSummary>
  );
}
