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
    ["Milk, evaporated, 2% fat", "Evaporated milk", "2% fat"],
    ["Pears, dried, sulfured, uncooked", "Dried pears", ""],
    ["Beverages, tea, instant, unsweetened, powder", "Tea powder", "Instant, unsweetened"],
    ["McDONALD'S, BIG MAC", "Big Mac", "McDonald's"],
    ["KEEBLER, SANDIES, Pecan Shortbread Cookies", "Pecan Shortbread Cookies", "Keebler, Sandies"],
  ])("names %j", (usdaDescription, name, detail) => {
    expect(entries.find(entry => entry.description.startsWith(usdaDescription))).toMatchObject({ name, detail });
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
      expect(entries.find(entry => entry.description.startsWith(usdaDescription)).isUncooked).toBe(false);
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
    expect(entries.filter(entry => entry.everydayFood)).toHaveLength(everydayFoods.length);
  });
});

describe("default portions", () => {
  const findEntry = name => entries.find(entry => entry.name === name);

  it.each([
    ["Egg", "large", 50],
    ["Hamburger", "burger", 165],
    ["Kielbasa", "link", 85],
    ["White bread", "slice", 29],
    ["Milky Way Bar", "bar", 58],
    ["Blueberry pancakes", "pancake", 58],
  ])("serves %s one item at a time", (name, label, grams) => {
    const { portions, countPortion } = findEntry(name);

    expect([portions[0], countPortion]).toEqual([
      { label, grams },
      { label, grams },
    ]);
  });

  it.each([
    ["Almonds", 28, 1.2],
    ["Tater tots", 90, 7.9],
    ["Chocolate sandwich cookie", 34, 11.5],
    ["Korean fried chicken", 229, 46],
    ["Cheese pizza", 107, 853],
  ])("serves %s by the portion and counts it by the item", (name, defaultGrams, itemGrams) => {
    const { portions, countPortion } = findEntry(name);

    expect([portions[0].grams, countPortion.grams]).toEqual([defaultGrams, itemGrams]);
  });

  it("serves cola by the standard can", () => {
    expect(findEntry("Cola").portions[0]).toEqual({ label: "can", grams: 370 });
  });

  it("serves every Subway sub as a 6-inch sub", () => {
    const subs = entries.filter(({ description }) => description.startsWith("SUBWAY"));

    expect(new Set(subs.map(({ portions }) => portions[0].label))).toEqual(new Set(["6-inch sub"]));
  });

  it("prefers a curated portion to USDA's of the same label", () => {
    const slices = findEntry("Sourdough or French bread").portions.filter(({ label }) => label === "slice");

    expect(slices).toEqual([{ label: "slice", grams: 50 }]);
  });
});
