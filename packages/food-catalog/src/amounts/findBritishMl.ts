import { createNounList } from "../text/wordList";
import type { PortionedFood } from "./findTypicalPortions";
import type { FoodAmount, UnitTable } from "./units";

const IMPERIAL_PINT_ML = 568;

/** British measures of drinks, by the nouns that end their names. */
const BRITISH_MEASURES = Object.entries<UnitTable>({
  "cola, soda, lemonade, ginger ale, ginger beer, root beer, sparkling water": { can: 330 },
  "beer, cider, stout": { can: 440 },
  "vodka, whiskey, gin, rum, spirits": { shot: 25, serving: 25 },
}).map(([nouns, mlByUnit]) => ({ nouns: createNounList(nouns), mlByUnit }));

/** Returns the British volume of one unit of `amount`, or undefined where the US measure applies. */
export function findBritishMl({ unit, size }: FoodAmount, food: PortionedFood): number | undefined {
  if (unit === "pint") return IMPERIAL_PINT_ML;
  // A food from outside the catalog has no category, and states its own sizes.
  if (food.category === undefined || size !== undefined) return undefined;
  return BRITISH_MEASURES.find(({ nouns }) => nouns.has(food.name))?.mlByUnit[unit ?? "serving"];
}
