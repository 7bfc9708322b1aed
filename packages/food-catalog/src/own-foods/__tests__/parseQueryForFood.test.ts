import { parseQueryForFood } from "../..";

test.each([
  ["five guys burger", "Five Guys burger"],
  ["five gu", "Five Guys burger"],
  ["large latte", "Latte, large"],
  ["shake 500", "Protein shake 500"],
  ["five guys burger", "Smash burger"],
  ["8 oz steak", "8oz steak"],
])("reads no amount in %j for the food %j", (query, name) => {
  expect(parseQueryForFood(query, { name }).amount).toBeNull();
});

test.each([
  ["2 five guys burgers", "Five Guys burger", { quantity: 2, unit: null }],
  ["five burgers", "Five Guys burger", { quantity: 5, unit: null }],
  ["oats 50g", "Oats 500g", { quantity: 50, unit: "g" }],
])("reads the amount in %j for the food %j", (query, name, expectedAmount) => {
  expect(parseQueryForFood(query, { name }).amount).toEqual(expectedAmount);
});
