import type { SharedDayDocument } from "@steadyplate/contracts/groups";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { formatISO } from "date-fns/formatISO";
import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

export interface TestPartner {
  displayName: string;
  isCheckedInToday: boolean;
  /** ISO weekdays (Monday is 1) without a check-in. Applies to the days before today. */
  missedWeekdays: number[];
  pacePoints: number;
  /** Set for a partner who shares their weight with the caller. */
  sharedWeightKg?: number;
}

export interface TestGroup {
  kind: "pair" | "group";
  name: string | null;
  partners: TestPartner[];
}

export const TEST_PAIR_PARTNER: TestPartner = {
  displayName: "Maya",
  isCheckedInToday: true,
  missedWeekdays: [],
  pacePoints: 96,
  sharedWeightKg: 68.4,
};

export const TEST_PAIR: TestGroup = { kind: "pair", name: null, partners: [TEST_PAIR_PARTNER] };

export const TEST_GROUP: TestGroup = {
  kind: "group",
  name: "Saturday run club",
  partners: [
    { displayName: "Jonas", isCheckedInToday: true, missedWeekdays: [2], pacePoints: 98 },
    { displayName: "Priya", isCheckedInToday: false, missedWeekdays: [], pacePoints: 92 },
    { displayName: "Tomás", isCheckedInToday: false, missedWeekdays: [2, 3, 6], pacePoints: 84 },
    { displayName: "Aiko", isCheckedInToday: true, missedWeekdays: [1, 4], pacePoints: 90 },
  ],
};

const POINTS_PER_CHECK_IN = 5;

/** Returns the partner's shared days from Monday through `today`. */
export function createTestWeek(partner: TestPartner, userId: string, today: string): SharedDayDocument[] {
  const end = parseISO(today);
  let scorePoints = partner.pacePoints;
  return eachDayOfInterval({ start: startOfISOWeek(end), end }).map(day => {
    const date = formatISO(day, { representation: "date" });
    const checkedIn = date === today ? partner.isCheckedInToday : !partner.missedWeekdays.includes(getISODay(day));
    if (checkedIn) scorePoints += POINTS_PER_CHECK_IN;
    return { userId, date, checkedIn, scorePoints, hasPace: true };
  });
}
