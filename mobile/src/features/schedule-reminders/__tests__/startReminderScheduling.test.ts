import { setImmediate as flushPromises } from "node:timers/promises";

import { lightFormat } from "date-fns/lightFormat";

import { createFoodEntryStore } from "@/entities/food";
import { createSubscriptionStore } from "@/entities/subscription";
import { createWeighInStore } from "@/entities/weight";

import { ACTIVE_SUBSCRIPTION, createTestAccount } from "../../../../test/createTestAccount";
import { setTimeZone } from "../../../../test/setTimeZone";
import { createReminderSettingsStore } from "../model/reminderStores";
import { startReminderScheduling } from "../model/startReminderScheduling";

const WEIGH_IN = { date: "2027-01-07", weightKg: 70, source: "manual", createdAt: 0 };
const FOOD_ENTRY = {
  id: "entry-1",
  slot: "lunch",
  createdAt: new Date("2027-01-07T12:30").getTime(),
  foodKey: "name:apple",
  name: "Apple",
  detail: "",
  per100g: { kcal: 52, proteinG: 0, carbsG: 14, fatG: 0 },
  portions: [],
  grams: 100,
  serving: null,
  origin: "search",
  roughGuess: false,
  userEdited: false,
};
let services, stores, stopTask;

const getState = createStore => stores.getStore(createStore).getState();
const listScheduledTimes = () =>
  services.notifications.scheduled.map(({ timeMs }) => lightFormat(timeMs, "MM-dd HH:mm"));

function setReminder(kind, time, isEnabled = true) {
  const { value, setValue } = getState(createReminderSettingsStore);
  setValue({ ...value, [kind]: { time, isEnabled } });
}

async function startTask(currentTime, kind, time) {
  ({ services, stores } = createTestAccount({ time: `2027-01-07T${currentTime}` }));
  services.notifications.permission = "granted";
  setReminder(kind, time);
  stopTask = startReminderScheduling(stores, services);
  await flushPromises();
}

async function resumeApp() {
  services.appLifecycle.setState("background");
  services.appLifecycle.setState("active");
  await flushPromises();
}

function advanceClock(time) {
  services.clock.setTime(`2027-01-07T${time}`);
  services.notifications.deliverDueNotifications(services.clock.getTimeMs());
}

afterEach(() => stopTask());

test("schedules no reminder in the past", async () => {
  await startTask("07:01", "morning", "07:00");
  expect(listScheduledTimes()[0]).toBe("01-08 07:00");
});

test("a new time replaces the old one", async () => {
  await startTask("06:30", "morning", "07:00");
  setReminder("morning", "08:15");
  await flushPromises();
  expect(listScheduledTimes().slice(0, 2)).toEqual(["01-07 08:15", "01-08 08:15"]);
});

test("turning a reminder off cancels it", async () => {
  await startTask("06:30", "morning", "07:00");
  setReminder("morning", "07:00", false);
  await flushPromises();
  expect(listScheduledTimes()).toEqual([]);
});

test("the 07:00 reminder has been presented by 07:05", async () => {
  await startTask("06:30", "morning", "07:00");
  advanceClock("07:05");
  expect(services.notifications.presented).toHaveLength(1);
});

test("weighing in at 07:05 dismisses the 07:00 reminder and keeps tomorrow's", async () => {
  await startTask("06:30", "morning", "07:00");
  advanceClock("07:05");
  getState(createWeighInStore).saveItems([WEIGH_IN]);
  await flushPromises();
  expect([services.notifications.presented, listScheduledTimes()[0]]).toEqual([[], "01-08 07:00"]);
});

test("opening the app dismisses neither an unanswered reminder nor a nudge", async () => {
  await startTask("06:30", "morning", "07:00");
  advanceClock("07:05");
  await services.notifications.presentNotification({ id: "nudge-1" });
  await resumeApp();
  expect(services.notifications.presented).toHaveLength(2);
});

test("opening the app a second before a reminder keeps it", async () => {
  await startTask("06:30", "morning", "07:00");
  advanceClock("06:59:59");
  await resumeApp();
  expect(listScheduledTimes()[0]).toBe("01-07 07:00");
});

