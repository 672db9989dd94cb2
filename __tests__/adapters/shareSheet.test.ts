import { createShareSheet } from '../../src/adapters/shareSheet';

const PDF_FILE = { path: '/tmp/Check in.pdf', mime: 'application/pdf' };
const PDF_URL = 'file:///tmp/Check%20in.pdf';
const MAIL = {
  recipient: 'camille@example.com',
  subject: 'Your report',
  body: 'Hello',
  attachments: [PDF_FILE],
};
const MAIL_OPTIONS = {
  email: 'camille@example.com',
  subject: 'Your report',
  message: 'Hello',
  url: PDF_URL,
  type: 'application/pdf',
};

function createFixture(operatingSystem) {
  const share = {
    open: jest.fn(async ({ failOnCancel = true }) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: false, dismissedAction: true };
    }),
    shareSingle: jest.fn(async () => ({ success: false })),
  };
  const androidIntents = { actionViewIntent: jest.fn(async () => true) };
  const sheet = createShareSheet(
    { share, emailTarget: 'email', androidIntents },
    operatingSystem,
  );
  return {
    sheet,
    share,
    androidIntents,
    getSheetOptions: () => share.open.mock.lastCall[0],
  };
}

describe.each(['android', 'ios'])('sharing on %s', operatingSystem => {
  it('resolves when the system reports cancellation', async () => {
    const { sheet } = createFixture(operatingSystem);

    await expect(sheet.shareFiles([PDF_FILE])).resolves.toBeUndefined();
  });

  it('passes several files with their common MIME type', async () => {
    const { sheet, getSheetOptions } = createFixture(operatingSystem);

    await sheet.shareFiles([PDF_FILE, PDF_FILE]);

    expect(getSheetOptions()).toMatchObject({
      urls: [PDF_URL, PDF_URL],
      type: 'application/pdf',
    });
  });

  it('omits the MIME type of mixed files', async () => {
    const { sheet, getSheetOptions } = createFixture(operatingSystem);

    await sheet.shareFiles([
      PDF_FILE,
      { path: '/tmp/a.zip', mime: 'application/zip' },
    ]);

    expect(getSheetOptions()).not.toHaveProperty('type');
  });
});

describe('on iOS', () => {
  it('fills in the mail composer', async () => {
    const { sheet, share } = createFixture('ios');

    await sheet.composeMail(MAIL);

    expect(share.shareSingle).toHaveBeenCalledWith({
      ...MAIL_OPTIONS,
      social: 'email',
    });
    expect(share.open).not.toHaveBeenCalled();
  });

  it('mails through the sheet without an Apple Mail account', async () => {
    const { sheet, share, getSheetOptions } = createFixture('ios');
    share.shareSingle.mockRejectedValue(
      new Error('Mail services are not available.'),
    );

    await sheet.composeMail(MAIL);

    expect(getSheetOptions()).toMatchObject(MAIL_OPTIONS);
  });

  it('prints through the sheet', async () => {
    const { sheet, getSheetOptions } = createFixture('ios');

    await sheet.printPdf(PDF_FILE.path);

    expect(getSheetOptions().url).toBe(PDF_URL);
  });
});

describe('on Android', () => {
  it('mails through the sheet with the recipient filled in', async () => {
    const { sheet, getSheetOptions } = createFixture('android');

    await sheet.composeMail(MAIL);

    expect(getSheetOptions()).toMatchObject(MAIL_OPTIONS);
  });

  it('prints through a PDF viewer', async () => {
    const { sheet, androidIntents } = createFixture('android');

    await sheet.printPdf(PDF_FILE.path);

    expect(androidIntents.actionViewIntent).toHaveBeenCalledWith(
      PDF_FILE.path,
      'application/pdf',
    );
  });

  it('prints through the sheet without a PDF viewer', async () => {
    const { sheet, androidIntents, getSheetOptions } = createFixture('android');
    androidIntents.actionViewIntent.mockRejectedValue(
      new Error('No app installed'),
    );

    await sheet.printPdf(PDF_FILE.path);

    expect(getSheetOptions().url).toBe(PDF_URL);
  });
});
