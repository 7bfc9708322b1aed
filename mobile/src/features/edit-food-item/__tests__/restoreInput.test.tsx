import { screen } from "@testing-library/react-native";

import { createOwnFoodStore, createSavedMealStore } from "@/entities/food";

import { createTestAccount, openStores } from "../../../../test/createTestAccount";
import { pressControls, readStoredEntries, startFoodApp, typeFoodQuery } from "../../../../test/foodActions";
import { createTestEntry, createTestFood, SOUP, YESTERDAY_LABEL } from "../../../../test/foodFixtures";
import { createRiceBowlEntry, USUAL_BREAKFAST } from "../../../../test/recipeFixtures";
import { pressControl, renderApp, restartApp, typeText } from "../../../../test/renderApp";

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

test("a quick add typed for yesterday is not restored for today", async () => {
  const { services, app } = await startFoodApp("/food");
  await pressControls(YESTERDAY_LABEL, "Quick add");
  await typeText("Calories", "320");

  await restartApp(app, services);
  await pressControl("Quick add");

  expect(screen.getByLabelText("Calories")).toHaveDisplayValue("");
});

test("a quick add is not restored in another account", async () => {
  const { services, app } = await startFoodApp("/");
  await pressControl("Quick add");
  await typeText("Calories", "320");
  (await restartApp(app, services)).unmount();

  await services.auth.signInWithCustomToken("user-2");
  await renderApp(createTestAccount({ services }).services);
  await pressControl("Quick add");

  expect(screen.getByLabelText("Calories")).toHaveDisplayValue("");
});

test("a new food's label is not restored in the form of another food", async () => {
  const { services, app } = await startFoodApp("/");
  await pressControl("Manual entry");
  await typeText("Name", "Flapjack");

  await restartApp(app, services);
  await pressControl("Search foods");
  await typeFoodQuery("zorvik");
  await pressControl("Enter it yourself");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue(/zorvik/i);
});

test("an own food's draft is not restored after sync has changed the food", async () => {
  const { services } = createTestAccount();
  function saveFlapjack(kcal) {
    const food = { ...createTestFood("Flapjack", { kcal }), foodKey: "manual:flapjack" };
    openStores(services).getStore(createOwnFoodStore).getState().saveItems([food]);
  }
  saveFlapjack(450);
  const app = await renderApp(services, "/your-foods");
  await pressControl(/^Flapjack, /);
  await typeText("Name", "Oat bar");

  saveFlapjack(400);
  await restartApp(app, services, "/your-foods");
  await pressControl(/^Flapjack, /);

  expect(screen.getByLabelText("Calories")).toHaveDisplayValue("400");
});

describe.each(["Save as meal", "Save as recipe"])("after a restart in %j", actionName => {
  beforeEach(async () => {
    const foodEntries = [createTestEntry(), createTestEntry({ ...SOUP, slot: "dinner" })];
    const { services, app } = await startFoodApp("/food", { foodEntries });
    await pressControls("Lunch options", actionName);
    await typeText("Name", "Desk lunch");
    await restartApp(app, services, "/food");
  });

  test("the same meal shows the typed name", async () => {
    await pressControls("Lunch options", actionName);

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Desk lunch");
  });

  test("another meal starts without a name", async () => {
    await pressControls("Dinner options", actionName);

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
  });
});

test("a saved meal's edits survive a restart", async () => {
  const { services, stores } = createTestAccount();
  stores.getStore(createSavedMealStore).getState().saveItems([USUAL_BREAKFAST]);
  const app = await renderApp(services, "/your-foods");
  await pressControl(/^Usual breakfast, /);
  await typeText("Name", "Weekday");
  await pressControls(/^Latte, /, "Delete");

  await restartApp(app, services, "/your-foods");
  await pressControls(/^Usual breakfast, /, "Save meal");

  expect(screen.getByRole("button", { name: "Weekday, Saved meal · Porridge, 210 kcal" })).toBeOnTheScreen();
});
