import * as z from "zod";

import { type FoodItem, foodItemSchema } from "./foodSchemas";

const draftRowSchema = z.object({
  item: foodItemSchema,
  /** A removed row stays in the list, so that undo restores it at the same index. */
  isRemoved: z.boolean().optional(),
  /** The unmatched phrase that the user added this row for. */
  phrase: z.string().optional(),
});
type DraftRow = z.infer<typeof draftRowSchema>;

/** Foods that were read from a photo or a text, with the user's corrections, until they are logged. */
export const draftMealSchema = z.object({ rows: z.array(draftRowSchema), unmatchedPhrases: z.array(z.string()) });
export type DraftMeal = z.infer<typeof draftMealSchema>;
export type UpdateDraftMeal = (getNextMeal: (meal: DraftMeal) => DraftMeal) => void;

export function createDraftMeal(items: readonly FoodItem[], unmatchedPhrases: readonly string[] = []): DraftMeal {
  return { rows: items.map(item => ({ item })), unmatchedPhrases: [...new Set(unmatchedPhrases)] };
}

export function listDraftItems({ rows }: DraftMeal): FoodItem[] {
  return rows.filter(row => !row.isRemoved).map(row => row.item);
}

/** Returns the unmatched phrases that no row accounts for. */
export function listUnresolvedPhrases({ rows, unmatchedPhrases }: DraftMeal): string[] {
  return unmatchedPhrases.filter(phrase => !rows.some(row => !row.isRemoved && row.phrase === phrase));
}

export function addDraftItems(meal: DraftMeal, items: readonly FoodItem[], phrase?: string): DraftMeal {
  return { ...meal, rows: [...meal.rows, ...items.map(item => ({ item, phrase }))] };
}

export function updateDraftRow(meal: DraftMeal, rowIndex: number, changes: Partial<DraftRow>): DraftMeal {
  return { ...meal, rows: meal.rows.map((row, index) => (index === rowIndex ? { ...row, ...changes } : row)) };
}
