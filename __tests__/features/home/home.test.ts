import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '../../../src/domain/time';
import {
  createPhonePair,
  createSignedOutPhone,
  createTestPhone,
} from '../../../test/createTestPhone';
import {
  performAction,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { addRental, addVehicle } from '../../../test/scenarios';
import { addCheckin, addRenters } from '../../../test/syncScenarios';

const TOMORROW_MORNING = '2027-06-06T08:00:00.000Z';

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

describe('a new account', () => {
  it('starts with a vehicle, and has nothing to scan', async () => {
    await renderApp(await createTestPhone());

    expect(queryButton('Add vehicle')).toBeOnTheScreen();
    expect(queryButton('Scan vehicle')).toBeNull();
  });

  it('continues with a rental', async () => {
    const phone = await createTestPhone();
    await addVehicle(phone);

    await renderApp(phone);

    expect(queryButton('New rental')).toBeOnTheScreen();
  });

  it('leads to a first rental that is not due yet', async () => {
    const phone = await createTestPhone();
    await addRental(phone, { startAt: TOMORROW_MORNING });
    await renderApp(phone);

    await pressControl('Go to rentals');

    expect(screen.getByRole('tab', { name: 'Rentals' })).toBeSelected();
  });
});

describe('handovers', () => {
  it.each([
    ['an overdue', 'Friday 4 June, 16:00'],
    ['the next', '10:00'],
    ['a later', '15:30'],
  ])('starts %s check-in with one tap', async (_name, dueText) => {
    const phone = await createTestPhone();
    await addRental(phone, { startAt: '2027-06-04T14:00:00.000Z' });
    await addRental(phone, { startAt: '2027-06-05T08:00:00.000Z' });
    await addRental(phone, { startAt: '2027-06-05T13:30:00.000Z' });
    await renderApp(phone);

    await pressControl(
      `Start check-in, Horizon 600, AB-123-CD, Camille Martin, ${dueText}`,
    );

    expect(await screen.findByLabelText('Odometer')).toBeOnTheScreen();
  });

  it('lists a missed return as overdue', async () => {
    const phone = await createTestPhone();
    await addCheckin(phone);
    phone.adapters.clock.timeMs += 6 * DAY_MS;

    await renderApp(phone);

    expect(screen.getByText('1 overdue')).toBeOnTheScreen();
    expect(queryButton(/^Start check-out/)).toBeOnTheScreen();
  });

  it('shows the next ones on a quiet day', async () => {
    const phone = await createTestPhone();
    await addCheckin(phone);

    await renderApp(phone);

    expect(screen.getByText('No handovers left today')).toBeOnTheScreen();
    expect(
      queryButton(/^Open rental.*Thursday 10 June, 10:00/),
    ).toBeOnTheScreen();
  });

  it('mounts only the first rows of a long day', async () => {
    const phone = await createTestPhone();
    const { vehicleId, renterId } = await addRental(phone);
    for (let rentalCount = 1; rentalCount < 40; rentalCount += 1) {
      await addRental(phone, { vehicleId, renterId });
    }

    await renderApp(phone);

    expect(screen.getByText('40 handovers')).toBeOnTheScreen();
    expect(screen.getAllByText('Horizon 600').length).toBeLessThan(20);
  });
});

describe('the date', () => {
  async function launchBeforeHandoverDay() {
    const phone = await createTestPhone();
    await addRental(phone, { startAt: TOMORROW_MORNING });
    await phone.setConnected(false);
    await renderApp(phone);
    return phone.adapters;
  }

  it('changes at midnight', async () => {
    const { clock } = await launchBeforeHandoverDay();

    await performAction(() => clock.advanceTo('2027-06-06T00:00:00+02:00'));

    expect(screen.getByText('Sunday 6 June')).toBeOnTheScreen();
    expect(screen.getByText('1 handover')).toBeOnTheScreen();
  });

  it('changes on foreground, when no timer has run', async () => {
    const { clock, device } = await launchBeforeHandoverDay();
    clock.timeMs += DAY_MS;

    await performAction(() => device.setForeground(true));

    expect(screen.getByText('1 handover')).toBeOnTheScreen();
  });
});

describe('unfinished reports', () => {
  it('resumes a draft from its card', async () => {
    const phone = await createTestPhone();
    const { rentalId } = await addRental(phone);
    await phone.services.drafts.startDraft(rentalId, 'checkin');
    await renderApp(phone);
    expect(queryButton(/^Continue check-in/)).toBeOnTheScreen();

    await pressControl(/0 of 8 zones done/);

    expect(await screen.findByLabelText('Odometer')).toBeOnTheScreen();
  });

  it('marks the draft of another phone', async () => {
    const { phoneA, phoneB } = await createPhonePair();
    const { rentalId } = await addRental(phoneA);
    await phoneA.services.drafts.startDraft(rentalId, 'checkin');
    await phoneA.syncNow();

    await renderApp(phoneB);

    expect(await screen.findByText('On another phone')).toBeOnTheScreen();
  });

  it('lists a signed report until it is sent', async () => {
    const phone = await createTestPhone();
    await addCheckin(phone);
    await renderApp(phone);

    await pressControl(/Not sent/);
    await pressControl('Send to renter');
    await pressControl('Mark as sent');
    await pressControl('Back');

    expect(screen.getByText('Coming up')).toBeOnTheScreen();
    expect(screen.queryByText('Signed, not yet sent')).toBeNull();
  });
});

describe('sync', () => {
  it('shows Offline when nothing is queued', async () => {
    const phone = await createTestPhone();
    await phone.setConnected(false);

    await renderApp(phone);

    expect(queryButton('Sync log, Offline')).toBeOnTheScreen();
  });

  it('shows the pending count when offline with queued work', async () => {
    const phone = await createTestPhone();
    await phone.setConnected(false);
    await addRenters(phone, 2);

    await renderApp(phone);

    expect(queryButton('Sync log, 2 pending')).toBeOnTheScreen();
  });

  it('shows a new phone its download progress instead of the first steps', async () => {
    const firstPhone = await createTestPhone();
    const { server } = firstPhone;
    await addRenters(firstPhone, 201);
    await firstPhone.syncNow();
    const releaseFirstPage = server.delayRequests({
      route: 'GET /sync/pull',
      requestCount: 1,
    });
    server.dropRequests({ route: 'GET /sync/pull' });
    const newPhone = await createSignedOutPhone({ server });
    await renderApp(newPhone);
    await typeText('E-mail', newPhone.email);
    await pressControl('Send code');
    await typeText('6-digit code', server.getLastMailedCode());

    await performAction(releaseFirstPage);

    expect(await screen.findByText('200 of 201')).toBeOnTheScreen();
    expect(queryButton('Add vehicle')).toBeNull();
  });

  it('retries an interrupted first download', async () => {
    const phone = await createSignedOutPhone();
    const restoreServer = phone.server.dropRequests({
      route: 'GET /sync/pull',
    });
    await phone.signIn();
    await renderApp(phone);

    restoreServer();
    await pressControl('Try again');

    expect(
      await screen.findByText('Three steps to your first report'),
    ).toBeOnTheScreen();
  });

  it('warns about a wrong clock', async () => {
    const { phoneA } = await createPhonePair();
    phoneA.adapters.clock.timeMs += HOUR_MS;

    await renderApp(phoneA);

    expect(screen.getByText('This phone’s clock is wrong')).toBeOnTheScreen();
  });

  it('asks for an update when a record needs a later release', async () => {
    const { server, phoneA, phoneB } = await createPhonePair();
    await addVehicle(phoneA);
    await phoneA.syncNow();
    server.listRecords('vehicle')[0].fuelType = 'hydrogen';

    await renderApp(phoneB);

    expect(screen.getByText('Update Vanproof')).toBeOnTheScreen();
  });
});
