import { createHash } from 'node:crypto';

import { unzipSync } from 'fflate';

import { writeOutputFile } from './support/files';
import { expect, test } from './support/fixtures';
import { readPdfText } from './support/pdfText';
import type { Phone } from './support/Phone';
import {
  getButton,
  getField,
  inspectZones,
  signAndSendReport,
  waitUntilSynced,
} from './support/reportSteps';
import { verifyPdf } from './support/verificationPage';

test('a new owner completes a rental offline, and its evidence reaches the server', async ({
  phone,
}) => {
  const { page } = phone;

  await test.step('signs in', () => signIn(phone));
  await test.step('adds a van, a renter and a rental', () => addRental(phone));
  await phone.setConditions({ isOffline: true });

  const checkinPdf = await test.step('makes the check-in', async () => {
    await getButton(phone, 'Start check-in').click();
    await getField(phone, 'Odometer').fill('45000');
    await inspectZones(phone);
    const [pdf] = await signAndSendReport(phone);

    await writeOutputFile('checkin.pdf', pdf!);
    expect(await readPdfText(pdf!)).toContain('45,000 km');
    return pdf!;
  });

  const differentialPdf = await test.step('makes the check-out', async () => {
    await openRental(phone, /^Active/);
    await getButton(phone, 'Start check-out').click();
    await getField(phone, 'Odometer').fill('45620');
    await setFuelEighths(phone, 5);
    await inspectZones(phone, { Rear: 'Scratch on the right door.' });
    const [checkoutPdf, pdf] = await signAndSendReport(phone);

    await writeOutputFile('checkout.pdf', checkoutPdf!);
    await writeOutputFile('differential.pdf', pdf!);
    const text = await readPdfText(pdf!);
    expect(text).toContain('620 km');
    expect(text).toContain('−3/8 (30 L)');
    expect(text).toMatch(/Rear ?New damage/);
    return pdf!;
  });

  await test.step('syncs within a minute of reconnecting', async () => {
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(getButton(phone, /^Sync log, \d+ pending/)).toBeVisible();
    await phone.setConditions({ isOffline: false });
    await waitUntilSynced(phone);
  });

  await test.step('exports the evidence from the server', async () => {
    await openRental(phone, /^Closed/);
    const { files } = await phone.readShare(
      getButton(phone, /^Export evidence/),
    );
    const zip = files[0]!.content;

    await writeOutputFile('evidence.zip', zip);
    const entries = unzipSync(zip);
    const photoNames = Object.keys(entries).filter(name =>
      name.includes('/photos/'),
    );
    expect(photoNames).toHaveLength(16);
    expect(Object.values(entries).map(computeSha256)).toEqual(
      expect.arrayContaining([checkinPdf, differentialPdf].map(computeSha256)),
    );
  });

  await test.step('verifies the exact PDF only', async () => {
    await verifyPdf(page, checkinPdf);
    await expect(page.getByRole('status')).toContainText(phone.email);

    const alteredPdf = Buffer.from(checkinPdf);
    alteredPdf.write('!');
    await verifyPdf(page, alteredPdf);
    await expect(page.getByRole('status')).toContainText('No match');
  });
});

async function signIn(phone: Phone) {
  await getField(phone, 'E-mail').fill(phone.email);
  const code = await phone.receiveCode(() =>
    getButton(phone, 'Send code').click(),
  );
  await getField(phone, '6-digit code').fill(code);
}

async function addRental(phone: Phone) {
  await getButton(phone, 'Add vehicle').click();
  await getField(phone, 'Name').fill('Van A');
  await getField(phone, 'Plate').fill('AB123CD');
  await getField(phone, 'Tank').fill('80');
  await getButton(phone, 'Save vehicle').click();

  await getButton(phone, 'New rental').click();
  await getButton(phone, 'Renter, Add the renter').click();
  await getField(phone, 'Full name').fill('Camille Martin');
  await getField(phone, 'E-mail').fill('camille@mail.example');
  await getButton(phone, 'Save renter').click();
  await getField(phone, 'Deposit').fill('1,500.00');
  await getButton(phone, 'Save rental').click();
}

async function openRental(phone: Phone, status: RegExp) {
  await phone.page.getByRole('tab', { name: 'Rentals' }).click();
  await phone.page.getByRole('radio', { name: status }).click();
  await getButton(phone, /Van A/).click();
}

async function setFuelEighths({ page }: Phone, eighths: number) {
  const slider = page.getByRole('slider');
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: (width * eighths) / 8, y: height / 2 } });
}

function computeSha256(content: Uint8Array) {
  return createHash('sha256').update(content).digest('hex');
}
