import { act, fireEvent, screen } from "@testing-library/react-native";

import { createTestAccount } from "../createTestAccount";
import { advanceTimers, pressControl, renderApp } from "../renderApp";

async function startApp(initialUrl, accountOptions) {
  const { services } = createTestAccount({ time: "2027-01-07T06:30", ...accountOptions });
  return { ...services, app: await renderApp(services, initialUrl) };
}

async function enableReminder(name) {
  fireEvent(await screen.findByLabelText(name), "valueChange", true);
  await advanceTimers();
}

async function enableMorningReminderFromToday() {
  await pressControl("Settings");
  await pressControl("Reminders, Off");
  await enableReminder("Morning weigh-in");
  await pressControl("Back");
  await pressControl("Back");
}

test("acceptance 11: after a weigh-in at 06:30, the 07:00 reminder is not delivered", async () => {
  const { notifications } = await startApp("/");
  await enableMorningReminderFromToday();
  for (const name of ["Weigh in", "7", "0", "Save"]) await pressControl(name);

  notifications.deliverDueNotifications(new Date("2027-01-07T23:59").getTime());
  expect(notifications.presented).toEqual([]);
  expect(new Date(notifications.scheduled[0].timeMs)).toEqual(new Date("2027-01-08T07:00"));
});

test("acceptance 11: without a weigh-in, the 07:00 reminder is delivered", async () => {
  const { notifications } = await startApp("/");
  await enableMorningReminderFromToday();

  notifications.deliverDueNotifications(new Date("2027-01-07T07:00").getTime());
  expect(notifications.presented).toMatchObject([{ title: "Good morning" }]);
});

test("reminders are off, and no permission is requested, until the user turns one on", async () => {
  const { notifications } = await startApp("/reminders");
  expect(notifications).toMatchObject({ permission: "undetermined", scheduled: [] });
});

test("a reminder follows the time chosen in the picker", async () => {
  const { notifications } = await startApp("/reminders");
  await enableReminder("Lunch");
  await pressControl(/^Lunch time/);
  fireEvent(screen.getByTestId("date-time-picker"), "select", new Date("2027-01-07T12:15"));
  await advanceTimers();
  expect(new Date(notifications.scheduled[0].timeMs)).toEqual(new Date("2027-01-07T12:15"));
});

test("a meal reminder opens the paywall for a free user", async () => {
  const { app } = await startApp("/reminders", { isSubscriber: false });
  await enableReminder("Lunch");
  expect(app.getPathname()).toBe("/paywall");
});

test.each([
  ["Morning weigh-in", "/weigh-in"],
  ["Dinner", "/food"],
])("tapping the %s reminder opens %s", async (name, expectedPathname) => {
  const { app, notifications } = await startApp("/reminders");
  await enableReminder(name);
  act(() => notifications.tapNotification(notifications.scheduled[0]));
  await advanceTimers();
  expect(app.getPathname()).toBe(expectedPathname);
});

test("a meal reminder opens today although the Food tab showed another date", async () => {
  const { notifications } = await startApp("/food");
  await pressControl(/Wednesday/);
  await screen.findByRole("button", { name: /Wednesday/, selected: true });
  act(() => notifications.tapNotification({ route: "/log-meal" }));
  await advanceTimers();
  expect(screen.getByRole("button", { name: /Thursday/, selected: true })).toBeOnTheScreen();
});

test.each([
  ["/weigh-in", "/weigh-in"],
  ["/log-meal", "/food"],
  ["/partners", "/partners"],
])("a tap with the route %s that starts the app opens %s", async (route, expectedPathname) => {
  const { services } = createTestAccount();
  services.notifications.tapNotification({ route });
  const app = await renderApp(services);
  expect(app.getPathname()).toBe(expectedPathname);
});

describe.each(["denied", "undetermined"])("a prompt that ends as %s", promptResult => {
  async function enableReminderWithoutPermission() {
    const { externalLinks, notifications } = await startApp("/reminders");
    notifications.promptResult = promptResult;
    await enableReminder("Morning weigh-in");
    return { externalLinks };
  }

  test("is explained", async () => {
    await enableReminderWithoutPermission();
    expect(screen.getByText(/Notifications are turned off for Steadyplate/)).toBeOnTheScreen();
  });

  test("leads to a settings link", async () => {
    const { externalLinks } = await enableReminderWithoutPermission();
    await pressControl("Open Settings");
    expect(externalLinks.calls).toEqual([["openAppSettings"]]);
  });
});

test("reminders start when the user returns from the system settings with permission", async () => {
  const { appLifecycle, notifications } = await startApp("/reminders");
  notifications.promptResult = "denied";
  await enableReminder("Morning weigh-in");
  act(() => appLifecycle.setState("background"));
  notifications.permission = "granted";
  act(() => appLifecycle.setState("active"));
  await advanceTimers();
  expect(screen.queryByText(/Notifications are turned off/)).toBeNull();
  expect(notifications.scheduled).not.toEqual([]);
});

test("signing out clears notifications and the widget", async () => {
  const { auth, homeWidget, notifications } = await startApp("/reminders");
  await enableReminder("Morning weigh-in");
  notifications.deliverDueNotifications(new Date("2027-01-07T07:00").getTime());
  await act(() => auth.signOut());
  await advanceTimers();
  expect([notifications.scheduled, notifications.presented, homeWidget.timeline]).toEqual([[], [], []]);
});

test("unmounting the app while signed in keeps reminders and the widget", async () => {
  const { homeWidget, notifications } = await startApp("/reminders");
  await enableReminder("Morning weigh-in");
  screen.unmount();
  await advanceTimers();
  expect([notifications.scheduled.length, homeWidget.timeline.length]).toEqual([21, 15]);
});

test("a row opens Android's setting for exact alarms", async () => {
  const { services } = createTestAccount();
  services.notifications.needsExactAlarmPermission = true;
  await renderApp(services, "/reminders");
  await pressControl("Get reminders on time");
  expect(services.notifications.exactAlarmSettingsOpenCount).toBe(1);
});

test("a phone without that setting has no such row", async () => {
  await startApp("/reminders");
  expect(screen.queryByText("Get reminders on time")).toBeNull();
});
