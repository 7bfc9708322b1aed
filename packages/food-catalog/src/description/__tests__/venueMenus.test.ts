import venueMenus from "../../../data/venueMenus.json";
import { catalog, parseItems } from "./helpers";

test.each([
  ["kfc chicken breast", "Fried chicken breast"],
  ["a chicken breast from Popeyes", "Fried chicken breast"],
  ["1 (Panera) Chocolate Chip Cookie", "Bakery chocolate chip cookie"],
  ["Chick-fil-A spicy chicken sandwich", "Crispy chicken sandwich"],
  ["kfc grilled chicken breast", "Grilled chicken breast"],
])("%j is %s", (description, name) => {
  expect(parseItems(description)).toMatchObject([{ name }]);
});

test("uses the venue's weight for the default portion", () => {
  expect(parseItems("2 slices of Starbucks banana bread")).toMatchObject([{ grams: 230 }]);
});

test("applies the venue's factor to a food of that category", () => {
  const [homeItem] = parseItems("chicken alfredo");
  expect(parseItems("olive garden chicken alfredo")).toMatchObject([
    { grams: expect.closeTo(homeItem.grams * 1.7, -1) },
  ]);
});

test("does not enlarge a dish that is already a restaurant's plate", () => {
  const [plainItem] = parseItems("rib plate");
  expect(parseItems("rib plate at Applebee's")).toMatchObject([{ grams: plainItem.grams }]);
});

test("makes a homemade burrito smaller than a restaurant's", () => {
  expect(parseItems("homemade chicken burrito")[0].grams).toBeLessThan(parseItems("chicken burrito")[0].grams);
});

test("serves a cold drink in a medium cup", () => {
  expect(parseItems("a coke from Wendy's")).toMatchObject([{ serving: { label: "medium cup" } }]);
});

test("does not scale a cup", () => {
  const [homeItem] = parseItems("1 cup chicken alfredo");
  expect(parseItems("1 cup olive garden chicken alfredo")).toMatchObject([{ grams: homeItem.grams }]);
});

test.each(["burrito with chipotle sauce", "burrito with green chilis"])("%j names no venue", description => {
  expect(parseItems(description)[0].name).toBe("Burrito");
});

test.each([
  "a latte from Starbucks. 3 cookies at home",
  "1 (Starbucks) Latte\n3 Cookies",
  "starbucks latte, then 3 cookies",
  "a latte at Starbucks, for lunch 3 cookies",
])("the venue does not apply to the cookies of %j", description => {
  expect(parseItems(description)).toMatchObject([{ name: "Latte" }, { name: "Chocolate chip cookie" }]);
});

test("does not apply an item's own venue to the foods before it", () => {
  expect(parseItems("chicken breast and rice, and a kfc biscuit")[0].name).toBe("Chicken breast");
});

test("applies a source to the foods before it", () => {
  expect(parseItems("a chicken breast and a biscuit from kfc")[0].name).toBe("Fried chicken breast");
});

test("applies each line's own venue", () => {
  expect(parseItems("kfc thigh\npanera cookie")).toMatchObject([
    { name: "Fried chicken thigh" },
    { name: "Bakery chocolate chip cookie" },
  ]);
});

test("every served food in venueMenus.json is a catalog food's displayed name", () => {
  const names = venueMenus.flatMap(({ varieties = {}, portionGrams = {} }) => [
    ...Object.values(varieties),
    ...Object.keys(portionGrams),
  ]);
  expect(names.filter(name => catalog.findFoodByName(name)?.food.name.toLowerCase() !== name)).toEqual([]);
});
