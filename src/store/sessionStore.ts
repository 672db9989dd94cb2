import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SessionService } from '../services/session/sessionService';
import type { SessionState } from '../services/session/sessionState';

export interface SessionStoreState extends Omit<
  SessionService,
  'getState' | 'subscribeToState'
> {
  session: SessionState;
}

export type SessionStore = StoreApi<SessionStoreState>;

export function createSessionStore({
  getState,
  subscribeToState,
  ...actions
}: SessionService): SessionStore {
  const store = createStore(() => ({ session: getState(), ...actions }));
  subscribeToState(session => store.setState({ session }));
  return store;
}
