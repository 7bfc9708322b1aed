import {
  joinGroupContract,
  leaveGroupContract,
  removeGroupMemberContract,
  renewJoinCodeContract,
} from "@steadyplate/contracts/groups";
import { sendNudgeContract } from "@steadyplate/contracts/nudges";

import { retryListenerTests } from "../retryListenerTests";
import { connectPartnerClient, createClientGroup, waitUntil } from "./connectPartnerClient";

const DENIED = { code: "permission-denied" };

retryListenerTests();

async function connectPair(samOptions) {
  const [sam, maya] = await Promise.all([connectPartnerClient("Sam", samOptions), connectPartnerClient("Maya")]);
  return { sam, maya, ...(await createClientGroup([maya, sam])) };
}

async function connectSharingPair() {
  const { sam, maya, groupId } = await connectPair();
  sam.saveWeight(68.4);
  sam.setWeightAccess(groupId, maya, true);
  await waitUntil(() => maya.shownWeights[sam.userId] !== undefined);
  await sam.waitForQueueLength(0);
  return { sam, maya, groupId };
}

test("acceptance 9: with sharing off, the partner gets the check-in tick but no weight", async () => {
  const { sam, maya, groupId } = await connectPair();
  sam.saveWeight(68.4);
  await sam.waitForQueueLength(0);
  await waitUntil(() => maya.listSharedDays(groupId).length > 0);

  const date = sam.services.clock.getCurrentDate();
  expect(maya.listSharedDays(groupId)).toEqual([
    { userId: sam.userId, date, checkedIn: true, scorePoints: 5, hasPace: false },
  ]);
  expect(maya.shownWeights).toEqual({});
  await expect(maya.readWeightDocument(groupId, sam)).rejects.toMatchObject(DENIED);
  expect((await sam.readWeightDocument(groupId, sam)).exists()).toBe(false);
});

test("acceptance 9: with sharing on, the partner gets the weight", async () => {
  const { sam, maya } = await connectSharingPair();
  expect(maya.shownWeights[sam.userId]).toBe(68.4);
});

test("acceptance 12: an offline weigh-in survives a restart and reaches the partner on reconnection", async () => {
  const { sam, maya, groupId } = await connectPair();
  await sam.setOnline(false);
  sam.saveWeight(68.4);
  await sam.waitForQueueLength(1);
  sam.closeApp();
  sam.launchApp();
  await sam.waitForQueueLength(1);

  await sam.setOnline(true);
  await waitUntil(() => maya.listSharedDays(groupId).length > 0);
  expect(maya.listSharedDays(groupId)).toMatchObject([{ userId: sam.userId, checkedIn: true }]);
});

test("switching sharing off offline ends access and deletes the weight on reconnection", async () => {
  const { sam, maya, groupId } = await connectSharingPair();
  await sam.setOnline(false);
  sam.saveWeight(69.1);
  await sam.waitForQueueLength(1);
  sam.setWeightAccess(groupId, maya, false);
  await sam.setOnline(true);
  await sam.waitForQueueLength(0);
  await waitUntil(() => maya.shownWeights[sam.userId] === undefined);

  await expect(maya.readWeightDocument(groupId, sam)).rejects.toMatchObject(DENIED);
  expect((await sam.readWeightDocument(groupId, sam)).exists()).toBe(false);
  expect(sam.refusalCount).toBe(0);
});

test("a grant queued offline gives no access to a partner who left and rejoined meanwhile", async () => {
  const { sam, maya, groupId } = await connectPair();
  await sam.setOnline(false);
  sam.saveWeight(68.4);
  sam.setWeightAccess(groupId, maya, true);
  await maya.callFunction(leaveGroupContract, { groupId });
  const { code } = await sam.callFunction(renewJoinCodeContract, { groupId });
  await maya.callFunction(joinGroupContract, { code, ...maya.profile });
  await sam.setOnline(true);
  await sam.waitForQueueLength(0);
  await expect(maya.readWeightDocument(groupId, sam)).rejects.toMatchObject(DENIED);
});

test("a member who was removed while offline has their queued writes dropped without a refusal", async () => {
  const { sam, maya, groupId } = await connectPair();
  await sam.setOnline(false);
  sam.saveWeight(68.4);
  await maya.callFunction(removeGroupMemberContract, { groupId, memberId: sam.userId });
  await sam.setOnline(true);
  await sam.waitForQueueLength(0);
  expect(sam.refusalCount).toBe(0);
  expect(sam.services.crashReporter.calls).toEqual([]);
});

test("a removed member's open screen loses the pair and the owner's weight", async () => {
  const { sam, maya, groupId } = await connectPair();
  maya.saveWeight(68.4);
  maya.setWeightAccess(groupId, sam, true);
  await waitUntil(() => sam.shownWeights[maya.userId] !== undefined);

  await maya.callFunction(removeGroupMemberContract, { groupId, memberId: sam.userId });
  await waitUntil(() => sam.findGroup(groupId) === undefined);

  expect(sam.shownWeights[maya.userId]).toBeUndefined();
});

test("the groups are kept and marked as stale when Firestore disconnects", async () => {
  const { sam, groupId } = await connectPair();
  await sam.setOnline(false);
  await waitUntil(sam.isStale);
  expect(sam.findGroup(groupId).memberIds).toHaveLength(2);
});

test("a nudge reaches an open app", async () => {
  const { sam, maya } = await connectPair();
  await maya.callFunction(sendNudgeContract, { toUserId: sam.userId });
  await waitUntil(() => sam.shownNudges.length > 0);
  expect(sam.shownNudges).toMatchObject([{ senderName: "Maya" }]);
});

test("a nudge reaches a closed app through the background task", async () => {
  const { sam, maya } = await connectPair();
  sam.services.notifications.permission = "granted";
  sam.closeApp();
  await maya.callFunction(sendNudgeContract, { toUserId: sam.userId });
  await sam.services.backgroundTasks.runRegisteredTasks();
  expect(sam.services.notifications.presented).toMatchObject([{ title: "Maya nudged you" }]);
});
