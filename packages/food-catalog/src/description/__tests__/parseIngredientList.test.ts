import { parseIngredientList } from "../parseIngredientList";
import { catalog, matchNames } from "./helpers";

test.each([
  ["1 onion, finely chopped", "onion", expect.closeTo(110, -2)],
  ["2 x 400g tins chopped tomatoes", "tomatoes", 800],
  ["1 (15 oz) can chickpeas, drained and rinsed", "chickpeas", expect.closeTo(255, 0)],
  ["1 (15 oz) can black beans, drained and rinsed", "^black beans", expect.closeTo(255, 0)],
  ["1 (15 oz) can black beans, not drained", "canned black beans", expect.closeTo(425, 0)],
  ["400g tin tomatoes, drained", "tomatoes", 240],
  ["1 lb black-eyed peas", "dried black-eyed peas", expect.closeTo(454, 0)],
  ["1 can (240 g drained) chickpeas", "chickpeas", 240],
  ["2 vanilla beans", "vanilla extract", expect.closeTo(8.4, 0)],
  ["3 garlic cloves, crushed", "garlic", 9],
  ["- 50g butter, plus extra for greasing", "butter", 50],
  ["6 rashers bacon", "raw bacon", 168],
  ["1 whole chicken", "raw whole chicken", 920],
  ["1 bunch spring onions", "spring onion", 100],
  ["1 rotisserie chicken, shredded", "rotisserie chicken", 700],
  ["1 pie crust", "pie crust", expect.closeTo(200, -2)],
  ["1 packet onion soup", "onion soup mix", 39],
  ["1 box stuffing", "stuffing mix", 170],
  ["1 chipotle", "jalapeño", expect.closeTo(15, -1)],
  ["1 cauliflower", "cauliflower", 650],
  ["450g/1lb lamb mince", "lamb", 450],
  ["1kg/2lb 4oz potatoes", "potato", 1000],
  ["100g/3½oz plain flour", "flour", 100],
  ["Brown sugar, 50g", "brown sugar", 50],
  ["salt to taste", "salt", expect.closeTo(0.5, 0)],
])("reads %j as one ingredient", (line, name, grams) => {
  expect(parseIngredientList(catalog, line)).toMatchObject({
    items: [{ ...matchNames([name])[0], grams }],
    unmatchedPhrases: [],
  });
});

test.each([
  ["100 g rice", 365],
  ["100 g cooked rice", 130],
  ["100 g spaghetti", 371],
  ["100 g ground beef", 215],
  ["100g lean minced beef (5% fat)", 137],
  ["100g beef mince, 5% fat", 137],
  ["100 g lentils", 352],
  ["100 g chickpeas", 164],
  ["100 g dried chickpeas", 378],
  ["100 g black beans", 132],
  ["100 g black-eyed peas", 116],
  ["100 g black-eyed peas, soaked overnight", 336],
  ["100 g chicken breast", 120],
  ["100 g pasta, cooked according to package directions", 371],
  ["100 g chickpea pasta", 387],
  ["100 g pork roast", 166],
  ["100 g pork belly", 518],
  ["100 g stew meat", 244],
  ["100 g scallops", 69],
])("%j has %i kcal", (line, kcal) => {
  expect(parseIngredientList(catalog, line).items).toMatchObject([{ nutrients: { kcal: expect.closeTo(kcal, -1) } }]);
});

test("skips headings and lists an unknown line as unmatched", () => {
  expect(parseIngredientList(catalog, "Ingredients\nServes 4\nFor the sauce:\n2 eggs\n\n1 tsp xqzv")).toMatchObject({
    items: matchNames(["egg"]),
    unmatchedPhrases: ["1 tsp xqzv"],
  });
});

test("weighs rashers of bacon before cooking", () => {
  expect(parseIngredientList(catalog, "6 rashers bacon").items).toMatchObject([{ grams: 168 }]);
});

test("lists a step without a heading as unmatched, and does not count its foods again", () => {
  const step = "1. Fry the onion in 1 tbsp oil for 5 minutes.";

  expect(parseIngredientList(catalog, `1 onion\n1 tbsp oil\n${step}`)).toMatchObject({
    items: matchNames(["onion", "oil"]),
    unmatchedPhrases: [step],
  });
});

test("drains a can of legumes that the catalog has only cooked", () => {
  expect(parseIngredientList(catalog, "400g can lentils").items).toMatchObject([{ grams: 240 }]);
});
