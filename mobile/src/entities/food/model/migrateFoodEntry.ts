import { collectNutrients, nutrientsSchema } from "@steadyplate/contracts/nutrients";
import * as z from "zod";

const version1EntrySchema = z.looseObject({ grams: z.number().nullable() });

/** Version 1 stored 0 for each macro of a quick add that the user had not entered. Version 2 omits it. */
export function migrateFoodEntryToVersion2(storedEntry: unknown): unknown {
  const entry = version1EntrySchema.parse(storedEntry);
  if (entry.grams !== null) return entry;
  const totals = nutrientsSchema.parse(entry.per100g);
  const enteredTotals = collectNutrients(key => (totals[key] === 0 ? undefined : totals[key]));
  return { ...entry, per100g: { kcal: totals.kcal, ...enteredTotals } };
}
