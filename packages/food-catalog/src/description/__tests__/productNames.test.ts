import { matchNames, parseItems, parseText } from "./helpers";

test.each([
  ["1 Clif bar white chocolate macadamia", "clif bar"],
  ["1 protein bar chocolate and peanut butter", "protein bar"],
  ["1 oz Lay's sour cream and onion", "potato chips"],
  ["12 oz kombucha mango", "kombucha"],
  ["1 Hot Pocket ham and cheese", "hot pocket"],
  ["1 cup ice cream, chocolate", "chocolate ice cream"],
  ["6 oz mixed berries, strawberries, blueberries", "mixed berries"],
  ["40 g Special K fruit and yogurt cereal", "special k"],
  ["1 donut glazed", "glazed doughnut"],
])("reads the words after the product in %j as its variety", (description, name) => {
  expect(parseItems(description)).toMatchObject(matchNames([name]));
});

test("lists a variety that the catalog lacks as unmatched", () => {
  expect(parseText("1 Clif bar macadamia").unmatchedPhrases).toEqual(["macadamia"]);
});

test.each([
  ["crisps cheddar apple", ["chips", "cheddar", "apple"]],
  ["tea, 2 cookies, chocolate", ["tea", "cookie", "chocolate"]],
  ["1 protein bar and chocolate", ["bar", "chocolate"]],
])("reads no variety in the list %j", (description, names) => {
  expect(parseItems(description)).toMatchObject(matchNames(names));
});

test.each([
  ["1 oz cheese, swiss", "swiss"],
  ["2 tacos chicken tacos", "chicken taco"],
  ["lamb, 2 chops", "lamb chop"],
  ["chicken, 2 thighs", "chicken thigh"],
  ["1 cup cereal Cheerios", "cheerios"],
])("counts the kind that follows the noun in %j", (description, name) => {
  expect(parseItems(description)).toMatchObject(matchNames([name]));
});

test.each([
  ["2 Oreo® cookies", "sandwich cookie"],
  ["1 Chobani Greek yogurt", "greek yogurt"],
  ["11 fl oz Premier Protein strawberry shake", "protein shake"],
  ["360 g of sugar-free Red Bull energy drink", "sugar-free energy drink"],
  ["1 oz (Kerrygold) Dubliner cheese", "cheese"],
  ["6 oz (Yoplait) Light key lime pie", "light yogurt"],
  ["372 g of Sprite, a lemon-lime soda", "lemon-lime soda"],
])("does not count the brand in %j as a second food", (description, name) => {
  expect(parseItems(description)).toMatchObject(matchNames([name]));
});

test("keeps a count that a company's name separates from the size", () => {
  expect(parseItems("2 McDonald's small fries")).toMatchObject([{ grams: 150 }]);
});

test.each(["matcha cookie", "oatmeal stout", "red wine gravy", "twix bar", "coffee cake slice"])(
  "reads %j as one food",
  description => {
    expect(parseItems(description)).toHaveLength(1);
  },
);
