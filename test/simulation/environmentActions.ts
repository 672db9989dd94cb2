import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import type { FaultFilter, Refusal } from '../fakes/server/faultInjector';
import { pickItem, type Action, type StepContext, type World } from './world';

const FAULT_ROUTES = [
  'POST /sync/push',
  'GET /sync/pull',
  'PUT /media',
  'GET /media',
];
const REFUSALS: Refusal[] = [
  { status: 500 },
  { status: 408 },
  { status: 429, retryAfterSeconds: 90 },
];
const CLOCK_SKEWS_MS = [0, HOUR_MS, -HOUR_MS, 365 * DAY_MS, -365 * DAY_MS];
const DURATIONS_MS = [1_000, 5_000, MINUTE_MS, 10 * MINUTE_MS, DAY_MS];

function startFault(
  { world, choice }: StepContext,
  addFault: (filter: FaultFilter) => () => void,
) {
  const route = pickItem(FAULT_ROUTES, choice);
  world.endFaultCallbacks.push(
    addFault({ route, requestCount: 1 + (choice % 5) }),
  );
}

export function endFaults(world: World) {
  world.endFaultCallbacks.splice(0).forEach(endFault => endFault());
}

/** What the network, the clocks, the system and the server's operator do. */
export const ENVIRONMENT_ACTIONS = {
  disconnect: ({ phone }) => phone.adapters.networkMonitor.setConnected(false),

  reconnect: ({ phone }) => phone.adapters.networkMonitor.setConnected(true),

  enterForeground: ({ phone }) => phone.adapters.device.setForeground(true),

  skewClock({ world, phone, choice }) {
    phone.adapters.clock.timeMs =
      world.server.clock.timeMs + pickItem(CLOCK_SKEWS_MS, choice);
  },

  advanceTime({ world, choice }) {
    const durationMs = pickItem(DURATIONS_MS, choice);
    world.server.clock.advanceTime(durationMs);
    world.phones.forEach(({ adapters }) =>
      adapters.clock.advanceTime(durationMs),
    );
  },

  dropRequests: context =>
    startFault(context, filter => context.world.server.dropRequests(filter)),

  dropResponses: context =>
    startFault(context, filter => context.world.server.dropResponses(filter)),

  delayRequests: context =>
    startFault(context, filter => context.world.server.delayRequests(filter)),

  refuseRequests: context =>
    startFault(context, filter =>
      context.world.server.refuseRequests(
        pickItem(REFUSALS, context.choice),
        filter,
      ),
    ),

  endFaults: ({ world }) => endFaults(world),

  createBackup({ world }) {
    world.backup = world.server.createBackup();
  },

  restoreBackup: ({ world }) => world.server.restoreBackup(world.backup),
} satisfies Record<string, Action>;
