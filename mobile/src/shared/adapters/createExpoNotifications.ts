import { applicationId } from "expo-application";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import { t } from "../i18n";
import type { Unsubscribe } from "../lib/subscriptions";
import type { LocalNotification, NotificationPermission, Notifications } from "../services/notifications";

const CHANNELS = ["reminders", "nudges"] as const;
const ANDROID_12_API_LEVEL = 31;

/** Android needs a channel before its permission prompt and before a notification. iOS ignores the call. */
async function createChannels(): Promise<void> {
  for (const channel of CHANNELS) {
    await ExpoNotifications.setNotificationChannelAsync(channel, {
      name: t(`reminders.channels.${channel}`),
      importance: ExpoNotifications.AndroidImportance.DEFAULT,
    });
  }
}

// Android 13 reports the status "denied" before its first prompt, so only canAskAgain identifies a refusal.
function parsePermission(response: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (response.status === ExpoNotifications.PermissionStatus.GRANTED) return "granted";
  return response.canAskAgain ? "undetermined" : "denied";
}

async function getPermission(): Promise<NotificationPermission> {
  return parsePermission(await ExpoNotifications.getPermissionsAsync());
}

function subscribeToTaps(listener: (route: string) => void): Unsubscribe {
  function deliverTap(response: ExpoNotifications.NotificationResponse | null): void {
    if (!response) return;
    ExpoNotifications.clearLastNotificationResponse();
    const route = response.notification.request.content.data?.route;
    if (typeof route === "string" && /^\/(?!\/)/.test(route)) listener(route);
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(deliverTap);
  deliverTap(ExpoNotifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createExpoNotifications(): Notifications {
  let hasChannels = false;

  async function ensureChannels(): Promise<void> {
    if (!hasChannels) await createChannels();
    hasChannels = true;
  }

  async function submitNotification(
    { id, title, body, route }: LocalNotification,
    trigger: ExpoNotifications.NotificationTriggerInput,
  ): Promise<void> {
    await ensureChannels();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { route } },
      trigger,
    });
  }

  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    needsExactAlarmPermission: Platform.OS === "android" && Platform.Version >= ANDROID_12_API_LEVEL,
    openExactAlarmSettings: async () => {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data: `package:${applicationId}` });
    },
    getPermission,
    requestPermission: async () => {
      await ensureChannels();
      return parsePermission(await ExpoNotifications.requestPermissionsAsync());
    },
    presentNotification: async notification => {
      if ((await getPermission()) !== "granted") return;
      await submitNotification(notification, { channelId: notification.channel });
    },
    scheduleNotification: notification =>
      submitNotification(notification, {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: notification.timeMs,
        channelId: notification.channel,
      }),
    listScheduledIds: async () =>
      (await ExpoNotifications.getAllScheduledNotificationsAsync()).map(request => request.identifier),
    cancelNotification: id => ExpoNotifications.cancelScheduledNotificationAsync(id),
    listPresentedIds: async () =>
      (await ExpoNotifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier),
    dismissNotification: id => ExpoNotifications.dismissNotificationAsync(id),
    clearNotifications: async () => {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps,
  };
}
