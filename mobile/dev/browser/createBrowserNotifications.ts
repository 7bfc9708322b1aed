import type { LocalNotification, NotificationPermission, Notifications } from "@/shared/services/notifications";

/** Set this local storage key to "denied" to see the app without permission. */
const PERMISSION_KEY = "dev.notificationPermission";

/** Presents through the Web Notifications API while the tab is open, if the browser allows the site to. */
export function createBrowserNotifications(): Notifications {
  const timeoutIds = new Map<string, number>();
  const presented = new Map<string, Notification>();
  const tapListeners = new Set<(route: string) => void>();

  async function getPermission(): Promise<NotificationPermission> {
    return (localStorage.getItem(PERMISSION_KEY) ?? "undetermined") as NotificationPermission;
  }

  async function presentNotification({ id, title, body, route }: LocalNotification): Promise<void> {
    if ((await getPermission()) !== "granted") return;
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => tapListeners.forEach(listener => listener(route));
    notification.onclose = () => presented.delete(id);
    presented.set(id, notification);
  }

  function cancelTimeout(id: string): void {
    clearTimeout(timeoutIds.get(id));
    timeoutIds.delete(id);
  }

  return {
    needsExactAlarmPermission: true,
    openExactAlarmSettings: async () => window.alert("Android opens its Alarms & reminders setting here."),
    getPermission,
    requestPermission: async () => {
      if ((await getPermission()) === "undetermined") localStorage.setItem(PERMISSION_KEY, "granted");
      void Notification.requestPermission();
      return getPermission();
    },
    presentNotification,
    scheduleNotification: async notification => {
      cancelTimeout(notification.id);
      const delayMs = notification.timeMs - Date.now();
      timeoutIds.set(notification.id, window.setTimeout(presentNotification, delayMs, notification));
    },
    listScheduledIds: async () => [...timeoutIds.keys()],
    cancelNotification: async id => cancelTimeout(id),
    listPresentedIds: async () => [...presented.keys()],
    dismissNotification: async id => presented.get(id)?.close(),
    clearNotifications: async () => {
      [...timeoutIds.keys()].forEach(cancelTimeout);
      presented.forEach(notification => notification.close());
    },
    subscribeToTaps: listener => {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
}
