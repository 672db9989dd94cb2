import { screen } from '@testing-library/react-native';

import { typeText } from '../../test/renderApp';
import { createCheckoutDraft, openWizard } from '../../test/wizardScreens';

it('does not continue a check-out at 44,900 km after a check-in at 45,000 km', async () => {
  const { phone, reportId } = await createCheckoutDraft({ odometerKm: 45_000 });
  await openWizard(phone, reportId);

  await typeText('Odometer', '44900');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Can’t be below the check-in reading of 45,000 km.',
  );
  expect(
    screen.getByRole('button', { name: 'Start walk-around' }),
  ).toBeDisabled();
});
