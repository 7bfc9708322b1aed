import { formatItemAmount, getKnownGrams, getShownNutrients } from "@/entities/food";
import { METRIC_UNITS } from "@/shared/lib/units";

import { createNewFoodValues, createOwnFoodValues, validateFoodForm } from "../foodForm";
import { createCorrectedFood, createManualFood, createManualItem } from "../manualFood";

const EMPTY_VALUES = createNewFoodValues({}, METRIC_UNITS);
const VALUES = {
  ...EMPTY_VALUES,
  name: "Flapjack",
  servingSize: "50",
  kcal: "220",
  proteinG: "13,5",
  carbsG: "20",
  fatG: "9",
};

function listInvalidFields(values) {
  return Object.keys(validateFoodForm(values, METRIC_UNITS)?.fields ?? {});
}

function createFood(values, prefill = {}) {
  return createManualFood({ ...prefill, foodKey: "manual:1" }, values, "kcal");
}

function createItem(values, prefill = {}) {
  return createManualItem(createFood(values, prefill), values);
}

test("converts a serving's numbers to values per 100 g", () => {
  expect(createItem(VALUES).per100g).toEqual({ kcal: 440, proteinG: 27, carbsG: 40, fatG: 18 });
});

test("logs one serving when no amount eaten is typed", () => {
  expect(createItem(VALUES)).toMatchObject({ grams: 50, serving: { label: "serving", grams: 50 } });
});

test("logs the amount eaten", () => {
  expect(getShownNutrients(createItem({ ...VALUES, eatenAmount: "125", eatenUnit: "sizeUnit" })).kcal).toBe(550);
});

test("accepts a food whose numbers are all 0", () => {
  expect(listInvalidFields({ ...VALUES, kcal: "0", proteinG: "0", carbsG: "0", fatG: "0" })).toEqual([]);
});

test.each([
  ["name", "  "],
  ["name", "x".repeat(101)],
  ["servingSize", "0"],
  ["eatenAmount", "101"],
  ["kcal", ""],
  ["kcal", "452"],
  ["fatG", "51"],
  ["carbsG", "some"],
  ["fiberG", "51"],
])("refuses an invalid %s", (fieldName, text) => {
  expect(listInvalidFields({ ...VALUES, [fieldName]: text })).toEqual([fieldName]);
});

test("a nutrient that the prefill lacks is an empty field and stays unknown", () => {
  const values = createNewFoodValues({ name: "Cola", per100g: { kcal: 42, fatG: 0 } }, METRIC_UNITS);

  expect(values).toMatchObject({ kcal: "42", proteinG: "", carbsG: "", fatG: "0" });
  expect(createItem(values).per100g).toStrictEqual({ kcal: 42, fatG: 0 });
});

test("prefilled values per 100 g are logged as the packet's serving", () => {
  const prefill = {
    name: "Spread",
    per100g: { kcal: 539, proteinG: 6, carbsG: 57, fatG: 31 },
    portions: [{ label: "serving", grams: 15 }],
  };

  expect(getShownNutrients(createItem(createNewFoodValues(prefill, METRIC_UNITS), prefill)).kcal).toBe(81);
});

test.each([
  ["a weighed food", VALUES, {}],
  ["a drink", { ...VALUES, sizeUnit: "ml" }, {}],
  ["a food without a weight", { ...VALUES, servingSize: "" }, {}],
  ["a food shown in ounces and kilojoules", VALUES, { foodUnit: "oz", energyUnit: "kJ" }],
])("saving the unchanged form of %s keeps the food", (_, values, unitOverrides) => {
  const food = createFood(values);
  const units = { ...METRIC_UNITS, ...unitOverrides };

  expect(createCorrectedFood(food, createOwnFoodValues(food, units), units.energyUnit)).toEqual(food);
});

test("prefilled sodium is kept", () => {
  const prefill = { name: "Crackers", per100g: { kcal: 440, sodiumMg: 300 } };

  expect(createItem(createNewFoodValues(prefill, METRIC_UNITS), prefill).per100g).toEqual(prefill.per100g);
});

test("a serving of 40 g can be corrected to 100 g", () => {
  const food = createFood({ ...VALUES, servingSize: "40" });

  expect(createCorrectedFood(food, { ...VALUES, servingSize: "100" }, "kcal").portions).toEqual([
    { label: "serving", grams: 100 },
  ]);
});

test.each([
  [{ servingSize: "60", eatenAmount: "2" }, "2 servings · 120 g"],
  [{ servingSize: "330", sizeUnit: "ml" }, "1 serving · 330 ml"],
  [{ servingSize: "4", sizeUnit: "oz", eatenAmount: "6", eatenUnit: "sizeUnit" }, "6 oz · 170 g"],
  [{ servingSize: "", eatenAmount: "0.5" }, "0.5 serving"],
])("%j is logged as %s", (values, expectedAmount) => {
  expect(formatItemAmount(createItem({ ...VALUES, ...values }))).toBe(expectedAmount);
});

describe("a dish with only a name and calories", () => {
  const values = { ...EMPTY_VALUES, name: "Katsu curry", kcal: "950" };

  test("is valid", () => {
    expect(listInvalidFields(values)).toEqual([]);
  });

  test("has no weight and no macros", () => {
    const item = createItem(values);

    expect([getKnownGrams(item), getShownNutrients(item)]).toEqual([null, { kcal: 950 }]);
  });

  test("cannot be eaten by weight", () => {
    expect(listInvalidFields({ ...values, eatenAmount: "150", eatenUnit: "sizeUnit" })).toEqual(["servingSize"]);
  });
});
