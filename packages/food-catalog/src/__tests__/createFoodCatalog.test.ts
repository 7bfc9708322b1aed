import { createFoodCatalog } from "..";

const catalog = createFoodCatalog();
const getAlternativeNames = food => catalog.getAlternatives(food).map(({ name }) => name);

describe("getFood", () => {
  it("returns USDA's values with an everyday name", () => {
    expect(catalog.getFood("20037")).toEqual({
      id: "20037",
      name: "Brown rice",
      detail: "Long-grain, cooked",
      foodGroupCode: "2000",
      isUncooked: false,
      per100g: {
        kcal: 123,
        proteinG: 2.74,
        carbsG: 25.58,
        fatG: 0.97,
        fiberG: 1.6,
        sugarG: 0.24,
        saturatedFatG: 0.26,
        sodiumMg: 4,
      },
      category: "grain",
      recipe: null,
      portions: [
        { label: "cup", grams: 202 },
        { label: "pouch", grams: 250 },
      ],
      countPortion: null,
    });
  });

  it("leaves out a nutrient that USDA has not measured", () => {
    expect(catalog.getFood("09523").per100g).not.toHaveProperty("fiberG");
  });

  it("returns a dish whose ingredients add up to its energy", () => {
    const { per100g, recipe } = catalog.getFood("dish-latte");

    const kcal = recipe.ingredients.reduce((sum, { food, grams }) => sum + (food.per100g.kcal * grams) / 100, 0);

    expect(kcal).toBeCloseTo((per100g.kcal * recipe.finishedGrams) / 100, 0);
  });

  it("returns null for an unknown id", () => {
    expect(catalog.getFood("99999")).toBeNull();
  });
});

describe("matchFood", () => {
  it.each([
    ["toast", "White toast"],
    ["mayo", "Mayonnaise"],
    ["steamed broccoli", "Broccoli"],
    ["chopped walnuts", "Walnuts"],
    ["brocoli", "Broccoli"],
  ])("is confident that %s is %s", (foodName, name) => {
    expect(catalog.matchFood(foodName)).toMatchObject({ food: { name }, isConfident: true, unmatchedWords: [] });
  });

  it.each(["zorblat salad", "turnip milk", "table", "powder"])("is not confident about %s", foodName => {
    expect(catalog.matchFood(foodName).isConfident).toBe(false);
  });

  it("lists the words that the food does not account for", () => {
    expect(catalog.matchFood("zorblat xqzvw chicken").unmatchedWords).toEqual(["zorblat", "xqzvw"]);
  });

  it.each(["", "hello", "grilled zorblat"])("returns null for %j", foodName => {
    expect(catalog.matchFood(foodName)).toBeNull();
  });
});

describe("findFoodByName", () => {
  it.each([
    ["Tomatoes", "Tomato"],
    ["mac n cheese", "Macaroni and cheese"],
    ["mac cheese", "Macaroni and cheese"],
    ["coke zero", "Diet cola"],
  ])("finds %s", (name, expectedName) => {
    expect(catalog.findFoodByName(name)).toMatchObject({ food: { name: expectedName }, isCommon: true });
  });

  it.each(["", "chicken and salad", "orange juice orange", "chedd"])("returns null for %j", name => {
    expect(catalog.findFoodByName(name)).toBeNull();
  });

  it("marks a rarely eaten food as not common", () => {
    expect(catalog.findFoodByName("goose").isCommon).toBe(false);
  });
});

describe("correctWord", () => {
  it.each([
    ["eggs", "eggs"],
    ["slamon", "salmon"],
    ["peanutbutter", "peanut butter"],
    ["xqzvw", null],
  ])("corrects %s to %s", (word, expectedWord) => {
    expect(catalog.correctWord(word)).toBe(expectedWord);
  });
});

describe("getAlternatives", () => {
  it.each([
    ["white rice", ["Brown rice", "Quinoa", "Couscous", "Pasta"]],
    ["whole milk", ["Skim milk", "Oat milk", "Soy milk", "Almond milk"]],
    ["oat milk", ["Whole milk", "Soy milk"]],
    ["latte", ["Oat milk latte", "Cappuccino"]],
    ["crab salad", ["Shrimp salad"]],
    ["potato salad", ["Garden salad", "Caesar salad"]],
    ["swordfish", ["Salmon", "Cod"]],
    ["big mac", ["Hamburger", "Grilled chicken sandwich"]],
  ])("suggests likely swaps for %s", (query, expectedNames) => {
    expect(getAlternativeNames(catalog.searchFoods(query)[0])).toEqual(expect.arrayContaining(expectedNames));
  });

  it.each(["pasta", "dry pasta", "chicken breast", "raw chicken breast", "teff"])("keeps the state of %s", query => {
    const [food] = catalog.searchFoods(query);
    const states = catalog.getAlternatives(food).map(({ isUncooked }) => isUncooked);
    expect(new Set(states)).toEqual(new Set([food.isUncooked]));
  });

  it("repeats no name, including the food's own", () => {
    const names = ["Salmon", ...catalog.getAlternatives(catalog.getFood("15237"), 40).map(({ name }) => name)];
    expect(new Set(names).size).toBe(names.length);
  });

  it("starts with the closest catalog food for a name from elsewhere", () => {
    expect(getAlternativeNames({ name: "Zorblat chicken" })[0]).toBe("Chicken breast");
  });

  it("leaves out the catalog food of the same name", () => {
    expect(getAlternativeNames({ name: "white rice" })[0]).toBe("Brown rice");
  });

  it("returns nothing for a name that matches no food", () => {
    expect(getAlternativeNames({ name: "xqzvw" })).toEqual([]);
  });

  it("respects the limit", () => {
    expect(catalog.getAlternatives({ name: "White rice" }, 3)).toHaveLength(3);
  });
});

test("the alternatives to cooked oatmeal include no dry cereal", () => {
  const alternatives = catalog.getAlternatives({ id: "08121", name: "Oatmeal" });
  expect(alternatives.filter(food => food.per100g.kcal > 250)).toEqual([]);
});

test.each(["ids", "rankings", "terms"])("the generated %s are ASCII, which Hermes stores in one byte each", key => {
  const catalogFile = require("../../generated/catalog.json");

  expect(catalogFile[key].match(/\P{ASCII}/gu)).toBeNull();
});
