import fc from "fast-check";

import {
  formatEnergy,
  formatEnergyInput,
  formatFoodWeight,
  formatFoodWeightInput,
  formatHeight,
  formatRate,
  formatWeight,
  formatWeightDifference,
  formatWeightInput,
  formatWeightRange,
  getDefaultUnits,
  getFoodWeightFigure,
  getWeightChangeFigure,
  getWeightFigure,
  parseEnergyInput,
  parseFoodWeightInput,
  parseHeightInput,
  parseWeightInput,
} from "../units";

describe("weight", () => {
  test.each([
    [69, 71, "kg", "69.0–71.0 kg"],
    [72, 74, "st", "11 st 4.7–9.1 lb"],
    [69, 71, "st", "10 st 12.1–11 st 2.5 lb"],
  ])("the range from %p to %p kg in %s is %s", (minimumKg, maximumKg, unit, expectedText) => {
    expect(formatWeightRange(minimumKg, maximumKg, unit)).toBe(expectedText);
  });

  test.each([
    [63.49, "st", "10 st 0 lb"],
    [63.46, "st", "9 st 13.9 lb"],
    [75.3, "st", "11 st 12 lb"],
    [63.49, "lb", "140.0 lb"],
    [63.49, "kg", "63.5 kg"],
  ])("%p kg in %s is %s", (weightKg, unit, expectedText) => {
    expect(formatWeight(weightKg, unit)).toBe(expectedText);
  });

  test("a figure in stone has each number apart from its unit", () => {
    expect(getWeightFigure(65, "st")).toEqual({ leading: { value: "10", unit: "st" }, value: "3.3", unit: "lb" });
  });

  test("a difference of more than a stone is in pounds", () => {
    expect(formatWeightDifference(-10, "st")).toBe("22.0 lb");
  });

  test("a rate for stone is in pounds", () => {
    expect(formatRate(0.454, "st")).toBe("1 lb");
  });

  test("a change is the difference of the displayed weights", () => {
    expect(getWeightChangeFigure(70.06, 70.04, "kg")).toEqual({ value: "−0.1", unit: "kg" });
  });

  test("any input in stone and pounds reads back unchanged", () => {
    const property = fc.property(fc.integer({ min: 4, max: 61 }), fc.nat(139), (stone, poundTenths) => {
      const input = { major: String(stone), minor: String(poundTenths / 10) };
      expect(formatWeightInput(parseWeightInput(input, "st"), "st")).toEqual(input);
    });
    fc.assert(property, { seed: 1 });
  });

  test("empty pounds are zero", () => {
    expect(parseWeightInput({ major: "10", minor: "" }, "st")).toBe(63.503);
  });

  test.each([
    ["10", "14"],
    ["10.5", ""],
    ["", "7"],
    ["2", "0"],
  ])("%p st %p lb is refused", (major, minor) => {
    expect(parseWeightInput({ major, minor }, "st")).toBeNull();
  });
});

describe("height", () => {
  test.each([
    [182.5, "ft", "6 ft 0 in"],
    [165.1, "ft", "5 ft 5 in"],
    [165, "cm", "165 cm"],
  ])("%p cm in %s is %s", (heightCm, unit, expectedText) => {
    expect(formatHeight(heightCm, unit)).toBe(expectedText);
  });

  test("12 inches are refused", () => {
    expect(parseHeightInput({ major: "5", minor: "12" }, "ft")).toBeNull();
  });
});

describe("food", () => {
  test.each([
    [170.097, "oz", "6 oz"],
    [1, "oz", "0.04 oz"],
    [170.097, "g", "170 g"],
    [4.53, "g", "4.5 g"],
  ])("%p g in %s is %s", (grams, unit, expectedText) => {
    expect(formatFoodWeight(grams, unit)).toBe(expectedText);
  });

  test("a figure has its number apart from its unit", () => {
    expect(getFoodWeightFigure(100, "oz")).toEqual({ value: "3.5", unit: "oz" });
  });

  test("typed ounces read back unchanged", () => {
    expect(formatFoodWeightInput(parseFoodWeightInput("6.25", "oz"), "oz")).toBe("6.25");
  });
});

describe("energy", () => {
  test.each([
    ["kcal", "1,403 kcal"],
    ["kJ", "5,870 kJ"],
  ])("1403 kcal in %s is %s", (unit, expectedText) => {
    expect(formatEnergy(1403, unit)).toBe(expectedText);
  });

  test("any whole number of kilojoules reads back unchanged", () => {
    const property = fc.property(fc.nat(50_000).map(String), text => {
      expect(formatEnergyInput(parseEnergyInput(text, "kJ"), "kJ")).toBe(text);
    });
    fc.assert(property, { seed: 1 });
  });
});

test.each([
  ["US", { weightUnit: "lb", heightUnit: "ft", energyUnit: "kcal" }],
  ["GB", { weightUnit: "st", heightUnit: "ft", energyUnit: "kcal" }],
  ["AU", { weightUnit: "kg", heightUnit: "cm", energyUnit: "kJ" }],
  [null, { weightUnit: "kg", heightUnit: "cm", energyUnit: "kcal" }],
])("region %s has its default units", (regionCode, expectedUnits) => {
  expect(getDefaultUnits(regionCode)).toMatchObject(expectedUnits);
});
