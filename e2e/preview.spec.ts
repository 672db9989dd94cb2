import { expect, test } from './support/fixtures';

test('the panel shows the mailed sign-in code', async ({ phone }) => {
  const code = await phone.receiveCode(() => phone.signIn());

  await phone.page.goto('/');

  await expect(phone.page.getByRole('button', { name: code })).toBeVisible();
});

test('a switch in the panel survives a reload', async ({ phone: { page } }) => {
  await page.goto('/');
  await page.getByRole('switch', { name: 'Offline' }).check();

  await page.reload();

  await expect(page.getByRole('switch', { name: 'Offline' })).toBeChecked();
});

test('records survive a relaunch with no network', async ({ phone }) => {
  await phone.signIn();
  await phone.setConditions({ isOffline: true });
  const renterId = await phone.seed(({ addRenter }) =>
    addRenter({ fullName: 'Lucía Ortega' }),
  );

  await phone.relaunchApp();

  const { renter } = await phone.seed(
    ({ services }, id) => services.renters.getRenter(id),
    renterId,
  );
  expect(renter.fullName).toBe('Lucía Ortega');
});

test('a report is finalised with no network', async ({ phone }) => {
  await phone.signIn();
  await phone.setConditions({ isOffline: true });

  const { report } = await phone.seed(
    async ({ addRental, addReport, services }) =>
      services.reports.getReport(await addReport(await addRental(), 'checkin')),
  );

  expect(report.status).toBe('finalised');
});

test('live updates pass through the API proxy', async ({ phone }) => {
  const messages: unknown[] = [];
  phone.page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) =>
      messages.push(JSON.parse(String(payload))),
    ),
  );

  await phone.signIn();

  await expect.poll(() => messages).toContainEqual({ type: 'pull' });
});
