import { createSubscriptionStore } from "@/entities/subscription";
import { createWeighInStore, selectAllWeighIns } from "@/entities/weight";
import { addDays } from "@/shared/lib/calendarDate";
import { ConnectionError } from "@/shared/services";

import { ACTIVE_SUBSCRIPTION, createTestAccount } from "../../../../test/createTestAccount";
import { createGroupDocuments, readStoredText, writeGroup } from "../../../../test/partnerFixtures";
import { createClient, delayNextWrite, refuseWrites, runPendingTasks, startClient } from "./queueFixtures";

const TODAY_PATH = "groups/pair/sharedDays/sam_2027-01-07";
const YESTERDAY_PATH = "groups/pair/sharedDays/sam_2027-01-06";
const MEMBERSHIP_PATH = "groups/pair/memberships/sam";

let documents;
beforeEach(() => (documents = createGroupDocuments()));

describe("publishing", () => {
  test("a weigh-in writes one shared day, which holds no weight", async () => {
    const client = await createClient(documents);
    await client.saveWeights({ "2027-01-07": 70.2 });
    expect(client.database.writes).toEqual([
      {
        path: TODAY_PATH,
        data: { userId: "sam", date: "2027-01-07", checkedIn: true, scorePoints: 5, hasPace: false },
      },
    ]);
  });

  test("a launch on the next day writes nothing", async () => {
    const client = await createClient(documents, { weights: { "2027-01-07": 70 } });
    client.stopTasks();
    client.services.clock.setTime("2027-01-08T07:00");
    expect((await startClient(client.services)).listWrittenPaths()).toEqual([]);
  });

  test("deleting a weigh-in deletes its shared day", async () => {
    const client = await createClient(documents, { weights: { "2027-01-07": 70 } });
    const weighInState = client.stores.getStore(createWeighInStore).getState();
    weighInState.deleteItems(selectAllWeighIns(weighInState));
    await runPendingTasks();
    expect(client.database.writes).toEqual([{ path: TODAY_PATH, data: null }]);
  });

  test("a weigh-in for an earlier day updates the score of the later days", async () => {
    const client = await createClient(documents, { weights: { "2027-01-07": 70 } });
    await client.saveWeights({ "2027-01-06": 70 });
    expect(documents.getDocument(TODAY_PATH).scorePoints).toBe(10);
  });

  test("importing ten years queues only the days of this week", async () => {
    const client = await createClient(documents);
    await client.setOnline(false);
    await client.saveWeights(
      Object.fromEntries(Array.from({ length: 3650 }, (_, index) => [addDays("2027-01-07", -index), 70])),
    );
    expect(client.countPendingWrites()).toBe(4);
  });

  test("joining a group publishes this week's check-ins to it", async () => {
    await createClient(documents, { weights: { "2027-01-03": 70, "2027-01-05": 70 } });
    writeGroup(documents, { id: "club", members: { jonas: {}, sam: {} } });
    await runPendingTasks();
    expect(documents.listDocuments("groups/club/sharedDays").map(day => day.date)).toEqual(["2027-01-05"]);
  });

  test("a second phone without weigh-ins deletes no shared day", async () => {
    await createClient(documents, { weights: { "2027-01-07": 70 } });
    await createClient(documents);
    expect(documents.getDocument(TODAY_PATH)).not.toBeNull();
  });

  test("a free user's check-in publishes next Monday as the next check-in date", async () => {
    const client = await createClient(documents, { isSubscriber: false });
    await client.saveWeights({ "2027-01-07": 70 });
    expect(documents.getDocument(MEMBERSHIP_PATH).nextCheckInDate).toBe("2027-01-11");
  });

  test("subscribing clears the next check-in date", async () => {
    const client = await createClient(documents, { isSubscriber: false, weights: { "2027-01-05": 70 } });
    client.stores.getStore(createSubscriptionStore).getState().setValue(ACTIVE_SUBSCRIPTION);
    await runPendingTasks();
    expect(documents.getDocument(MEMBERSHIP_PATH).nextCheckInDate).toBeNull();
  });

  test("a new time zone is published on resume", async () => {
    const { services } = await createClient(documents);
    services.appLifecycle.setState("background");
    services.clock.getTimeZone = () => "Asia/Tokyo";
    services.appLifecycle.setState("active");
    await runPendingTasks();
    expect(documents.getDocument(MEMBERSHIP_PATH).timeZone).toBe("Asia/Tokyo");
  });
});

