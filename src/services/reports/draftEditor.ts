import type { Executor } from '../../database/database';
import { getRecord } from '../../database/repositories/recordRepository';
import type { DraftContent, DraftReport } from '../../domain/entities/report';
import { assertRule, ReportLockedError } from '../../domain/errors';
import { isEqualJson } from '../../domain/jsonEquality';
import { findCoverPhoto } from '../../domain/zoneStatus';
import { discardRemovedMedia } from '../media/discardMedia';
import { createRecordWriter } from '../recordWriter';
import type { ServiceContext } from '../serviceContext';
import { refreshDraft } from './refreshDraft';

/** What is entered on the renter's step does not invalidate the owner's signature. */
const RENTER_STEP_FIELDS = { language: null, renterComment: null };

type BuildChanges = (content: DraftContent) => Partial<DraftContent>;

export async function getDraft(
  executor: Executor,
  reportId: string,
): Promise<DraftReport> {
  const report = await getRecord(executor, 'report', reportId);
  if (report.status !== 'draft') {
    throw new ReportLockedError(reportId);
  }
  return report;
}

export function createDraftEditor(context: ServiceContext) {
  const { database, deviceId } = context;
  const { saveRecord } = createRecordWriter(context);

  /** Accepts a tombstone: if another device deleted the draft mid-inspection, the next edit restores it. */
  async function getOwnDraft(
    executor: Executor,
    reportId: string,
  ): Promise<DraftReport> {
    const draft = await getDraft(executor, reportId);
    assertRule(
      draft.authorDeviceId === deviceId,
      'draftOnOtherDevice',
      `draft ${reportId} belongs to device ${draft.authorDeviceId}`,
    );
    return refreshDraft(executor, draft);
  }

  /** Applies the fields that `buildChanges` returns. */
  async function applyEdit(
    transaction: Executor,
    reportId: string,
    buildChanges: BuildChanges,
  ): Promise<void> {
    const draft = await getOwnDraft(transaction, reportId);
    const previous = draft.draftContent;
    const next = { ...previous, ...buildChanges(previous) };
    if (isEqualJson(previous, next)) {
      return;
    }
    const keepsSignature = isEqualJson(
      { ...previous, ...RENTER_STEP_FIELDS },
      { ...next, ...RENTER_STEP_FIELDS },
    );
    const keepsCover =
      findCoverPhoto(previous)?.id === findCoverPhoto(next)?.id;
    const cover = keepsCover ? draft.cover : null;
    await saveRecord(transaction, 'report', {
      ...draft,
      cover,
      draftContent: keepsSignature ? next : { ...next, ownerSignature: null },
    });
    await discardRemovedMedia(
      transaction,
      [draft.cover, ...previous.photos],
      [cover, ...next.photos],
    );
  }

  /** Runs `applyEdit` in its own transaction. */
  function editDraft(
    reportId: string,
    buildChanges: BuildChanges,
  ): Promise<void> {
    return database.runTransaction(transaction =>
      applyEdit(transaction, reportId, buildChanges),
    );
  }

  return { getOwnDraft, applyEdit, editDraft };
}
