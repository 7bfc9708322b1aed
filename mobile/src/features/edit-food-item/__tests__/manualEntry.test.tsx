import { screen } from "@testing-library/react-native";

import {
  getCalorieBar,
  readStoredEntries,
  startFoodApp,
  submitManualFood,
  typeFoodQuery,
} from "../../../../test/foodActions";
import { pressControl, restartApp, typeText } from "../../../../test/renderApp";

async function addFlapjack(fields) {
  const { services } = await startFoodApp("/");
  await pressControl("Manual entry");
  await submitManualFood(fields);
  return services;
}

async function openFlapjackForm() {
  await pressControl("Search foods");
  await pressControl(/^Flapjack, /);
  await pressControl("Edit this food");
}

test("250 g of a food with 100 kcal per 100 g is 250 kcal", async () => {
  await startFoodApp("/");
  await pressControl("Manual entry");

  await pressControl("Eaten in g", "radio");
  await submitManualFood({ "Serving size": "100", Calories: "100", "Amount eaten": "250" });

  expect(getCalorieBar("250")).toBeOnTheScreen();
});

test("a food of 0 kcal is saved", async () => {
  const services = await addFlapjack({ Name: "Water", Calories: "0", Protein: "0", Carbs: "0", Fat: "0" });

  expect(readStoredEntries(services)).toMatchObject([{ name: "Water", per100g: { kcal: 0 } }]);
});

test("missing calories are asked for", async () => {
  await addFlapjack({ Calories: "" });
  expect(screen.getByRole("alert")).toHaveTextContent("Calories: enter a number, or 0 for none.");
});

test("a refused food is saved once its calories are typed", async () => {
  const services = await addFlapjack({ Calories: "" });

  await typeText("Calories", "500");
  await pressControl("Add");

  expect(readStoredEntries(services)).toMatchObject([{ per100g: { kcal: 500 } }]);
});

test("is remembered for search without an entry in the log", async () => {
  await addFlapjack({ "Serving size": "90" });
  await pressControl("Undo");

  await pressControl("Search foods");
  await typeFoodQuery("flapj");

  expect(screen.getByRole("button", { name: "Add Flapjack, 1 serving · 90 g, 500 kcal" })).toBeOnTheScreen();
});

test("a correction applies to the next entry and leaves the logged one", async () => {
  const services = await addFlapjack();
  await openFlapjackForm();

  await typeText("Calories", "450");
  await pressControl("Save");
  await pressControl("Add");

  expect(readStoredEntries(services).map(({ per100g }) => per100g.kcal)).toEqual([500, 450]);
});

test("a removed food leaves search and stays in the log", async () => {
  const services = await addFlapjack();
  await openFlapjackForm();

  await pressControl("Remove");

  expect(screen.getByText("What did you eat?")).toBeOnTheScreen();
  expect(readStoredEntries(services)).toHaveLength(1);
});

test("2 typed for a food of 60 g is two servings, with the total shown", async () => {
  await startFoodApp("/");
  await pressControl("Manual entry");

  await typeText("Serving size", "60");
  await typeText("Calories", "220");
  await typeText("Amount eaten", "2");

  expect(screen.getByText("Total: 2 servings · 120 g · 440 kcal")).toBeOnTheScreen();
});

test("a serving corrected from 40 g to 100 g is logged as 100 g", async () => {
  const services = await addFlapjack({ "Serving size": "40", Calories: "180", Carbs: "20" });
  await openFlapjackForm();

  await typeText("Serving size", "100");
  await pressControl("Save");
  await pressControl("Add");

  expect(readStoredEntries(services).map(({ grams }) => grams)).toEqual([40, 100]);
});

test("fibre and sodium can be entered", async () => {
  const { services } = await startFoodApp("/");
  await pressControl("Manual entry");

  await pressControl("More nutrients");
  await submitManualFood({ "Serving size": "200", Fibre: "9", Sodium: "300" });

  expect(readStoredEntries(services)).toMatchObject([{ per100g: { fiberG: 4.5, sodiumMg: 150 } }]);
});

test("a label's 1.2 g of salt is saved as 480 mg of sodium", async () => {
  const { services } = await startFoodApp("/");
  await pressControl("Manual entry");

  await pressControl("More nutrients");
  await submitManualFood({ Salt: "1.2" });

  expect(readStoredEntries(services)).toMatchObject([{ per100g: { sodiumMg: 480 } }]);
});

test("the error for a mistyped salt amount names salt", async () => {
  await startFoodApp("/");
  await pressControl("Manual entry");
  await pressControl("More nutrients");

  await submitManualFood({ Salt: "1..2" });

  expect(screen.getByText(/^Salt or sodium: enter a number/)).toBeOnTheScreen();
});

test("the salt field follows a later change of sodium", async () => {
  await startFoodApp("/");
  await pressControl("Manual entry");
  await pressControl("More nutrients");
  await typeText("Salt", "1.2");

  await typeText("Sodium", "100");

  expect(screen.getByLabelText("Salt")).toHaveDisplayValue("0.25");
});

describe("after a restart in a form that a search opened", () => {
  async function restartDuringEntry() {
    const { services, app } = await startFoodApp("/");
    await pressControl("Search foods");
    await typeFoodQuery("80g zorvik");
    await pressControl("Enter it yourself");
    await typeText("Calories", "250");
    await pressControl("More nutrients");
    await typeText("Fibre", "9");
    await restartApp(app, services);
    await pressControl("Manual entry");
    return services;
  }

  test("manual entry shows the typed label", async () => {
    await restartDuringEntry();

    expect(screen.getByLabelText("Fibre")).toHaveDisplayValue("9");
  });

  test("the restored food can be added", async () => {
    const services = await restartDuringEntry();

    await pressControl("Add");

    expect(readStoredEntries(services)).toMatchObject([{ name: "zorvik", grams: 80, per100g: { kcal: 250 } }]);
  });

  test("the next form is empty", async () => {
    await restartDuringEntry();
    await pressControl("Add");

    await pressControl("Manual entry");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
  });
});
