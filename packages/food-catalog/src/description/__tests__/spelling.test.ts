import { matchNames, parseItems } from "./helpers";

test.each([
  ["meat sause", "meat sauce"],
  ["ceaser salad", "caesar salad"],
  ["egg role", "egg roll"],
  ["chocolate mouse", "mousse"],
  ["turky sandwich", "turkey sandwich"],
  ["pino grigio", "pinot gris"],
])("corrects the word of %j that completes a name", (description, name) => {
  expect(parseItems(description)).toMatchObject(matchNames([name]));
});

test.each([
  ["buritto", "burrito"],
  ["tabuleh", "tabbouleh"],
])("corrects the phonetic spelling %j", (description, name) => {
  expect(parseItems(description)).toMatchObject(matchNames([name]));
});

test("prefers a transposition to a wrong letter", () => {
  expect(parseItems("bagle")).toMatchObject(matchNames(["bagel"]));
});

test.each(["session", "reasons", "needless"])("reads no food in the English word %j", description => {
  expect(parseItems(description)).toEqual([]);
});
