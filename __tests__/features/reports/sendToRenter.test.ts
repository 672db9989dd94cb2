import { screen } from '@testing-library/react-native';

import { createShareSheet } from '../../../src/adapters/shareSheet';
import { createTestPhone } from '../../../test/createTestPhone';
import { launchAtPdf, listFileNames } from '../../../test/pdfScreen';
import { closeApp, pressControl, typeText } from '../../../test/renderApp';
import { addRental, addRenter, completeReport } from '../../../test/scenarios';

let phone;

async function launchAtCheckin(email = 'camille@mail.example') {
  phone = await createTestPhone();
  const renterId = await addRenter(phone, { email });
  const { rentalId } = await addRental(phone, { renterId });
  const id = await completeReport(phone, rentalId);
  await launchAtPdf(phone, { kind: 'report', id });
  return id;
}

it('opens the mail in one tap', async () => {
  await launchAtCheckin();

  await pressControl('Send to renter');

  const [{ recipient, attachments }] = phone.adapters.shareSheet.mails;
  expect(recipient).toBe('camille@mail.example');
  expect(listFileNames(attachments)).toEqual([
    'Check-in-AB-123-CD-2027-06-05.pdf',
  ]);
});

it.each(['', 'camille@'])('asks for another address than "%s"', async email => {
  await launchAtCheckin(email);
  await pressControl('Send to renter');
  expect(screen.getByLabelText('Renter’s e-mail')).toHaveDisplayValue(email);

  await typeText('Renter’s e-mail', ' Camille@Mail.example ');
  await pressControl('Save and send');

  await screen.findByRole('button', { name: 'Mark as sent' });
  expect(phone.adapters.shareSheet.mails).toMatchObject([
    { recipient: 'camille@mail.example' },
  ]);
});

it('rejects an invalid address under its field', async () => {
  await launchAtCheckin('');
  await pressControl('Send to renter');

  await typeText('Renter’s e-mail', 'camille');
  await pressControl('Save and send');

  expect(screen.getByRole('alert')).toHaveTextContent(/name@example.com/);
  expect(phone.adapters.shareSheet.mails).toEqual([]);
});

it('shares the PDF', async () => {
  await launchAtCheckin();

  await pressControl('Share');

  expect(listFileNames(phone.adapters.shareSheet.sharedFiles)).toEqual([
    'Check-in-AB-123-CD-2027-06-05.pdf',
  ]);
});

describe('when the share sheet reports a cancellation', () => {
  let reportId, openShareSheet;

  async function readSentAt() {
    await closeApp(phone);
    return (await phone.services.reports.getReport(reportId)).report.sentAt;
  }

  beforeEach(async () => {
    reportId = await launchAtCheckin();
    openShareSheet = jest.fn(async () => ({
      success: false,
      dismissedAction: true,
    }));
    Object.assign(
      phone.adapters.shareSheet,
      createShareSheet({ share: { open: openShareSheet } }, 'android'),
    );
    await pressControl('Send to renter');
  });

  it('asks whether the mail went and shows no failure', () => {
    expect(
      screen.getByText('Did you send the e-mail to Camille Martin?'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/didn’t work/)).toBeNull();
  });

  it('marks the report as sent', async () => {
    await pressControl('Mark as sent');

    expect(screen.getByText('Sent')).toBeOnTheScreen();
    expect(await readSentAt()).not.toBeNull();
  });

  it('leaves the report unsent after Not yet', async () => {
    await pressControl('Not yet');

    expect(await readSentAt()).toBeNull();
  });

  it('sends again', async () => {
    await pressControl('Send again');

    expect(openShareSheet).toHaveBeenCalledTimes(2);
  });
});
