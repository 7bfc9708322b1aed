import { randomUUID } from "node:crypto";

import { groupDocumentSchema } from "@steadyplate/contracts/groups";

import { createGroupFunctions } from "../../src/features/groups";
import { createNudgeFunctions } from "../../src/features/nudges";
import { createTestCoreServices, createUserId, firestore, runCallable } from "../emulators";

export const PROFILE = { displayName: "Sam", timeZone: "UTC" };
export const PAIR_REQUEST = { ...PROFILE, kind: "pair", requestId: "request-1" };
export const TODAY = "2027-01-08";

/** The group and nudge functions over the emulator, with a clock of their own. */
export function createPartnerServer(startTime = `${TODAY}T12:00:00Z`) {
  const services = createTestCoreServices(Date.parse(startTime));
  const functions = { ...createGroupFunctions(services), ...createNudgeFunctions(services) };

  function callFunction(name, userId, data) {
    return runCallable(functions[name], userId, data);
  }

  function joinGroup(userId, code) {
    return callFunction("joinGroup", userId, { ...PROFILE, code });
  }

  /** The first of `memberIds` is the owner. */
  async function createGroup(memberIds = createUserIds(1), kind = "group") {
    const request = { ...PROFILE, kind, name: "Runners", requestId: randomUUID() };
    const invitation = await callFunction("createGroup", memberIds[0], request);
    for (const memberId of memberIds.slice(1)) await joinGroup(memberId, invitation.code);
    return invitation;
  }

  return { services, clock: services.clock, callFunction, joinGroup, createGroup };
}

export function createUserIds(userCount) {
  return Array.from({ length: userCount }, createUserId);
}

export async function readGroup(groupId) {
  return groupDocumentSchema.optional().parse((await firestore.doc(`groups/${groupId}`).get()).data());
}

/** Returns a subcollection of the group, keyed by document id. */
export async function readSubcollection(groupId, collectionId) {
  const { docs } = await firestore.collection(`groups/${groupId}/${collectionId}`).get();
  return Object.fromEntries(docs.map(snapshot => [snapshot.id, snapshot.data()]));
}

export async function readGroupTree(groupId) {
  return {
    group: await readGroup(groupId),
    memberships: await readSubcollection(groupId, "memberships"),
    sharedDays: await readSubcollection(groupId, "sharedDays"),
    sharedWeights: await readSubcollection(groupId, "sharedWeights"),
  };
}

export async function readNudgesTo(userId) {
  const { docs } = await firestore.collection("nudges").where("toUserId", "==", userId).get();
  return docs.map(snapshot => snapshot.data());
}

export function updateMembership(groupId, userId, changes) {
  return firestore.doc(`groups/${groupId}/memberships/${userId}`).update(changes);
}

export function writeSharedDay(groupId, userId, date = TODAY, checkedIn = true) {
  return firestore
    .doc(`groups/${groupId}/sharedDays/${userId}_${date}`)
    .set({ userId, date, checkedIn, scorePoints: 5 });
}

export async function shareWeight(groupId, userId, weightViewerIds) {
  await updateMembership(groupId, userId, { weightViewerIds });
  await firestore.doc(`groups/${groupId}/sharedWeights/${userId}`).set({ date: TODAY, weightKg: 70 });
}

/** Resolves to "accepted", or to the reason or code of the refusal. */
export function getOutcome(call) {
  return call.then(
    () => "accepted",
    error => error.details?.reason ?? error.code,
  );
}

export async function countOutcomes(calls) {
  const counts = {};
  for (const outcome of await Promise.all(calls.map(getOutcome))) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
