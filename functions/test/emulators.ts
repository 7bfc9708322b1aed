import { randomUUID } from "node:crypto";

import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
  throw new Error("FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST are unset: run npm run test:emulators");
}

const app = initializeApp({ projectId: process.env.GCLOUD_PROJECT });
export const auth = getAuth(app);
export const firestore = getFirestore(app);

afterAll(() => deleteApp(app));

/** Core services over the emulators, with a settable clock and a recording logger. */
export function createTestCoreServices(startTimeMs = Date.now()) {
  let timeMs = startTimeMs;
  const clock = { getTimeMs: () => timeMs, advanceTime: durationMs => void (timeMs += durationMs) };
  return { auth, firestore, clock, logger: { logError: jest.fn() } };
}

/** Test files share one database, so each test uses ids of its own instead of clearing it. */
export function createUserId() {
  return randomUUID().replaceAll("-", "").slice(0, 28);
}

/** Runs a callable function in this process as `userId`, or signed out when it is null. */
export function runCallable(callable, userId, data, tokenClaims = {}) {
  const callerAuth = userId === null ? undefined : { uid: userId, token: tokenClaims };
  return callable.run({ data, auth: callerAuth, rawRequest: { headers: {} } });
}

/** Runs a public callable function in this process, with the header that Google's front end would set for `ipAddress`. */
export function runPublicCallable(callable, data, ipAddress = "203.0.113.1") {
  return callable.run({ data, rawRequest: { headers: { "x-forwarded-for": ipAddress } } });
}
