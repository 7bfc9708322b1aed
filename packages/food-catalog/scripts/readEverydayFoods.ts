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
  /** True for a row of varieties.csv, which ranks below the dishes. */
  isVariety: boolean;
  aliases: string[];
  portions: FoodPortion[];
  rowIndex: number;
}

type FoodRow = Record<keyof EverydayFood, string>;

/** Reads the foods that have a curated name, aliases and portions. */
export function readEverydayFoods(): EverydayFood[] {
  const rows = [
    ...readCsv<FoodRow>("everydayFoods.csv").map(row => ({ ...row, isVariety: false })),
    ...readCsv<FoodRow>("varieties.csv").map(row => ({ ...row, swapGroup: "", isVariety: true })),
  ];
  return rows.map((row, rowIndex) => ({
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
