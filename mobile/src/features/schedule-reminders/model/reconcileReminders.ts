import type { Services } from "@/shared/services";
import type { ScheduledNotification } from "@/shared/services/notifications";

import { REMINDER_ID_PREFIX } from "./planReminders";

/** iOS rejects a trigger that has become due by the time it is submitted. */
const MIN_LEAD_TIME_MS = 3000;

/** Makes the scheduled and presented reminders match `reminders`. Only `replacesScheduled` resubmits unchanged ones. */
export async function reconcileReminders(
  { clock, notifications }: Services,
  reminders: readonly ScheduledNotification[],
  { signal, replacesScheduled }: { signal: AbortSignal; replacesScheduled?: boolean },
): Promise<void> {
  const plannedIds = new Set(reminders.map(reminder => reminder.id));
  const scheduledIds = await notifications.listScheduledIds();

  for (const id of scheduledIds) {
    if (signal.aborted) return;
    if (!plannedIds.has(id)) await notifications.cancelNotification(id);
  }
  for (const id of await notifications.listPresentedIds()) {
    if (id.startsWith(REMINDER_ID_PREFIX) && !plannedIds.has(id)) await notifications.dismissNotification(id);
  }
  for (const reminder of reminders) {
    if (signal.aborted) return;
    const isSchedulable = reminder.timeMs >= clock.getTimeMs() + MIN_LEAD_TIME_MS;
    const needsScheduling = replacesScheduled || !scheduledIds.includes(reminder.id);
    if (isSchedulable && needsScheduling) await notifications.scheduleNotification(reminder);
  }
}
