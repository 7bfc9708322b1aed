import { createWordPrefixPredicate } from "../createWordPrefixPredicate";

test.each([
  ["", "Desk lunch"],
  ["lunch de", "Desk lunch"],
  ["mums", "Mum’s breakfast"],
  ["mum's br", "Mum’s breakfast"],
  ["cafe", "Café order"],
  ["eggs", "Egg breakfast"],
  ["eggs and toast", "Eggs & toast"],
  ["to", "Toast and tea"],
])("%j matches %j", (query, name) => {
  expect(createWordPrefixPredicate(query)({ name })).toBe(true);
});

test.each([
  ["tea", "Steak night"],
  ["egg", "Veggie lunch"],
  ["2 eggs", "Egg breakfast"],
  ["to", "Desk lunch"],
])("%j does not match %j", (query, name) => {
  expect(createWordPrefixPredicate(query)({ name })).toBe(false);
});
