import {createRootStore} from '../../src/stores/Root';
import {createTestServices} from './test_services';

/** Resolves with a started root store, signed in when `token` is given. */
export async function createTestStore(
  servers,
  {token, services = createTestServices()} = {},
) {
  const store = createRootStore({services, config: servers.config});
  await store.start();
  if (token) {
    await store.session.signInWithToken(token);
  }
  return store;
}
