import { parseItems, sumKcal } from "./helpers";

test("keeps the unit that was typed", () => {
  expect(parseItems("6 oz salmon")).toMatchObject([
    { amount: { quantity: 6, unit: "oz" }, grams: expect.closeTo(170.1, 1) },
  ]);
});

test("ignores a USDA portion that is far larger than what is served", () => {
  expect(parseItems("a fillet of salmon")[0].grams).toBeLessThan(200);
});

test.each([
  ["coffee with sugar and milk", 30],
  ["granola with milk", 180],
  ["coffee, milk", 30],
  ["coffee, 2 sugars, milk", 30],
  ["coffee, a glass of milk", 244],
])("sizes the milk in %j by what it is poured into", (description, grams) => {
  expect(parseItems(description).at(-1).grams).toBe(grams);
});

test.each([
  ["half a chicken", 350],
  ["half a baguette", 125],
])("reads %j as a part of the whole food", (description, grams) => {
  expect(parseItems(description)).toMatchObject([{ grams, roughGuess: true }]);
});

test.each([
  ["a steak, fries, ate half", 1 / 2],
  ["a steak, fries, shared with my son", 1 / 2],
  ["a steak, fries, left a quarter", 3 / 4],
  ["a steak, fries, but I only ate about a third of it", 1 / 3],
])("applies the last fraction of %j to the meal", (description, share) => {
  expect(sumKcal(description)).toBeCloseTo(sumKcal("a steak, fries") * share);
});

test("applies a fraction that names a food to that food only", () => {
  expect(sumKcal("a steak, fries, ate half the fries")).toBeCloseTo(sumKcal("a steak") + sumKcal("fries") / 2);
});

test.each([
  ["shared a pizza", 1 / 2],
  ["a pizza split between 3", 1 / 3],
  ["shared a pizza with 3 friends", 1 / 4],
])("counts one share of %j", (description, share) => {
  expect(sumKcal(description)).toBeCloseTo(sumKcal("a pizza") * share);
});

test.each([
  ["200 kg rice", 200],
  ["150 oz chicken", 150],
  ["0.2 g chicken", 200],
  ["150 rice", 150],
  ["3 pizza", 321],
])("corrects the unit of %j", (description, grams) => {
  expect(parseItems(description)).toMatchObject([{ grams, roughGuess: true }]);
});

test.each([
  ["Big Mac", false],
  ["apple", false],
  ["a handful of spinach", false],
  ["3 kg rice", true],
  ["pasta", true],
])("roughGuess of %j is %s", (description, roughGuess) => {
  expect(parseItems(description)).toMatchObject([{ roughGuess }]);
});

test("does not read the whole part of a decimal weight as a time", () => {
  expect(parseItems("tea, followed by 8.5 g of almonds").at(-1).grams).toBe(8.5);
});

test.each([
  ["300 g of tequila with orange juice", 300],
  ["a 150 g sausage on a biscuit", 150],
  ["pasta with pesto 300 g", 300],
])("divides the weight of the mixture %j among its foods", (description, grams) => {
  const [first, second] = parseItems(description);
  expect(first.grams + second.grams).toBe(grams);
});

test.each([
  ["100 g pasta with pesto", 100],
  ["300 g steak with fries and peppercorn sauce", 300],
])("gives the whole weight in %j to the first food", (description, grams) => {
  expect(parseItems(description)[0].grams).toBe(grams);
});

test.each([
  ["1 almonds", 28],
  ["1 almond", 1.2],
  ["9 nachos", 180],
])("tells a count of pieces from a count of servings in %j", (description, grams) => {
  expect(parseItems(description)).toMatchObject([{ grams }]);
});

test("keeps the fraction of a loaf that has a filling", () => {
  expect(parseItems("half a baguette with brie")[0].grams).toBe(125);
});

test("reads no amount from a figure of speech", () => {
  expect(sumKcal("a latte, savoring each sip")).toBe(sumKcal("a latte"));
});

test("counts a baby vegetable as a mini one", () => {
  expect(sumKcal("3 baby cucumbers")).toBe(sumKcal("3 mini cucumbers"));
});

