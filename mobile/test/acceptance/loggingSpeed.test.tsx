import { screen } from "@testing-library/react-native";

import { readStoredEntries, startFoodApp } from "../foodActions";
import { createTestEntry, createTestFood } from "../foodFixtures";
import { pressControl, typeText } from "../renderApp";

/** Counts each tap and each typed field. A field that does not focus itself also costs a tap. */
function createActionCounter() {
  const user = {
    actionCount: 0,
    pressControl: name => {
      user.actionCount++;
      return pressControl(name);
    },
    typeText: (label, text) => {
      user.actionCount += screen.getByLabelText(label).props.autoFocus ? 1 : 2;
      return typeText(label, text);
    },
  };
  return user;
}

test("two searched foods with custom amounts take 6 actions, back to Today", async () => {
  const { services } = await startFoodApp("/");
  const user = createActionCounter();

  await user.pressControl("Search foods");
  await user.typeText("Food to search for", "150g banana");
  await user.pressControl(/^Add Banana, 150 g/);
  await user.typeText("Food to search for", "brown rice 200");
  await user.pressControl(/^Add Brown rice, Long-grain, cooked, 200 g/);
  await user.pressControl("Done");

  expect(readStoredEntries(services)).toMatchObject([
    { name: "Banana", grams: 150 },
    { name: "Brown rice", grams: 200 },
  ]);
  expect(user.actionCount).toBeLessThanOrEqual(6);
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

test("a quick add takes 3 actions", async () => {
  await startFoodApp("/");
  const user = createActionCounter();

  await user.pressControl("Quick add");
  await user.typeText("Calories", "500");
  await user.pressControl("Add");

  expect(screen.getByRole("button", { name: "1,500 kcal left" })).toBeOnTheScreen();
  expect(user.actionCount).toBe(3);
});
