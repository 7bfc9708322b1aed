import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import * as z from "zod";

import type { CalendarDate } from "@/shared/lib/calendarDate";
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from "@/shared/lib/units";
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
    mergeRules: {
      fieldGroups: [["weightKg", "source", "createdAt"]],
      isAppFilled: ({ source }) => source === "health",
    },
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

/** Returns the last two stored years, oldest first, which is enough history for the current status. */
export const selectRecentWeighIns = memoizeSelector((state: CollectionState<WeighIn>): WeighIn[] =>
  state.listPartitionNames().slice(-2).flatMap(state.getPartition),
);
