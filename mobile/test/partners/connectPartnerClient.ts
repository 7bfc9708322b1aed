import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import { createGroupContract, joinGroupContract } from "@steadyplate/contracts/groups";
import { disableNetwork, doc, enableNetwork, getDocFromServer } from "firebase/firestore";

import {
  createListenerStatusStore,
  createMembershipEditStore,
  createSharedDayStore,
  findGroup,
  findMembership,
  startGroupListener,
  subscribeToGroupDetails,
} from "@/entities/group";
import { createWeighInStore } from "@/entities/weight";
import { startWriteQueue } from "@/features/publish-shared-days/model/startWriteQueue";
import { readQueue } from "@/features/publish-shared-days/model/writeQueueStore";
import { defineNudgeBackgroundTask } from "@/features/send-nudge/model/nudgeBackgroundTask";
import { subscribeToNewNudges } from "@/features/send-nudge/model/subscribeToNewNudges";
import { createPartnerDatabase } from "@/shared/adapters/firebase/createPartnerDatabase";

import { connectEmulatorClient } from "../connectEmulatorClient";
import { createTestAccount, openStores } from "../createTestAccount";

const WAIT_TIMEOUT_MS = 30_000;

const clients = [];
afterEach(() => clients.splice(0).forEach(client => client.closeApp()));

export async function waitUntil(checkCondition) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!checkCondition()) {
    if (Date.now() > deadlineMs) throw new Error(`Timed out waiting for ${checkCondition}`);
    await setTimeout(20);
  }
}

/** Returns a phone without screens: the app's stores and tasks over the real Auth, Functions and Firestore adapters. */
export async function connectPartnerClient(displayName, { time, weights, isSubscriber } = {}) {
  const { services, firestore, userId } = await connectEmulatorClient({ time });
  services.partnerDatabase = createPartnerDatabase(firestore);
  createTestAccount({ services, weights, isSubscriber });
  defineNudgeBackgroundTask(services);
  const unsubscribes = [];
  let stores;

  const getState = createStore => stores.getStore(createStore).getState();
  const findMember = (groupId, memberId) =>
    findGroup(stores, groupId) && findMembership(findGroup(stores, groupId), memberId);

  const client = {
    services,
    userId,
    profile: { displayName, timeZone: services.clock.getTimeZone() },
    callFunction: services.cloudFunctions.callFunction,
    shownWeights: {},
    shownNudges: [],
    refusalCount: 0,
    launchApp() {
      stores = openStores(services);
      unsubscribes.push(
        startGroupListener(stores, services),
        startWriteQueue(stores, services, () => client.refusalCount++),
        subscribeToNewNudges(stores, services, nudges => client.shownNudges.push(...nudges)),
      );
    },
    closeApp: () => unsubscribes.splice(0).forEach(unsubscribe => unsubscribe()),
    openGroup(groupId) {
      const showWeight = (partnerId, weight) => (client.shownWeights[partnerId] = weight?.weightKg);
      unsubscribes.push(subscribeToGroupDetails(stores, services, groupId, showWeight));
    },
    async setOnline(isOnline) {
      await (isOnline ? enableNetwork(firestore) : disableNetwork(firestore));
      services.network.setOnline(isOnline);
    },
    saveWeight(weightKg) {
      getState(createWeighInStore).saveItems([
        { date: services.clock.getCurrentDate(), weightKg, source: "manual", createdAt: 0 },
      ]);
    },
    setWeightAccess(groupId, { userId: viewerId }, hasAccess) {
      const [joinedAt, viewerJoinedAt] = [userId, viewerId].map(memberId => findMember(groupId, memberId).joinedAt);
      getState(createMembershipEditStore).saveItems([
        { kind: "weightAccess", groupId, joinedAt, viewerId, viewerJoinedAt, hasAccess },
      ]);
    },
    findGroup: groupId => findGroup(stores, groupId),
    isStale: () => getState(createListenerStatusStore).isStale,
    listSharedDays: groupId => getState(createSharedDayStore).value[groupId] ?? [],
    readWeightDocument: (groupId, partner) =>
      getDocFromServer(doc(firestore, "groups", groupId, "sharedWeights", partner.userId)),
    waitForMember: (groupId, member) => waitUntil(() => findMember(groupId, member.userId)),
    async waitForQueueLength(expectedLength) {
      await setTimeout();
      await waitUntil(() => readQueue(stores).items.length === expectedLength);
    },
  };
  clients.push(client);
  client.launchApp();
  return client;
}

/** Creates a group through the functions, and opens it on each member's phone. */
export async function createClientGroup([owner, ...partners]) {
  const kindFields = partners.length === 1 ? { kind: "pair" } : { kind: "group", name: "Run club" };
  const { groupId, code } = await owner.callFunction(createGroupContract, {
    ...kindFields,
    ...owner.profile,
    requestId: randomUUID(),
  });
  for (const partner of partners) await partner.callFunction(joinGroupContract, { code, ...partner.profile });
  for (const member of [owner, ...partners]) {
    await member.waitForMember(groupId, member);
    member.openGroup(groupId);
    await Promise.all([owner, ...partners].map(otherMember => member.waitForMember(groupId, otherMember)));
    await member.waitForQueueLength(0);
  }
  return { groupId, code };
}
