import fc from "fast-check";

import { summarizeMemberWeek } from "@/entities/group";
import { addDays, countDaysBetween } from "@/shared/lib/calendarDate";

import { calculateWeeklyScore } from "../model/weeklyScore";

const FIRST_DATE = "2026-12-28";
const MONDAY = "2027-01-04";
const THURSDAY = "2027-01-07";
const SUNDAY = "2027-01-10";
const LOSS_PLAN = { goalType: "lose", goalWeightKg: 60, ratePerWeekKg: 0.7, startDate: FIRST_DATE, startWeightKg: 80 };
const MAINTAIN_PLAN = { ...LOSS_PLAN, goalType: "maintain", goalWeightKg: 80, ratePerWeekKg: 0 };

/** Covers two weeks from FIRST_DATE. A null weight is a missed day. */
function createWeighIns(getWeightKg) {
  return Array.from({ length: 14 }, (_, dayIndex) => ({
    date: addDays(FIRST_DATE, dayIndex),
    weightKg: getWeightKg(dayIndex),
  })).filter(weighIn => weighIn.weightKg !== null);
}

const CONSTANT_WEIGH_INS = createWeighIns(() => 80);

test("a full week exactly on plan scores 135", () => {
  const weighIns = createWeighIns(dayIndex => 80 - 0.1 * dayIndex);
  expect(calculateWeeklyScore(weighIns, [LOSS_PLAN], SUNDAY)).toMatchObject({
    pacePoints: 100,
    checkInPoints: 35,
    totalPoints: 135,
  });
});

test("a partial week is compared with the plan over the same days", () => {
  expect(calculateWeeklyScore(CONSTANT_WEIGH_INS, [LOSS_PLAN], THURSDAY)).toMatchObject({
    pacePoints: 92,
    checkInPoints: 20,
  });
});

test("losing faster than planned costs as much as losing slower", () => {
  const fastWeighIns = createWeighIns(dayIndex => 80 - 0.2 * dayIndex);
  expect(calculateWeeklyScore(fastWeighIns, [LOSS_PLAN], SUNDAY).pacePoints).toBe(86);
  expect(calculateWeeklyScore(CONSTANT_WEIGH_INS, [LOSS_PLAN], SUNDAY).pacePoints).toBe(86);
});

test("pace points are floored at 0 before check-in points are added", () => {
  const weighIns = createWeighIns(dayIndex => (dayIndex < 7 ? 80 : 90));
  expect(calculateWeeklyScore(weighIns, [MAINTAIN_PLAN], SUNDAY)).toMatchObject({ pacePoints: 0, totalPoints: 35 });
});

test("without a trend on the previous Sunday, the score is the check-in points", () => {
  const weighIns = createWeighIns(dayIndex => (dayIndex < 5 ? null : 80));
  expect(calculateWeeklyScore(weighIns, [LOSS_PLAN], THURSDAY)).toMatchObject({ pace: null, totalPoints: 20 });
});

test("a week without a check-in scores 0", () => {
  const weighIns = createWeighIns(dayIndex => (dayIndex < 7 ? 80 : null));
  expect(calculateWeeklyScore(weighIns, [MAINTAIN_PLAN], MONDAY).totalPoints).toBe(0);
});

test("a check-in without a trend keeps the pace of the latest one that had a trend", () => {
  const weighIns = createWeighIns(dayIndex => (dayIndex <= 7 || dayIndex === 13 ? 80 : null));
  expect(calculateWeeklyScore(weighIns, [LOSS_PLAN], SUNDAY)).toMatchObject({ pacePoints: 98, checkInPoints: 10 });
});

test("a plan restarted in mid-week adds no jump to the planned change", () => {
  const newPlan = { ...LOSS_PLAN, ratePerWeekKg: 0.35, startDate: "2027-01-06", startWeightKg: 85 };
  const { pace } = calculateWeeklyScore(CONSTANT_WEIGH_INS, [LOSS_PLAN, newPlan], SUNDAY);
  expect(pace.plannedChangeKg).toBeCloseTo(-0.5);
});

