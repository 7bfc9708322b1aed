import { matchNames, parseItems, parseText, sumKcal } from "./helpers";

const NEGATED_FOODS = `sauce, cheese, mayo, dressing, onions, bacon, milk, butter, ketchup, pickles, bun, gravy,
  sour cream, ranch, ice, egg, croutons, beans, rice, guac`.split(/,\s+/);
const EATEN_FOODS = `wedges, fries, coke, apple, banana, cookie, onion rings, coleslaw, soup, toast, muffin, donut,
  hash browns, nuggets, latte, milkshake, beer, orange juice, brownie, ice cream, pie, yogurt, wings, croissant, bagel,
  crackers, tea, cake, pizza, 2 eggs, large fries, sweet potato fries, pancakes, tots`.split(/,\s+/);

test.each(["wrap no", "salad without"])("counts the food that directly follows %j and a negated food", prefix => {
  const pairs = NEGATED_FOODS.flatMap(negated => EATEN_FOODS.map(eaten => [negated, eaten]));
  const isEatenFoodMissing = ([negated, eaten]) => parseItems(`${prefix} ${negated} ${eaten}`).length !== 2;

  expect(pairs.filter(isEatenFoodMissing)).toEqual([]);
});

test("lists an unknown word after a negated food as unmatched", () => {
  expect(parseText("wrap no sauce xqzv").unmatchedPhrases).toEqual(["xqzv"]);
});

test.each([
  ["salad no tomato wedges", ["salad"]],
  ["coffee, no beans on toast", ["coffee"]],
])("negates the whole name in %j", (description, names) => {
  expect(parseItems(description)).toMatchObject(matchNames(names));
});

test("does not select the variety that has a negated part", () => {
  expect(sumKcal("no skin chicken thigh")).toBe(sumKcal("skinless chicken thigh"));
});
