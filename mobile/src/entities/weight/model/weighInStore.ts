import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import * as z from "zod";

import type { CalendarDate } from "@/shared/lib/calendarDate";
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from "@/shared/lib/weightUnits";
import {
  type CollectionState,
  type CollectionStore,
  createCollectionStore,
  listAllItems,
  memoizeSelector,
  type RecordStorage,
} from "@/shared/storage";

const weighInSchema = z.object({
  /** Unique for an account, so it also serves as the id. */
  date: calendarDateSchema,
  weightKg: z.number().min(MIN_WEIGHT_KG).max(MAX_WEIGHT_KG),
  source: z.enum(["manual", "health", "import"]),
  /** Epoch milliseconds. */
  createdAt: z.number(),
});
export type WeighIn = z.infer<typeof weighInSchema>;

/** Returns the name of the partition that holds `date`. */
export function getYearKey(date: CalendarDate): string {
  return date.slice(0, 4);
}

export function createWeighInStore(storage: RecordStorage): CollectionStore<WeighIn> {
  return createCollectionStore(storage, {
    name: "weighIns",
    itemSchema: weighInSchema,
    getPartitionName: weighIn => getYearKey(weighIn.date),
    getItemKey: weighIn => weighIn.date,
  });
}

export function selectWeighIn(state: CollectionState<WeighIn>, date: CalendarDate): WeighIn | null {
  return state.getPartition(getYearKey(date)).find(weighIn => weighIn.date === date) ?? null;
}

export function selectHasWeighIn(state: CollectionState<WeighIn>, date: CalendarDate): boolean {
  return selectWeighIn(state, date) !== null;
}

/** Returns the weigh-ins from `startDate` to `endDate` inclusive, oldest first. It reads only those years. */
export function listWeighInsBetween(
  state: CollectionState<WeighIn>,
  startDate: CalendarDate,
  endDate: CalendarDate,
): WeighIn[] {
  return state
    .listPartitionNames()
    .filter(year => year >= getYearKey(startDate) && year <= getYearKey(endDate))
    .flatMap(state.getPartition)
    .filter(({ date }) => date >= startDate && date <= endDate);
}

/** Returns the whole history, oldest first. */
export const selectAllWeighIns = memoizeSelector(listAllItems<WeighIn>);

/**
 * Returns enough history for the current status and streak without reading every year, oldest first:
 * the last two stored years, and earlier ones for as long as a year has no missed day.
 */
export const selectRecentWeighIns = memoizeSelector((state: CollectionState<WeighIn>): WeighIn[] => {
  const years = state.listPartitionNames();
  const firstIndex = years.slice(0, -1).findLastIndex(year => state.getPartition(year).length < 365);
  return years.slice(Math.max(firstIndex, 0)).flatMap(state.getPartition);
});
