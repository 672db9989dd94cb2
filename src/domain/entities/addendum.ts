import { z } from 'zod';

import { MAX_ADDENDUM_PHOTO_COUNT } from '../limits';
import {
  idSchema,
  languageSchema,
  nameSchema,
  noteSchema,
  odometerKmSchema,
  sha256Schema,
  syncedRecordSchema,
  timestampSchema,
  utcOffsetMinutesSchema,
} from './fields';
import { photoSchema, type Photo } from './photo';
import { reportTypeSchema, signedRecordShape } from './report';
import {
  signatureSchema,
  SIGNED_CONTENT_FORMAT_VERSION,
  snapshotSchema,
} from './snapshot';

const addendumContentSchema = snapshotSchema.extend({
  formatVersion: z.literal(SIGNED_CONTENT_FORMAT_VERSION),
  addendumId: idSchema,
  report: z.object({
    id: idSchema,
    type: reportTypeSchema,
    fingerprint: sha256Schema,
    signedAt: timestampSchema,
  }),
  language: languageSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  text: noteSchema.min(1),
  /** The zone in which this addendum records damage. */
  damagedZone: z
    .object({ zoneId: idSchema, zoneNameSnapshot: nameSchema })
    .nullable(),
  photos: z.array(photoSchema).max(MAX_ADDENDUM_PHOTO_COUNT),
  odometerCorrection: z
    .object({
      previousKm: odometerKmSchema,
      correctedKm: odometerKmSchema,
      /** Set when the rental's check-out was already signed. */
      correctedDistanceKm: odometerKmSchema.nullable(),
    })
    .nullable(),
  signature: signatureSchema,
  signedAt: timestampSchema,
});
export type AddendumContent = z.infer<typeof addendumContentSchema>;

export const addendumSchema = syncedRecordSchema.extend({
  ...signedRecordShape,
  reportId: idSchema,
  rentalId: idSchema,
  authorDeviceId: idSchema,
  signedContent: addendumContentSchema,
});
export type Addendum = z.infer<typeof addendumSchema>;

/** An unsigned addendum. It stays on its device and does not sync. */
export interface AddendumDraft {
  text: string;
  damagedZoneId: string | null;
  correctedOdometerKm: number | null;
  photos: Photo[];
}

export function isAddendumDraftEmpty(draft: AddendumDraft): boolean {
  return (
    draft.text.trim() === '' &&
    draft.damagedZoneId === null &&
    draft.correctedOdometerKm === null &&
    draft.photos.length === 0
  );
}
