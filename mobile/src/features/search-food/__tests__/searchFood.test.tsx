import { act, fireEvent, screen } from "@testing-library/react-native";

import { createTestServices } from "../../../../test/createTestServices";
import { createPackagedProduct } from "../../../../test/fakes/createFakeOpenFoodFacts";
import {
  expireSubscription,
  mockFullStorage,
  readStoredEntries,
  startFoodApp,
  typeFoodQuery,
} from "../../../../test/foodActions";
import { createTestEntry } from "../../../../test/foodFixtures";
import { advanceTimers, pressControl, typeText } from "../../../../test/renderApp";

async function searchFood(query, accountOptions) {
  const { services } = await startFoodApp("/food", accountOptions);
  act(() => services.network.setOnline(false));
  await pressControl("Search foods");
  await typeFoodQuery(query);
  return services;
}

async function searchPackagedFood(product) {
  const services = await searchFood("hazelnut spread");
  act(() => services.network.setOnline(true));
  services.openFoodFacts.products.push(product);
  await pressControl("Search brands and packets");
}

test("adds a food offline, and stays open with the running total", async () => {
  await searchFood("banana", { foodEntries: [createTestEntry()] });

  await pressControl("Add Banana, 1 medium · 118 g, 105 kcal");

  expect(screen.getByText("2 foods · 300 kcal · 1,700 kcal left")).toBeOnTheScreen();
  expect(screen.getByLabelText("Food to search for")).toHaveDisplayValue("");
});

test("undo removes only the food that was added last", async () => {
  const services = await searchFood("banana");
  await pressControl(/^Add Banana, 1 medium/);
  await typeFoodQuery("80g white rice");
  await pressControl(/^Add White rice, Long-grain, cooked, 80 g/);

  await pressControl("Undo");

  expect(readStoredEntries(services)).toMatchObject([{ name: "Banana" }]);
});

test("a failed undo can be retried", async () => {
  const services = await searchFood("banana", { foodEntries: [createTestEntry()] });
  await pressControl(/^Add Banana, 1 medium/);
  const writeSpy = mockFullStorage(services);
  await pressControl("Undo");
  writeSpy.mockRestore();

  await pressControl("Undo");

  expect(readStoredEntries(services)).toMatchObject([{ name: "White rice" }]);
});

test("manual entry starts with the query's amount", async () => {
  await searchFood("80g halloumi");

  await pressControl("Enter it yourself");

  expect(screen.getByLabelText("Amount eaten")).toHaveDisplayValue("80");
});

test("a row opens the serving picker, which takes ounces with a decimal comma", async () => {
  const services = await searchFood("banana");

  await pressControl(/^Banana, 1 medium/);
  await pressControl("oz", "radio");
  await typeText("Amount", "2,5");
  await pressControl("Add");

  expect(readStoredEntries(services)[0].grams).toBeCloseTo(70.87);
});

test("a double tap on the serving picker's button logs once", async () => {
  const services = await searchFood("banana");
  await pressControl(/^Banana, 1 medium/);
  const addButton = screen.getByRole("button", { name: "Add" });

  await act(async () => {
    fireEvent.press(addButton);
    fireEvent.press(addButton);
  });

  expect(readStoredEntries(services)).toHaveLength(1);
});

test("opening it hides the toast that would cover its header", async () => {
  await startFoodApp("/food", { foodEntries: [createTestEntry()] });
  await pressControl(/^Log White rice again/);

  await pressControl("Search foods");

  expect(screen.queryByText("White rice added to lunch")).toBeNull();
});

test("the meal can be changed in the sheet", async () => {
  const services = await searchFood("banana");

  await pressControl("Snack", "radio");
  await pressControl(/^Add Banana, 1 medium/);

  expect(readStoredEntries(services)).toMatchObject([{ slot: "snack" }]);
});

test("an added packaged food is offered offline afterwards", async () => {
  await searchPackagedFood(createPackagedProduct());

  await pressControl(/^Add Hazelnut spread/);
  await pressControl("Undo");

  expect(screen.getByRole("button", { name: /^Add Hazelnut spread.*15 g, 81 kcal$/ })).toBeOnTheScreen();
});

