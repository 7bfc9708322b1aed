import { verifyPurchaseContract } from "@steadyplate/contracts/subscription";
import { disableNetwork, doc, enableNetwork, onSnapshot } from "firebase/firestore";

import { createDevReceipt } from "../../../../../../functions/dev/contracts";
import { connectEmulatorClient } from "../../../../../test/connectEmulatorClient";
import { retryListenerTests } from "../../../../../test/retryListenerTests";
import { createSubscriptionSource } from "../createSubscriptionSource";

const EXPIRES_AT = Date.UTC(2099, 0);
const EXPECTED_SUBSCRIPTION = { status: "trial", plan: "month", expiresAt: EXPIRES_AT, renewal: "automatic" };

async function connectClient() {
  const { services, firestore, userId } = await connectEmulatorClient();
  const source = createSubscriptionSource(firestore, services.crashReporter);
  const receipt = createDevReceipt({ purchaseId: userId, plan: "month", state: "trial", expiresAt: EXPIRES_AT });
  return {
    firestore,
    purchasePlan: () => services.cloudFunctions.callFunction(verifyPurchaseContract, receipt),
    waitForSnapshot: () =>
      new Promise(resolve => onSnapshot(doc(firestore, "subscriptions", userId), resolve, resolve)),
    collectRecords: recordCount =>
      new Promise(resolve => {
        const records = [];
        const unsubscribe = source.subscribe(userId, record => {
          if (records.push(record) < recordCount) return;
          unsubscribe();
          resolve(records);
        });
      }),
  };
}

retryListenerTests();

test("the listener receives no record, and then the one that a purchase writes", async () => {
  const client = await connectClient();
  const records = client.collectRecords(2);
  await client.waitForSnapshot();
  await client.purchasePlan();
  expect(await records).toEqual([null, EXPECTED_SUBSCRIPTION]);
});

test("the empty offline cache is not reported as a missing record", async () => {
  const client = await connectClient();
  await client.purchasePlan();
  await disableNetwork(client.firestore);
  const records = client.collectRecords(1);
  const offlineSnapshot = await client.waitForSnapshot();
  await enableNetwork(client.firestore);
  expect(offlineSnapshot.exists()).toBe(false);
  expect(await records).toEqual([EXPECTED_SUBSCRIPTION]);
});

test("a missing record is reported once the server confirms it", async () => {
  const client = await connectClient();
  await disableNetwork(client.firestore);
  const records = client.collectRecords(1);
  await client.waitForSnapshot();
  await enableNetwork(client.firestore);
  expect(await records).toEqual([null]);
});
