import { createTestPhone } from '../../../test/createTestPhone';
import {
  addRental,
  getDocument,
  prepareDraft,
  readPdfText,
  signReport,
} from '../../../test/scenarios';
import { getReportRecord } from '../../../test/syncScenarios';

let phone, target;

beforeEach(async () => {
  phone = await createTestPhone();
  await phone.setConnected(false);
  const { rentalId } = await addRental(phone);
  target = { kind: 'report', id: await prepareDraft(phone, rentalId) };
  await signReport(phone, target.id);
});

describe('building', () => {
  it('finalises a signed report offline', async () => {
    await phone.services.pdfs.buildPdf(target);

    expect((await getReportRecord(phone, target.id)).status).toBe('finalised');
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

    expect((await getReportRecord(phone, target.id)).status).toBe('signed');
  });

  it('resumes at the next launch', async () => {
    await phone.relaunch();
    await phone.waitUntilIdle();

    expect((await getReportRecord(phone, target.id)).status).toBe('finalised');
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