test("deleting today's weigh-in restores the reminder", async () => {
  await startTask("06:30", "morning", "07:00");
  getState(createWeighInStore).saveItems([WEIGH_IN]);
  await flushPromises();
  getState(createWeighInStore).deleteItems([WEIGH_IN]);
  await flushPromises();
  expect(listScheduledTimes()[0]).toBe("01-07 07:00");
});

test.each(["2027-01-07", "2027-01-02"])(
  "logging food for %s cancels the meal reminder of the next hour",
  async date => {
    await startTask("12:30", "lunch", "13:00");
    getState(createFoodEntryStore).saveItems([{ ...FOOD_ENTRY, date }]);
    await flushPromises();
    expect(listScheduledTimes()[0]).toBe("01-08 13:00");
  },
);

test("after a move from London to New York, a 07:00 reminder occurs at 07:00 New York time, once", async () => {
  setTimeZone("Europe/London");
  await startTask("20:00", "morning", "07:00");
  setTimeZone("America/New_York");
  await resumeApp();
  const instants = services.notifications.scheduled.map(({ timeMs }) => new Date(timeMs).toISOString());
  expect(instants.slice(0, 2)).toEqual(["2027-01-08T12:00:00.000Z", "2027-01-09T12:00:00.000Z"]);
});

test.each([
  ["cancelled", 2],
  ["automatic", 21],
])("a subscription that expires in two days with %s renewal gets %i meal reminders", async (renewal, expectedCount) => {
  await startTask("06:30", "lunch", "13:00");
  const expiresAt = new Date("2027-01-09T06:30").getTime();
  getState(createSubscriptionStore).setValue({ ...ACTIVE_SUBSCRIPTION, expiresAt, renewal });
  await flushPromises();
  expect(listScheduledTimes()).toHaveLength(expectedCount);
});

test("an unchanged plan schedules nothing again", async () => {
  await startTask("06:30", "morning", "07:00");
  const scheduleNotification = jest.spyOn(services.notifications, "scheduleNotification");
  await resumeApp();
  expect(scheduleNotification).not.toHaveBeenCalled();
});

test("a failed run is completed on the next foreground", async () => {
  await startTask("06:30", "morning", "07:00");
  jest.spyOn(services.notifications, "scheduleNotification").mockRejectedValueOnce(new Error("Scheduling failed"));
  setReminder("morning", "08:15");
  await flushPromises();
  await resumeApp();
  expect(listScheduledTimes()[0]).toBe("01-07 08:15");
});

test("a run schedules nothing more once the task has stopped", async () => {
  await startTask("06:30", "morning", "07:00");
  const scheduleNotification = jest.spyOn(services.notifications, "scheduleNotification").mockImplementation(stopTask);
  setReminder("lunch", "13:00");
  await flushPromises();
  expect(scheduleNotification).toHaveBeenCalledTimes(1);
});

describe("where exact alarms need a permission", () => {
  let scheduleNotification;
  beforeEach(async () => {
    await startTask("06:30", "morning", "07:00");
    services.notifications.needsExactAlarmPermission = true;
    scheduleNotification = jest.spyOn(services.notifications, "scheduleNotification");
  });

  test("a return to the app schedules each reminder again", async () => {
    const expectedReminders = services.notifications.scheduled;
    await resumeApp();
    expect(scheduleNotification.mock.calls.flat()).toEqual(expectedReminders);
  });

  test("a later weigh-in schedules no reminder again", async () => {
    await resumeApp();
    scheduleNotification.mockClear();
    getState(createWeighInStore).saveItems([WEIGH_IN]);
    await flushPromises();
    expect(scheduleNotification).not.toHaveBeenCalled();
  });
});

test("a reminder that a backup enables is scheduled on a phone that had no permission yet", async () => {
  ({ services, stores } = createTestAccount({ time: "2027-01-07T06:00" }));
  stopTask = startReminderScheduling(stores, services);

  setReminder("morning", "07:00");
  await flushPromises();

  expect(listScheduledTimes()[0]).toBe("01-07 07:00");
});
