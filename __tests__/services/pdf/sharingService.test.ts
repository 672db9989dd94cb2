import { createTestPhone } from '../../../test/createTestPhone';
import { addRental, completeReport } from '../../../test/scenarios';

let phone, rentalId, renterId, target;

beforeEach(async () => {
  phone = await createTestPhone();
  await phone.setConnected(false);
  ({ rentalId, renterId } = await addRental(phone));
  target = { kind: 'report', id: await completeReport(phone, rentalId) };
});

async function getSentAt() {
  return (await phone.services.reports.getReport(target.id)).report.sentAt;
}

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

  expect(await getSentAt()).toBeNull();
});

it('keeps the time of the first confirmed sending', async () => {
  phone.adapters.clock.advanceTo('2027-06-05T09:00:00.000Z');
  await phone.services.sharing.markAsSent(target);
  phone.adapters.clock.advanceTo('2027-06-06T09:00:00.000Z');

  await phone.services.sharing.markAsSent(target);

  expect(await getSentAt()).toBe('2027-06-05T09:00:00.000Z');
});

it('keeps the shared file while the receiving app may still read it', async () => {
  await phone.services.sharing.sharePdf(target);

  await phone.advanceTime(60_000);

  const [{ path }] = phone.adapters.shareSheet.sharedFiles;
  expect(phone.adapters.fileStore.files.has(path)).toBe(true);
});

it('deletes the shared plaintext file later', async () => {
  await phone.services.sharing.sharePdf(target);

  await phone.advanceTime(30 * 60_000);

  expect([...phone.adapters.fileStore.files.keys()]).toEqual([]);
});
