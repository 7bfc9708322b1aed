import { act, screen } from "@testing-library/react-native";

import { readGoalHistory } from "@/entities/targets";

import { createTestAccount, openStores } from "../../../../test/createTestAccount";
import { createFakeSyncServer } from "../../../../test/fakes/createFakeSyncDatabase";
import { pressControl, renderApp } from "../../../../test/renderApp";
import {
  createSyncServices,
  createWeightHistory,
  disconnectAfterReplies,
  getLocalWeights,
  listCloudRecords,
  runFirstSync,
} from "../../../../test/syncFixtures";
import { saveWeight } from "../../../../test/weighInActions";
import { createLinearWeights, getPastDate, indexWeightsByDate } from "../../../../test/weightFixtures";

const OFFER_TITLE = "Your log is only on this phone";

beforeEach(() => jest.useRealTimers());

function createPhones(oldAccount = {}) {
  const server = createFakeSyncServer();
  const oldServices = createTestAccount({ services: createSyncServices(server), ...oldAccount }).services;
  return { server, oldServices, newServices: createSyncServices(server, { isReturning: true }) };
}

describe("a returning account without a cloud copy", () => {
  test("is told where its log is", async () => {
    await renderApp(createPhones().newServices);
    expect(await screen.findByText("Your log is on your old phone")).toBeOnTheScreen();
  });

  test("can set up as new", async () => {
    await renderApp(createPhones().newServices);
    await screen.findByText("Your log is on your old phone");
    await pressControl("Set up as new");
    expect(screen.getByRole("button", { name: "I understand" })).toBeOnTheScreen();
  });

  test("can restore a backup", async () => {
    const app = await renderApp(createPhones().newServices);
    await pressControl("Restore a backup");
    expect(app.getPathname()).toBe("/restore-backup");
  });

  test("is told when another check finds nothing", async () => {
    await renderApp(createPhones().newServices);
    await pressControl("Check again");
    expect(await screen.findByText(/^There’s still no cloud copy/)).toBeOnTheScreen();
  });

  test("gets its log by checking again after the old phone has synced", async () => {
    const { oldServices, newServices } = createPhones({ weights: { "2027-01-05": 70 } });
    await renderApp(newServices);
    await screen.findByText("Your log is on your old phone");
    await runFirstSync(oldServices);
    await pressControl("Check again");
    expect(
      await screen.findByText("Your log is back, and sync is on. Photos and reminders don’t sync."),
    ).toBeOnTheScreen();
  });
});

test("after a restore, a closed milestone note and a dismissed review stay closed", async () => {
  const buttonNames = ["Close milestone note", "Dismiss this week’s review"];
  const { oldServices, newServices } = createPhones({
    plan: { startDate: getPastDate(28), startWeightKg: 74, goalWeightKg: 68 },
    weights: indexWeightsByDate(createLinearWeights(29, 70, -1)),
  });
  await renderApp(oldServices);
  for (const name of buttonNames) await pressControl(name);
  screen.unmount();
  await runFirstSync(oldServices);

  await renderApp(newServices);
  await screen.findByText("On pace");

  expect(buttonNames.filter(name => screen.queryByRole("button", { name }))).toEqual([]);
});

describe("after a restore, the plan restart offer", () => {
  async function restorePlan(startDate) {
    const weights = { "2027-01-04": 72, "2027-01-05": 72, "2027-01-06": 72 };
    const { oldServices, newServices } = createPhones({ weights, plan: { startDate } });
    await runFirstSync(oldServices);
    await renderApp(newServices);
    await screen.findByText("Behind plan");
  }

  test("is not repeated if it was due on the old phone", async () => {
    await restorePlan("2026-12-30");
    expect(screen.queryByText("Fine-tune your plan")).toBeNull();
  });

  test("is shown if it became due after the last weigh-in", async () => {
    await restorePlan("2026-12-31");
    expect(screen.getByText("Fine-tune your plan")).toBeOnTheScreen();
  });
});

async function restoreDuringFirstUpload() {
  const weights = createWeightHistory(300);
  const { oldServices, newServices } = createPhones({ weights });
  disconnectAfterReplies(oldServices, "commitRecords", 1);
  await runFirstSync(oldServices);
  await renderApp(newServices);
  return { weights, oldServices, newServices };
}

test("a restore warns that the old phone's first upload is unfinished", async () => {
  await restoreDuringFirstUpload();
  expect(await screen.findByText("Part of your log is missing")).toBeOnTheScreen();
});

test("a restore completes once the old phone's first upload has finished", async () => {
  const { weights, oldServices, newServices } = await restoreDuringFirstUpload();
  await screen.findByText("Part of your log is missing");

  oldServices.network.setOnline(true);
  await runFirstSync(oldServices);
  await pressControl("Check again");
  expect(
    await screen.findByText("Your log is back, and sync is on. Photos and reminders don’t sync."),
  ).toBeOnTheScreen();
  expect(getLocalWeights(openStores(newServices))).toEqual(weights);
});

test("two goals are shown from Today until the user keeps one", async () => {
  const { oldServices, newServices } = createPhones();
  createTestAccount({ services: newServices, plan: { startDate: "2027-01-07", goalWeightKg: 60 } });
  await runFirstSync(oldServices);
  await runFirstSync(newServices);
  await renderApp(newServices);

  await pressControl("Choose a goal");
  await pressControl(/^Your cloud copy’s goal/, "radio");
  await pressControl("Keep this goal");

  expect(screen.getByText("Up to date")).toBeOnTheScreen();
  expect(readGoalHistory(openStores(newServices))).toEqual(readGoalHistory(openStores(oldServices)));
});

describe("the offer of sync", () => {
  test("uploads nothing until it is accepted", async () => {
    const { server, oldServices } = createPhones();
    await renderApp(oldServices);
    expect(listCloudRecords(server)).toEqual([]);
  });

  test("syncs once it is accepted", async () => {
    await renderApp(createPhones().oldServices);
    await pressControl("Turn on sync");
    expect(screen.getByText("Up to date")).toBeOnTheScreen();
  });

  test("does not return once dismissed", async () => {
    const { oldServices } = createPhones();
    const app = await renderApp(oldServices);
    await pressControl("Keep sync off");
    app.unmount();
    await renderApp(oldServices);
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test.each([
    ["2027-01-07", 0],
    ["2027-01-06", 1],
    ["2026-12-31", 1],
    ["2026-12-30", 0],
  ])("after onboarding on %s appears %i times on 7 January", async (startDate, expectedCount) => {
    await renderApp(createPhones({ plan: { startDate } }).oldServices);
    expect(screen.queryAllByText(OFFER_TITLE)).toHaveLength(expectedCount);
  });
});

test("Today says so when sync has stopped because its state is unreadable", async () => {
  const { oldServices } = createPhones();
  oldServices.storageProvider.openStorage("account-user-1").set("cloudSync/state", "{");
  await renderApp(oldServices);
  expect(screen.getByText("Sync has stopped")).toBeOnTheScreen();
});

test("signing out warns about changes that are not in the cloud copy", async () => {
  const { oldServices } = createPhones();
  await runFirstSync(oldServices);
  await renderApp(oldServices, "/weigh-in");
  act(() => oldServices.network.setOnline(false));
  await saveWeight("69.5");
  await pressControl("Settings");
  await pressControl(/^Sign out/);
  expect(oldServices.dialogs.confirmations.at(-1).message).toMatch(/^Some changes aren’t in your cloud copy yet/);
});
