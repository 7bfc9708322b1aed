import { act, fireEvent, screen } from "@testing-library/react-native";

import { addDays } from "@/shared/lib/calendarDate";
import { convertFromKg } from "@/shared/lib/units";

import { createTestAccount } from "./createTestAccount";
import { advanceTimers, openTab, pressControl, renderApp, typeText } from "./renderApp";
import { setTimeZone } from "./setTimeZone";
import { createSyncServices } from "./syncFixtures";
import { readWeights, saveWeight } from "./weighInActions";

const FIRST_DATE = "2027-01-04";

async function startAccount(unit) {
  setTimeZone("Europe/Berlin");
  const { services } = createTestAccount({ time: `${FIRST_DATE}T06:00`, isSubscriber: false, profile: { unit } });
  const app = await renderApp(services);
  await pressControl("Settings");
  await pressControl("Cloud sync, Off");
  fireEvent(screen.getByLabelText("Sync this phone"), "valueChange", true);
  await pressControl("Back");
  await pressControl("Back");
  return { app, services };
}

async function resumeApp({ appLifecycle, clock }, dayIndex, time = "07:00") {
  act(() => appLifecycle.setState("background"));
  clock.setTime(`${addDays(FIRST_DATE, dayIndex)}T${time}`);
  act(() => appLifecycle.setState("active"));
  await advanceTimers(1000);
}

async function restoreOnSecondPhone({ clock, syncDatabase }) {
  await advanceTimers(1000);
  screen.unmount();
  const services = { ...createSyncServices(syncDatabase.server), clock };
  await renderApp(services);
  await advanceTimers(1000);
  return services;
}

describe.each(["kg", "lb"])("two weeks in %s", unit => {
  const formatInput = weightKg => convertFromKg(weightKg, unit).toFixed(1);

  async function recordWeighIn(weightKg) {
    await pressControl("Weigh in");
    await saveWeight(formatInput(weightKg));
  }

  async function changeGoal(goalWeightKg) {
    await pressControl("Settings");
    await pressControl("Goal");
    await typeText("Goal weight", formatInput(goalWeightKg));
    await pressControl("Save");
    await pressControl("Back");
  }

  async function logHalfOfForgottenDinner() {
    await openTab("Food");
    await pressControl(/^Monday 4 January/);
    await pressControl("Add to dinner");
    await typeText("Food to search for", "300g white rice");
    await pressControl(/^Add White rice, Long-grain, cooked, 300 g/);
    await pressControl("Done");
    await pressControl(/^White rice, Long-grain, cooked, 300 g/);
    await pressControl("Halve the amount");
    await pressControl("Save");
    await openTab("Today");
  }

  test("a subscriber's corrections, offline days and travel all reach a second phone after the trial ends", async () => {
    const { services } = await startAccount(unit);
    const trial = { status: "trial", plan: "year", expiresAt: Date.parse("2027-01-17T00:00Z") };
    act(() => services.subscriptionSource.emitSubscription(trial));
    const eventsByDayIndex = {
      1: logHalfOfForgottenDinner,
      2: () => recordWeighIn(96.6),
      3: () => act(() => services.network.setOnline(false)),
      4: () => changeGoal(68.5),
      6: () => act(() => services.network.setOnline(true)),
      8: () => setTimeZone("America/New_York"),
    };

    for (let dayIndex = 0; dayIndex < 13; dayIndex++) {
      await resumeApp(services, dayIndex);
      await eventsByDayIndex[dayIndex]?.();
      await recordWeighIn(70 - dayIndex * 0.2);
    }
    await pressControl(/maintain/i);
    await resumeApp(services, 13);
    const secondServices = await restoreOnSecondPhone(services);

    expect(readWeights(secondServices)).toEqual(readWeights(services));
    expect(screen.getByText("2 weeks")).toBeOnTheScreen();
    expect(screen.getByText(formatInput(68.1))).toBeOnTheScreen();
    expect(screen.getByText("Your range")).toBeOnTheScreen();
    screen.unmount();
    secondServices.clock.setTime("2027-01-04T22:00");
    await renderApp(secondServices, "/food");
    expect(screen.getByText("Dinner · 195 kcal")).toBeOnTheScreen();
    expect([...services.crashReporter.calls, ...secondServices.crashReporter.calls]).toEqual([]);
  });

  test("a free user who tries every morning weighs in on each Monday and can leave the paywall on other days", async () => {
    const { app, services } = await startAccount(unit);

    for (let dayIndex = 0; dayIndex < 15; dayIndex++) {
      await resumeApp(services, dayIndex);
      await pressControl("Weigh in");
      if (app.getPathname() === "/paywall") await pressControl("Close");
      else await saveWeight(formatInput(70 - dayIndex * 0.1));
    }
    const secondServices = await restoreOnSecondPhone(services);

    expect(Object.keys(readWeights(secondServices))).toEqual(["2027-01-04", "2027-01-11", "2027-01-18"]);
    expect(screen.getByText(/Average of last 3/)).toBeOnTheScreen();
  });
});
