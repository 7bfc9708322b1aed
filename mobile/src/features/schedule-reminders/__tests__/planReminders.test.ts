import { lightFormat } from "date-fns/lightFormat";
import fc from "fast-check";

import { setTimeZone } from "../../../../test/setTimeZone";
import { planReminders } from "../model/planReminders";
import { REMINDER_KINDS } from "../model/reminderStores";

const parseTimeMs = localTime => new Date(localTime).getTime();

/** `times` maps each enabled kind to its time. 2027-01-07 is a Thursday. */
function createPlan(times, { currentTime = "2027-01-07T06:30", ...input } = {}) {
  return planReminders({
    settings: Object.fromEntries(REMINDER_KINDS.map(kind => [kind, { time: times[kind], isEnabled: kind in times }])),
    currentTimeMs: parseTimeMs(currentTime),
    foodLogTimesMs: [],
    hasWeighIn: () => false,
    hasPhoto: () => false,
    isSubscriberAt: () => true,
    ...input,
  });
}

function listPlannedTimes(times, input) {
  return createPlan(times, input).map(reminder => lightFormat(reminder.timeMs, "MM-dd HH:mm"));
}

test("plans nothing while every reminder is off", () => {
  expect(createPlan({})).toEqual([]);
});

test("plans the enabled reminders in time order", () => {
  expect(listPlannedTimes({ morning: "07:00", dinner: "19:00", snack: "16:00" }).slice(0, 4)).toEqual([
    "01-07 07:00",
    "01-07 16:00",
    "01-07 19:00",
    "01-08 07:00",
  ]);
});

test("skips the morning of a date with a weigh-in", () => {
  expect(listPlannedTimes({ morning: "07:00" }, { hasWeighIn: date => date === "2027-01-07" })[0]).toBe("01-08 07:00");
});

test.each([
  ["11:59", "01-07 13:00"],
  ["12:00", "01-07 19:00"],
  ["12:30", "01-07 19:00"],
])("after food logged at %s, the next meal reminder is at %s", (logTime, expectedTime) => {
  const input = { currentTime: "2027-01-07T12:30", foodLogTimesMs: [parseTimeMs(`2027-01-07T${logTime}`)] };
  expect(listPlannedTimes({ lunch: "13:00", dinner: "19:00" }, input)[0]).toBe(expectedTime);
});

test("ignores a log time in the future", () => {
  expect(listPlannedTimes({ lunch: "13:00" }, { foodLogTimesMs: [parseTimeMs("2027-02-01T12:00")] })[0]).toBe(
    "01-07 13:00",
  );
});

test.each(["hasWeighIn", "hasPhoto"])(
  "a free user's mornings resume on Monday once %s is true in the week",
  predicateName => {
    const input = { isSubscriberAt: () => false, [predicateName]: date => date === "2027-01-05" };
    expect(listPlannedTimes({ morning: "07:00" }, input)[0]).toBe("01-11 07:00");
  },
);

test("a free user with an unused week is reminded today", () => {
  expect(listPlannedTimes({ morning: "07:00" }, { isSubscriberAt: () => false })[0]).toBe("01-07 07:00");
});

test("a free user gets no meal reminder", () => {
  expect(createPlan({ lunch: "13:00" }, { isSubscriberAt: () => false })).toEqual([]);
});

test.each([
  ["07:00", ["03-27 07:00", "03-28 07:00", "03-29 07:00"]],
  ["01:30", ["03-27 01:30", "03-28 02:30", "03-29 01:30"]],
])("a %s reminder occurs once a day across a clock change", (time, expectedTimes) => {
  setTimeZone("Europe/London");
  expect(listPlannedTimes({ morning: time }, { currentTime: "2027-03-27T00:00" }).slice(0, 3)).toEqual(expectedTimes);
});

test("any settings give distinct ids that fit the iOS limit and cover 12 days", () => {
  const timeArbitrary = fc.nat(1439).map(minutes => lightFormat(new Date(2027, 0, 1, 0, minutes), "HH:mm"));
  const timesArbitrary = fc.dictionary(fc.constantFrom(...REMINDER_KINDS), timeArbitrary);
  fc.assert(
    fc.property(timesArbitrary, times => {
      const ids = createPlan(times).map(reminder => reminder.id);
      expect(new Set(ids).size).toBe(ids.length);
      expect(ids.length).toBeLessThanOrEqual(64);
      expect(ids.length).toBeGreaterThanOrEqual(12 * Object.keys(times).length);
    }),
    { seed: 9 },
  );
});
