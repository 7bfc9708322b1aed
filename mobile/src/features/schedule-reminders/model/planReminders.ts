import { canStartCheckIn, type CheckInHistory } from "@/entities/subscription";
import { t } from "@/shared/i18n";
import { addDays, type CalendarDate, toCalendarDate, toLocalInstant } from "@/shared/lib/calendarDate";
import type { ScheduledNotification } from "@/shared/services/notifications";

import { REMINDER_KINDS, type ReminderKind, type ReminderSettings } from "./reminderStores";

export const REMINDER_ID_PREFIX = "reminder-";
const MAX_DAY_COUNT = 21;
/** iOS keeps 64 scheduled notifications for an app. */
const MAX_REMINDER_COUNT = 60;
const RECENT_FOOD_MS = 60 * 60_000;

export interface PlannerInput extends Omit<CheckInHistory, "isSubscriber"> {
  settings: ReminderSettings;
  currentTimeMs: number;
  /** Epoch milliseconds at which recent food entries were logged. */
  foodLogTimesMs: readonly number[];
  isSubscriberAt: (timeMs: number) => boolean;
}

function isReminderNeeded(input: PlannerInput, kind: ReminderKind, date: CalendarDate, timeMs: number): boolean {
  const isSubscriber = input.isSubscriberAt(timeMs);
  if (kind === "morning") return !input.hasWeighIn(date) && canStartCheckIn({ ...input, isSubscriber }, date);
  const hasRecentFood = input.foodLogTimesMs.some(
    logTimeMs => logTimeMs >= timeMs - RECENT_FOOD_MS && logTimeMs <= input.currentTimeMs,
  );
  return isSubscriber && !hasRecentFood;
}

/** Returns the needed reminders in time order, including today's past ones that the user has not acted on. */
export function planReminders(input: PlannerInput): ScheduledNotification[] {
  const currentDate = toCalendarDate(input.currentTimeMs);
  const enabledKinds = REMINDER_KINDS.filter(kind => input.settings[kind].isEnabled);
  const dayCount = Math.min(MAX_DAY_COUNT, Math.floor(MAX_REMINDER_COUNT / enabledKinds.length));
  const reminders: ScheduledNotification[] = [];

  for (const kind of enabledKinds) {
    const content = {
      title: t(`reminders.notifications.${kind}.title`),
      body: t(`reminders.notifications.${kind}.body`),
      route: kind === "morning" ? "/weigh-in" : "/log-meal",
    };
    for (let dayOffset = 0; dayOffset < dayCount; dayOffset++) {
      const date = addDays(currentDate, dayOffset);
      const timeMs = toLocalInstant(date, input.settings[kind].time).getTime();
      if (!isReminderNeeded(input, kind, date, timeMs)) continue;
      // The id holds timeMs, so a change of time or time zone replaces the notification.
      reminders.push({ ...content, id: `${REMINDER_ID_PREFIX}${kind}-${timeMs}`, channel: "reminders", timeMs });
    }
  }
  return reminders.sort((first, second) => first.timeMs - second.timeMs);
}
