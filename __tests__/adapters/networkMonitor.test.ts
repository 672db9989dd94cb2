import { createNetworkMonitor } from '../../src/adapters/networkMonitor';

function collectNotifications(connectionStates) {
  const notifications = [];
  const monitor = createNetworkMonitor({
    configure: () => {},
    addEventListener: listener =>
      connectionStates.forEach(isConnected => listener({ isConnected })),
  });
  monitor.subscribe(isConnected => notifications.push(isConnected));
  return notifications;
}

it('turns off the reachability requests of the library', () => {
  const configure = jest.fn();

  createNetworkMonitor({ configure });

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('reports the first state and then only changes', () => {
  expect(collectNotifications([false, false, true, true])).toEqual([
    false,
    true,
  ]);
});

it('treats an unknown state as connected', () => {
  expect(collectNotifications([null])).toEqual([true]);
});
