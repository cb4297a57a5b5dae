import {createBrowserStore} from './browserStore.web';

// A page has no keychain. The token is kept where only this origin can read it.
const store = createBrowserStore('till-secrets');

export const secrets = {
  get: async () => (await store.getMany(['token'])).token,
  set: token => store.setMany({token}),
  clear: () => store.removeMany(['token']),
};
