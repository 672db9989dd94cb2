import { screen } from '@testing-library/react-native';

import { pressControl } from '../../test/renderApp';
import {
  confirmZones,
  createCheckinDraft,
  findHeading,
  goToStep,
  openWalkAround,
} from '../../test/wizardScreens';

it('blocks signing and names the zone that lacks a photo', async () => {
  const { phone, reportId } = await createCheckinDraft();
  await openWalkAround(phone, reportId);
  await confirmZones(4);
  await goToStep('Interior cab');
  await confirmZones(3);

  await pressControl('Sign');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'You can’t sign yet. Roof needs a photo.',
  );
  expect(await findHeading('Review')).toBeOnTheScreen();
});
