import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";
import type { CatalogFood } from "../src/types";
import { readUsdaFoods } from "./readUsdaFoods";

const foods = readUsdaFoods()
  .filter(food => food.foodGroupCode !== "0300")
  .map((food): CatalogFood => {
    const [name = "", ...qualifiers] = food.description.split(", ");
    return {
      id: food.id,
      name,
      detail: qualifiers.join(", "),
      usdaDescription: food.description,
      foodGroupCode: food.foodGroupCode,
      isUncooked: /\b(raw|dry)\b/.test(food.description) && !["0900", "1100"].includes(food.foodGroupCode),
      per100g: food.per100g,
      portions: food.measures.map(({ description, grams }) => ({
        label: description.replace(/^[\d.]+ /, ""),
        grams: grams / parseFloat(description),
      })),
    };
  });

const outputPath = path.join(__dirname, "../generated/foods.json");
mkdirSync(path.dirname(outputPath), { recursive: true });
writeFileSync(`${outputPath}.tmp`, JSON.stringify(foods));
renameSync(`${outputPath}.tmp`, outputPath);
