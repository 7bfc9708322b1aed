import { createStore, type StoreApi } from "zustand/vanilla";

import type { FoodItem } from "@/entities/food";

/** The destination of a packaged food. */
export interface ScanRequest {
  /** The item to replace, whose grams the packaged food takes. */
  swappedItem?: FoodItem;
  /** Returns whether the item was accepted. */
  onAdd: (item: FoodItem) => boolean;
}

/** Holds the request of the search sheet that opened the scanner. It is not persisted. */
export function createScanRequestStore(): StoreApi<{ request: ScanRequest | null }> {
  return createStore<{ request: ScanRequest | null }>(() => ({ request: null }));
}
