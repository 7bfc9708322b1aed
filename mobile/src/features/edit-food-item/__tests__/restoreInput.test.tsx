import { screen } from "@testing-library/react-native";

import { pressControls, readStoredEntries, startFoodApp } from "../../../../test/foodActions";
import { createRiceBowlEntry } from "../../../../test/recipeFixtures";
import { pressControl, restartApp, typeText } from "../../../../test/renderApp";

async function removeTofuFromDish() {
  const { services, app } = await startFoodApp("/food", { foodEntries: [createRiceBowlEntry()] });
  await pressControls(/^Rice bowl, /, /^Tofu, /, "Remove");
  return { services, app };
}

test("a quick add survives a restart", async () => {
  const { services, app } = await startFoodApp("/");
  await pressControl("Quick add");
  await typeText("Calories", "320");

  await restartApp(app, services);
  await pressControl("Quick add");

  expect(screen.getByLabelText("Calories")).toHaveDisplayValue("320");
});

test("a dish's changed ingredients survive a restart", async () => {
  const { services, app } = await removeTofuFromDish();

  await restartApp(app, services, "/food");
  await pressControls(/^Rice bowl, /, "Save");

  expect(readStoredEntries(services)).toMatchObject([{ recipe: { ingredients: [{ name: "White rice" }] } }]);
});

test("a dish's discarded changes are not restored", async () => {
  await removeTofuFromDish();

  await pressControls("Close", /^Rice bowl, /);

  expect(screen.getByRole("button", { name: /^Tofu, / })).toBeOnTheScreen();
});
