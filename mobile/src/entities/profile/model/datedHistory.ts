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
const EMPTY_HISTORY_MESSAGE = "history is empty: onboarding has not been completed";

/** Creates a store of items that each apply from `startDate` until the next item starts. */
export function createHistoryStore<Item extends DatedItem>(
  storage: RecordStorage,
  definition: Omit<CollectionState<Item>["definition"], "getPartitionName" | "getItemKey">,
): CollectionStore<Item> {
  return createCollectionStore(storage, {
    ...definition,
    getPartitionName: () => PARTITION_NAME,
    getItemKey: item => item.startDate,
    // The figures of a plan or of targets are calculated from each other.
    mergeRules: { canMergeFields: () => false },
  });
}

/** Returns all plans or all targets, oldest first. */
export function selectHistory<Item>(state: CollectionState<Item>): readonly Item[] {
  return state.getPartition(PARTITION_NAME);
}

/** Returns the plan or targets that apply on `date`. A date before the first item gets the first item. */
export function getEffectiveItem<Item extends DatedItem>(history: readonly Item[], date: CalendarDate): Item {
  const item = history.findLast(({ startDate }) => startDate <= date) ?? history[0];
  if (item === undefined) throw new Error(EMPTY_HISTORY_MESSAGE);
  return item;
}

/** Returns the plan or targets saved last. They apply even when a change of time zone puts today before `startDate`. */
export function getLatestItem<Item>(history: readonly Item[]): Item {
  const item = history.at(-1);
  if (item === undefined) throw new Error(EMPTY_HISTORY_MESSAGE);
  return item;
}

/** Saves `item` and deletes the items with a later `startDate`, which were saved in a time zone further east. */
export function saveLatestItem<Item extends DatedItem>(store: CollectionStore<Item>, item: NoInfer<Item>): void {
  const laterItems = selectHistory(store.getState()).filter(({ startDate }) => startDate > item.startDate);
  store.getState().changeItems({ savedItems: [item], deletedItems: laterItems });
}
