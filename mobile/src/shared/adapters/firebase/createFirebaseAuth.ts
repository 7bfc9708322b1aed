import { FirebaseError } from "firebase/app";
import {
  type Auth as FirebaseAuth,
  type OAuthCredential,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
  type User,
} from "firebase/auth";
import * as z from "zod";

import { ConnectionError } from "../../services";
import { AccountMismatchError, type AppleAuthorization, type Auth, type AuthUser } from "../../services/auth";
import { createValueStore, type RecordStorage } from "../../storage";

const APPLE_PROVIDER_ID = "apple.com";
/** The server creates an email account one request before the phone signs in to it. */
const MAX_FIRST_SIGN_IN_DELAY_MS = 20_000;

const userSchema = z
  .object({
    id: z.string(),
    email: z.string().nullable(),
    isLinkedToApple: z.boolean(),
    isReturning: z.boolean().default(false),
  })
  .nullable();

function convertUser({ uid, email, providerData, metadata }: User, isNew: boolean): AuthUser {
  const signInDelayMs = Date.parse(metadata.lastSignInTime ?? "") - Date.parse(metadata.creationTime ?? "");
  return {
    id: uid,
    email,
    isLinkedToApple: providerData.some(({ providerId }) => providerId === APPLE_PROVIDER_ID),
    isReturning: !isNew && signInDelayMs > MAX_FIRST_SIGN_IN_DELAY_MS,
  };
}

function createAppleCredential({ idToken, rawNonce }: AppleAuthorization): OAuthCredential {
  return new OAuthProvider(APPLE_PROVIDER_ID).credential({ idToken, rawNonce });
}

export function rethrowAuthError(error: unknown): never {
  const code = error instanceof FirebaseError ? error.code : null;
  if (code === "auth/network-request-failed") throw new ConnectionError("Firebase Authentication is unreachable");
  if (code === "auth/user-mismatch") throw new AccountMismatchError("The credential is not the current user's");
  throw error;
}

/** Firebase reports the restored user only after a network request, so the last user is also kept in `storage`. */
export function createFirebaseAuth(loadFirebaseAuth: () => Promise<FirebaseAuth>, storage: RecordStorage): Auth {
  const userStore = createValueStore(storage, { key: "currentUser", schema: userSchema, defaultValue: null });
  let isObserving = false;
  let isFirstSignIn = false;

  function isKnownAsNew({ uid }: User): boolean {
    const storedUser = userStore.getState().value;
    return storedUser?.id === uid ? !storedUser.isReturning : isFirstSignIn;
  }

  function storeUser(firebaseUser: User | null): void {
    const user = firebaseUser && convertUser(firebaseUser, isKnownAsNew(firebaseUser));
    try {
      userStore.getState().setValue(user);
    } catch {
      // On a full disk the change applies to this launch, and Firebase reports it again at the next.
      userStore.setState({ value: user });
    }
  }

  async function loadObservedAuth(): Promise<FirebaseAuth> {
    const firebaseAuth = await loadFirebaseAuth();
    if (!isObserving) onAuthStateChanged(firebaseAuth, storeUser);
    isObserving = true;
    return firebaseAuth;
  }

  async function getFirebaseUser(): Promise<User | null> {
    const firebaseAuth = await loadObservedAuth();
    await firebaseAuth.authStateReady();
    return firebaseAuth.currentUser;
  }

  return {
    getCurrentUser: () => userStore.getState().value,
    subscribe: listener => {
      void loadObservedAuth();
      return userStore.subscribe(listener);
    },
    getIdToken: async () => (await getFirebaseUser())?.getIdToken().catch(rethrowAuthError) ?? null,
    signInWithCustomToken: async (customToken, options) => {
      isFirstSignIn = options?.isFirstSignIn ?? false;
      await signInWithCustomToken(await loadObservedAuth(), customToken).catch(rethrowAuthError);
    },
    signInWithApple: async authorization => {
      isFirstSignIn = false;
      await signInWithCredential(await loadObservedAuth(), createAppleCredential(authorization)).catch(
        rethrowAuthError,
      );
    },
    reauthenticateWithApple: async authorization => {
      const user = await getFirebaseUser();
      if (user === null) throw new Error("reauthenticateWithApple requires a signed-in user");
      await reauthenticateWithCredential(user, createAppleCredential(authorization)).catch(rethrowAuthError);
    },
    signOut: async () => signOut(await loadObservedAuth()),
  };
}
