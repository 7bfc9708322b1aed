import { createDishes } from "../createDishes";
import { createRow, FOODS } from "./fixtures";

describe("createDishes", () => {
  it("weights the ingredients' nutrients by their grams", () => {
    const [dish] = createDishes([createRow()], FOODS);
    expect(dish?.per100g).toEqual({ kcal: 310, proteinG: 16, carbsG: 30, fatG: 14 });
  });

  it("concentrates the nutrients when cooking removes water", () => {
    const [dish] = createDishes([createRow({ finishedGrams: "80" })], FOODS);
    expect(dish?.per100g.kcal).toBe(387.5);
  });

  it("gives the finished weight to a portion without grams", () => {
    const [dish] = createDishes([createRow({ portions: "sandwich;triangle=20", finishedGrams: "80" })], FOODS);
    expect(dish?.portions).toEqual([
      { label: "sandwich", grams: 80 },
      { label: "triangle", grams: 20 },
    ]);
  });

  it("derives the id from the name without accents or punctuation", () => {
    const [dish] = createDishes([createRow({ name: "Chef's bánh mì" })], FOODS);
    expect(dish?.id).toBe("dish-chefs-banh-mi");
  });

  it("resolves an ingredient to a dish in a later row", () => {
    const rows = [createRow({ name: "Melt", ingredients: "cheese sandwich=50;cheddar=50" }), createRow()];
    const [dish] = createDishes(rows, FOODS);
    expect(dish?.per100g.kcal).toBe(355);
  });

  it("uses the first of two foods with the same name", () => {
    const foods = [...FOODS, ...FOODS.map(food => ({ ...food, id: "99999" }))];
    const [dish] = createDishes([createRow()], foods);
    expect(dish?.ingredients.map(({ food }) => food.id)).toEqual(["18069", "01009"]);
  });

  it.each([
    [{ ingredients: "rye bread=60" }, 'Cheese sandwich: unknown ingredient "rye bread"'],
    [{ kind: "lunch" }, 'Cheese sandwich: unknown kind "lunch"'],
    [{ ingredients: "cheese sandwich=60" }, "Cheese sandwich: circular ingredient reference"],
  ])("rejects %j", (overrides, expectedMessage) => {
    expect(() => createDishes([createRow(overrides)], FOODS)).toThrow(expectedMessage);
  });
});
