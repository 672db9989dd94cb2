import { openDraft, pressButton, startSigning } from '../support/draftSteps';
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
    await pressButton(phone, phone.email);
    await page.getByLabel(t('signing.signer.name')).fill('Sophie Laurent');
    await phone.captureScreen('signing-owner-name');
    await pressButton(phone, t('common.save'));
    await phone.drawSignature('Sophie Laurent');
    await pressButton(phone, t('signing.owner.submit'));

    await pressButton(phone, t('signing.renter.submit'));
    await expect(page.getByText(t('errors.signatureTooSmall'))).toBeVisible();
    await phone.captureScreen('signing-renter-empty-pad');
    await pressButton(phone, t('signing.readReport'));
    await phone.captureScreen('signing-report');
    await pressButton(phone, t('signing.backToSigning'));
    await page
      .getByRole('button', { name: t('common.back'), exact: true })
      .click();
    await phone.captureScreen('signing-hand-back');
    await pressButton(phone, t('signing.backToSigning'));
    await pressButton(
      phone,
      t('signing.renter.changeLanguage', { language: '' }),
    );
    await phone.captureScreen('signing-language');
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
    await pressButton(phone, t('wizard.review.settlement'));

    await expect(
      page.getByText(t('settlement.suggestion.title')),
    ).toBeVisible();
    await phone.captureScreen('settlement');
    await pressButton(phone, 'Levelling ramps');
    await pressButton(phone, t('common.save'));
    await phone.captureScreen('settlement-charge-error');
    await page.getByRole('switch').check();
    await pressButton(phone, t('common.save'));
    await pressButton(phone, 'Scratch on the right door');
    await page.getByLabel(t('settlement.form.amount')).fill('180.00');
    await pressButton(phone, t('common.save'));
    await pressButton(phone, t('domain.chargeKind.distance'));
    await phone.captureScreen('settlement-charge');
    await pressButton(phone, t('settlement.form.remove'));
    await phone.captureScreen('settlement-charge-removal');
    await pressButton(phone, t('common.remove'));
    await expect(page.getByText(t('settlement.notCharged'))).toBeVisible();
    await phone.captureScreen('settlement-edited');
    await pressButton(phone, t('common.done'));

    await startSigning(phone);
    await phone.drawSignature('Sophie Laurent');
    await pressButton(phone, t('signing.owner.submit'));
    await expect(page.getByText(t('signing.renter.submit'))).toBeVisible();
    await phone.drawSignature('Camille Martin');
    await phone.captureScreen('signing-renter');
    await pressButton(phone, t('signing.comment.add'));
    await phone.captureScreen('signing-comment');
    await pressButton(phone, t('common.done'));
    await pressButton(phone, t('signing.declaration.start'));
    await phone.captureScreen('signing-declaration');
    await page
      .getByLabel(t('signing.declaration.witnessName'))
      .fill('Sam Weber');
    await page
      .getByLabel(t('signing.declaration.explanation'))
      .fill('Keys left in the key box overnight.');
    await pressButton(phone, t('common.continue'));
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
    await pressButton(phone, t('wizard.review.settlement'));

    await expect(
      phone.page.getByText(t('settlement.noRates.title')),
    ).toBeVisible();
    await phone.captureScreen('settlement-no-rates');
  });
});
