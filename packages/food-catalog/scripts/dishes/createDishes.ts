import { splitWords } from "../../src/text/tokenize";
import { splitList } from "../readCsv";
import { calculateDishNutrients, sumGrams } from "./calculateDishNutrients";
import { isDishKind } from "./dishKinds";
import type { Dish, DishRow, IngredientFood } from "./types";

function createDish(row: DishRow, findFood: (name: string) => IngredientFood | undefined): Dish {
  const { name, kind, isApproximation } = row;
  if (!isDishKind(kind)) throw new Error(`${name}: unknown kind "${kind}"`);

  const ingredients = row.ingredients.split(";").map(entry => {
    const [foodName = "", grams] = entry.split("=");
    const food = findFood(foodName);
    if (!food) throw new Error(`${name}: unknown ingredient "${foodName}"`);
    return { food, grams: Number(grams) };
  });
  const finishedGrams = row.finishedGrams === "" ? Math.round(sumGrams(ingredients)) : Number(row.finishedGrams);

  return {
    id: ["dish", ...splitWords(name)].join("-"),
    name,
    kind,
    aliases: splitList(row.aliases),
    portions: splitList(row.portions).map(entry => {
      const [label = "", grams = finishedGrams] = entry.split("=");
      return { label, grams: Number(grams) };
    }),
    finishedGrams,
    ingredients,
    isApproximation,
    per100g: calculateDishNutrients(ingredients, finishedGrams),
  };
}

/** Maps each lower-case name to the first of `items` that has it. */
function indexByName<Item extends { name: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item): [string, Item] => [item.name.toLowerCase(), item]).reverse());
}

/** Resolves the ingredient names of `rows`, to another row if one has the name and otherwise to one of `foods`. */
export function createDishes(rows: DishRow[], foods: IngredientFood[]): Dish[] {
  const rowsByName = indexByName(rows);
  const foodsByName = indexByName(foods);

  function resolveRow(row: DishRow, ancestors: DishRow[]): Dish {
    if (ancestors.includes(row)) throw new Error(`${row.name}: circular ingredient reference`);
    return createDish(row, name => {
      const ingredientRow = rowsByName.get(name);
      return ingredientRow ? resolveRow(ingredientRow, [...ancestors, row]) : foodsByName.get(name);
    });
  }

  return rows.map(row => resolveRow(row, []));
}
