import { FirebaseError } from "firebase/app";
import { type Auth as FirebaseAuth,onAuthStateChanged, signInWithCustomToken, signOut } from "firebase/auth";
import * as z from "zod";

import { ConnectionError } from "../../services";
import type { Auth } from "../../services/auth";
import { createValueStore, type RecordStorage } from "../../storage";

const userSchema = z.object({ id: z.string(), email: z.string().nullable() }).nullable();

function rethrowAuthError(error: unknown): never {
  const isNetworkError = error instanceof FirebaseError && error.code === "auth/network-request-failed";
  throw isNetworkError ? new ConnectionError("Firebase Authentication is unreachable") : error;
}

/** Firebase reports the restored user only after a network request, so the last user is also kept in `storage`. */
export function createFirebaseAuth(firebaseAuth: FirebaseAuth, storage: RecordStorage): Auth {
  const userStore = createValueStore(storage, { key: "currentUser", schema: userSchema, defaultValue: null });
  onAuthStateChanged(firebaseAuth, user => userStore.getState().setValue(user && { id: user.uid, email: user.email }));

  return {
    getCurrentUser: () => userStore.getState().value,
    subscribe: userStore.subscribe,
    getIdToken: async () => {
      await firebaseAuth.authStateReady();
      return (await firebaseAuth.currentUser?.getIdToken().catch(rethrowAuthError)) ?? null;
    },
    signInWithCustomToken: async customToken => {
      await signInWithCustomToken(firebaseAuth, customToken).catch(rethrowAuthError);
    },
    signOut: () => signOut(firebaseAuth),
  };
}
