import { hasPaidStatus, isSubscriptionActive, type Subscription } from "@steadyplate/contracts/subscription";

import { addDays, type CalendarDate, getIsoWeekStart, listIsoWeekDates } from "@/shared/lib/calendarDate";

type PaidFeature = "foodLog" | "barcode" | "mealScan";
/** The reason for which an action opens the paywall. */
export type LockReason = PaidFeature | "checkInLimit";

export interface CheckInHistory {
  isSubscriber: boolean;
  hasWeighIn: (date: CalendarDate) => boolean;
  hasPhoto: (date: CalendarDate) => boolean;
}

/** A record that renews automatically grants access past its expiry, until the renewal check fails for that expiry. */
export function hasPaidAccess(
  subscription: Subscription | null,
  unconfirmedExpiryMs: number | null,
  currentTimeMs: number,
): boolean {
  if (isSubscriptionActive(subscription, currentTimeMs)) return true;
  if (subscription === null || !hasPaidStatus(subscription)) return false;
  return subscription.renewal === "automatic" && subscription.expiresAt !== unconfirmedExpiryMs;
}

export function getFeatureLockReason(isSubscriber: boolean, feature: PaidFeature): LockReason | null {
  return isSubscriber ? null : feature;
}

function listCheckInDatesOfWeek(history: CheckInHistory, date: CalendarDate): CalendarDate[] {
  return listIsoWeekDates(date).filter(weekDate => history.hasWeighIn(weekDate) || history.hasPhoto(weekDate));
}

/** Returns the date that has used the free check-in in the ISO week of `date`, or null when `date` is unlocked. */
export function findOtherCheckInDate(history: CheckInHistory, date: CalendarDate): CalendarDate | null {
  if (history.isSubscriber) return null;
  const checkInDates = listCheckInDatesOfWeek(history, date);
  return checkInDates.includes(date) ? null : (checkInDates[0] ?? null);
}

/** A free user saves a weight or a photo to one date in each ISO week. */
export function getCheckInLockReason(history: CheckInHistory, date: CalendarDate): LockReason | null {
  return findOtherCheckInDate(history, date) === null ? null : "checkInLimit";
}

/** The pad is locked for a free user once the week has a weigh-in. Editing a stored reading is always free. */
export function getWeighInPadLockReason(history: CheckInHistory, currentDate: CalendarDate): LockReason | null {
  return !history.isSubscriber && listIsoWeekDates(currentDate).some(history.hasWeighIn) ? "checkInLimit" : null;
}

/** Decides whether a morning reminder, a nudge or a health store reading may start a check-in on `date`. */
export function canStartCheckIn(history: CheckInHistory, date: CalendarDate): boolean {
  return history.isSubscriber || listCheckInDatesOfWeek(history, date).length === 0;
}

/** Returns the first date, from `currentDate` on, on which a check-in can start. */
export function getNextCheckInDate(history: CheckInHistory, currentDate: CalendarDate): CalendarDate {
  return canStartCheckIn(history, currentDate) ? currentDate : addDays(getIsoWeekStart(currentDate), 7);
}
