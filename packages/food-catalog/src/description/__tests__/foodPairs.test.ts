import { matchNames, parseItems, parseText, sumKcal } from "./helpers";

const FOODS = [
  "guac",
  "salsa",
  "a cookie",
  "a brownie",
  "30g cheese",
  "8 oz steak",
  "3 slices bacon",
  "1 cup beans",
  "1 tbsp peanut butter",
  "a bowl of cereal",
  "orange juice",
  "tortilla chips",
  "tomato soup",
  "beef stew",
  "chicken curry",
  "chocolate cake",
  "berry smoothie",
];
const FOOD_PAIRS = FOODS.flatMap(first => FOODS.filter(second => second !== first).map(second => [first, second]));

describe.each([" and ", " + ", " & ", ", ", "\n"])("two foods joined by %j", separator => {
  test("give two items", () => {
    const descriptions = FOOD_PAIRS.map(pair => pair.join(separator));
    expect(descriptions.filter(description => parseItems(description).length !== 2)).toEqual([]);
  });

  test("have the sum of their calories", () => {
    const hasOtherTotal = ([first, second]) =>
      Math.abs(sumKcal(first + separator + second) - sumKcal(first) - sumKcal(second)) > 1;
    expect(FOOD_PAIRS.filter(hasOtherTotal)).toEqual([]);
  });
});

test.each([
  ["Guac + chips", ["guacamole", "tortilla chips"]],
  ["a ham sandwich with a blueberry muffin", ["ham sandwich", "blueberry muffin"]],
  ["300g lasagna with chicken wrap", ["lasagna", "chicken wrap"]],
  ["300g lasagna with cookie", ["lasagna", "cookie"]],
  ["protein bar with ice cream", ["protein bar", "ice cream"]],
  ["slice of birthday cake w ice cream", ["cake", "ice cream"]],
  ["Banana + Blueberry Muffin", ["banana", "blueberry muffin"]],
  ["apple+chocolate cake", ["apple", "chocolate cake"]],
  ["mac + cheese", ["macaroni and cheese"]],
  ["burger wedges coke", ["burger", "potato wedges", "cola"]],
  ["quesadilla wedges", ["quesadilla"]],
  ["chicken (no skin) 2 thighs", ["^chicken thigh$"]],
  ["lamb no sauce 3 chops", ["lamb chop"]],
  ["fried chicken, 2 thighs", ["fried chicken thigh"]],
  ["20 oz shake (whey, milk, banana)", ["protein shake with milk"]],
  ["2 weetabix semi skimmed and a banana", ["weetabix", "milk", "banana"]],
  ["bangers and mash with gravy", ["bangers and mash"]],
  ["2 oz oats and honey granola", ["^granola$"]],
  ["10 m&m", ["m&m"]],
  ["five guys", ["burger"]],
  ["chick fil a meal", ["crispy chicken sandwich", "fries", "^cola"]],
  ["wendys combo with a diet coke", ["burger", "fries", "diet cola"]],
  ["mcdonalds meal: big mac, fries, coke", ["big mac", "fries", "cola"]],
  ["3 beers and 2 shots", ["beer", "vodka"]],
  ["2 slices of bread with pb and j", ["bread", "peanut butter", "jam"]],
])("counts each food of %j once", (description, names) => {
  expect(parseItems(description)).toMatchObject(matchNames(names));
});

test("does not multiply the bread under counted slices", () => {
  expect(parseItems("3 slices of ham on bread")[1].grams).toBe(60);
});

test.each([
  "was going to have pizza but had soup",
  "wanted a burger and fries, but I went with soup",
  "almost got a burrito but ended up with soup",
])("omits the planned food of %j", description => {
  expect(parseText(description)).toMatchObject({ items: matchNames(["soup"]), unmatchedPhrases: [] });
});

test("keeps a planned food whose amount changed", () => {
  expect(parseItems("was going to have 1 cookie but had 3")).toMatchObject([{ amount: { quantity: 3 } }]);
});

describe("two names in title case after one amount", () => {
  test.each([
    ["1 Cup Cheerios Banana", ["cheerios", "banana"]],
    ["1 Greek Yogurt Grapes", ["greek yogurt", "grapes"]],
    ["2 Sausages Mashed Potatoes", ["sausage", "mashed potatoes"]],
    ["1 Hot Dog, Pretzels", ["hot dog", "pretzels"]],
    ["1 Bagel, Blueberries", ["^bagel", "blueberries"]],
    ["1 Soup, Cookie", ["soup", "cookie"]],
    ["1 Cheese, Yogurt", ["cheese", "yogurt"]],
  ])("are two foods in %j", (description, expectedNames) => {
    expect(parseItems(description)).toMatchObject(matchNames(expectedNames));
  });

  test.each([
    ["1 Bagel, Blueberry", "blueberry bagel"],
    ["1 oz Yogurt Pretzels", "yogurt-covered pretzels"],
    ["1 bottle Juice, Apple, 100%", "apple juice"],
  ])("are one food in %j", (description, expectedName) => {
    expect(parseItems(description)).toMatchObject(matchNames([expectedName]));
  });
});
