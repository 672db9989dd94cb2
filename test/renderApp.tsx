import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../App';
import { TabNavigator } from '../src/navigation/TabNavigator';
import type { StackRoutes } from '../src/shared/types/navigation';
import { flushMicrotasks, type TestPhone } from './testPhone';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const ANIMATION_DURATION_MS = 100;

// Animations and toasts then advance only inside `act`, however slow the machine is.
jest.useFakeTimers({
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
});
// Query results then arrive within the `act` scope of the event that caused them.
notifyManager.setScheduler(queueMicrotask);
// React captures a stack for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

/** Launches the screens on `phone`. They own its databases until `closeApp`. */
export async function renderApp(phone: TestPhone) {
  await phone.session.closeSession();
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App adapters={phone.adapters} />
    </SafeAreaProvider>,
  );
  await performAction(() => undefined);
}

/** Kills the app, then reopens `phone.services` so that a test can inspect what was stored. */
export async function closeApp(phone: TestPhone) {
  await phone.adapters.databaseDriver.dropConnections();
  screen.unmount();
  await flushMicrotasks();
  await phone.relaunch();
}

export async function relaunchApp(phone: TestPhone) {
  await closeApp(phone);
  await renderApp(phone);
}

/** Runs `action`, then the work that it starts, then the queries of the screens that this mounts. */
export async function performAction(action: () => unknown) {
  await act(async () => {
    action();
    await flushMicrotasks();
  });
  await act(async () => {
    await flushMicrotasks();
    jest.advanceTimersByTime(ANIMATION_DURATION_MS);
  });
}

/** Navigates straight to a stack screen, for tests that are not about the way there. */
export function openScreen<Route extends keyof StackRoutes>(
  routeName: Route,
  params?: StackRoutes[Route],
) {
  const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
  return performAction(() => navigation.navigate(routeName, params));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await performAction(() => fireEvent.press(control));
}

export async function typeText(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await performAction(() => fireEvent.changeText(field, text));
}

export async function setSwitch(name: string, value: boolean) {
  const control = await screen.findByRole('switch', { name });
  await performAction(() => fireEvent(control, 'valueChange', value));
}
