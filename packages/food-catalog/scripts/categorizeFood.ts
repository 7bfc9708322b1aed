import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import { FOOD_GROUPS } from "./foodGroups";
import type { UsdaFood } from "./readUsdaFoods";

type CategoryRule = [pattern: RegExp, category: FoodCategory];

const PREPARED_FOOD_RULES: CategoryRule[] = [
  [/pizza(?! rolls| hut, bread)/i, "pizza"],
  [/^McDONALD'S, (peanuts|.* (sauce|dressing|dip|vinaigrette)$)/i, "condiment"],
  [/salad(?!.*(sandwich|sub))|coleslaw/i, "salad"],
  [
    /sandwich|burger|\bsub\b|whopper|big mac|pounder|wrap|burrito|taco\b(?! bell)|dog\b|mcmuffin|mcgriddle/i,
    "sandwich",
  ],
  [/shake|smoothie/i, "coldDrink"],
  [/sundae|ice cream|mcflurry|apple pie|cookie|parfait|arroz con leche/i, "dessert"],
  [/soup|stew\b|chili\b/i, "soup"],
  [/biscuit|croissant|bagel|muffin|hotcake|toast|bread(stick)?\b/i, "bread"],
  [/fries|potato|hash brown|onion rings/i, "vegetable"],
  [/nugget|tenders|strips|chicken (fingers|tenderloin)|fried chicken/i, "poultry"],
];

/** The category of each food group, then the rules for its exceptions. The first matching rule applies. */
const CATEGORIES_BY_FOOD_GROUP: Record<string, [FoodCategory, ...CategoryRule[]]> = {
  [FOOD_GROUPS.dairyAndEggs]: ["dairy", [/^eggs?\b/i, "egg"], [/^butter\b/i, "fat"], [/^ice cream/i, "dessert"]],
  [FOOD_GROUPS.spices]: ["condiment"],
  [FOOD_GROUPS.fats]: ["fat", [/dressing|mayo|sandwich spread/i, "condiment"]],
  [FOOD_GROUPS.poultry]: ["poultry"],
  [FOOD_GROUPS.soupsAndSauces]: ["soup", [/^(?!.*soup).*(sauce|gravy|salsa|dip\b|wasabi)/i, "condiment"]],
  [FOOD_GROUPS.sausages]: ["meat", [/^(chicken|turkey)/i, "poultry"]],
  [FOOD_GROUPS.cereals]: ["cereal"],
  [FOOD_GROUPS.fruits]: [
    "fruit",
    [/concentrate.*undiluted|^(lemon|lime) juice|^(lemon|orange) peel/i, "condiment"],
    [/^(?!lemon |lime )[^,]*\b(juice|nectar|smoothie)\b/i, "coldDrink"],
    [/^olives/i, "vegetable"],
  ],
  [FOOD_GROUPS.pork]: ["meat"],
  [FOOD_GROUPS.vegetables]: [
    "vegetable",
    [/^[^,]*(juice|smoothie)/i, "coldDrink"],
    [/catsup|relish|^tomato (products|sauce)|^yeast/i, "condiment"],
    [/^potato salad/i, "salad"],
  ],
  [FOOD_GROUPS.nuts]: ["nut", [/coconut water/i, "coldDrink"], [/coconut (milk|cream)/i, "condiment"]],
  [FOOD_GROUPS.beef]: ["meat"],
  [FOOD_GROUPS.beverages]: [
    "coldDrink",
    [/^alcoholic/i, "alcohol"],
    [/syrup$|frozen concentrate(?!.*prepared)|concentrated/i, "condiment"],
    [/^(?!.*(ready.to.drink|iced)).*\b(coffee|tea|cocoa)\b/i, "hotDrink"],
  ],
  [FOOD_GROUPS.seafood]: ["fish"],
  [FOOD_GROUPS.legumes]: [
    "legume",
    [/^peanut/i, "nut"],
    [/soymilk|yogurt|creamer/i, "dairy"],
    [/^soy sauce|^miso/i, "condiment"],
  ],
  [FOOD_GROUPS.lambVealAndGame]: ["meat"],
  [FOOD_GROUPS.bakedProducts]: [
    "bread",
    [/cookie|wafer|graham/i, "sweet"],
    [/cracker/i, "snack"],
    [/\b(cheese|coffee|cup|fruit)?cakes?\b|\bpies?\b|doughnut|pastr|strudel|eclair|cream puff/i, "dessert"],
    [/^leavening/i, "condiment"],
  ],
  [FOOD_GROUPS.sweets]: [
    "sweet",
    [/^(?!cand).*(ice cream|frozen|pudding|dessert|custard|flan|sherbet|mousse|pie filling)/i, "dessert"],
  ],
  [FOOD_GROUPS.grains]: ["grain"],
  [FOOD_GROUPS.snacks]: ["snack"],
  [FOOD_GROUPS.nativeFoods]: [
    "mainDish",
    [/^oil|, (subcutaneous )?fat \(/i, "fat"],
    [/nuts, (roasted|beaked)/i, "nut"],
    [/^(tortilla|bread|frybread)/i, "bread"],
    [/roots|seedlings|leaves/i, "vegetable"],
    [/^(fish|salmon|steelhead|smelt|octopus|cockles)/i, "fish"],
    [/^(caribou|moose|elk|deer|seal|sea lion|whale|walrus|bear|buffalo|mutton|squirrel)/i, "meat"],
    [/^\w*(berries|cherries)/i, "fruit"],
    ...PREPARED_FOOD_RULES,
  ],
};

export function categorizeFood({ foodGroupCode, description }: UsdaFood): FoodCategory {
  if (/\b(separable|external|seam|subcutaneous|intermuscular|leaf) fat\b|backfat|suet/.test(description)) return "fat";
  const [groupCategory, ...rules] = CATEGORIES_BY_FOOD_GROUP[foodGroupCode] ?? ["mainDish", ...PREPARED_FOOD_RULES];
  return rules.find(([pattern]) => pattern.test(description))?.[1] ?? groupCategory;
}
