import { extractTerms, getNameKey } from "../text/tokenize";
import type { CatalogFood } from "../types";
import {
  BAKED_PORTIONS,
  DRY_PORTIONS_BY_FOOD_GROUP,
  PORTIONS_BY_CATEGORY,
  SERVING_GRAMS_BY_FOOD_GROUP,
} from "./fallbackPortions";
import { PORTIONS_BY_NOUNS, type TypicalPortions } from "./typicalPortions";

export type PortionedFood = Pick<CatalogFood, "name" | "portions"> &
  Partial<Pick<CatalogFood, "countPortion" | "foodGroupCode" | "category">> & { detail?: string | null };

const MAX_SMALL_SERVING_GRAMS = 40;
const BAKED_FOOD_GROUP_CODE = "1800";
const DISH_FOOD_GROUP_CODES = ["2100", "2200", "3600"];

let portionsByNameKey: Map<string, TypicalPortions> | undefined;

function indexPortionsByNameKey(): Map<string, TypicalPortions> {
  return new Map(
    Object.entries(PORTIONS_BY_NOUNS).flatMap(([nouns, portions]) =>
      nouns.split(", ").map((noun): [string, TypicalPortions] => [getNameKey(noun), portions]),
    ),
  );
}

/** Looks up the whole name, then each ending of its main phrase, so that "Apple pie with cream" is a pie. */
function findByHeadNoun(name: string): TypicalPortions | undefined {
  const table = (portionsByNameKey ??= indexPortionsByNameKey());
  const terms = extractTerms(name.split(/[,(]| (?:with|without|in|on) /)[0] ?? "");
  const nameKeys = [getNameKey(name), ...terms.map((_, index) => terms.slice(index).join(" "))];
  return nameKeys.map(nameKey => table.get(nameKey)).find(Boolean);
}

/** True for a powder, mix or grain that takes up water before it is eaten. */
export function isDryForm({ name, detail, category, foodGroupCode = "" }: PortionedFood): boolean {
  if (!(foodGroupCode in DRY_PORTIONS_BY_FOOD_GROUP) || category === "alcohol") return false;
  const text = `${name} ${detail}`;
  return /\b(powder|mix|dry|dehydrated|raw|uncooked)\b/i.test(text) && !/\b(prepared|made with)\b/i.test(text);
}

function findKindPortions(food: PortionedFood): TypicalPortions {
  const kind = findByHeadNoun(food.name) ?? {};
  const isSmallServing = (kind.serving ?? kind.item ?? Infinity) <= MAX_SMALL_SERVING_GRAMS;
  if (isDryForm(food) && !isSmallServing) return DRY_PORTIONS_BY_FOOD_GROUP[food.foodGroupCode ?? ""] ?? {};
  // "Chicken parmesan" is not served like parmesan.
  const isDish = DISH_FOOD_GROUP_CODES.includes(food.foodGroupCode ?? "") && food.category !== "condiment";
  return isSmallServing && isDish ? {} : kind;
}

/** Returns the portions of this kind of food, and the less specific ones of its category and food group. */
export function findTypicalPortions(food: PortionedFood): { kind: TypicalPortions; group: TypicalPortions } {
  const { category, foodGroupCode = "" } = food;
  const group = {
    ...(category && PORTIONS_BY_CATEGORY[category]),
    ...(foodGroupCode === BAKED_FOOD_GROUP_CODE && BAKED_PORTIONS),
    serving: SERVING_GRAMS_BY_FOOD_GROUP[foodGroupCode],
  };
  return { kind: findKindPortions(food), group };
}
