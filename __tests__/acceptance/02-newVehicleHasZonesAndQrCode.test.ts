import { screen } from '@testing-library/react-native';

import { createTestPhone } from '../../test/createTestPhone';
import { pressControl, renderApp, typeText } from '../../test/renderApp';

const DEFAULT_ZONE_NAMES = [
  'Front',
  'Left side',
  'Right side',
  'Rear',
  'Roof',
  'Interior cab',
  'Living area',
  'Tyres',
];

it('shows 8 default zones and a QR code for a new vehicle', async () => {
  await renderApp(await createTestPhone());
  await pressControl('Fleet', 'tab');

  await pressControl('Add vehicle');
  await typeText('Name', 'Van A');
  await typeText('Plate', 'AB123CD');
  await pressControl('Save vehicle');

  expect(screen.getByRole('heading', { name: '8 zones' })).toBeOnTheScreen();
  for (const zoneName of DEFAULT_ZONE_NAMES) {
    expect(screen.getByText(zoneName)).toBeOnTheScreen();
  }
  expect(
    screen.getByRole('img', { name: 'QR code of Van A' }),
  ).toBeOnTheScreen();
});
