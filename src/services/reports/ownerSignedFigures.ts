/**
 * A draft's rates, period and check-in reading come from other records, so they
 * can change with no edit to the draft. This device keeps their fingerprint
 * from the owner's signature until the second one.
 */
import type { Executor } from '../../database/database';
import {
  deleteLocalSetting,
  findLocalSetting,
  writeLocalSetting,
} from '../../database/repositories/localSettingRepository';
import type { ReportDocument } from '../../domain/entities/report';
import { computeFingerprint } from '../../domain/fingerprint';

export function writeOwnerSignedFigures(
  transaction: Executor,
  document: ReportDocument,
): Promise<void> {
  return writeLocalSetting(
    transaction,
    getSettingKey(document),
    hashFigures(document),
  );
}

export async function hasOwnerSignedFigures(
  executor: Executor,
  document: ReportDocument,
): Promise<boolean> {
  const signedHash = await findLocalSetting(executor, getSettingKey(document));
  return signedHash === hashFigures(document);
}

export function deleteOwnerSignedFigures(
  transaction: Executor,
  document: ReportDocument,
): Promise<void> {
  return deleteLocalSetting(transaction, getSettingKey(document));
}

function getSettingKey({ reportId }: ReportDocument): string {
  return `ownerSignedFigures/${reportId}`;
}

function hashFigures({ rental, checkin, charges }: ReportDocument): string {
  return computeFingerprint({ rental, checkin, charges });
}
