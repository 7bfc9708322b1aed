import { parseItems, sumKcal } from "./helpers";

function getAdditionGrams(description) {
  return parseItems(description).at(-1).grams;
}

test.each([
  ["16 oz coffee with creamer", "8 oz coffee with creamer"],
  ["2 cups coffee with sugar", "1 cup coffee with sugar"],
  ["2 cups corn flakes with milk", "1 cup corn flakes with milk"],
  ["4 cups salad with ranch", "2 cups salad with ranch"],
])("%j has twice the addition of %j", (description, smallerDescription) => {
  expect(getAdditionGrams(description) / getAdditionGrams(smallerDescription)).toBeCloseTo(2, 0);
});

test("does not scale a counted food by the size of a drink", () => {
  expect(getAdditionGrams("large coffee with cookie")).toBe(getAdditionGrams("cookie"));
});

test.each([
  ["2 cup Salad with Cranberries", 18],
  ["1 cup green beans with walnuts", 16],
  ["1 cup oatmeal with brown sugar", 12],
  ["coffee with a little milk", 18],
  ["coffee with lots of milk", 45],
])("gives the topping of %j %i g", (description, grams) => {
  expect(getAdditionGrams(description)).toBe(grams);
});

test("gives most of a shared weight to the food before “with”", () => {
  expect(parseItems("sausage with apple and sage, 75 g")[0].grams).toBe(45);
});

test("keeps the calories after a food from covering the one before its comma", () => {
  expect(sumKcal("a banana, oatmeal 300 cal")).toBeCloseTo(sumKcal("a banana") + 300);
});

test("reads the cranberries on a salad as dried", () => {
  expect(parseItems("salad with cranberries").at(-1).name).toBe("Dried cranberries");
});
