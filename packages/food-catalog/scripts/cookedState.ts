import { COOKING_METHODS } from "../src/text/interpretQuery";
import { splitWords } from "../src/text/tokenize";
import { FOOD_GROUPS, MEAT_GROUPS } from "./foodGroups";
import type { UsdaFood } from "./readUsdaFoods";

export const MAX_DRY_WATER_PERCENT = 15;

const GROUPS_EATEN_COOKED = [...MEAT_GROUPS, FOOD_GROUPS.sausages, FOOD_GROUPS.seafood, FOOD_GROUPS.legumes];
const FOODS_EATEN_COOKED = /^(egg|potatoes|sweet potato|yam|taro|cassava|plantains|fish|caribou|moose|elk|deer),/i;
const EATEN_AS_SOLD = /^(peanut|tofu|soy flour|mollusks, oyster|fish, roe)/i;
const MILLED_GRAIN = /flour(?!.*dry)|\bbran\b|\bgerm\b|starch|cornmeal|gluten$|canned|chow mein|crunchy/i;
const UNPREPARED = /\b(mix.* unprepared|unbaked|ready-to-bake(?! or)|dry,? mix|mix, dry|refrigerated dough)\b/i;

export function isCooked({ description }: UsdaFood): boolean {
  return splitWords(description).some(word => COOKING_METHODS.has(word) || /^(cooked|fried|heated)$/.test(word));
}

/** Returns true for the raw or dry form of a food that is normally eaten cooked. */
export function isUncooked({ description, foodGroupCode, waterPercent }: UsdaFood): boolean {
  if (/, (cooked|prepared|baked|heated)\b|\bmix,? prepared/i.test(description) || EATEN_AS_SOLD.test(description)) {
    return false;
  }
  if (UNPREPARED.test(description) || /\bnoodles?\b.*\b(dry|dehydrated)\b/i.test(description)) return true;
  if (foodGroupCode === FOOD_GROUPS.grains) return !MILLED_GRAIN.test(description) && !/steamed/.test(description);
  if (foodGroupCode === FOOD_GROUPS.cereals)
    return /\b(dry|instant)\b/i.test(description) && waterPercent < MAX_DRY_WATER_PERCENT;
  if (foodGroupCode !== FOOD_GROUPS.fruits && /\buncooked\b/.test(description)) return true;
  const isEatenCooked = GROUPS_EATEN_COOKED.includes(foodGroupCode) || FOODS_EATEN_COOKED.test(description);
  return isEatenCooked && /\braw\b|(bacon|sausage).*unprepared|^Egg, .*\bdried\b/.test(description);
}
