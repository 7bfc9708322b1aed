import { createStore } from "zustand/vanilla";

import { AccountMismatchError } from "@/shared/services/auth";

/** A custom token or an Apple ID token signs in the user whose id equals the token. */
export function createFakeAuth(userId: string | null, isReturning = false) {
  const createUser = (id, isLinkedToApple = false) =>
    id && { id, email: `${id}@example.com`, isLinkedToApple, isReturning };
  const store = createStore(() => ({ user: createUser(userId) }));
  return {
    getCurrentUser: () => store.getState().user,
    subscribe: store.subscribe,
    getIdToken: async () => store.getState().user?.id ?? null,
    signInWithCustomToken: async customToken => store.setState({ user: createUser(customToken) }),
    signInWithApple: async ({ idToken }) => store.setState({ user: createUser(idToken, true) }),
    reauthenticateWithApple: async ({ idToken }) => {
      if (idToken !== store.getState().user.id) throw new AccountMismatchError(`idToken is "${idToken}"`);
    },
    signOut: async () => store.setState({ user: null }),
  };
}

/** Authorizes as `userId`. With null, the user cancels. */
export function createFakeAppleSignIn() {
  let requestCount = 0;
  const appleSignIn = {
    userId: "user-1",
    requestAuthorization: async () =>
      appleSignIn.userId && {
        idToken: appleSignIn.userId,
        rawNonce: "nonce",
        authorizationCode: `code-${++requestCount}`,
      },
  };
  return appleSignIn;
}
