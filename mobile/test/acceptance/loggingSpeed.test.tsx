import { screen } from "@testing-library/react-native";

import { createPackagedProduct } from "../fakes/createFakeOpenFoodFacts";
import { readStoredEntries, startFoodApp } from "../foodActions";
import { createTestEntry, createTestFood } from "../foodFixtures";
import { pressControl, typeText } from "../renderApp";
import { KNOWN_BARCODE, scanBarcode } from "../scanBarcode";

/** Counts each tap, typed field and scanned code. A field that does not focus itself also costs a tap. */
function createActionCounter() {
  const user = {
    actionCount: 0,
    pressControl: name => {
      user.actionCount++;
      return pressControl(name);
    },
    scanBarcode: barcode => {
      user.actionCount++;
      return scanBarcode(barcode);
    },
    typeText: (label, text) => {
      user.actionCount += screen.getByLabelText(label).props.autoFocus ? 1 : 2;
      return typeText(label, text);
    },
  };
  return user;
}

test("two searched foods with custom amounts take 4 actions, back to Today", async () => {
  const { services } = await startFoodApp("/");
  const user = createActionCounter();

  await user.pressControl("Search foods");
  await user.typeText("Food to search for", "150g banana, brown rice 200");
  await user.pressControl(/^Add 2 foods/);
  await user.pressControl("Done");

  expect(readStoredEntries(services)).toMatchObject([
    { name: "Banana", grams: 150 },
    { name: "Brown rice", grams: 200 },
  ]);
  expect(user.actionCount).toBe(4);
});

test("two known foods take 2 actions", async () => {
  const date = "2027-01-06";
  const foodEntries = [createTestEntry({ date }), createTestEntry({ ...createTestFood("Salmon"), date, grams: 120 })];
  const { services } = await startFoodApp("/", { foodEntries });
  const user = createActionCounter();

  await user.pressControl("Log Salmon again, 120 g");
  await user.pressControl("Log White rice again, 150 g");

  expect(readStoredEntries(services)).toMatchObject([
    { name: "Salmon", grams: 120 },
    { name: "White rice", grams: 150 },
  ]);
  expect(user.actionCount).toBe(2);
});

test("a barcode takes 3 actions, back to Today", async () => {
  const { services, app } = await startFoodApp("/");
  services.openFoodFacts.products.push(createPackagedProduct());
  const user = createActionCounter();

  await user.pressControl("Scan barcode");
  await user.scanBarcode(KNOWN_BARCODE);
  await user.pressControl("Add");

  expect(readStoredEntries(services)).toMatchObject([{ name: "Hazelnut spread" }]);
  expect(app.getPathname()).toBe("/");
  expect(user.actionCount).toBe(3);
});

test("a quick add takes 3 actions", async () => {
  await startFoodApp("/");
  const user = createActionCounter();

  await user.pressControl("Quick add");
  await user.typeText("Calories", "500");
  await user.pressControl("Add");

  expect(screen.getByRole("button", { name: "1,500 kcal left" })).toBeOnTheScreen();
  expect(user.actionCount).toBe(3);
});
