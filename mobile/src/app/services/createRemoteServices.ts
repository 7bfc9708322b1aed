import type { Auth as FirebaseAuth } from "firebase/auth";
import type { Firestore } from "firebase/firestore";

import { createCrashReporter } from "@/shared/adapters/createCrashReporter";
import { createCloudFunctions } from "@/shared/adapters/firebase/createCloudFunctions";
import { createFirebaseAuth } from "@/shared/adapters/firebase/createFirebaseAuth";
import { createFirestoreServices } from "@/shared/adapters/firebase/createFirestoreServices";
import { createServerClock } from "@/shared/adapters/firebase/createServerClock";
import { createOpenFoodFacts, type OpenFoodFactsSettings } from "@/shared/adapters/open-food-facts/createOpenFoodFacts";
import { createDeferredLoader } from "@/shared/lib/createDeferredLoader";
import { openDeviceStorage } from "@/shared/services/openDeviceStorage";
import type { RemoteServices, RuntimeServices } from "@/shared/services/services";

export interface FirebaseClients {
  firebaseAuth: FirebaseAuth;
  firestore: Firestore;
}

interface RemoteEndpoints {
  /** Evaluates Firebase's SDKs, so it is called once, after the first frame. */
  initializeFirebase: () => FirebaseClients;
  functionsUrl: string;
  openFoodFactsSettings: OpenFoodFactsSettings;
}

export function createRemoteServices(
  endpoints: RemoteEndpoints,
  { clock, storageProvider }: RuntimeServices,
): RemoteServices {
  const { initializeFirebase, functionsUrl, openFoodFactsSettings } = endpoints;
  const loadFirebase = createDeferredLoader(initializeFirebase);
  const loadFirebaseAuth = async (): Promise<FirebaseAuth> => (await loadFirebase()).firebaseAuth;
  const loadFirestore = async (): Promise<Firestore> => (await loadFirebase()).firestore;
  // Crash reports carry no ID token, so they cannot be linked to an account.
  const crashReporter = createCrashReporter(
    createCloudFunctions(functionsUrl, { getIdToken: async () => null }),
    storageProvider,
  );
  const auth = createFirebaseAuth(loadFirebaseAuth, openDeviceStorage({ storageProvider, crashReporter }));
  return {
    auth,
    cloudFunctions: createCloudFunctions(functionsUrl, auth),
    openFoodFacts: createOpenFoodFacts(openFoodFactsSettings, clock),
    serverClock: createServerClock(loadFirebaseAuth),
    ...createFirestoreServices(loadFirestore, crashReporter),
    crashReporter,
  };
}
