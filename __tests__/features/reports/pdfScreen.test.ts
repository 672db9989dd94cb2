import { screen } from '@testing-library/react-native';

import {
  createPhonePair,
  createTestPhone,
  syncPhones,
} from '../../../test/createTestPhone';
import { launchAtPdf } from '../../../test/pdfScreen';
import {
  openScreen,
  performAction,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import {
  addRental,
  completeReport,
  getDocument,
  prepareDraft,
  signReport,
} from '../../../test/scenarios';

let phone;

async function addSignedReport(signingPhone, rentalId, type) {
  const id = await prepareDraft(signingPhone, rentalId, type);
  await signReport(signingPhone, id);
  return { kind: 'report', id };
}

/** Fails the build that resumes at launch, so that the screen finds no PDF. */
async function launchWithoutResuming() {
  await phone.setConnected(false);
  phone.adapters.pdfRenderer.failure = new Error('renderer timeout');
  await renderApp(phone);
  phone.adapters.pdfRenderer.failure = null;
}

describe('on the signing phone', () => {
  let rentalId;

  beforeEach(async () => {
    phone = await createTestPhone();
    ({ rentalId } = await addRental(phone));
  });

  it('builds a missing PDF unprompted', async () => {
    const source = await addSignedReport(phone, rentalId, 'checkin');
    await launchWithoutResuming();

    await openScreen('Pdf', { source });

    expect(await screen.findByText('Finalised')).toBeOnTheScreen();
    expect(phone.adapters.readDisplayedPdfText()).toContain('Check-in report');
  });

  it('builds the differential after a check-out and switches to it', async () => {
    await completeReport(phone, rentalId);
    const source = await addSignedReport(phone, rentalId, 'checkout');
    await launchWithoutResuming();
    await openScreen('Pdf', { source });

    await pressControl('Before and after', 'radio');

    expect(phone.adapters.readDisplayedPdfText()).toMatch(/Zones changed/i);
  });

  it('retries a failed build', async () => {
    const source = await addSignedReport(phone, rentalId, 'checkin');
    phone.adapters.pdfRenderer.failure = new Error('renderer timeout');
    await launchAtPdf(phone, source);
    await screen.findByText('The PDF couldn’t be created');
    phone.adapters.pdfRenderer.failure = null;

    await pressControl('Try again');

    expect(phone.adapters.readDisplayedPdfText()).toContain('Check-in report');
  });

  it('prints a lost photo as missing after confirmation', async () => {
    await phone.setConnected(false);
    const source = await addSignedReport(phone, rentalId, 'checkin');
    const [photo] = (await getDocument(phone, source.id)).photos;
    phone.adapters.databaseDriver.deleteMediaContent(photo.mediaId);
    await launchAtPdf(phone, source);

    await pressControl('Continue without it');
    await pressControl('Create PDF');

    await screen.findByText('Finalised');
    expect(phone.adapters.readDisplayedPdfText()).toContain('photo missing');
  });

  it('deletes the plaintext preview on leaving', async () => {
    await launchAtPdf(phone, {
      kind: 'report',
      id: await completeReport(phone, rentalId),
    });
    expect(phone.adapters.fileStore.files.size).toBe(1);

    await pressControl('Close');

    expect(phone.adapters.fileStore.files.size).toBe(0);
  });
});

describe('on another phone', () => {
  let server, signingPhone, rentalId;

  beforeEach(async () => {
    ({ server, phoneA: signingPhone, phoneB: phone } = await createPhonePair());
    ({ rentalId } = await addRental(signingPhone));
  });

  it('shows progress after the user asks for a missing PDF', async () => {
    signingPhone.adapters.pdfRenderer.failure = new Error('renderer timeout');
    const source = await addSignedReport(signingPhone, rentalId, 'checkin');
    await syncPhones(signingPhone, phone);
    await launchAtPdf(phone, source);
    const releaseDownloads = server.delayRequests({ route: 'GET /media' });

    await pressControl('Create PDF');

    expect(
      screen.getByRole('progressbar', { name: 'Creating the PDF' }),
    ).toBeOnTheScreen();
    await performAction(releaseDownloads);
    expect(phone.adapters.readDisplayedPdfText()).toContain('Check-in report');
  });

  it('says that the PDF is not downloaded while offline', async () => {
    const id = await completeReport(signingPhone, rentalId);
    await syncPhones(signingPhone, phone);
    await phone.setConnected(false);

    await launchAtPdf(phone, { kind: 'report', id });

    expect(
      await screen.findByText('The PDF isn’t on this phone yet'),
    ).toBeOnTheScreen();
  });

  describe('that signed the check-out without the check-in photos', () => {
    let restoreDownloads;

    beforeEach(async () => {
      await completeReport(signingPhone, rentalId);
      restoreDownloads = server.dropRequests({ route: 'GET /media' });
      await syncPhones(signingPhone, phone);
      await launchAtPdf(
        phone,
        await addSignedReport(phone, rentalId, 'checkout'),
      );
    });

    it('builds the differential when the photos arrive', async () => {
      await pressControl('Before and after', 'radio');
      await screen.findByText('Waiting for the check-in photos');

      restoreDownloads();
      await performAction(() => phone.adapters.device.setForeground(true));

      expect(phone.adapters.readDisplayedPdfText()).toMatch(/Zones changed/i);
    });

    it('sends the report alone and says so', async () => {
      await pressControl('Send to renter');

      expect(phone.adapters.shareSheet.mails[0].attachments).toHaveLength(1);
      expect(
        screen.getByText(/only the report was attached/),
      ).toBeOnTheScreen();
    });

    it('waits for the differential before sending', async () => {
      restoreDownloads();
      const releaseDownloads = server.delayRequests({ route: 'GET /media' });
      await pressControl('Send to renter');

      await performAction(releaseDownloads);

      expect(phone.adapters.shareSheet.mails[0].attachments).toHaveLength(2);
    });

    it('sends the report after 20 seconds when the downloads stall', async () => {
      restoreDownloads();
      server.delayRequests({ route: 'GET /media' });
      await pressControl('Send to renter');

      await performAction(() => phone.adapters.clock.advanceTime(20_000));

      expect(phone.adapters.shareSheet.mails[0].attachments).toHaveLength(1);
    });
  });
});

describe('a PDF that is not stored', () => {
  beforeEach(async () => {
    phone = await createTestPhone();
  });

  it('previews the sample report', async () => {
    await launchAtPdf(phone, { kind: 'sample', language: 'de' });

    expect(phone.adapters.readDisplayedPdfText()).toContain('Musterprotokoll');
  });
});
