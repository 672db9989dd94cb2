import { screen } from '@testing-library/react-native';

import { createSignedOutPhone } from '../../test/createTestPhone';
import { pressControl, renderApp, typeText } from '../../test/renderApp';

it('shows an empty Fleet and History after a fresh sign-in', async () => {
  const phone = await createSignedOutPhone();
  await renderApp(phone);
  await typeText('E-mail', phone.email);
  await pressControl('Send code');
  await typeText('6-digit code', phone.server.getLastMailedCode());

  await pressControl('Fleet', 'tab');
  expect(screen.getByText('Add your first vehicle')).toBeOnTheScreen();

  await pressControl('History', 'tab');
  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
});
