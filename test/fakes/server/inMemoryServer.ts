import { randomUUID } from 'node:crypto';

import type {
  Entity,
  RecordByEntity,
} from '../../../src/domain/entities/records';
import type { SocketRequest } from '../../../src/interfaces/HttpTransport';
import { FakeClock } from '../fakeClock';
import { authenticateCaller } from './accountRoutes';
import { FaultInjector } from './faultInjector';
import { formatRoute, type ServerRequest } from './messages';
import { routeRequest } from './router';
import { copyAccounts, type ServerState } from './serverState';

interface OpenSocket extends SocketRequest {
  /** The account's `lastUpdatedAtMs` at the latest hint. */
  hintedAtMs: number | null;
}

/** The API in memory. The suites in `test/contracts/` keep it equal to the real server. */
export class InMemoryServer extends FaultInjector {
  clock = new FakeClock();
  /** The route of each request so far, including those that a fault stopped. */
  readonly requestedRoutes: string[] = [];
  /** While false, sockets stay silent, so a phone pulls only when its test says so. */
  sendsHints = true;
  private readonly sockets = new Set<OpenSocket>();
  private readonly state: ServerState = {
    epoch: randomUUID(),
    accounts: new Map(),
    deletedAccountIds: new Set(),
    devices: [],
    challenges: new Map(),
    mailedCodes: [],
    getTimeMs: () => this.clock.getTimeMs(),
  };

  handleRequest(request: ServerRequest) {
    this.requestedRoutes.push(formatRoute(request));
    return this.applyFaults(request, () => {
      const response = routeRequest(this.state, request);
      this.updateSockets();
      return response;
    });
  }

  openSocket(request: SocketRequest) {
    const socket = { ...request, hintedAtMs: null };
    this.sockets.add(socket);
    Promise.resolve().then(() => this.updateSockets());
    return () => {
      this.sockets.delete(socket);
    };
  }

  closeSockets() {
    [...this.sockets].forEach(socket => this.closeSocket(socket));
  }

  countSockets() {
    return this.sockets.size;
  }

  countRequests(routePrefix: string) {
    return this.requestedRoutes.filter(route => route.startsWith(routePrefix))
      .length;
  }

  getLastMailedCode() {
    return this.state.mailedCodes.at(-1)!;
  }

  /** Returns the stored records and media of the account with `email`, by default the first. */
  getAccount(email?: string) {
    return [...this.state.accounts.values()].find(
      ({ account }) => account.email === (email ?? account.email),
    )!;
  }

  /** Includes tombstones. */
  listRecords<E extends Entity>(entity: E, email?: string) {
    return [...this.getAccount(email).records.values()]
      .filter(stored => stored.entity === entity)
      .map(stored => stored.record as RecordByEntity[E]);
  }

  expireTokens() {
    this.state.devices.forEach(device => (device.state = 'expired'));
  }

  revokeTokens() {
    this.state.devices.forEach(device => (device.state = 'revoked'));
  }

  createBackup() {
    return copyAccounts(this.state.accounts);
  }

  /** Assigns a new epoch and revokes every token, as the restore command does. */
  restoreBackup(backup: ServerState['accounts']) {
    this.state.accounts = copyAccounts(backup);
    this.state.epoch = randomUUID();
    this.revokeTokens();
  }

  private updateSockets() {
    for (const socket of this.sendsHints ? [...this.sockets] : []) {
      const lastUpdatedAtMs = this.findLastUpdatedAtMs(socket);
      if (lastUpdatedAtMs === null) {
        this.closeSocket(socket);
      } else if (lastUpdatedAtMs !== socket.hintedAtMs) {
        socket.hintedAtMs = lastUpdatedAtMs;
        socket.onMessage();
      }
    }
  }

  /** Returns null when the socket's token is no longer valid. */
  private findLastUpdatedAtMs({ headers }: OpenSocket) {
    try {
      return authenticateCaller(this.state, headers.Authorization).storedAccount
        .lastUpdatedAtMs;
    } catch {
      return null;
    }
  }

  private closeSocket(socket: OpenSocket) {
    this.sockets.delete(socket);
    socket.onClose();
  }
}
