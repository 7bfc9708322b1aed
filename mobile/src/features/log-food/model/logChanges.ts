import {
  addCatalogDetails,
  copyLoggedItem,
  type FoodEntry,
  type FoodItem,
  type MealSlot,
  type MealTarget,
} from "@/entities/food";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { groupItems } from "@/shared/lib/groupItems";
import type { Services } from "@/shared/services";
import type { CollectionStore } from "@/shared/storage";

type EntryServices = Pick<Services, "clock" | "foodCatalog" | "idGenerator">;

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
  { clock, foodCatalog, idGenerator }: EntryServices,
  items: readonly FoodItem[],
  target: LogTarget,
): FoodEntry[] {
  // Entries are sorted by `createdAt`, so consecutive values keep the order of `items`.
  const firstTimeMs = clock.getTimeMs() - (items.length - 1);
  return items.map((item, index) => ({
    ...addCatalogDetails(foodCatalog, item),
    ...target,
    id: idGenerator.createId(),
    createdAt: firstTimeMs + index,
  }));
}

/** Returns new entries on `date`, in `slot` or else each in the slot of its original. */
export function copyEntries(
  services: EntryServices,
  entries: readonly FoodEntry[],
  date: CalendarDate,
  slot?: MealSlot,
): FoodEntry[] {
  return [...groupItems(entries, entry => slot ?? entry.slot)].flatMap(([targetSlot, slotEntries]) =>
    createEntries(services, slotEntries.map(copyLoggedItem), { date, slot: targetSlot }),
  );
}

/** An entry keeps its id on another date, so that sync can merge a move with another phone's edit. */
export function createEditedEntry({ entry, item }: EntryEdit, { date, slot }: MealTarget): FoodEntry {
  return { ...item, id: entry.id, date, slot, note: entry.note, createdAt: entry.createdAt };
}

export function applyLogChange(store: CollectionStore<FoodEntry>, { before, after }: LogChange): void {
  const deletedItems = before.filter(entry => !after.some(({ id, date }) => id === entry.id && date === entry.date));
  store.getState().changeItems({ savedItems: after, deletedItems });
}
