import type { Annotation } from '../../src/domain/entities/photo';
import type { ReportType } from '../../src/domain/entities/report';
import type { ZoneEntry } from '../../src/domain/entities/reportEntries';
import type { ZoneRegion } from '../../src/domain/entities/vehicle';
import type { Services } from '../../src/services/createServices';
import type { DraftFieldChanges } from '../../src/services/reports/inspectionService';
import {
  SCRATCH_CENTERS,
  type DrawingOptions,
  type DrawingSubject,
} from '../drawings/vanDrawing';
import { createPhotoFile, createSignatureImage } from './seedImages';

interface ReportOptions extends DraftFieldChanges {
  /** Each of these zones gets new damage, that note and a photo with a circled scratch. */
  damageNotes?: Partial<Record<ZoneRegion, string>>;
  /** The counted quantity of items, by name. */
  equipmentQuantities?: Record<string, number>;
  stripeColor?: string;
}

interface DraftOptions extends ReportOptions {
  /** Leaves the later zones with no photo or condition. */
  inspectedZoneCount?: number;
}

const OWNER_NAME = 'Sophie Laurent';
const CIRCLE_RADIUS_FRACTION = 0.06;
const DEFAULT_READINGS: Record<ReportType, DraftFieldChanges> = {
  checkin: { odometerKm: 45_000, fuelEighths: 8 },
  checkout: { odometerKm: 45_620, fuelEighths: 5 },
};

export function createReportSeeder({
  drafts,
  inspection,
  pdfs,
  photos,
  reports,
  signing,
}: Services) {
  /** Resolves to the id of a draft that is ready to sign. */
  async function addDraft(
    rentalId: string,
    type: ReportType,
    options: DraftOptions = {},
  ): Promise<string> {
    const {
      damageNotes,
      equipmentQuantities,
      inspectedZoneCount,
      stripeColor,
      ...fields
    } = options;
    const reportId = await drafts.startDraft(rentalId, type);
    await inspection.updateFields(reportId, {
      ...DEFAULT_READINGS[type],
      ...fields,
    });

    const { document } = await reports.getReport(reportId);
    const sky = type === 'checkin' ? 'day' : 'evening';
    for (const entry of document.zoneEntries.slice(0, inspectedZoneCount)) {
      const damageNote = entry.region ? damageNotes?.[entry.region] : undefined;
      await inspectZone(reportId, entry, { sky, stripeColor }, damageNote);
    }
    for (const { id, nameSnapshot } of document.equipmentEntries) {
      const quantity = equipmentQuantities?.[nameSnapshot];
      if (quantity !== undefined) {
        await inspection.setEquipmentQuantity(reportId, id, quantity);
      }
    }
    return reportId;
  }

  /** Adds both signatures and builds no PDF. */
  async function signReport(reportId: string): Promise<void> {
    const { document } = await reports.getReport(reportId);
    await signing.signAsOwner(reportId, {
      signerName: OWNER_NAME,
      imageBase64: createSignatureImage(OWNER_NAME),
    });
    await signing.signAsRenter(
      reportId,
      createSignatureImage(document.renter.fullName),
    );
  }

  /** Resolves to the id of a finalised report with its PDFs. */
  async function addReport(
    rentalId: string,
    type: ReportType,
    options?: ReportOptions,
  ): Promise<string> {
    const id = await addDraft(rentalId, type, options);
    await signReport(id);
    await pdfs.buildPdf({ kind: 'report', id });
    if (type === 'checkout') {
      await pdfs.buildPdf({ kind: 'differential', id });
    }
    return id;
  }

  async function inspectZone(
    reportId: string,
    entry: ZoneEntry,
    drawingOptions: DrawingOptions,
    damageNote?: string,
  ): Promise<void> {
    const owner = { kind: 'draft', reportId } as const;
    const subject = entry.region ?? 'equipment';
    const hasScratch = damageNote !== undefined || entry.knownDamage !== null;
    const photo = await photos.addPhoto(
      owner,
      { kind: 'zone', zoneEntryId: entry.id },
      await createPhotoFile(subject, { ...drawingOptions, hasScratch }),
    );
    if (damageNote === undefined) {
      return inspection.confirmZone(reportId, entry.id);
    }
    await inspection.setZoneOutcome(reportId, entry.id, 'newDamage');
    await inspection.setZoneNote(reportId, entry.id, damageNote);
    await photos.saveAnnotations(owner, photo.id, [
      buildScratchCircle(subject),
    ]);
  }

  return { addDraft, signReport, addReport };
}

function buildScratchCircle(subject: DrawingSubject): Annotation {
  const { x, y } = SCRATCH_CENTERS[subject];
  const edgeX = Number((x + CIRCLE_RADIUS_FRACTION).toFixed(3));
  return {
    tool: 'circle',
    color: 'red',
    points: [
      [x, y],
      [edgeX, y],
    ],
  };
}
