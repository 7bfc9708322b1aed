/**
 * Loads Firebase's React Native build, the only one that has `getReactNativePersistence`.
 * @jest-environment-options {"customExportConditions": ["react-native", "browser"]}
 */
import { randomUUID } from "node:crypto";

import { deleteApp, getApps, initializeApp } from "firebase/app";
import { connectAuthEmulator, deleteUser, initializeAuth } from "firebase/auth";

import { createMemoryStorageProvider } from "../../../../../test/fakes/createMemoryStorageProvider";
import { ConnectionError } from "../../../services";
import { AccountMismatchError } from "../../../services/auth";
import { createRecordStorage } from "../../../storage";
import { createAuthPersistence } from "../createAuthPersistence";
import { createFirebaseAuth } from "../createFirebaseAuth";

function deleteApps() {
  return Promise.all(getApps().map(deleteApp));
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});
afterAll(deleteApps);

/** Passing the `storageProvider` of an earlier launch restarts that phone. */
async function startApp(storageProvider = createMemoryStorageProvider()) {
  await deleteApps();
  const app = initializeApp({ projectId: process.env.GCLOUD_PROJECT, apiKey: "demo" });
  const firebaseAuth = initializeAuth(app, { persistence: createAuthPersistence(storageProvider) });
  connectAuthEmulator(firebaseAuth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, { disableWarnings: true });
  const auth = createFirebaseAuth(
    async () => firebaseAuth,
    createRecordStorage(storageProvider.openStorage("device"), jest.fn()),
  );
  return { auth, firebaseAuth, storageProvider };
}

async function startSignedInApp(userId = randomUUID()) {
  const app = await startApp();
  // The Auth emulator accepts unsigned JSON as a custom token or an ID token.
  await app.auth.signInWithCustomToken(JSON.stringify({ uid: userId }));
  return { ...app, userId };
}

function createAppleAuthorization(appleUserId = randomUUID()) {
  const claims = { sub: appleUserId, email: `${appleUserId}@example.com`, email_verified: true };
  return { idToken: JSON.stringify(claims), rawNonce: "raw-nonce", authorizationCode: appleUserId };
}

function disconnectNetwork() {
  // Firebase leaves its timeout running after a failed request, which would keep the test process alive.
  jest.useFakeTimers();
  jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Network request failed"));
}

test("a first sign-in is not a return", async () => {
  const { auth } = await startSignedInApp();
  expect(auth.getCurrentUser().isReturning).toBe(false);
});

describe("a sign-in to an account that was created a minute ago", () => {
  async function signInToOlderAccount(options?) {
    const userId = randomUUID();
    const { FIREBASE_AUTH_EMULATOR_HOST: host, GCLOUD_PROJECT: projectId } = process.env;
    await fetch(`http://${host}/identitytoolkit.googleapis.com/v1/projects/${projectId}/accounts:batchCreate`, {
      method: "POST",
      headers: { Authorization: "Bearer owner", "Content-Type": "application/json" },
      body: JSON.stringify({ users: [{ localId: userId, createdAt: String(Date.now() - 60_000) }] }),
    });
    const app = await startApp();
    await app.auth.signInWithCustomToken(JSON.stringify({ uid: userId }), options);
    return app;
  }

  test("is a return", async () => {
    const { auth } = await signInToOlderAccount();
    expect(auth.getCurrentUser().isReturning).toBe(true);
  });

  test("is not a return with isFirstSignIn, also after a restart", async () => {
    const { storageProvider } = await signInToOlderAccount({ isFirstSignIn: true });
    const { auth } = await startApp(storageProvider);
    await auth.getIdToken();
    expect(auth.getCurrentUser().isReturning).toBe(false);
  });
});

