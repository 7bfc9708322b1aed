import { createFoodCatalog } from "@steadyplate/food-catalog";

import { createTestItem } from "../../../../../test/foodFixtures";
import { addCatalogDetails, convertCatalogFood, getCatalogFoodId } from "../catalogFoods";
import { overwriteNutrient } from "../foodItems";

const catalog = createFoodCatalog();
const RICE = catalog.getFood("20045");
const DISH = { ...RICE, id: "congee", recipe: { ingredients: [{ food: RICE, grams: 100 }], finishedGrams: 300 } };

test.each([
  ["usda:20045", RICE],
  ["catalog:congee", DISH],
])("the key %s holds the catalog id", (expectedKey, catalogFood) => {
  const food = convertCatalogFood(catalogFood);

  expect([food.foodKey, getCatalogFoodId(food)]).toEqual([expectedKey, catalogFood.id]);
});

test("a dish has a snapshot of its ingredients", () => {
  expect(convertCatalogFood(DISH).recipe).toMatchObject({
    ingredients: [{ foodKey: "usda:20045", name: "White rice", category: "grain", grams: 100, per100g: RICE.per100g }],
    finishedGrams: 300,
  });
});

describe("addCatalogDetails", () => {
  test("adds the category and fibre to a version 1 item", () => {
    expect(addCatalogDetails(catalog, createTestItem())).toMatchObject({ category: "grain", per100g: { fiberG: 0.4 } });
  });

  test("keeps overwritten numbers and adds no nutrient to them", () => {
    const item = overwriteNutrient(createTestItem(), "kcal", 300);

    expect(addCatalogDetails(catalog, item).per100g).toEqual(item.per100g);
  });
});
