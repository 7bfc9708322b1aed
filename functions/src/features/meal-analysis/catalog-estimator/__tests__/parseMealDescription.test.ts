import { applyMealContext } from "../applyMealContext";
import { parseMealDescription } from "../parseMealDescription";

function listPhrases(description) {
  return applyMealContext(parseMealDescription(description)).map(({ amount, foodName }) =>
    [amount?.quantity, amount?.unit, foodName].filter(Boolean).join(" "),
  );
}

test.each([
  ["For lunch I had a pear, then about 20 g of cashews at my desk.", ["1 pear", "20 g cashews"]],
  ["100 g rice 50 g peas", ["100 g rice", "50 g peas"]],
  ["rice 100 g peas 50 g", ["100 g rice", "50 g peas"]],
  ["1,5 cups of rice, 0.5 l milk", ["1.5 cup rice", "0.5 l milk"]],
  ["6 oz. salmon", ["6 oz salmon"]],
  ["1. toast\n2. jam", ["toast", "jam"]],
  ["At 7:30am I had 1 1/2 bagels", ["1.5 bagels"]],
  ["one and a half bagels and jam", ["1.5 bagels", "jam"]],
])("pairs each food of %j with its amount", (description, expected) => {
  expect(listPhrases(description)).toEqual(expected);
});

test.each([
  ["rice, cooked, about 200 g", ["200 g cooked rice"]],
  ["a bagel (105g) with jam (2 tbsp)", ["105 g bagel", "2 tbsp jam"]],
  ["a pot pie weighing 300 g", ["300 g pot pie"]],
  ["2 pork chops, 150 g each", ["300 g pork chops"]],
  ["chicken without skin 200 g", ["200 g chicken"]],
  ["a smoothie (300 ml)", ["300 ml smoothie"]],
  ["200 g, chicken", ["200 g chicken"]],
  ["2 eggs, fried", ["2 fried eggs"]],
])("attaches the separate amount or preparation in %j", (description, expected) => {
  expect(listPhrases(description)).toEqual(expected);
});

test.each([
  ["toast, no butter", ["toast"]],
  ["coffee without sugar", ["coffee"]],
  ["tea without milk and sugar", ["tea"]],
  ["tea without milk and toast", ["tea", "toast"]],
  ["a burger with no cheese or mayo, fries", ["1 burger", "fries"]],
  ["rice instead of fries", ["rice"]],
  ["I skipped the fries but had a cola", ["1 cola"]],
  ["no time for lunch grabbed an apple", ["1 apple"]],
  ["instead I had an apple", ["1 apple"]],
])("leaves out only the negated foods of %j", (description, expected) => {
  expect(listPhrases(description)).toEqual(expected);
});

test.each([
  ["mac and cheese and peas", ["mac and cheese", "peas"]],
  ["coffee with half & half", ["coffee", "half and half"]],
  ["half and half, 130 g beef", ["half and half", "130 g beef"]],
  ["cheese and a ham sandwich", ["cheese", "1 ham sandwich"]],
  ["2 ham and cheese sandwiches", ["2 ham and cheese sandwiches"]],
  ["sweet and sour pork and rice", ["sweet and sour pork", "rice"]],
])("keeps the dish name in %j whole", (description, expected) => {
  expect(listPhrases(description)).toEqual(expected);
});

test.each([
  ["an omelette with 3 eggs and feta", ["3 eggs", "feta"]],
  ["a smoothie made of a banana and a cup of milk", ["1 banana", "1 cup milk"]],
  ["a turkey sandwich on rye", ["1 turkey sandwich"]],
  ["a protein shake with 300 ml milk", ["1 protein powder", "300 ml milk"]],
  ["a sandwich with ham", ["2 slice bread", "ham"]],
])("does not count both the dish and its base in %j", (description, expected) => {
  expect(listPhrases(description)).toEqual(expected);
});

test.each([
  ["coffee with sugar and milk", "1 splash milk"],
  ["cereal with milk", "0.75 cup milk"],
  ["coffee, milk", "milk"],
])("sizes the milk in %j by what it is poured into", (description, expected) => {
  expect(listPhrases(description).at(-1)).toBe(expected);
});

test("keeps a dish that is followed by a side instead of an ingredient", () => {
  expect(listPhrases("a smoothie with a muffin")).toEqual(["1 smoothie", "1 muffin"]);
});

test("counts a food once when it is introduced before its amount", () => {
  expect(listPhrases("We made waffles and I ate 2 waffles")).toEqual(["2 waffles"]);
});
