import { screen } from "@testing-library/react-native";

import { createTestAccount } from "../../../../test/createTestAccount";
import { pressControl, renderApp } from "../../../../test/renderApp";
import { readWeights, saveWeight } from "../../../../test/weighInActions";

let services;

beforeEach(async () => {
  ({ services } = createTestAccount({ profile: { unit: "st" }, weights: { "2027-01-06": 63.49 } }));
  await renderApp(services);
  await pressControl("Weigh in");
});

test("63.49 kg is prefilled as 10 st 0 lb", () => {
  expect(screen.getByLabelText("Weight: 10 st 0 lb")).toBeOnTheScreen();
});

test("stone and pounds are saved as typed", async () => {
  await saveWeight("913.5");

  expect(screen.getByLabelText("Today: 9 st 13.5 lb")).toBeOnTheScreen();
});

test("14 pounds are refused", async () => {
  await saveWeight("914");

  expect(screen.getByRole("alert")).toHaveTextContent("A stone has 14 pounds. Enter 0 to 13 pounds.");
  expect(readWeights(services)).toEqual({ "2027-01-06": 63.49 });
});
