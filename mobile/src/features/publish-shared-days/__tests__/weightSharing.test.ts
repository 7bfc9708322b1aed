import fc from "fast-check";

import { ConnectionError } from "@/shared/services";

import { createGroupDocuments } from "../../../../test/partnerFixtures";
import { createClient, delayNextWrite, refuseWrites, runPendingTasks, startClient } from "./queueFixtures";

const MEMBERSHIP_PATH = "groups/pair/memberships/sam";
const WEIGHT_PATH = "groups/pair/sharedWeights/sam";

/** `readableWeights` collects each weight that the security rules would have let Maya read at some moment. */
async function createSharingClient(weightViewerIds) {
  const documents = createGroupDocuments({ kind: "group", members: { sam: { weightViewerIds }, maya: {}, jonas: {} } });
  const readableWeights = new Set();
  const getViewerIds = () => documents.getDocument(MEMBERSHIP_PATH).weightViewerIds;
  documents.subscribe(() => {
    const weight = documents.getDocument(WEIGHT_PATH);
    if (weight && getViewerIds().includes("maya")) readableWeights.add(weight.weightKg);
  });
  const client = await createClient(documents, { weights: { "2027-01-06": 70 } });
  return { client, documents, readableWeights, getViewerIds };
}

test("switching sharing on writes the viewer list before the latest weight", async () => {
  const { client } = await createSharingClient([]);
  await client.setWeightAccess("maya", true);
  expect(client.database.writes[0].data.weightViewerIds).toEqual(["maya"]);
  expect(client.database.writes.at(-1)).toEqual({ path: WEIGHT_PATH, data: { date: "2027-01-06", weightKg: 70 } });
});

test("switching off the last viewer deletes the weight", async () => {
  const { client, documents, getViewerIds } = await createSharingClient(["maya"]);
  await client.setWeightAccess("maya", false);
  expect(getViewerIds()).toEqual([]);
  expect(documents.getDocument(WEIGHT_PATH)).toBeNull();
});

test("a weight queued before sharing was switched off is never published", async () => {
  const { client } = await createSharingClient(["maya"]);
  await client.setOnline(false);
  await client.saveWeights({ "2027-01-07": 71.3 });
  await client.setWeightAccess("maya", false);
  client.stopTasks();
  await (await startClient(client.services)).setOnline(true);
  expect(client.listWrittenPaths()).toContain(MEMBERSHIP_PATH);
  expect(JSON.stringify(client.database.writes)).not.toContain("71.3");
});

test("a queued weight reaches the remaining viewer only after the other has lost access", async () => {
  const { client, documents, readableWeights } = await createSharingClient(["maya", "jonas"]);
  await client.setOnline(false);
  await client.saveWeights({ "2027-01-07": 71.3 });
  await client.setWeightAccess("maya", false);
  await client.setOnline(true);
  expect(documents.getDocument(WEIGHT_PATH).weightKg).toBe(71.3);
  expect([...readableWeights]).toEqual([70]);
});

test("the weight is withdrawn while the server refuses to remove a viewer", async () => {
  const { client, documents } = await createSharingClient(["maya", "jonas"]);
  refuseWrites(client, /memberships/);
  await client.setWeightAccess("maya", false);
  expect(documents.getDocument(WEIGHT_PATH)).toBeNull();
});

test("switching off while the grant is in flight publishes no weight", async () => {
  const { client, readableWeights, getViewerIds } = await createSharingClient([]);
  const finishWrite = delayNextWrite(client);
  await client.setWeightAccess("maya", true);
  await client.setWeightAccess("maya", false);
  await finishWrite();
  expect(getViewerIds()).toEqual([]);
  expect([...readableWeights]).toEqual([]);
});

test.each(["maya", "sam"])("a queued grant is dropped when %s has left and rejoined", async userId => {
  const { client, documents, getViewerIds } = await createSharingClient([]);
  await client.setOnline(false);
  await client.setWeightAccess("maya", true);
  documents.updateDocument(`groups/pair/memberships/${userId}`, { joinedAt: 2 });
  await client.setOnline(true);
  expect(getViewerIds()).toEqual([]);
  expect(client.countPendingWrites()).toBe(0);
});

test("a phone with an outdated viewer list does not restore access that another phone ended", async () => {
  const { client, documents, getViewerIds } = await createSharingClient(["maya"]);
  await (await createClient(documents)).setWeightAccess("maya", false);
  await client.saveWeights({ "2027-01-07": 71.3 });
  expect(getViewerIds()).toEqual([]);
  expect(documents.getDocument(WEIGHT_PATH)).toBeNull();
});

