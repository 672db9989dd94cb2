import { getSyncBadgeState } from '../src/domain/syncStatus';
import { MAX_SYNC_ATTEMPT_COUNT } from '../src/domain/syncRetry';
import { MINUTE_MS } from '../src/domain/time';
import {
  addRental,
  addRenter,
  ALL_ROWS,
  completeReport,
  getDocument,
  prepareDraft,
  signReport,
} from './scenarios';
import { flushMicrotasks, type TestPhone } from './testPhone';

export async function addRenters(phone: TestPhone, renterCount: number) {
  for (let index = 0; index < renterCount; index += 1) {
    await addRenter(phone, { fullName: `Renter ${index}` });
  }
}

export async function listRenterNames(phone: TestPhone) {
  const summaries = await phone.services.renters.listRenters('', ALL_ROWS);
  return summaries.map(({ renter }) => renter.fullName);
}

/** Its vehicle has only the zone Rear, so a report needs one photo. */
export async function addOneZoneRental(phone: TestPhone) {
  const { layout } = phone.services;
  const rental = await addRental(phone);
  for (const { zone } of await layout.getLayout(rental.vehicleId)) {
    if (zone.region !== 'rear') {
      await layout.removeZone(zone.id);
    }
  }
  return rental;
}

/** Returns the id of a signed check-in that has no PDF yet. */
export async function signCheckin(phone: TestPhone, rentalId: string) {
  const reportId = await prepareDraft(phone, rentalId);
  await signReport(phone, reportId);
  return reportId;
}

export async function getReportRecord(phone: TestPhone, reportId: string) {
  return (await phone.services.reports.getReport(reportId)).report;
}

/** Adds a rental with a finalised check-in of one photo. */
export async function addCheckin(phone: TestPhone) {
  const rental = await addOneZoneRental(phone);
  const reportId = await completeReport(phone, rental.rentalId);
  const { photos } = await getDocument(phone, reportId);
  return { ...rental, reportId, photo: photos[0]! };
}

export function listSyncLog(phone: TestPhone) {
  return phone.services.sync.listLog(ALL_ROWS);
}

export function getBadgeState(phone: TestPhone) {
  return getSyncBadgeState(phone.services.sync.getStatus());
}

/** Starts a sync, and returns while it waits for a delayed request. */
export async function startSync(phone: TestPhone) {
  phone.services.sync.syncNow();
  await flushMicrotasks();
}

export async function exhaustAttempts(phone: TestPhone) {
  await phone.syncNow();
  for (let attempt = 1; attempt < MAX_SYNC_ATTEMPT_COUNT; attempt += 1) {
    await phone.advanceTime(10 * MINUTE_MS);
  }
}
