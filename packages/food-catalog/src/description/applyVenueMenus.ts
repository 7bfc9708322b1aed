import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import { getLabelUnit } from "../amounts/listPortionSources";
import { resolvePortion } from "../amounts/resolvePortion";
import { isStandardAmount } from "../amounts/units";
import { splitWords } from "../text/tokenize";
import { splitEntries } from "../text/wordList";
import type { CatalogFood, FoodCatalog } from "../types";

/** How the foods of some chains, or of a kind of restaurant, differ from the catalog's. All names are lowercase. */
interface VenueMenu {
  /** Comma-separated, without punctuation in a name. */
  venues: string;
  /** Maps a typed name, or the name of the food that it finds, to the food that the venue serves. */
  varieties?: Record<string, string>;
  /** The weight of a served food's default portion. It takes precedence over `portionFactors`. */
  portionGrams?: Record<string, number>;
  portionFactors?: Partial<Record<FoodCategory, number>>;
}

/** A default portion with this much energy is already a restaurant's, so `portionFactors` do not apply to it. */
const MIN_RESTAURANT_PORTION_KCAL = 850;
const HOMONYM_PATTERN =
  /\b((green|red|hot) chilis|candy canes|with chipotle|chipotle (aioli|mayo|pepper|powder|ranch|salsa|sauce|southwest))/g;

function findVenueMenus(description: string): VenueMenu[] {
  const menus: VenueMenu[] = require("../../data/venueMenus.json");
  const text = ` ${splitWords(description).join(" ")} `.replace(HOMONYM_PATTERN, "");
  return menus.filter(({ venues }) => splitEntries(venues).some(venue => text.includes(` ${venue} `)));
}

/** A later table overrides an earlier one, so venueMenus.json lists a chain after the groups that it belongs to. */
function mergeTables<Value>(tables: (Record<string, Value> | undefined)[]): Map<string, Value> {
  return new Map(tables.flatMap(table => Object.entries(table ?? {})));
}

/** Multiplies the weight of each portion of `food` by `factor`, except standard measures such as a cup. */
function scalePortions(food: CatalogFood, factor: number): CatalogFood {
  if (factor === 1) return food;
  const portions = food.portions.map(portion =>
    isStandardAmount({ quantity: 1, unit: getLabelUnit(portion) })
      ? portion
      : { ...portion, grams: Number((portion.grams * factor).toPrecision(3)) },
  );
  return { ...food, portions, countPortion: portions.find(({ label }) => label === food.countPortion?.label) ?? null };
}

/** A venue serves a cold drink in a medium cup, whereas its default portion is a can or a glass. */
function preferMediumCup(food: CatalogFood): CatalogFood {
  const mediumPortion = food.category === "coldDrink" && food.portions.find(({ label }) => label.startsWith("medium"));
  return mediumPortion ? { ...food, portions: [...new Set([mediumPortion, ...food.portions])] } : food;
}

/**
 * Returns `catalog` with the varieties and portions of the venues that `description` names: at KFC a chicken breast is
 * fried, and at a coffee shop a scone is larger than at home.
 */
export function applyVenueMenus(catalog: FoodCatalog, description: string): FoodCatalog {
  const menus = findVenueMenus(description);
  if (menus.length === 0) return catalog;
  const varieties = mergeTables(menus.map(menu => menu.varieties));
  const portionGrams = mergeTables(menus.map(menu => menu.portionGrams));
  const portionFactors = mergeTables(menus.map(menu => menu.portionFactors));

  function calculatePortionFactor(food: CatalogFood): number {
    const defaultGrams = resolvePortion(null, food).grams;
    const venueGrams = portionGrams.get(food.name.toLowerCase());
    if (venueGrams !== undefined) return venueGrams / defaultGrams;
    const isRestaurantSized = (defaultGrams * food.per100g.kcal) / 100 >= MIN_RESTAURANT_PORTION_KCAL;
    return isRestaurantSized ? 1 : (portionFactors.get(food.category) ?? 1);
  }

  function findServedFood(food: CatalogFood): CatalogFood {
    const varietyName = varieties.get(food.name.toLowerCase());
    const variety = (varietyName && catalog.findFoodByName(varietyName)?.food) || food;
    return preferMediumCup(scalePortions(variety, calculatePortionFactor(variety)));
  }

  return {
    ...catalog,
    findFoodByName(name, options) {
      const match = catalog.findFoodByName(varieties.get(name) ?? name, options);
      return match && { ...match, food: findServedFood(match.food) };
    },
    matchFood(name, options) {
      const match = catalog.matchFood(name, options);
      return match && { ...match, food: findServedFood(match.food) };
    },
  };
}
