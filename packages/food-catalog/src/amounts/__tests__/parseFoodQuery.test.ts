import fc from "fast-check";

import { parseFoodQuery } from "../parseFoodQuery";

test.each([
  ["150g chicken", "chicken", 150, "g"],
  ["150 grams of Chicken breast", "Chicken breast", 150, "g"],
  ["2 eggs", "eggs", 2, null],
  ["an apple", "apple", 1, null],
  ["half a cup of rice", "rice", 0.5, "cup"],
  ["a half-cup of rice", "rice", 0.5, "cup"],
  ["three quarters of a cup of oats", "oats", 0.75, "cup"],
  ["1 1/2 cups milk", "milk", 1.5, "cup"],
  ["1½ tbsp honey", "honey", 1.5, "tbsp"],
  ["one and a half bananas", "bananas", 1.5, null],
  ["a cup and a half of pasta", "pasta", 1.5, "cup"],
  ["1,5 kg potatoes", "potatoes", 1.5, "kg"],
  ["0,250 kg beef", "beef", 0.25, "kg"],
  ["1,000 ml water", "water", 1000, "ml"],
  [".5 lb beef", "beef", 0.5, "lb"],
  ["8 fl oz milk", "milk", 8, "fl oz"],
  ["a couple of eggs", "eggs", 2, null],
  ["half a dozen oysters", "oysters", 6, null],
  ["two hundred and fifty grams of rice", "rice", 250, "g"],
  ["twenty-five almonds", "almonds", 25, null],
  ["2x150g yogurt", "yogurt", 300, "g"],
  ["two 6-oz steaks", "steaks", 12, "oz"],
  ["two 0.5l beers", "beers", 1, "l"],
  ["1 kg 200 g rice", "rice", 1200, "g"],
  ["1 lb (16 oz) steak", "steak", 16, "oz"],
  ["1 lb 4 oz steak", "steak", 20, "oz"],
  ["a 330 ml can of cola", "cola", 330, "ml"],
  ["1 cup (240 ml) milk", "milk", 240, "ml"],
  ["slice of toast", "toast", 1, "slice"],
  ["3 slices of a large pizza", "pizza", 3, "slice"],
  ["3 bacon slices", "bacon", 3, "slice"],
  ["200 ml 2% milk", "2% milk", 200, "ml"],
  ["a can of 7 up", "7 up", 1, "can"],
  ["a quarter pounder", "quarter pounder", 1, null],
  ["a pot pie", "pot pie", 1, null],
])("reads the leading amount of %j", (text, foodName, quantity, unit) => {
  expect(parseFoodQuery(text)).toEqual({ foodName, amount: { quantity, unit } });
});

test.each([
  ["chicken 150 g", "chicken", 150, "g"],
  ["chicken, 150g", "chicken", 150, "g"],
  ["chicken (150 g)", "chicken", 150, "g"],
  ["chicken - 5 oz", "chicken", 5, "oz"],
  ["chicken 150", "chicken", 150, "g"],
  ["eggs x2", "eggs", 2, null],
  ["rice half a cup", "rice", 0.5, "cup"],
  ["2 slices of bread (60 g)", "bread", 60, "g"],
])("reads the trailing amount of %j", (text, foodName, quantity, unit) => {
  expect(parseFoodQuery(text)).toEqual({ foodName, amount: { quantity, unit } });
});

test.each([
  "2% milk",
  "milk 2%",
  "2 percent milk",
  "7 up",
  "7up",
  "85% lean",
  "ground beef 80/20",
  "half and half",
  "Big Mac",
  "pound cake",
  "quarter pounder",
  "3 musketeers",
  "7 grain bread",
  "medium grain rice",
  "V8",
  "3017620422003",
])("finds no amount in the name %j", text => {
  expect(parseFoodQuery(text)).toEqual({ foodName: text, amount: null });
});

test("does not read a time of day as a count", () => {
  expect(parseFoodQuery("burger at 12").amount).toBeNull();
});

test("reads a size", () => {
  expect(parseFoodQuery("2 large eggs").amount).toEqual({ quantity: 2, unit: null, size: "large" });
});

test.each([
  ["a few crackers", 3],
  ["2-3 eggs", 2.5],
  ["two or three eggs", 2.5],
])("marks the quantity of %j as approximate", (text, quantity) => {
  expect(parseFoodQuery(text).amount).toEqual({ quantity, unit: null, isApproximate: true });
});

describe("half-typed text", () => {
  test.each(["a", "an", "ten", "half"])("keeps %j as the start of a name", text => {
    expect(parseFoodQuery(text)).toEqual({ foodName: text, amount: null });
  });

  test.each(["", " ", "150", "150 g", "1,", "1/", "half a cup of", "a couple of"])("has no name for %j", text => {
    expect(parseFoodQuery(text).foodName).toBe("");
  });

  test.each(["chicken 150 grams", "chicken 1/2 cup", "chicken 0,5 kg"])("keeps the name while %j is typed", text => {
    for (let length = "chicken".length; length <= text.length; length += 1) {
      expect(parseFoodQuery(text.slice(0, length)).foodName).toBe("chicken");
    }
  });
});

test("returns a positive finite quantity or no amount for any text", () => {
  const word = fc.oneof(fc.constantFrom("a", "half", "of", "x", "0", "1/0", "2", "1e9", "-", "g", "cup"), fc.string());
  fc.assert(
    fc.property(fc.array(word), words => {
      const quantity = parseFoodQuery(words.join(" ")).amount?.quantity ?? 1;
      return quantity > 0 && Number.isFinite(quantity);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});

test.each([
  ["Starbucks venti latte", { foodName: "Starbucks latte", amount: { quantity: 1, unit: null, size: "large" } }],
  ["McDonald's Big Breakfast", { foodName: "McDonald's Big Breakfast", amount: null }],
])("reads only a menu size after the company in %j", (query, expected) => {
  expect(parseFoodQuery(query)).toEqual(expected);
});
