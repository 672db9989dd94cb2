import {
  isSignedRecord,
  type SignedRecord,
  type SyncedRecord,
} from './entities/records';

/** Only a cloned installation can sign two different contents under one id. */
export function hasConflictingSignedContent(
  serverVersion: SyncedRecord,
  deviceVersion: SyncedRecord,
): boolean {
  return (
    isSignedRecord(serverVersion) &&
    isSignedRecord(deviceVersion) &&
    serverVersion.fingerprint !== deviceVersion.fingerprint
  );
}

/** Merges two versions of one record. The server applies the same rule. */
export function mergeRecord<Version extends SyncedRecord>(
  serverVersion: Version,
  deviceVersion: Version,
): Version {
  if (isSignedRecord(serverVersion)) {
    return isSignedRecord(deviceVersion)
      ? mergeSignedRecords(serverVersion, deviceVersion)
      : serverVersion;
  }
  if (isSignedRecord(deviceVersion)) {
    return deviceVersion;
  }
  return isLater(deviceVersion, serverVersion) ? deviceVersion : serverVersion;
}

function isLater(version: SyncedRecord, other: SyncedRecord): boolean {
  return version.updatedAt === other.updatedAt
    ? other.deleted && !version.deleted
    : version.updatedAt > other.updatedAt;
}

function mergeSignedRecords<Version extends SignedRecord>(
  server: Version,
  device: SignedRecord,
): Version {
  return {
    ...server,
    updatedAt: isLater(device, server) ? device.updatedAt : server.updatedAt,
    status: server.status === 'finalised' ? server.status : device.status,
    pdfMediaId: server.pdfMediaId ?? device.pdfMediaId,
    sentAt: server.sentAt ?? device.sentAt,
    ...('diffPdfMediaId' in server &&
      'diffPdfMediaId' in device && {
        diffPdfMediaId: server.diffPdfMediaId ?? device.diffPdfMediaId,
      }),
  };
}
