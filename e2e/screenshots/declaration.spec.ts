import { describeInLanguages, expect, test } from '../support/fixtures';

describeInLanguages(() => {
  test('a check-out that the renter did not sign', async ({ phone, t }) => {
    const { page } = phone;
    const statement = page
      .getByText(t('domain.renterDidNotSign.absent'))
      .filter({ visible: true })
      .last();
    await phone.signIn();
    await phone.seed(async seeder => {
      const { pdfs, signing } = seeder.services;
      const buildSignature = (signerName: string) => ({
        signerName,
        imageBase64: seeder.createSignatureImage(signerName),
      });
      seeder.setTime('2027-06-05T10:00:00+02:00');
      const rentalId = await seeder.addRental();
      await seeder.addReport(rentalId, 'checkin');

      seeder.setTime('2027-06-12T08:10:00+02:00');
      const reportId = await seeder.addDraft(rentalId, 'checkout', {
        damageNotes: { rear: 'Scratch on the right door' },
      });
      await signing.signAsOwner(reportId, buildSignature('Sophie Laurent'));
      await signing.signDeclaration(reportId, {
        ...buildSignature('Sam Weber'),
        reason: 'absent',
        explanation: 'Keys left in the key box overnight.',
      });
      await pdfs.buildPendingPdfs();
    });

    await page.getByRole('tab', { name: t('domain.tab.history') }).click();
    await expect(statement).toBeVisible();
    await phone.captureScreen('declaration-history');
    await statement.click();
    await expect(page.getByText(t('reports.openRental'))).toBeVisible();
    await phone.captureScreen('declaration-report');
    await phone.pressButton(t('reports.openRental'));
    await expect(
      page.getByText(t('domain.rentalStatus.planned')),
    ).toBeVisible();
    await phone.captureScreen('declaration-rental');
    await phone.pressButton(t('domain.comparison'));
    await expect(page.getByText(t('reports.driven')).last()).toBeVisible();
    await phone.captureScreen('declaration-comparison');
    await phone.pressButton(t('reports.pdf.title'));
    await expect(
      page.getByRole('document').locator('canvas').first(),
    ).toBeVisible();
    await phone.captureScreen('declaration-pdf');
  });
});
