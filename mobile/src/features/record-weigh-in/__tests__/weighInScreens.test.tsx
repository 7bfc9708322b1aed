import { getStoreAccountTokenContract, verifyPurchaseContract } from "@steadyplate/contracts/subscription";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { createProgressPhotoStore } from "@/entities/progress-photo";
import { toCalendarDate } from "@/shared/lib/calendarDate";

import { ACTIVE_SUBSCRIPTION, createTestAccount } from "../../../../test/createTestAccount";
import { advanceTimers, pressControl, renderApp, restartApp } from "../../../../test/renderApp";
import { setTimeZone } from "../../../../test/setTimeZone";
import { readWeights, saveWeight, typeWeight } from "../../../../test/weighInActions";

async function openRoute(url, { photoDate, ...account } = {}) {
  const { services, stores } = createTestAccount(account);
  if (photoDate) {
    const photo = { id: "photo", pose: "front", localPath: "a.jpg", offsetX: 0, offsetY: 0, scale: 1, rotationDeg: 0 };
    stores
      .getStore(createProgressPhotoStore)
      .getState()
      .saveItems([{ ...photo, date: photoDate }]);
  }
  return { services, app: await renderApp(services, url) };
}

async function openPad(account) {
  const result = await openRoute("/", account);
  await pressControl("Weigh in");
  return result;
}

async function purchaseSubscription({ cloudFunctions }) {
  cloudFunctions.setHandler(getStoreAccountTokenContract, () => ({
    accountToken: "3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b",
  }));
  cloudFunctions.setHandler(verifyPurchaseContract, () => ({ subscription: ACTIVE_SUBSCRIPTION }));
  await pressControl("Start my free week");
  await advanceTimers(500);
}

