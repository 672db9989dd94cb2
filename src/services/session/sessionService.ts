import { createAccountApi, type AccountApi } from '../../api/accountApi';
import type { CodeSubmission, Credentials } from '../../api/authApi';
import { createAuthoriser } from '../../api/authoriser';
import type { Language } from '../../domain/entities/fields';
import { RequestFailedError } from '../../domain/errors';
import type { Adapters } from '../../interfaces/Adapters';
import type { Texts } from '../../interfaces/Texts';
import { throwRequestError } from '../requestErrors';
import { createCredentialStore } from './credentialStore';
import {
  deleteLocalAccount,
  hasLocalAccount,
  reassignLocalAccount,
} from './localAccount';
import { createSessionLifecycle } from './sessionLifecycle';
import { exchangeCode, normaliseSubmission, requestCode } from './signIn';

export type SessionService = ReturnType<typeof createSessionService>;

/** The user's actions on the session. A failed request rejects; a failure of storage becomes a state. */
export function createSessionService(adapters: Adapters, texts: Texts) {
  const { configuration, fileStore, secureStore } = adapters;
  const credentialStore = createCredentialStore(secureStore);
  const lifecycle = createSessionLifecycle(adapters, texts, credentialStore);
  const { runTransition, startSession, endSession, closeAccount } = lifecycle;

  /** Opens the stored session with no request. Runs at launch, and as the retry after a storage error. */
  function restoreSession(): Promise<void> {
    return runTransition(async () => {
      if (lifecycle.findServices()) {
        return;
      }
      if (
        configuration.isReleaseBuild &&
        !configuration.apiUrl.startsWith('https://')
      ) {
        return closeAccount({ status: 'insecureApiUrl' });
      }
      // A leftover that cannot be deleted must not lock the user out.
      await fileStore.clearTemporaryFiles().catch(() => undefined);
      const credentials = await credentialStore.loadCredentials();
      // The iOS keychain outlives an uninstallation, which deletes the databases.
      return credentials &&
        (await hasLocalAccount(adapters, credentials.account))
        ? startSession(credentials)
        : endSession(null);
    });
  }

  /** Signs in. For the account that is already open, it only replaces the token. */
  async function verifyCode(submission: CodeSubmission): Promise<void> {
    const credentials = await exchangeCode(adapters, submission);
    await runTransition(async () => {
      await credentialStore.saveCredentials(credentials);
      const services = lifecycle.findServices();
      if (services?.account.id === credentials.account.id) {
        return services.replaceToken(credentials.token);
      }
      await closeAccount({ status: 'starting' });
      return startSession(credentials);
    });
  }

  function signOut(): Promise<void> {
    return runTransition(async () => {
      const credentials = credentialStore.getCurrentCredentials();
      await endSession(null);
      if (credentials) {
        // Signing out works offline; the deleted token then expires unused.
        createApi(credentials)
          .revokeCurrentDevice()
          .catch(() => undefined);
      }
    });
  }

  /** Deletes the account from the server and this device, given a fresh code from `requestCode`. */
  async function deleteAccount(submission: CodeSubmission): Promise<void> {
    const credentials = requireCredentials();
    await createApi(credentials)
      .deleteAccount(normaliseSubmission(submission))
      .catch(throwRequestError);
    await runTransition(() => eraseDeletedAccount(credentials));
  }

  async function eraseDeletedAccount({ account }: Credentials): Promise<void> {
    await closeAccount({ status: 'starting' });
    await deleteLocalAccount(adapters, account);
    await endSession('accountDeleted');
  }

  function uploadPreviousData(): Promise<void> {
    return runTransition(async () => {
      if (lifecycle.getState().status === 'previousDataFound') {
        const credentials = requireCredentials();
        await reassignLocalAccount(adapters, credentials.account);
        await startSession(credentials);
      }
    });
  }

  /** Acts only in the three states that offer it, so a second tap erases nothing more. */
  function eraseLocalData(): Promise<void> {
    return runTransition(async () => {
      const { status } = lifecycle.getState();
      if (status === 'accountDeleted') {
        await eraseDeletedAccount(requireCredentials());
      } else if (status === 'previousDataFound' || status === 'storageError') {
        await restartWithEmptyStorage();
      }
    });
  }

  async function restartWithEmptyStorage(): Promise<void> {
    const credentials = credentialStore.getCurrentCredentials();
    if (!credentials) {
      // The token itself is unreadable, so the databases may still open after a sign-in.
      return endSession(null);
    }
    await deleteLocalAccount(adapters, credentials.account);
    return startSession(credentials);
  }

  function requireCredentials(): Credentials {
    const credentials = credentialStore.getCurrentCredentials();
    if (!credentials) {
      throw new RequestFailedError('signInRequired', 'session has no token');
    }
    return credentials;
  }

  function createApi({ token }: Credentials): AccountApi {
    return createAccountApi(adapters, createAuthoriser(token));
  }

  return {
    getState: lifecycle.getState,
    subscribeToState: lifecycle.subscribeToState,
    restoreSession,
    /** Resolves to the challenge id that `verifyCode` and `deleteAccount` take. */
    requestCode: (email: string, language: Language) =>
      requestCode(adapters, email, language),
    verifyCode,
    signOut,
    deleteAccount,
    uploadPreviousData,
    eraseLocalData,
    /** Stops sync and closes the databases. `restoreSession` reopens them. */
    closeSession: () =>
      runTransition(() => closeAccount({ status: 'starting' })),
  };
}
