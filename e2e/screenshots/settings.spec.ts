import { API_PROXY_PATH } from '../../dev/routes';
import { describeInLanguages, expect, test } from '../support/fixtures';

describeInLanguages(() => {
  test('settings', async ({ phone, t }) => {
    const { page } = phone;
    // Each sign-in registers another phone.
    await phone.signIn();
    await phone.signIn();
    await expect(page.getByText(t('home.setup.title'))).toBeVisible();
    await phone.pressButton(t('settings.title'));
    await phone.captureScreen('settings');

    await phone.pressButton(t('settings.rates.title'));
    await expect(page.getByText(t('settings.rates.explanation'))).toBeVisible();
    await phone.captureScreen('settings-rates');
    await phone.pressButton(t('common.close'));

    await phone.pressButton(t('settings.theme.title'));
    await phone.captureScreen('settings-theme');
    await phone.pressButton(t('common.dismiss'));

    await phone.pressButton(t('settings.storage.title'));
    await phone.captureScreen('settings-storage');
    await phone.pressButton(t('common.dismiss'));

    await phone.pressButton(t('settings.devices.title'));
    await expect(
      page.getByText(t('settings.devices.adviceTitle')),
    ).toBeVisible();
    await phone.captureScreen('settings-phones');
    await phone.pressButton(t('common.back'));

    await phone.pressButton(t('settings.licences.title'));
    await phone.captureScreen('settings-licences');
    await phone.pressButton('SQLCipher');
    await phone.captureScreen('settings-licence-text');
  });

  test('branding', async ({ phone, t }) => {
    const { page } = phone;
    await phone.signIn();
    await phone.pressButton(t('settings.title'));
    await phone.pressButton(t('branding.title'));
    const logoButton = page.getByRole('button', {
      name: t('branding.addLogo'),
    });
    await expect(logoButton).toBeVisible();
    await phone.captureScreen('branding-empty');

    await phone.pickFromGallery(logoButton, [
      'ios/Vanproof/Images.xcassets/LaunchLogo.imageset/LaunchLogo@3x.png',
    ]);
    await page.getByLabel(t('branding.companyName')).fill('Alpine Vans');
    await page
      .getByRole('textbox', { name: t('branding.contact') })
      .fill('12 route du Lac, Annecy\nhello@alpine-vans.example');
    await expect(page.getByText(t('branding.changeLogo'))).toBeVisible();
    await phone.captureScreen('branding');

    await page
      .getByRole('textbox', { name: t('domain.legalNotices') })
      .fill('The van is let under the laws of France.');
    await page.getByText(t('branding.restoreNotices')).scrollIntoViewIfNeeded();
    await phone.captureScreen('branding-legal-texts');

    await phone.pressButton(t('branding.preview'));
    await expect(page.locator('canvas').first()).toBeVisible();
    await phone.captureScreen('branding-sample');
  });

  test('sync log', async ({ phone, t }) => {
    const { page } = phone;
    await phone.signIn();
    await phone.pressButton(t('sync.title'));
    await expect(page.getByText(t('sync.summary.synced'))).toBeVisible();
    await phone.captureScreen('sync-log-empty');

    await phone.setConditions({ isOffline: true });
    await phone.seed(async ({ addDraft, addRental }) =>
      addDraft(await addRental(), 'checkin', { inspectedZoneCount: 2 }),
    );
    await phone.pressButton(t('sync.title'));
    await expect(page.getByText(t('sync.state.queued')).first()).toBeVisible();
    await phone.captureScreen('sync-log-offline');

    await page.route(`${API_PROXY_PATH}/media/*`, route =>
      route.fulfill({ status: 413 }),
    );
    await page.route(
      `${API_PROXY_PATH}/media/*`,
      route =>
        route.fulfill({
          status: 422,
          json: { code: 'hashMismatch', detail: '' },
        }),
      { times: 1 },
    );
    await phone.setConditions({ isOffline: false });
    await expect(page.getByText(t('sync.state.queued'))).toHaveCount(0);
    await phone.captureScreen('sync-log-failed');

    await phone.pressButton(t('common.back'));
    await phone.pressButton(t('settings.title'));
    await phone.pressButton(t('settings.signOut.action'));
    await phone.captureScreen('settings-sign-out');
  });
});
