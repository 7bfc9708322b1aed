import { getLocalDate } from "../getLocalDate";

test.each([
  ["2026-03-09T18:00:00Z", "Pacific/Auckland", "2026-03-10"],
  ["2026-03-10T03:00:00Z", "America/Los_Angeles", "2026-03-09"],
  ["2026-03-29T21:59:59Z", "Europe/Berlin", "2026-03-29"],
  ["2026-03-29T22:00:00Z", "Europe/Berlin", "2026-03-30"],
  ["2026-12-31T18:15:00Z", "Asia/Kathmandu", "2027-01-01"],
])("%s in %s is on %s", (instant, timeZone, expectedDate) => {
  expect(getLocalDate(Date.parse(instant), timeZone)).toBe(expectedDate);
});
