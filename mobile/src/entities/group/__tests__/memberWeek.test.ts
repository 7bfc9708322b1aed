import { getDateInTimeZone, summarizeMemberWeek } from "../model/memberWeek";

function createDay(date, scorePoints, checkedIn = true) {
  return { userId: "maya", date, checkedIn, scorePoints };
}

test.each([
  ["Pacific/Auckland", "2027-01-11"],
  ["Asia/Kathmandu", "2027-01-11"],
  ["Asia/Kolkata", "2027-01-10"],
  ["America/Los_Angeles", "2027-01-10"],
])("at 18:15 UTC on 10 January, the date in %s is %s", (timeZone, expectedDate) => {
  expect(getDateInTimeZone(Date.parse("2027-01-10T18:15Z"), timeZone)).toBe(expectedDate);
});

test("the latest day's score is split into pace and check-in points", () => {
  const days = [createDay("2027-01-06", 101), createDay("2027-01-04", 99), createDay("2027-01-05", 99, false)];
  expect(summarizeMemberWeek(days, "2027-01-07")).toMatchObject({
    pacePoints: 91,
    checkInPoints: 10,
    totalPoints: 101,
  });
});

test("last week's days give no score on Monday", () => {
  expect(summarizeMemberWeek([createDay("2027-01-10", 135)], "2027-01-11")).toMatchObject({
    checkInDates: [],
    totalPoints: 0,
  });
});

test("pace points stay within their maximum while earlier days are missing", () => {
  expect(summarizeMemberWeek([createDay("2027-01-10", 135)], "2027-01-10").pacePoints).toBe(100);
});
