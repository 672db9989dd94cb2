import { useMemo, useState } from 'react';

import type { SignedRecord } from '../../../domain/entities/records';
import {
  findPdfMediaId,
  getOwnPdfTarget,
  type PdfTarget,
} from '../../../services/pdf/pdfTarget';
import { useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { usePdfBuild } from './usePdfBuild';

/**
 * Selects one of a record's PDFs. The signing phone builds a missing PDF
 * unprompted, and a check-out's differential follows its report.
 */
export function useRecordPdfs(
  record: SignedRecord,
  initialKind: PdfTarget['kind'],
) {
  const { deviceId, sharing } = useServices();
  const [kind, selectKind] = useState(initialKind);
  const { id } = record;
  const target = useMemo(() => ({ kind, id }), [kind, id]);
  const isAuthoredHere = record.authorDeviceId === deviceId;
  const isCheckout = 'type' in record && record.type === 'checkout';
  const isFinalised = record.pdfMediaId !== null;
  const isDifferentialDue =
    isCheckout && isFinalised && record.diffPdfMediaId === null;

  const ownBuild = usePdfBuild(
    getOwnPdfTarget(record),
    isAuthoredHere && !isFinalised,
  );
  const differentialBuild = usePdfBuild(
    { kind: 'differential', id },
    isDifferentialDue && (isAuthoredHere || ownBuild.hasStarted),
  );

  return {
    target,
    selectKind,
    isCheckout,
    isFinalised,
    isTargetBuilt: findPdfMediaId(record, target) !== null,
    currentBuild: isFinalised ? differentialBuild : ownBuild,
    hasDifferentialFailed:
      isDifferentialDue && differentialBuild.error !== null,
    share: useAction(() => sharing.sharePdf(target)),
  };
}
