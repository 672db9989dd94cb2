import type { Database, Executor } from '../../database/database';
import {
  findAddendumDraft,
  writeAddendumDraft,
} from '../../database/repositories/addendumRepository';
import { getSignedReport } from '../../database/repositories/reportRepository';
import type { AddendumDraft } from '../../domain/entities/addendum';
import { discardRemovedMedia } from '../media/discardMedia';

const EMPTY_DRAFT: AddendumDraft = {
  text: '',
  damagedZoneId: null,
  correctedOdometerKm: null,
  photos: [],
};

export async function readAddendumDraft(
  executor: Executor,
  reportId: string,
): Promise<AddendumDraft> {
  return (await findAddendumDraft(executor, reportId)) ?? EMPTY_DRAFT;
}

export function editAddendumDraft(
  database: Database,
  reportId: string,
  buildChanges: (draft: AddendumDraft) => Partial<AddendumDraft>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await getSignedReport(transaction, reportId);
    const draft = await readAddendumDraft(transaction, reportId);
    const next = { ...draft, ...buildChanges(draft) };
    await writeAddendumDraft(transaction, reportId, next);
    await discardRemovedMedia(transaction, draft.photos, next.photos);
  });
}
