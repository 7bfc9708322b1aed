import { act, fireEvent, screen } from "@testing-library/react-native";

import { answerGoalSteps, answerProfileSteps } from "../../../../test/answerOnboarding";
import { createTestAccount, openStores } from "../../../../test/createTestAccount";
import { createTestServices } from "../../../../test/createTestServices";
import { createGroupDocuments, createPartnerAccount } from "../../../../test/partnerFixtures";
import { advanceTimers, pressControl, renderApp } from "../../../../test/renderApp";
import {
  createSyncServices,
  createWeightHistory,
  disconnectAfterReplies,
  getCloudWeights,
  getLocalWeights,
  listCloudRecords,
  runFirstSync,
  startSyncPhone,
  writeCloudRecord,
} from "../../../../test/syncFixtures";
import { saveWeight } from "../../../../test/weighInActions";

const WEIGHTS = createWeightHistory(497);

async function createSyncedAccount() {
  jest.useRealTimers();
  const { services } = createTestAccount({ profile: { heightCm: 180 }, weights: WEIGHTS });
  await runFirstSync(services);
  return { services, server: services.syncDatabase.server };
}

async function createNewPhone() {
  const { server } = await createSyncedAccount();
  return { services: createSyncServices(server), server };
}

async function toggleSync(isOn) {
  fireEvent(screen.getByLabelText("Sync this phone"), "valueChange", isOn);
  await advanceTimers(100);
}

async function restoreConnection({ network }) {
  act(() => network.setOnline(true));
  await advanceTimers(100);
}

function queryToday() {
  return screen.queryByRole("button", { name: "Settings" });
}

describe("the cloud sync screen", () => {
  test("is off by default and explains what happens to photos", async () => {
    await renderApp(createTestAccount().services, "/settings");
    await pressControl("Cloud sync, Off");
    expect(screen.getByText("Only on this phone")).toBeOnTheScreen();
    expect(screen.getByText(/never uploads your progress photos.*own backup may include them/)).toBeOnTheScreen();
  });

  test("turning sync on uploads the log and shows the time", async () => {
    const { services } = createTestAccount({ weights: WEIGHTS });
    await renderApp(services, "/cloud-sync");
    await toggleSync(true);
    expect(getCloudWeights(services.syncDatabase.server)).toEqual(WEIGHTS);
    expect(screen.getByText("Up to date")).toBeOnTheScreen();
    expect(screen.getByText(/^Today, 12:30/)).toBeOnTheScreen();
  });

  test("turning sync off can keep the cloud copy", async () => {
    const { services, server } = await createSyncedAccount();
    await renderApp(services, "/cloud-sync");
    await toggleSync(false);
    await pressControl("Turn off and keep copy");
    expect(screen.getByText("Sync is off")).toBeOnTheScreen();
    expect(getCloudWeights(server)).toEqual(WEIGHTS);
  });

  test("a declined confirmation deletes nothing", async () => {
    const { services, server } = await createSyncedAccount();
    services.dialogs.answer = false;
    await renderApp(services, "/cloud-sync");
    await toggleSync(false);
    await pressControl("Turn off and delete copy");
    expect(getCloudWeights(server)).toEqual(WEIGHTS);
  });

  async function requestDeletionOffline() {
    const { services, server } = await createSyncedAccount();
    services.network.setOnline(false);
    await renderApp(services, "/cloud-sync");
    await toggleSync(false);
    await pressControl("Turn off and delete copy");
    return { services, server };
  }

  test("a deletion requested offline shows as unfinished", async () => {
    await requestDeletionOffline();
    expect(screen.getByText("Deletion isn’t finished")).toBeOnTheScreen();
  });

  test("a deletion requested offline finishes when the connection returns", async () => {
    const { services, server } = await requestDeletionOffline();
    await restoreConnection(services);
    expect(listCloudRecords(server)).toEqual([]);
    expect(screen.getByText("Cloud copy deleted.")).toBeOnTheScreen();
  });

  test("explains that another phone deleted the cloud copy", async () => {
    const { services, server } = await createSyncedAccount();
    const otherPhone = startSyncPhone(createSyncServices(server));
    await otherPhone.setMode("on");
    await otherPhone.setMode("deleting");
    await renderApp(services, "/cloud-sync");
    expect(screen.getByText(/^It was deleted from another phone/)).toBeOnTheScreen();
  });

  test("asks for an update when a record was skipped", async () => {
    const { services, server } = await createSyncedAccount();
    writeCloudRecord(server, { id: "workouts:all:1", kind: "workouts", payload: "{}" });
    await renderApp(services, "/cloud-sync");
    expect(screen.getByText(/Update the app to see them/)).toBeOnTheScreen();
  });

  test("a refused write shows a toast", async () => {
    const { services, server } = await createSyncedAccount();
    server.isRefusingWrites = true;
    await renderApp(services, "/weigh-in");
    await saveWeight("69.5");
    expect(screen.getByText(/^Cloud sync didn’t finish/)).toBeOnTheScreen();
  });

  async function openSettingsWithPendingPartnerUpdate() {
    const { services } = createPartnerAccount(createGroupDocuments());
    await renderApp(services, "/weigh-in");
    act(() => services.network.setOnline(false));
    await saveWeight("69.5");
    await pressControl("Settings");
    return services;
  }

  test("counts an unsent partner update as pending", async () => {
    await openSettingsWithPendingPartnerUpdate();
    expect(screen.getByText("1 change pending")).toBeOnTheScreen();
  });

  test("lists an unsent partner update on the sync screen", async () => {
    await openSettingsWithPendingPartnerUpdate();
    await pressControl("Cloud sync, Off");
    expect(screen.getByText("Pending partner updates")).toBeOnTheScreen();
  });

  test("stops listing a partner update once it is sent", async () => {
    const services = await openSettingsWithPendingPartnerUpdate();
    await pressControl("Cloud sync, Off");
    await restoreConnection(services);
    expect(screen.queryByText("Pending partner updates")).toBeNull();
  });
});

