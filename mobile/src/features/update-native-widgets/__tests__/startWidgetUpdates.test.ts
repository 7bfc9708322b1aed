import { setImmediate as flushPromises } from "node:timers/promises";

import fc from "fast-check";

import { createPlanStore, createProfileStore, selectProfile } from "@/entities/profile";
import { createWeighInStore } from "@/entities/weight";
import { addDays } from "@/shared/lib/calendarDate";

import { createTestAccount } from "../../../../test/createTestAccount";
import { createPlan, CURRENT_DATE, indexWeightsByDate } from "../../../../test/weightFixtures";
import { buildWidgetTimeline } from "../model/buildWidgetTimeline";
import { startWidgetUpdates } from "../model/startWidgetUpdates";

let services, stores, stopTask;
const getContent = dayOffset => services.homeWidget.timeline[dayOffset].content;

function buildFreeTimeline(weights, overrides) {
  const weighInState = createTestAccount({ weights }).stores.getStore(createWeighInStore).getState();
  return buildWidgetTimeline(
    { weighInState, plan: createPlan(), unit: "kg", isSubscriber: false, ...overrides },
    CURRENT_DATE,
  );
}

beforeEach(async () => {
  ({ services, stores } = createTestAccount({
    weights: { "2027-01-01": 80, "2027-01-05": 77, "2027-01-06": 76, "2027-01-07": 75 },
  }));
  stopTask = startWidgetUpdates(stores, services);
  await flushPromises();
});

afterEach(() => stopTask());

test("today's entry has the weight, trend and streak", () => {
  expect(getContent(0)).toEqual({
    title: "Thu 7 Jan",
    headline: "75.0",
    unit: "kg",
    trend: "Trend 77.0 kg",
    streak: "3-day streak",
    status: "Behind plan",
    isOnPace: false,
    forecast: "",
  });
});

test("tomorrow's entry has a prompt, that day's trend and the unbroken streak", () => {
  expect(getContent(1)).toEqual({
    title: "Fri 8 Jan",
    headline: "Weigh in",
    unit: "",
    trend: "Trend 76.0 kg",
    streak: "3-day streak",
    status: "Behind plan",
    isOnPace: false,
    forecast: "",
  });
});

test("the streak ends after a whole missed day", () => {
  expect(getContent(2).streak).toBe("Start a streak");
});

test("an edited weigh-in updates the widget", async () => {
  stores
    .getStore(createWeighInStore)
    .getState()
    .saveItems([{ date: "2027-01-07", weightKg: 74.6, source: "manual", createdAt: 0 }]);
  await flushPromises();
  expect(getContent(0).headline).toBe("74.6");
});

test("a change of unit updates the widget", async () => {
  const profileState = stores.getStore(createProfileStore).getState();
  profileState.saveItems([{ ...selectProfile(profileState), unit: "lb" }]);
  await flushPromises();
  expect(getContent(0)).toMatchObject({ headline: "165.3", unit: "lb", trend: "Trend 169.8 lb" });
});

test("a new plan updates the status", async () => {
  stores
    .getStore(createPlanStore)
    .getState()
    .saveItems([createPlan({ startDate: CURRENT_DATE, startWeightKg: 77 })]);
  await flushPromises();
  expect(getContent(0)).toMatchObject({ status: "On pace", isOnPace: true });
});

describe("for a free user who weighs in weekly", () => {
  const weights = indexWeightsByDate({ 0: 70, 7: 70.5, 14: 71 });

  test("Sunday's entry has the week's reading, the average, the status and a streak in weeks", () => {
    expect(buildFreeTimeline(weights)[3].content).toEqual({
      title: "Thu 7 Jan",
      headline: "70.0",
      unit: "kg",
      trend: "Average 70.5 kg",
      streak: "3-week streak",
      status: "On pace",
      isOnPace: true,
      forecast: "−0.5 kg a week · Arrival: Mid March",
    });
  });

  test("Monday's entry has a prompt and the unbroken streak", () => {
    expect(buildFreeTimeline(weights)[4].content).toMatchObject({ headline: "Weigh in", streak: "3-week streak" });
  });
});

test("63.49 kg in stone is 10 st 0 lb", () => {
  const [{ content }] = buildFreeTimeline({ [CURRENT_DATE]: 63.49 }, { unit: "st" });
  expect(content).toMatchObject({ headline: "10 st 0", unit: "lb" });
});

test("before onboarding the timeline is one prompt", () => {
  expect(buildFreeTimeline({}, { plan: undefined })).toMatchObject([{ content: { headline: "Weigh in" } }]);
});

test("a foreground on a later date restarts the timeline at that date", async () => {
  services.appLifecycle.setState("background");
  services.clock.setTime("2027-01-20T08:00");
  services.appLifecycle.setState("active");
  await flushPromises();
  expect(services.homeWidget.timeline[0].date).toBe("2027-01-20");
});

test("the last entry has no date and no figure for any history", () => {
  const dates = Array.from({ length: 14 }, (_, index) => addDays("2027-01-07", index - 13));
  fc.assert(
    fc.property(fc.subarray(dates), weighInDates => {
      const timeline = buildFreeTimeline(Object.fromEntries(weighInDates.map(date => [date, 70])));
      expect(Object.values(timeline.at(-1).content).join()).not.toMatch(/\d/);
    }),
    { seed: 9 },
  );
});
