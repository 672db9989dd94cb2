import { getRecord } from '../../database/repositories/recordRepository';
import { listQueuedIds } from '../../database/repositories/syncOpRepository';
import {
  isSignedRecord,
  type SignedRecord,
} from '../../domain/entities/records';
import { assertRule } from '../../domain/errors';
import type { SharedFile } from '../../interfaces/ShareSheet';
import type { Services } from '../createServices';
import { listPdfTargets, type PdfTarget } from '../pdf/pdfTarget';
import type { ServiceContext } from '../serviceContext';

/** The signed reports and addenda that the server has not acknowledged. */
export function createUnsyncedReportService(
  { adapters, database }: ServiceContext,
  { pdfs, sharing }: Services,
) {
  function listRecords(): Promise<SignedRecord[]> {
    return database.runQuery(async executor => {
      const records = [];
      for (const entity of ['report', 'addendum'] as const) {
        for (const id of await listQueuedIds(executor, entity)) {
          records.push(await getRecord(executor, entity, id));
        }
      }
      return records.filter(isSignedRecord);
    });
  }

  async function countReports(): Promise<number> {
    return (await listRecords()).length;
  }

  /** Shares every PDF that exists or can be built. Resolves to the number of the others. */
  async function sharePdfs(): Promise<{ unavailableCount: number }> {
    const targets = (await listRecords()).flatMap(listPdfTargets);
    const files: SharedFile[] = [];
    for (const target of targets) {
      const file = await writePdf(target).catch(() => null);
      if (file) {
        files.push(file);
      }
    }
    assertRule(
      files.length > 0,
      'pdfNotBuilt',
      `none of ${targets.length} PDFs is available`,
    );
    await adapters.shareSheet.shareFiles(files);
    return { unavailableCount: targets.length - files.length };
  }

  async function writePdf(target: PdfTarget): Promise<SharedFile> {
    await pdfs.buildPdf(target);
    return sharing.writeSharedFile(target);
  }

  return { countReports, sharePdfs };
}