test("the known nutrients of an incomplete packaged food follow the serving size", async () => {
  await searchPackagedFood(createPackagedProduct({ per100g: { proteinG: 50, fatG: 30 } }));
  await pressControl(/Hazelnut spread/);

  await typeText("Fat", "7");
  await typeText("Serving size", "2");
  await typeText("Serving size", "20");

  expect(["Calories", "Protein", "Fat"].map(label => screen.getByLabelText(label).props.value)).toEqual([
    "",
    "10",
    "7",
  ]);
});

test("a trial that ends while the sheet is open leads to the paywall and logs nothing", async () => {
  const { services, app } = await startFoodApp("/food");
  await pressControl("Search foods");
  await typeFoodQuery("banana");
  await expireSubscription(services);

  await pressControl(/^Add Banana, 1 medium/);

  expect(app.getPathname()).toBe("/paywall");
  expect(readStoredEntries(services)).toEqual([]);
});

test("an amount over the limit cannot be added", async () => {
  await searchFood("9kg banana");

  expect(screen.getByRole("alert")).toHaveTextContent("Use an amount from 0.1 g to 5,000 g.");
  expect(screen.queryByRole("button", { name: /^Add Banana/ })).toBeNull();
});

test("the rows that replace a result ignore the second tap of a double tap", async () => {
  await searchFood("banana", { foodEntries: [createTestEntry()] });

  await pressControl(/^Add Banana, 1 medium/);
  expect(screen.getByTestId("double-tap-guard")).toBeOnTheScreen();
});

test("the rows that replace a result accept taps after half a second", async () => {
  await searchFood("banana", { foodEntries: [createTestEntry()] });

  await pressControl(/^Add Banana, 1 medium/);

  await advanceTimers(500);
  expect(screen.queryByTestId("double-tap-guard")).toBeNull();
});

test("a dish's row says that it is a typical recipe, and shows its protein", async () => {
  await searchFood("pad thai");

  expect(screen.getAllByRole("button", { name: /^(Chicken )?pad thai/i })[0]).toHaveTextContent(
    /\d+ g protein.*Typical recipe/,
  );
});

test("rows and the running total follow the unit preferences", async () => {
  await searchFood("banana", { profile: { energyUnit: "kJ", foodUnit: "oz" } });

  await pressControl("Add Banana, 1 medium · 4.2 oz, 439 kJ");

  expect(screen.getByText("1 food · 439 kJ · 7,929 kJ left")).toBeOnTheScreen();
});

test.each([
  ["GB", /^Add (Chips|.*fries)/i],
  ["US", /^Add Potato chips/],
])("in the region %s, chips are %s", async (regionCode, expectedName) => {
  await searchFood("chips", { services: createTestServices({ regionCode }) });

  expect(screen.getAllByRole("button", { name: /^Add .*kcal$/ })[0]).toHaveAccessibleName(expectedName);
});

test("the sheet leads to a new recipe", async () => {
  const { app } = await startFoodApp("/");

  for (const name of ["Search foods", "Recipes", "New recipe"]) await pressControl(name);

  expect(app.getPathname()).toBe("/recipe");
});

describe("when no result has every word", () => {
  test("the other sources come before the partial matches", async () => {
    await searchFood("zorvik salad");

    const texts = screen.getAllByText(/^(No exact|Estimate it|Enter it|Search brands|Partial)|Open Food Facts/);

    expect(texts.map(text => text.props.children)).toEqual([
      "No exact match",
      "Estimate it",
      "Enter it yourself",
      "Search brands and packets",
      expect.stringContaining("Open Food Facts"),
      "Partial matches",
    ]);
  });

  test("estimating it opens Describe with the query", async () => {
    await searchFood("200g zorvik salad");

    await pressControl("Estimate it");

    expect(screen.getByLabelText("What did you eat?")).toHaveDisplayValue("200g zorvik salad");
  });
});
