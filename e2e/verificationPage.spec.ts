import { createHash } from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { verifyPdf } from './support/verificationPage';

const PDF = Buffer.from('%PDF-1.7 check-in');
const LOOKUP_URL = '**/verify/lookup';
const MATCH = {
  receivedAt: '2027-06-05T08:04:00.000Z',
  fingerprint: '7f3a91c2'.repeat(8),
  issuerEmail: 'hello@alpine-vans.example',
};

test('sends only the hash of the file', async ({ page }) => {
  const request = page.waitForRequest(LOOKUP_URL);

  await verifyPdf(page, PDF);

  expect((await request).postDataJSON()).toEqual({
    sha256: createHash('sha256').update(PDF).digest('hex'),
  });
});

test('reports no match for an unknown file', async ({ page }) => {
  await verifyPdf(page, PDF);

  await expect(page.getByRole('status')).toContainText('No match');
});

test('shows the issuer, time and fingerprint of a match', async ({ page }) => {
  await page.route(LOOKUP_URL, route =>
    route.fulfill({ json: { match: MATCH } }),
  );

  await verifyPdf(page, PDF);

  await expect(page.getByRole('definition')).toHaveText([
    MATCH.issuerEmail,
    /5 June 2027.*10:04/,
    /^7F3A 91C2 /,
  ]);
});

test('does not report a rate-limited check as no match', async ({ page }) => {
  await page.route(LOOKUP_URL, route => route.fulfill({ status: 429 }));

  await verifyPdf(page, PDF);

  await expect(page.getByRole('status')).toContainText('Too many checks');
});

test('has no accessibility violation', async ({ page }) => {
  await verifyPdf(page, PDF);
  await page.getByRole('heading', { name: /^No match/ }).waitFor();

  const { violations } = await new AxeBuilder({ page }).analyze();

  expect(violations).toEqual([]);
});
