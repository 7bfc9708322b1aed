import { createPlanStore, createProfileStore } from "@/entities/profile";
import { captureGoal, createTargetsStore } from "@/entities/targets";
import { METRIC_UNITS } from "@/shared/lib/units";
import { listAllItems } from "@/shared/storage";

import { createTestAccount, openStores } from "../../../../../test/createTestAccount";
import { createTestServices } from "../../../../../test/createTestServices";
import { saveGoal } from "../saveGoal";

const BODY = { units: METRIC_UNITS, sex: "f", age: 30, heightCm: 170, activity: 3, weightKg: 70 };
const ANSWERS = { ...BODY, goalType: "maintain", startWeightKg: 70, goalWeightKg: 70, ratePerWeekKg: 0 };
const OPTIONS = { currentDate: "2027-01-07" };

function readGoalItems(stores) {
  return [createProfileStore, createPlanStore, createTargetsStore].flatMap(createStore =>
    listAllItems(stores.getStore(createStore).getState()),
  );
}

function failTargetsWrites(stores) {
  const { subscribeBeforeWrite } = stores.getStore(createTargetsStore).getState();
  subscribeBeforeWrite(() => {
    throw new Error("disk full");
  });
}

test("a failed last write of a goal change keeps the previous profile, plan and targets", () => {
  const { services, stores } = createTestAccount({ targets: { source: "formula" } });
  const expectedItems = readGoalItems(stores);
  failTargetsWrites(stores);

  expect(() => saveGoal(stores, ANSWERS, OPTIONS)).toThrow("disk full");

  expect(readGoalItems(stores)).toEqual(expectedItems);
  expect(readGoalItems(openStores(services))).toEqual(expectedItems);
});

test("a failed last write of onboarding stores nothing", () => {
  const services = createTestServices();
  const stores = openStores(services);
  failTargetsWrites(stores);

  expect(() => saveGoal(stores, ANSWERS, OPTIONS)).toThrow("disk full");

  expect(readGoalItems(openStores(services))).toEqual([]);
});

test("a failed last write of an undo keeps the new plan with its targets", () => {
  const { services, stores } = createTestAccount({ targets: { source: "formula" } });
  const restoreGoal = captureGoal(stores);
  saveGoal(stores, ANSWERS, OPTIONS);
  const expectedItems = readGoalItems(stores);
  failTargetsWrites(stores);

  expect(restoreGoal).toThrow("disk full");

  expect(readGoalItems(openStores(services))).toEqual(expectedItems);
});
