import { describeInLanguages, expect, test } from '../support/fixtures';

describeInLanguages(() => {
  test('a relaunch with no network', async ({ phone }) => {
    await phone.signIn();
    await phone.setConditions({ isOffline: true });
    await phone.seed(({ addRental }) => addRental());

    await phone.relaunchApp();

    await expect(phone.page.getByRole('tablist')).toBeVisible();
    await phone.captureScreen('launch-offline');
  });
});
