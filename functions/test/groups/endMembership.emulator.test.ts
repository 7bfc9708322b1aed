import { deletePartnerData } from "../../src/features/groups";
import { createUserId, firestore } from "../emulators";
import {
  createPartnerServer,
  createUserIds,
  getOutcome,
  readGroup,
  readGroupTree,
  readNudgesTo,
  readSubcollection,
  shareWeight,
  TODAY,
  writeSharedDay,
} from "./groupFixtures";

let server, ownerId, memberId, otherMemberId, groupId, code;
beforeEach(async () => {
  server = createPartnerServer();
  [ownerId, memberId, otherMemberId] = createUserIds(3);
  ({ groupId, code } = await server.createGroup([ownerId, memberId, otherMemberId]));
});

function leaveGroup(userId) {
  return server.callFunction("leaveGroup", userId, { groupId });
}

function removeMember(userId, callerId = ownerId) {
  return server.callFunction("removeGroupMember", callerId, { groupId, memberId: userId });
}

async function readRoles() {
  const memberships = await readSubcollection(groupId, "memberships");
  return Object.fromEntries(Object.entries(memberships).map(([userId, { role }]) => [userId, role]));
}

describe.each([
  ["leaveGroup", leaveGroup],
  ["removeGroupMember", removeMember],
  ["deletePartnerData", userId => deletePartnerData(server.services, userId)],
])("%s", (_name, endMembership) => {
  beforeEach(async () => {
    await shareWeight(groupId, ownerId, [memberId, otherMemberId]);
    await shareWeight(groupId, memberId, [ownerId]);
    await shareWeight(groupId, otherMemberId, [memberId]);
    await writeSharedDay(groupId, ownerId);
    await writeSharedDay(groupId, memberId);
    await endMembership(memberId);
  });

  test("leaves the user's id in none of the group's documents", async () => {
    expect(JSON.stringify(await readGroupTree(groupId))).not.toContain(memberId);
  });

  test("keeps the other members' days", async () => {
    expect(Object.keys(await readSubcollection(groupId, "sharedDays"))).toEqual([`${ownerId}_${TODAY}`]);
  });

  test("keeps only the weights that still have a viewer", async () => {
    expect(Object.keys(await readSubcollection(groupId, "sharedWeights"))).toEqual([ownerId]);
  });

  test("restores no weight sharing when the user joins again", async () => {
    await server.joinGroup(memberId, (await readGroup(groupId)).code);
    expect(await readSubcollection(groupId, "memberships")).toMatchObject({
      [ownerId]: { weightViewerIds: [otherMemberId] },
      [memberId]: { weightViewerIds: [] },
      [otherMemberId]: { weightViewerIds: [] },
    });
  });

  test("when repeated, deletes only the days that an interrupted call left", async () => {
    const expectedTree = await readGroupTree(groupId);
    await writeSharedDay(groupId, memberId);
    await endMembership(memberId);
    expect(await readGroupTree(groupId)).toEqual(expectedTree);
  });
});

describe("leaving", () => {
  test("by an ordinary member changes no role", async () => {
    await leaveGroup(memberId);
    expect(await readRoles()).toEqual({ [ownerId]: "owner", [otherMemberId]: "member" });
  });

  test("by the owner passes the role to the earliest remaining member", async () => {
    await leaveGroup(ownerId);
    expect(await readRoles()).toEqual({ [memberId]: "owner", [otherMemberId]: "member" });
  });

  test("by the owner and their successor in parallel leaves one owner", async () => {
    await Promise.all([ownerId, memberId].map(leaveGroup));
    expect(await readRoles()).toEqual({ [otherMemberId]: "owner" });
  });

  test("by the last member deletes the group and its code", async () => {
    await writeSharedDay(groupId, otherMemberId);
    for (const userId of [ownerId, memberId, otherMemberId]) await leaveGroup(userId);

    expect(await readGroupTree(groupId)).toEqual({
      group: undefined,
      memberships: {},
      sharedDays: {},
      sharedWeights: {},
    });
    expect((await firestore.doc(`joinCodes/${code}`).get()).exists).toBe(false);
  });

  test("deletes more days than one batch holds", async () => {
    const batch = firestore.batch();
    const sharedDays = firestore.collection(`groups/${groupId}/sharedDays`);
    for (let index = 0; index < 401; index++) batch.create(sharedDays.doc(), { userId: memberId });
    await batch.commit();

    await leaveGroup(memberId);

    expect(await readSubcollection(groupId, "sharedDays")).toEqual({});
  });

  test("keeps the user's documents in another group", async () => {
    const pair = await server.createGroup([ownerId, memberId], "pair");
    await writeSharedDay(pair.groupId, memberId);
    await shareWeight(pair.groupId, memberId, [ownerId]);
    const expectedTree = await readGroupTree(pair.groupId);

    await leaveGroup(memberId);

    expect(await readGroupTree(pair.groupId)).toEqual(expectedTree);
  });

  test("refuses a groupId that is a path", async () => {
    const request = { groupId: `${groupId}/memberships/${ownerId}` };
    expect(await getOutcome(server.callFunction("leaveGroup", memberId, request))).toBe("invalidRequest");
  });
});

describe("removal", () => {
  test("revokes the code that the removed member knows", async () => {
    await removeMember(memberId);
    expect(await getOutcome(server.joinGroup(memberId, code))).toBe("codeNotFound");
  });

  test("by an ordinary member is refused", async () => {
    expect(await getOutcome(removeMember(otherMemberId, memberId))).toBe("notOwner");
  });

  test("by a non-member is refused", async () => {
    expect(await getOutcome(removeMember(memberId, createUserId()))).toBe("notMember");
  });

  test("of the caller is refused", async () => {
    expect(await getOutcome(removeMember(ownerId))).toBe("cannotRemoveSelf");
  });
});

describe("account deletion", () => {
  test("leaves every group and passes on the owner role", async () => {
    const pair = await server.createGroup([ownerId], "pair");

    await deletePartnerData(server.services, ownerId);

    expect(await readGroup(pair.groupId)).toBeUndefined();
    expect(await readRoles()).toEqual({ [memberId]: "owner", [otherMemberId]: "member" });
  });

  test("deletes only the nudges that the user sent or received", async () => {
    await server.callFunction("sendNudge", memberId, { toUserId: ownerId });
    await server.callFunction("sendNudge", ownerId, { toUserId: memberId });
    await server.callFunction("sendNudge", otherMemberId, { toUserId: ownerId });

    await deletePartnerData(server.services, memberId);

    expect(await readNudgesTo(memberId)).toEqual([]);
    expect(await readNudgesTo(ownerId)).toMatchObject([{ fromUserId: otherMemberId }]);
  });
});