describe("durability", () => {
  test("offline writes survive a restart and are sent in the order they were queued", async () => {
    const client = await createClient(documents);
    await client.setOnline(false);
    await client.saveWeights({ "2027-01-07": 70 });
    await client.saveWeights({ "2027-01-06": 70 });
    client.stopTasks();
    await (await startClient(client.services)).setOnline(true);
    expect(client.listWrittenPaths()).toEqual([TODAY_PATH, YESTERDAY_PATH]);
  });

  test("a weigh-in that was stored but never queued is sent at the next start", async () => {
    const client = await createClient(documents);
    client.stopTasks();
    await client.saveWeights({ "2027-01-07": 70 });
    expect((await startClient(client.services)).listWrittenPaths()).toEqual([TODAY_PATH]);
  });

  test("an item queued last week is still sent", async () => {
    const client = await createClient(documents);
    await client.setOnline(false);
    await client.saveWeights({ "2027-01-07": 70 });
    client.services.clock.setTime("2027-01-11T00:30");
    await client.setOnline(true);
    expect(client.listWrittenPaths()).toEqual([TODAY_PATH]);
  });

  test("a day queued two weeks ago is dropped", async () => {
    const client = await createClient(documents);
    await client.setOnline(false);
    await client.saveWeights({ "2027-01-07": 70 });
    client.services.clock.setTime("2027-01-21T00:30");
    await client.setOnline(true);
    expect(client.listWrittenPaths()).toEqual([]);
  });

  test("a change made while its document's write is in flight is sent afterwards", async () => {
    const client = await createClient(documents);
    const finishWrite = delayNextWrite(client);
    await client.saveWeights({ "2027-01-07": 70 });
    await client.saveWeights({ "2027-01-06": 70 });
    await finishWrite();
    expect(documents.getDocument(TODAY_PATH).scorePoints).toBe(10);
  });

  test("a write that timed out is retried after a delay, without a refusal", async () => {
    const client = await createClient(documents);
    client.database.interceptWrite = jest.fn().mockRejectedValueOnce(new ConnectionError("timeout"));
    await client.saveWeights({ "2027-01-07": 70 });
    await runPendingTasks(5000);
    expect(documents.getDocument(TODAY_PATH)).not.toBeNull();
    expect(client.onRefusal).not.toHaveBeenCalled();
  });

  test("another account on the phone sends none of the queued writes", async () => {
    const client = await createClient(documents);
    await client.setOnline(false);
    await client.saveWeights({ "2027-01-07": 70 });
    client.stopTasks();
    await client.services.auth.signInWithCustomToken("maya");
    await (await startClient(createTestAccount({ services: client.services }).services)).setOnline(true);
    expect(documents.listDocuments("groups/pair/sharedDays")).toEqual([]);
  });

  test("a write that completes after the account's storage was cleared stores nothing", async () => {
    const client = await createClient(documents);
    const finishWrite = delayNextWrite(client);
    await client.saveWeights({ "2027-01-07": 70 });
    client.stopTasks();
    client.stores.clearStorage();
    await finishWrite();
    expect(readStoredText(client.services)).toBe("");
  });
});

describe("a refused item", () => {
  let client;
  beforeEach(async () => {
    client = await createClient(documents);
    refuseWrites(client, /2027-01-06/);
    await client.saveWeights({ "2027-01-06": 70, "2027-01-07": 70 });
  });

  test("stays queued and blocks no other document", () => {
    expect(client.countPendingWrites()).toBe(1);
    expect(documents.getDocument(TODAY_PATH)).not.toBeNull();
  });

  test("is reported once, across retries and restarts", async () => {
    await runPendingTasks(600_000);
    client.stopTasks();
    const restartedClient = await startClient(client.services);
    expect(client.onRefusal).toHaveBeenCalledTimes(1);
    expect(restartedClient.onRefusal).not.toHaveBeenCalled();
  });

  test("is retried with a growing delay", async () => {
    await runPendingTasks(60_000);
    expect(client.listWrittenPaths().filter(path => path === YESTERDAY_PATH)).toHaveLength(4);
  });

  test("is sent once the server accepts it", async () => {
    client.database.interceptWrite = null;
    await runPendingTasks(5000);
    expect(documents.getDocument(YESTERDAY_PATH)).not.toBeNull();
    expect(client.countPendingWrites()).toBe(0);
  });
});

test("items of a group that the user was removed from are dropped without a write or a refusal", async () => {
  const client = await createClient(documents);
  await client.setOnline(false);
  await client.saveWeights({ "2027-01-07": 70 });
  await client.setWeightAccess("maya", true);
  writeGroup(documents, { members: { maya: {} } });
  documents.setDocument(MEMBERSHIP_PATH, null);
  await client.setOnline(true);
  expect(client.countPendingWrites()).toBe(0);
  expect(client.listWrittenPaths()).toEqual([]);
  expect(client.onRefusal).not.toHaveBeenCalled();
});
