import { fireEvent, screen } from "@testing-library/react-native";

import { createAnsweredWeekStore } from "@/entities/expenditure";
import { readGoalHistory } from "@/entities/targets";

import { createTestAccount, openStores } from "../../../../test/createTestAccount";
import {
  createIntakeEntries,
  createPlateauAccount,
  createTargets,
  repeatIntake,
} from "../../../../test/insightsFixtures";
import { advanceTimers, doublePressControl, pressControl, renderApp } from "../../../../test/renderApp";
import { createLinearWeights, getPastDate, indexWeightsByDate } from "../../../../test/weightFixtures";

const CARD_TITLE = "Your week, 28 Dec to 3 Jan";
const FAST_LOSS = {
  plan: { startDate: getPastDate(28), startWeightKg: 74, ratePerWeekKg: 1, chosenRatePerWeekKg: 1 },
  weights: indexWeightsByDate(createLinearWeights(29, 70, -1)),
};

async function renderReview(overrides?) {
  const { services } = createPlateauAccount(overrides);
  await renderApp(services);
  await pressControl("See your review");
  return services;
}

describe("the card on Today", () => {
  test("shows last week's figures, although the week before was dismissed", async () => {
    const { services, stores } = createPlateauAccount();
    stores
      .getStore(createAnsweredWeekStore)
      .getState()
      .saveItems([{ endDate: "2026-12-27" }]);

    await renderApp(services);

    expect(screen.getByText(CARD_TITLE)).toBeOnTheScreen();
    expect(screen.getByText("Trend 0.0 kg · 2,000 kcal a day · 7 full days")).toBeOnTheScreen();
  });

  describe("with a milestone note", () => {
    beforeEach(() =>
      renderApp(createPlateauAccount({ ...FAST_LOSS, plan: { ...FAST_LOSS.plan, goalWeightKg: 68 } }).services),
    );

    test("is hidden by the note", () => {
      expect(screen.getByText(/^Milestone 2 of 4/)).toBeOnTheScreen();
      expect(screen.queryByText(CARD_TITLE)).toBeNull();
    });

    test("replaces the closed note, shielded from a second tap", async () => {
      await pressControl("Close milestone note");

      expect(screen.getByText(CARD_TITLE)).toBeOnTheScreen();
      expect(screen.getByTestId("double-tap-guard")).toBeOnTheScreen();
    });
  });

  test("stays dismissed after a restart", async () => {
    const { services } = createPlateauAccount();
    await renderApp(services);

    await pressControl("Dismiss this week’s review");
    screen.unmount();
    await renderApp(services);

    expect(screen.queryByText(CARD_TITLE)).toBeNull();
  });

  test("reads no food from before the last two full weeks", async () => {
    const { services, stores } = createPlateauAccount();
    const getString = jest.spyOn(services.storageProvider.openStorage(`account-${stores.userId}`), "getString");

    await renderApp(services);

    const foodKeys = getString.mock.calls.map(([key]) => key).filter(key => /^(dayDigests|foodEntries)\//.test(key));
    expect(foodKeys.sort()[0]).toBe("foodEntries/2026-12-21");
  });

  test("is absent in the week of onboarding", async () => {
    await renderApp(createTestAccount({ foodEntries: createIntakeEntries(repeatIntake(2000, 14)) }).services);

    expect(screen.queryByText(CARD_TITLE)).toBeNull();
  });
});

test("accepting applies one step from today, even with a double tap", async () => {
  const services = await renderReview();

  await doublePressControl("Use 1,800 kcal");

  expect(readGoalHistory(openStores(services)).targets).toMatchObject([
    { kcal: 2000, source: "formula" },
    { kcal: 1800, source: "measured", startDate: "2027-01-07" },
  ]);
});

test("a second step is not offered in the same week", async () => {
  await renderReview();
  await pressControl("Use 1,800 kcal");

  await pressControl("Insights");
  await pressControl("Your week");

  expect(screen.getByText(/The next suggestion can come on 11 January/)).toBeOnTheScreen();
  expect(screen.queryByText("Suggested target")).toBeNull();
});

test("the plan line can restart while the target is kept", async () => {
  const services = await renderReview();

  fireEvent(screen.getByLabelText("Start the plan line from today"), "valueChange", true);
  await pressControl("Keep my target");

  expect(readGoalHistory(openStores(services))).toMatchObject({
    plans: [{ startDate: "2026-12-10" }, { startDate: "2027-01-07" }],
    targets: [{ kcal: 2000 }],
  });
});

test("Undo restores both the target and the plan", async () => {
  const services = await renderReview();
  const previousHistory = readGoalHistory(openStores(services));
  fireEvent(screen.getByLabelText("Start the plan line from today"), "valueChange", true);
  await pressControl("Use 1,800 kcal");

  await pressControl("Undo");

  expect(readGoalHistory(openStores(services))).toEqual(previousHistory);
});

test("a suggestion says that it replaces manual targets", async () => {
  await renderReview({ targets: createTargets({ source: "manual" }) });

  expect(screen.getByText("This replaces the targets that you set yourself.")).toBeOnTheScreen();
});

test("a suggestion limited by the calorie floor names the plan's new pace", async () => {
  await renderReview({ foodEntries: createIntakeEntries(repeatIntake(1500, 28)) });

  expect(screen.getByText(/^This changes your plan’s pace from 0.5 kg to/)).toBeOnTheScreen();
});

test("a suggestion without a deficit leads to the goal form with Maintain selected", async () => {
  await renderReview({
    profile: { birthYear: 1960, heightCm: 150, activity: 1 },
    targets: createTargets({ kcal: 1400 }),
    weights: indexWeightsByDate(createLinearWeights(29, 70, 0.2)),
    foodEntries: createIntakeEntries(repeatIntake(1200, 28)),
  });

  await pressControl("Maintain instead");

  expect(screen.getByLabelText("Weight to hold")).toBeOnTheScreen();
});

test("a suggestion with a deficit does not offer to maintain", async () => {
  await renderReview();

  expect(screen.queryByRole("button", { name: "Maintain instead" })).toBeNull();
});

test("a fast loss on a fast plan leads to the choice of pace", async () => {
  await renderReview(FAST_LOSS);

  await pressControl("Choose a gentler pace");

  expect(screen).toHavePathname("/goal");
});

test("the rows that replace Switch to maintain are covered against a second tap", async () => {
  await renderReview({ ...FAST_LOSS, plan: { ...FAST_LOSS.plan, goalWeightKg: 71 } });
  await advanceTimers(500);

  await pressControl("Switch to maintain");

  // One of the guards covers the toast's Undo.
  expect(screen.getAllByTestId("double-tap-guard")).toHaveLength(2);
});

test("under-eating repeats the caution", async () => {
  await renderReview({ foodEntries: createIntakeEntries(repeatIntake(1000, 28)) });

  expect(screen.getByText("Eat a little more")).toBeOnTheScreen();
  expect(screen.getByText(/history of disordered eating/)).toBeOnTheScreen();
});

test("a lapsed subscriber sees the figures without a suggestion", async () => {
  await renderReview({ isSubscriber: false });

  expect(screen.getByLabelText("Eaten: 2,000 kcal a day")).toBeOnTheScreen();
  expect(screen.queryByText("Suggested target")).toBeNull();
});
