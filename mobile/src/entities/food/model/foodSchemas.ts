import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import * as z from "zod";

export const MEAL_SLOTS = ["breakfast", "lunch", "dinner", "snack"] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

const amountSchema = z.number().nonnegative();
const nutrientsSchema = z.object({
  kcal: amountSchema,
  proteinG: amountSchema,
  carbsG: amountSchema,
  fatG: amountSchema,
});
export type Nutrients = z.infer<typeof nutrientsSchema>;
export type NutrientKey = keyof Nutrients;
export const MACRO_KEYS = ["proteinG", "carbsG", "fatG"] as const;
export const NUTRIENT_KEYS = ["kcal", ...MACRO_KEYS] as const;

/** One unit of a food, such as `{ label: "cup", grams: 195 }`. */
const portionSchema = z.object({ label: z.string(), grams: z.number().positive() });
export type Portion = z.infer<typeof portionSchema>;

/** A food without an amount. */
export const foodSchema = z.object({
  /** `usda:{id}`, `barcode:{code}`, `manual:{id}` or, for any other food, `name:{lowercase name}`. */
  foodKey: z.string(),
  name: z.string(),
  detail: z.string(),
  /** Unrounded. */
  per100g: nutrientsSchema,
  portions: z.array(portionSchema),
  barcode: z.string().optional(),
  /** True for the raw or dry form of a food that is normally eaten cooked. */
  isUncooked: z.boolean().optional(),
});
export type Food = z.infer<typeof foodSchema>;

/** A food with an amount: what the editor changes, in Review and in the log. */
export const foodItemSchema = foodSchema.extend({
  /** Null for a calories-only item, whose `per100g` holds its totals. */
  grams: z.number().positive().nullable(),
  /** The unit in which the amount was chosen, or null for grams. */
  serving: portionSchema.nullable(),
  origin: z.enum(["scan", "text", "barcode", "search", "manual", "recent"]),
  assumptions: z.string().optional(),
  roughGuess: z.boolean(),
  userEdited: z.boolean(),
});
export type FoodItem = z.infer<typeof foodItemSchema>;

/** A logged item. A meal is the entries that share a date and a slot. */
export const foodEntrySchema = foodItemSchema.extend({
  id: z.string(),
  date: calendarDateSchema,
  slot: z.enum(MEAL_SLOTS),
  /** The note sent with the meal photo. */
  note: z.string().optional(),
  /** Epoch milliseconds. */
  createdAt: z.number(),
});
export type FoodEntry = z.infer<typeof foodEntrySchema>;
