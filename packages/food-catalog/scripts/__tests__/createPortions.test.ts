import { createPortions } from "../createPortions";

describe("createPortions", () => {
  it.each([
    [".5 cup, chopped", 78, "cup, chopped", 156],
    ["2 tablespoon", 30, "tbsp", 15],
    ["3 cookies", 36, "cookie", 12],
    ["2 patties", 90, "patty", 45],
    ['1 slice,  (4" dia x 1/8" thick)', 23, "slice", 23],
    ["1 chop, excluding refuse (yield from 1 raw chop, with refuse, weighing 113 g)", 64, "chop", 64],
    ["6 inch, sub", 184, "6-inch sub", 184],
  ])("converts %j to one unit", (description, grams, expectedLabel, expectedGrams) => {
    expect(createPortions([{ description, grams }])).toEqual([{ label: expectedLabel, grams: expectedGrams }]);
  });

  it.each(["3 oz", "1 lb", "1 unit,  (yield from 1 lb ready-to-cook chicken)"])("drops %j", description => {
    expect(createPortions([{ description, grams: 85 }])).toEqual([]);
  });

  it("puts a slice before the whole pizza", () => {
    const portions = createPortions([
      { description: "1 pizza", grams: 853 },
      { description: "1 slice", grams: 107 },
    ]);
    expect(portions.map(({ label }) => label)).toEqual(["slice", "pizza"]);
  });

  it("prefers a curated portion to USDA's of the same label", () => {
    const curatedPortions = [{ label: "slice", grams: 50 }];
    expect(createPortions([{ description: "1 slice", grams: 139 }], curatedPortions)).toEqual(curatedPortions);
  });
});
