import { getShownNutrients } from "@/entities/food";

import {
  createManualFood,
  createManualItem,
  createNewFoodValues,
  createOwnFoodValues,
  foodFormSchema,
} from "../manualFood";

const VALUES = {
  name: "Flapjack",
  servingGrams: "50",
  eatenGrams: "",
  kcal: "220",
  proteinG: "13,5",
  carbsG: "20",
  fatG: "9",
};

function listInvalidFields(values) {
  return foodFormSchema.safeParse(values).error?.issues.map(({ path }) => path[0]) ?? [];
}

function createItem(values, prefill = {}) {
  return createManualItem(createManualFood("manual:1", values, prefill), values);
}

test("converts a serving's numbers to values per 100 g", () => {
  expect(createItem(VALUES).per100g).toEqual({ kcal: 440, proteinG: 27, carbsG: 40, fatG: 18 });
});

test("logs one serving when no amount eaten is typed", () => {
  expect(createItem(VALUES)).toMatchObject({ grams: 50, serving: { label: "serving", grams: 50 } });
});

test("logs the amount eaten", () => {
  expect(getShownNutrients(createItem({ ...VALUES, eatenGrams: "125" })).kcal).toBe(550);
});

test("accepts a food whose numbers are all 0", () => {
  expect(listInvalidFields({ ...VALUES, kcal: "0", proteinG: "0", carbsG: "0", fatG: "0" })).toEqual([]);
});

test.each([
  ["name", "  "],
  ["name", "x".repeat(101)],
  ["servingGrams", "0"],
  ["eatenGrams", "5001"],
  ["kcal", "452"],
  ["fatG", "51"],
  ["carbsG", "some"],
])("refuses an invalid %s", (fieldName, text) => {
  expect(listInvalidFields({ ...VALUES, [fieldName]: text })).toEqual([fieldName]);
});

test("a nutrient that the prefill lacks is an empty required field", () => {
  const values = createNewFoodValues({ name: "Cola", per100g: { kcal: 42, fatG: 0 } });

  expect(values).toMatchObject({ kcal: "42", proteinG: "", carbsG: "", fatG: "0" });
  expect(listInvalidFields(values)).toEqual(["proteinG", "carbsG"]);
});

test("prefilled values per 100 g are logged as the packet's serving", () => {
  const prefill = {
    name: "Spread",
    per100g: { kcal: 539, proteinG: 6, carbsG: 57, fatG: 31 },
    portions: [{ label: "serving", grams: 15 }],
  };

  expect(getShownNutrients(createItem(createNewFoodValues(prefill), prefill)).kcal).toBe(81);
});

test("saving an own food's form unchanged keeps the food", () => {
  const food = createManualFood("manual:1", VALUES, {});

  expect(createManualFood(food.foodKey, createOwnFoodValues(food), food)).toEqual(food);
});
