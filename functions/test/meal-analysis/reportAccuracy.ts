import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { measureAccuracy } from "./measureAccuracy";

const fixtureDirectory = path.join(__dirname, "fixtures");

async function reportAccuracy() {
  for (const fileName of readdirSync(fixtureDirectory)) {
    const meals = JSON.parse(readFileSync(path.join(fixtureDirectory, fileName), "utf8"));
    for (const measure of ["mass", "household"]) {
      const { accuracy, mealCount, misses } = await measureAccuracy(meals, measure);
      console.log(`${fileName}, ${measure}: ${Math.round(accuracy * 100)}% of ${mealCount} meals within 20%`);
      for (const miss of misses) console.log(`  ${miss.kcal} kcal, expected ${miss.expectedKcal}: ${miss.description}`);
    }
  }
}

void reportAccuracy();
