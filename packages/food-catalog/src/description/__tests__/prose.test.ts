import { matchNames, parseItems, parseText } from "./helpers";

test("reads adjacent names after a weight as one food", () => {
  expect(parseItems("For my lunch today, I had 90 g of potato french fries.")).toMatchObject([
    { name: "French fries", grams: 90 },
  ]);
});

test("lists a food in a remark as unmatched", () => {
  expect(parseText("For dinner I had 60 g of pita, which is great for hummus.")).toMatchObject({
    items: matchNames(["pita"]),
    unmatchedPhrases: ["hummus"],
  });
});

test.each([
  ["For my lunch today I had 200 g salmon quinoa and kale.", ["salmon", "quinoa", "kale"]],
  ["For dinner I had 60 g of pita, dipped in hummus.", ["pita", "hummus"]],
  ["60 g pita hummus", ["pita", "hummus"]],
])("counts each food of %j", (description, names) => {
  expect(parseItems(description)).toMatchObject(matchNames(names));
});

test.each([
  ["For my lunch I had 250 g of chicken and bean nachos.", "nachos"],
  ["For my lunch I had 250 g of a taco, tostada, or burrito.", "taco"],
  ["For a snack I had 120 g of mango, a juicy fruit.", "mango"],
  ["For a snack I had 300 g of kombucha tea today.", "kombucha"],
])("counts one food in %j", (description, name) => {
  expect(parseItems(description)).toMatchObject(matchNames([name]));
});
