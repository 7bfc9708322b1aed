import * as z from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { MEAL_SLOTS } from "@/entities/food";
import type { NotificationPermission } from "@/shared/services/notifications";
import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";

export const REMINDER_KINDS = ["morning", ...MEAL_SLOTS] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

const reminderSchema = z.object({
  /** `HH:mm` in the phone's current time zone. */
  time: z.iso.time({ precision: -1 }),
  isEnabled: z.boolean(),
});
export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderSettings = Record<ReminderKind, Reminder>;

export function createReminderSettingsStore(storage: RecordStorage): ValueStore<ReminderSettings> {
  return createValueStore(storage, {
    key: "reminders",
    schema: z.record(z.enum(REMINDER_KINDS), reminderSchema),
    defaultValue: {
      morning: { time: "07:00", isEnabled: false },
      breakfast: { time: "08:30", isEnabled: false },
      lunch: { time: "13:00", isEnabled: false },
      dinner: { time: "19:00", isEnabled: false },
      snack: { time: "16:00", isEnabled: false },
    },
  });
}

interface PermissionState {
  /** Null before the first check. */
  permission: NotificationPermission | null;
  isRequesting: boolean;
}

/** Holds the last known system permission. It is not persisted. */
export function createPermissionStore(): StoreApi<PermissionState> {
  return createStore<PermissionState>(() => ({ permission: null, isRequesting: false }));
}