test.each([
  ["is dropped if another phone ended sharing later", "12:00", []],
  ["applies if another phone ended sharing earlier", "13:00", ["maya"]],
])("a grant made offline %s", async (_outcome, grantTime, expectedViewerIds) => {
  const { client, documents, getViewerIds } = await createSharingClient([]);
  const offlineClient = await createClient(documents);
  await offlineClient.setOnline(false);
  offlineClient.services.clock.setTime(`2027-01-07T${grantTime}`);
  await offlineClient.setWeightAccess("maya", true);
  await client.setWeightAccess("maya", true);
  await client.setWeightAccess("maya", false);

  await offlineClient.setOnline(true);

  expect([getViewerIds(), offlineClient.countPendingWrites()]).toEqual([expectedViewerIds, 0]);
});

test("deleting today's weigh-in shares no reading from before sharing began, from any phone", async () => {
  const { client, documents, readableWeights } = await createSharingClient([]);
  await client.saveWeights({ "2027-01-07": 71.3 });
  await client.setWeightAccess("maya", true);
  await client.deleteWeight("2027-01-07");
  await createClient(documents, { weights: { "2027-01-06": 70 } });
  expect([[...readableWeights], documents.getDocument(WEIGHT_PATH)]).toEqual([[71.3], null]);
});

test("deleting today's weigh-in goes back to a reading that was shared before", async () => {
  const { client, documents } = await createSharingClient([]);
  await client.setWeightAccess("maya", true);
  await client.saveWeights({ "2027-01-07": 71.3 });
  await client.deleteWeight("2027-01-07");
  expect(documents.getDocument(WEIGHT_PATH)).toEqual({ date: "2027-01-06", weightKg: 70 });
});

test("with access granted by version 1.0, deleting the latest weigh-in shares no earlier one", async () => {
  const documents = createGroupDocuments({ members: { sam: { weightViewerIds: ["maya"] }, maya: {} } });
  const client = await createClient(documents, { weights: { "2027-01-06": 70, "2027-01-07": 71.3 } });
  await client.deleteWeight("2027-01-07");
  expect(documents.getDocument(WEIGHT_PATH)).toBeNull();
});

test("a write without a reply times out and is retried", async () => {
  const { client, documents } = await createSharingClient(["maya"]);
  delayNextWrite(client);
  await client.saveWeights({ "2027-01-07": 71.3 });
  await runPendingTasks(35_000);
  expect([documents.getDocument(WEIGHT_PATH).weightKg, client.countPendingWrites()]).toEqual([71.3, 0]);
});

test("after any edits, outages, lost replies and restarts, no weight is sent to a switched-off viewer and the server converges", async () => {
  const actionArbitrary = fc.constantFrom("weighIn", "toggleSharing", "toggleNetwork", "loseReply", "restart");
  const property = fc.asyncProperty(fc.array(actionArbitrary, { maxLength: 25, size: "max" }), async actionNames => {
    const { client: firstClient, documents, getViewerIds } = await createSharingClient(["jonas"]);
    let client = firstClient;
    let isShared = false;
    let isReplyLost = false;
    let weightKg = 70;
    let leakCount = 0;
    client.database.interceptWrite = (path, data) => {
      if (path === WEIGHT_PATH && data && !isShared && getViewerIds().includes("maya")) leakCount++;
      if (!isReplyLost) return;
      isReplyLost = false;
      documents.setDocument(path, data);
      throw new ConnectionError("The reply was lost");
    };
    const actions = {
      weighIn: () => client.saveWeights({ "2027-01-07": ++weightKg }),
      toggleSharing: () => client.setWeightAccess("maya", (isShared = !isShared)),
      toggleNetwork: () => client.setOnline(!client.services.network.isOnline()),
      loseReply: () => (isReplyLost = true),
      restart: async () => {
        client.stopTasks();
        client = await startClient(client.services);
      },
    };
    for (const actionName of actionNames) await actions[actionName]();
    await client.setOnline(true);
    await runPendingTasks(600_000);
    client.stopTasks();

    expect(leakCount).toBe(0);
    expect(getViewerIds().includes("maya")).toBe(isShared);
    expect(documents.getDocument(WEIGHT_PATH).weightKg).toBe(weightKg);
    expect(client.countPendingWrites()).toBe(0);
  });
  await fc.assert(property, { seed: 8, numRuns: 200 });
});
