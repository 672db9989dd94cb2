import { screen } from '@testing-library/react-native';

import { dependencies } from '../../../package.json';
import { DAY_MS } from '../../../src/domain/time';
import licences from '../../../src/features/settings/licences.generated.json';
import { darkTheme } from '../../../src/shared/theme/theme';
import {
  createPhonePair,
  createSignedOutPhone,
  createTestPhone,
} from '../../../test/createTestPhone';
import {
  closeApp,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { completeReport } from '../../../test/scenarios';
import { addCheckin, addRenters } from '../../../test/syncScenarios';

async function openSettings(phone) {
  await renderApp(phone);
  await pressControl('Settings');
}

it('saves the default currency and rates', async () => {
  const phone = await createTestPhone();
  await openSettings(phone);

  await pressControl(/Currency and rates/);
  await pressControl('Currency, EUR');
  await pressControl(/CHF/, 'radio');
  await typeText('Distance included a day', '1 000');
  await typeText('Price for each extra km', '30');
  await pressControl('Save');

  await closeApp(phone);
  expect(await phone.services.branding.getBranding()).toMatchObject({
    currency: 'CHF',
    rates: {
      includedKmPerDay: 1000,
      extraKmPriceCents: 30,
      fuelLitrePriceCents: null,
    },
  });
});

it('locks branding and rates until the first sync ends', async () => {
  const phone = await createSignedOutPhone();
  phone.server.dropRequests({ route: 'GET /sync/pull' });
  await phone.signIn();

  await openSettings(phone);

  expect(screen.getByRole('button', { name: /Branding/ })).toBeDisabled();
  expect(
    screen.getByRole('button', { name: /Currency and rates/ }),
  ).toBeDisabled();
});

describe('preferences', () => {
  it('keeps the chosen theme after a relaunch', async () => {
    const phone = await createTestPhone();
    await openSettings(phone);

    await pressControl(/Theme/);
    await pressControl('Dark', 'radio');
    await relaunchApp(phone);

    expect(screen.getByText('Today')).toHaveStyle({
      color: darkTheme.color.onSurface,
    });
  });

  it('overrides the phone’s language until told to follow it', async () => {
    const phone = await createTestPhone();
    phone.adapters.device.locale = 'de-CH';
    await renderApp(phone);
    await pressControl('Einstellungen');

    await pressControl(/Sprache/);
    await pressControl('English', 'radio');
    await pressControl(/Language/);
    await pressControl('Follow the phone', 'radio');

    expect(await screen.findByText('Einstellungen')).toBeOnTheScreen();
  });
});

describe('signed-in phones', () => {
  it('signs out another phone', async () => {
    const { phoneA, phoneB } = await createPhonePair();
    await openSettings(phoneA);

    await pressControl('Signed-in phones');
    await pressControl('Sign out, Test phone');
    await pressControl('Sign out that phone');

    expect(
      await screen.findByText('Test phone is signed out'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/change the mailbox password/)).toBeOnTheScreen();
    await phoneB.syncNow();
    expect(phoneB.session.getState().status).toBe('signedOut');
  });

  it('offers a retry when the list cannot load', async () => {
    const phone = await createTestPhone();
    phone.server.dropRequests({ route: 'GET /devices', requestCount: 1 });
    await openSettings(phone);

    await pressControl('Signed-in phones');
    await pressControl('Try again');

    expect(screen.getByText('Test phone')).toBeOnTheScreen();
  });
});

describe('storage', () => {
  it.each([
    [31, '1 MB freed'],
    [29, 'There’s nothing to remove yet.'],
  ])(
    '%i days after a rental closed, reports "%s"',
    async (ageDays, expectedMessage) => {
      const phone = await createTestPhone();
      const { rentalId } = await addCheckin(phone);
      await completeReport(phone, rentalId, 'checkout');
      await phone.syncNow();
      phone.adapters.clock.timeMs += ageDays * DAY_MS;
      await openSettings(phone);

      await pressControl(/\d+ MB used/);
      await pressControl('Free up space');

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    },
  );
});

describe('sign-out', () => {
  it('returns to the sign-in screen after a confirmation', async () => {
    await openSettings(await createTestPhone());

    await pressControl('Sign out');
    await pressControl('Sign out now');

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });

  it('warns about pending work', async () => {
    const phone = await createTestPhone();
    await phone.setConnected(false);
    await addRenters(phone, 2);
    await openSettings(phone);

    await pressControl('Sign out');

    expect(screen.getByText('2 changes haven’t synced')).toBeOnTheScreen();
  });
});

describe('licences', () => {
  it('shows the text of a font’s licence', async () => {
    await openSettings(await createTestPhone());

    await pressControl('Open-source licences');
    await pressControl(/Barlow Semi Condensed/);

    expect(screen.getByText(/The Barlow Project Authors/)).toBeOnTheScreen();
  });

  it('covers every production dependency', () => {
    const names = licences.components.map(({ name }) => name);

    expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)));
  });
});
