import { mapNutrients } from "@steadyplate/contracts/nutrients";

import {
  convertToPer100g,
  createFoodEntryStore,
  createFoodItem,
  createImportedFoodKey,
  createNameFoodKey,
  createOwnFoodStore,
  type Food,
  type FoodEntry,
  joinDetails,
} from "@/entities/food";
import { createWeighInStore, selectAllWeighIns } from "@/entities/weight";
import type { AccountStores } from "@/shared/account";
import { getMonthKey, toLocalInstant } from "@/shared/lib/calendarDate";
import { groupItems } from "@/shared/lib/groupItems";

import type { ParsedFoodEntry } from "./food/parseFoodCsv";
import { createLastImportStore, type LastImport } from "./lastImportStore";
import { hasLoggedFood, type ImportItems, listWeighInDates } from "./planImport";
import type { Steps } from "./steps";
import { skipValues } from "./table/readDatedValues";

const OWN_FOOD_COUNT_PER_WRITE = 200;

function createFood(entry: ParsedFoodEntry): Food {
  const { name, amount, barcode } = entry;
  return {
    foodKey: amount ? createImportedFoodKey(name) : createNameFoodKey(name),
    name,
    detail: joinDetails([entry.detail, amount?.unreadText]),
    per100g: mapNutrients(entry, total => convertToPer100g(total, amount?.grams ?? null)),
    portions: amount?.serving ? [amount.serving] : [],
    isWeightUnknown: amount?.isWeightUnknown,
    barcode,
  };
}

/** `createdAt` keeps the file's order, and lies on the entry's own date so that it suppresses no meal reminder. */
function createDayEntries(importId: string, date: string, entries: ParsedFoodEntry[]): FoodEntry[] {
  const dayStartMs = toLocalInstant(date, "00:00").getTime();
  return entries.map((entry, index) => ({
    ...createFoodItem(createFood(entry), entry.amount ?? { grams: null, serving: null }, "import"),
    id: `${importId}-${date}-${index}`,
    date,
    slot: entry.slot,
    note: entry.note,
    createdAt: dayStartMs + index,
  }));
}

/** Returns the latest entry of each food that is not yet an own food, by food key. */
function selectNewOwnFoods({ getStore }: AccountStores, entries: ParsedFoodEntry[]): Map<string, ParsedFoodEntry> {
  const entriesByFoodKey = new Map<string, ParsedFoodEntry>();
  for (const entry of entries) {
    const foodKey = createImportedFoodKey(entry.name);
    if (entry.amount && entry.date >= (entriesByFoodKey.get(foodKey)?.date ?? "")) entriesByFoodKey.set(foodKey, entry);
  }
  for (const foodKey of getStore(createOwnFoodStore).getState().listPartitionNames()) entriesByFoodKey.delete(foodKey);
  return entriesByFoodKey;
}

function splitOwnFoods<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / OWN_FOOD_COUNT_PER_WRITE) }, (_, index) =>
    items.slice(index * OWN_FOOD_COUNT_PER_WRITE, (index + 1) * OWN_FOOD_COUNT_PER_WRITE),
  );
}

function splitByMonth<Item extends { date: string }>(items: Item[]): Item[][] {
  return [...groupItems(items, ({ date }) => getMonthKey(date)).values()];
}

function* runWrites(writes: (() => void)[]): Steps<void> {
  for (const [index, write] of writes.entries()) {
    yield index / writes.length;
    write();
  }
}

/**
 * Saves `plan` in batches of whole days, so that importing the file again completes an interrupted import. Each batch
 * is added to `result`, which therefore is true after a failure too. Dates are checked again, because sync or the health
 * store can fill one while the preview is open.
 */
export function saveImport(
  stores: AccountStores,
  identity: { id: string; createdAt: number; fileName: string },
  plan: ImportItems,
  result: ImportItems,
): Steps<void> {
  const { getStore } = stores;
  const { id, fileName } = identity;
  const ownFoodEntries = selectNewOwnFoods(stores, plan.entries);
  const { value: previousImport, setValue: setLastImport } = getStore(createLastImportStore).getState();
  const resumedImport = previousImport?.fileName === fileName && !previousImport.isComplete ? previousImport : null;
  const { createdAt } = resumedImport ?? identity;

  function saveLastImport({ isComplete }: Pick<LastImport, "isComplete">): void {
    const { attemptIds = [], foodDates = [], ownFoodKeys = [] } = resumedImport ?? {};
    setLastImport({
      attemptIds: [...attemptIds, id],
      createdAt,
      fileName,
      foodDates: [...new Set([...foodDates, ...plan.entries.map(({ date }) => date)])],
      ownFoodKeys: [...new Set([...ownFoodKeys, ...ownFoodEntries.keys()])],
      isComplete,
    });
  }

  function saveWeighIns(): void {
    const storedDates = listWeighInDates(stores);
    const newWeighIns = plan.weighIns.filter(({ date }) => !storedDates.has(date));
    getStore(createWeighInStore)
      .getState()
      .saveItems(newWeighIns.map(({ date, weightKg }) => ({ date, weightKg, source: "import", createdAt })));
    result.weighIns = newWeighIns;
    result.skippedRows.push(
      ...skipValues(
        plan.weighIns.filter(({ date }) => storedDates.has(date)),
        "existingDate",
      ),
    );
  }

  function saveEntries(entries: ParsedFoodEntry[]): void {
    const newDays = new Map(
      [...groupItems(entries, ({ date }) => date)].filter(([date]) => !hasLoggedFood(stores, date)),
    );
    getStore(createFoodEntryStore)
      .getState()
      .saveItems([...newDays].flatMap(([date, dayEntries]) => createDayEntries(id, date, dayEntries)));
    for (const entry of entries) {
      if (newDays.has(entry.date)) result.entries.push(entry);
      else result.skippedRows.push(...skipValues([entry], "existingDay"));
    }
  }

  const ownFoods = getStore(createOwnFoodStore).getState();
  return runWrites([
    () => saveLastImport({ isComplete: false }),
    saveWeighIns,
    ...splitOwnFoods([...ownFoodEntries.values()]).map(entries => () => ownFoods.saveItems(entries.map(createFood))),
    ...splitByMonth(plan.entries).map(entries => () => saveEntries(entries)),
    () => saveLastImport({ isComplete: true }),
  ]);
}

/** Deletes what `lastImport` added. A weigh-in corrected since, or an entry moved to a new date, stays. */
export function undoImport(
  { getStore }: AccountStores,
  { attemptIds, createdAt, foodDates, ownFoodKeys }: LastImport,
): Steps<void> {
  const weighIns = getStore(createWeighInStore).getState();
  const log = getStore(createFoodEntryStore).getState();
  const ownFoods = getStore(createOwnFoodStore).getState();
  const listImportedEntries = ({ date }: { date: string }): FoodEntry[] =>
    log.peekPartition(date).filter(entry => attemptIds.some(id => entry.id.startsWith(`${id}-`)));

  return runWrites([
    () =>
      weighIns.changeItems({
        savedItems: [],
        deletedItems: selectAllWeighIns(weighIns).filter(
          weighIn => weighIn.source === "import" && weighIn.createdAt === createdAt,
        ),
        isRevert: true,
      }),
    ...splitByMonth(foodDates.map(date => ({ date }))).map(
      days => () => log.deleteItems(days.flatMap(listImportedEntries)),
    ),
    ...splitOwnFoods(ownFoodKeys).map(foodKeys => () => ownFoods.deleteItems(foodKeys.flatMap(ownFoods.peekPartition))),
    () => getStore(createLastImportStore).getState().setValue(null),
  ]);
}
