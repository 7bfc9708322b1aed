import { parseItems } from "./helpers";

function listFoods(description) {
  return parseItems(description).map(({ name, grams }) => ({ name, grams }));
}

test.each([
  ["5 guys burger", "five guys burger"],
  ["2 shots", "2 shots of vodka"],
  ["turkey on wheat", "turkey on wheat bread"],
  ["half a loaf", "half a loaf of bread"],
  ["a footlong", "a footlong sub"],
  ["1 scoop protein", "1 scoop protein powder"],
  ["a can of chicken noodle", "a can of chicken noodle soup"],
  ["1 bar quest", "1 quest bar"],
  ["3 slices turkey lunch meat", "3 slices deli turkey"],
  ["sausage, egg, cheese biscuit", "sausage egg and cheese biscuit"],
  ["3 pc combo and a sprite", "3 piece fried chicken, fries, a sprite"],
  ["3 cheese mac and cheese", "mac and cheese"],
  ["half past 3 cookies", "cookies"],
  ["large pizza split 4 ways", "1/4 large pizza"],
  ["a burrito, ate 75%", "0.75 burrito"],
  ["a coffee, didnt add sugar", "a coffee"],
  ["coke no sugar", "diet coke"],
  ["zero alcohol beer", "alcohol free beer"],
  ["burger in a lettuce wrap", "burger no bun"],
  ["3 eggs no yolks", "3 egg whites"],
  ["1/2 c rice", "1/2 cup rice"],
  ["1 T butter", "1 tbsp butter"],
  ["2 tbsp FF ranch", "2 tbsp fat free ranch"],
  ["left over chinese", "chinese takeaway"],
  ["1/4 chicken dark meat", "1/4 roast chicken"],
  ["toast twice", "toast x2"],
  ["a 12 inch pizza", "a medium pizza"],
  ["1 8-inch pizza", "1 personal pizza"],
  ["3 egg scramble", "3 scrambled eggs"],
  ["buttered crumpet", "crumpet with butter"],
])("reads %j as %j", (description, plainDescription) => {
  const foods = listFoods(description);
  expect(foods).not.toEqual([]);
  expect(foods).toEqual(listFoods(plainDescription));
});
