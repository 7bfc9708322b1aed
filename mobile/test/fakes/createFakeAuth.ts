import { createStore } from "zustand/vanilla";

/** A custom token signs in the user whose id equals the token. */
export function createFakeAuth(userId: string | null) {
  const createUser = id => id && { id, email: `${id}@example.com` };
  const store = createStore(() => ({ user: createUser(userId) }));
  return {
    getCurrentUser: () => store.getState().user,
    subscribe: store.subscribe,
    getIdToken: async () => store.getState().user?.id ?? null,
    signInWithCustomToken: async customToken => store.setState({ user: createUser(customToken) }),
    signOut: async () => store.setState({ user: null }),
  };
}
