import { fireEvent, screen, within } from "@testing-library/react-native";

import { Sheet } from "@/shared/ui";

import { mockFullStorage, startFoodApp, submitQuickAdd } from "../../../test/foodActions";
import { advanceTimers, openTab, pressControl, touchControl } from "../../../test/renderApp";

async function logQuickAdd() {
  await startFoodApp("/food");
  await pressControl("Quick add");
  await submitQuickAdd("500");
}

test.each([
  ["the camera opens", () => pressControl("Scan meal")],
  ["the tab changes", () => openTab("Weight")],
  ["a sheet opens", () => pressControl("Manual entry")],
])("a toast closes when %s", async (_, changeScreen) => {
  await logQuickAdd();
  await advanceTimers(300);

  await changeScreen();

  expect(screen.queryByText("Undo", { includeHiddenElements: true })).toBeNull();
});

test("the Undo of a deleted reading is not on the weigh-in pad", async () => {
  await startFoodApp("/weight-history", { weights: { "2027-01-05": 70, "2027-01-06": 69 } });
  fireEvent(screen.getByRole("button", { name: "Yesterday, 69.0 kg" }), "swipeableOpen");
  await advanceTimers(300);

  await pressControl("Tue 5 Jan, 70.0 kg");

  expect(screen.queryByText("Undo", { includeHiddenElements: true })).toBeNull();
});

test("the toast of the save that closed a sheet is still shown after five seconds", async () => {
  await logQuickAdd();

  await advanceTimers(5000);
  expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
});

test("the toast of the save that closed a sheet is hidden after six seconds", async () => {
  await logQuickAdd();

  await advanceTimers(6000);
  expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
});

test("a toast's action is shielded from the second tap of a double tap", async () => {
  await logQuickAdd();
  const toast = within(screen.getByTestId("toast"));
  expect(toast.getByTestId("double-tap-guard")).toBeOnTheScreen();
});

test("a toast's action can be pressed after 500 ms", async () => {
  await logQuickAdd();
  const toast = within(screen.getByTestId("toast"));

  await advanceTimers(500);

  expect(toast.queryByTestId("double-tap-guard")).toBeNull();
});

test("the screen is shielded from the second tap of a double tap on Undo", async () => {
  await logQuickAdd();
  await advanceTimers(1000);

  await touchControl("Undo");

  expect(screen.getByTestId("double-tap-guard")).toBeOnTheScreen();
});

test("a failed save is shown inside the open sheet", async () => {
  const { services } = await startFoodApp("/food");
  await pressControl("Quick add");
  mockFullStorage(services);

  await submitQuickAdd("500");

  expect(within(screen.UNSAFE_getByType(Sheet)).getByText(/^That wasn’t saved/)).toBeOnTheScreen();
});
