import { z } from 'zod';

import {
  MAX_CHARGE_COUNT,
  MAX_EQUIPMENT_ENTRY_COUNT,
  MAX_PHOTO_COUNT,
  MAX_REMARKS_LENGTH,
  MAX_ZONE_ENTRY_COUNT,
} from '../limits';
import {
  amountCentsSchema,
  fuelEighthsSchema,
  idSchema,
  languageSchema,
  legalTextSchema,
  mediaReferenceSchema,
  noteSchema,
  odometerKmSchema,
  sha256Schema,
  syncedRecordSchema,
  timestampSchema,
  utcOffsetMinutesSchema,
} from './fields';
import { photoSchema } from './photo';
import {
  chargeSchema,
  equipmentEntrySchema,
  levelEntrySchema,
  PROPOSED_CHARGE_KINDS,
  zoneConditionSchema,
  zoneEntrySchema,
} from './reportEntries';
import {
  declarationSchema,
  signatureSchema,
  SIGNED_CONTENT_FORMAT_VERSION,
  snapshotSchema,
} from './snapshot';
import { LEVEL_KINDS } from './vehicle';

/** Check-in is the pick-up; check-out is the return. */
export const reportTypeSchema = z.enum(['checkin', 'checkout']);
export type ReportType = z.infer<typeof reportTypeSchema>;

export const inspectionSchema = z.object({
  startedAt: timestampSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  language: languageSchema,
  odometerKm: odometerKmSchema.nullable(),
  fuelEighths: fuelEighthsSchema,
  depositCents: amountCentsSchema,
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  zoneEntries: z.array(zoneEntrySchema).max(MAX_ZONE_ENTRY_COUNT),
  equipmentEntries: z
    .array(equipmentEntrySchema)
    .max(MAX_EQUIPMENT_ENTRY_COUNT),
  levelEntries: z.array(levelEntrySchema).max(LEVEL_KINDS.length),
  photos: z.array(photoSchema).max(MAX_PHOTO_COUNT),
  /** A draft stores the owner's lines only. A document adds the proposed lines. */
  charges: z.array(chargeSchema).max(MAX_CHARGE_COUNT),
  remarks: z.string().max(MAX_REMARKS_LENGTH),
  renterComment: noteSchema,
});
export type Inspection = z.infer<typeof inspectionSchema>;

const draftContentSchema = inspectionSchema.extend({
  checkinReportId: idSchema.nullable(),
  /** Null uses the account's notices for the report's language. */
  legalNoticesText: legalTextSchema.nullable(),
  waivedChargeKinds: z
    .array(z.enum(PROPOSED_CHARGE_KINDS))
    .max(PROPOSED_CHARGE_KINDS.length),
  ownerSignature: signatureSchema.nullable(),
});
export type DraftContent = z.infer<typeof draftContentSchema>;

/** The check-in's readings that are in force for a check-out. */
const checkinBaselineSchema = z.object({
  reportId: idSchema,
  fingerprint: sha256Schema,
  odometerKm: odometerKmSchema,
  fuelEighths: fuelEighthsSchema,
  /** The addendum that replaced the check-in's reading with `odometerKm`. */
  odometerCorrection: z
    .object({
      addendumId: idSchema,
      signedAt: timestampSchema,
      originalKm: odometerKmSchema,
    })
    .nullable(),
});
export type CheckinBaseline = z.infer<typeof checkinBaselineSchema>;

/** Everything that a report shows. A draft's document is assembled on read. */
const reportDocumentSchema = inspectionSchema.extend({
  ...snapshotSchema.shape,
  reportId: idSchema,
  type: reportTypeSchema,
  checkin: checkinBaselineSchema.nullable(),
  legalNoticesText: legalTextSchema,
  ownerSignature: signatureSchema.nullable(),
  renterSignature: signatureSchema.nullable(),
  declaration: declarationSchema.nullable(),
});
export type ReportDocument = z.infer<typeof reportDocumentSchema>;

export const signedContentSchema = reportDocumentSchema
  .extend({
    formatVersion: z.literal(SIGNED_CONTENT_FORMAT_VERSION),
    odometerKm: odometerKmSchema,
    zoneEntries: z
      .array(zoneEntrySchema.extend({ condition: zoneConditionSchema }))
      .max(MAX_ZONE_ENTRY_COUNT),
    ownerSignature: signatureSchema,
    signedAt: timestampSchema,
  })
  .refine(
    content =>
      (content.renterSignature === null) !== (content.declaration === null),
    'exactly one of renterSignature and declaration must be set',
  );
export type SignedContent = z.infer<typeof signedContentSchema>;

const reportRecordSchema = syncedRecordSchema.extend({
  rentalId: idSchema,
  type: reportTypeSchema,
  /** The only device that edits the draft, and the one that finalises it unprompted. */
  authorDeviceId: idSchema,
  /** A small image of the first zone, so list rows never download an original. */
  cover: mediaReferenceSchema.nullable(),
});

const draftReportSchema = reportRecordSchema.extend({
  status: z.literal('draft'),
  draftContent: draftContentSchema,
});
export type DraftReport = z.infer<typeof draftReportSchema>;

/** The fields that a signed report and an addendum have in common. */
export const signedRecordShape = {
  deleted: z.literal(false),
  status: z.enum(['signed', 'finalised']),
  /** SHA-256 of `signedContent` in RFC 8785 canonical JSON. */
  fingerprint: sha256Schema,
  pdfMediaId: idSchema.nullable(),
  sentAt: timestampSchema.nullable(),
};

const signedReportSchema = reportRecordSchema.extend({
  ...signedRecordShape,
  signedContent: signedContentSchema,
  diffPdfMediaId: idSchema.nullable(),
});
export type SignedReport = z.infer<typeof signedReportSchema>;

export const reportSchema = z.discriminatedUnion('status', [
  draftReportSchema,
  signedReportSchema,
]);
export type Report = DraftReport | SignedReport;
export type ReportStatus = Report['status'];

export function isSignedReport(report: Report): report is SignedReport {
  return report.status !== 'draft';
}

export function isDraftReport(report: Report): report is DraftReport {
  return report.status === 'draft';
}
