import type { OwnFood } from "./types";

export function calculateKcal({ per100g }: Pick<OwnFood, "per100g">, grams: number): number {
  return (grams * per100g.kcal) / 100;
}
