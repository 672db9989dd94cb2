import type { Locator } from '@playwright/test';

import { API_PROXY_PATH, PDF_RENDERER_PATH } from '../../dev/routes';
import { getTranslator } from '../../src/i18n';
import { openReport } from '../support/draftSteps';
import { describeInLanguages, expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { getButton } from '../support/reportSteps';

/** It is at the centre of a report's zone map. */
function getRoofIcon({ page, language }: Phone): Locator {
  const t = getTranslator(language);
  const name = `${t('domain.zone.roof')}, ${t('domain.zoneStatus.ok')}`;
  return page.getByRole('img', { name, exact: true });
}

async function capturePdf(phone: Phone, name: string): Promise<void> {
  await expect(
    phone.page.getByRole('document', { name: 'PDF' }).locator('> *').first(),
  ).toBeVisible();
  await phone.captureScreen(name);
}

describeInLanguages(() => {
  test.slow();

  test('report, comparison and addendum', async ({ phone, t }) => {
    const { page } = phone;
    await phone.signIn();
    await phone.seed(async seeder => {
      const { branding, inspection, pdfs } = seeder.services;
      await branding.updateBranding({
        companyName: 'Alpine Vans',
        contactText: '12 route du Lac, Annecy',
        rates: {
          includedKmPerDay: 100,
          extraKmPriceCents: 30,
          fuelLitrePriceCents: 190,
        },
      });
      seeder.setTime('2027-06-05T10:00:00+02:00');
      const rentalId = await seeder.addRental({
        vehicleId: await seeder.addVehicle({ levelKinds: ['freshWater'] }),
        renterId: await seeder.addRenter({ email: '' }),
      });
      const checkinId = await seeder.addDraft(rentalId, 'checkin', {
        damageNotes: { leftSide: 'Scuffed mirror cover' },
      });
      await inspection.setLevel(checkinId, {
        kind: 'freshWater',
        value: 'full',
      });
      await seeder.signReport(checkinId);
      await pdfs.buildPendingPdfs();

      seeder.setTime('2027-06-12T09:10:00+02:00');
      const checkoutId = await seeder.addDraft(rentalId, 'checkout', {
        damageNotes: { rear: 'Scratch on the right door, about 12 cm.' },
        equipmentQuantities: { 'Levelling ramps': 1 },
      });
      await inspection.setLevel(checkoutId, {
        kind: 'freshWater',
        value: 'quarter',
      });
      await inspection.saveCharge(checkoutId, {
        kind: 'damage',
        description: 'Rear door',
        amountCents: 18_000,
      });
      await seeder.signReport(checkoutId);
      await pdfs.buildPendingPdfs();
    });

    await openReport(phone, `${t('domain.reportType.checkout')} · Camille`);
    await phone.captureScreen('report', getRoofIcon(phone));
    await phone.captureScreenAt('report-zones', 'Scuffed mirror cover');
    await phone.captureScreenAt('report-deposit', t('domain.depositHeld'));
    await phone.captureScreenAt(
      'report-evidence',
      t('pdf.evidence.fingerprint'),
    );

    await phone.pressButton(t('reports.addenda.add'));
    await phone.pressButton(t('addenda.reviewAndSign'));
    await phone.captureScreen('addendum-form-error');
    await page
      .getByLabel(t('addenda.text.label'))
      .fill('Crack in the left rear light, seen after washing.');
    await page.getByLabel(t('addenda.odometer.label')).fill('45 680');
    await phone.pressButton(t('addenda.zone.label'));
    await page.getByRole('radio', { name: t('domain.zone.rear') }).click();
    await phone.pressButton(t('addenda.photos.add'));
    await phone.pressButton(t('wizard.camera.takePhoto'));
    await phone.pressButton(t('common.done'));
    await expect(page.getByText(t('addenda.photos.hint'))).toBeVisible();
    await phone.captureScreenAt('addendum-form', t('addenda.introduction'));
    await phone.pressButton(t('addenda.reviewAndSign'));
    await phone.drawSignature('Sophie Laurent');
    await phone.captureScreen('addendum-signing');
    await phone.pressButton(t('addenda.signing.sign'));
    await expect(getButton(phone, t('common.share'))).toBeVisible();
    await phone.pressButton(t('common.close'));
    await phone.captureScreenAt('report-addenda', t('reports.addenda.title'));
    await phone.pressButton('Crack in the left rear light');
    await phone.captureScreenAt('addendum', t('domain.addendum'));
    await phone.pressButton(t('common.back'));

    await phone.pressButton(t('domain.comparison'));
    await phone.captureScreenAt('comparison', t('reports.driven'));
    await phone.captureScreenAt('comparison-deposit', t('domain.toReturn'));
    await phone.pressControl(t('reports.pdf.title'));
    await capturePdf(phone, 'pdf-preview');
    await phone.pressButton(t('reports.send.action'));
    await phone.captureScreenAt('pdf-email', t('reports.send.emailTitle'));
    await page
      .getByLabel(t('reports.send.emailLabel'))
      .fill('camille.martin@example.com');
    await phone.readShare(getButton(phone, t('reports.send.saveAndSend')));
    await phone.captureScreenAt(
      'pdf-confirm-sent',
      t('reports.send.markAsSent'),
    );
    await phone.pressButton(t('reports.send.markAsSent'));
    await phone.captureScreenAt('pdf-sent', t('common.done'));
  });

  test('PDF states and long text', async ({ phone, launchPhone, t }) => {
    await phone.signIn();
    await phone.page.route(PDF_RENDERER_PATH, route => route.abort());
    await phone.seed(async seeder => {
      const rentalId = await seeder.addRental({
        vehicleId: await seeder.addVehicle({
          name: 'Grand California 680 Dune Edition with pop-top roof',
        }),
        renterId: await seeder.addRenter({
          fullName: 'Maximiliane von Hohenzollern-Sigmaringen',
        }),
        depositCents: 1_250_000,
      });
      await seeder.signReport(
        await seeder.addDraft(rentalId, 'checkin', { odometerKm: 1_245_620 }),
      );
      await seeder.addDraft(await seeder.addRental(), 'checkin', {
        inspectedZoneCount: 2,
      });
    });
    await openReport(phone, 'Maximiliane');
    await phone.captureScreen('report-long-text', getRoofIcon(phone));
    await phone.pressButton(t('reports.pdf.create'));
    await phone.captureScreenAt('pdf-failed', t('reports.pdf.failed.title'));

    const otherPhone = await launchPhone();
    const mediaPath = `${API_PROXY_PATH}/media/*`;
    await otherPhone.page.route(mediaPath, route =>
      route.fulfill({
        status: 404,
        json: { code: 'notFound', detail: 'no media' },
      }),
    );
    await otherPhone.signIn();
    await openReport(otherPhone, 'Camille');
    await otherPhone.captureScreenAt(
      'report-draft',
      t('reports.draft.continue'),
    );
    await otherPhone.pressButton(t('common.back'));

    await otherPhone.pressButton('Maximiliane');
    await otherPhone.captureScreenAt('report-not-downloaded', t('pdf.zones'));
    await otherPhone.pressButton(t('reports.pdf.create'));
    await otherPhone.captureScreenAt(
      'pdf-other-phone',
      t('reports.pdf.signedElsewhere'),
    );
    await otherPhone.pressButton(t('reports.pdf.create'));
    await otherPhone.captureScreenAt(
      'pdf-lost-photo',
      t('reports.pdf.lost.title'),
    );
    await otherPhone.pressButton(t('reports.pdf.lost.action'));
    await otherPhone.captureScreen('pdf-lost-photo-confirm');
    // A request that never completes keeps the progress on screen.
    await otherPhone.page.route(PDF_RENDERER_PATH, () => undefined);
    await otherPhone.pressButton(t('reports.pdf.create'));
    await otherPhone.captureScreenAt(
      'pdf-progress',
      t('reports.pdf.layingOutPages'),
    );
  });
});
