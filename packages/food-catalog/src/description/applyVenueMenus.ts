import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import { getLabelUnit } from "../amounts/listPortionSources";
import { resolvePortion } from "../amounts/resolvePortion";
import { isStandardAmount } from "../amounts/units";
import { extractTerms, splitWords } from "../text/tokenize";
import { splitEntries } from "../text/wordList";
import type { CatalogFood, FoodCatalog } from "../types";
import { calculateKcal } from "./calculateKcal";
import { splitRuns } from "./splitRuns";

/** How the foods of some chains, makers or kinds of restaurant differ from the catalog's. All names are lowercase. */
interface VenueMenu {
  /** Comma-separated, without punctuation in a name. */
  venues: string;
  /** Maps a typed name, or the name of the food that it finds, to the food that the venue serves. */
  varieties?: Record<string, string>;
  /** The weight of a served food's default portion. It takes precedence over `portionFactors`. */
  portionGrams?: Record<string, number>;
  portionFactors?: Partial<Record<FoodCategory, number>>;
  /** True when a cold drink defaults to its medium cup instead of a can or a glass. */
  servesCups?: boolean;
}

/** A default portion with this much energy is already a restaurant's, so `portionFactors` do not apply to it. */
const MIN_RESTAURANT_PORTION_KCAL = 850;
const SENTENCE_BOUNDARY_PATTERN = /[\n;!?]|\.(?!\d)|\b(?:then|later)\b|, (?:for )?(?:lunch|dinner|supper)\b/i;
/** Matches the position before a further counted item: "rice and a biscuit". */
const ITEM_BOUNDARY_PATTERN = /(?=(?:,| and) (?:an?|some|\d+) )/i;
/** Uses of a venue's name for a food or a flavor. */
const HOMONYM_PATTERN =
  /\b((green|red|hot) chilis|candy canes|with chipotle|chipotle (aioli|mayo|pepper|powder|ranch|salsa|sauce|southwest))/g;

/** The venue names of each menu, padded with spaces. */
let venueNameLists: string[][] | undefined;

function findVenueMenus(text: string): VenueMenu[] {
  const menus: VenueMenu[] = require("../../data/venueMenus.json");
  venueNameLists ??= menus.map(({ venues }) => splitEntries(venues).map(venue => ` ${venue} `));
  const paddedText = ` ${splitWords(text).join(" ")} `.replace(HOMONYM_PATTERN, "");
  return menus.filter((_, index) => venueNameLists?.[index]?.some(venue => paddedText.includes(venue)));
}

/** Returns the sentences of `description`, split before an item with its own venue: "rice and a KFC biscuit". */
function splitVenueScopes(description: string): string[] {
  const hasOwnVenue = (text: string): boolean => findVenueMenus(text.replace(/\b(from|at)\b.*/i, "")).length > 0;
  return description
    .split(SENTENCE_BOUNDARY_PATTERN)
    .flatMap(sentence => splitRuns(sentence.split(ITEM_BOUNDARY_PATTERN), text => !hasOwnVenue(text)))
    .map(texts => texts.join(""));
}

/** Returns the value of `key` in the last table that has it. venueMenus.json lists a chain after its groups. */
function findLastValue<Value>(tables: (Record<string, Value> | undefined)[], key: string): Value | undefined {
  return tables.filter(table => table && Object.hasOwn(table, key)).at(-1)?.[key];
}

function findVarietyName(menus: VenueMenu[], name: string): string | undefined {
  const varietyTables = menus.map(menu => menu.varieties);
  return findLastValue(varietyTables, name.toLowerCase());
}

function calculatePortionFactor(menus: VenueMenu[], food: CatalogFood): number {
  const gramTables = menus.map(menu => menu.portionGrams);
  const factorTables = menus.map(menu => menu.portionFactors);
  const defaultGrams = resolvePortion(null, food).grams;
  const venueGrams = findLastValue(gramTables, food.name.toLowerCase());
  if (venueGrams !== undefined) return venueGrams / defaultGrams;
  const isRestaurantSized = calculateKcal(food, defaultGrams) >= MIN_RESTAURANT_PORTION_KCAL;
  return isRestaurantSized ? 1 : (findLastValue(factorTables, food.category) ?? 1);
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

function preferMediumCup(food: CatalogFood): CatalogFood {
  const mediumPortion = food.category === "coldDrink" && food.portions.find(({ label }) => label.startsWith("medium"));
  return mediumPortion ? { ...food, portions: [...new Set([mediumPortion, ...food.portions])] } : food;
}

function findServedFood(catalog: FoodCatalog, menus: VenueMenu[], food: CatalogFood): CatalogFood {
  const varietyName = findVarietyName(menus, food.name);
  const variety = (varietyName && catalog.findFoodByName(varietyName)?.food) || food;
  const servedFood = scalePortions(variety, calculatePortionFactor(menus, variety));
  return menus.some(menu => menu.servesCups) ? preferMediumCup(servedFood) : servedFood;
}

/**
 * Returns `catalog` with the varieties and portions of the venues that `description` names: at KFC a chicken breast is
 * fried, and at a coffee shop a scone is larger than at home.
 */
export function applyVenueMenus(catalog: FoodCatalog, description: string): FoodCatalog {
  const allMenus = findVenueMenus(description);
  if (allMenus.length === 0) return catalog;
  const scopes = splitVenueScopes(description).map(text => ({
    terms: new Set(extractTerms(text)),
    menus: findVenueMenus(text),
  }));

  /** A name that no scope has was corrected or implied, as the fries of a combo are. */
  function selectMenus(name: string): VenueMenu[] {
    const nameTerms = extractTerms(name);
    return scopes.find(({ terms }) => nameTerms.every(term => terms.has(term)))?.menus ?? allMenus;
  }

  return {
    ...catalog,
    findFoodByName(name, options) {
      const menus = selectMenus(name);
      const match = catalog.findFoodByName(findVarietyName(menus, name) ?? name, options);
      return match && { ...match, food: findServedFood(catalog, menus, match.food) };
    },
    matchFood(name, options) {
      const match = catalog.matchFood(name, options);
      return match && { ...match, food: findServedFood(catalog, selectMenus(name), match.food) };
    },
  };
}