describe("after a restart", () => {
  test("the user is known before Firebase has answered", async () => {
    const { storageProvider, userId } = await startSignedInApp();
    const { auth, firebaseAuth } = await startApp(storageProvider);
    expect([firebaseAuth.currentUser, auth.getCurrentUser().id]).toEqual([null, userId]);
    await firebaseAuth.authStateReady();
  });

  test("offline, the user stays signed in and has an ID token", async () => {
    const { storageProvider, userId } = await startSignedInApp();
    disconnectNetwork();
    const { auth } = await startApp(storageProvider);
    expect(await auth.getIdToken()).toEqual(expect.any(String));
    expect(auth.getCurrentUser().id).toBe(userId);
    expect(fetch).toHaveBeenCalled();
  });

  test("offline with an expired ID token, the user stays signed in", async () => {
    const { storageProvider, userId } = await startSignedInApp();
    disconnectNetwork();
    jest.setSystemTime(Date.now() + 86_400_000);
    const { auth } = await startApp(storageProvider);
    await expect(auth.getIdToken()).rejects.toThrow(ConnectionError);
    expect(auth.getCurrentUser().id).toBe(userId);
  });

  test("a user who signed out offline stays signed out", async () => {
    const firstLaunch = await startSignedInApp();
    disconnectNetwork();
    await firstLaunch.auth.signOut();
    const { auth } = await startApp(firstLaunch.storageProvider);
    expect([auth.getCurrentUser(), await auth.getIdToken()]).toEqual([null, null]);
  });

  test("a user who was deleted on another phone is signed out", async () => {
    const { storageProvider, userId } = await startSignedInApp();
    await deleteUser((await startSignedInApp(userId)).firebaseAuth.currentUser);
    const { auth } = await startApp(storageProvider);
    await new Promise(auth.subscribe);
    expect(auth.getCurrentUser()).toBeNull();
  });
});

describe("on a full disk", () => {
  function fillDisk(storageProvider) {
    for (const storageId of ["device", "firebase-auth"]) {
      storageProvider.openStorage(storageId).set = () => {
        throw new Error("ENOSPC");
      };
    }
  }

  test("a restarted phone has its user and an ID token", async () => {
    const { storageProvider, userId } = await startSignedInApp();
    fillDisk(storageProvider);
    const { auth } = await startApp(storageProvider);
    expect([await auth.getIdToken(), auth.getCurrentUser().id]).toEqual([expect.any(String), userId]);
  });

  test("signing out takes effect", async () => {
    const { auth, storageProvider } = await startSignedInApp();
    fillDisk(storageProvider);
    await auth.signOut();
    expect(auth.getCurrentUser()).toBeNull();
  });
});

test("signing in offline rejects with ConnectionError", async () => {
  const { auth } = await startApp();
  disconnectNetwork();
  await expect(auth.signInWithCustomToken("token")).rejects.toThrow(ConnectionError);
});

describe("Apple", () => {
  test("signing in gives a user who is linked to Apple", async () => {
    const { auth } = await startApp();
    const appleUserId = randomUUID();
    await auth.signInWithApple(createAppleAuthorization(appleUserId));
    expect(auth.getCurrentUser()).toMatchObject({ email: `${appleUserId}@example.com`, isLinkedToApple: true });
  });

  test("Firebase receives the raw nonce", async () => {
    const { auth } = await startApp();
    const fetchSpy = jest.spyOn(globalThis, "fetch");
    await auth.signInWithApple(createAppleAuthorization());
    expect(fetchSpy.mock.calls[0][1].body).toContain("nonce=raw-nonce");
  });

  test("the same Apple account can reauthenticate", async () => {
    const { auth } = await startApp();
    const authorization = createAppleAuthorization();
    await auth.signInWithApple(authorization);
    await expect(auth.reauthenticateWithApple(authorization)).resolves.toBeUndefined();
  });

  test("another Apple account cannot reauthenticate, and the user stays signed in", async () => {
    const { auth } = await startApp();
    const otherAuthorization = createAppleAuthorization();
    await auth.signInWithApple(otherAuthorization);
    await auth.signInWithApple(createAppleAuthorization());
    const expectedUser = auth.getCurrentUser();
    await expect(auth.reauthenticateWithApple(otherAuthorization)).rejects.toThrow(AccountMismatchError);
    expect(auth.getCurrentUser()).toEqual(expectedUser);
  });
});
