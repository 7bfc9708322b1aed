import { getISOWeek } from "date-fns/getISOWeek";
import { getISOWeekYear } from "date-fns/getISOWeekYear";
import fc from "fast-check";

import { addDays, toLocalInstant } from "@/shared/lib/calendarDate";

import { createTestAccount, openStores } from "../../../../test/createTestAccount";
import {
  canStartCheckIn,
  checkIsSubscriber,
  createSubscriptionStore,
  getCheckInLockReason,
  getFeatureLockReason,
  getNextCheckInDate,
  getWeighInPadLockReason,
} from "..";

const MONDAY = "2027-01-04";
const THURSDAY = "2027-01-07";
const SUNDAY = "2027-01-10";
const NEXT_MONDAY = "2027-01-11";

function createHistory({ isSubscriber = false, weighInDates = [], photoDates = [] } = {}) {
  return { isSubscriber, hasWeighIn: date => weighInDates.includes(date), hasPhoto: date => photoDates.includes(date) };
}

describe.each(["foodLog", "barcode", "mealScan"])("%s", feature => {
  test("is locked for a free user", () => {
    expect(getFeatureLockReason(false, feature)).toBe(feature);
  });

  test("is open to a subscriber", () => {
    expect(getFeatureLockReason(true, feature)).toBeNull();
  });
});

describe("saving a check-in", () => {
  test.each([
    ["an empty week", {}, THURSDAY],
    ["the date of the week's weigh-in", { weighInDates: [THURSDAY] }, THURSDAY],
    ["the date of the week's photo", { photoDates: [THURSDAY] }, THURSDAY],
    ["the Monday after a Sunday weigh-in", { weighInDates: [SUNDAY] }, NEXT_MONDAY],
    ["a subscriber's second date", { isSubscriber: true, weighInDates: [MONDAY] }, THURSDAY],
  ])("is open for %s", (_name, history, date) => {
    expect(getCheckInLockReason(createHistory(history), date)).toBeNull();
  });

  test.each([
    ["a date after the week's weigh-in", { weighInDates: [MONDAY] }, SUNDAY],
    ["a date before the week's weigh-in", { weighInDates: [THURSDAY] }, MONDAY],
    ["a date after the week's photo", { photoDates: [MONDAY] }, THURSDAY],
  ])("is locked for %s", (_name, history, date) => {
    expect(getCheckInLockReason(createHistory(history), date)).toBe("checkInLimit");
  });

  test("any sequence of free saves gives exactly one date in each attempted ISO week", () => {
    const getWeekKey = date => `${getISOWeekYear(toLocalInstant(date))}-${getISOWeek(toLocalInstant(date))}`;
    const dateArbitrary = fc.nat(60).map(dayCount => addDays("2026-12-01", dayCount));
    const savesArbitrary = fc.array(fc.tuple(dateArbitrary, fc.constantFrom("weighInDates", "photoDates")));
    fc.assert(
      fc.property(savesArbitrary, saves => {
        const savedDates = { weighInDates: [], photoDates: [] };
        for (const [date, kind] of saves) {
          if (getCheckInLockReason(createHistory(savedDates), date) === null) savedDates[kind].push(date);
        }
        const savedWeeks = [...new Set(Object.values(savedDates).flat())].map(getWeekKey);
        const attemptedWeeks = [...new Set(saves.map(([date]) => getWeekKey(date)))];
        expect(savedWeeks.sort()).toEqual(attemptedWeeks.sort());
      }),
      { seed: 6 },
    );
  });
});

describe("the weigh-in pad", () => {
  test("is locked on the day of the week's weigh-in", () => {
    expect(getWeighInPadLockReason(createHistory({ weighInDates: [THURSDAY] }), THURSDAY)).toBe("checkInLimit");
  });

  test("is locked across New Year within one ISO week", () => {
    expect(getWeighInPadLockReason(createHistory({ weighInDates: ["2026-12-29"] }), "2027-01-02")).toBe("checkInLimit");
  });

  test("is open when the week has only photos", () => {
    expect(getWeighInPadLockReason(createHistory({ photoDates: [THURSDAY] }), THURSDAY)).toBeNull();
  });

  test("is always open to a subscriber", () => {
    expect(getWeighInPadLockReason(createHistory({ isSubscriber: true, weighInDates: [MONDAY] }), THURSDAY)).toBeNull();
  });
});

describe("the next check-in", () => {
  test("cannot start once the week has a photo", () => {
    expect(canStartCheckIn(createHistory({ photoDates: [MONDAY] }), THURSDAY)).toBe(false);
  });

  test.each([
    ["today in an empty week", {}, THURSDAY],
    ["next Monday in a used week", { weighInDates: [MONDAY] }, NEXT_MONDAY],
    ["today for a subscriber", { isSubscriber: true, weighInDates: [MONDAY] }, THURSDAY],
  ])("is %s", (_name, history, expectedDate) => {
    expect(getNextCheckInDate(createHistory(history), THURSDAY)).toBe(expectedDate);
  });
});

test.each([
  ["trial", 1, true],
  ["active", 1, true],
  ["active", 0, false],
  ["expired", 1, false],
  ["none", 1, false],
])("after a restart, a stored %s record with %d ms left grants access: %s", (status, remainingMs, expected) => {
  const { services, stores } = createTestAccount();
  const expiresAt = services.clock.getTimeMs() + remainingMs;
  stores.getStore(createSubscriptionStore).getState().setValue({ status, plan: "week", expiresAt });
  expect(checkIsSubscriber(openStores(services), services.clock)).toBe(expected);
});
