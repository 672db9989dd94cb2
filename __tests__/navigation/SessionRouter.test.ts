import { screen } from '@testing-library/react-native';

import { createTestPhone } from '../../test/createTestPhone';
import { pressControl, renderApp } from '../../test/renderApp';

it('opens a stored session on Home while offline', async () => {
  const phone = await createTestPhone();
  await phone.setConnected(false);

  await renderApp(phone);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('switches to the pressed tab', async () => {
  await renderApp(await createTestPhone());

  await pressControl('Fleet', 'tab');

  expect(screen.getByRole('tab', { name: 'Fleet' })).toBeSelected();
});
