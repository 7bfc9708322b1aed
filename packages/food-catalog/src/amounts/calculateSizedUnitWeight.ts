import { createNounList } from "../text/wordList";
import type { FoodPortion } from "../types";
import { calculateUnitWeight, type UnitWeight } from "./calculateUnitWeight";
import { isDryForm, type PortionedFood } from "./findTypicalPortions";
import { hasSmallItems, type PortionSources } from "./listPortionSources";
import { findUnit, type FoodAmount, type PortionSize } from "./units";

const SIZE_FACTORS: Record<PortionSize, number> = {
  mini: 0.35,
  small: 0.72,
  medium: 1,
  large: 1.35,
  jumbo: 1.7,
};
/** A snack's usual bag is the smallest that shops sell singly. */
const SNACK_BAG_FACTORS: Record<PortionSize, number> = { mini: 0.4, small: 0.9, medium: 1.6, large: 2.5, jumbo: 5 };
const MAX_SINGLE_BAG_GRAMS = 65;

/** The starts of the portion labels that give a size, best first. */
const LABEL_PREFIXES_BY_SIZE: Record<PortionSize, string[]> = {
  mini: ["mini"],
  small: ["small"],
  medium: ["medium"],
  large: ["large"],
  jumbo: ["jumbo", "king", "extra large", "large"],
};

/** Estimates of the sizes on US menus, in grams, by the nouns that end a food's name. */
const MENU_SIZES = Object.entries<Partial<Record<PortionSize, number>>>({
  "coffee, americano, cold brew, hot chocolate, chai": { mini: 225, small: 340, medium: 450, large: 570, jumbo: 700 },
  "cola, soda, ginger ale, lemonade, iced tea, green tea, punch, fruit drink, sports drink": {
    mini: 230,
    small: 385,
    medium: 510,
    large: 720,
    jumbo: 900,
  },
  "latte, cappuccino, mocha, macchiato, flat white": { mini: 200 },
  "smoothie, milkshake": { small: 350, medium: 500, large: 680, jumbo: 900 },
  juice: { mini: 125, small: 200, medium: 350, large: 480 },
  beer: { mini: 210, large: 590, jumbo: 710 },
  popcorn: { small: 55, medium: 95 },
  margarita: { medium: 240, large: 360, jumbo: 600 },
  "ice cream, frozen yogurt, frozen custard, gelato, soft serve": { small: 100, medium: 170, large: 250 },
  "soup, chili, chowder, bisque": { small: 245, large: 480 },
}).map(([nouns, gramsBySize]) => ({ nouns: createNounList(nouns), gramsBySize }));

/** Returns the food's own portion of that size, or else the size that menus give its kind. */
function findSizedPortion(size: PortionSize, food: PortionedFood): FoodPortion | undefined {
  const [ownPortion] = LABEL_PREFIXES_BY_SIZE[size].flatMap(prefix =>
    food.portions.filter(({ label }) => label.startsWith(prefix)),
  );
  // A food from outside the catalog has no category, and states its own sizes.
  if (ownPortion || food.category === undefined || isDryForm(food)) return ownPortion;
  const grams = MENU_SIZES.find(({ nouns }) => nouns.has(food.name))?.gramsBySize[size];
  return grams === undefined ? undefined : { label: size, grams };
}

/** Returns the weight of one unit of `amount` in its size, if it has one. */
export function calculateSizedUnitWeight(
  { quantity, unit: typedUnit, size }: FoodAmount,
  food: PortionedFood,
  sources: PortionSources,
): UnitWeight {
  if (size === undefined) return calculateUnitWeight(typedUnit, sources, quantity);

  // "A large fries" is a large serving, not one large fry.
  const unit = typedUnit ?? (quantity === 1 && hasSmallItems(sources) ? "serving" : null);
  const labeledPortion = food.portions.find(({ label }) => {
    const [labelSize, labelUnit = ""] = label.split(" ");
    return unit !== null && labelSize === size && findUnit(labelUnit) === unit;
  });
  if (labeledPortion) return { ...labeledPortion, isGuess: false };

  const weight = calculateUnitWeight(unit, sources, quantity);
  const isSnackBag = unit === "bag" && hasSmallItems(sources) && weight.grams <= MAX_SINGLE_BAG_GRAMS;
  const scaledGrams = weight.grams * (isSnackBag ? SNACK_BAG_FACTORS : SIZE_FACTORS)[size];

  // A portion named "large" is one item of shrimp, but a serving of fries.
  const sizedPortion = findSizedPortion(size, food);
  const isServing = unit === "serving" || (unit === "cup" && sources.countPortion === null);
  if (sizedPortion && (unit === null || (isServing && sizedPortion.grams > scaledGrams / 2)))
    return { ...sizedPortion, isGuess: !food.portions.includes(sizedPortion) };

  if (scaledGrams === weight.grams) return weight;
  return { label: unit ? `${size} ${unit}` : size, grams: scaledGrams, isGuess: true };
}
