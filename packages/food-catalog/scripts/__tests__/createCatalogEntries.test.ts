import { createCatalogEntries } from "../createCatalogEntries";
import { readEverydayFoods } from "../readEverydayFoods";
import { readUsdaFoods } from "../readUsdaFoods";

const everydayFoods = readEverydayFoods();
const entries = createCatalogEntries(readUsdaFoods(), everydayFoods);
const labels = entries.map(({ name, detail }) => `${name} | ${detail}`);

describe("createCatalogEntries", () => {
  it.each([
    ["Sauce, hoisin, ready-to-serve", "Hoisin sauce", ""],
    ["Fish, salmon, sockeye, cooked, dry heat", "Sockeye salmon", "Cooked"],
    ["Kohlrabi, cooked, boiled, drained, without salt", "Kohlrabi", "Boiled"],
    ["Beef, variety meats and by-products, tongue, cooked, simmered", "Beef tongue", "Simmered"],
    ["Chicken, broilers or fryers, dark meat, thigh, meat only, raw", "Chicken thigh", "Raw, dark meat, skinless"],
    ["McDONALD'S, BIG MAC", "Big Mac", "McDonald's"],
    ["KEEBLER, SANDIES, Pecan Shortbread Cookies", "Pecan Shortbread Cookies", "Keebler, Sandies"],
  ])("names %j", (usdaDescription, name, detail) => {
    expect(entries.find(entry => entry.usdaDescription === usdaDescription)).toMatchObject({ name, detail });
  });

  it("gives every food a distinct name and detail", () => {
    expect(new Set(labels.map(label => label.toLowerCase())).size).toBe(entries.length);
  });

  it("leaves no boilerplate, empty name or stray punctuation", () => {
    expect(labels.filter(label => /separable|broilers|by-products|all grades|^ |, ?,|,$|[()]/.test(label))).toEqual([]);
  });

  it("states the uncooked state first in the detail", () => {
    const statePattern = /^[^,]*\b(raw|dry|uncooked|unprepared|unbaked)\b/i;
    expect(entries.filter(entry => entry.isUncooked && !statePattern.test(entry.detail))).toEqual([]);
  });

  it.each(["Bananas, raw", "Carrots, raw", "Nuts, cashew nuts, raw", "Rye flour, dark"])(
    "does not flag %j as uncooked",
    usdaDescription => {
      expect(entries.find(entry => entry.usdaDescription === usdaDescription).isUncooked).toBe(false);
    },
  );

  it("leaves out baby food", () => {
    expect(entries.filter(entry => entry.foodGroupCode === "0300")).toEqual([]);
  });

  it("has finite nutrients and positive portion weights", () => {
    const isValid = ({ per100g, portions }) =>
      Object.values(per100g).every(Number.isFinite) && portions.every(({ grams }) => grams > 0 && grams < Infinity);
    expect(entries.filter(entry => !isValid(entry))).toEqual([]);
  });

  it("has one row for each everyday food", () => {
    expect(new Set(everydayFoods.map(({ id }) => id)).size).toBe(everydayFoods.length);
  });
});
