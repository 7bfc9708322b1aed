import { readPhrases } from "../phrases/readPhrases";
import { catalog } from "./helpers";

function listPhrases(description) {
  return readPhrases(description, { catalog }).map(({ amount, modifiers, head }) =>
    [amount?.quantity, amount?.unit, ...modifiers.map(({ text }) => text), head?.text].filter(Boolean).join(" "),
  );
}

test.each([
  ["For lunch I had a pear, then about 20 g of cashews at my desk.", ["1 pear", "20 g cashews"]],
  ["100 g rice 50 g peas", ["100 g rice", "50 g peas"]],
  ["rice 100 g peas 50 g", ["100 g rice", "50 g peas"]],
  ["toast 2 eggs milk 200ml", ["toast", "2 eggs", "200 ml milk"]],
  ["1,5 cups of rice, 0.5 l milk", ["1.5 cup rice", "0.5 l milk"]],
  ["6 oz. salmon", ["6 oz salmon"]],
  ["1. toast\n2. jam", ["toast", "jam"]],
  ["one and a half bagels and jam", ["1.5 bagels", "jam"]],
  ["4 pizza triangles", ["4 slice pizza"]],
  ["half and half, 130 g beef", ["half and half", "130 g beef"]],
])("pairs each food of %j with its amount", (description, expected) => {
  expect(listPhrases(description)).toEqual(expected);
});

test.each([
  ["rice, cooked, about 200 g", ["200 g cooked rice"]],
  ["a bagel (105g) with jam (2 tbsp)", ["105 g bagel", "2 tbsp jam"]],
  ["a burrito weighing 300 g", ["300 g burrito"]],
  ["2 pork chops, 150 g each", ["300 g pork chops"]],
  ["chicken without skin 200 g", ["200 g skinless chicken"]],
  ["a smoothie (300 ml)", ["300 ml smoothie"]],
  ["200 g, chicken", ["200 g chicken"]],
  ["2 eggs, fried", ["2 fried eggs"]],
  ["a cup of cooked, diced beef", ["1 cup cooked beef"]],
])("attaches the separate amount or preparation in %j", (description, expected) => {
  expect(listPhrases(description)).toEqual(expected);
});

test.each([
  ["At 7:30am I had 1 1/2 bagels", ["1.5 bagels"]],
  ["burger at 12", ["burger"]],
  ["a bagel around 9", ["1 bagel"]],
  ["at 8 2 eggs", ["2 eggs"]],
  ["banana 20 minutes before a 5k", ["banana"]],
  ["$5 burrito", ["burrito"]],
])("does not count the time, distance or price in %j", (description, expected) => {
  expect(listPhrases(description)).toEqual(expected);
});

test.each([
  ["toast, no butter", ["toast"]],
  ["coffee without sugar", ["coffee"]],
  ["no sugar coffee", ["sugar free coffee"]],
  ["tea without milk and sugar", ["tea"]],
  ["tea without milk and toast", ["tea", "toast"]],
  ["a burger with no cheese or mayo, fries", ["1 burger", "fries"]],
  ["burger no cheese fries and a coke", ["burger", "fries", "1 coke"]],
  ["burrito no sour cream", ["burrito"]],
  ["rice instead of fries", ["rice"]],
  ["I skipped the fries but had a cola", ["1 cola"]],
  ["a steak, fries, didn't eat the fries", ["1 steak"]],
  ["no time for lunch grabbed an apple", ["1 apple"]],
  ["instead I had an apple", ["1 apple"]],
])("leaves out only the negated foods of %j", (description, expected) => {
  expect(listPhrases(description)).toEqual(expected);
});

test.each([
  ["We made waffles and I ate 2 waffles", ["2 waffles"]],
  ["ordered a large pizza, had 3 slices", ["3 slice pizza"]],
  ["had 2 eggs and later had 1 egg", ["2 eggs", "1 egg"]],
])("counts what was eaten of a food that %j mentions twice", (description, expected) => {
  expect(listPhrases(description)).toEqual(expected);
});

test.each([
  ["🍌 and 🍺🍺", ["banana", "2 beer"]],
  ["espresso ☕ 😋", ["espresso"]],
])("reads an emoji in %j only where no word names the food", (description, expected) => {
  expect(listPhrases(description)).toEqual(expected);
});
