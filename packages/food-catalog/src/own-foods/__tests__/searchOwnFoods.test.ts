import { searchOwnFoods } from "../..";

const foods = [
  { name: "Mum's courgette soup" },
  { name: "Crème brûlée", detail: null },
  { name: "Oat milk", detail: "Oatly" },
  { name: "Goat milk" },
  { name: "Blueberry pancakes" },
  { name: "Борщ" },
];
const searchNames = query => searchOwnFoods(foods, query).map(food => food.name);

describe("searchOwnFoods", () => {
  it.each([
    ["any word order", "soup mums", "Mum's courgette soup"],
    ["a synonym", "zucchini", "Mum's courgette soup"],
    ["omitted accents", "creme brulee", "Crème brûlée"],
    ["the detail", "oatly", "Oat milk"],
    ["plurals", "blueberries pancake", "Blueberry pancakes"],
    ["a prefix", "panc", "Blueberry pancakes"],
    ["a typo", "pancaeks", "Blueberry pancakes"],
    ["an amount", "200 ml oat milk", "Oat milk"],
    ["another script", "бор", "Борщ"],
  ])("matches with %s", (_, query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  it("keeps the input order", () => {
    expect(searchNames("milk")).toEqual(["Oat milk", "Goat milk"]);
  });

  it("requires every word", () => {
    expect(searchNames("almond milk")).toEqual([]);
  });

  it("returns every food for an empty query", () => {
    expect(searchOwnFoods(foods, " ")).toEqual(foods);
  });

  it("finds a food that was added after an earlier search", () => {
    searchOwnFoods(foods, "flapjack");
    expect(searchOwnFoods([...foods, { name: "Flapjack" }], "flapjack")).toEqual([{ name: "Flapjack" }]);
  });

  it("does not take another food's name for a typo", () => {
    expect(searchOwnFoods([{ name: "Beer" }], "beef")).toEqual([]);
  });
});
