/**
 * The generated file. Hermes stores one long string far more compactly than many values, so rows are strings that are
 * decoded on first use. Number lists are Base64 VLQ. A food index is a position in `foods`, which is sorted by
 * descending prior.
 */
export interface CatalogFile {
  /** One row for each food. */
  ids: string;
  /** Fields: name, detail, attributes, nutrients, portions, recipe, food indexes of similar dishes. */
  foods: string[];
  /** One row of numbers for each food: prior, name count, names, kinds. A list of terms starts with its length. */
  rankings: string;
  /**
   * One row for each term, most frequent first; a term index is a position in it. Fields: the term and its other
   * spellings, the foods that have it, and the foods with a name in which it is the rarest term. Both food lists hold
   * the differences between ascending food indexes.
   */
  terms: string;
  portionLabels: string[];
  /** Food indexes of foods that replace each other, most likely replacement first. */
  swapGroups: number[][];
}

export const ROW_SEPARATOR = "\n";
export const FIELD_SEPARATOR = "|";
export const LIST_SEPARATOR = ",";

/** VLQ holds integers, so decimals are multiplied by these factors. */
export const NUTRIENT_SCALE = 100;
export const GRAM_SCALE = 10;
export const PRIOR_SCALE = 50;

export const UNKNOWN_AMOUNT = -1;
