import { getNameKey } from "../src/text/tokenize";
import { type CatalogEntry, compareByPrior } from "./catalogEntry";
import { createDishEntry } from "./createDishEntry";
import { createUsdaEntries } from "./createUsdaEntries";
import { readDishes } from "./dishes/readDishes";
import { addAliases } from "./names/addAliases";
import type { EverydayFood } from "./readEverydayFoods";
import type { UsdaFood } from "./readUsdaFoods";

/** Branded, uncooked and repeated foods have lower priors. */
const MIN_GENERIC_PRIOR = -0.5;

/** Drops the aliases that are the name of a ready-to-eat, unbranded USDA food, which is the closer answer. */
function dropUsdaNames(dishEntries: CatalogEntry[], usdaEntries: CatalogEntry[]): CatalogEntry[] {
  const usdaNameKeys = new Set(
    usdaEntries
      .filter(
        ({ name, prior, description }) =>
          name.includes(" ") && prior > MIN_GENERIC_PRIOR && !/canned|frozen/.test(description),
      )
      .map(({ name }) => getNameKey(name)),
  );
  return dishEntries.map(entry => ({
    ...entry,
    aliases: entry.aliases.filter(alias => !usdaNameKeys.has(getNameKey(alias))),
  }));
}

/** Returns USDA's foods and the dishes, sorted by descending prior. A dish's names replace equal everyday aliases. */
export function createCatalogEntries(usdaFoods: UsdaFood[], everydayFoods: EverydayFood[]): CatalogEntry[] {
  const dishes = readDishes(usdaFoods, everydayFoods);
  const dishesByNameKey = new Map(dishes.map(dish => [getNameKey(dish.name), dish]));
  const dishNameKeys = new Set(dishes.flatMap(({ name, aliases }) => [name, ...aliases].map(getNameKey)));

  const rows = everydayFoods.map(food => ({
    ...food,
    id: dishesByNameKey.get(getNameKey(food.name))?.id ?? food.id,
    aliases: food.aliases.filter(alias => !dishNameKeys.has(getNameKey(alias))),
  }));
  const unknownRow = rows.find(({ id }) => id === "");
  if (unknownRow) throw new Error(`everydayFoods.csv: "${unknownRow.name}" has no id and is not the name of a dish`);

  const rowsById = new Map(rows.map(row => [row.id, row]));
  const dishEntries = dishes.map(dish => createDishEntry(dish, rowsById.get(dish.id)));
  const takenNames = [...dishes.map(({ name }) => name), ...rows.flatMap(({ aliases }) => aliases)];
  const usdaEntries = createUsdaEntries(usdaFoods, rows, takenNames).map(entry => ({
    ...entry,
    // The row would read as a duplicate of the dish.
    isHidden: /^(Homemade)?$/.test(entry.detail) && dishesByNameKey.has(getNameKey(entry.name)),
  }));
  return addAliases([...dropUsdaNames(dishEntries, usdaEntries), ...usdaEntries].sort(compareByPrior)).sort(
    compareByPrior,
  );
}
