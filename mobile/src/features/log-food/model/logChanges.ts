import type { FoodEntry, FoodItem, MealTarget } from "@/entities/food";
import type { Services } from "@/shared/services";
import type { CollectionStore } from "@/shared/storage";

type EntryServices = Pick<Services, "clock" | "idGenerator">;

export interface LogTarget extends MealTarget {
  /** The note sent with the meal photo. */
  note?: string;
}

/** Replaces the entries in `before` with those in `after`. Exchanging the two gives the undo. */
export interface LogChange {
  before: readonly FoodEntry[];
  after: readonly FoodEntry[];
}

/** A logged entry and the item that replaces its food and amount. */
export interface EntryEdit {
  entry: FoodEntry;
  item: FoodItem;
}

export function createEntries(
  { clock, idGenerator }: EntryServices,
  items: readonly FoodItem[],
  target: LogTarget,
): FoodEntry[] {
  // Entries are sorted by `createdAt`, so consecutive values keep the order of `items`.
  const firstTimeMs = clock.getTimeMs() - (items.length - 1);
  return items.map((item, index) => ({
    ...item,
    ...target,
    id: idGenerator.createId(),
    createdAt: firstTimeMs + index,
  }));
}

/** An entry that moves to another date gets a new id, so that an id never exists on two dates. */
export function createEditedEntry(
  { idGenerator }: EntryServices,
  { entry, item }: EntryEdit,
  { date, slot }: MealTarget,
): FoodEntry {
  const id = date === entry.date ? entry.id : idGenerator.createId();
  return { ...item, id, date, slot, note: entry.note, createdAt: entry.createdAt };
}

/** Saves before it deletes, so that a failed write cannot lose an entry. */
export function applyLogChange(store: CollectionStore<FoodEntry>, { before, after }: LogChange): void {
  const deletedEntries = before.filter(entry => !after.some(({ id }) => id === entry.id));
  if (after.length > 0) store.getState().saveItems(after);
  if (deletedEntries.length > 0) store.getState().deleteItems(deletedEntries);
}
