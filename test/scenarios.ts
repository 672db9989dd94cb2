/** Steps that set a phone up through its own services, for tests about something else. */
import type { ReportType } from '../src/domain/entities/report';
import type { AddendumDraft } from '../src/domain/entities/addendum';
import type { VehicleInput } from '../src/services/fleet/fleetService';
import type { RentalInput } from '../src/services/rentalService';
import type { RenterInput } from '../src/services/renterService';
import type { DraftFieldChanges } from '../src/services/reports/inspectionService';
import { buildRental, buildRenter, buildVehicle } from './factories/records';
import { encodeFakeImage } from './fakes/fakeImageProcessor';
import { extractPdfText } from './fakes/fakePdf';
import { encodeFakeSignature } from './fakes/fakeSignaturePad';
import type { PdfSource } from '../src/services/pdf/pdfFileService';
import type { TestPhone } from './testPhone';

export const ALL_ROWS = { offset: 0, limit: 1_000 };

interface InspectionOptions extends DraftFieldChanges {
  /** New damage: the note for each zone name. */
  damage?: Record<string, string>;
}

export function addVehicle(
  { services }: TestPhone,
  overrides: Partial<VehicleInput> = {},
) {
  return services.fleet.createVehicle(buildVehicle(overrides), 'en');
}

export function addRenter(
  { services }: TestPhone,
  overrides: Partial<RenterInput> = {},
) {
  return services.renters.createRenter(buildRenter(overrides));
}

/** Adds a five-day rental that starts now, with a new vehicle and renter unless given. */
export async function addRental(
  phone: TestPhone,
  overrides: Partial<RentalInput> = {},
) {
  const vehicleId = overrides.vehicleId ?? (await addVehicle(phone));
  const renterId = overrides.renterId ?? (await addRenter(phone));
  const rentalId = await phone.services.rentals.createRental(
    buildRental({ ...overrides, vehicleId, renterId }),
  );
  return { rentalId, vehicleId, renterId };
}

export async function getDocument({ services }: TestPhone, reportId: string) {
  return (await services.reports.getReport(reportId)).document;
}

export async function getZoneEntry(
  phone: TestPhone,
  reportId: string,
  zoneName: string,
) {
  const { zoneEntries } = await getDocument(phone, reportId);
  const entry = zoneEntries.find(
    ({ zoneNameSnapshot }) => zoneNameSnapshot === zoneName,
  );
  if (!entry) {
    throw new Error(`report ${reportId} has no zone named ${zoneName}`);
  }
  return entry;
}

export async function addZonePhoto(
  phone: TestPhone,
  reportId: string,
  zoneName: string,
  content: Buffer = encodeFakeImage(),
) {
  const { id: zoneEntryId } = await getZoneEntry(phone, reportId, zoneName);
  return phone.services.photos.addPhoto(
    { kind: 'draft', reportId },
    { kind: 'zone', zoneEntryId },
    {
      path: phone.adapters.fileStore.addFile('capture.jpg', content),
      captureSource: 'camera',
    },
  );
}

/** Returns the id of a draft that is ready to sign. */
export async function prepareDraft(
  phone: TestPhone,
  rentalId: string,
  type: ReportType = 'checkin',
  { damage = {}, ...fields }: InspectionOptions = {},
) {
  const { drafts, inspection } = phone.services;
  const reportId = await drafts.startDraft(rentalId, type);
  await inspection.updateFields(reportId, {
    odometerKm: type === 'checkin' ? 45_000 : 45_620,
    ...fields,
  });

  for (const { id, zoneNameSnapshot } of (await getDocument(phone, reportId))
    .zoneEntries) {
    await addZonePhoto(phone, reportId, zoneNameSnapshot);
    const note = damage[zoneNameSnapshot];
    if (note === undefined) {
      await inspection.confirmZone(reportId, id);
    } else {
      await inspection.setZoneOutcome(reportId, id, 'newDamage');
      await inspection.setZoneNote(reportId, id, note);
    }
  }
  return reportId;
}

export function buildSignatureInput(signerName = 'Alex Roux') {
  return { signerName, imageBase64: encodeFakeSignature() };
}

/** Takes one second, so that successive reports have distinct signing times. */
export async function signReport(
  { services, adapters }: TestPhone,
  reportId: string,
) {
  await services.signing.signAsOwner(reportId, buildSignatureInput());
  adapters.clock.timeMs += 1000;
  await services.signing.signAsRenter(reportId, encodeFakeSignature());
}

/** Returns the id of a finalised report. A check-out also gets its differential PDF. */
export async function completeReport(
  phone: TestPhone,
  rentalId: string,
  type: ReportType = 'checkin',
  options: InspectionOptions = {},
) {
  const reportId = await prepareDraft(phone, rentalId, type, options);
  await signReport(phone, reportId);
  await phone.services.pdfs.buildPendingPdfs();
  return reportId;
}

export async function addAddendum(
  { services, adapters }: TestPhone,
  reportId: string,
  draft: Partial<Omit<AddendumDraft, 'photos'>> = {},
) {
  await services.addenda.updateDraft(reportId, {
    text: 'Crack in the rear light.',
    ...draft,
  });
  adapters.clock.timeMs += 1000;
  const addendumId = await services.addenda.signAddendum(
    reportId,
    buildSignatureInput(),
  );
  await services.pdfs.buildPendingPdfs();
  return addendumId;
}

export async function readPdf(
  { services, adapters }: TestPhone,
  source: PdfSource,
) {
  return adapters.fileStore.readFile(await services.pdfFiles.writeFile(source));
}

export async function readPdfText(phone: TestPhone, source: PdfSource) {
  return extractPdfText(await readPdf(phone, source));
}
