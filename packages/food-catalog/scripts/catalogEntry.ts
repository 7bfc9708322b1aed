import type { CatalogFood } from "../src/types";
import type { Dish } from "./dishes/types";
import type { EverydayFood } from "./readEverydayFoods";

/** A food with its build-time metadata. */
export interface CatalogEntry extends Omit<CatalogFood, "recipe"> {
  prior: number;
  isCooked: boolean;
  aliases: string[];
  /** Searchable text that is not shown. Its first segment says what kind of food this is, as in "Cheese, brie". */
  description: string;
  /** True for a food that is excluded from search, and is found only by its id. */
  isHidden?: boolean;
  everydayFood?: EverydayFood;
  dish?: Dish;
}

/** Orders by descending prior. Everyday foods of equal prior keep the order of their table. */
export function compareByPrior(
  first: Pick<CatalogEntry, "prior" | "everydayFood">,
  second: Pick<CatalogEntry, "prior" | "everydayFood">,
): number {
  const getRowIndex = ({ everydayFood }: typeof first): number => everydayFood?.rowIndex ?? Number.MAX_SAFE_INTEGER;
  return second.prior - first.prior || getRowIndex(first) - getRowIndex(second);
}
