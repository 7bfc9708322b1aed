import { createTestFood, createTestItem, WHITE_RICE } from "../../../../../test/foodFixtures";
import {
  applyFoodCorrection,
  copyLoggedItem,
  createCaloriesOnlyItem,
  createDefaultItem,
  overwriteNutrient,
  swapFood,
} from "../foodItems";
import { formatItemAmount } from "../formatFood";
import { getShownNutrients, sumShownNutrients } from "../nutrition";
import { OUNCE } from "../portions";
import {
  calculateRecipePer100g,
  convertItemToIngredient,
  createIngredient,
  createRecipeFood,
  listItemIngredients,
  readRecipeInput,
  setItemIngredients,
  swapIngredient,
} from "../recipes";

const BEEF = createTestFood("Beef", { kcal: 250, proteinG: 20 });
const BEANS = createTestFood("Beans", { kcal: 100, fiberG: 6 });
const RECIPE = { ingredients: [createIngredient(BEEF, 400), createIngredient(BEANS, 600)], finishedGrams: 800 };
const SAUCE = convertItemToIngredient(createCaloriesOnlyItem("Sauce", 80));
const BOWL = { label: "bowl", grams: 200 };
const CHILLI_ITEM = createTestItem({
  ...createTestFood("Chilli", calculateRecipePer100g(RECIPE)),
  category: "mainDish",
  recipe: RECIPE,
  portions: [BOWL],
  serving: BOWL,
  grams: 200,
});

describe("calculateRecipePer100g", () => {
  test("divides the ingredients' totals by the finished weight", () => {
    expect(calculateRecipePer100g(RECIPE)).toStrictEqual({ kcal: 200, proteinG: 10, carbsG: 0, fatG: 0, fiberG: 4.5 });
  });

  test("a nutrient that one ingredient lacks gives an incomplete total", () => {
    expect(sumShownNutrients([CHILLI_ITEM]).incompleteKeys).toContain("fiberG");
  });
});

test("listItemIngredients scales the recipe to the item's amount", () => {
  expect(listItemIngredients(CHILLI_ITEM).map(ingredient => ingredient.grams)).toEqual([100, 150]);
});

describe("setItemIngredients", () => {
  const [beef, beans] = listItemIngredients(CHILLI_ITEM);

  test("a swap changes the calories by the difference and keeps the weight", () => {
    const turkey = createIngredient(createTestFood("Turkey", { kcal: 150 }), beef.grams);

    const item = setItemIngredients(CHILLI_ITEM, [turkey, beans]);

    expect([getShownNutrients(item).kcal, item.grams]).toEqual([300, 200]);
  });

  test("a removal leaves the other ingredients as they were", () => {
    expect(listItemIngredients(setItemIngredients(CHILLI_ITEM, [beans]))).toEqual([beans]);
  });

  test("one bowl stays one bowl", () => {
    const expectedBowl = { label: "bowl", grams: 120 };

    expect(setItemIngredients(CHILLI_ITEM, [beans])).toMatchObject({
      grams: 120,
      serving: expectedBowl,
      portions: [expectedBowl],
    });
  });

  test("an ounce keeps its weight", () => {
    expect(setItemIngredients({ ...CHILLI_ITEM, serving: OUNCE }, [beans]).serving).toEqual(OUNCE);
  });

  test("an added quick add counts, and leaves the dish without a weight", () => {
    const item = setItemIngredients(CHILLI_ITEM, [beef, beans, SAUCE]);

    expect([getShownNutrients(item).kcal, formatItemAmount(item)]).toEqual([480, "1 serving"]);
  });

  test("rejects an empty list", () => {
    expect(() => setItemIngredients(CHILLI_ITEM, [])).toThrow("ingredients must not be empty");
  });
});

test.each([
  ["a swap to a dish", () => swapFood(createTestItem(), CHILLI_ITEM)],
  ["a copy of a logged dish", () => copyLoggedItem(CHILLI_ITEM)],
])("%s has its recipe and category", (_, createItem) => {
  expect(createItem()).toMatchObject({ recipe: RECIPE, category: "mainDish" });
});

test.each([
  ["a swap to a plain food", () => swapFood(CHILLI_ITEM, WHITE_RICE)],
  ["a correction without a recipe", () => applyFoodCorrection(CHILLI_ITEM, WHITE_RICE)],
  ["an overwritten nutrient", () => overwriteNutrient(CHILLI_ITEM, "kcal", 300)],
])("%s drops the recipe", (_, createItem) => {
  expect(createItem().recipe).toBeUndefined();
});

describe("swapIngredient", () => {
  const beans = swapIngredient(createIngredient(BEEF, 100), createTestItem(BEANS));

  test("a second swap still names the first ingredient", () => {
    expect(swapIngredient(beans, createTestItem()).replaced).toMatchObject({ name: "Beef", kcal: 250 });
  });

  test("swapping back clears the record", () => {
    expect(swapIngredient(beans, createTestItem(BEEF)).replaced).toBeUndefined();
  });

  test("the replaced calories follow the amount of the dish", () => {
    const item = setItemIngredients(CHILLI_ITEM, [beans]);

    expect(listItemIngredients({ ...item, grams: item.grams * 2 })[0].replaced.kcal).toBe(500);
  });
});

describe("an own recipe", () => {
  const input = { name: "Chilli", ingredients: RECIPE.ingredients, portionCount: 4, cookedGrams: null };
  const cases = [
    ["portions", {}, "1 portion · 250 g", 400],
    ["a cooked weight", { portionCount: null, cookedGrams: 800 }, "100 g", 200],
    ["a cooked weight equal to the raw one", { portionCount: null, cookedGrams: 1000 }, "100 g", 160],
    ["both", { cookedGrams: 800 }, "1 portion · 200 g", 400],
    ["an ingredient of unknown weight", { ingredients: [...RECIPE.ingredients, SAUCE] }, "1 portion", 420],
  ];

  test.each(cases)("with %s has the matching default amount", (_, overrides, expectedAmount, expectedKcal) => {
    const item = createDefaultItem(createRecipeFood("recipe:1", { ...input, ...overrides }));

    expect([formatItemAmount(item), getShownNutrients(item).kcal]).toEqual([expectedAmount, expectedKcal]);
  });

  test.each(cases)("with %s reads back as it was entered", (_, overrides) => {
    expect(readRecipeInput(createRecipeFood("recipe:1", { ...input, ...overrides }))).toEqual({
      ...input,
      ...overrides,
    });
  });
});
