import { act, fireEvent, screen } from "@testing-library/react-native";

import { createPackagedProduct } from "../../../../test/fakes/createFakeOpenFoodFacts";
import {
  expireSubscription,
  getCalorieBar,
  readStoredEntries,
  startFoodApp,
  submitManualFood,
  submitQuickAdd,
  typeFoodQuery,
} from "../../../../test/foodActions";
import { createTestEntry } from "../../../../test/foodFixtures";
import { pressControl, typeText } from "../../../../test/renderApp";

function mockFullStorage(services) {
  return jest.spyOn(services.storageProvider.openStorage("account-user-1"), "set").mockImplementation(() => {
    throw new Error("Storage is full");
  });
}

describe("search", () => {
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
    await pressControl("Search Open Food Facts");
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
    await searchPackagedFood(createPackagedProduct({ per100g: { kcal: 500, fatG: 30 } }));
    await pressControl(/Hazelnut spread/);

    await typeText("Fat", "7");
    await typeText("Serving size", "2");
    await typeText("Serving size", "20");

    expect(["Calories", "Protein", "Fat"].map(label => screen.getByLabelText(label).props.value)).toEqual([
      "100",
      "",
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
});

describe("quick add", () => {
  test("refuses calories over the limit", async () => {
    await startFoodApp("/food");

    await pressControl("Quick add");
    await submitQuickAdd("10001");

    expect(screen.getByRole("alert")).toHaveTextContent("Calories can be at most 10,000 kcal.");
  });

  test("a failed save is shown and keeps the typed number", async () => {
    const { services } = await startFoodApp("/food");
    await pressControl("Quick add");
    mockFullStorage(services);

    await submitQuickAdd("500");

    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Calories")).toHaveDisplayValue("500");
  });
});

describe("manual food", () => {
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
    await addFlapjack({ Calories: "100", "Amount eaten": "250" });

    expect(getCalorieBar("250")).toBeOnTheScreen();
  });

  test("a food of 0 kcal is saved", async () => {
    const services = await addFlapjack({ Name: "Water", Calories: "0", Protein: "0", Carbs: "0", Fat: "0" });

    expect(readStoredEntries(services)).toMatchObject([{ name: "Water", per100g: { kcal: 0 } }]);
  });

  test("a missing nutrient is asked for, and saved once it is typed", async () => {
    const services = await addFlapjack({ Fat: "" });
    expect(screen.getByRole("alert")).toHaveTextContent("Fat: enter a number, or 0 for none.");

    await typeText("Fat", "26");
    await pressControl("Add");

    expect(readStoredEntries(services)).toMatchObject([{ per100g: { fatG: 26 } }]);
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
});
