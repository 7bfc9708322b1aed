import type { FoodPortion } from "../src/types";
import { readCsv, splitList } from "./readCsv";

export interface EverydayFood {
  /** The NDB number. Empty for a dish, which `name` identifies. */
  id: string;
  name: string;
  detail: string;
  /** Empty for a food that belongs to no swap group. */
  swapGroup: string;
  isStaple: boolean;
  aliases: string[];
  portions: FoodPortion[];
  rowIndex: number;
}

export function readEverydayFoods(): EverydayFood[] {
  return readCsv<Record<keyof EverydayFood, string>>("everydayFoods.csv").map((row, rowIndex) => ({
    ...row,
    isStaple: row.isStaple === "true",
    aliases: splitList(row.aliases),
    portions: splitList(row.portions).map(portion => {
      const [label = "", grams] = portion.split("=");
      return { label, grams: Number(grams) };
    }),
    rowIndex,
  }));
}
