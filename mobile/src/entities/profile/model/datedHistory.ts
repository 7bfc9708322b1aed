import type { ZodType } from "zod";

import type { CalendarDate } from "@/shared/lib/calendarDate";
import {
  type CollectionState,
  type CollectionStore,
  createCollectionStore,
  type RecordStorage,
} from "@/shared/storage";

interface DatedItem {
  startDate: CalendarDate;
}

const PARTITION_NAME = "all";

/** Creates a store of items that each apply from `startDate` until the next item starts. */
export function createHistoryStore<Item extends DatedItem>(
  storage: RecordStorage,
  name: string,
  itemSchema: ZodType<Item>,
): CollectionStore<Item> {
  return createCollectionStore(storage, {
    name,
    itemSchema,
    getPartitionName: () => PARTITION_NAME,
    getItemKey: item => item.startDate,
  });
}

/** Returns all plans or all targets, oldest first. */
export function selectHistory<Item>(state: CollectionState<Item>): readonly Item[] {
  return state.getPartition(PARTITION_NAME);
}

/** Returns the plan or targets that apply on `date`. A date before the first item gets the first item. */
export function getEffectiveItem<Item extends DatedItem>(history: readonly Item[], date: CalendarDate): Item {
  const item = history.findLast(({ startDate }) => startDate <= date) ?? history[0];
  if (item === undefined) throw new Error("history is empty: onboarding has not been completed");
  return item;
}
