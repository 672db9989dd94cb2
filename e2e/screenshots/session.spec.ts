import { API_PROXY_PATH } from '../../dev/routes';
import { describeInLanguages, expect, test } from '../support/fixtures';

describeInLanguages(() => {
  test('sign-in and account deletion', async ({ phone, t }) => {
    const { page } = phone;
    const codeField = page.getByLabel(t('auth.code.label'));

    await expect(page.getByText(t('auth.headline'))).toBeVisible();
    await phone.captureScreen('sign-in');

    await phone.setConditions({ isOffline: true });
    await page.getByLabel(t('auth.email')).fill(phone.email);
    await phone.pressButton(t('auth.sendCode'));
    await expect(page.getByText(t('errors.serverUnreachable'))).toBeVisible();
    await phone.captureScreen('sign-in-unreachable');

    await phone.setConditions({ isOffline: false });
    const code = await phone.receiveCode(() =>
      phone.pressButton(t('common.retry')),
    );
    await expect(codeField).toBeFocused();
    await codeField.pressSequentially(code.slice(0, 4));
    await phone.captureScreen('sign-in-code');

    await codeField.fill(code === '481900' ? '481901' : '481900');
    await expect(page.getByText(t('errors.invalidCode'))).toBeVisible();
    await phone.captureScreen('sign-in-wrong-code');

    await codeField.pressSequentially(code);
    await phone.pressButton(t('settings.title'));
    await phone.pressButton(t('auth.deletion.title'));
    await phone.captureScreen('account-deletion');

    await codeField.fill(
      await phone.receiveCode(() => phone.pressButton(t('auth.sendCode'))),
    );
    await phone.captureScreen('account-deletion-code');

    await phone.pressButton(t('auth.deletion.confirm'));
    await expect(
      page.getByText(t('auth.notice.accountDeleted.title')),
    ).toBeVisible();
    await phone.captureScreen('sign-in-notice');
  });

  test('an expired token, then a deleted account', async ({ phone, t }) => {
    const { page } = phone;
    const refuseRequests = (status: number, code: string) =>
      page.route(`${API_PROXY_PATH}/**`, route =>
        route.fulfill({ status, json: { code, detail: code } }),
      );

    await phone.signIn();
    await expect(page.getByText(t('home.setup.title'))).toBeVisible();
    await refuseRequests(401, 'tokenExpired');
    await phone.seed(async ({ addRental, addReport }) =>
      addReport(await addRental(), 'checkin'),
    );
    await expect(page.getByText(t('sync.banner.signInTitle'))).toBeVisible();
    await phone.captureScreen('home-sign-in-needed');

    await phone.pressButton(t('auth.again.title'));
    await phone.captureScreen('sign-in-again');

    await refuseRequests(410, 'accountDeleted');
    await phone.relaunchApp();
    await expect(page.getByText(t('recovery.deleted.share'))).toBeVisible();
    await phone.captureScreen('recovery-account-deleted');
  });

  test('a screen that throws', async ({ phone, t }) => {
    const { page } = phone;
    await phone.signIn();
    await phone.setConditions({ isOffline: true });
    await expect(
      page.getByText(t('sync.badge.offline'), { exact: true }),
    ).toBeVisible();

    // Home reads the clock on foreground, and cannot render an invalid date.
    await phone.setConditions({ clockOffsetMs: NaN });
    await page.dispatchEvent('html', 'visibilitychange');
    await expect(page.getByText(t('recovery.crash.message'))).toBeVisible();
    await phone.captureScreen('recovery-crash');
  });

  test('unusable local data', async ({ phone, t }) => {
    const { page } = phone;
    await phone.signIn();
    await expect(page.getByText(t('home.setup.title'))).toBeVisible();

    await page.evaluate(() => {
      const credentials = JSON.parse(localStorage['secret:credentials']);
      credentials.account.id = crypto.randomUUID();
      localStorage['secret:credentials'] = JSON.stringify(credentials);
    });
    await phone.relaunchApp();
    await expect(
      page.getByText(t('recovery.previousData.title')),
    ).toBeVisible();
    await phone.captureScreen('recovery-previous-data');

    await page.evaluate(() => localStorage.setItem('secret:credentials', '{'));
    await phone.relaunchApp();
    await expect(page.getByText(t('recovery.storage.title'))).toBeVisible();
    await phone.captureScreen('recovery-storage-error');

    await phone.pressButton(t('recovery.storage.reset'));
    await phone.captureScreen('recovery-reset');
  });
});
