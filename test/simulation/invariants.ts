import canonicalize from 'canonicalize';

import {
  isSignedRecord,
  type SignedRecord,
  type SyncedRecord,
} from '../../src/domain/entities/records';
import { listMediaIds } from '../../src/domain/mediaReferences';
import { getInspection } from '../../src/domain/summaries';
import { getSyncBadgeState } from '../../src/domain/syncStatus';
import { readPhoneReplica, readServerReplica } from '../replicas';
import { ALL_ROWS } from '../scenarios';
import type { TestPhone } from '../testPhone';
import { listAllVehicles } from './fleetActions';
import type { World } from './world';

interface Violations {
  lostSignedRecordCount: number;
  lostPhotoCount: number;
  divergedReplicaCount: number;
}

/** Compares the server and the phones with the log in `world`, after a final sync. */
export async function countViolations(world: World): Promise<Violations> {
  const serverReplica = readServerReplica(world.server);
  const phoneReplicas = await Promise.all(world.phones.map(readPhoneReplica));
  const derivedValues = await Promise.all(world.phones.map(readDerivedValues));

  const lostRecords = world.signedRecords.filter(
    expected =>
      !hasAllFiles(world, serverReplica[expected.id]) ||
      [serverReplica, ...phoneReplicas].some(
        replica => !hasSameContent(replica[expected.id], expected),
      ),
  );
  const divergedPhones = world.phones.filter(
    (phone, index) =>
      getSyncBadgeState(phone.services.sync.getStatus()) !== 'synced' ||
      canonicalize(phoneReplicas[index]) !== canonicalize(serverReplica) ||
      canonicalize(derivedValues[index]) !== canonicalize(derivedValues[0]),
  );
  return {
    lostSignedRecordCount: lostRecords.length,
    lostPhotoCount: countLostPhotos(world) + countDraftsWithLostFiles(world),
    divergedReplicaCount: divergedPhones.length,
  };
}

function hasSameContent(
  record: SyncedRecord | undefined,
  expected: SignedRecord,
) {
  return (
    record !== undefined &&
    isSignedRecord(record) &&
    canonicalize(record.signedContent) === canonicalize(expected.signedContent)
  );
}

function hasAllFiles({ server }: World, record: SyncedRecord | undefined) {
  const { media } = server.getAccount();
  return (
    record !== undefined && listMediaIds(record).every(id => media.has(id))
  );
}

/** A photo is kept when the server has its bytes and an undeleted report shows it. */
function countLostPhotos({ server, photos, discardedPhotoIds }: World) {
  const { media } = server.getAccount();
  const visiblePhotoIds = server
    .listRecords('report')
    .filter(report => !report.deleted)
    .flatMap(report => getInspection(report).photos.map(photo => photo.id));

  return [...photos.values()].filter(
    ({ id, mediaId, sha256 }) =>
      !discardedPhotoIds.has(id) &&
      !(visiblePhotoIds.includes(id) && media.get(mediaId)?.sha256 === sha256),
  ).length;
}

/** Tombstones count too, because an edit restores them. */
function countDraftsWithLostFiles(world: World) {
  return world.server
    .listRecords('report')
    .filter(report => report.status === 'draft' && !hasAllFiles(world, report))
    .length;
}

/** The lists include each rental's status, each vehicle's odometer and what is visible. */
async function readDerivedValues(phone: TestPhone) {
  const { rentals, renters } = phone.services;
  const rows = [
    ...(await rentals.listRentals({}, ALL_ROWS)),
    ...(await renters.listRenters('', ALL_ROWS)),
    ...(await listAllVehicles(phone)),
  ];
  return rows.map(row => canonicalize(row)).sort();
}
