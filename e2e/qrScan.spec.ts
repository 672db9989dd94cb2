import { expect, test } from './support/fixtures';

test('a screenshot of the QR code of a vehicle opens its rental', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.signIn();
  await phone.seed(({ addRental }) => addRental());
  await page.getByRole('tab', { name: 'Fleet' }).click();
  await page.getByRole('button', { name: 'Horizon 600' }).click();
  await page.getByRole('button', { name: 'Show the QR code' }).click();
  const png = await page
    .getByRole('dialog')
    .getByRole('img', { name: 'QR code of Horizon 600' })
    .screenshot();
  await phone.relaunchApp();

  await page.getByRole('button', { name: 'Scan vehicle' }).click();
  await phone.showQrImage(png);

  await expect(page.getByRole('button', { name: 'Edit rental' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'AB-123-CD' })).toBeVisible();
});
