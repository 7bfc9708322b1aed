import fc from "fast-check";

import { parseFoodQuery } from "../parseFoodQuery";
import { resolvePortion } from "../resolvePortion";

const RICE = { name: "White rice", portions: [{ label: "cup", grams: 158 }] };
const BANANA = { name: "Banana", portions: [{ label: "cup, mashed", grams: 225 }] };
const UNKNOWN_FOOD = { name: "Zorblat", portions: [] };

function resolveText(amountText, food) {
  return resolvePortion(parseFoodQuery(`${amountText} food`).amount, food);
}

test("converts a mass without a serving", () => {
  expect(resolveText("4 oz", RICE)).toEqual({ grams: expect.closeTo(113.4, 1), serving: null, isGuess: false });
});

test("multiplies the food's own portion", () => {
  expect(resolveText("half a cup", RICE)).toEqual({ grams: 79, serving: RICE.portions[0], isGuess: false });
});

test("converts a volume with the density of the food's own portion", () => {
  const oil = { name: "Olive oil", portions: [{ label: "tablespoon", grams: 13.5 }] };
  expect(resolveText("100 ml", oil).grams).toBeCloseTo(91.3, 1);
});

test("marks a volume of unknown density as a guess", () => {
  expect(resolveText("200 ml", UNKNOWN_FOOD)).toMatchObject({ grams: 200, isGuess: true });
});

test("counts whole items when the food lists only cups", () => {
  expect(resolveText("2", BANANA)).toMatchObject({ grams: 236, isGuess: false });
});

test("reads half of a food that comes in small pieces as half a serving", () => {
  const fries = { name: "French fries", portions: [] };
  expect(resolveText("half", fries)).toMatchObject({ grams: resolvePortion(null, fries).grams / 2, isGuess: true });
});

test("names a count after the food's own portion of the same weight", () => {
  const egg = { name: "Egg", portions: [{ label: "large", grams: 50 }] };
  expect(resolveText("2", egg).serving).toEqual({ label: "large", grams: 50 });
});

test("takes the kind of food from the last noun of its name", () => {
  expect(resolveText("a slice", { name: "Apple pie", portions: [] }).grams).toBe(130);
});

test("takes the kind of food from its noun when the variety is unknown", () => {
  expect(resolveText("a slice", { name: "Tilsit cheese", portions: [] }).grams).toBe(24);
});

test.each([
  ["2", "Protein cookie", 60, 120],
  ["1", "Margherita pizza", 335, 335],
  ["20", "Roasted almonds", 28, 26],
  ["2 sticks", "String cheese", 24, 48],
  ["1 stick", "Irish butter", 14, 113],
])("%s of the own food %j with a serving of %i g weigh %i g", (count, name, servingGrams, grams) => {
  expect(resolveText(count, { name, portions: [{ label: "serving", grams: servingGrams }] }).grams).toBe(grams);
});

test("serves a dry food by its dry weight", () => {
  const dryPasta = { name: "Pasta", detail: "Dry", foodGroupCode: "2000", portions: [] };
  expect(resolvePortion(null, dryPasta).grams).toBe(65);
});

test("does not serve a dish like the topping that ends its name", () => {
  expect(resolvePortion(null, { name: "Chicken parmesan", foodGroupCode: "3600", portions: [] }).grams).toBe(280);
});

test("prefers the food's own item to that of its kind", () => {
  const portions = [{ label: "cookie", grams: 7 }];
  expect(resolveText("4", { name: "Ginger cookies", portions }).grams).toBe(28);
});

test("counts pieces instead of servings for a food without an item weight", () => {
  expect(resolveText("10", { name: "Potato chips", portions: [] }).grams).toBe(20);
});

test("scales an item by its size", () => {
  const [small, medium, large] = ["small", "medium", "large"].map(size => resolveText(`a ${size}`, BANANA).grams);
  expect([small < medium, medium < large]).toEqual([true, true]);
});

test("reads a medium fries as a serving", () => {
  expect(resolveText("a medium", { name: "French fries", portions: [] }).grams).toBe(117);
});

test("marks an informal measure as a guess", () => {
  expect(resolveText("a handful", { name: "Almonds", portions: [] })).toMatchObject({ grams: 28, isGuess: true });
});

test("reads an implausible count as grams", () => {
  expect(resolveText("150", RICE)).toEqual({ grams: 150, serving: null, isGuess: true });
});

test("prefers the labelled serving of a food from outside the catalog", () => {
  const product = { name: "Vanilla yogurt", portions: [{ label: "serving", grams: 125 }] };
  expect(resolveText("2 servings", product).grams).toBe(250);
});

test.each([
  ["kind", { name: "Butter", portions: [{ label: "cup", grams: 227 }] }, 7],
  ["food group", { ...UNKNOWN_FOOD, foodGroupCode: "1200" }, 28],
  ["default", UNKNOWN_FOOD, 100],
])("guesses a missing amount from the %s", (_, food, grams) => {
  expect(resolvePortion(null, food)).toMatchObject({ grams, isGuess: true });
});

test("returns grams equal to the quantity times the serving for every household unit", () => {
  const amount = fc.record({
    quantity: fc.double({ min: 0.1, max: 20, noNaN: true }),
    unit: fc.constantFrom(null, "cup", "ml", "bowl", "plate", "slice", "piece", "can", "pinch", "serving"),
    size: fc.constantFrom(undefined, "small", "medium", "large"),
  });
  fc.assert(
    fc.property(amount, fc.constantFrom(RICE, BANANA, UNKNOWN_FOOD), (foodAmount, food) => {
      const { grams, serving } = resolvePortion(foodAmount, food);
      return grams > 0 && grams === foodAmount.quantity * serving.grams;
    }),
    { seed: 1 },
  );
});
