import type { Page } from '@playwright/test';

export async function verifyPdf(page: Page, buffer: Buffer): Promise<void> {
  await page.goto(`${process.env.API_URL}/verify?language=en`);
  await page.getByLabel('Choose a PDF').setInputFiles({
    name: 'check-in.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
}
