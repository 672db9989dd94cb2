import type { Executor } from '../../database/database';
import { listAddendaSince } from '../../database/repositories/addendumRepository';
import { selectLocalOnlyMediaIds } from '../../database/repositories/mediaRepository';
import { getRecord } from '../../database/repositories/recordRepository';
import {
  findLatestSignedReport,
  listRentalReports,
  selectDraftIds,
} from '../../database/repositories/reportRepository';
import { readVehicleLayout } from '../../database/repositories/vehicleRepository';
import {
  assertEntryCounts,
  createDraftContent,
} from '../../domain/draftCreation';
import type { Rental } from '../../domain/entities/rental';
import {
  isDraftReport,
  type DraftReport,
  type Report,
  type ReportType,
} from '../../domain/entities/report';
import { assertFound, assertRule } from '../../domain/errors';
import {
  assertNoSignedReport,
  deriveRentalStatus,
  findPrimaryReport,
} from '../../domain/rentalStatus';
import { toTimestamp } from '../../domain/time';
import { createRecordWriter } from '../recordWriter';
import type { ServiceContext } from '../serviceContext';
import { createDraftEditor, getDraft } from './draftEditor';

/** Starts, takes over and deletes drafts. */
export function createDraftService(context: ServiceContext) {
  const { database, deviceId } = context;
  const { clock, locationProvider, random } = context.adapters;
  const { saveRecord, deleteRecord } = createRecordWriter(context);
  const { applyEdit, editDraft } = createDraftEditor(context);
  const locationRequests = new Map<string, Promise<void>>();

  /** Returns the id of an editable draft, reusing the rental's draft of that `type` if it has one. */
  function startDraft(rentalId: string, type: ReportType): Promise<string> {
    return database.runTransaction(async transaction => {
      const rental = await getRecord(transaction, 'rental', rentalId);
      const reports = await listRentalReports(transaction, rentalId);
      assertReportCanStart(rental, reports, type);

      const drafts = reports
        .filter(isDraftReport)
        .filter(draft => draft.type === type);
      const draft =
        drafts.find(({ authorDeviceId }) => authorDeviceId === deviceId) ??
        drafts[0];
      return draft
        ? takeOverDraft(transaction, draft)
        : createDraft(transaction, rental, reports, type);
    });
  }

  /** Returns the id under which this device can edit the draft. */
  function continueDraft(reportId: string): Promise<string> {
    return database.runTransaction(async transaction =>
      takeOverDraft(transaction, await getDraft(transaction, reportId)),
    );
  }

  function deleteDraft(reportId: string): Promise<void> {
    return database.runTransaction(async transaction => {
      await removeLocalOnlyPhotos(
        transaction,
        await getDraft(transaction, reportId),
      );
      await deleteRecord(transaction, 'report', reportId);
    });
  }

  /** A later edit restores a tombstone, so it must not refer to a discarded file. */
  async function removeLocalOnlyPhotos(
    transaction: Executor,
    { id, authorDeviceId, draftContent }: DraftReport,
  ): Promise<void> {
    if (authorDeviceId !== deviceId) {
      return;
    }
    const mediaIds = await selectLocalOnlyMediaIds(
      transaction,
      draftContent.photos.map(photo => photo.mediaId),
    );
    await applyEdit(transaction, id, ({ photos }) => ({
      photos: photos.filter(photo => !mediaIds.includes(photo.mediaId)),
    }));
  }

  /** Returns those of `reportIds` that are neither signed nor deleted. */
  function filterDraftIds(reportIds: string[]): Promise<string[]> {
    return database.runQuery(executor => selectDraftIds(executor, reportIds));
  }

  /** Resolves when the location request of a new draft has ended, with or without a position. */
  async function waitForLocation(reportId: string): Promise<void> {
    await locationRequests.get(reportId);
  }

  /** Runs in the background for each new draft. The user can also repeat it. */
  async function recordLocation(reportId: string): Promise<void> {
    const coordinates = await locationProvider.requestCoordinates();
    const report = await database.runQuery(executor =>
      getRecord(executor, 'report', reportId),
    );
    if (coordinates && isDraftReport(report) && !report.deleted) {
      // A late position must not clear a signature.
      await editDraft(reportId, content =>
        content.ownerSignature ? {} : coordinates,
      );
    }
  }

  /** A draft has one writer, so another device's draft is copied and the original deleted. */
  async function takeOverDraft(
    transaction: Executor,
    draft: DraftReport,
  ): Promise<string> {
    if (draft.authorDeviceId === deviceId) {
      return draft.id;
    }
    const id = random.createUuid();
    await saveRecord(transaction, 'report', {
      ...draft,
      id,
      authorDeviceId: deviceId,
    });
    await deleteRecord(transaction, 'report', draft.id);
    return id;
  }

  async function createDraft(
    transaction: Executor,
    rental: Rental,
    reports: Report[],
    type: ReportType,
  ): Promise<string> {
    const previous =
      type === 'checkout'
        ? findPrimaryReport(reports, 'checkin')
        : await findLatestSignedReport(transaction, rental.vehicleId);
    const nowMs = clock.getTimeMs();
    const id = random.createUuid();
    const draftContent = createDraftContent({
      type,
      rental,
      vehicle: await getRecord(transaction, 'vehicle', rental.vehicleId),
      layout: await readVehicleLayout(transaction, rental.vehicleId),
      previous: previous?.signedContent ?? null,
      previousAddenda: previous
        ? await listAddendaSince(transaction, previous)
        : [],
      startedAt: toTimestamp(nowMs),
      utcOffsetMinutes: clock.getUtcOffsetMinutes(nowMs),
      createUuid: random.createUuid,
    });
    assertEntryCounts(draftContent);

    await saveRecord(transaction, 'report', {
      id,
      rentalId: rental.id,
      type,
      authorDeviceId: deviceId,
      cover: null,
      status: 'draft',
      draftContent,
    });
    // On failure the draft keeps no location, which its screens and PDF state.
    const locationRequest = recordLocation(id)
      .catch(() => undefined)
      .finally(() => locationRequests.delete(id));
    locationRequests.set(id, locationRequest);
    return id;
  }

  return {
    startDraft,
    continueDraft,
    deleteDraft,
    filterDraftIds,
    recordLocation,
    waitForLocation,
  };
}

function assertReportCanStart(
  rental: Rental,
  reports: Report[],
  type: ReportType,
): void {
  const status = deriveRentalStatus(rental, reports);
  assertFound(status, 'rental', rental.id);
  assertRule(
    status !== 'cancelled',
    'rentalCancelled',
    `rental ${rental.id} is cancelled`,
  );
  assertNoSignedReport(reports, type);
  assertRule(
    type === 'checkin' || status === 'active',
    'checkinNotFinalised',
    `rental ${rental.id} must be active for a checkout, received ${status}`,
  );
}
