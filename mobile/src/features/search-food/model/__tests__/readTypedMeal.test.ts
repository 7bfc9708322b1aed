import { createFoodCatalog, parseDescription } from "@steadyplate/food-catalog";

import {
  createOwnFoodStore,
  formatItemAmount,
  getShownNutrients,
  listDraftItems,
  listSavedMealItems,
} from "@/entities/food";
import { sumBy } from "@/shared/lib/numbers";

import { createTestAccount, openStores } from "../../../../../test/createTestAccount";
import { createImportedFood, createTestFood } from "../../../../../test/foodFixtures";
import { RICE_BOWL } from "../../../../../test/recipeFixtures";
import { readTypedMeal } from "../readTypedMeal";
import { searchLocalFoods } from "../searchResults";

const catalog = createFoodCatalog();

function readItems(query, { ownFoods = [], region } = {}) {
  const request = { catalog, query, region, foodUnit: "g" };
  const { yourFoods, everydayFoods, genericFoods } = searchLocalFoods(request, ownFoods);
  const meal = readTypedMeal(request, ownFoods, [...yourFoods, ...everydayFoods, ...genericFoods].length > 0);
  return meal && listDraftItems(meal);
}

test.each([
  ["2 eggs, 150g rice and a latte", 3],
  ["150g banana, brown rice 200", 2],
  ["100g chicken 150g rice", 2],
  ["apple + banana", 2],
  ["coffee and cake", 2],
  ["2 eggs on toast", 2],
  ["salmon rice", 2],
  ["fish and chips and a cola", 2],
])("%j is %i foods", (query, expectedCount) => {
  expect(readItems(query)).toHaveLength(expectedCount);
});

test.each([
  "fish and chips",
  "mac and cheese",
  "macaroni and chee",
  "2 gin and tonics",
  "ham and cheese sandwich",
  "ham and cheese sand",
  "spaghetti with meatballs",
  "chicken rice",
  "0,5 l beer",
  "2 eggs and",
  "beans on toast",
  "half an avocado",
  "1 peanut but",
  "Starbucks latte",
  "wombat salad",
  "turnip pizza",
])("%j stays one food", query => {
  expect(readItems(query)).toBeNull();
});

test.each([
  ["burger at 12", "a burger"],
  ["2 burgers at 12:30", "2 burgers"],
  ["I had a banana", "a banana"],
  ["150g rice for lunch", "150g rice"],
  ["3 egg omelette", "3 pieces of omelette"],
  ["half a chicken", "half a roast chicken"],
  ["whole pizza", "a pizza"],
])("%j is offered as %j", (query, equivalentText) => {
  const [{ name, grams }] = parseDescription(catalog, equivalentText).items;

  expect(readItems(query)).toMatchObject([{ name, grams }]);
});

test("an own food whose name has “and” stays one food", () => {
  const ownFoods = [createTestFood("Apple and banana")];

  expect(readItems("apple and banana, 2 eggs", { ownFoods })[0].name).toBe("Apple and banana");
});

test("ounces stay in ounces", () => {
  expect(formatItemAmount(readItems("6 oz salmon and a banana")[0])).toBe("6 oz · 170 g");
});

test("a dish keeps its recipe when its grams are rounded", () => {
  expect(readItems("7 oz pad thai and a banana")[0].recipe).toBeDefined();
});

test.each(["hot chocolate 140 cal", "zorvik 140 cal"])("%j is one food with the stated calories", query => {
  expect(readItems(query).map(item => getShownNutrients(item).kcal)).toEqual([140]);
});

test("a dish without an ingredient is one food", () => {
  expect(readItems("burger no bun").map(({ name }) => name)).toEqual([expect.stringMatching(/^Burger, no .*bun$/)]);
});

test("the region decides what chips are", () => {
  const [britishChips, americanChips] = ["GB", "US"].map(region => readItems("100g chips, a banana", { region })[0]);

  expect(britishChips.per100g.kcal).toBeLessThan(americanChips.per100g.kcal);
});

describe("an own food of unknown weight", () => {
  const ownFoods = [createImportedFood("Rice", 400), createImportedFood("Zorvik", 90)];

  test("is counted in servings", () => {
    expect(getShownNutrients(readItems("2 zorviks, a banana", { ownFoods })[0]).kcal).toBe(180);
  });

  test("gives way to the catalog for a mass", () => {
    expect(readItems("150g rice, a banana", { ownFoods })[0]).toMatchObject({ name: "White rice", grams: 150 });
  });

  test("is one serving, marked as a guess, for a mass that the catalog cannot supply", () => {
    const [item] = readItems("150g zorvik, a banana", { ownFoods });

    expect([formatItemAmount(item), item.roughGuess]).toEqual(["1 serving", true]);
  });

  test.each(["zorvik 150 cal", "2 zorviks 150 cal", "150g zorvik 150 cal", "zorvik and a banana, 150 cal total"])(
    "has the calories stated in %j",
    query => {
      expect(sumBy(readItems(query, { ownFoods }), item => getShownNutrients(item).kcal)).toBe(150);
    },
  );
});

test.each([
  ["60g protein cookie 300 cal", { kcal: 300 }],
  ["protein cookie 30g protein, a banana", { kcal: 200, proteinG: 30 }],
  ["60g protein cookie, a banana", { kcal: 270 }],
])("a saved meal of %j has %j after its own food is corrected", (query, expectedNutrients) => {
  const portions = [{ label: "serving", grams: 50 }];
  const cookie = { ...createTestFood("Protein cookie", { kcal: 400 }), foodKey: "manual:1", portions };
  const ownFoodStore = openStores(createTestAccount().services).getStore(createOwnFoodStore);
  ownFoodStore.getState().saveItems([{ ...cookie, per100g: { kcal: 450 } }]);

  const [item] = listSavedMealItems({ items: readItems(query, { ownFoods: [cookie] }) }, ownFoodStore.getState());

  expect(getShownNutrients(item)).toMatchObject(expectedNutrients);
});

test.each([
  ["dhal and 2 chapatis", "Easy dhal", { name: "Easy dhal", foodKey: RICE_BOWL.foodKey, grams: 250 }],
  ["300g chilli and a beer", "Big chilli", { name: "Big chilli", grams: 300 }],
  ["2 portions of soup and bread", "Leek soup", { name: "Leek soup", grams: 500 }],
  ["rice and a beer", "Rice bowl", { name: "White rice" }],
  ["lamb curry and a beer", "Chicken curry", { name: "Lamb curry" }],
])("%j with the own recipe %j starts with %j", (query, name, expectedItem) => {
  expect(readItems(query, { ownFoods: [{ ...RICE_BOWL, name }], region: "GB" })[0]).toMatchObject(expectedItem);
});
