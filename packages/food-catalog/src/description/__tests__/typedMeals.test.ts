import { parseIngredientList } from "../parseIngredientList";
import { catalog, matchNames, parseItems, parseText, sumKcal } from "./helpers";

describe("sources", () => {
  test.each([
    "an apple from the farmers market",
    "an apple from the fruit bowl",
    "an apple at a wine bar",
    "an apple during coffee break",
    "at the pizza party I had an apple",
    "an apple from 7-11",
  ])("adds nothing for the source in %j", description => {
    expect(parseText(description)).toMatchObject({ items: [{ name: "Apple", grams: 182 }], unmatchedPhrases: [] });
  });

  test("counts the food that a piece was taken from", () => {
    expect(parseItems("2 squares from a chocolate bar")).toMatchObject(matchNames(["chocolate"]));
  });
});

describe("combo meals", () => {
  test.each([
    ["whopper meal", ["whopper", "fries", "^cola"]],
    ["egg mcmuffin meal", ["mcmuffin", "hash brown", "coffee"]],
    ["big mac meal no fries", ["big mac", "^cola"]],
    ["big mac meal no drink", ["big mac", "fries"]],
    ["whopper meal with onion rings", ["whopper", "^cola", "onion rings"]],
    ["4 piece nugget happy meal", ["nuggets", "fries", "juice"]],
    ["burrito meal prep", ["burrito"]],
  ])("lists the parts of %j", (description, names) => {
    expect(parseItems(description)).toMatchObject(matchNames(names));
  });

  test("multiplies every part by the count of meals", () => {
    expect(sumKcal("2 big mac meals")).toBeCloseTo(2 * sumKcal("big mac meal"));
  });

  test("gives the size to the side and the drink", () => {
    expect(sumKcal("large big mac meal")).toBeCloseTo(sumKcal("big mac, large fries, large cola"));
  });

  test("applies stated calories to the whole meal", () => {
    expect(sumKcal("big mac meal 1080 cal")).toBeCloseTo(1080);
  });
});

test.each([
  ["banana and blueberry muffin", ["banana", "blueberry muffin"]],
  ["omelette and tomato soup", ["omelet", "tomato soup"]],
  ["pancakes syrup sausage", ["pancakes", "syrup", "sausage"]],
  ["chili crackers milk", ["chili", "crackers", "milk"]],
  ["beef stew tomato soup", ["beef stew", "tomato soup"]],
  ["cake coffee", ["cake", "^coffee$"]],
  ["salmon and veg potatoes", ["salmon", "vegetables", "potato"]],
  ["sweet and sour chicken with rice", ["sweet and sour chicken", "rice"]],
  ["ice cream with mango", ["ice cream", "^mango"]],
  ["hot chocolate steak coleslaw", ["hot chocolate", "steak", "coleslaw"]],
  ["200 g rice chicken curry", ["rice", "chicken curry"]],
  ["nuggets with pretzels", ["chicken nuggets", "pretzels"]],
  ["chicken rice and beans", ["chicken breast", "rice", "beans"]],
  ["sushi and miso soup", ["sushi", "miso soup"]],
  ["hot dog pretzels", ["hot dog", "pretzels"]],
  ["burrito with rice and beans", ["^burrito", "rice and beans"]],
  ["cake with hot chocolate", ["cake", "hot chocolate"]],
  ["five guys and cake", ["burger", "cake"]],
  ["half chicken with rice", ["roast chicken", "rice"]],
])("counts each food of the list %j", (description, names) => {
  expect(parseItems(description)).toMatchObject(matchNames(names));
});

test("lists a unit that names no food as unmatched", () => {
  expect(parseText("protein square and an apple")).toMatchObject({
    items: [{ name: "Apple" }],
    unmatchedPhrases: ["protein square"],
  });
});

test("subtracts an omitted sauce from a sandwich that has no recipe", () => {
  expect(sumKcal("whopper") - sumKcal("whopper no mayo")).toBeCloseTo(sumKcal("mayo"));
});

test.each([
  ["burnt ends 240 cal", 240],
  ["big mac 550", 550],
  ["cereal bar (99 cal) x2", 198],
  ["2 slices bread 110 cal/slice", 220],
  ["3 cookies, 150 cal a piece", 450],
  ["chips 150 cal per oz, 2 oz", 300],
  ["rice 130kcal/100g 250g", 325],
  ["1.2k cal pizza", 1200],
  ["burned 300 calories, then a 90 cal yogurt", 90],
])("reads the stated calories of %j as %i", (description, kcal) => {
  expect(sumKcal(description)).toBeCloseTo(kcal);
});

test.each(["chicken 200", "lasagna 300"])("reads the bare number of %j as grams", description => {
  expect(parseItems(description)).toMatchObject([{ grams: Number(description.split(" ")[1]) }]);
});

test("reads the wraps of a recipe as tortillas", () => {
  expect(parseIngredientList(catalog, "4 wraps").items).toMatchObject(matchNames(["tortilla"]));
});
