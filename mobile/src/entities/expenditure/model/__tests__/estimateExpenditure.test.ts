import { addDays } from "@/shared/lib/calendarDate";

import { estimateExpenditure, listDailyExpenditure } from "../estimateExpenditure";

const DATE = "2027-03-01";
const FORMULA_KCAL = 2200;
const ACTUAL_KCAL = 2550;

/** Eats 2,000 kcal and loses 0.5 kg a week, which takes a deficit of 550 kcal. The weight is 80 kg on `endDate`. */
function createLog(dayCount, endDate = DATE) {
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(endDate, index - dayCount));
  return {
    weighIns: dates.map((date, index) => ({ date, weightKg: 80 + ((dayCount - index) * 0.5) / 7 })),
    intakeDays: dates.map(date => ({ date, kcal: 2000 })),
    formulaKcal: FORMULA_KCAL,
    date: DATE,
  };
}

function calculateShiftKcal(log, changes) {
  return Math.abs(estimateExpenditure({ ...log, ...changes }).kcal - estimateExpenditure(log).kcal);
}

function calculateRangeKcal(log) {
  const { lowKcal, highKcal } = estimateExpenditure(log);
  return highKcal - lowKcal;
}

test("returns the formula with its own range when there is no data", () => {
  expect(estimateExpenditure(createLog(0))).toEqual({ kcal: 2200, lowKcal: 1805, highKcal: 2595 });
});

test("returns the formula for food without weights", () => {
  expect(estimateExpenditure({ ...createLog(90), weighIns: [] }).kcal).toBe(FORMULA_KCAL);
});

test("stays near the formula for a year of weight loss without food", () => {
  const { kcal } = estimateExpenditure({ ...createLog(365), intakeDays: [] });

  expect(Math.abs(kcal - FORMULA_KCAL)).toBeLessThan(50);
});

test("finds the expenditure that explains eight weeks of intake and weight", () => {
  expect(Math.abs(estimateExpenditure(createLog(56)).kcal - ACTUAL_KCAL)).toBeLessThan(100);
});

test("finds the expenditure from weekly weigh-ins", () => {
  const log = createLog(84);

  const { kcal } = estimateExpenditure({ ...log, weighIns: log.weighIns.filter((_, index) => index % 7 === 6) });

  expect(Math.abs(kcal - ACTUAL_KCAL)).toBeLessThan(120);
});

test("narrows the range as data accumulates", () => {
  expect(calculateRangeKcal(createLog(56))).toBeLessThan(calculateRangeKcal(createLog(14)) / 2);
});

test("does not count an unlogged day as 0 kcal", () => {
  const log = createLog(56);

  expect(calculateShiftKcal(log, { intakeDays: log.intakeDays.filter((_, index) => index % 2) })).toBeLessThan(25);
});

test("does not count a partly logged day as a low intake", () => {
  const log = createLog(56);
  const intakeDays = log.intakeDays.map((day, index) => (index % 4 === 0 ? { ...day, kcal: 700 } : day));

  expect(calculateShiftKcal(log, { intakeDays })).toBeLessThan(25);
});

test.each([
  [0, 28],
  [0, 78],
  [0, 85],
  [1, 85],
  [14, 180],
  [27, 88],
  [27, 20],
])("barely moves when the reading at index %i is mistyped as %i kg", (index, weightKg) => {
  const log = createLog(28);
  const weighIns = log.weighIns.with(index, { ...log.weighIns[index], weightKg });

  expect(calculateShiftKcal(log, { weighIns })).toBeLessThan(25);
});

test("barely moves when the second of the weekly readings is 3 kg too high", () => {
  const dailyLog = createLog(57);
  const log = { ...dailyLog, weighIns: dailyLog.weighIns.filter((_, index) => index % 7 === 0) };
  const weighIns = log.weighIns.with(1, { ...log.weighIns[1], weightKg: log.weighIns[1].weightKg + 3 });

  expect(calculateShiftKcal(log, { weighIns })).toBeLessThan(50);
});

test("reads a lasting step of 5 kg as a new scale", () => {
  const log = createLog(84);
  const weighIns = log.weighIns.map((reading, index) =>
    index < 56 ? reading : { ...reading, weightKg: reading.weightKg + 5 },
  );

  expect(calculateShiftKcal(log, { weighIns })).toBeLessThan(50);
});

test("does not attribute weight regained in a gap of months to a low expenditure", () => {
  const earlierLog = createLog(56, addDays(DATE, -150));
  const recentLog = createLog(7);
  const regainedWeighIns = recentLog.weighIns.map(reading => ({ ...reading, weightKg: reading.weightKg + 4 }));
  const log = {
    ...recentLog,
    weighIns: [...earlierLog.weighIns, ...recentLog.weighIns],
    intakeDays: [...earlierLog.intakeDays, ...recentLog.intakeDays],
  };

  expect(calculateShiftKcal(log, { weighIns: [...earlierLog.weighIns, ...regainedWeighIns] })).toBeLessThan(25);
});

test("gives the same result for ten years as for the last one", () => {
  expect(estimateExpenditure(createLog(3650))).toEqual(estimateExpenditure(createLog(365)));
});

test("ignores data after the date", () => {
  const log = { ...createLog(56), date: addDays(DATE, -28) };

  expect(
    calculateShiftKcal(log, { weighIns: log.weighIns.slice(0, 29), intakeDays: log.intakeDays.slice(0, 28) }),
  ).toBe(0);
});

test("the daily series ends on the current estimate", () => {
  const log = createLog(28);

  expect(listDailyExpenditure(log).at(-1)).toEqual({ date: DATE, ...estimateExpenditure(log) });
});
