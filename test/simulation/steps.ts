import fc from 'fast-check';

import { DomainError } from '../../src/domain/errors';
import { flushMicrotasks, type TestPhone } from '../testPhone';
import { endFaults, ENVIRONMENT_ACTIONS } from './environmentActions';
import { FLEET_ACTIONS } from './fleetActions';
import { REPORT_ACTIONS } from './reportActions';
import {
  NoTargetError,
  PHONE_COUNT,
  type Action,
  type StepContext,
  type World,
} from './world';

const ACTIONS = { ...FLEET_ACTIONS, ...REPORT_ACTIONS, ...ENVIRONMENT_ACTIONS };

type ActionName = keyof typeof ACTIONS;

/** Every other action has weight 1. */
const ACTION_WEIGHTS: Partial<Record<ActionName, number>> = {
  addPhoto: 6,
  removePhoto: 3,
  signReport: 3,
  signAndFinaliseReport: 4,
  continueDraft: 2,
  deleteDraft: 2,
  pushLaterTombstone: 3,
  createRental: 3,
  disconnect: 4,
  reconnect: 6,
  enterForeground: 6,
  advanceTime: 5,
  skewClock: 3,
  dropResponses: 3,
};

export interface Step {
  actionName: ActionName;
  phoneIndex: number;
  choice: number;
  /** `overlap` starts the next step while sync runs; `kill` ends the app during this one. */
  ending: 'settle' | 'overlap' | 'kill';
}

const actionNames = Object.keys(ACTIONS) as ActionName[];

export const stepArbitrary = fc.record<Step>({
  actionName: fc.oneof(
    ...actionNames.map(name => ({
      arbitrary: fc.constant(name),
      weight: ACTION_WEIGHTS[name] ?? 1,
    })),
  ),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  choice: fc.nat(2_000),
  ending: fc.oneof(
    { arbitrary: fc.constant('settle'), weight: 8 },
    { arbitrary: fc.constant('overlap'), weight: 3 },
    { arbitrary: fc.constant('kill'), weight: 1 },
  ),
});

export async function runStep(world: World, step: Step) {
  const { actionName, phoneIndex, choice, ending } = step;
  const phone = world.phones[phoneIndex]!;
  await signInIfSignedOut(phone);

  const completion = runAction(ACTIONS[actionName], { world, phone, choice });
  if (ending === 'kill') {
    await killDuringAction(phone, completion, choice);
    return;
  }
  await completion;
  if (ending === 'settle') {
    await flushMicrotasks();
  }
}

/** A restore revokes every token. */
export async function signInIfSignedOut(phone: TestPhone) {
  if (phone.session.getState().status === 'signedOut') {
    phone.adapters.networkMonitor.setConnected(true);
    await phone.session.verifyCode(await phone.requestCode());
  }
}

/** Accepts the app's refusals and a sign-out in mid-action. Any other error fails the run. */
async function runAction(action: Action, context: StepContext) {
  const { world, phone } = context;
  // An action that waits for a delayed download would otherwise never end.
  const stallCheck = setImmediate(() => endFaults(world));
  try {
    await action(context);
  } catch (error) {
    const isExpected =
      error instanceof DomainError ||
      error instanceof NoTargetError ||
      phone.session.getState().status === 'signedOut';
    if (!isExpected) {
      throw error;
    }
  } finally {
    clearImmediate(stallCheck);
  }
}

async function killDuringAction(
  phone: TestPhone,
  completion: Promise<void>,
  microtaskCount: number,
) {
  const outcome = Promise.allSettled([completion]);
  phone.adapters.device.setForeground(true);
  for (let index = 0; index < microtaskCount; index += 1) {
    await Promise.resolve();
  }
  await phone.kill();
  await outcome;
  await phone.relaunch();
}
