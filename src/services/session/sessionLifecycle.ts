import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Credentials } from '../../api/authApi';
import type { AccessLoss } from '../../api/authoriser';
import type { Adapters } from '../../interfaces/Adapters';
import type { Texts } from '../../interfaces/Texts';
import type { CredentialStore } from './credentialStore';
import { closeLocalAccount, openLocalAccount } from './localAccount';
import { openAccount, type AccountServices } from './openAccount';
import type { SessionState, SignedOutNotice } from './sessionState';

/** Owns the session's state, and opens and closes the account as that state changes. */
export function createSessionLifecycle(
  adapters: Adapters,
  texts: Texts,
  { deleteCredentials }: CredentialStore,
) {
  const store = createStore<SessionState>(() => ({ status: 'starting' }));
  const transitionLock = new Mutex();

  /** Runs one transition at a time. Transitions use only local storage, so a failure is a storage error. */
  function runTransition(transition: () => Promise<void>): Promise<void> {
    return transitionLock.runExclusive(() =>
      transition().catch(() => closeAccount({ status: 'storageError' })),
    );
  }

  async function startSession(credentials: Credentials): Promise<void> {
    const { account } = credentials;
    const localAccount = await openLocalAccount(adapters, account);
    if (localAccount.accountId !== account.id) {
      await closeLocalAccount(localAccount);
      store.setState({ status: 'previousDataFound', account }, true);
      return;
    }
    try {
      const services: AccountServices = await openAccount({
        adapters,
        texts,
        credentials,
        localAccount,
        onAccessLoss: loss =>
          runTransition(() => handleAccessLoss(services, loss)),
      });
      store.setState({ status: 'signedIn', services }, true);
    } catch (error) {
      await closeLocalAccount(localAccount);
      throw error;
    }
  }

  async function handleAccessLoss(
    services: AccountServices,
    loss: AccessLoss,
  ): Promise<void> {
    if (services !== findServices()) {
      return;
    }
    if (loss === 'deviceRevoked') {
      await endSession('deviceRevoked');
    } else if (loss === 'accountDeleted') {
      store.setState({ status: 'accountDeleted', services }, true);
    }
  }

  /** Removes only the token. The account's data and queue stay on the device. */
  async function endSession(notice: SignedOutNotice | null): Promise<void> {
    await deleteCredentials();
    await closeAccount({ status: 'signedOut', notice });
  }

  /** Enters `nextState` first, so that no screen queries a closed database. */
  async function closeAccount(nextState: SessionState): Promise<void> {
    const services = findServices();
    store.setState(nextState, true);
    await services?.closeAccount();
  }

  function findServices(): AccountServices | null {
    const state = store.getState();
    return 'services' in state ? state.services : null;
  }

  return {
    getState: store.getState,
    subscribeToState: store.subscribe,
    findServices,
    runTransition,
    startSession,
    endSession,
    closeAccount,
  };
}
