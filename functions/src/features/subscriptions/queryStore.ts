import type { Store } from "@steadyplate/contracts/subscription";
import { HttpsError } from "firebase-functions/https";
import * as z from "zod";

import { describeError } from "../../shared/createCallable";
import { createSubscriptionError } from "./createSubscriptionError";
import type { PurchaseVerifier, StorePurchase, SubscriptionServices } from "./services";

/** The HTTP status is `status` on an axios error and `httpStatusCode` on an error of Apple's library. */
const httpErrorSchema = z.object({ status: z.number().optional(), httpStatusCode: z.number().optional() }).catch({});

/** Runs `sendQuery` with the verifier of `store`, and converts an unexpected failure to `storeUnavailable`. */
export async function queryStore(
  services: SubscriptionServices,
  store: Store,
  sendQuery: (verifier: PurchaseVerifier) => Promise<StorePurchase>,
): Promise<StorePurchase> {
  const verifier = services.getPurchaseVerifier(store);
  if (verifier === null) {
    throw createSubscriptionError("storeNotConfigured", `This deployment has no settings for store ${store}`);
  }
  try {
    return await sendQuery(verifier);
  } catch (error) {
    if (error instanceof HttpsError) throw error;
    services.logger.logError("Store query failed", { store, ...httpErrorSchema.parse(error), ...describeError(error) });
    throw createSubscriptionError("storeUnavailable", `Query to store ${store} failed`);
  }
}
