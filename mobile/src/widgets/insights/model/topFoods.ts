import type { DailyIntake } from "@/entities/expenditure";
import type { CalendarDate } from "@/shared/lib/calendarDate";

const TOP_FOOD_COUNT = 5;

export type RankedNutrientKey = "kcal" | "proteinG";

export interface TopFood {
  foodKey: string;
  lastDate: CalendarDate;
  useCount: number;
  /** The food's part of the nutrient's total, from 0 to 1. */
  share: number;
}

/** Ranks the foods of the counted `days`. Quick adds and imported totals are part of the total, but are not listed. */
export function listTopFoods(days: readonly DailyIntake[], nutrientKey: RankedNutrientKey): TopFood[] {
  const foodsByKey = new Map<string, Omit<TopFood, "share"> & { amount: number }>();
  let totalAmount = 0;
  for (const { date, digest } of days.filter(day => day.isCounted)) {
    for (const { foodKey, [nutrientKey]: amount } of digest.items) {
      totalAmount += amount;
      if (foodKey === null || amount === 0) continue;
      const food = foodsByKey.get(foodKey) ?? { foodKey, lastDate: date, useCount: 0, amount: 0 };
      food.lastDate = date;
      food.useCount += 1;
      food.amount += amount;
      foodsByKey.set(foodKey, food);
    }
  }
  return [...foodsByKey.values()]
    .sort((first, second) => second.amount - first.amount)
    .slice(0, TOP_FOOD_COUNT)
    .map(({ amount, ...food }) => ({ ...food, share: amount / totalAmount }));
}
