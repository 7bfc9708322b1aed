import { convertMeasures } from "../convertMeasures";

describe("convertMeasures", () => {
  it.each([
    [".5 cup, chopped", 78, "cup, chopped", 156],
    ["2 tablespoon", 30, "tbsp", 15],
    ["3 cookies", 36, "cookie", 12],
    ["2 patties", 90, "patty", 45],
    ['1 slice,  (4" dia x 1/8" thick)', 23, "slice", 23],
    ["1 chop, excluding refuse (yield from 1 raw chop, with refuse, weighing 113 g)", 64, "chop", 64],
    ["6 inch, sub", 184, "6-inch sub", 184],
  ])("converts %j to one unit", (description, grams, expectedLabel, expectedGrams) => {
    expect(convertMeasures([{ description, grams }])).toEqual([{ label: expectedLabel, grams: expectedGrams }]);
  });

  it("adds the serving that a measure equals", () => {
    expect(convertMeasures([{ description: ".75 cup,  (1 NLEA serving)", grams: 30 }])).toEqual([
      { label: "cup", grams: 40 },
      { label: "serving", grams: 30 },
    ]);
  });

  it.each(["3 oz", "1 lb", "1 unit,  (yield from 1 lb ready-to-cook chicken)"])("drops %j", description => {
    expect(convertMeasures([{ description, grams: 85 }])).toEqual([]);
  });
});