describe("the restore gate", () => {
  test("leads a new user to onboarding and writes nothing to the cloud", async () => {
    const services = createTestServices();
    await renderApp(services);
    expect(await screen.findByRole("button", { name: "I understand" })).toBeOnTheScreen();
    expect(listCloudRecords(services.syncDatabase.server)).toEqual([]);
  });

  test("leads a returning user to Today with their data", async () => {
    const { services } = await createNewPhone();
    await renderApp(services);
    expect(
      await screen.findByText("Your log is back, and sync is on. Photos and reminders don’t sync."),
    ).toBeOnTheScreen();
    expect(queryToday()).toBeOnTheScreen();
    expect(getLocalWeights(openStores(services))).toEqual(WEIGHTS);
  });

  test("says so when a record could not be restored", async () => {
    const { services, server } = await createNewPhone();
    writeCloudRecord(server, { id: "profile:current:current", kind: "profile", payload: "{}" });
    await renderApp(services);
    expect(await screen.findByText(/^Only part of your log could be restored/)).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: "I understand" })).toBeOnTheScreen();
  });

  test("shows progress instead of Today until the last record arrives", async () => {
    const { services } = await createNewPhone();
    services.syncDatabase.onReply = (methodName, _, cursor) =>
      methodName === "listRecords" && cursor !== null && new Promise(() => undefined);
    await renderApp(services);
    expect(await screen.findByText("200 of 500 entries")).toBeOnTheScreen();
    expect(queryToday()).toBeNull();
  });

  async function restartDuringRestore() {
    const { services } = await createNewPhone();
    disconnectAfterReplies(services, "listRecords", 1);
    (await renderApp(services)).unmount();
    await renderApp(services);
    return services;
  }

  test("still holds back a half-restored log after a restart", async () => {
    await restartDuringRestore();
    expect(await screen.findByText("Restore paused")).toBeOnTheScreen();
  });

  test("a restore paused by a restart finishes when the connection returns", async () => {
    const services = await restartDuringRestore();
    await screen.findByText("Restore paused");
    await restoreConnection(services);
    expect(queryToday()).toBeOnTheScreen();
  });

  async function interruptRestore() {
    const { services } = await createNewPhone();
    disconnectAfterReplies(services, "listRecords", 1);
    await renderApp(services);
    await screen.findByRole("button", { name: "Continue for now" });
    return services;
  }

  test("an interrupted restore warns of missing data", async () => {
    await interruptRestore();
    expect(await screen.findByText(/^Some weigh-ins and meals will be missing/)).toBeOnTheScreen();
  });

  test("an interrupted restore lets the user open the app", async () => {
    await interruptRestore();
    await pressControl("Continue for now");
    expect(queryToday()).toBeOnTheScreen();
  });

  test("an interrupted restore can finish after the user opens the app", async () => {
    const services = await interruptRestore();
    await pressControl("Continue for now");
    await restoreConnection(services);
    expect(getLocalWeights(openStores(services))).toEqual(WEIGHTS);
  });

  test("a failed check can be retried", async () => {
    const { services } = await createNewPhone();
    services.syncDatabase.onReply = jest.fn().mockRejectedValueOnce(new Error("internal"));
    await renderApp(services);
    await pressControl("Try again");
    expect(queryToday()).toBeOnTheScreen();
  });

  test("checks again when the connection returns", async () => {
    const { services } = await createNewPhone();
    services.network.setOnline(false);
    await renderApp(services);
    await screen.findByText("Can’t check for your log");
    await restoreConnection(services);
    expect(queryToday()).toBeOnTheScreen();
  });

  test("setting up as new offline and then turning sync on replaces no cloud record", async () => {
    const { services, server } = await createNewPhone();
    const itemRecords = listCloudRecords(server).filter(({ kind }) => kind !== "head");
    services.network.setOnline(false);
    await renderApp(services);
    await pressControl("Set up as new");
    await answerProfileSteps();
    await restoreConnection(services);
    await answerGoalSteps();
    await pressControl("Start tracking");
    await pressControl("Settings");
    await pressControl("Cloud sync, Off");
    await toggleSync(true);

    expect(listCloudRecords(server)).toEqual(expect.arrayContaining(itemRecords));
    expect(getLocalWeights(openStores(services))).toEqual(WEIGHTS);
  });

  test("restores an unreadable profile on a phone that syncs", async () => {
    const { services } = await createSyncedAccount();
    services.storageProvider.openStorage("account-user-1").set("profile/current", "{");
    await renderApp(services);
    await advanceTimers(100);
    expect(queryToday()).toBeOnTheScreen();
  });
});
