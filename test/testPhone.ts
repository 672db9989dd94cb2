import { setImmediate } from 'node:timers/promises';

import { texts } from '../src/i18n/texts';
import {
  createSessionService,
  type SessionService,
} from '../src/services/session/sessionService';
import {
  createFakeAdapters,
  type FakeAdapters,
} from './fakes/createFakeAdapters';
import { InMemoryServer } from './fakes/server/inMemoryServer';
import { createInMemoryTransport } from './fakes/server/inMemoryTransport';

export interface TestPhoneOptions {
  /** By default the phone gets its own server, which shares its clock. */
  server?: InMemoryServer;
  email?: string;
}

/** The app below its screens, on fake adapters. In Jest, use `createTestPhone`. */
export class TestPhone {
  readonly server: InMemoryServer;
  readonly email: string;
  readonly adapters: FakeAdapters;
  session: SessionService;

  constructor({ server, email = 'owner@vans.example' }: TestPhoneOptions = {}) {
    this.server = server ?? new InMemoryServer();
    this.email = email;
    this.adapters = createFakeAdapters((networkMonitor, fileStore) =>
      createInMemoryTransport(this.server, networkMonitor, fileStore),
    );
    if (server) {
      this.adapters.clock.timeMs = server.clock.timeMs;
    } else {
      this.server.clock = this.adapters.clock;
    }
    this.session = createSessionService(this.adapters, texts);
  }

  /** A relaunch or a new sign-in replaces the services, so read this property each time. */
  get services() {
    const state = this.session.getState();
    if (!('services' in state)) {
      throw new Error(`session has no services, its status is ${state.status}`);
    }
    return state.services;
  }

  async requestCode(email = this.email) {
    const challengeId = await this.session.requestCode(email, 'en');
    return { challengeId, code: this.server.getLastMailedCode() };
  }

  async signIn(email = this.email) {
    await this.session.verifyCode(await this.requestCode(email));
    await this.waitUntilIdle();
  }

  async syncNow() {
    await this.services.sync.syncNow();
    await this.waitUntilIdle();
  }

  /** Waits for sync, and for a change of session state that sync caused. */
  async waitUntilIdle() {
    await flushMicrotasks();
    const state = this.session.getState();
    if ('services' in state) {
      await state.services.sync.waitUntilIdle();
    }
  }

  async setConnected(isConnected: boolean) {
    this.adapters.networkMonitor.setConnected(isConnected);
    await this.waitUntilIdle();
  }

  /** Runs the timers that become due. Returns while a delayed request is still open. */
  async advanceTime(durationMs: number) {
    this.adapters.clock.advanceTime(durationMs);
    await flushMicrotasks();
  }

  /** Ends the app as the system does: open transactions roll back, and stored data stays. */
  async kill() {
    await this.adapters.databaseDriver.dropConnections();
    await this.session.closeSession();
  }

  async relaunch() {
    await this.kill();
    this.session = createSessionService(this.adapters, texts);
    await this.session.restoreSession();
    await flushMicrotasks();
  }

  async dispose() {
    await this.kill();
    await this.adapters.databaseDriver.deleteAllDatabases();
  }
}

/** The fakes do no I/O, so this runs the app until it waits for a timer or a delayed request. */
export function flushMicrotasks() {
  return setImmediate();
}
