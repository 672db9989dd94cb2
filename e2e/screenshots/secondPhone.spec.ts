import { API_PROXY_PATH } from '../../dev/routes';
import { openReport } from '../support/draftSteps';
import { describeInLanguages, test } from '../support/fixtures';
import { waitUntilSynced } from '../support/reportSteps';

describeInLanguages(() => {
  test('two check-ins for one rental', async ({ phone, launchPhone, t }) => {
    await phone.signIn();
    const rentalId = await phone.seed(({ addRental }) => addRental());
    await waitUntilSynced(phone);
    const otherPhone = await launchPhone();
    await otherPhone.signIn();
    await waitUntilSynced(otherPhone);
    await otherPhone.setConditions({ isOffline: true });
    for (const signingPhone of [phone, otherPhone]) {
      await signingPhone.seed(
        ({ addReport }, id) => addReport(id, 'checkin'),
        rentalId,
      );
    }
    await waitUntilSynced(phone);
    await otherPhone.setConditions({ isOffline: false });
    await waitUntilSynced(otherPhone);

    await openReport(otherPhone, 'Camille');
    await otherPhone.pressButton(t('reports.openRental'));
    await otherPhone.captureScreenAt(
      'rental-duplicate',
      t('rentals.report.duplicate'),
    );
    await otherPhone.pressButton(t('rentals.report.duplicate'));
    await otherPhone.captureScreenAt(
      'report-duplicate',
      t('reports.duplicate.title'),
    );
  });

  test('check-in files not downloaded', async ({ phone, launchPhone, t }) => {
    await phone.signIn();
    const rentalId = await phone.seed(async seeder => {
      seeder.setTime('2027-06-05T10:00:00+02:00');
      const id = await seeder.addRental();
      await seeder.addReport(id, 'checkin');
      return id;
    });
    await waitUntilSynced(phone);
    const otherPhone = await launchPhone();
    await otherPhone.page.route(`${API_PROXY_PATH}/media/*`, route =>
      route.abort(),
    );
    await otherPhone.signIn();

    await openReport(otherPhone, 'Camille');
    await otherPhone.setConditions({ isOffline: true });
    await otherPhone.pressControl(t('reports.pdf.title'));
    await otherPhone.captureScreenAt(
      'pdf-not-downloaded',
      t('reports.pdf.notDownloaded.title'),
    );

    await otherPhone.seed(async ({ addDraft, signReport, services }, id) => {
      const reportId = await addDraft(id, 'checkout', {
        damageNotes: { rear: 'Scratch on the right door' },
      });
      await signReport(reportId);
      await services.pdfs.buildPdf({ kind: 'report', id: reportId });
    }, rentalId);
    await openReport(
      otherPhone,
      `${t('domain.reportType.checkout')} · Camille`,
    );
    await otherPhone.pressButton(t('domain.comparison'));
    await otherPhone.captureScreenAt(
      'comparison-not-downloaded',
      t('reports.driven'),
    );
    await otherPhone.pressControl(t('reports.pdf.title'));
    await otherPhone.captureScreenAt(
      'pdf-checkin-pending',
      t('reports.pdf.checkinPending.title'),
    );
  });
});
