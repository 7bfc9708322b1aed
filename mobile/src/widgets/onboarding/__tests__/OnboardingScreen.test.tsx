import { screen } from "@testing-library/react-native";

import { createPlanStore, selectHistory } from "@/entities/profile";
import { createWeighInStore, selectAllWeighIns } from "@/entities/weight";

import { answerGoalSteps, answerProfileSteps } from "../../../../test/answerOnboarding";
import { openStores } from "../../../../test/createTestAccount";
import { createTestServices } from "../../../../test/createTestServices";
import { pressControl, renderApp, selectSegment, typeText } from "../../../../test/renderApp";

let services, app;
beforeEach(async () => {
  services = createTestServices();
  app = await renderApp(services);
});

async function completeOnboarding() {
  await answerProfileSteps();
  await answerGoalSteps();
  await pressControl("Start tracking");
}

test("the first step gives the caution", async () => {
  expect(await screen.findByText("A tracker, not medical advice")).toBeOnTheScreen();
  expect(screen.getByText(/history of disordered eating/)).toBeOnTheScreen();
});

test("the last step leads to Today", async () => {
  await completeOnboarding();
  expect(app.getPathname()).toBe("/");
});

test("the weight starts the plan and is not a weigh-in", async () => {
  await completeOnboarding();
  const stores = openStores(services);
  expect(selectHistory(stores.getStore(createPlanStore).getState())).toMatchObject([{ startWeightKg: 70 }]);
  expect(selectAllWeighIns(stores.getStore(createWeighInStore).getState())).toEqual([]);
});

test("going back keeps the answers", async () => {
  await answerProfileSteps();
  await pressControl("Back");
  await pressControl("Back");
  expect(screen.getByLabelText("Height")).toHaveDisplayValue("165");
});

test("an invalid answer blocks its step with the reason", async () => {
  await answerProfileSteps();
  await typeText("Current weight", "70");
  await typeText("Goal weight", "45");
  await pressControl("Continue");
  expect(screen.getByRole("alert")).toHaveTextContent(/below the healthy range/);
});

test("a maintain goal skips the rate step", async () => {
  await answerProfileSteps();
  await selectSegment("Maintain");
  await typeText("Current weight", "70");
  await pressControl("Continue");
  expect(screen.getByText("1,953 kcal")).toBeOnTheScreen();
});
