import { en } from "./en";
import { t } from "./translate";

function hasLabel(storeName: string): storeName is keyof typeof en.storage.storeLabels {
  return storeName in en.storage.storeLabels;
}

/** Returns the user-facing label of a store, or null for an internal store. */
export function findStoreLabel(storeName: string): string | null {
  return hasLabel(storeName) ? t(`storage.storeLabels.${storeName}`) : null;
}
