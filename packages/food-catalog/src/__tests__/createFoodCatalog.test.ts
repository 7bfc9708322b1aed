import { createFoodCatalog } from "..";

const catalog = createFoodCatalog();
const getAlternativeNames = food => catalog.getAlternatives(food).map(({ name }) => name);

describe("getFood", () => {
  it("returns USDA's values with an everyday name", () => {
    expect(catalog.getFood("20037")).toEqual({
      id: "20037",
      name: "Brown rice",
      detail: "Long-grain, cooked",
      usdaDescription: "Rice, brown, long-grain, cooked",
      foodGroupCode: "2000",
      isUncooked: false,
      per100g: { kcal: 123, proteinG: 2.74, carbsG: 25.58, fatG: 0.97 },
      portions: [{ label: "cup", grams: 202 }],
    });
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

  it.each(["caesar salad", "egg salad", "oat milk", "sushi", "carrot cake", "table", "sauce"])(
    "is not confident about %s",
    foodName => {
      expect(catalog.matchFood(foodName).isConfident).toBe(false);
    },
  );

  it("lists the words that the food does not account for", () => {
    expect(catalog.matchFood("chicken tikka masala").unmatchedWords).toEqual(["tikka", "masala"]);
  });

  it.each(["", "hello", "grilled halloumi"])("returns null for %j", foodName => {
    expect(catalog.matchFood(foodName)).toBeNull();
  });
});

describe("getAlternatives", () => {
  it.each([
    ["white rice", ["Brown rice", "Quinoa", "Couscous", "Pasta"]],
    ["whole milk", ["Skim milk", "Soy milk", "Almond milk"]],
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
    expect(getAlternativeNames({ name: "Chicken tikka masala" })[0]).toBe("Chicken breast");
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
