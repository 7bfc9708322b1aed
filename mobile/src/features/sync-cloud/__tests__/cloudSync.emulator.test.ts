import { deleteAccountContract } from "@steadyplate/contracts/accountDeletion";
import { disableNetwork, enableNetwork } from "firebase/firestore";

import { createSyncDatabase } from "@/shared/adapters/firebase/createSyncDatabase";
import { ConnectionError } from "@/shared/services";
import { HEAD_RECORD_ID } from "@/shared/services/syncDatabase";

import { connectEmulatorClient } from "../../../../test/connectEmulatorClient";
import { createTestAccount } from "../../../../test/createTestAccount";
import { createTestEntry } from "../../../../test/foodFixtures";
import { createWeightHistory, startSyncPhone } from "../../../../test/syncFixtures";

const DATE = "2027-01-05";
const OTHER_DATE = "2027-01-06";

const phones = [];
afterEach(() => phones.splice(0).forEach(phone => phone.stopApp()));

async function connectPhone({ account, ...clientOptions } = {}) {
  const { firestore, userId, ...client } = await connectEmulatorClient(clientOptions);
  const services = { ...client.services, syncDatabase: createSyncDatabase(firestore) };
  if (account) createTestAccount({ services, ...account });
  const cloud = services.syncDatabase.openRecords(userId);
  phones.push(Object.assign(startSyncPhone(services), { firestore, userId, cloud }));
  return phones.at(-1);
}

async function connectSyncedPhones(account = {}) {
  const first = await connectPhone({ account });
  const second = await connectPhone({ userId: first.userId, time: "2020-01-01T12:00" });
  await first.setMode("on");
  await second.setMode("on");
  return { first, second };
}

describe("the Firestore adapter", () => {
  test("rejects reads offline instead of reporting an empty cloud", async () => {
    const { cloud, firestore } = await connectPhone();
    await disableNetwork(firestore);
    await expect(cloud.getHead()).rejects.toThrow(ConnectionError);
    await expect(cloud.listRecords(null, 1)).rejects.toThrow(ConnectionError);
  });

  test("rejects with the server's error for another user's records", async () => {
    const { services } = await connectPhone();
    await expect(services.syncDatabase.openRecords("other-user").getHead()).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test("accepts one of two parallel commits that expect the same head", async () => {
    const { first, second } = await connectSyncedPhones();
    const expectedHeadPayload = (await first.cloud.getHead()).payload;
    const results = await Promise.all(
      [first, second].map(({ cloud }, index) =>
        cloud.commitRecords({
          expectedHeadPayload,
          writes: [{ id: HEAD_RECORD_ID, kind: "head", payload: `${index}` }],
        }),
      ),
    );
    expect(results.sort()).toEqual([false, true]);
  });
});

describe("two real clients", () => {
  test("acceptance 12: an offline weigh-in reaches the other phone once the connection returns", async () => {
    const { first, second } = await connectSyncedPhones();
    await disableNetwork(first.firestore);
    await first.setOnline(false);
    await first.saveWeight(DATE, 69.5);
    await second.syncNow();
    expect([first.getWeights(), second.getWeights()]).toEqual([{ [DATE]: 69.5 }, {}]);

    await enableNetwork(first.firestore);
    await first.setOnline(true);
    await second.syncNow();
    expect(second.getWeights()).toEqual({ [DATE]: 69.5 });
  });

  test("converge after simultaneous edits and a deletion", async () => {
    const { first, second } = await connectSyncedPhones({ weights: { [DATE]: 70, [OTHER_DATE]: 71 } });
    await Promise.all([first.saveWeight(DATE, 80), second.saveWeight(DATE, 90), second.deleteWeight(OTHER_DATE)]);
    for (const phone of [first, second, first]) await phone.syncNow();
    expect(second.listItems()).toEqual(first.listItems());
    expect([{ [DATE]: 80 }, { [DATE]: 90 }]).toContainEqual(first.getWeights());
  });

  test("a first sync of 1,000 items writes each once and reads each once", async () => {
    const first = await connectPhone({ account: { weights: createWeightHistory(997) } });
    const second = await connectPhone({ userId: first.userId });
    expect(await first.measureUsage(() => first.setMode("on"))).toEqual({ readCount: 20, writeCount: 1006 });
    expect(await second.measureUsage(() => second.setMode("on"))).toEqual({ readCount: 1004, writeCount: 0 });
    expect(second.listItems()).toEqual(first.listItems());
  });

  test("a page that ends inside a commit skips no record", async () => {
    const { first, second } = await connectSyncedPhones();
    await first.saveWeight(DATE, 70);
    await first.saveEntries(Array.from({ length: 250 }, () => createTestEntry()));
    await second.syncNow();
    expect(second.listItems()).toEqual(first.listItems());
  });

  test("a day of 6 launches, a weigh-in and 4 meals of 3 foods costs 21 reads and 18 writes", async () => {
    const { first } = await connectSyncedPhones({ weights: createWeightHistory(30) });
    const usage = await first.measureUsage(async () => {
      for (let launchIndex = 0; launchIndex < 6; launchIndex++) {
        first.restartApp();
        await first.waitUntilIdle();
        if (launchIndex === 0) await first.saveWeight(DATE, 69);
        else if (launchIndex <= 4) await first.saveEntries(Array.from({ length: 3 }, () => createTestEntry()));
      }
    });
    expect(usage).toEqual({ readCount: 21, writeCount: 18 });
  });

  test("deleting the cloud copy leaves no record and turns the other phone's sync off", async () => {
    const { first, second } = await connectSyncedPhones({ weights: createWeightHistory(250) });
    await first.setMode("deleting");
    await second.saveWeight(DATE, 68);
    expect([await first.cloud.countRecords(null), second.getMode()]).toEqual([0, "off"]);
  });

  test("a second phone cannot create a cloud copy after the account is deleted", async () => {
    const { first, second } = await connectSyncedPhones();
    await first.services.cloudFunctions.callFunction(deleteAccountContract, {}, { timeoutMs: 120_000 });
    const commit = { expectedHeadPayload: null, writes: [{ id: HEAD_RECORD_ID, kind: "head", payload: "{}" }] };
    await expect(second.cloud.commitRecords(commit)).rejects.toHaveProperty("code", "permission-denied");
  });
});
