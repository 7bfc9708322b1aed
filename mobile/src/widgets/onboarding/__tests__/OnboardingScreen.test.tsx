import { fireEvent, screen, within } from "@testing-library/react-native";
import { router } from "expo-router";

import { createPlanStore, selectHistory } from "@/entities/profile";
import { createWeighInStore, selectAllWeighIns } from "@/entities/weight";

import { answerGoalSteps, answerProfileSteps } from "../../../../test/answerOnboarding";
import { openStores } from "../../../../test/createTestAccount";
import { createTestServices } from "../../../../test/createTestServices";
import {
  advanceTimers,
  pressControl,
  renderApp,
  selectSegment,
  touchControl,
  typeText,
} from "../../../../test/renderApp";
import { createOnboardingDraftStore } from "../model/onboardingDraft";

let services, app;
beforeEach(async () => {
  services = createTestServices();
  app = await renderApp(services);
});

async function completeOnboarding(acceptedOfferName?) {
  await answerProfileSteps();
  await answerGoalSteps();
  if (acceptedOfferName) fireEvent(screen.getByRole("switch", { name: acceptedOfferName }), "valueChange", true);
  await touchControl("Start tracking");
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

test("the phone's region selects the default unit", async () => {
  app.unmount();
  await renderApp(createTestServices({ regionCode: "US" }));
  await pressControl("I understand");
  expect(screen.getByRole("radio", { name: "Pounds" })).toBeChecked();
});

test("Gain keeps the typed goal weight", async () => {
  await answerProfileSteps();
  await typeText("Goal weight", "80");
  await selectSegment("Gain");
  expect(screen.getByLabelText("Goal weight")).toHaveDisplayValue("80");
});

test("the next step's button is shielded from the second tap of a double tap", async () => {
  await advanceTimers(500);
  await pressControl("I understand");
  expect(within(screen.getByTestId("onboarding-footer")).getByTestId("double-tap-guard")).toBeOnTheScreen();
});

test("Today is shielded from the second tap of a double tap on Start tracking", async () => {
  await completeOnboarding();
  expect(screen.queryAllByTestId("double-tap-guard")).not.toHaveLength(0);
});

test("a restart keeps the step and every answer", async () => {
  await answerProfileSteps();
  await typeText("Current weight", "70");
  await selectSegment("Maintain");

  app.unmount();
  await renderApp(services);
  await pressControl("Continue");

  expect(screen.getByText("1,953 kcal")).toBeOnTheScreen();
});

test("the draft is deleted after the last step", async () => {
  await completeOnboarding();
  expect(openStores(services).getStore(createOnboardingDraftStore).getState().value).toBeNull();
});

test("the last step projects the plan in stone and feet", async () => {
  await pressControl("I understand");
  await pressControl("Continue");
  await pressControl("Female", "radio");
  await typeText("Age", "30");
  await typeText("Height, feet", "5");
  await typeText("Height, inches", "5");
  await pressControl("Continue");
  await pressControl("Lightly active", "radio");
  await pressControl("Continue");
  await typeText("Current weight, stone", "11");
  await typeText("Goal weight, stone", "10");
  await pressControl("Continue");
  await pressControl("Continue");

  for (const text of ["Mid April", "15 Apr 2027", "10 st 0 lb", /14 weeks, at 1 lb a week/, "Your height, 5 ft 5 in"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("the projection uses the rate that the calorie floor allows", async () => {
  await answerProfileSteps();
  await answerGoalSteps();
  await pressControl("Back");
  await pressControl("1 kg a week", "radio");
  await pressControl("Continue");
  expect(screen.getByText("At your goal in about 7 weeks, at 0.68 kg a week")).toBeOnTheScreen();
});

test("the weight is saved as the first weigh-in on request", async () => {
  await completeOnboarding("Save first weigh-in");
  const weighIns = selectAllWeighIns(openStores(services).getStore(createWeighInStore).getState());
  expect(weighIns).toMatchObject([{ date: "2027-01-07", weightKg: 70, source: "manual" }]);
});

test("the morning reminder is scheduled on request", async () => {
  await completeOnboarding("Morning reminder");
  await advanceTimers(1000);
  expect(services.notifications.scheduled[0].timeMs).toBe(new Date("2027-01-08T07:00").getTime());
});

test("the import screen opens on request", async () => {
  await completeOnboarding("Import my history");
  expect([app.getPathname(), router.canGoBack()]).toEqual(["/import-csv", true]);
});
