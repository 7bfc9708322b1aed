import { parseItems } from "./helpers";

test.each([
  ["1 mini cookie", 4],
  ["1 mint cookie", 10],
  ["1 thin cookie", 11],
  ["1 small oatmeal cookie", 13],
  ["1 cookie", 30],
  ["1 large sugar cookie", 58],
  ["1 bakery cookie", 81],
])("weighs the cookie size in %j as %d g", (description, grams) => {
  expect(parseItems(description)).toMatchObject([{ grams }]);
});

test.each([
  ["8 ounce low sugar apple juice", "Light apple juice"],
  ["1 tbsp low sugar jelly", "Reduced-sugar jam"],
  ["3 sugar free cookies", "Sugar-free cookie"],
  ["1 keto bagel", "Low-carb bagel"],
  ["1 bag light popcorn", "Light microwave popcorn"],
  ["1 Chobani zero sugar", "Low-sugar Greek yogurt"],
])("reads %j as the diet form %j", (description, name) => {
  expect(parseItems(description)).toMatchObject([{ name }]);
});

test.each([
  ["2 oz Boar's Head turkey", "Deli turkey"],
  ["1 Nature Valley bar", "Crunchy granola bars"],
  ["1 can Chef Boyardee ravioli", "Canned ravioli"],
  ["1 Jimmy Dean Delights", "Light breakfast sandwich"],
  ["10 Hot Tamales", "Jelly beans"],
  ["1 Zyrtec", "Medicine tablet"],
])("reads the product line in %j as the generic food %j", (description, name) => {
  expect(parseItems(description)).toMatchObject([{ name }]);
});

test.each(["1 chicken breast", "1 grilled chicken breast"])("weighs %j as 140 g", description => {
  expect(parseItems(description)).toMatchObject([{ grams: 140 }]);
});

test.each([
  ["1 cup steel cut oats", "Oatmeal", 234],
  ["0.25 cup steel cut oats", "Dry steel-cut oats", 40],
])("reads %j as %j", (description, name, grams) => {
  expect(parseItems(description)).toMatchObject([{ name, grams }]);
});

test.each([
  ["4 fl oz milk", "4 fl oz,"],
  ["1.5 cups rice", "1.5 cups,"],
  ["2 large eggs", "2 large,"],
])("starts the assumptions for %j with %j", (description, expectedStart) => {
  const [{ assumptions }] = parseItems(description);

  expect(assumptions.slice(0, expectedStart.length)).toBe(expectedStart);
});

test.each([
  ["100 g beef, lean", "Lean beef"],
  ["100 g extra lean ground beef, cooked", "Cooked 95% lean ground beef"],
  ["100 g oat bran, dry", "Dry oat bran"],
  ["100 g moong dal, uncooked", "Dry split peas"],
  ["100 g coconut, dried", "Desiccated coconut"],
  ["100 g dried mushrooms", "Dried mushrooms"],
  ["100 g cooked soy chunks", "Cooked soy chunks"],
  ["100 g tuna in olive oil", "Tuna in oil"],
  ["100 g sardines in tomato sauce", "Sardines in tomato sauce"],
  ["100 g salmon roe", "Fish roe"],
])("reads the weighed form in %j as %j", (description, name) => {
  expect(parseItems(description)).toMatchObject([{ name, grams: 100 }]);
});
