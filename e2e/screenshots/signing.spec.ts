import { openDraft, startSigning } from '../support/draftSteps';
import { describeInLanguages, expect, test } from '../support/fixtures';

const RATES = {
  includedKmPerDay: 70,
  extraKmPriceCents: 30,
  fuelLitrePriceCents: 190,
};

describeInLanguages(() => {
  test('check-in signatures', async ({ phone, t }) => {
    const { page } = phone;
    await phone.signIn();
    await phone.seed(async ({ addDraft, addRental, addRenter }, rates) => {
      const renterId = await addRenter({
        fullName: 'Maximiliane Charlotte von Hohenberg-Schwarzenfeld',
      });
      await addDraft(await addRental({ renterId, rates }), 'checkin', {
        damageNotes: { leftSide: 'Scuffed mirror cover' },
        equipmentQuantities: { Kettle: 0 },
      });
    }, RATES);
    await openDraft(phone, 'checkin');
    await startSigning(phone);

    await expect(page.getByText(t('signing.pad.hint'))).toBeVisible();
    await phone.captureScreen('signing-owner');
    await phone.pressButton(phone.email);
    await page.getByLabel(t('signing.signer.name')).fill('Sophie Laurent');
    await phone.captureScreen('signing-owner-name');
    await phone.pressButton(t('common.save'));
    await phone.drawSignature('Sophie Laurent');
    await phone.pressButton(t('signing.owner.submit'));

    await phone.pressButton(t('signing.renter.submit'));
    await expect(page.getByText(t('errors.signatureTooSmall'))).toBeVisible();
    await phone.captureScreen('signing-renter-empty-pad');
    await phone.pressButton(t('signing.readReport'));
    await phone.captureScreen('signing-report');
    await phone.pressButton(t('signing.backToSigning'));
    await page
      .getByRole('button', { name: t('common.back'), exact: true })
      .click();
    await phone.captureScreen('signing-hand-back');
    await phone.pressButton(t('signing.backToSigning'));
    await phone.pressButton(
      t('signing.renter.changeLanguage', { language: '' }),
    );
    await phone.captureScreen('signing-language');
    await phone.pressButton(t('common.dismiss'));

    await phone.drawSignature('Maximiliane');
    await phone.pressButton(t('signing.renter.submit'));
    await expect(
      page.getByRole('document', { name: 'PDF' }).locator('canvas').first(),
    ).toBeVisible({ timeout: 180_000 });
    await phone.captureScreen('signing-finished');
    await phone.pressControl(t('common.close'));
    await phone.captureScreen('signing-finished-hand-back');
  });

  test('check-out settlement and signatures', async ({ phone, t }) => {
    const { page } = phone;
    await phone.signIn();
    await phone.seed(async ({ addDraft, addRental, addReport }, rates) => {
      const rentalId = await addRental({ rates });
      await addReport(rentalId, 'checkin');
      await addDraft(rentalId, 'checkout', {
        damageNotes: { rear: 'Scratch on the right door' },
        equipmentQuantities: { 'Levelling ramps': 1 },
      });
    }, RATES);
    await openDraft(phone, 'checkout');
    await phone.pressButton(t('wizard.review.settlement'));

    await expect(
      page.getByText(t('settlement.suggestion.title')),
    ).toBeVisible();
    await phone.captureScreen('settlement');
    await phone.pressButton('Levelling ramps');
    await phone.pressButton(t('common.save'));
    await phone.captureScreen('settlement-charge-error');
    await page.getByRole('switch').check();
    await phone.pressButton(t('common.save'));
    await phone.pressButton('Scratch on the right door');
    await page.getByLabel(t('settlement.form.amount')).fill('180.00');
    await phone.pressButton(t('common.save'));
    await phone.pressButton(t('domain.chargeKind.distance'));
    await phone.captureScreen('settlement-charge');
    await phone.pressButton(t('settlement.form.remove'));
    await phone.captureScreen('settlement-charge-removal');
    await phone.pressButton(t('common.remove'));
    await expect(page.getByText(t('settlement.notCharged'))).toBeVisible();
    await phone.captureScreen('settlement-edited');
    await phone.pressButton(t('common.done'));

    await startSigning(phone);
    await phone.drawSignature('Sophie Laurent');
    await phone.pressButton(t('signing.owner.submit'));
    await expect(page.getByText(t('signing.renter.submit'))).toBeVisible();
    await phone.drawSignature('Camille Martin');
    await phone.captureScreen('signing-renter');
    await phone.pressButton(t('signing.comment.add'));
    await phone.captureScreen('signing-comment');
    await phone.pressButton(t('common.done'));
    await phone.pressButton(t('signing.declaration.start'));
    await phone.captureScreen('signing-declaration');
    await page
      .getByLabel(t('signing.declaration.witnessName'))
      .fill('Sam Weber');
    await page
      .getByLabel(t('signing.declaration.explanation'))
      .fill('Keys left in the key box overnight.');
    await phone.pressButton(t('common.continue'));
    await phone.drawSignature('Sam Weber');
    await phone.captureScreen('signing-witness');
  });

  test('settlement with no rates and an amount due', async ({ phone, t }) => {
    await phone.signIn();
    await phone.seed(async ({ addDraft, addRental, addReport, services }) => {
      const rentalId = await addRental();
      await addReport(rentalId, 'checkin');
      await services.inspection.saveCharge(
        await addDraft(rentalId, 'checkout'),
        {
          kind: 'other',
          description:
            'Awning torn from its rail in a storm, replaced with brackets, sealant and four hours of labour',
          amountCents: 189_000,
        },
      );
    });
    await openDraft(phone, 'checkout');
    await phone.pressButton(t('wizard.review.settlement'));

    await expect(
      phone.page.getByText(t('settlement.noRates.title')),
    ).toBeVisible();
    await phone.captureScreen('settlement-no-rates');
  });
});
