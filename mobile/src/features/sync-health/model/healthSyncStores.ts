import * as z from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { getYearKey } from "@/entities/weight";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import {
  type CollectionStore,
  createCollectionStore,
  createValueStore,
  type RecordStorage,
  type ValueStore,
} from "@/shared/storage";

/** Sync runs with "on" only. The last three values are the reasons for which it turned itself off. */
const syncSettingSchema = z.enum(["on", "off", "denied", "unavailable", "updateRequired"]);
export type SyncSetting = z.infer<typeof syncSettingSchema>;

export type SyncResult = "synced" | "noOtherSamples" | "failed";

export function createSyncSettingStore(storage: RecordStorage): ValueStore<SyncSetting> {
  return createValueStore(storage, { key: "healthSyncSetting", schema: syncSettingSchema, defaultValue: "off" });
}

/** The dates whose save or deletion has not reached the health store, in ascending order. */
export function createPendingDateStore(storage: RecordStorage): ValueStore<CalendarDate[]> {
  return createValueStore(storage, { key: "healthPendingDates", schema: z.array(z.string()), defaultValue: [] });
}

/** The dates whose weigh-in was ever deleted, except by a revert. They are recorded while sync is off too. */
export function createDeletedDateStore(storage: RecordStorage): CollectionStore<CalendarDate> {
  return createCollectionStore(storage, {
    name: "healthDeletedDates",
    itemSchema: z.string(),
    getPartitionName: getYearKey,
    getItemKey: date => date,
  });
}

/** Holds the result of the last run. It is not persisted. */
export function createSyncResultStore(): StoreApi<{ result: SyncResult | null }> {
  return createStore<{ result: SyncResult | null }>(() => ({ result: null }));
}
