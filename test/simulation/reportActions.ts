import {
  connectToInMemoryServer,
  signInDevice,
} from '../contracts/contractServer';
import { buildDraftReport } from '../factories/reports';
import {
  addZonePhoto,
  ALL_ROWS,
  buildSignatureInput,
  getDocument,
  prepareDraft,
  signReport,
} from '../scenarios';
import { getReportRecord } from '../syncScenarios';
import { pickItem, type Action, type StepContext } from './world';

async function pickHandover({ phone, choice }: StepContext) {
  const { rentals } = phone.services;
  const openRentals = (await rentals.listRentals({}, ALL_ROWS)).filter(
    ({ status }) => status === 'planned' || status === 'active',
  );
  const { rental, status } = pickItem(openRentals, choice);
  const type = status === 'planned' ? 'checkin' : 'checkout';
  return { rentalId: rental.id, type } as const;
}

async function pickReportId(
  { phone, choice }: StepContext,
  { isSigned }: { isSigned: boolean },
) {
  const summaries = await phone.services.reports.searchReports({}, ALL_ROWS);
  const candidates = summaries.filter(
    ({ signedAt }) => (signedAt !== null) === isSigned,
  );
  return pickItem(candidates, choice).id;
}

async function signNextReport(context: StepContext) {
  const { world, phone, choice } = context;
  const { rentalId, type } = await pickHandover(context);
  const odometerKm = (type === 'checkin' ? 45_000 : 47_000) + choice;
  const reportId = await prepareDraft(phone, rentalId, type, { odometerKm });
  await signReport(phone, reportId);

  const report = await getReportRecord(phone, reportId);
  if (report.status === 'draft') {
    throw new Error(`report ${reportId} is a draft after signing`);
  }
  world.signedRecords.push(report);
  report.signedContent.photos.forEach(photo =>
    world.photos.set(photo.id, photo),
  );
  return reportId;
}

export const REPORT_ACTIONS = {
  async addPhoto(context) {
    const { world, phone, choice } = context;
    const { rentalId, type } = await pickHandover(context);
    const reportId = await phone.services.drafts.startDraft(rentalId, type);
    const { zoneEntries } = await getDocument(phone, reportId);
    const zoneName = pickItem(zoneEntries, choice).zoneNameSnapshot;
    const photo = await addZonePhoto(phone, reportId, zoneName);
    world.photos.set(photo.id, photo);
  },

  async removePhoto(context) {
    const { world, phone, choice } = context;
    const reportId = await phone.services.drafts.continueDraft(
      await pickReportId(context, { isSigned: false }),
    );
    const { id } = pickItem(
      (await getDocument(phone, reportId)).photos,
      choice,
    );
    world.discardedPhotoIds.add(id);
    await phone.services.photos.removePhoto({ kind: 'draft', reportId }, id);
  },

  continueDraft: async context =>
    context.phone.services.drafts.continueDraft(
      await pickReportId(context, { isSigned: false }),
    ),

  async deleteDraft(context) {
    const { world, phone } = context;
    const reportId = await pickReportId(context, { isSigned: false });
    const { photos } = await getDocument(phone, reportId);
    // Recorded first, because a kill can come between the commit and its result.
    photos.forEach(photo => world.discardedPhotoIds.add(photo.id));
    await phone.services.drafts.deleteDraft(reportId);
  },

  signReport: signNextReport,

  signAndFinaliseReport: async context =>
    context.phone.services.pdfs.buildPdf({
      kind: 'report',
      id: await signNextReport(context),
    }),

  buildPdf: async context =>
    context.phone.services.pdfs.buildPdf({
      kind: 'report',
      id: await pickReportId(context, { isSigned: true }),
    }),

  markAsSent: async context =>
    context.phone.services.sharing.markAsSent({
      kind: 'report',
      id: await pickReportId(context, { isSigned: true }),
    }),

  /** Only a cloned installation can send an unsigned version that is later than the signed one. */
  async pushLaterTombstone({ world, phone, choice }) {
    const reports = world.signedRecords.filter(record => 'type' in record);
    const { id, rentalId } = pickItem(reports, choice);
    const updatedAt = '2099-01-01T00:00:00.000Z';
    const tombstone = buildDraftReport({
      id,
      rentalId,
      updatedAt,
      deleted: true,
    });
    const clone = await signInDevice(
      connectToInMemoryServer(world.server),
      phone.email,
    );
    await Promise.allSettled([clone.pushRecord('report', tombstone)]);
  },

  async signAddendum(context) {
    const { addenda } = context.phone.services;
    const reportId = await pickReportId(context, { isSigned: true });
    await addenda.updateDraft(reportId, {
      text: 'The reading was mistyped.',
      correctedOdometerKm: 45_000 + context.choice,
    });
    const id = await addenda.signAddendum(reportId, buildSignatureInput());
    context.world.signedRecords.push((await addenda.getAddendum(id)).addendum);
  },
} satisfies Record<string, Action>;
