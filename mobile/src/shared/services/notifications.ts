import type { Unsubscribe } from "../lib/subscriptions";

/** "undetermined" means that the system can still prompt; "denied" changes only in the system settings. */
export type NotificationPermission = "granted" | "undetermined" | "denied";

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  /** The Android channel, which the user can silence separately. */
  channel: "reminders" | "nudges";
  title: string;
  body: string;
  /** The route that a tap opens. */
  route: string;
}

export interface ScheduledNotification extends LocalNotification {
  /** Epoch milliseconds, at least a few seconds in the future. */
  timeMs: number;
}

export interface Notifications {
  /** Whether punctual delivery needs Android's "Alarms & reminders" permission, whose state the app cannot read. */
  needsExactAlarmPermission: boolean;
  openExactAlarmSettings(): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Presents at once, also from a background task. Does nothing without permission. */
  presentNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  listPresentedIds(): Promise<string[]>;
  dismissNotification(id: string): Promise<void>;
  /** Removes every scheduled and every presented notification. */
  clearNotifications(): Promise<void>;
  /** Delivers each tap once, including a tap that preceded the subscription, such as the one that started the app. */
  subscribeToTaps(listener: (route: string) => void): Unsubscribe;
}
