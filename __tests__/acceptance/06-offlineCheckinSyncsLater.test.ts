import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/domain/time';
import { performAction, pressControl, renderApp } from '../../test/renderApp';
import { confirmOwner } from '../../test/signingScreens';
import {
  completeCheckinOnScreen,
  createRentalPhone,
} from '../../test/wizardScreens';

it('finalises a check-in in aeroplane mode and syncs within a minute of reconnecting', async () => {
  const { phone } = await createRentalPhone();
  const { clock, networkMonitor, PdfView } = phone.adapters;
  await phone.syncNow();
  await phone.setConnected(false);
  await renderApp(phone);

  await completeCheckinOnScreen(phone);

  expect(screen.UNSAFE_queryByType(PdfView)).not.toBeNull();
  await confirmOwner('Close');
  await pressControl('Go to Home');
  await pressControl(/Not sent/);
  expect(await screen.findByText('Finalised')).toBeOnTheScreen();
  await pressControl('Back');
  expect(await screen.findByText(/^\d+ pending$/)).toBeOnTheScreen();

  await performAction(() => networkMonitor.setConnected(true));
  await performAction(() => clock.advanceTime(MINUTE_MS));

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  expect(phone.server.listRecords('report')).toMatchObject([
    { status: 'finalised' },
  ]);
});
