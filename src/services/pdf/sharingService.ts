import { findRecord } from '../../database/repositories/recordRepository';
import { PDF_MIME } from '../../domain/entities/media';
import { assertRule } from '../../domain/errors';
import { emailField } from '../../domain/forms/formFields';
import { toTimestamp } from '../../domain/time';
import type { SharedFile } from '../../interfaces/ShareSheet';
import { createRecordWriter } from '../recordWriter';
import type { ServiceContext } from '../serviceContext';
import { scheduleSharedFileDeletion } from '../temporaryFiles';
import type { PdfFileService, PdfSource } from './pdfFileService';
import {
  findPdfMediaId,
  getTargetEntity,
  getTargetRecord,
  listPdfTargets,
  type PdfTarget,
} from './pdfTarget';

export function createSharingService(
  context: ServiceContext,
  pdfFiles: PdfFileService,
) {
  const { adapters, database, texts } = context;
  const { clock, shareSheet } = adapters;
  const { saveRecord } = createRecordWriter(context);

  async function sharePdf(source: PdfSource): Promise<void> {
    await shareSheet.shareFiles([await writeSharedFile(source)]);
  }

  async function printPdf(source: PdfSource): Promise<void> {
    await shareSheet.printPdf((await writeSharedFile(source)).path);
  }

  /**
   * Opens a mail to the renter's current address, with every built PDF of the
   * target's record. Throws `renterEmailRequired` when that address is invalid.
   */
  async function composeRenterMail(target: PdfTarget): Promise<void> {
    const record = await database.runQuery(executor =>
      getTargetRecord(executor, target),
    );
    assertRule(
      record.pdfMediaId !== null,
      'pdfNotBuilt',
      `${target.kind} ${target.id} has no PDF`,
    );
    const snapshot = record.signedContent.renter;
    const renter = await database.runQuery(executor =>
      findRecord(executor, 'renter', snapshot.id),
    );
    const email = emailField.safeParse((renter ?? snapshot).email);
    assertRule(
      email.success,
      'renterEmailRequired',
      `renter ${snapshot.id} has no valid email`,
    );

    const builtTargets = listPdfTargets(record).filter(candidate =>
      findPdfMediaId(record, candidate),
    );
    await shareSheet.composeMail({
      ...texts.buildMail(record),
      recipient: email.data,
      attachments: await Promise.all(builtTargets.map(writeSharedFile)),
    });
  }

  /** Records the user's confirmation that the mail was sent. The first time is kept. */
  function markAsSent(target: PdfTarget): Promise<void> {
    return database.runTransaction(async transaction => {
      const record = await getTargetRecord(transaction, target);
      if (record.sentAt === null) {
        await saveRecord(transaction, getTargetEntity(target), {
          ...record,
          sentAt: toTimestamp(clock.getTimeMs()),
        });
      }
    });
  }

  async function writeSharedFile(source: PdfSource): Promise<SharedFile> {
    const path = await pdfFiles.writeFile(source);
    scheduleSharedFileDeletion(adapters, path);
    return { path, mime: PDF_MIME };
  }

  return { sharePdf, printPdf, composeRenterMail, markAsSent, writeSharedFile };
}
