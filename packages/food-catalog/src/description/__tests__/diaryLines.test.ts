import { matchNames, parseItems, parseText } from "./helpers";

test.each([
  ["1 cup spinach mushroom quinoa", "quinoa"],
  ["16 oz pineapple kombucha", "kombucha"],
  ["8 oz mango kefir", "kefir"],
  ["2 tbsp spinach and artichoke hummus", "hummus"],
  ["4 potato and cheese pierogies", "pierogi"],
  ["100 g beef and pork bologna", "beef and pork bologna"],
  ["1 cherry pie Larabar", "date and nut bar"],
  ["1 banana, nut, bran muffin", "bran muffin"],
  ["1 cup chicken, broccoli, rice casserole", "casserole"],
  ["1 Lean Cuisine chicken alfredo", "light frozen meal"],
  ["1 Lean Cuisine mac and cheese", "light frozen meal"],
])("reads the ingredients in %j as part of one name", (description, name) => {
  expect(parseItems(description)).toMatchObject(matchNames([name]));
});

test("lists an ingredient that the matched food lacks as unmatched", () => {
  expect(parseText("2 tbsp beet hummus").unmatchedPhrases).toEqual(["beet"]);
});

test.each([
  ["4 oz fish, tilapia, raw", "tilapia"],
  ["1 oz nuts, almonds, oil roasted, without salt added", "almonds"],
  ["1 tbsp oil, canola", "canola oil"],
  ["2 slices bread - rye", "rye bread"],
  ["1 oz gruyere cheese", "gruyère"],
  ["1 oz whole milk mozzarella", "mozzarella"],
  ["1 cup beans, black, mature seeds, canned", "black beans"],
  ["1 cup pears, canned, heavy syrup pack", "pears"],
])("reads the database name in %j as one food", (description, name) => {
  expect(parseItems(description)).toMatchObject(matchNames([name]));
});

test.each([
  ["1 cup broccoli and brown rice", ["broccoli", "brown rice"]],
  ["1 cup soup, bread", ["soup", "bread"]],
  ["100 g peppers, onions", ["pepper", "onion"]],
  ["30 g cheese, ham", ["cheese", "ham"]],
])("keeps the foods of the list %j separate", (description, names) => {
  expect(parseItems(description)).toMatchObject(matchNames(names));
});

test.each([
  ["1 orange chicken", 250],
  ["10 croutons", 10],
  ["10 Mini Wheats", 24],
  ["10 cheese curds", 60],
])("converts the count in %j to %i g", (description, grams) => {
  expect(parseItems(description)).toMatchObject([{ grams }]);
});
