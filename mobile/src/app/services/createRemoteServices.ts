import type { Auth as FirebaseAuth } from "firebase/auth";
import type { Firestore } from "firebase/firestore";

import { createCrashReporter } from "@/shared/adapters/createCrashReporter";
import { createCloudFunctions } from "@/shared/adapters/firebase/createCloudFunctions";
import { createFirebaseAuth } from "@/shared/adapters/firebase/createFirebaseAuth";
import { createPartnerDatabase } from "@/shared/adapters/firebase/createPartnerDatabase";
import { createServerClock } from "@/shared/adapters/firebase/createServerClock";
import { createSubscriptionSource } from "@/shared/adapters/firebase/createSubscriptionSource";
import { createSyncDatabase } from "@/shared/adapters/firebase/createSyncDatabase";
import { createOpenFoodFacts, type OpenFoodFactsSettings } from "@/shared/adapters/open-food-facts/createOpenFoodFacts";
import { openDeviceStorage } from "@/shared/services/openDeviceStorage";
import type { RemoteServices, RuntimeServices } from "@/shared/services/services";

interface RemoteEndpoints {
  firebaseAuth: FirebaseAuth;
  firestore: Firestore;
  functionsUrl: string;
  openFoodFactsSettings: OpenFoodFactsSettings;
}

export function createRemoteServices(
  endpoints: RemoteEndpoints,
  { clock, storageProvider }: RuntimeServices,
): RemoteServices {
  const { firebaseAuth, firestore, functionsUrl, openFoodFactsSettings } = endpoints;
  // Crash reports carry no ID token, so they cannot be linked to an account.
  const crashReporter = createCrashReporter(
    createCloudFunctions(functionsUrl, { getIdToken: async () => null }),
    storageProvider,
  );
  const auth = createFirebaseAuth(firebaseAuth, openDeviceStorage({ storageProvider, crashReporter }));
  return {
    auth,
    cloudFunctions: createCloudFunctions(functionsUrl, auth),
    openFoodFacts: createOpenFoodFacts(openFoodFactsSettings, clock),
    partnerDatabase: createPartnerDatabase(firestore),
    serverClock: createServerClock(firebaseAuth),
    subscriptionSource: createSubscriptionSource(firestore, crashReporter),
    syncDatabase: createSyncDatabase(firestore),
    crashReporter,
  };
}
