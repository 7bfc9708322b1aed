import { CURRENT_DATE, getPastDate } from "../../../../../test/weightFixtures";
import { assessCoverage } from "../dataCoverage";

/** Returns `count` dates, oldest first, that end `lastDaysAgo` days ago. */
function listPastDates(count, lastDaysAgo = 1, intervalDays = 1) {
  return Array.from({ length: count }, (_, index) => getPastDate(lastDaysAgo + index * intervalDays)).reverse();
}

function assessDates(countedDates, weighInDates) {
  const weighIns = weighInDates.map(date => ({ date, weightKg: 70 }));
  return assessCoverage({ countedDates, weighIns, date: CURRENT_DATE });
}

const RESUMED_DATES = [...listPastDates(100, 150), ...listPastDates(7)];

test.each([
  ["14 days of food and weights", "current", listPastDates(14), listPastDates(14)],
  ["four weekly weigh-ins", "current", listPastDates(28), listPastDates(4, 6, 7)],
  ["13 logged days", "insufficient", listPastDates(13), listPastDates(30)],
  ["three weigh-ins", "insufficient", listPastDates(28), listPastDates(3, 0, 7)],
  ["five consecutive weigh-ins", "insufficient", listPastDates(28), listPastDates(5)],
  ["food and weights of different months", "insufficient", listPastDates(30, 100), listPastDates(30)],
  ["data from over a year ago", "insufficient", listPastDates(300, 400), listPastDates(300, 400)],
  ["three logged days in the last week", "current", listPastDates(40, 5), listPastDates(50)],
  ["two logged days in the last week", "stale", listPastDates(40, 6), listPastDates(50)],
  ["a week without food", "stale", listPastDates(40, 8), listPastDates(50)],
  ["ten days without a weigh-in", "stale", listPastDates(40), listPastDates(30, 10)],
  ["one week after a gap of months", "stale", RESUMED_DATES, RESUMED_DATES],
])("the status with %s is %s", (_, expectedStatus, countedDates, weighInDates) => {
  expect(assessDates(countedDates, weighInDates).status).toBe(expectedStatus);
});

test("the counts leave out weigh-ins from before the food log", () => {
  expect(assessDates(listPastDates(2), listPastDates(40, 0)).recentCounts).toEqual({
    loggedDays: 2,
    weighIns: 3,
    spanDays: 2,
  });
});
