import { randomUUID } from 'node:crypto';

import type {
  Addendum,
  AddendumContent,
} from '../../src/domain/entities/addendum';
import type {
  DraftContent,
  DraftReport,
  Inspection,
  ReportDocument,
  SignedContent,
  SignedReport,
} from '../../src/domain/entities/report';
import type { Snapshot } from '../../src/domain/entities/snapshot';
import { computeFingerprint } from '../../src/domain/fingerprint';
import { buildCheckinBaseline } from '../../src/domain/odometer';
import { takeSnapshot } from '../../src/domain/reportDocument';
import {
  buildBranding,
  buildRental,
  buildRenter,
  buildSyncedFields,
  buildVehicle,
} from './records';
import { buildPhoto, buildSignature, buildZoneEntry } from './reportEntries';

type ContentOverrides = Partial<ReportDocument & { signedAt: string }>;

export function buildSnapshot(
  overrides: Partial<Parameters<typeof takeSnapshot>[0]> = {},
): Snapshot {
  return takeSnapshot(
    {
      vehicle: buildVehicle(),
      renter: buildRenter(),
      rental: buildRental(),
      branding: buildBranding(),
      ...overrides,
    },
    'en',
  );
}

/** Gives each zone one photo unless `photos` is set. */
function buildInspection({
  zoneEntries = [buildZoneEntry()],
}: Partial<Inspection>): Inspection {
  return {
    startedAt: '2027-06-05T08:04:00.000Z',
    utcOffsetMinutes: 120,
    language: 'en',
    odometerKm: 45_000,
    fuelEighths: 8,
    depositCents: 150_000,
    lat: 45.8992,
    lng: 6.1294,
    zoneEntries,
    equipmentEntries: [],
    levelEntries: [],
    photos: zoneEntries.map(entry => buildPhoto({ zoneEntryId: entry.id })),
    charges: [],
    remarks: '',
    renterComment: '',
  };
}

export function buildDraftContent(
  overrides: Partial<DraftContent> = {},
): DraftContent {
  return {
    ...buildInspection(overrides),
    checkinReportId: null,
    legalNoticesText: null,
    waivedChargeKinds: [],
    ownerSignature: null,
    ...overrides,
  };
}

export function buildDraftReport(
  overrides: Partial<DraftReport> = {},
): DraftReport {
  return {
    ...buildSyncedFields(),
    rentalId: randomUUID(),
    type: 'checkin',
    authorDeviceId: randomUUID(),
    cover: null,
    status: 'draft',
    draftContent: buildDraftContent(),
    ...overrides,
  };
}

export function buildSignedContent(
  overrides: ContentOverrides = {},
): SignedContent {
  return {
    ...buildInspection(overrides),
    ...buildSnapshot(),
    formatVersion: 1,
    reportId: randomUUID(),
    type: 'checkin',
    checkin: null,
    legalNoticesText: 'Both parties confirm this report.',
    ownerSignature: buildSignature(),
    renterSignature: buildSignature({ signerName: 'Camille Martin' }),
    declaration: null,
    signedAt: '2027-06-05T08:15:00.000Z',
    ...overrides,
  } as SignedContent;
}

export function buildSignedReport(
  contentOverrides: ContentOverrides = {},
  recordOverrides: Partial<SignedReport> = {},
): SignedReport {
  const signedContent = buildSignedContent(contentOverrides);
  return {
    ...buildSyncedFields(),
    id: signedContent.reportId,
    rentalId: signedContent.rental.id,
    type: signedContent.type,
    authorDeviceId: randomUUID(),
    cover: null,
    status: 'signed',
    signedContent,
    fingerprint: computeFingerprint(signedContent),
    pdfMediaId: null,
    diffPdfMediaId: null,
    sentAt: null,
    ...recordOverrides,
  };
}

/** Builds an unchanged return of `checkin`, 620 km later and with 5/8 fuel. */
export function buildCheckoutReport(
  checkin: SignedReport,
  contentOverrides: ContentOverrides = {},
  recordOverrides: Partial<SignedReport> = {},
): SignedReport {
  const {
    vehicle,
    renter,
    rental,
    branding,
    language,
    zoneEntries,
    equipmentEntries,
  } = checkin.signedContent;
  const signedAt = '2027-06-10T07:44:00.000Z';
  return buildSignedReport(
    {
      vehicle,
      renter,
      rental,
      branding,
      language,
      zoneEntries,
      equipmentEntries,
      type: 'checkout',
      checkin: buildCheckinBaseline(checkin, []),
      startedAt: '2027-06-10T07:32:00.000Z',
      signedAt,
      ownerSignature: buildSignature({ signedAt }),
      renterSignature: buildSignature({
        signerName: renter.fullName,
        signedAt,
      }),
      odometerKm: 45_620,
      fuelEighths: 5,
      ...contentOverrides,
    },
    recordOverrides,
  );
}

export function buildAddendum(
  report: SignedReport,
  contentOverrides: Partial<AddendumContent> = {},
): Addendum {
  const {
    vehicle,
    renter,
    rental,
    branding,
    language,
    utcOffsetMinutes,
    signedAt,
  } = report.signedContent;
  const signedContent: AddendumContent = {
    vehicle,
    renter,
    rental,
    branding,
    language,
    utcOffsetMinutes,
    formatVersion: 1,
    addendumId: randomUUID(),
    report: {
      id: report.id,
      type: report.type,
      fingerprint: report.fingerprint,
      signedAt,
    },
    text: 'Crack in the rear light.',
    damagedZone: null,
    photos: [],
    odometerCorrection: null,
    signature: buildSignature({ signedAt: '2027-06-11T06:10:00.000Z' }),
    signedAt: '2027-06-11T06:10:00.000Z',
    ...contentOverrides,
  };
  return {
    ...buildSyncedFields(),
    id: signedContent.addendumId,
    reportId: report.id,
    rentalId: report.rentalId,
    authorDeviceId: report.authorDeviceId,
    status: 'signed',
    signedContent,
    fingerprint: computeFingerprint(signedContent),
    pdfMediaId: null,
    sentAt: null,
  };
}
