import { changePlanRate } from "@/entities/profile";

import { createTestAccount } from "../../../../../test/createTestAccount";
import { hasGoalConflict, readGoalHistory, resolveGoalConflict } from "../goalHistory";

function createAccount(startDate, goalWeightKg) {
  const { stores } = createTestAccount({ plan: { startDate, goalWeightKg }, targets: { startDate } });
  return { stores, history: readGoalHistory(stores) };
}

const oldHistory = createAccount("2026-03-01", 60).history;
const newHistory = createAccount("2027-01-07", 68).history;
const joinedHistory = {
  plans: [...oldHistory.plans, ...newHistory.plans],
  targets: [...oldHistory.targets, ...newHistory.targets],
};

test.each([
  ["two separate onboardings", oldHistory, newHistory, true],
  ["equal histories", oldHistory, createAccount("2026-03-01", 60).history, false],
  ["a history and its continuation", oldHistory, joinedHistory, false],
  [
    "a history and the same one with another allowed rate",
    oldHistory,
    { ...oldHistory, plans: [changePlanRate(oldHistory.plans[0], 0.37, "2026-05-01")] },
    false,
  ],
  ["a history and an empty one", oldHistory, { plans: [], targets: [] }, false],
])("hasGoalConflict of %s", (_description, first, second, expected) => {
  expect([hasGoalConflict(first, second), hasGoalConflict(second, first)]).toEqual([expected, expected]);
});

test("choosing the older goal deletes the newer one", () => {
  const { stores, history } = createAccount("2027-01-07", 68);
  resolveGoalConflict(stores, oldHistory, history);
  expect(readGoalHistory(stores)).toEqual(oldHistory);
});

test("choosing the newer goal keeps the older one for the days before it", () => {
  const { stores, history } = createAccount("2027-01-07", 68);
  resolveGoalConflict(stores, history, oldHistory);
  expect(readGoalHistory(stores)).toEqual(joinedHistory);
});
