import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import fc from "fast-check";

import { summarizeProgress } from "@/entities/weight";
import { formatNumber } from "@/shared/lib/numbers";

import { createTestAccount } from "../../../test/createTestAccount";
import { advanceTimers, renderApp } from "../../../test/renderApp";
import {
  createPlan,
  createReadings,
  createWeightsArbitrary,
  CURRENT_DATE,
  getPastDate,
  indexWeightsByDate,
} from "../../../test/weightFixtures";

const RUN_COUNT_PER_KIND = 4;

const historyArbitrary = fc
  .record({ weights: fc.oneof(createWeightsArbitrary(30), createWeightsArbitrary(80)), planAgeDays: fc.nat(60) })
  .filter(({ weights }) => Object.keys(weights).length > 0)
  .map(({ weights, planAgeDays }) => {
    const plan = createPlan({ startDate: getPastDate(planAgeDays), goalWeightKg: 55 });
    return { weights, plan, estimate: summarizeProgress(createReadings(weights), plan, CURRENT_DATE).estimate };
  });

async function openRoute(path) {
  act(() => router.navigate(path));
  await advanceTimers();
}

/** Goal has a field for the start weight, and a note once there is a reading. */
function readGoalWeightText() {
  return (
    screen.queryByLabelText("Current weight")?.props.value ?? screen.getByText(/A new goal or pace/).props.children
  );
}

async function assertScreensAgree({ weights, plan, estimate }) {
  const figure = formatNumber(estimate.weightKg, 1);
  const account = createTestAccount({ plan, weights: indexWeightsByDate(weights), targets: { source: "formula" } });

  await renderApp(account.services);
  expect(screen.getByTestId("status-banner")).toHaveTextContent(`${figure}kg`, { exact: false });
  await openRoute("/weight");
  expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ text: new RegExp(`^[^:]+: ${figure} kg`) });
  await openRoute("/goal");
  expect(Number(readGoalWeightText().match(/\d+(\.\d)?/)[0])).toBe(Number(figure));
  await openRoute("/targets");
  expect(screen.getByText(`× ${Number(figure)} kg +`, { exact: false })).toBeOnTheScreen();
}

test.each(["trend", "average", "reading", "startWeight"])(
  "Today, Weight, Goal and Targets show the same current weight for any history of kind %s",
  async kind => {
    const kindArbitrary = historyArbitrary.filter(({ estimate }) => estimate.kind === kind);
    const property = fc.asyncProperty(kindArbitrary, assertScreensAgree).afterEach(() => screen.unmount());

    await fc.assert(property, { seed: 20_270_107, numRuns: RUN_COUNT_PER_KIND, endOnFailure: true });
  },
);
