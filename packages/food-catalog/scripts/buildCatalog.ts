import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { CatalogFile, FoodRow } from "../src/search/catalogData";
import type { CatalogFood } from "../src/types";
import { createCatalogEntries } from "./createCatalogEntries";
import { createSearchIndex } from "./createSearchIndex";
import { type EverydayFood, readEverydayFoods } from "./readEverydayFoods";
import { readUsdaFoods } from "./readUsdaFoods";

const OUTPUT_PATH = path.join(__dirname, "../generated/catalog.json");

function encodeFood(food: CatalogFood): FoodRow {
  const { kcal, proteinG, carbsG, fatG } = food.per100g;
  return [
    food.id,
    food.name,
    food.detail,
    food.usdaDescription,
    food.foodGroupCode,
    food.isUncooked ? 1 : 0,
    [kcal, proteinG, carbsG, fatG],
    food.portions.map(({ label, grams }) => [label, grams]),
  ];
}

function createSwapGroups(foods: CatalogFood[], everydayFoods: EverydayFood[]): number[][] {
  const foodIndexesByGroup = new Map<string, number[]>();
  for (const { id, swapGroup } of everydayFoods) {
    const foodIndex = foods.findIndex(food => food.id === id);
    if (foodIndex === -1) throw new Error(`everydayFoods.csv has id ${id}, which is not in the catalog`);
    if (swapGroup !== "") foodIndexesByGroup.set(swapGroup, [...(foodIndexesByGroup.get(swapGroup) ?? []), foodIndex]);
  }
  return [...foodIndexesByGroup.values()];
}

const everydayFoods = readEverydayFoods();
const entries = createCatalogEntries(readUsdaFoods(), everydayFoods);
const catalogFile: CatalogFile = {
  foods: entries.map(encodeFood),
  swapGroups: createSwapGroups(entries, everydayFoods),
  ...createSearchIndex(entries),
};

// The rename is atomic, so a running bundler or test never reads a partial file.
const temporaryPath = `${OUTPUT_PATH}.${process.pid}.tmp`;
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(temporaryPath, JSON.stringify(catalogFile));
renameSync(temporaryPath, OUTPUT_PATH);
console.log(`Wrote ${entries.length} foods to ${path.relative(process.cwd(), OUTPUT_PATH)}`);
