import { createFoodCatalog } from "../createFoodCatalog";

const catalog = createFoodCatalog();

test.each([
  ["mcdouble", "Junior double cheeseburger"],
  ["tour of italy", "Italian sampler plate"],
  ["bloomin onion", "Blooming onion"],
])("the menu name %j finds %s", (query, name) => {
  expect(catalog.searchFoods(query, 1)).toMatchObject([{ name, detail: "Typical recipe" }]);
});

test.each([
  ["smoke", "Smoked salmon"],
  ["roast veg", "Roasted vegetables"],
  ["mcdonalds coffee", "Coffee"],
  ["panda express orange chicken", "Orange chicken"],
])("no menu name outranks the first result of %j, %s", (query, name) => {
  expect(catalog.searchFoods(query, 1)).toMatchObject([{ name }]);
});
