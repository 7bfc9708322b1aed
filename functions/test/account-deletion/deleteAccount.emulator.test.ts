import { HEAD_RECORD_ID } from "@steadyplate/contracts/syncRecords";
import { millisecondsInMinute } from "date-fns/constants";

import { createDevAccountAdapters } from "../../dev/accounts/createDevAccountAdapters";
import { createDevReceipt } from "../../dev/contracts";
import { createAccountDeletionFunctions } from "../../src/features/account-deletion";
import { hashMailbox } from "../../src/features/email-sign-in/rateLimits";
import { createGroupFunctions } from "../../src/features/groups";
import { createSubscriptionFunctions } from "../../src/features/subscriptions";
import { expectErrorReason } from "../accounts/expectErrorReason";
import { dumpDatabase } from "../accounts/helpers";
import { createTestCoreServices, createUserId, firestore, runCallable } from "../emulators";
import {
  createPartnerServer,
  PAIR_REQUEST,
  PROFILE,
  readSubcollection,
  shareWeight,
  writeSharedDay,
} from "../groups/groupFixtures";
import { DELETED_STATE, INTACT_STATE, setUpAccount } from "./setUpAccount";

afterEach(() => jest.restoreAllMocks());

async function populateEveryCollection({ userId, services, requestCode }) {
  const partnerId = createUserId();
  const partnerServer = createPartnerServer();
  const { groupId } = await partnerServer.createGroup([userId, partnerId]);
  await partnerServer.createGroup([userId], "pair");
  await partnerServer.callFunction("sendNudge", userId, { toUserId: partnerId });
  await partnerServer.callFunction("sendNudge", partnerId, { toUserId: userId });
  await partnerServer.callFunction("reportMemberName", userId, { groupId, memberId: partnerId });
  await partnerServer.callFunction("reportMemberName", partnerId, { groupId, memberId: userId });
  await writeSharedDay(groupId, userId);
  await shareWeight(groupId, userId, [partnerId]);
  await shareWeight(groupId, partnerId, [userId]);

  const { getStoreAccountToken, verifyPurchase } = createSubscriptionFunctions(services);
  await runCallable(getStoreAccountToken, userId, {});
  await runCallable(
    verifyPurchase,
    userId,
    createDevReceipt({ purchaseId: userId, plan: "year", state: "active", expiresAt: 4e12 }),
  );

  await requestCode();
  await firestore.doc(`scanQuotas/${userId}`).set({ count: 3 });
}

async function setUpPopulatedAccount() {
  const account = await setUpAccount(createDevAccountAdapters());
  await populateEveryCollection(account);
  return { account, emailHash: hashMailbox(account.services, account.email) };
}

test("a populated account has a membership and a hashed address to delete", async () => {
  const { account, emailHash } = await setUpPopulatedAccount();
  const initialDump = await dumpDatabase();
  expect(initialDump).toContain(`/memberships/${account.userId}`);
  expect(initialDump).toContain(emailHash);
});

test("leaves no document that holds the user id, the address or its hash", async () => {
  const { account, emailHash } = await setUpPopulatedAccount();
  const findIdentifiers = dump => [account.userId, emailHash, account.email].filter(value => dump.includes(value));
  await account.deleteAccount();
  expect(findIdentifiers(await dumpDatabase())).toEqual([]);
  expect(await account.getState()).toEqual(DELETED_STATE);
});

test("deletes more records than one batch holds", async () => {
  const { userId, deleteAccount } = await setUpAccount();
  const records = firestore.collection(`users/${userId}/records`);
  const writer = firestore.bulkWriter({ throttling: false });
  for (let index = 0; index < 600; index++) void writer.set(records.doc(), { kind: "weighIn" });
  await writer.close();
  await deleteAccount();
  expect((await records.count().get()).data().count).toBe(0);
});

test("passes the owner role to a remaining member", async () => {
  const { userId, deleteAccount } = await setUpAccount();
  const partnerId = createUserId();
  const { groupId } = await createPartnerServer().createGroup([userId, partnerId]);
  await deleteAccount();
  expect(await readSubcollection(groupId, "memberships")).toEqual({
    [partnerId]: expect.objectContaining({ role: "owner" }),
  });
});