describe("the pad", () => {
  test("starts with the last reading in the user's unit", async () => {
    await openPad({ profile: { unit: "lb" }, weights: { "2027-01-06": 68.039 } });
    expect(screen.getByLabelText("Weight: 150.0 lb")).toBeOnTheScreen();
  });

  test("starts with the onboarding weight when the last reading is older", async () => {
    await openPad({ weights: { "2025-03-10": 95 } });

    expect(screen.getByLabelText("Weight: 70.0 kg")).toBeOnTheScreen();
  });

  test("saves the typed weight and returns to Today", async () => {
    const { services, app } = await openPad();
    await saveWeight("70.2");
    expect(readWeights(services)).toEqual({ "2027-01-07": 70.2 });
    expect(app.getPathname()).toBe("/");
  });

  test("stores a morning in Auckland under the local date", async () => {
    setTimeZone("Pacific/Auckland");
    const { services } = await openPad({ time: "2027-03-10T07:00" });
    await saveWeight("70");
    expect(readWeights(services)).toEqual({ "2027-03-10": 70 });
    expect(screen.getByLabelText("Today: 70.0 kg")).toBeOnTheScreen();
  });

  test("saves to the new day after a night in the background", async () => {
    const { services } = await openPad({ time: "2027-01-07T23:50" });
    act(() => services.appLifecycle.setState("background"));
    services.clock.setTime("2027-01-08T07:00");
    act(() => services.appLifecycle.setState("active"));
    await saveWeight("70");
    expect(readWeights(services)).toEqual({ "2027-01-08": 70 });
  });

  test("saves a weight typed before midnight to that day", async () => {
    const { services } = await openPad({ isSubscriber: false, time: "2027-01-10T23:59" });
    await typeWeight("70");
    services.clock.setTime("2027-01-11T00:00");
    await advanceTimers(60_000);
    await pressControl("Save");
    expect(readWeights(services)).toEqual({ "2027-01-10": 70 });
  });

  test.each([
    ["2027-01-07T23:55", "Weight: 71 kg"],
    ["2027-01-08T07:00", "Weight: 70.0 kg"],
  ])("after typing 71 and a restart at %s, shows %p", async (restartTime, expectedLabel) => {
    const { services, app } = await openPad({ time: "2027-01-07T23:50" });
    await typeWeight("71");
    services.clock.setTime(restartTime);
    await restartApp(app, services, "/weigh-in");
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test("reports a restored weight without a toast", async () => {
    const { services, app } = await openPad();
    await typeWeight("71");
    await restartApp(app, services, "/weigh-in");
    expect(screen.getByText(/^Restored what you entered/)).toBeOnTheScreen();
    expect(screen.queryByTestId("toast")).toBeNull();
  });

  test("moves a reading whole when storage fails at its old partition", async () => {
    const { services } = await openRoute("/weigh-in?date=2027-01-01", { weights: { "2027-01-01": 70 } });
    jest.spyOn(services.storageProvider.openStorage("account-user-1"), "remove").mockImplementation(() => {
      throw new Error("No space left on device");
    });
    await saveWeight("70", "2026-12-31");
    expect(readWeights(services)).toEqual({ "2026-12-31": 70 });
  });

  test("offers no future date", async () => {
    await openPad();
    await pressControl(/^Date: /);
    expect(toCalendarDate(screen.getByTestId("date-time-picker").props.maximumDate)).toBe("2027-01-07");
  });

  test("refuses a weight outside the range and names the limits", async () => {
    const { services } = await openPad({ profile: { unit: "lb" } });
    await saveWeight("900");
    expect(screen.getByRole("alert")).toHaveTextContent("Enter a weight from 44.1 to 881.8 lb.");
    expect(readWeights(services)).toEqual({});
  });

  test("announces a refused weight to VoiceOver", async () => {
    await openPad();
    await saveWeight("7");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Enter a weight from 20.0 to 400.0 kg.",
    );
  });

  test.each([
    [true, 71],
    [false, 70],
  ])("answering %p to the replace question leaves %p kg", async (answer, expectedKg) => {
    const { services } = await openPad({ weights: { "2027-01-07": 70 } });
    services.dialogs.answer = answer;
    await saveWeight("71");
    expect(services.dialogs.confirmations).toMatchObject([{ message: "71.0 kg will replace 70.0 kg." }]);
    expect(readWeights(services)).toEqual({ "2027-01-07": expectedKg });
  });

  test("does not save a large jump that the user declines", async () => {
    const { services } = await openPad({ time: "2027-01-02T07:00", weights: { "2026-12-30": 70 } });
    services.dialogs.answer = false;
    await saveWeight("79");
    expect(services.dialogs.confirmations).toMatchObject([{ title: "Is 79.0 kg right?" }]);
    expect(readWeights(services)).toEqual({ "2026-12-30": 70 });
  });

  test.each([
    ["37", undefined, "That’s 36.5 kg from your 73.5 kg on 30 December."],
    ["73", "1927-01-07", "7 January 1927 is more than three months ago."],
  ])("asks before saving %p on the date %p", async (text, date, message) => {
    const { services } = await openPad({ weights: { "2026-12-30": 73.5 } });
    services.dialogs.answer = false;
    await saveWeight(text, date);
    expect(services.dialogs.confirmations).toMatchObject([{ message }]);
    expect(readWeights(services)).toEqual({ "2026-12-30": 73.5 });
  });

  test("asks once when Save is pressed twice", async () => {
    const { services } = await openPad({ weights: { "2027-01-07": 70 } });
    await typeWeight("71");
    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    await advanceTimers();
    expect(services.dialogs.confirmations).toHaveLength(1);
  });

  test("keeps the typed weight when the user declines to discard it", async () => {
    const { services } = await openPad();
    services.dialogs.answer = false;
    await typeWeight("71");
    await pressControl("Close");
    expect(screen.getByLabelText("Weight: 71 kg")).toBeOnTheScreen();
  });

  test("keeps the typed weight when storage fails", async () => {
    const { services } = await openPad();
    jest.spyOn(services.storageProvider.openStorage("account-user-1"), "set").mockImplementation(() => {
      throw new Error("No space left on device");
    });
    await saveWeight("71");
    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Weight: 71 kg")).toBeOnTheScreen();
  });

  test("offers the photos of the saved date", async () => {
    const { app } = await openPad();
    await saveWeight("70", "2027-01-06");
    await pressControl("Add photos");
    expect(app.getPathnameWithParams()).toBe("/check-in?date=2027-01-06");
  });

  test("offers no photos when the date has one", async () => {
    await openPad({ photoDate: "2027-01-07" });
    await saveWeight("70");
    expect(screen.getByText("Saved 70.0 kg")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add photos" })).toBeNull();
  });
});

describe("the free tier", () => {
  const usedWeek = { isSubscriber: false, weights: { "2027-01-04": 70 } };

  test("the week's first weigh-in returns to Today", async () => {
    const { app } = await openPad({ isSubscriber: false, weights: { "2027-01-03": 70 } });
    await saveWeight("70");
    expect(app.getPathname()).toBe("/");
  });

  test("an ISO week spans the new year", async () => {
    const { app } = await openPad({ isSubscriber: false, time: "2027-01-02T08:00", weights: { "2026-12-29": 70 } });
    expect(app.getPathname()).toBe("/paywall");
  });

  test.each(["/weigh-in", "/weigh-in?date=2027-01-07", "/weigh-in?date=invalid"])("%s opens the paywall", async url => {
    const { app } = await openRoute(url, usedWeek);
    expect(app.getPathname()).toBe("/paywall");
  });

  test("on a Monday, the paywall gives the date of the next free check-in", async () => {
    await openPad({ ...usedWeek, time: "2027-01-04T09:00" });
    expect(screen.getByText("Your next check-in is free on Monday 11 January.")).toBeOnTheScreen();
  });

  test("the paywall leads to a correction of this week's reading", async () => {
    const { services, app } = await openPad(usedWeek);
    await pressControl("Correct this week’s weigh-in");
    await saveWeight("71");
    expect(readWeights(services)).toEqual({ "2027-01-04": 71 });
    expect(app.getPathname()).toBe("/");
  });

  test("the pad stays locked after the paywall closes", async () => {
    await openRoute("/weigh-in", usedWeek);
    await pressControl("Close");
    expect(screen.getByRole("heading", { name: "This week’s check-in is done" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
  });

  test("a second date in a past week opens the paywall", async () => {
    const { services, app } = await openPad({ isSubscriber: false, weights: { "2026-12-29": 70 } });
    await saveWeight("70", "2026-12-30");
    expect(app.getPathname()).toBe("/paywall");
    expect(readWeights(services)).toEqual({ "2026-12-29": 70 });
  });

  test.each([
    ["2027-01-05", "/"],
    ["2027-01-07", "/paywall"],
  ])("with a photo on 2027-01-05, a weight for %s leads to %s", async (date, expectedPath) => {
    const { app } = await openPad({ isSubscriber: false, photoDate: "2027-01-05" });
    await saveWeight("70", date);
    expect(app.getPathname()).toBe(expectedPath);
  });

  test("the pad names the date of the photo that has used the week's check-in", async () => {
    await openPad({ isSubscriber: false, photoDate: "2027-01-05" });
    expect(screen.getByText("That week’s free check-in is Tuesday 5 January.")).toBeOnTheScreen();
  });

  test("a purchase unlocks the pad of a deep link", async () => {
    const { services, app } = await openRoute("/weigh-in", usedWeek);
    await purchaseSubscription(services);
    await saveWeight("71");
    expect(readWeights(services)).toEqual({ "2027-01-04": 70, "2027-01-07": 71 });
    expect(app.getPathname()).toBe("/");
  });

  test("a purchase completes a locked save", async () => {
    const { services, app } = await openPad({ isSubscriber: false, photoDate: "2027-01-05" });
    await saveWeight("71");
    await purchaseSubscription(services);
    expect(readWeights(services)).toEqual({ "2027-01-07": 71 });
    expect(app.getPathname()).toBe("/");
  });

  test("editing a stored reading is free", async () => {
    const { services } = await openRoute("/weigh-in?date=2027-01-04", usedWeek);
    await saveWeight("71");
    expect(readWeights(services)).toEqual({ "2027-01-04": 71 });
  });
});
