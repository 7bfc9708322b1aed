import fc from "fast-check";

import { addDays, toCalendarDate } from "@/shared/lib/calendarDate";

import { setTimeZone } from "../../../../test/setTimeZone";
import {
  assertProperty,
  CLOCK_CHANGES,
  createLinearWeights,
  createPlan,
  createReadings,
  createWeightsArbitrary,
} from "../../../../test/weightFixtures";
import { estimateArrival } from "../model/arrival";
import { calculatePlannedWeightKg, getPaceStatus } from "../model/pace";
import { calculateStreak } from "../model/streak";
import { calculateTrendKg, countMissingTrendReadings } from "../model/trend";

const weightsArbitrary = createWeightsArbitrary(24);
const rateArbitrary = fc.integer({ min: 1, max: 10 }).map(tenths => tenths / 10);

describe.each(CLOCK_CHANGES)("in %s across the clock change of %s", (timeZone, changeDate) => {
  const dateArbitrary = fc.nat(20).map(dayCount => addDays(changeDate, dayCount));
  const startDate = addDays(changeDate, -14);
  beforeEach(() => setTimeZone(timeZone));

  test("the UTC offset changes", () => {
    const [offsetBefore, offsetAfter] = [-1, 1].map(dayCount =>
      new Date(`${addDays(changeDate, dayCount)}T12:00`).getTimezoneOffset(),
    );
    expect(Math.abs(offsetAfter - offsetBefore)).toBe(60);
  });

  test("a weigh-in at any time of each local day extends the streak", () => {
    const [year, month, day] = changeDate.split("-").map(Number);
    assertProperty(fc.array(fc.nat(24 * 60 - 1), { minLength: 5 }), minutesOfDays => {
      const readings = minutesOfDays.map((minute, index) => ({
        date: toCalendarDate(new Date(year, month - 1, day - 2 + index, 0, minute)),
        weightKg: 70,
      }));
      expect(calculateStreak([readings], readings.at(-1).date)).toBe(readings.length);
    });
  });

  test("the trend is the mean of the last 7 calendar days", () => {
    assertProperty(weightsArbitrary, dateArbitrary, (weights, date) => {
      const windowKg = [6, 5, 4, 3, 2, 1, 0].flatMap(daysAgo => weights[daysAgo] ?? []);
      const expected = windowKg.length < 3 ? null : windowKg.reduce((sum, kg) => sum + kg) / windowKg.length;
      expect(calculateTrendKg(createReadings(weights, date), date)).toBe(expected);
    });
  });

  test("the streak ends at the latest missed day before today", () => {
    assertProperty(weightsArbitrary, dateArbitrary, (weights, date) => {
      let missedDaysAgo = 1;
      while (missedDaysAgo in weights) missedDaysAgo++;
      expect(calculateStreak([createReadings(weights, date)], date)).toBe(missedDaysAgo - (0 in weights ? 0 : 1));
    });
  });

  test("the missing count is the number of daily weigh-ins until a trend exists", () => {
    assertProperty(weightsArbitrary, dateArbitrary, (weights, date) => {
      const readings = createReadings(weights, date);
      const addedReadings = [];
      while (calculateTrendKg([...readings, ...addedReadings], addedReadings.at(-1)?.date ?? date) === null) {
        addedReadings.push({ date: addDays(date, addedReadings.length + (0 in weights ? 1 : 0)), weightKg: 70 });
      }
      expect(countMissingTrendReadings(readings, date)).toBe(addedReadings.length);
    });
  });

  test("the plan moves by exactly its rate in any 7 days", () => {
    assertProperty(rateArbitrary, dateArbitrary, (ratePerWeekKg, date) => {
      const plan = createPlan({ startDate, ratePerWeekKg });
      const changeKg = calculatePlannedWeightKg(plan, date) - calculatePlannedWeightKg(plan, addDays(date, -7));
      expect(changeKg).toBeCloseTo(-ratePerWeekKg, 9);
    });
  });

  test("mirrored readings have the same status under a mirrored gain plan", () => {
    const losePlan = createPlan({ startDate, startWeightKg: 72, goalWeightKg: 66 });
    const gainPlan = createPlan({ startDate, startWeightKg: 68, goalWeightKg: 74, goalType: "gain" });
    assertProperty(weightsArbitrary, dateArbitrary, (weights, date) => {
      const readings = createReadings(weights, date);
      const mirroredReadings = readings.map(reading => ({ ...reading, weightKg: 140 - reading.weightKg }));
      expect(getPaceStatus(mirroredReadings, gainPlan, date)).toBe(getPaceStatus(readings, losePlan, date));
    });
  });

  test("at a constant pace, arrival is the day on which the trend reaches the goal", () => {
    assertProperty(rateArbitrary, dateArbitrary, fc.integer({ min: 1, max: 365 }), (rateKg, date, dayCount) => {
      const readings = createReadings(createLinearWeights(21, 120, -rateKg), date);
      const plan = createPlan({ startDate, goalWeightKg: calculateTrendKg(readings, date) - (rateKg * dayCount) / 7 });
      expect(estimateArrival(readings, plan, date)).toEqual({ kind: "date", date: addDays(date, dayCount) });
    });
  });
});
