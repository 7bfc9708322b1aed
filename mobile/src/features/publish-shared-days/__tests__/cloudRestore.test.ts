import { createFakePartnerDatabase } from "../../../../test/fakes/createFakePartnerServices";
import { createGroupDocuments, createPartnerAccount } from "../../../../test/partnerFixtures";
import { createSyncServices, createWeightHistory, startSyncPhone } from "../../../../test/syncFixtures";
import { runPendingTasks, startClient } from "./queueFixtures";

const MEMBERSHIP_PATH = "groups/pair/memberships/sam";
const WEIGHT_PATH = "groups/pair/sharedWeights/sam";

/** Returns a new phone whose restore of 600 weigh-ins is waiting for its second page. The latest one is on the last. */
async function startStalledRestore() {
  const { services: oldServices } = createPartnerAccount(createGroupDocuments(), { weights: createWeightHistory(600) });
  const oldPhone = startSyncPhone(oldServices);
  void oldPhone.setMode("on");
  await runPendingTasks(100);
  await oldPhone.saveWeight("2027-01-07", 65);

  const services = createSyncServices(oldServices.syncDatabase.server, { userId: "sam" });
  const documents = createGroupDocuments({ members: { sam: { weightViewerIds: ["maya"] }, maya: {} } });
  services.partnerDatabase = createFakePartnerDatabase(services.network, documents);
  services.syncDatabase.onReply = methodName => methodName === "countRecords" && new Promise(() => undefined);
  const phone = startSyncPhone(services);
  const client = await startClient(services, phone.stores);
  void phone.setMode("on");
  await runPendingTasks();
  return { phone, client, documents };
}

function listPublishedWeights(client) {
  return client.database.writes.filter(({ path }) => path === WEIGHT_PATH).map(({ data }) => data);
}

test("nothing is published while a restore is incomplete", async () => {
  const { client } = await startStalledRestore();
  expect(client.database.writes).toEqual([]);
});

test("the finished restore publishes only the latest weight", async () => {
  const { client } = await startStalledRestore();
  client.services.syncDatabase.onReply = null;
  await runPendingTasks(60_000);
  expect(listPublishedWeights(client)).toEqual([{ date: "2027-01-07", weightKg: 65 }]);
});

test("turning sync off during a restore publishes no old weight", async () => {
  const { phone, client } = await startStalledRestore();
  await phone.setMode("off");
  expect(listPublishedWeights(client)).toEqual([]);
});

test("a viewer can be switched off during a restore", async () => {
  const { client, documents } = await startStalledRestore();
  await client.setWeightAccess("maya", false);
  expect(documents.getDocument(MEMBERSHIP_PATH).weightViewerIds).toEqual([]);
});