test("a first plan begun in mid-week is compared over the same days as the trend", () => {
  const weighIns = createWeighIns(dayIndex => 80 - 0.1 * dayIndex);
  const plan = { ...LOSS_PLAN, startDate: "2027-01-05", startWeightKg: 79.2 };
  expect(calculateWeeklyScore(weighIns, [plan], "2027-01-05").totalPoints).toBe(110);
});

test("the planned change stops at the goal weight", () => {
  expect(calculateWeeklyScore(CONSTANT_WEIGH_INS, [{ ...LOSS_PLAN, goalWeightKg: 79.5 }], SUNDAY).pacePoints).toBe(100);
});

test("the ISO week continues across the new year", () => {
  expect(calculateWeeklyScore(CONSTANT_WEIGH_INS, [LOSS_PLAN], "2027-01-02").checkInPoints).toBe(30);
});

describe("for any history", () => {
  const weightArbitrary = fc.option(
    fc.integer({ min: 700, max: 900 }).map(tenths => tenths / 10),
    { freq: 3 },
  );
  const weighInsArbitrary = fc
    .array(weightArbitrary, { minLength: 14, maxLength: 14 })
    .map(weights => createWeighIns(dayIndex => weights[dayIndex]));
  const dateArbitrary = fc.integer({ min: 0, max: 6 }).map(dayCount => addDays(MONDAY, dayCount));

  function assertProperty(assertScore) {
    const property = fc.property(weighInsArbitrary, dateArbitrary, (weighIns, date) => {
      assertScore(calculateWeeklyScore(weighIns, [LOSS_PLAN], date), weighIns, date);
    });
    fc.assert(property, { seed: 8, numRuns: 300 });
  }

  test("the score is an integer that the security rules accept", () => {
    assertProperty(({ totalPoints }) =>
      expect(Number.isInteger(totalPoints) && totalPoints >= 0 && totalPoints <= 135).toBe(true),
    );
  });

  test("the trend change does not depend on the absolute weight", () => {
    assertProperty((score, weighIns, date) => {
      const heavierWeighIns = weighIns.map(weighIn => ({ ...weighIn, weightKg: weighIn.weightKg + 40 }));
      const { pace } = calculateWeeklyScore(heavierWeighIns, [LOSS_PLAN], date);
      expect(pace?.trendChangeKg ?? 0).toBeCloseTo(score.pace?.trendChangeKg ?? 0);
    });
  });

  test("later weigh-ins do not change a day's score", () => {
    assertProperty((score, weighIns, date) => {
      const earlierWeighIns = weighIns.filter(weighIn => weighIn.date <= date);
      expect(calculateWeeklyScore(earlierWeighIns, [LOSS_PLAN], date)).toEqual(score);
    });
  });

  test("a partner derives the same score and parts from the shared days", () => {
    assertProperty((score, weighIns, date) => {
      const sharedDays = score.checkInDates.map(checkInDate => {
        const { totalPoints, hasPace } = calculateWeeklyScore(weighIns, [LOSS_PLAN], checkInDate);
        return { date: checkInDate, checkedIn: true, scorePoints: totalPoints, hasPace };
      });
      expect(score).toMatchObject(summarizeMemberWeek(sharedDays, date));
    });
  });

  test("following any plan exactly earns every point so far", () => {
    const property = fc.property(fc.integer({ min: -100, max: 50 }), dateArbitrary, (hundredthsPerWeek, date) => {
      const changePerWeekKg = hundredthsPerWeek / 100;
      const goal = changePerWeekKg > 0 ? { goalType: "gain", goalWeightKg: 100 } : {};
      const plan = { ...LOSS_PLAN, ...goal, ratePerWeekKg: Math.abs(changePerWeekKg) };
      const weighIns = createWeighIns(dayIndex => 80 + (changePerWeekKg * dayIndex) / 7);
      expect(calculateWeeklyScore(weighIns, [plan], date).totalPoints).toBe(105 + 5 * countDaysBetween(MONDAY, date));
    });
    fc.assert(property, { seed: 8 });
  });
});
