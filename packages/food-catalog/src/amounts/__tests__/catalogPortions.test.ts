import { createFoodCatalog } from "../../createFoodCatalog";
import { parseFoodQuery } from "../parseFoodQuery";
import { resolvePortion } from "../resolvePortion";

const catalog = createFoodCatalog();

function resolveGrams(query, region?) {
  const { amount, foodName } = parseFoodQuery(query);
  return Math.round(resolvePortion(amount, catalog.searchFoods(foodName)[0], { region }).grams);
}

test.each([
  ["several pieces of a large fruit are cuts", "4 pieces mango", 120],
  ["several pieces of a steak are slices", "4 pieces steak", 120],
  ["two pieces of a vegetable are cuts", "2 pieces cucumber", 60],
  ["two pieces of fish are portions", "2 pieces salmon", 280],
  ["three pieces of chicken are smaller portions", "3 pieces chicken", 210],
  ["pieces of a candy bar are minis", "3 pieces snickers", 45],
  ["many pieces of chicken are bites", "8 pieces grilled chicken", 200],
  ["a shape without a weight is a piece", "6 strips salmon", 180],
  ["a unit may end the name", "4 carrot sticks", 28],
  ["a patty is not a link", "2 patties pork sausage", 76],
  ["a drink without sizes has those of menus", "medium hot chocolate", 450],
  ["jumbo is the food's own size", "6 jumbo shrimp", 90],
  ["a child's size is small", "kids fries", 75],
  ["a large bag of a snack is several single bags", "large bag pretzels", 75],
  ["a side is less than a main dish", "1 side lasagna", 160],
  ["a word after a count can be a unit", "5 rounds cucumber", 35],
  ["a qualifier does not hide the unit", "1 dry cup cheddar", 113],
  ["a smaller unit adds to a larger one", "1 cup 2 tbsp sugar", 227],
  ["many small items are not grams", "50 chicken wings", 1700],
  ["one piece of a fruit is the fruit", "1 piece apple", 182],
  ["a count without a unit is of whole fruits", "3 apples", 546],
  ["pieces of a sausage are links", "3 pieces bratwurst", 255],
  ["a piece of an uncounted vegetable is less than its serving", "2 pieces roasted vegetables", 40],
  ["a piece of bread is its slice", "1 piece sourdough", 50],
  ["a fraction of a container is of a retail size", "half a jar peanut butter", 175],
  ["a quarter is of a large pizza", "1/4 pizza", 213],
  ["a sliver is less than a slice", "1 sliver apple pie", 46],
  ["a size and a unit select the portion with both", "1 mini can cola", 230],
])("%s: %s", (_, query, expectedGrams) => {
  expect(resolveGrams(query)).toBe(expectedGrams);
});

test.each([
  ["1 can cola", 370, 343],
  ["1 can beer", 356, 442],
  ["1 shot vodka", 42, 23],
])("%s weighs %i g in the US and %i g in Britain", (query, americanGrams, britishGrams) => {
  expect([resolveGrams(query, "US"), resolveGrams(query, "GB")]).toEqual([americanGrams, britishGrams]);
});
