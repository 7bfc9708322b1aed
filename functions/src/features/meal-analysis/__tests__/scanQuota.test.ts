import fc from "fast-check";

import { getCurrentQuota } from "../scanQuota";

const HOUR_MS = 3_600_000;

function openNextDay(quota, timeZone) {
  return getCurrentQuota(quota, quota.resetsAt, timeZone);
}

test.each([
  ["2026-03-28T12:00:00Z", "2026-03-29", 23],
  ["2026-10-24T12:00:00Z", "2026-10-25", 25],
])("the day after %s follows the clock change", (startTime, expectedDate, expectedHours) => {
  const first = getCurrentQuota(undefined, Date.parse(startTime), "Europe/Berlin");
  const expected = { date: expectedDate, resetsAt: first.resetsAt + expectedHours * HOUR_MS };
  expect(openNextDay(first, "Europe/Berlin")).toMatchObject(expected);
});

test("a traveller going west does not get the same date twice", () => {
  const first = getCurrentQuota(undefined, Date.parse("2026-05-02T10:00:00Z"), "Europe/Berlin");
  const expected = { date: "2026-05-03", resetsAt: Date.parse("2026-05-04T00:00:00-07:00") };
  expect(openNextDay(first, "America/Los_Angeles")).toMatchObject(expected);
});

test("any sequence of time zones gives increasing dates and resets at least 23 hours apart", () => {
  const timeZone = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
  const startTimeMs = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2028, 0) });
  fc.assert(
    fc.property(startTimeMs, timeZone, fc.array(timeZone), (timeMs, firstTimeZone, laterTimeZones) => {
      let quota = getCurrentQuota(undefined, timeMs, firstTimeZone);
      for (const nextTimeZone of laterTimeZones) {
        const next = openNextDay(quota, nextTimeZone);
        expect(next.date > quota.date).toBe(true);
        expect(next.resetsAt - quota.resetsAt).toBeGreaterThanOrEqual(23 * HOUR_MS);
        quota = next;
      }
    }),
    { seed: 1 },
  );
});
