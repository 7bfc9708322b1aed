import { readdirSync } from "node:fs";
import path from "node:path";

import { DATA_DIRECTORY, readCsv } from "../readCsv";
import type { UsdaFood } from "../readUsdaFoods";
import { createDishes } from "./createDishes";
import { findDishErrors } from "./findDishErrors";
import type { Dish, DishRow, IngredientFood } from "./types";

type NamedFood = Pick<IngredientFood, "id" | "name">;

function readDishRows(fileName: string): DishRow[] {
  const isApproximation = fileName === "approximations.csv";
  return readCsv<DishRow>(path.join("dishes", fileName)).map(row => ({ ...row, isApproximation }));
}

/** Reads every file in data/dishes. Throws when a recipe is invalid or implausible. */
export function readDishes(usdaFoods: UsdaFood[], everydayFoods: NamedFood[]): Dish[] {
  const nutrientsById = new Map(usdaFoods.map(({ id, per100g }) => [id, per100g]));
  const foods = [...readCsv<NamedFood>("ingredients.csv"), ...everydayFoods.filter(({ id }) => id !== "")].map(
    ({ id, name }) => {
      const per100g = nutrientsById.get(id);
      if (!per100g) throw new Error(`Ingredient "${name}" has id ${id}, which is not an NDB number`);
      return { id, name, per100g };
    },
  );
  const rows = readdirSync(path.join(DATA_DIRECTORY, "dishes")).sort().flatMap(readDishRows);

  const dishes = createDishes(rows, foods);
  const errors = findDishErrors(dishes);
  if (errors.length > 0) throw new Error(`Invalid rows in data/dishes:\n${errors.join("\n")}`);
  return dishes;
}
