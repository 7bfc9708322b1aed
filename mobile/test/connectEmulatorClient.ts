import { randomUUID } from "node:crypto";

import { deleteApp, initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";

import { createCloudFunctions } from "@/shared/adapters/firebase/createCloudFunctions";
import { createFirebaseAuth } from "@/shared/adapters/firebase/createFirebaseAuth";
import { createServerClock } from "@/shared/adapters/firebase/createServerClock";
import { createRecordStorage } from "@/shared/storage";

import { createTestServices } from "./createTestServices";

const apps = [];
afterAll(() => Promise.all(apps.map(deleteApp)));

/** Returns test services with the real `auth`, `cloudFunctions` and `serverClock`, signed in on the emulators. */
export async function connectEmulatorClient({
  userId = randomUUID().replaceAll("-", ""),
  time = new Date().toISOString(),
} = {}) {
  const projectId = process.env.GCLOUD_PROJECT;
  const emulators = await (await fetch(`http://${process.env.FIREBASE_EMULATOR_HUB}/emulators`)).json();
  const app = initializeApp({ projectId, apiKey: "demo" }, randomUUID());
  apps.push(app);

  const firebaseAuth = initializeAuth(app);
  connectAuthEmulator(firebaseAuth, `http://127.0.0.1:${emulators.auth.port}`, { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, "127.0.0.1", emulators.firestore.port);

  const services = createTestServices({ time });
  const deviceStorage = createRecordStorage(
    services.storageProvider.openStorage("device"),
    services.crashReporter.reportError,
  );
  const auth = createFirebaseAuth(async () => firebaseAuth, deviceStorage);
  // The Auth emulator accepts unsigned JSON as a custom token.
  await auth.signInWithCustomToken(JSON.stringify({ uid: userId }));
  const cloudFunctions = createCloudFunctions(
    `http://127.0.0.1:${emulators.functions?.port}/${projectId}/us-central1`,
    auth,
  );
  return {
    services: { ...services, auth, cloudFunctions, serverClock: createServerClock(async () => firebaseAuth) },
    firestore,
    userId,
  };
}
