import { getNameKey } from "../src/text/tokenize";
import { calculatePrior } from "./calculatePrior";
import { type CatalogEntry, compareByPrior } from "./catalogEntry";
import { categorizeFood } from "./categorizeFood";
import { isCooked, isUncooked } from "./cookedState";
import { FOOD_GROUPS } from "./foodGroups";
import { createDetailSelector } from "./names/createDetailSelector";
import { createDisplayName } from "./names/createDisplayName";
import { createUsdaPortions } from "./portions/createUsdaPortions";
import { readCsv } from "./readCsv";
import type { EverydayFood } from "./readEverydayFoods";
import type { UsdaFood } from "./readUsdaFoods";

const NEAR_DUPLICATE_PENALTY = 4;
/** Ranks other kinds of a food above the fourth and fifth form of one kind. */
const REPEATED_NAME_PENALTY = 2;
const MAX_REPEATED_NAME_PENALTY = 4;

function isBabyFood({ foodGroupCode, description }: UsdaFood): boolean {
  return foodGroupCode === FOOD_GROUPS.babyFoods || /babyfood|infant|toddler/i.test(description);
}

/** Names and weighs USDA's foods. `takenNames` count as used once, so "Milk, low sodium" does not outrank skim milk. */
export function createUsdaEntries(
  foods: UsdaFood[],
  everydayFoods: EverydayFood[],
  takenNames: string[],
): CatalogEntry[] {
  const everydayFoodsById = new Map(everydayFoods.map(food => [food.id, food]));
  const ingredientNamesById = new Map(
    readCsv<{ id: string; name: string }>("ingredients.csv").map(({ id, name }) => [id, name]),
  );
  const selectDetail = createDetailSelector();
  const countsByName = new Map(takenNames.map(name => [getNameKey(name), 1]));

  return foods
    .filter(food => !isBabyFood(food))
    .map(food => {
      const everydayFood = everydayFoodsById.get(food.id);
      return { food, everydayFood, prior: calculatePrior(food, everydayFood, ingredientNamesById.has(food.id)) };
    })
    .sort(compareByPrior)
    .map(({ food, everydayFood, prior }): CatalogEntry => {
      const { id, foodGroupCode, per100g } = food;
      const { name, qualifiers } = everydayFood
        ? { name: everydayFood.name, qualifiers: everydayFood.detail ? [everydayFood.detail] : [] }
        : createDisplayName(food, ingredientNamesById.get(id));
      const { detail, isNearDuplicate } = selectDetail({ name, qualifiers }, isUncooked(food));

      const repeatCount = countsByName.get(getNameKey(name)) ?? 0;
      countsByName.set(getNameKey(name), repeatCount + 1);
      const repetitionPenalty = everydayFood
        ? 0
        : Math.min(Math.sqrt(repeatCount) * REPEATED_NAME_PENALTY, MAX_REPEATED_NAME_PENALTY);

      const namedFood = { name, detail, foodGroupCode, category: categorizeFood(food) };
      return {
        ...namedFood,
        ...createUsdaPortions({ ...food, ...namedFood }, everydayFood),
        id,
        per100g,
        isUncooked: isUncooked(food),
        isCooked: isCooked(food),
        prior: prior - repetitionPenalty - (isNearDuplicate ? NEAR_DUPLICATE_PENALTY : 0),
        aliases: everydayFood?.aliases ?? [],
        description: [food.description, food.commonNames].filter(Boolean).join(", "),
        everydayFood,
      };
    });
}
