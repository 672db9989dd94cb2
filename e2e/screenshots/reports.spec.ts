import type { Locator } from '@playwright/test';

import { API_PROXY_PATH, PDF_RENDERER_PATH } from '../../dev/routes';
import { getTranslator } from '../../src/i18n';
import { describeInLanguages, expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

function getButton({ page }: Phone, name: string): Locator {
  return page.getByRole('button', { name }).filter({ visible: true }).last();
}

function getText({ page }: Phone, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

async function openReport(phone: Phone, rowText: string): Promise<void> {
  const name = getTranslator(phone.language)('domain.tab.history');
  await phone.page.getByRole('tab', { name }).click();
  await getButton(phone, rowText).click();
}

/** Waits for `text`, scrolls it to the top and captures the screen. */
async function captureAt(
  phone: Phone,
  text: string,
  name: string,
): Promise<void> {
  await getText(phone, text).evaluate(element => element.scrollIntoView());
  await phone.captureScreen(name);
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
    await captureAt(phone, t('domain.reportStatus.finalised'), 'report');
    await captureAt(phone, t('reports.openRental'), 'report-zones');
    await captureAt(phone, t('pdf.rates.title'), 'report-deposit');
    await captureAt(phone, 'Sophie Laurent', 'report-evidence');

    await getButton(phone, t('reports.addenda.add')).click();
    await getButton(phone, t('addenda.reviewAndSign')).click();
    await phone.captureScreen('addendum-form-error');
    await page
      .getByLabel(t('addenda.text.label'))
      .fill('Crack in the left rear light, seen after washing.');
    await page.getByLabel(t('addenda.odometer.label')).fill('45 680');
    await getButton(phone, t('addenda.zone.label')).click();
    await page.getByRole('radio', { name: t('domain.zone.rear') }).click();
    await getButton(phone, t('addenda.photos.add')).click();
    await getButton(phone, t('wizard.camera.takePhoto')).click();
    await getButton(phone, t('common.done')).click();
    await expect(getText(phone, t('addenda.photos.hint'))).toBeVisible();
    await captureAt(phone, t('addenda.introduction'), 'addendum-form');
    await getButton(phone, t('addenda.reviewAndSign')).click();
    await phone.drawSignature('Sophie Laurent');
    await phone.captureScreen('addendum-signing');
    await getButton(phone, t('addenda.signing.sign')).click();
    await expect(getButton(phone, t('common.share'))).toBeVisible();
    await getButton(phone, t('common.close')).click();
    await captureAt(phone, t('domain.odometer'), 'report-addenda');
    await getButton(phone, 'Crack in the left rear light').click();
    await captureAt(phone, t('domain.addendum'), 'addendum');
    await getButton(phone, t('common.back')).click();

    await getButton(phone, t('domain.comparison')).click();
    await captureAt(phone, t('domain.reportStatus.signed'), 'comparison');
    await captureAt(phone, t('domain.deposit'), 'comparison-deposit');
    await getText(phone, t('reports.pdf.title')).click();
    await capturePdf(phone, 'pdf-preview');
    await getButton(phone, t('reports.send.action')).click();
    await captureAt(phone, t('reports.send.emailTitle'), 'pdf-email');
    await page
      .getByLabel(t('reports.send.emailLabel'))
      .fill('camille.martin@example.com');
    await phone.readShare(getButton(phone, t('reports.send.saveAndSend')));
    await captureAt(phone, t('reports.send.markAsSent'), 'pdf-confirm-sent');
    await getButton(phone, t('reports.send.markAsSent')).click();
    await captureAt(phone, t('common.done'), 'pdf-sent');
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
    await captureAt(phone, t('domain.reportStatus.signed'), 'report-long-text');
    await getButton(phone, t('reports.pdf.create')).click();
    await captureAt(phone, t('reports.pdf.failed.title'), 'pdf-failed');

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
    await captureAt(otherPhone, t('reports.draft.continue'), 'report-draft');
    await getButton(otherPhone, t('common.back')).click();

    await getButton(otherPhone, 'Maximiliane').click();
    await captureAt(otherPhone, t('pdf.zones'), 'report-not-downloaded');
    await getButton(otherPhone, t('reports.pdf.create')).click();
    await expect(
      getText(otherPhone, t('reports.pdf.signedElsewhere')),
    ).toBeVisible();
    await otherPhone.captureScreen('pdf-other-phone');
    await getButton(otherPhone, t('reports.pdf.create')).click();
    await captureAt(otherPhone, t('reports.pdf.lost.title'), 'pdf-lost-photo');
    await getButton(otherPhone, t('reports.pdf.lost.action')).click();
    await otherPhone.captureScreen('pdf-lost-photo-confirm');
    // A request that never completes keeps the progress on screen.
    await otherPhone.page.route(PDF_RENDERER_PATH, () => undefined);
    await getButton(otherPhone, t('reports.pdf.create')).click();
    await captureAt(
      otherPhone,
      t('reports.pdf.layingOutPages'),
      'pdf-progress',
    );
  });
});
