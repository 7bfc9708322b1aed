import type { FoodPortion } from "../types";
import type { PortionedFood } from "./findTypicalPortions";
import type { PortionSources } from "./listPortionSources";

/** From this count up, the pieces of a food that is cut to any size are bite-sized. */
export const MIN_BITE_COUNT = 5;
const MAX_BITE_GRAMS = 30;
const MAX_FULL_PIECE_COUNT = 2;
const MAX_PIECE_GRAMS = 200;
const SMALL_PIECE_RATIO = 0.7;
const MINI_BAR_GRAMS = 15;
/** A lighter item is not cut. */
const MIN_CUT_GRAMS = 60;
const PRODUCE_CATEGORIES: PortionedFood["category"][] = ["vegetable", "fruit"];
const ENTREE_CATEGORIES: PortionedFood["category"][] = ["meat", "poultry", "fish", "mainDish"];
/** Categories whose uncounted foods can consist of pieces, as popcorn and calamari do. */
const LOOSE_CATEGORIES = [...PRODUCE_CATEGORIES, ...ENTREE_CATEGORIES, "legume", "nut", "sweet", "snack", "cereal"];
const MIN_LOOSE_SERVING_GRAMS = 25;
const PIECE_COUNT_PER_SERVING = 10;

/** True for an item that can be cut to any size, unlike a drumstick or a chop. */
export function isBonelessCut({ label }: FoodPortion): boolean {
  return /fillet|breast|steak/.test(label);
}

function calculateBiteGrams(fullGrams: number): number {
  return Math.min(fullGrams / 4, MAX_BITE_GRAMS);
}

/** One piece of apple is the fruit, whereas four pieces of mango and two of cucumber are cut from one. */
function findProducePieceGrams({ category, kind }: PortionSources, count: number): number | undefined {
  const fullGrams = kind.piece ?? kind.item ?? 0;
  const maxWholeCount = category === "fruit" || kind.piece !== undefined ? MAX_FULL_PIECE_COUNT : 1;
  const isCut = count > maxWholeCount && kind.slice !== undefined && fullGrams >= MIN_CUT_GRAMS;
  return isCut ? calculateBiteGrams(fullGrams) : kind.piece;
}

/** One or two pieces of chicken are portions, three or four are smaller, and more are bites. Meat is sliced. */
function findEntreePieceGrams(
  { category, kind, countPortion, defaultPortion }: PortionSources,
  count: number,
): number | undefined {
  const hasFixedItem = countPortion !== null && !isBonelessCut(countPortion);
  if (hasFixedItem) return kind.piece && Math.min(kind.piece, countPortion.grams);
  const fullGrams = kind.piece ?? Math.min((countPortion ?? defaultPortion).grams, MAX_PIECE_GRAMS);
  if (count <= MAX_FULL_PIECE_COUNT || fullGrams < MIN_CUT_GRAMS) return fullGrams;
  if (category === "meat" && kind.slice !== undefined) return Math.min(kind.slice, fullGrams / 2);
  return count < MIN_BITE_COUNT ? fullGrams * SMALL_PIECE_RATIO : calculateBiteGrams(fullGrams);
}

/** Returns the typical weight of one of `count` pieces, or undefined when a piece is the food's item or serving. */
export function findPieceGrams(sources: PortionSources, count: number): number | undefined {
  const { category, countPortion, defaultPortion, kind, group } = sources;
  const isLoose = countPortion === null && kind.piece === undefined && LOOSE_CATEGORIES.includes(category);
  // A smaller serving, such as one of sugar, is itself the piece.
  if (isLoose && count >= MIN_BITE_COUNT && defaultPortion.grams >= MIN_LOOSE_SERVING_GRAMS)
    return defaultPortion.grams / PIECE_COUNT_PER_SERVING;
  if (ENTREE_CATEGORIES.includes(category)) return findEntreePieceGrams(sources, count);
  // Several pieces of a candy bar are its small size.
  const isCandyBar = category === "sweet" && countPortion?.label === "bar";
  if (isCandyBar && count > 1) return kind.piece ?? MINI_BAR_GRAMS;
  const grams = PRODUCE_CATEGORIES.includes(category) ? findProducePieceGrams(sources, count) : kind.piece;
  return grams ?? (countPortion ? undefined : group.piece);
}
