import { matchNames, parseItems, sumKcal } from "./helpers";

test.each([
  ["5 piece Kielbasa", 70],
  ["2 links kielbasa", 170],
  ["3 pieces sausage", 90],
  ["2 halves English Muffin", 57],
  ["2 peach halves", 150],
  ["10 walnut halves", 18],
  ["1 cup pecan halves", 109],
  ["kitkat 2 finger", 22],
  ["4 finger kit kat", 44],
  ["1 finger of twix", 25],
  ["a bunch of cookies", 60],
])("%j weighs %i g", (description, grams) => {
  expect(parseItems(description)).toMatchObject([{ grams: expect.closeTo(grams, 0) }]);
});

test("multiplies the sides of a chain's meal by its count", () => {
  expect(sumKcal("2 mcdonalds meals")).toBeCloseTo(2 * sumKcal("mcdonalds meal"), -2);
});

describe("in Britain", () => {
  test.each([
    ["double vodka and diet coke", 105],
    ["single whisky", 59],
    ["packet of crisps", 149],
  ])("%j has %i kcal", (description, kcal) => {
    expect(parseItems(description, { region: "GB" })).toMatchObject([
      { nutrients: { kcal: expect.closeTo(kcal, -1) } },
    ]);
  });

  test("tomato soup is cream of tomato", () => {
    expect(parseItems("tin of tomato soup", { region: "GB" })).toMatchObject(matchNames(["creamy tomato soup"]));
  });
});
