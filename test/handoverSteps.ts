/** What a user does on a phone, through its services. */
import type { ReportType } from '../src/domain/entities/report';
import { getInspection } from '../src/domain/summaries';
import { buildRental, buildRenter, buildVehicle } from './factories/records';
import { encodeFakeImage } from './fakes/fakeImageProcessor';
import { encodeFakeSignature } from './fakes/fakeSignaturePad';
import type { TestPhone } from './testPhone';

const ODOMETER_KM_BY_TYPE = { checkin: 45_000, checkout: 45_620 };

export async function createPlannedRental({ services }: TestPhone) {
  const vehicleId = await services.fleet.createVehicle(buildVehicle(), 'en');
  const renterId = await services.renters.createRenter(buildRenter());
  const rentalId = await services.rentals.createRental(
    buildRental({ vehicleId, renterId }),
  );
  return { vehicleId, renterId, rentalId };
}

export async function readReport({ services }: TestPhone, reportId: string) {
  return (await services.reports.getReport(reportId)).report;
}

export async function readInspection(phone: TestPhone, reportId: string) {
  return getInspection(await readReport(phone, reportId));
}

export async function addZonePhoto(
  phone: TestPhone,
  reportId: string,
  zoneIndex = 0,
) {
  const { zoneEntries } = await readInspection(phone, reportId);
  const path = phone.adapters.fileStore.addFile('zone.jpg', encodeFakeImage());
  return phone.services.photos.addPhoto(
    { kind: 'draft', reportId },
    { kind: 'zone', zoneEntryId: zoneEntries[zoneIndex]!.id },
    { path, captureSource: 'camera' },
  );
}

/** Enters the reading, then photographs and confirms each zone. */
export async function completeInspection(
  phone: TestPhone,
  reportId: string,
  odometerKm = ODOMETER_KM_BY_TYPE.checkin,
) {
  const { inspection } = phone.services;
  const { zoneEntries } = await readInspection(phone, reportId);
  await inspection.updateFields(reportId, { odometerKm });
  for (const [zoneIndex, entry] of zoneEntries.entries()) {
    await addZonePhoto(phone, reportId, zoneIndex);
    await inspection.confirmZone(reportId, entry.id);
  }
}

export function buildSignatureInput() {
  return { signerName: 'Alex Owner', imageBase64: encodeFakeSignature() };
}

export async function signDraft({ services }: TestPhone, reportId: string) {
  await services.signing.signAsOwner(reportId, buildSignatureInput());
  await services.signing.signAsRenter(reportId, encodeFakeSignature());
}

export async function createSignedReport(
  phone: TestPhone,
  rentalId: string,
  type: ReportType = 'checkin',
) {
  const reportId = await phone.services.drafts.startDraft(rentalId, type);
  await completeInspection(phone, reportId, ODOMETER_KM_BY_TYPE[type]);
  await signDraft(phone, reportId);
  return reportId;
}

export async function createFinalisedReport(
  phone: TestPhone,
  rentalId: string,
  type: ReportType = 'checkin',
) {
  const id = await createSignedReport(phone, rentalId, type);
  await phone.services.pdfs.buildPdf({ kind: 'report', id });
  return id;
}

export async function createActiveRental(phone: TestPhone) {
  const rental = await createPlannedRental(phone);
  const checkinId = await createFinalisedReport(phone, rental.rentalId);
  return { ...rental, checkinId };
}

export async function createClosedRental(phone: TestPhone) {
  const rental = await createActiveRental(phone);
  const checkoutId = await createFinalisedReport(
    phone,
    rental.rentalId,
    'checkout',
  );
  await phone.services.pdfs.buildPdf({ kind: 'differential', id: checkoutId });
  return { ...rental, checkoutId };
}
