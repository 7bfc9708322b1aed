import everydayMeals from "./fixtures/held-out-meals.json";
import sampledMeals from "./fixtures/held-out-sampled-meals.json";
import { measureAccuracy } from "./measureAccuracy";

test.each([
  ["everyday", "mass", 0.9, everydayMeals],
  ["everyday", "household", 0.85, everydayMeals],
  ["sampled", "mass", 0.75, sampledMeals],
  ["sampled", "household", 0.55, sampledMeals],
])("%s meals in %s measures reach an accuracy of %d", async (_, measure, minAccuracy, meals) => {
  const { accuracy } = await measureAccuracy(meals, measure);
  expect(accuracy).toBeGreaterThanOrEqual(minAccuracy);
});
