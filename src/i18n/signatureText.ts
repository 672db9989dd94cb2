import type { ReportDocument } from '../domain/entities/report';
import type { Declaration, Signature } from '../domain/entities/snapshot';
import { joinParts } from '../domain/text';
import type { TextContext } from './textContext';

export interface Signer {
  role: string;
  signature: Signature;
}

export function listReportSigners(
  { ownerSignature, renterSignature, declaration }: ReportDocument,
  { t }: TextContext,
): Signer[] {
  return [
    { role: t('domain.owner'), signature: ownerSignature },
    { role: t('domain.renter'), signature: renterSignature },
    { role: t('pdf.witness'), signature: declaration?.signature },
  ].flatMap(({ role, signature }) => (signature ? { role, signature } : []));
}

/** States who declared that the renter did not sign, and their explanation. */
export function describeDeclaration(
  { reason, explanation, signature }: Declaration,
  { t }: TextContext,
): string {
  const statement = t(`pdf.declaration.${reason}`, {
    name: signature.signerName,
  });
  return joinParts([statement, explanation], '\n');
}
