import { FOOD_CATEGORIES } from "@steadyplate/contracts/foodCategories";
import { nutrientsSchema } from "@steadyplate/contracts/nutrients";
import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import * as z from "zod";

export const MEAL_SLOTS = ["breakfast", "lunch", "dinner", "snack"] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

/** One unit of a food, such as `{ label: "cup", grams: 195 }`. */
const portionSchema = z.object({ label: z.string(), grams: z.number().positive() });
export type Portion = z.infer<typeof portionSchema>;

const baseFoodSchema = z.object({
  /**
   * `usda:{id}`, `catalog:{id}` for the rest of the catalog, `barcode:{code}`, `manual:{id}`, `recipe:{id}`,
   * `import:{lowercase name}` or, for any other food, `name:{lowercase name}`.
   */
  foodKey: z.string(),
  name: z.string(),
  detail: z.string(),
  /** Unrounded. */
  per100g: nutrientsSchema,
  category: z.enum(FOOD_CATEGORIES).optional(),
  /** True for the raw or dry form of a food that is normally eaten cooked. */
  isUncooked: z.boolean().optional(),
  /** True for a food that is only counted in servings. Its grams are nominal, and are never shown. */
  isWeightUnknown: z.boolean().optional(),
});

/** A dish that is used as an ingredient keeps its values but not its own recipe. */
export const ingredientSchema = baseFoodSchema.extend({
  grams: z.number().positive(),
  /** The unit in which the amount was chosen. Absent for grams. */
  serving: portionSchema.optional(),
  /** The ingredient that the user swapped out, and its total. */
  replaced: z.object({ foodKey: z.string(), name: z.string(), kcal: z.number().nonnegative() }).optional(),
});
export type Ingredient = z.infer<typeof ingredientSchema>;

const recipeSchema = z.object({
  ingredients: z.array(ingredientSchema).min(1),
  /** The weight after cooking, which differs from the sum of the ingredients by the water lost or absorbed. */
  finishedGrams: z.number().positive(),
});
export type Recipe = z.infer<typeof recipeSchema>;

/** A food without an amount. */
export const foodSchema = baseFoodSchema.extend({
  portions: z.array(portionSchema),
  barcode: z.string().optional(),
  /** A snapshot of the recipe from which `per100g` derives. */
  recipe: recipeSchema.optional(),
});
export type Food = z.infer<typeof foodSchema>;

/** A food with an amount: what the editor changes, in Review and in the log. */
export const foodItemSchema = foodSchema.extend({
  /** Null for a calories-only item, whose `per100g` holds its totals. */
  grams: z.number().positive().nullable(),
  /** The unit in which the amount was chosen, or null for grams. */
  serving: portionSchema.nullable(),
  origin: z.enum(["scan", "text", "barcode", "search", "manual", "recent", "import"]),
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
