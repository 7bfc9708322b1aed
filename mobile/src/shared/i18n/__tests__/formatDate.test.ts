import { createFakeRegion } from "../../../../test/fakes/systemFakes";
import { formatDate, formatDateTime, formatDayLabel, formatTime, setDateRegion } from "../formatDate";

const INSTANT = new Date(2027, 0, 7, 19, 5);

test.each([
  ["GB", "dayMonth", "7 January"],
  ["US", "dayMonth", "January 7"],
  ["AU", "shortDate", "7 Jan 2027"],
  ["CA", "shortDate", "Jan 7, 2027"],
  ["DE", "weekdayDayMonth", "Thursday 7 January"],
  ["US", "weekdayDayMonth", "Thursday, January 7"],
  [null, "longDate", "7 January 2027"],
])("region %s formats style %s as %s", (regionCode, style, expectedText) => {
  setDateRegion(createFakeRegion({ regionCode }));
  expect(formatDate("2027-01-07", style)).toBe(expectedText);
});

test.each([
  ["2027-01-04", "Mon, Jan 4"],
  ["2025-01-04", "Jan 4, 2025"],
])("the day label of %s follows the region", (date, expectedText) => {
  setDateRegion(createFakeRegion({ regionCode: "US" }));
  expect(formatDayLabel(date, "2027-01-07")).toBe(expectedText);
});

test.each([
  ["US", true, "19:05"],
  ["GB", false, "7:05 PM"],
])("a time in region %s follows a 24-hour clock setting of %p", (regionCode, uses24HourClock, expectedText) => {
  setDateRegion(createFakeRegion({ regionCode, uses24HourClock }));
  expect(formatTime(INSTANT)).toBe(expectedText);
});

test("an instant is formatted with its local date and time", () => {
  setDateRegion(createFakeRegion({ regionCode: "US", uses24HourClock: false }));
  expect(formatDateTime(INSTANT, "shortDayMonth")).toBe("Jan 7, 7:05 PM");
});
