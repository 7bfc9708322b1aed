import { createLinearWeights, createPlan, createReadings, CURRENT_DATE } from "../../../../test/weightFixtures";
import { findNewMilestone } from "../model/milestoneNote";
import { summarizeMilestones } from "../model/milestones";

const LOSE_PLAN = createPlan({ startWeightKg: 82, goalWeightKg: 72 });
const MAINTAIN_PLAN = createPlan({ goalType: "maintain", goalWeightKg: 78 });

test("a loss of 10 kg has four milestones", () => {
  expect(summarizeMilestones([LOSE_PLAN], 75.2, "kg")).toEqual({
    goalType: "lose",
    startDate: LOSE_PLAN.startDate,
    totalKg: 10,
    completedKg: expect.closeTo(6.8),
    milestonesKg: [79.5, 77, 74.5, 72],
    reachedCount: 2,
  });
});

test("the milestones of a gain ascend", () => {
  const plan = createPlan({ goalType: "gain", startWeightKg: 70, goalWeightKg: 74 });
  expect(summarizeMilestones([plan], 71, "kg")).toMatchObject({ milestonesKg: [71, 72, 73, 74], reachedCount: 1 });
});

test.each([
  [0.3, 1],
  [2, 2],
  [5, 4],
  [20, 8],
  [60, 10],
])("a loss of %p kg has %i milestones", (lossKg, expectedCount) => {
  const plan = createPlan({ startWeightKg: 70 + lossKg, goalWeightKg: 70 });
  expect(summarizeMilestones([plan], 70, "kg").milestonesKg).toHaveLength(expectedCount);
});

test.each([
  [77.04, 2],
  [77.06, 1],
])("%p kg is compared at the displayed precision and reaches %i", (weightKg, expectedCount) => {
  expect(summarizeMilestones([LOSE_PLAN], weightKg, "kg").reachedCount).toBe(expectedCount);
});

test.each([
  [85, 0],
  [70, 10],
])("at %p kg the completed distance is clamped to %p", (weightKg, expectedKg) => {
  expect(summarizeMilestones([LOSE_PLAN], weightKg, "kg").completedKg).toBe(expectedKg);
});

test("a restart keeps the progress", () => {
  const plans = [LOSE_PLAN, { ...LOSE_PLAN, startWeightKg: 78 }];
  expect(summarizeMilestones(plans, 78, "kg")).toMatchObject({ totalKg: 10, completedKg: 4 });
});

test.each([
  ["the next day corrects a typing error", "2026-01-02", 0],
  ["three months later is progress", "2026-04-01", 9],
])("a start weight 9 kg lower %s", (_, startDate, expectedKg) => {
  const plans = [
    { ...LOSE_PLAN, startDate: "2026-01-01", startWeightKg: 87 },
    { ...LOSE_PLAN, startDate, startWeightKg: 78 },
  ];
  expect(summarizeMilestones(plans, 78, "kg").completedKg).toBe(expectedKg);
});

test("another goal type resets the progress", () => {
  const plans = [LOSE_PLAN, MAINTAIN_PLAN, { ...LOSE_PLAN, startWeightKg: 78 }];
  expect(summarizeMilestones(plans, 78, "kg")).toMatchObject({ totalKg: 6, completedKg: 0 });
});

test.each([
  ["a maintain plan", MAINTAIN_PLAN],
  ["a plan that starts past its goal", { ...LOSE_PLAN, startWeightKg: 71 }],
])("%s has no milestones", (_, plan) => {
  expect(summarizeMilestones([plan], 75, "kg")).toBeNull();
});

describe("findNewMilestone", () => {
  const { startDate } = LOSE_PLAN;
  const fallingWeights = createLinearWeights(14, 76.6, -0.7);

  test.each([
    [77, "that the trend passed this week", fallingWeights, null],
    [77, "that the average passed this week", { 0: 76, 7: 77.2, 14: 77.5 }, null],
    [77, "after an earlier one was dismissed", fallingWeights, { startDate, weightKg: 79.5 }],
    [77, "that was dismissed under an earlier goal", fallingWeights, { startDate: "2025-01-01", weightKg: 77 }],
    [undefined, "that was dismissed", fallingWeights, { startDate, weightKg: 77 }],
    [undefined, "that was passed over a week ago", createLinearWeights(14, 76.6), null],
    [undefined, "that only one reading passed", [76], null],
    [undefined, "that is the goal", [72, 72, 72], null],
  ])("returns %p for a milestone %s", (expectedKg, _, weights, dismissedMilestone) => {
    const options = { date: CURRENT_DATE, unit: "kg", dismissedMilestone };
    expect(findNewMilestone(createReadings(weights), [LOSE_PLAN], options)?.milestone.weightKg).toBe(expectedKg);
  });
});
