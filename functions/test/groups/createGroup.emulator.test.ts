import { MAX_GROUPS_PER_USER } from "@steadyplate/contracts/groups";
import { millisecondsInWeek } from "date-fns/constants";
import { Timestamp } from "firebase-admin/firestore";

import { createUserId } from "../emulators";
import { countOutcomes, createPartnerServer, getOutcome, PROFILE, readGroup, readSubcollection } from "./groupFixtures";

const { callFunction, clock, createGroup, joinGroup } = createPartnerServer();

async function createUserInGroups(groupCount) {
  const userId = createUserId();
  for (let index = 0; index < groupCount; index++) await createGroup([userId]);
  return userId;
}

test("a new group holds its creator and a code that expires in 7 days", async () => {
  const userId = createUserId();
  const { groupId, code } = await createGroup([userId]);

  expect(await readGroup(groupId)).toEqual({
    kind: "group",
    name: "Runners",
    memberIds: [userId],
    code,
    codeExpiresAt: clock.getTimeMs() + millisecondsInWeek,
    createdAt: clock.getTimeMs(),
  });
});

test("the creator is the owner and shares their weight with nobody", async () => {
  const userId = createUserId();
  const { groupId } = await createGroup([userId]);

  expect(await readSubcollection(groupId, "memberships")).toEqual({
    [userId]: { ...PROFILE, role: "owner", weightViewerIds: [], joinedAt: Timestamp.fromMillis(clock.getTimeMs()) },
  });
});

test("a pair has no name", async () => {
  const { groupId } = await callFunction("createGroup", createUserId(), { ...PROFILE, kind: "pair" });
  expect(await readGroup(groupId)).toMatchObject({ kind: "pair", name: null });
});

test.each([
  { kind: "team" },
  { name: undefined },
  { name: "n".repeat(41) },
  { displayName: " " },
  { displayName: "Sam\nOwner" },
  { timeZone: "Mars/Olympus" },
])("refuses %p", async fields => {
  const request = { ...PROFILE, kind: "group", name: "Runners", ...fields };
  expect(await getOutcome(callFunction("createGroup", createUserId(), request))).toBe("invalidRequest");
});

test("parallel requests cannot exceed the limit on groups per user", async () => {
  const userId = await createUserInGroups(MAX_GROUPS_PER_USER - 1);
  const calls = Array.from({ length: 3 }, () => createGroup([userId]));
  expect(await countOutcomes(calls)).toEqual({ accepted: 1, tooManyGroups: 2 });
});

test("a user at the limit on groups cannot join another", async () => {
  const userId = await createUserInGroups(MAX_GROUPS_PER_USER);
  const { code } = await createGroup();
  expect(await getOutcome(joinGroup(userId, code))).toBe("tooManyGroups");
});

test.each([
  ["createGroup", { ...PROFILE, kind: "pair" }],
  ["joinGroup", { ...PROFILE, code: "ABC234" }],
  ["leaveGroup", { groupId: "group1" }],
  ["renewJoinCode", { groupId: "group1" }],
  ["removeGroupMember", { groupId: "group1", memberId: "user1" }],
])("%s refuses a signed-out caller", async (name, request) => {
  expect(await getOutcome(callFunction(name, null, request))).toBe("unauthenticated");
});
