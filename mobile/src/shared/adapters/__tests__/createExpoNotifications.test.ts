import { startActivityAsync } from "expo-intent-launcher";
import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import { createExpoNotifications } from "../createExpoNotifications";

jest.mock("expo-application", () => ({ applicationId: "com.steadyplate.app" }));
jest.mock("expo-intent-launcher", () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: "android.settings.REQUEST_SCHEDULE_EXACT_ALARM" },
  startActivityAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [{ identifier: "scheduled-1" }],
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: async () => [{ request: { identifier: "presented-1" } }],
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const { parseTrigger } = jest.requireActual("expo-notifications/build/scheduleNotificationAsync");
const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const NUDGE = { id: "nudge-1", channel: "nudges", title: "Title", body: "Body", route: "/weigh-in" };

const createResponse = route => ({ notification: { request: { content: { data: { route } } } } });
const getSubmittedRequest = () => library.scheduleNotificationAsync.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  library.getPermissionsAsync.mockResolvedValue(GRANTED);
  library.requestPermissionsAsync.mockResolvedValue(GRANTED);
  library.getLastNotificationResponse.mockReturnValue(null);
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
});

test.each([
  ["granted", GRANTED],
  ["undetermined", { status: "undetermined", granted: false, canAskAgain: true }],
  ["undetermined", { status: "denied", granted: false, canAskAgain: true }],
  ["denied", { status: "denied", granted: false, canAskAgain: false }],
])("reports the permission %s for %j", async (expectedPermission, response) => {
  library.getPermissionsAsync.mockResolvedValue(response);
  expect(await createExpoNotifications().getPermission()).toBe(expectedPermission);
});

test("creates both channels before the permission prompt", async () => {
  let channelIds;
  library.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = library.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    return GRANTED;
  });
  await createExpoNotifications().requestPermission();
  expect(channelIds).toEqual(["reminders", "nudges"]);
});

test("schedules a trigger that the library parses as a one-shot date", async () => {
  await createExpoNotifications().scheduleNotification({ ...NUDGE, channel: "reminders", timeMs: 1_800_000_000_000 });
  expect(parseTrigger(getSubmittedRequest().trigger)).toEqual({
    type: "date",
    timestamp: 1_800_000_000_000,
    channelId: "reminders",
  });
});

test("presents with a trigger that the library parses as immediate", async () => {
  await createExpoNotifications().presentNotification(NUDGE);
  const expectedTrigger = Platform.OS === "android" ? { type: "channel", channelId: "nudges" } : null;
  expect(parseTrigger(getSubmittedRequest().trigger)).toEqual(expectedTrigger);
});

test("submits the id, text and route", async () => {
  await createExpoNotifications().presentNotification(NUDGE);
  expect(getSubmittedRequest()).toMatchObject({
    identifier: "nudge-1",
    content: { title: "Title", body: "Body", data: { route: "/weigh-in" } },
  });
});

test("presents nothing without permission", async () => {
  library.getPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: false });
  await createExpoNotifications().presentNotification(NUDGE);
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("shows a notification while the app is in the foreground", async () => {
  createExpoNotifications();
  const [handler] = library.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test("lists the ids of scheduled and of presented notifications", async () => {
  const notifications = createExpoNotifications();
  expect(await notifications.listScheduledIds()).toEqual(["scheduled-1"]);
  expect(await notifications.listPresentedIds()).toEqual(["presented-1"]);
});

test("clears both scheduled and presented notifications", async () => {
  await createExpoNotifications().clearNotifications();
  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test("delivers the tap that started the app once", () => {
  library.getLastNotificationResponse.mockReturnValue(createResponse("/food"));
  const listener = jest.fn();
  createExpoNotifications().subscribeToTaps(listener);
  createExpoNotifications().subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([["/food"]]);
});

test("delivers a tap while the app is running", () => {
  const listener = jest.fn();
  createExpoNotifications().subscribeToTaps(listener);
  library.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse("/partners"));
  expect(listener.mock.calls).toEqual([["/partners"]]);
});

test.each([undefined, 7, "https://example.com", "//example.com"])("ignores a tap with the route %p", route => {
  library.getLastNotificationResponse.mockReturnValue(createResponse(route));
  const listener = jest.fn();
  createExpoNotifications().subscribeToTaps(listener);
  expect(listener).not.toHaveBeenCalled();
});

test.each([
  [30, false],
  [34, Platform.OS === "android"],
])("at system version %i, needsExactAlarmPermission is %s", (version, expectedValue) => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  expect(createExpoNotifications().needsExactAlarmPermission).toBe(expectedValue);
});

test("opens the exact alarm setting of this app", async () => {
  await createExpoNotifications().openExactAlarmSettings();
  expect(startActivityAsync).toHaveBeenCalledWith("android.settings.REQUEST_SCHEDULE_EXACT_ALARM", {
    data: "package:com.steadyplate.app",
  });
});
