import type { Executor } from '../../database/database';
import { getRecord } from '../../database/repositories/recordRepository';
import { getSignedReport } from '../../database/repositories/reportRepository';
import type { SignedRecord } from '../../domain/entities/records';

/** Names one PDF. A differential belongs to its check-out, so `id` is that report's. */
export interface PdfTarget {
  kind: 'report' | 'differential' | 'addendum';
  id: string;
}

export function getTargetRecord(
  executor: Executor,
  { kind, id }: PdfTarget,
): Promise<SignedRecord> {
  return kind === 'addendum'
    ? getRecord(executor, 'addendum', id)
    : getSignedReport(executor, id);
}

export function getTargetEntity({ kind }: PdfTarget): 'report' | 'addendum' {
  return kind === 'addendum' ? 'addendum' : 'report';
}

export function findPdfMediaId(
  record: SignedRecord,
  { kind }: PdfTarget,
): string | null {
  return kind === 'differential' && 'diffPdfMediaId' in record
    ? record.diffPdfMediaId
    : record.pdfMediaId;
}

/** The PDF that finalises `record`. */
export function getOwnPdfTarget(record: SignedRecord): PdfTarget {
  return { kind: 'type' in record ? 'report' : 'addendum', id: record.id };
}

/** Lists the PDFs that `record` has once it is complete, in the order they are built. */
export function listPdfTargets(record: SignedRecord): PdfTarget[] {
  const ownTarget = getOwnPdfTarget(record);
  return 'type' in record && record.type === 'checkout'
    ? [ownTarget, { kind: 'differential', id: record.id }]
    : [ownTarget];
}
