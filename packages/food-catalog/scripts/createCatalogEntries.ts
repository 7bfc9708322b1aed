import { getNameKey } from "../src/text/tokenize";
import type { CatalogFood } from "../src/types";
import { calculatePrior } from "./calculatePrior";
import { isCooked, isUncooked } from "./cookedState";
import { createPortions } from "./createPortions";
import { FOOD_GROUPS } from "./foodGroups";
import { createDetailSelector } from "./names/createDetailSelector";
import { createDisplayName } from "./names/createDisplayName";
import type { EverydayFood } from "./readEverydayFoods";
import type { UsdaFood } from "./readUsdaFoods";

export interface CatalogEntry extends CatalogFood {
  prior: number;
  isCooked: boolean;
  aliases: string[];
  usdaCommonNames: string;
}

const NEAR_DUPLICATE_PENALTY = 4;
/** Lets other kinds of a food into the first results before the fourth and fifth form of one kind. */
const REPEATED_NAME_PENALTY = 2;
const MAX_REPEATED_NAME_PENALTY = 4;

function isBabyFood({ foodGroupCode, description }: UsdaFood): boolean {
  return foodGroupCode === FOOD_GROUPS.babyFoods || /babyfood|infant|toddler/i.test(description);
}

function compareByPrior(first: { prior: number }, second: { prior: number }): number {
  return second.prior - first.prior;
}

/** Names the foods and sorts them by descending prior. Everyday foods of equal prior keep the order of their table. */
export function createCatalogEntries(usdaFoods: UsdaFood[], everydayFoods: EverydayFood[]): CatalogEntry[] {
  const rowIndexesById = new Map(everydayFoods.map(({ id }, rowIndex) => [id, rowIndex]));
  const selectDetail = createDetailSelector();
  // An alias counts as a first use of its name, so "Milk, low sodium" does not outrank skim milk for "milk".
  const countsByName = new Map(everydayFoods.flatMap(({ aliases }) => aliases.map(alias => [getNameKey(alias), 1])));

  return usdaFoods
    .filter(food => !isBabyFood(food))
    .map(food => {
      const rowIndex = rowIndexesById.get(food.id) ?? everydayFoods.length;
      return { food, rowIndex, prior: calculatePrior(food, everydayFoods[rowIndex]) };
    })
    .sort((first, second) => compareByPrior(first, second) || first.rowIndex - second.rowIndex)
    .map(({ food, rowIndex, prior }): CatalogEntry => {
      const everydayFood = everydayFoods[rowIndex];
      const displayName = everydayFood
        ? { name: everydayFood.name, qualifiers: everydayFood.detail ? [everydayFood.detail] : [] }
        : createDisplayName(food);
      const { detail, isNearDuplicate } = selectDetail(displayName, isUncooked(food));

      const nameKey = getNameKey(displayName.name);
      const repeatCount = countsByName.get(nameKey) ?? 0;
      countsByName.set(nameKey, repeatCount + 1);
      const repetitionPenalty = everydayFood
        ? 0
        : Math.min(Math.sqrt(repeatCount) * REPEATED_NAME_PENALTY, MAX_REPEATED_NAME_PENALTY);

      return {
        id: food.id,
        name: displayName.name,
        detail,
        usdaDescription: food.description,
        foodGroupCode: food.foodGroupCode,
        isUncooked: isUncooked(food),
        per100g: food.per100g,
        portions: createPortions(food.measures, everydayFood?.portions),
        prior: prior - repetitionPenalty - (isNearDuplicate ? NEAR_DUPLICATE_PENALTY : 0),
        isCooked: isCooked(food),
        aliases: everydayFood?.aliases ?? [],
        usdaCommonNames: food.commonNames,
      };
    })
    .sort(compareByPrior);
}