test("does not multiply a salad's topping by its cups", () => {
  expect(parseItems("3 cups salad with chicken").at(-1).grams).toBe(100);
});

test.each([
  ["coffee with milk x3", "3 coffees with milk"],
  ["7 layer dip", "seven layer dip"],
  ["4 bagel bites", "88 g bagel bites"],
  ["5 bean soup", "bean soup"],
  ["8 california roll", "8 pieces california roll"],
  ["a 12 pack of wings", "12 wings"],
  ["party size bag of pretzels", "200 g pretzels"],
  ["pizza and salad, half of each", "pizza and salad, ate half"],
  ["no bun cheeseburger", "cheeseburger, no bun"],
  ["a cheeseburger combo", "a cheeseburger, fries, cola"],
])("reads %j as %j", (description, equivalent) => {
  expect(sumKcal(description)).toBeCloseTo(sumKcal(equivalent));
});

describe("stated numbers", () => {
  test.each([
    ["hot chocolate 140 cal", 140],
    ["a 200 calorie muffin", 200],
    ["half a 600 calorie sandwich", 300],
    ["3 cookies, 80 kcal each", 240],
    ["200 g lasagna, 150 kcal per 100 g", 300],
    ["200 cal granola bar x2", 400],
    ["pizza, calories: 600", 600],
    ["a yogurt 418.4 kJ", 100],
    ["wrap with ham and cheese 420 cal", 420],
    ["a burger, fries and a cola, 900 calories total", 900],
    ["lunch 600 cal, snack 150 cal", 750],
  ])("%j has %i kcal", (description, kcal) => {
    expect(sumKcal(description)).toBeCloseTo(kcal);
  });

  test("gives an unknown food no weight and no macros", () => {
    const [{ name, grams, nutrients }] = parseItems("xqzv 320kcal");
    expect({ name, grams, nutrients }).toEqual({ name: "Xqzv", grams: null, nutrients: { kcal: 320 } });
  });

  test("does not stretch a food to calories that it cannot have", () => {
    expect(parseItems("coffee 120 cal")).toMatchObject([{ food: null, grams: null, nutrients: { kcal: 120 } }]);
  });

  test("keeps a stated weight", () => {
    expect(parseItems("100 g rice 150 kcal")).toMatchObject([{ grams: 100, nutrients: { kcal: 150 } }]);
  });

  test("leaves the other foods of the meal unchanged", () => {
    expect(sumKcal("a banana and a muffin 400 cal")).toBeCloseTo(sumKcal("a banana") + 400);
  });

  test("reads stated protein as a nutrient, not as a food", () => {
    expect(parseItems("xqzv 200 cal 20g protein")).toMatchObject([{ nutrients: { kcal: 200, proteinG: 20 } }]);
  });
});

test("counts bites of a food whose usual item is large", () => {
  expect(parseItems("5 pieces salmon bites")).toMatchObject([{ grams: 90 }]);
});

test("reads half a lager as half a pint in Britain", () => {
  expect(parseItems("half a lager", { region: "GB" })[0].amount).toEqual({ quantity: 0.5, unit: "pint" });
});

test("reads a unit and a half without an article", () => {
  expect(parseItems("glass and a half of milk")[0].amount).toEqual({ quantity: 1.5, unit: "glass" });
});

test.each([
  ["10 carrot sticks", 70],
  ["120 g protein pancakes", 120],
  ["250 g beef and broccoli", 250],
  ["200 g ham and cheese croissant", 200],
])("gives the one food of %j %i g", (description, grams) => {
  expect(parseItems(description)).toMatchObject([{ grams }]);
});

test.each(["40 g porridge", "2 oz penne", "25 g hot chocolate", "30 g dried kiwi"])(
  "selects the dry form for %j",
  description => {
    expect(parseItems(description)[0].food.per100g.kcal).toBeGreaterThan(250);
  },
);

test("keeps a small mass of cooked pasta cooked", () => {
  expect(parseItems("50 g cooked pasta")[0].food.isUncooked).toBe(false);
});

test("counts four triangles as one sandwich", () => {
  expect(parseItems("4 ham sandwich triangles")[0].grams).toBe(parseItems("1 ham sandwich")[0].grams);
});
