import { createTestPhone } from '../../../test/createTestPhone';
import {
  addRental,
  completeReport,
  getDocument,
  prepareDraft,
  readPdfText,
  signReport,
} from '../../../test/scenarios';

let phone, rentalId, renterId, target;

beforeEach(async () => {
  phone = await createTestPhone();
  await phone.setConnected(false);
  ({ rentalId, renterId } = await addRental(phone));
  target = { kind: 'report', id: await prepareDraft(phone, rentalId) };
  await signReport(phone, target.id);
});

async function getReport() {
  return (await phone.services.reports.getReport(target.id)).report;
}

describe('building', () => {
  it('finalises a signed report offline', async () => {
    await phone.services.pdfs.buildPdf(target);

    expect((await getReport()).status).toBe('finalised');
  });

  it('never rebuilds a stored PDF', async () => {
    await Promise.all([
      phone.services.pdfs.buildPdf(target),
      phone.services.pdfs.buildPdf(target),
    ]);

    expect(phone.adapters.pdfRenderer.renderedHtml).toHaveLength(1);
  });

  it('keeps the report signed when rendering fails', async () => {
    phone.adapters.pdfRenderer.failure = new Error('renderer timeout');

    await expect(phone.services.pdfs.buildPdf(target)).rejects.toThrow(
      'renderer timeout',
    );

    expect((await getReport()).status).toBe('signed');
  });

  it('resumes at the next launch', async () => {
    await phone.relaunch();
    await phone.waitUntilIdle();

    expect((await getReport()).status).toBe('finalised');
  });
});

describe('a photo that is lost for good', () => {
  let photo;

  beforeEach(async () => {
    [photo] = (await getDocument(phone, target.id)).photos;
    phone.adapters.databaseDriver.deleteMediaContent(photo.mediaId);
  });

  it('fails the build', async () => {
    await expect(phone.services.pdfs.buildPdf(target)).rejects.toMatchObject({
      mediaId: photo.mediaId,
      reason: 'lost',
    });
  });

  it('prints as missing once the user confirms', async () => {
    await phone.services.pdfs.buildPdf(target, { acceptsLostFiles: true });

    expect(await readPdfText(phone, target)).toMatch(/photo missing/i);
  });
});

describe('sending', () => {
  beforeEach(() => phone.services.pdfs.buildPdf(target));

  it("addresses the mail to the renter's current e-mail", async () => {
    await phone.services.renters.updateRenter(renterId, {
      email: 'corrected@mail.example',
    });

    await phone.services.sharing.composeRenterMail(target);

    expect(phone.adapters.shareSheet.mails).toMatchObject([
      { recipient: 'corrected@mail.example' },
    ]);
  });

  it.each(['', 'camille@'])('refuses the e-mail "%s"', async email => {
    await phone.services.renters.updateRenter(renterId, { email });

    await expect(
      phone.services.sharing.composeRenterMail(target),
    ).rejects.toMatchObject({ code: 'renterEmailRequired' });
  });

  it('attaches both PDFs of a check-out', async () => {
    const id = await completeReport(phone, rentalId, 'checkout');

    await phone.services.sharing.composeRenterMail({ kind: 'report', id });

    const [{ attachments }] = phone.adapters.shareSheet.mails;
    expect(attachments.map(({ path }) => path.split('/').at(-1))).toEqual([
      'Check-out-AB-123-CD-2027-06-05.pdf',
      'Before-and-after-AB-123-CD-2027-06-05.pdf',
    ]);
  });

  it('does not assume that an opened mail was sent', async () => {
    await phone.services.sharing.composeRenterMail(target);

    expect((await getReport()).sentAt).toBeNull();
  });

  it('keeps the time of the first confirmed sending', async () => {
    phone.adapters.clock.advanceTo('2027-06-05T09:00:00.000Z');
    await phone.services.sharing.markAsSent(target);
    phone.adapters.clock.advanceTo('2027-06-06T09:00:00.000Z');

    await phone.services.sharing.markAsSent(target);

    expect((await getReport()).sentAt).toBe('2027-06-05T09:00:00.000Z');
  });

  it('deletes the shared plaintext file later', async () => {
    await phone.services.sharing.sharePdf(target);

    await phone.advanceTime(30 * 60_000);

    expect([...phone.adapters.fileStore.files.keys()]).toEqual([]);
  });
});
