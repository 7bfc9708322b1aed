import { MACRO_KEYS, NUTRIENT_KEYS } from "@steadyplate/contracts/nutrients";
import * as z from "zod";

import { addDays, type CalendarDate, listDates, listMonthKeys } from "@/shared/lib/calendarDate";
import type { CollectionState, RecordStorage } from "@/shared/storage";

import type { FoodEntry } from "./foodSchemas";
import { convertToTotal, sumShownNutrients } from "./nutrition";

const KEY_PREFIX = "dayDigests/";
const MAX_MONTH_DAY_COUNT = 31;
export const DIGEST_NUTRIENT_KEYS = [...MACRO_KEYS, "fiberG"] as const;

const amountSchema = z.number().optional();
const dayDigestSchema = z.object({
  date: z.string(),
  proteinG: amountSchema,
  carbsG: amountSchema,
  fatG: amountSchema,
  fiberG: amountSchema,
  incompleteKeys: z.array(z.enum(NUTRIENT_KEYS)),
  /** Unrounded totals. `foodKey` is null for a quick add or an imported total. */
  items: z.array(z.object({ foodKey: z.string().nullable(), kcal: z.number(), proteinG: z.number() })),
});
/** The figures of a day with entries. Every list of them is oldest first. */
export type DayDigest = z.infer<typeof dayDigestSchema>;
const monthSchema = z.array(dayDigestSchema);

type ReadEntries = (date: CalendarDate) => readonly FoodEntry[];

/** Returns the digests of those `dates` that have entries. */
export function createDayDigests(dates: readonly CalendarDate[], readEntries: ReadEntries): DayDigest[] {
  return dates.flatMap(date => {
    const entries = readEntries(date);
    if (entries.length === 0) return [];
    const { proteinG, carbsG, fatG, fiberG, ...totals } = sumShownNutrients(entries);
    const incompleteKeys = DIGEST_NUTRIENT_KEYS.filter(key => totals.incompleteKeys?.includes(key));
    const items = entries.map(({ foodKey, per100g, grams }) => ({
      foodKey: grams === null ? null : foodKey,
      kcal: convertToTotal(per100g.kcal, grams),
      proteinG: convertToTotal(per100g.proteinG ?? 0, grams),
    }));
    return [{ date, proteinG, carbsG, fatG, fiberG, incompleteKeys, items }];
  });
}

interface DayDigestCache {
  listDigests(log: CollectionState<FoodEntry>, startDate: CalendarDate, endDate: CalendarDate): DayDigest[];
  /** Returns the months in the range that have entries and no stored digests. */
  listUncachedMonthKeys(log: CollectionState<FoodEntry>, startDate: CalendarDate, endDate: CalendarDate): string[];
  readMonth(log: CollectionState<FoodEntry>, monthKey: string): DayDigest[];
}

/** Stores each month's digests on first use, because validating a year of entries is too slow for a screen. */
export function createDayDigestStore(storage: RecordStorage): DayDigestCache {
  function readMonth(log: CollectionState<FoodEntry>, monthKey: string): DayDigest[] {
    const storedDigests = storage.readRecord(KEY_PREFIX + monthKey, monthSchema);
    if (storedDigests !== undefined) return storedDigests;
    const firstDate = `${monthKey}-01`;
    const dates = listDates(firstDate, addDays(firstDate, MAX_MONTH_DAY_COUNT - 1));
    const digests = createDayDigests(
      dates.filter(date => date.startsWith(monthKey)),
      log.peekPartition,
    );
    try {
      storage.writeRecord(KEY_PREFIX + monthKey, digests);
    } catch {
      // A read must not fail on a full disk. The next read creates the digests again.
    }
    return digests;
  }

  return {
    listDigests: (log, startDate, endDate) =>
      listMonthKeys(listDates(startDate, endDate))
        .flatMap(monthKey => readMonth(log, monthKey))
        .filter(({ date }) => date >= startDate && date <= endDate),
    listUncachedMonthKeys: (log, startDate, endDate) =>
      listMonthKeys(listDates(startDate, endDate))
        .filter(monthKey => !storage.hasRecord(KEY_PREFIX + monthKey))
        .filter(monthKey => log.listPartitionNames().some(date => date.startsWith(monthKey))),
    readMonth,
  };
}

/** Removes the stored digests of the months of `changedEntries`. It must run in the transaction of that change. */
export function invalidateDayDigests(storage: RecordStorage, changedEntries: readonly FoodEntry[]): void {
  for (const monthKey of listMonthKeys(changedEntries.map(entry => entry.date))) {
    const key = KEY_PREFIX + monthKey;
    // An unconditional removal would add a second write, and therefore a journal, to every save.
    if (storage.hasRecord(key)) storage.removeRecord(key);
  }
}
