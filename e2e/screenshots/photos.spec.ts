import { API_PROXY_PATH } from '../../dev/routes';
import { dragFinger, openDraft, startSigning } from '../support/draftSteps';
import { describeInLanguages, expect, test } from '../support/fixtures';

describeInLanguages(() => {
  test('photo viewer and annotation', async ({ phone, t }) => {
    const { page } = phone;
    await phone.signIn();
    await phone.seed(
      async ({ addDraft, addRental, createPhotoFile, services }) => {
        const reportId = await addDraft(await addRental(), 'checkin', {
          damageNotes: { rear: 'Scratch on the right door' },
        });
        const { document } = await services.reports.getReport(reportId);
        const rear = document.zoneEntries.find(zone => zone.region === 'rear');
        const file = await createPhotoFile('rear', { hasScratch: true });
        await services.photos.addPhoto(
          { kind: 'draft', reportId },
          { kind: 'zone', zoneEntryId: rear?.id },
          { ...file, captureSource: 'gallery' },
        );
      },
    );
    await openDraft(phone, 'checkin');
    await startSigning(phone);

    await phone.pressButton('Scratch on the right door');
    await expect(page.getByLabel(t('photos.viewer.zoomIn'))).toBeVisible();
    await phone.captureScreen('photo-viewer');
    await page.getByLabel(t('photos.photoLabel', { count: 1 })).dblclick();
    await expect(page.getByLabel(t('photos.viewer.zoomOut'))).toBeEnabled();
    await phone.captureScreen('photo-viewer-zoomed');
    await phone.pressButton(t('photos.viewer.next'));
    await phone.captureScreen('photo-viewer-imported');
    await phone.pressButton(t('common.close'));
    await phone.pressButton(t('common.back'));

    const name = t('domain.zone.rear');
    await phone.pressButton(name);
    await phone.pressButton(t('wizard.photoOf', { name, photoNumber: 2 }));
    await expect(
      page.getByText(t('photos.annotation.hint.circle')),
    ).toBeVisible();
    await phone.captureScreen('annotation-empty');
    await dragFinger(phone, { x: 228, y: 392 }, { x: 256, y: 392 });
    await page.getByLabel(t('photos.annotation.tool.arrow')).click();
    await page.getByLabel(t('photos.annotation.color.yellow')).click();
    await dragFinger(phone, { x: 340, y: 310 }, { x: 262, y: 372 });
    await phone.captureScreen('annotation');
    await phone.pressButton(t('photos.removal.action'));
    await phone.captureScreen('annotation-removal');
  });

  test('photo not downloaded', async ({ phone, launchPhone, t }) => {
    await phone.signIn();
    await phone.seed(async ({ addDraft, addRental }) => {
      await addDraft(await addRental(), 'checkin', { inspectedZoneCount: 1 });
    });
    const secondPhone = await launchPhone();
    await secondPhone.page.route(`${API_PROXY_PATH}/media/*`, route =>
      route.abort(),
    );
    await secondPhone.signIn();

    await openDraft(secondPhone, 'checkin');
    await secondPhone.pressButton(
      t('reports.photoLabel', {
        title: t('domain.zone.front'),
        photoNumber: 1,
        photoCount: 1,
        caption: '',
      }),
    );

    await expect(
      secondPhone.page.getByRole('heading', {
        name: t('photos.notDownloaded.title'),
      }),
    ).toBeVisible();
    await secondPhone.captureScreen('photo-viewer-not-downloaded');
  });
});
