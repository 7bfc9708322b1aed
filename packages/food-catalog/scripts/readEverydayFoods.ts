import { readFileSync } from "node:fs";
import path from "node:path";

import Papa from "papaparse";

import type { FoodPortion } from "../src/types";

export interface EverydayFood {
  id: string;
  name: string;
  detail: string;
  /** Empty for a food that belongs to no swap group. */
  swapGroup: string;
  isStaple: boolean;
  aliases: string[];
  portions: FoodPortion[];
}

function splitList(cell: string): string[] {
  return cell === "" ? [] : cell.split(";");
}

export function readEverydayFoods(): EverydayFood[] {
  const text = readFileSync(path.join(__dirname, "../data/everydayFoods.csv"), "utf8");
  const { data, errors } = Papa.parse<Record<keyof EverydayFood, string>>(text, { header: true, skipEmptyLines: true });
  if (errors[0]) throw new Error(`everydayFoods.csv, data row ${errors[0].row}: ${errors[0].message}`);

  return data.map(row => ({
    ...row,
    isStaple: row.isStaple === "true",
    aliases: splitList(row.aliases),
    portions: splitList(row.portions).map(portion => {
      const [label = "", grams] = portion.split("=");
      return { label, grams: Number(grams) };
    }),
  }));
}
