import type { Auth as FirebaseAuth } from "firebase/auth";

import type { ServerClock } from "../../services/serverClock";
import { rethrowAuthError } from "./createFirebaseAuth";

/** Reads the issue time of a new ID token, because Firestore reveals its time only through a billed write. */
export function createServerClock(loadFirebaseAuth: () => Promise<FirebaseAuth>): ServerClock {
  return {
    fetchTimeMs: async () => {
      const firebaseAuth = await loadFirebaseAuth();
      await firebaseAuth.authStateReady();
      if (firebaseAuth.currentUser === null) throw new Error("fetchTimeMs requires a signed-in user");
      const { issuedAtTime } = await firebaseAuth.currentUser.getIdTokenResult(true).catch(rethrowAuthError);
      return Date.parse(issuedAtTime);
    },
  };
}
