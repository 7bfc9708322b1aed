import { initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";

import { createRemoteServices } from "@/app/services/createRemoteServices";
import { createRuntimeServices } from "@/app/services/createRuntimeServices";
import type { Services } from "@/shared/services";

import { createDevAppleSignIn } from "./apple/createDevAppleSignIn";
import { createDevBilling } from "./billing/createDevBilling";
import { DEV_HOST } from "./devHost";
import { loadPlatform } from "./loadPlatform";
import { readOpenFoodFactsSettings } from "./open-food-facts/readOpenFoodFactsSettings";

const PROJECT_ID = "demo-steadyplate";
/** As configured in firebase.dev.json. */
const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

export function createDevServices(): Services {
  const platform = loadPlatform();
  const runtimeServices = createRuntimeServices();

  const app = initializeApp({ projectId: PROJECT_ID, apiKey: "demo" });
  const firebaseAuth = initializeAuth(app, {
    persistence: platform.createAuthPersistence(runtimeServices.storageProvider),
  });
  connectAuthEmulator(firebaseAuth, `http://${DEV_HOST}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, DEV_HOST, EMULATOR_PORTS.firestore);
  const functionsUrl = `http://${DEV_HOST}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/us-central1`;

  const services = {
    operator: { name: "Development build", contactEmail: "developer@example.com" },
    ...runtimeServices,
    ...platform.createDeviceServices(),
    ...createRemoteServices(
      { firebaseAuth, firestore, functionsUrl, openFoodFactsSettings: readOpenFoodFactsSettings() },
      runtimeServices,
    ),
  };
  return { ...services, appleSignIn: createDevAppleSignIn(services), billing: createDevBilling(services) };
}
