import { getISOWeek } from "date-fns/getISOWeek";
import fc from "fast-check";

import { setTimeZone } from "../../../../test/setTimeZone";
import {
  addDays,
  countDaysBetween,
  fromDayIndex,
  getIsoWeekStart,
  listIsoWeekDates,
  toCalendarDate,
  toLocalInstant,
} from "../calendarDate";

const dateArbitrary = fc.integer({ min: 10_000, max: 25_000 }).map(fromDayIndex);

describe.each(["Europe/Berlin", "America/Los_Angeles", "Pacific/Auckland"])("in %s", timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test("a local time converts back to its calendar date", () => {
    fc.assert(
      fc.property(dateArbitrary, fc.constantFrom("00:00", "02:30", "07:00", "23:59"), (date, time) => {
        expect(toCalendarDate(toLocalInstant(date, time))).toBe(date);
      }),
      { seed: 1 },
    );
  });

  test("countDaysBetween inverts addDays across clock changes", () => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: -400, max: 400 }), (date, dayCount) => {
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      }),
      { seed: 2 },
    );
  });

  test("listIsoWeekDates stays within one ISO week", () => {
    const getWeekNumber = date => getISOWeek(toLocalInstant(date));
    fc.assert(
      fc.property(dateArbitrary, date => {
        expect(listIsoWeekDates(date).map(getWeekNumber)).toEqual(Array(7).fill(getWeekNumber(date)));
      }),
      { seed: 3 },
    );
  });
});

test("a morning in Auckland is on the local date, not the UTC date", () => {
  setTimeZone("Pacific/Auckland");
  expect(toCalendarDate(Date.parse("2026-03-09T18:00:00Z"))).toBe("2026-03-10");
});

test("an ISO week spans the new year", () => {
  expect(getIsoWeekStart("2027-01-02")).toBe("2026-12-28");
});
