/** The prompt sets `permission` to `promptResult`. `scheduled` and `presented` emulate the system's lists. */
export function createFakeNotifications() {
  let tapListener = null;
  let pendingRoute = null;
  const omitId = (list, id) => list.filter(notification => notification.id !== id);

  function deliverTap() {
    if (tapListener === null || pendingRoute === null) return;
    tapListener(pendingRoute);
    pendingRoute = null;
  }

  const notifications = {
    permission: "undetermined",
    promptResult: "granted",
    needsExactAlarmPermission: false,
    exactAlarmSettingsOpenCount: 0,
    scheduled: [],
    presented: [],
    tapNotification: ({ route }) => {
      pendingRoute = route;
      deliverTap();
    },
    deliverDueNotifications: currentTimeMs => {
      notifications.presented.push(...notifications.scheduled.filter(({ timeMs }) => timeMs <= currentTimeMs));
      notifications.scheduled = notifications.scheduled.filter(({ timeMs }) => timeMs > currentTimeMs);
    },
    openExactAlarmSettings: async () => void notifications.exactAlarmSettingsOpenCount++,
    getPermission: async () => notifications.permission,
    requestPermission: async () => {
      if (notifications.permission === "undetermined") notifications.permission = notifications.promptResult;
      return notifications.permission;
    },
    presentNotification: async notification => {
      if (notifications.permission !== "granted") return;
      notifications.presented = [...omitId(notifications.presented, notification.id), notification];
    },
    scheduleNotification: async notification => {
      notifications.scheduled = [...omitId(notifications.scheduled, notification.id), notification];
      notifications.scheduled.sort((first, second) => first.timeMs - second.timeMs);
    },
    listScheduledIds: async () => notifications.scheduled.map(notification => notification.id),
    cancelNotification: async id => void (notifications.scheduled = omitId(notifications.scheduled, id)),
    listPresentedIds: async () => notifications.presented.map(notification => notification.id),
    dismissNotification: async id => void (notifications.presented = omitId(notifications.presented, id)),
    clearNotifications: async () => void Object.assign(notifications, { scheduled: [], presented: [] }),
    subscribeToTaps: listener => {
      tapListener = listener;
      deliverTap();
      return () => void (tapListener = null);
    },
  };
  return notifications;
}
