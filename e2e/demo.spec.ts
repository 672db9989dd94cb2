import { writeOutputFile } from './support/files';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 920 } });

test('the demo account leads to a before-and-after PDF', async ({
  phone: { page },
}) => {
  await page.goto('/');
  const app = page.frameLocator('iframe');

  await page.getByRole('button', { name: 'Load the demo account' }).click();
  await expect(app.getByText('4 handovers')).toBeVisible({ timeout: 180_000 });
  await app.getByRole('tab', { name: 'History' }).click();
  await app.getByRole('button', { name: /Check-out · Camille Martin/ }).click();
  await app.getByRole('button', { name: 'PDF', exact: true }).click();
  await app.getByRole('radio', { name: 'Before and after' }).click();

  await expect(app.locator('canvas').first()).toBeVisible();
  await writeOutputFile('demo.png', await page.screenshot());
});
