import { initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";

import { createRemoteServices, type FirebaseClients } from "@/app/services/createRemoteServices";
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

function connectToEmulators(persistence: Persistence): FirebaseClients {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: "demo" });
  const firebaseAuth = initializeAuth(app, { persistence });
  connectAuthEmulator(firebaseAuth, `http://${DEV_HOST}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, DEV_HOST, EMULATOR_PORTS.firestore);
  return { firebaseAuth, firestore };
}

export function createDevServices(): Services {
  const platform = loadPlatform();
  const runtimeServices = createRuntimeServices();
  const functionsUrl = `http://${DEV_HOST}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/us-central1`;

  const services = {
    operator: { name: "Development build", contactEmail: "developer@example.com" },
    ...runtimeServices,
    ...platform.createDeviceServices(),
    ...createRemoteServices(
      {
        initializeFirebase: () => connectToEmulators(platform.createAuthPersistence(runtimeServices.storageProvider)),
        functionsUrl,
        openFoodFactsSettings: readOpenFoodFactsSettings(),
      },
      runtimeServices,
    ),
  };
  return { ...services, appleSignIn: createDevAppleSignIn(services), billing: createDevBilling(services) };
}
