import {
  createWeightHistory,
  disconnectAfterReplies,
  getCloudWeights,
  listCloudRecords,
} from "../../../../test/syncFixtures";
import { startPhone, startSyncedPhones, syncInOrder } from "./syncPhones";

const DATE = "2027-01-08";
const weights = createWeightHistory(450);

test("deletes every record and keeps the phone's data", async () => {
  const { server, first } = await startSyncedPhones({ weights });
  await first.setMode("deleting");
  expect(listCloudRecords(server)).toEqual([]);
  expect([first.getMode(), first.getWeights(), first.notifications]).toEqual(["off", weights, ["deleted"]]);
});

test("another phone turns sync off, keeps its data and uploads nothing", async () => {
  const { server, first, second } = await startSyncedPhones({ weights });
  await first.setMode("deleting");
  await second.saveWeight(DATE, 68);
  expect(listCloudRecords(server)).toEqual([]);
  expect([second.getMode(), second.notifications]).toEqual(["off", ["deletedRemotely"]]);
  expect(second.getWeights()).toEqual({ ...weights, [DATE]: 68 });
});

test("an upload that read the head before the deletion leaves no record", async () => {
  const { server, first, second } = await startSyncedPhones();
  second.services.syncDatabase.onReply = jest.fn().mockImplementationOnce(() => first.setMode("deleting"));
  await second.saveWeight(DATE, 68);
  expect(listCloudRecords(server)).toEqual([]);
});

async function interruptDeletion() {
  const { server, first } = await startSyncedPhones({ weights });
  disconnectAfterReplies(first.services, "commitRecords", 1);
  await first.setMode("deleting");
  return { server, first };
}

test("an interrupted deletion leaves records in the cloud", async () => {
  const { server } = await interruptDeletion();
  expect(listCloudRecords(server)).not.toEqual([]);
});

test("an interrupted deletion resumes after a restart", async () => {
  const { server, first } = await interruptDeletion();
  first.restartApp();
  await first.setOnline(true);
  expect(listCloudRecords(server)).toEqual([]);
});

test("a new copy holds nothing of a half-deleted one, and survives the resumed deletion", async () => {
  const { server, first } = await startSyncedPhones({ weights });
  disconnectAfterReplies(first.services, "commitRecords", 1);
  await first.setMode("deleting");
  await startPhone(server, { weights: { [DATE]: 68 } }).setMode("on");
  await first.setOnline(true);
  expect(getCloudWeights(server)).toEqual({ [DATE]: 68 });
});

test("turning sync on after a deletion uploads everything again", async () => {
  const { server, first } = await startSyncedPhones({ weights });
  await first.setMode("deleting");
  await first.setMode("on");
  expect(getCloudWeights(server)).toEqual(weights);
});

test.each([
  ["the stale phone", ({ first, second }) => [second, first]],
  ["the editing phone", ({ first, second }) => [first, second]],
])("edits made around a deletion are kept when %s turns sync on first", async (_description, getOrder) => {
  const { first, second } = await startSyncedPhones({ weights: { "2027-01-05": 70, "2027-01-06": 70, [DATE]: 70 } });
  await first.saveWeight("2027-01-05", 69);
  await first.setMode("deleting");
  await first.saveWeight(DATE, 68);
  await first.deleteWeight("2027-01-06");
  await second.syncNow();

  for (const phone of getOrder({ first, second })) await phone.setMode("on");
  await syncInOrder(first, second);

  const expectedWeights = { "2027-01-05": 69, [DATE]: 68 };
  expect([first.getWeights(), second.getWeights()]).toEqual([expectedWeights, expectedWeights]);
});

test("a phone that missed the deletion does not sync with the new copy", async () => {
  const { first, second } = await startSyncedPhones();
  await first.setMode("deleting");
  await first.setMode("on");
  await second.syncNow();
  expect(second.getMode()).toBe("off");
});

test("deleting during a first upload stops the upload", async () => {
  const { server } = await startSyncedPhones();
  const phone = startPhone(server, { weights });
  phone.services.syncDatabase.onReply = methodName => {
    if (methodName === "commitRecords" && phone.getMode() === "on") void phone.setMode("deleting");
  };
  await phone.setMode("on");
  expect([listCloudRecords(server), phone.getPendingCount()]).toEqual([[], 0]);
});
