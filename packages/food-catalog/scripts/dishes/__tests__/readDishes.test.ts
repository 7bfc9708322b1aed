import { readEverydayFoods } from "../../readEverydayFoods";
import { readUsdaFoods } from "../../readUsdaFoods";
import { readDishes } from "../readDishes";

describe("readDishes", () => {
  it("resolves the bundled recipes to USDA foods and other dishes", () => {
    const dishes = readDishes(readUsdaFoods(), readEverydayFoods());
    const latte = dishes.find(({ name }) => name === "Oat milk latte");
    expect(latte?.ingredients.map(({ food }) => food.id)).toEqual(["dish-barista-oat-milk", "14210"]);
  });

  it.each([
    ["Halloumi", true],
    ["Halloumi wrap", false],
  ])("sets isApproximation of %s to %s", (dishName, expectedValue) => {
    const dishes = readDishes(readUsdaFoods(), readEverydayFoods());
    expect(dishes.find(({ name }) => name === dishName)?.isApproximation).toBe(expectedValue);
  });

  it("rejects an ingredient id that USDA lacks", () => {
    expect(() => readDishes(readUsdaFoods(), [{ id: "99999", name: "Skyr" }])).toThrow(
      'Ingredient "Skyr" has id 99999, which is not an NDB number',
    );
  });
});
