import { createNounList } from "../text/wordList";
import type { PortionedFood } from "./findTypicalPortions";
import type { FoodAmount, PortionSize } from "./units";

const PIZZA_GRAMS_BY_SIZE: Record<PortionSize, number> = {
  mini: 230,
  small: 380,
  medium: 620,
  large: 850,
  jumbo: 1_100,
};
const DEFAULT_PIZZA_GRAMS = 500;

/** Estimates of the edible weight of foods that are usually eaten in parts, by the nouns that end their names. */
const WHOLE_GRAMS_BY_NOUNS = Object.entries({
  "roast chicken, rotisserie chicken, peri peri chicken, jerk chicken, barbecue chicken, duck": 700,
  meatloaf: 900,
  "pie crust": 200,
  "pork tenderloin": 400,
  goose: 2_000,
  rib: 480,
  "baguette, french bread, focaccia": 250,
  "cauliflower, butternut squash, spaghetti squash, cabbage": 650,
  "papaya, coconut, acorn squash": 350,
  watermelon: 4_500,
  cantaloupe: 550,
  pineapple: 800,
  "melon, honeydew": 1_000,
  "brie, camembert": 230,
  "sea bass, branzino, bream, trout, snapper, mackerel": 240,
  "chocolate cake, vanilla cake, carrot cake, victoria sponge": 1_000,
}).map(([nouns, grams]) => ({ nouns: createNounList(nouns), grams }));

/** Forms that have no whole, although their last noun has. */
const DIVIDED_FORM_PATTERN = /\b(dried|desiccated|canned|mashed|and|prime rib|short ribs?)\b/i;
const CUT_LABEL_PATTERN = /^(slice|piece|square|wedge)/;
const PIECE_COUNT_PER_WHOLE = 8;
/** Nobody eats this fraction of one piece, so it is a fraction of the whole. */
const MAX_PIECE_FRACTION = 1 / 5;
const ROUND_BAKES = createNounList("cake, cheesecake, pie, quiche, torte");

/** Returns the weight of a food that is served in cut pieces: "half a cake", "1/9 cornbread". */
function findUncutGrams(quantity: number, { name, portions: [portion] }: PortionedFood): number | undefined {
  if (!portion || !CUT_LABEL_PATTERN.test(portion.label)) return undefined;
  // A plural names individual items: "Fish cakes".
  const isRoundBake = ROUND_BAKES.has(name) && !name.endsWith("s");
  return quantity <= MAX_PIECE_FRACTION || isRoundBake ? portion.grams * PIECE_COUNT_PER_WHOLE : undefined;
}

/** Returns the weight of the whole food when `amount` refers to it, as "half a chicken" and "a pizza" do. */
export function findWholeGrams({ quantity, unit, size }: FoodAmount, food: PortionedFood): number | undefined {
  // A food from outside the catalog has no category, and is counted in its own serving.
  if (food.category === undefined || (unit !== null && unit !== "whole")) return undefined;
  const isSlicedPizza = food.category === "pizza" && food.portions.some(({ label }) => label === "slice");
  if (isSlicedPizza && food.portions[0]?.label !== "whole") {
    if (size) return PIZZA_GRAMS_BY_SIZE[size];
    // A pizza that more than three people share is a large one.
    return quantity <= 1 / 4 ? PIZZA_GRAMS_BY_SIZE.large : DEFAULT_PIZZA_GRAMS;
  }
  if (size !== undefined || (unit === null && quantity >= 1)) return undefined;
  const ownPortion = food.portions.find(({ label }) => /^(whole|full rack)/.test(label));
  if (ownPortion) return ownPortion.grams;
  const kind = WHOLE_GRAMS_BY_NOUNS.find(({ nouns }) => nouns.has(food.name) && !DIVIDED_FORM_PATTERN.test(food.name));
  return kind?.grams ?? findUncutGrams(quantity, food);
}
