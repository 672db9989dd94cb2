import { createDevice } from '../../src/adapters/device';

function createRejectingLinking({ hasHandler }) {
  return {
    openURL: () => Promise.reject(new Error('Unable to open URL')),
    canOpenURL: async () => hasHandler,
  };
}

it.each([
  ['Pixel 9', { OS: 'android', constants: { Model: 'Pixel 9' } }],
  ['iPhone (iOS 18.2)', { OS: 'ios', Version: '18.2' }],
])('names the device %s', (expectedName, platform) => {
  expect(createDevice({ platform }).getName()).toBe(expectedName);
});

it('rejects a URL that no app handles', async () => {
  const device = createDevice({
    linking: createRejectingLinking({ hasHandler: false }),
  });

  await expect(device.openUrl('tel:123')).rejects.toThrow('Unable to open');
});

it('resolves when the user cancels the iOS call prompt', async () => {
  const device = createDevice({
    linking: createRejectingLinking({ hasHandler: true }),
  });

  await expect(device.openUrl('tel:123')).resolves.toBeUndefined();
});

it('reports background and foreground, but not the iOS inactive state', () => {
  const appState = { addEventListener: jest.fn() };
  const listener = jest.fn();
  createDevice({ appState }).subscribeToForeground(listener);
  const [, emitState] = appState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach(state => emitState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
