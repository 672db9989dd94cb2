import { screen } from '@testing-library/react-native';

import {
  createSignedOutPhone,
  createTestPhone,
} from '../../../test/createTestPhone';
import {
  performAction,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { addRenter } from '../../../test/scenarios';

async function submitEmail(email) {
  await typeText('E-mail', email);
  await pressControl('Send code');
}

async function openCodeScreen() {
  const phone = await createSignedOutPhone();
  await renderApp(phone);
  await submitEmail(phone.email);
  return phone;
}

function enterMailedCode({ server }) {
  return typeText('6-digit code', server.getLastMailedCode());
}

function enterWrongCode({ server }) {
  return typeText(
    '6-digit code',
    server.getLastMailedCode() === '000000' ? '000001' : '000000',
  );
}

function queryHomeTitle() {
  return screen.queryByRole('heading', { name: 'Today' });
}

describe('the e-mail step', () => {
  it('refuses a malformed address without a request', async () => {
    const phone = await createSignedOutPhone();
    await renderApp(phone);

    await submitEmail('owner@vans');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Enter an e-mail address/,
    );
    expect(phone.server.requestedRoutes).toEqual([]);
  });

  it('trims and lower-cases the address', async () => {
    await renderApp(await createSignedOutPhone());

    await submitEmail(' Owner@Vans.Example ');

    expect(screen.getByText('owner@vans.example')).toBeOnTheScreen();
  });

  it('offers a retry when the server is unreachable', async () => {
    const phone = await createSignedOutPhone();
    phone.server.dropRequests({ requestCount: 1 });
    await renderApp(phone);

    await submitEmail(phone.email);
    expect(screen.getByRole('alert')).toHaveTextContent(
      /can’t reach the server/,
    );
    await pressControl('Try again');

    expect(screen.getByText('Check your inbox')).toBeOnTheScreen();
  });

  it('explains that the phone was revoked', async () => {
    const phone = await createTestPhone();
    phone.server.revokeTokens();

    await renderApp(phone);

    expect(screen.getByText('This phone was signed out')).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  it('signs in as soon as a code with a space is pasted', async () => {
    const { server } = await openCodeScreen();
    const code = server.getLastMailedCode();

    await typeText('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(queryHomeTitle()).toBeOnTheScreen();
  });

  it('waits for the sixth digit', async () => {
    const { server } = await openCodeScreen();

    await typeText('6-digit code', '12345');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
    expect(server.countRequests('POST /auth/verify')).toBe(0);
  });

  it('reports a wrong code and clears it for the retry', async () => {
    await enterWrongCode(await openCodeScreen());
    expect(screen.getByRole('alert')).toHaveTextContent(/That code is wrong/);

    await pressControl('Try again');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('offers a new code at once after too many attempts', async () => {
    const phone = await openCodeScreen();
    phone.server.refuseRequests(
      { status: 429, code: 'tooManyAttempts' },
      { requestCount: 1 },
    );
    await enterWrongCode(phone);
    expect(screen.getByRole('alert')).toHaveTextContent(/Too many wrong codes/);

    await pressControl('Send a new code');
    await enterMailedCode(phone);

    expect(queryHomeTitle()).toBeOnTheScreen();
  });

  it('submits the same code again after the server was unreachable', async () => {
    const phone = await openCodeScreen();
    phone.server.dropRequests({ requestCount: 1 });
    await enterMailedCode(phone);
    expect(screen.getByRole('alert')).toHaveTextContent(
      /can’t reach the server/,
    );

    await pressControl('Try again');

    expect(queryHomeTitle()).toBeOnTheScreen();
  });

  it('counts down to the next code', async () => {
    const { adapters } = await openCodeScreen();

    await performAction(() => adapters.clock.advanceTime(6000));

    expect(screen.getByText('New code in 0:24')).toBeOnTheScreen();
  });

  it('restarts the countdown with a resent code', async () => {
    const { adapters, server } = await openCodeScreen();
    await performAction(() => adapters.clock.advanceTime(30_000));

    await pressControl('Send a new code');

    expect(server.countRequests('POST /auth/request')).toBe(2);
    expect(screen.getByText('New code in 0:30')).toBeOnTheScreen();
  });

  it('keeps the address for correction', async () => {
    const { email } = await openCodeScreen();

    await pressControl('Change e-mail');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
  });
});

it('uploads queued work after an expired token is renewed from Home', async () => {
  const phone = await createTestPhone();
  await addRenter(phone);
  phone.server.expireTokens();
  await renderApp(phone);

  await pressControl('Sign in again');
  await pressControl('Send code');
  await enterMailedCode(phone);

  expect(
    screen.getByRole('button', { name: 'Sync log, Synced' }),
  ).toBeOnTheScreen();
  expect(phone.server.listRecords('renter')).toHaveLength(1);
});

describe('account deletion', () => {
  async function openDeletionCodeStep() {
    const phone = await createTestPhone();
    await renderApp(phone);
    await pressControl('Settings');
    await pressControl('Delete account');
    await pressControl('Send code');
    return phone;
  }

  it('waits for its button after the last digit', async () => {
    const phone = await openDeletionCodeStep();

    await enterMailedCode(phone);

    expect(phone.server.countRequests('POST /account/deletion')).toBe(0);
  });

  it('keeps the account after a wrong code', async () => {
    const phone = await openDeletionCodeStep();

    await enterWrongCode(phone);
    await pressControl('Delete account for good');

    expect(screen.getByRole('alert')).toHaveTextContent(/That code is wrong/);
    expect(phone.server.getAccount()).toBeDefined();
  });

  it('deletes the account and says so on the sign-in screen', async () => {
    const phone = await openDeletionCodeStep();

    await enterMailedCode(phone);
    await pressControl('Delete account for good');

    expect(screen.getByText('Account deleted')).toBeOnTheScreen();
    expect(phone.server.getAccount()).toBeUndefined();
  });
});
