import { createSessionStore } from '../../src/store/sessionStore';
import { createTestPhone } from '../../test/createTestPhone';

it('follows the session through its actions', async () => {
  const phone = await createTestPhone();
  const store = createSessionStore(phone.session);
  expect(store.getState().session.status).toBe('signedIn');

  await store.getState().signOut();

  expect(store.getState().session).toEqual({
    status: 'signedOut',
    notice: null,
  });
});
