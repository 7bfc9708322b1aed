import { subscriptionDocumentSchema } from "@steadyplate/contracts/subscription";
import { doc, type Firestore, onSnapshot } from "firebase/firestore";

import type { SubscriptionSource } from "../../services/subscriptionSource";
import type { CrashReporter } from "../../services/system";

export function createSubscriptionSource(firestore: Firestore, crashReporter: CrashReporter): SubscriptionSource {
  return {
    subscribe: (userId, listener) =>
      onSnapshot(
        doc(firestore, "subscriptions", userId),
        // Without this option, the server's confirmation of a cached snapshot raises no event.
        { includeMetadataChanges: true },
        snapshot => {
          // Offline, the empty cache reports the document as missing.
          if (snapshot.metadata.fromCache) return;
          try {
            listener(subscriptionDocumentSchema.nullable().parse(snapshot.data() ?? null));
          } catch (error) {
            crashReporter.reportError(error);
          }
        },
        error => {
          // Signing out revokes access before the listener is removed.
          if (error.code !== "permission-denied") crashReporter.reportError(error);
        },
      ),
  };
}
