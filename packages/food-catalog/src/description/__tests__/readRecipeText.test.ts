import { readRecipeText } from "../readRecipeText";

test.each([
  ["a plain list", "1 onion\r\n\r\nsalt"],
  ["a title and an introduction", "Chilli\nRich with beef and beans\n4.8 out of 5\nIngredients\n1 onion\nsalt"],
  ["a title and metadata", "Chilli\nPrep: 10 mins\nCooking time 1 hour\nServes 4\n1 onion\nsalt"],
  ["subheadings", "For the sauce\n1 onion\nTopping:\nTo serve\nsalt"],
  ["scaling and unit buttons", "Ingredients\n1x 2x 3x\nUS Customary - Metric\n1 onion\nsalt"],
  ["a method", "1 onion\nsalt\nMethod\nSoften 1 onion in butter"],
  ["numbered steps", "1 onion\nsalt\nSTEP 1\nSoften 1 onion in butter"],
  ["a nutrition table", "1 onion\nsalt\nNutrition\nsugars 4g"],
])("finds the ingredients in a recipe with %s", (_, text) => {
  expect(readRecipeText(text).ingredientLines).toEqual(["1 onion", "salt"]);
});

test.each([
  ["Cottage pie\nIngredients\n1 onion", "Cottage pie"],
  ["Cottage pie\nServes 4\n1 onion", "Cottage pie"],
  ["Serves 4\nIngredients\n1 onion", null],
  ["olive oil\n1 onion", null],
])("the title of %j is %j", (text, expectedTitle) => {
  expect(readRecipeText(text).title).toBe(expectedTitle);
});

test.each([
  ["Serves 6\n1 onion", 6],
  ["Servings:\n12\nIngredients\n1 onion", 12],
  ["Pancakes\nMakes 12\n1 egg", 12],
  ["Makes 12\nServes 4\n1 egg", 4],
  ["Makes 500 ml\n1 onion", null],
  ["Serves 10-12\n1 onion", null],
  ["rice, 2 servings\n1 onion", null],
])("the portion count of %j is %j", (text, expectedCount) => {
  expect(readRecipeText(text).portionCount).toBe(expectedCount);
});
