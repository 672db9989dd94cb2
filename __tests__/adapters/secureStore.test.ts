import { createSecureStore } from '../../src/adapters/secureStore';

function createStore(keychainFunctions) {
  return createSecureStore({
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    ...keychainFunctions,
  });
}

it('stores a secret in its own service, bound to this device', async () => {
  const setGenericPassword = jest.fn(async () => ({ service: 'token' }));

  await createStore({ setGenericPassword }).setSecret('token', 'value');

  expect(setGenericPassword).toHaveBeenCalledWith('token', 'value', {
    service: 'token',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keystore does not store the secret', async () => {
  const store = createStore({ setGenericPassword: async () => false });

  await expect(store.setSecret('token', 'value')).rejects.toThrow(
    'did not store key "token"',
  );
});

it('reads a secret from its service', async () => {
  const store = createStore({
    getGenericPassword: async ({ service }) => ({
      password: `${service} value`,
    }),
  });

  expect(await store.getSecret('token')).toBe('token value');
});

it('returns null for an absent secret', async () => {
  const store = createStore({ getGenericPassword: async () => false });

  expect(await store.getSecret('token')).toBeNull();
});

it('rejects an unreadable secret instead of reporting it absent', async () => {
  const store = createStore({
    getGenericPassword: () => Promise.reject(new Error('Decryption failed')),
  });

  await expect(store.getSecret('token')).rejects.toThrow('Decryption failed');
});

it('deletes only the service of the given key', async () => {
  const resetGenericPassword = jest.fn();

  await createStore({ resetGenericPassword }).deleteSecret('token');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'token' });
});
