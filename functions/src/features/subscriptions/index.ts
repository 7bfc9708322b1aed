export { createSubscriptionError } from "./createSubscriptionError";
export { createSubscriptionFunctions } from "./createSubscriptionFunctions";
export { deleteSubscriptionData } from "./purchaseStore";
export { createSubscriptionAdapters, readStoreSettings } from "./releaseAdapters";
export type { PurchaseVerifier, StorePurchase, SubscriptionAdapters, SubscriptionServices } from "./services";
