import { createStore, type StoreApi, useStore } from "zustand";

import { useAccountStores } from "@/shared/account";

export const INSIGHTS_RANGES = ["2w", "30d", "90d", "1y"] as const;
export type InsightsRange = (typeof INSIGHTS_RANGES)[number];
export const RANGE_DAY_COUNTS: Record<InsightsRange, number> = { "2w": 14, "30d": 30, "90d": 90, "1y": 365 };

function createRangeStore(): StoreApi<InsightsRange> {
  return createStore<InsightsRange>(() => "2w");
}

/** The range is in a store because opening a day unmounts the screen. It is not persisted. */
export function useInsightsRange(): [InsightsRange, (range: InsightsRange) => void] {
  const store = useAccountStores().getStore(createRangeStore);
  return [useStore(store), range => store.setState(range)];
}
