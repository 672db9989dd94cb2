import { resolveLanguage } from '../../src/i18n';
import { texts } from '../../src/i18n/texts';
import type { Adapters } from '../../src/interfaces/Adapters';
import type { NetworkMonitor } from '../../src/interfaces/NetworkMonitor';
import type { AccountServices } from '../../src/services/session/openAccount';
import { createSessionService } from '../../src/services/session/sessionService';
import { createFleetSeeder } from './fleetSeeder';
import { createReportSeeder } from './reportSeeder';
import { createPhotoFile, createSignatureImage } from './seedImages';

/** Writes sample data through the app's own services. */
export interface Seeder
  extends
    ReturnType<typeof createFleetSeeder>,
    ReturnType<typeof createReportSeeder> {
  services: AccountServices;
  createPhotoFile: typeof createPhotoFile;
  createSignatureImage: typeof createSignatureImage;
  /** Dates what is written next at the ISO `timestamp`. The app's clock is unaffected. */
  setTime(timestamp: string): void;
}

/** Seeding only queues its writes. The app uploads them, on its own clock. */
const OFFLINE_MONITOR: NetworkMonitor = {
  subscribe(listener) {
    listener(false);
    return () => {};
  },
};

/** Opens the signed-in account, which the app must have closed, for the duration of `seedAccount`. */
export async function runSeeder<Result>(
  adapters: Adapters,
  seedAccount: (seeder: Seeder) => Promise<Result>,
): Promise<Result> {
  let offsetMs = 0;
  const clock = {
    ...adapters.clock,
    getTimeMs: () => adapters.clock.getTimeMs() + offsetMs,
  };
  const session = createSessionService(
    { ...adapters, clock, networkMonitor: OFFLINE_MONITOR },
    texts,
  );
  await session.restoreSession();
  try {
    const state = session.getState();
    if (state.status !== 'signedIn') {
      throw new Error(
        `session status must be signedIn, received ${state.status}`,
      );
    }
    const { services } = state;
    const language = resolveLanguage(adapters.device.getLocale());
    return await seedAccount({
      ...createFleetSeeder(services, clock, language),
      ...createReportSeeder(services),
      services,
      createPhotoFile,
      createSignatureImage,
      setTime(timestamp) {
        offsetMs = Date.parse(timestamp) - adapters.clock.getTimeMs();
      },
    });
  } finally {
    await session.closeSession();
  }
}