test("keeps another account", async () => {
  const [account, otherAccount] = await Promise.all([setUpAccount(), setUpAccount()]);
  await account.deleteAccount();
  expect(await otherAccount.getState()).toEqual(INTACT_STATE);
});

test("accepts a sign-in that is 299 seconds old", async () => {
  const account = await setUpAccount();
  account.services.clock.advanceTime(299_000);
  await account.deleteAccount();
  expect(await account.getState()).toEqual(DELETED_STATE);
});

test("refuses a sign-in that is 301 seconds old", async () => {
  const account = await setUpAccount();
  account.services.clock.advanceTime(301_000);
  await expectErrorReason(account.deleteAccount(), "recentSignInRequired");
  expect(await account.getState()).toEqual(INTACT_STATE);
});

test("refuses a signed-out caller", async () => {
  const { deleteAccount } = createAccountDeletionFunctions(createTestCoreServices());
  await expect(runCallable(deleteAccount, null, {})).rejects.toHaveProperty("code", "unauthenticated");
});

async function setUpFailedDeletion() {
  const account = await setUpAccount();
  jest.spyOn(firestore, "recursiveDelete").mockRejectedValueOnce(new Error("Deadline exceeded"));
  return { ...account, deletionError: await account.deleteAccount().catch(error => error) };
}

test("keeps the Auth user after a failure", async () => {
  const account = await setUpFailedDeletion();
  expect(account.deletionError).toHaveProperty("code", "internal");
  expect(await account.getState()).toEqual(INTACT_STATE);
});

test("a retry completes a failed deletion", async () => {
  const account = await setUpFailedDeletion();
  await account.deleteAccount();
  expect(await account.getState()).toEqual(DELETED_STATE);
});

test("succeeds again after a lost response, without a recent sign-in", async () => {
  const account = await setUpAccount();
  await account.deleteAccount();
  account.services.clock.advanceTime(600_000);
  await expect(account.deleteAccount()).resolves.toEqual({});
});

test("an interrupted deletion leaves no head record", async () => {
  const account = await setUpAccount();
  const headReference = firestore.doc(`users/${account.userId}/records/${HEAD_RECORD_ID}`);
  await headReference.set({ kind: "head" });
  jest.spyOn(firestore, "recursiveDelete").mockRejectedValueOnce(new Error("Deadline exceeded"));
  await expect(account.deleteAccount()).rejects.toThrow();
  expect((await headReference.get()).exists).toBe(false);
});

describe("the unexpired ID token of a deleted account", () => {
  test.each([
    ["createGroup", PAIR_REQUEST],
    ["renewJoinCode", { groupId: "group1" }],
    ["reportMemberName", { groupId: "group1", memberId: "user1" }],
    ["joinGroup", { ...PROFILE, code: "ABC234" }],
    ["getStoreAccountToken", {}],
    ["refreshSubscription", {}],
    [
      "verifyPurchase",
      createDevReceipt({ purchaseId: createUserId(), plan: "year", state: "active", expiresAt: 4e12 }),
    ],
  ])("creates no document through %s", async (functionName, request) => {
    const { userId, services, deleteAccount } = await setUpAccount(createDevAccountAdapters());
    const callable = { ...createGroupFunctions(services), ...createSubscriptionFunctions(services) }[functionName];
    await deleteAccount();
    await expect(runCallable(callable, userId, request)).rejects.toHaveProperty("code", "unauthenticated");
    expect((await dumpDatabase()).includes(userId)).toBe(false);
  });
});

test("an account whose deletion failed can create a group again after 90 minutes", async () => {
  const { userId, services } = await setUpFailedDeletion();
  services.clock.advanceTime(90 * millisecondsInMinute);
  const { createGroup } = createGroupFunctions(services);
  await expect(runCallable(createGroup, userId, PAIR_REQUEST)).resolves.toHaveProperty("code");
});
