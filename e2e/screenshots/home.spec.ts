import { API_PROXY_PATH } from '../../dev/routes';
import type { Seeder } from '../../dev/seed/seeder';
import { describeInLanguages, expect, test } from '../support/fixtures';

const PULL_URL = `${API_PROXY_PATH}/sync/pull*`;

async function seedBusyDay(seeder: Seeder) {
  async function addRental(
    name: string,
    plate: string,
    fullName: string,
    localStart: string,
  ) {
    return seeder.addRental({
      vehicleId: await seeder.addVehicle({ name, plate }),
      renterId: await seeder.addRenter({ fullName }),
      startAt: `2027-06-${localStart}+02:00`,
    });
  }

  const draftRentalId = await addRental(
    'Nomad 540',
    'DK-215-RS',
    'Noah Peeters',
    '12T15:30',
  );
  await seeder.addDraft(draftRentalId, 'checkin', { inspectedZoneCount: 5 });
  await addRental('Coastline', 'GH-482-KL', 'Jonas Weber', '12T11:00');
  await addRental(
    'Grand California 680 Edition with pop-up roof and awning',
    'GAP-XY 1234E',
    'Maximiliane Freifrau von Hohenberg-Lichtenstein',
    '12T17:00',
  );
  const activeRentalId = await addRental(
    'Summit XL',
    'FT-907-PN',
    'Lucía Ortega',
    '05T09:30',
  );
  seeder.setTime('2027-06-05T09:30+02:00');
  await seeder.addReport(activeRentalId, 'checkin');
}

describeInLanguages(() => {
  test('a new account', async ({ phone, t }) => {
    const { page } = phone;
    await page.route(PULL_URL, route => route.abort());
    await phone.signIn();
    await expect(page.getByText(t('home.firstSync.interrupted'))).toBeVisible();
    await phone.captureScreen('home-first-sync');

    await page.unroute(PULL_URL);
    await phone.relaunchApp();
    await expect(page.getByText(t('home.setup.title'))).toBeVisible();
    await phone.captureScreen('home-new-account');

    await page.getByRole('tab', { name: t('domain.tab.history') }).click();
    await expect(page.getByText(t('history.empty.title'))).toBeVisible();
    await phone.captureScreen('history-empty');

    await phone.setConditions({ isOffline: true });
    await phone.seed(({ addRental }) =>
      addRental({ startAt: '2027-06-11T16:00+02:00' }),
    );
    await expect(page.getByText(t('home.start.checkin'))).toBeVisible();
    await phone.captureScreen('home-overdue-offline');
  });

  test('a busy day and its history', async ({ phone, t }) => {
    const { page } = phone;
    await phone.signIn();
    await phone.seed(seedBusyDay);
    await expect(page.getByText(t('sync.badge.synced'))).toBeVisible();
    await phone.captureScreen('home');

    await page
      .getByText(t('domain.notSent'), { exact: true })
      .scrollIntoViewIfNeeded();
    await phone.captureScreen('home-unsent');

    await page.getByRole('tab', { name: t('domain.tab.history') }).click();
    await expect(
      page.getByText(t('domain.reportStatus.draft'), { exact: true }),
    ).toBeVisible();
    await phone.captureScreen('history');

    await phone.pressButton(new RegExp(`^${t('history.filter.type')}$`));
    await phone.captureScreen('history-type-filter');

    await page
      .getByRole('radio', { name: t('domain.reportType.checkout') })
      .click();
    await expect(page.getByText(t('history.noResults.title'))).toBeVisible();
    await phone.captureScreen('history-no-results');

    await phone.setConditions({
      clockOffsetMs: Date.parse('2027-06-10T09:30+02:00') - Date.now(),
    });
    await phone.relaunchApp();
    await expect(page.getByText(t('sync.banner.clockTitle'))).toBeVisible();
    await phone.captureScreen('home-quiet-day-wrong-clock');
  });
});
