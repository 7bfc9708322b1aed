import type { FoodCategory } from "@steadyplate/contracts/foodCategories";
import type { NutrientKey, Nutrients } from "@steadyplate/contracts/nutrients";

import type { FoodAmount, Unit } from "../amounts/units";
import type { CatalogFood, FoodCatalog, FoodPortion, RegionOptions } from "../types";

/** A food that the user created or scanned. */
export interface OwnFood {
  name: string;
  per100g: Nutrients;
  portions: FoodPortion[];
}

export interface DescriptionOptions<Food extends OwnFood = OwnFood> extends RegionOptions {
  /** Matched by whole name, ahead of amounts and the catalog. The index is cached by the array's identity. */
  ownFoods?: readonly Food[];
}

export interface DescribedItem<Food extends OwnFood = OwnFood> {
  /** The words that the item was read from, in lowercase. */
  text: string;
  name: string;
  /** Null for an unknown food whose calories were stated. */
  food: CatalogFood | Food | null;
  /** The amount in the unit that was typed, after any correction or share. Null when none was typed. */
  amount: FoodAmount | null;
  /** Null for an unknown food without a stated weight. */
  grams: number | null;
  /** The household unit or the ounce that `grams` is a multiple of. Null for a metric mass. */
  serving: FoodPortion | null;
  /** Totals. They differ from `food.per100g` when numbers were stated or an ingredient was left out. */
  nutrients: Nutrients;
  assumptions: string;
  roughGuess: boolean;
}

export interface ParsedDescription<Food extends OwnFood = OwnFood> {
  items: DescribedItem<Food>[];
  /** Parts of the text that no item accounts for. */
  unmatchedPhrases: string[];
}

export interface ParseContext extends DescriptionOptions {
  catalog: FoodCatalog;
}

/** How a phrase relates to the one before it. `adjacent` means that no word or punctuation separates them. */
export type Link =
  | "adjacent"
  | "filler"
  | "comma"
  | "and"
  | "clause"
  | "eaten"
  | "or"
  | "with"
  | "contents"
  | "negation"
  | "uneaten"
  | "correction"
  | "repetition";

export interface NameToken {
  type: "name";
  text: string;
  food: CatalogFood | OwnFood;
  /** Null for an own food. */
  category: FoodCategory | null;
  /** True when the name can only describe an adjacent food, as in "cheese flavored". */
  isFlavor?: boolean;
  /** The misspelled words that `text` replaces. */
  typedText?: string;
}

export interface WordToken {
  /** `word` is the state before classification, and after it an unknown word. */
  type: "word" | "descriptor" | "company";
  text: string;
  typedText?: string;
  /** True when no catalog food has the word, so that its search can be skipped. */
  isUnsearchable?: boolean;
}

/** A stated nutrient applies to the phrase, to `each` counted unit, to the `total` so far, or to a mass in grams. */
export type NutrientBasis = "phrase" | "each" | "total" | number;

export type Token =
  | NameToken
  | WordToken
  | { type: "amount"; text: string; amount: FoodAmount; isEach?: boolean }
  | { type: "unit"; text: string; unit: Unit }
  | { type: "nutrient"; text: string; key: NutrientKey; value: number; basis: NutrientBasis }
  | { type: "share"; text: string; share: number }
  | { type: "separator"; text: string; link: Link };

/** One food with its parsed amount, modifiers and stated nutrients. */
export interface Phrase {
  text: string;
  link: Link;
  /** The number of colons, dashes and open parentheses before the phrase in its sentence. */
  listDepth: number;
  /** Null for an unknown food, and for a fragment such as "about 200 g". */
  head: NameToken | null;
  modifiers: (NameToken | WordToken)[];
  amount: FoodAmount | null;
  /** True when `amount` is that of one counted item: "150 g each". */
  isEach?: boolean;
  /** True when `amount` also covers the foods listed with this one: "muesli with nuts, 50 g", "400 g: rice, beans". */
  isTotalAmount?: boolean;
  /** The weight that the context implies when `amount` is null, such as that of the milk in tea. */
  impliedGrams?: number;
  statedNutrients: Partial<Nutrients>;
  nutrientBasis: NutrientBasis;
  /** The fraction that was eaten. */
  share: number;
  /** Negated foods that may be ingredients of this one. */
  omittedNames: NameToken[];
  /** Foods that were named as parts of this one. */
  includedNames: string[];
  /** A sentence for the user on why the food may be the wrong one. */
  warning?: string;
}

export type FoodPhrase = Phrase & { head: NameToken };

/** A food and the foods that are listed as being in it, on it or with it. */
export interface Course {
  main: FoodPhrase;
  additions: FoodPhrase[];
  /** The link that started the list of additions, which "and" and commas continue. */
  listLink?: Link;
}
