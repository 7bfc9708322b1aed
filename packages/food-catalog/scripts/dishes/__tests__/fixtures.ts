import type { DishRow } from "../types";

export const FOODS = [
  { id: "18069", name: "White bread", per100g: { kcal: 250, proteinG: 10, carbsG: 50, fatG: 2 } },
  { id: "01009", name: "Cheddar", per100g: { kcal: 400, proteinG: 25, carbsG: 0, fatG: 32 } },
];

export function createRow(overrides: Partial<DishRow> = {}): DishRow {
  return {
    name: "Cheese sandwich",
    kind: "sandwich",
    aliases: "",
    portions: "sandwich",
    finishedGrams: "",
    ingredients: "white bread=60;cheddar=40",
    isApproximation: false,
    ...overrides,
  };
}
