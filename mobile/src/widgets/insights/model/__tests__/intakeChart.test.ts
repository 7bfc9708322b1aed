import { createDailyIntake, createIntakeEntries, createTargets } from "../../../../../test/insightsFixtures";
import { CURRENT_DATE, getPastDate } from "../../../../../test/weightFixtures";
import { createIntakePaths, listChartColumns } from "../intakeChart";

function createColumns(kcalByDaysAgo, dayCount, context?) {
  return listChartColumns(createDailyIntake(createIntakeEntries(kcalByDaysAgo), context), CURRENT_DATE, dayCount);
}

test.each([
  [14, 3, 14],
  [365, 3, 30],
  [365, 120, 120],
])("%d days with food since %d days ago have %d columns", (dayCount, firstDaysAgo, expectedCount) => {
  expect(createColumns({ [firstDaysAgo]: 2000 }, dayCount)).toHaveLength(expectedCount);
});

test("each logged day is one bar in the path of its kind", () => {
  const { within, over, partial } = createIntakePaths(
    createColumns({ 1: 1900, 2: 2000, 3: 2100, 4: 300 }, 14),
    280,
    100,
  );

  expect([within, over, partial].map(path => path.match(/z/g).length)).toEqual([2, 1, 1]);
});

test("in narrow columns only the part above the target is red", () => {
  expect(createIntakePaths(createColumns({ 1: 2500 }, 1), 1, 102).over).toBe("M0 1h1v20H0z");
});

test("the target line steps where the target changed", () => {
  const targetsHistory = [createTargets(), createTargets({ startDate: getPastDate(1), kcal: 1500 })];
  const columns = createColumns({ 1: 1500, 2: 1500 }, 2, { targetsHistory });

  expect(createIntakePaths(columns, 200, 102).target).toBe("M0 1H100V26H200");
});
