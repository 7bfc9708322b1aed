import { MAX_GROUPS_PER_USER } from "@steadyplate/contracts/groups";
import { millisecondsInWeek } from "date-fns/constants";
import { Timestamp } from "firebase-admin/firestore";

import { createUserId } from "../emulators";
import {
  countOutcomes,
  createPartnerServer,
  getOutcome,
  PAIR_REQUEST,
  PROFILE,
  readGroup,
  readSubcollection,
} from "./groupFixtures";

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
  const { groupId } = await callFunction("createGroup", createUserId(), PAIR_REQUEST);
  expect(await readGroup(groupId)).toMatchObject({ kind: "pair", name: null });
});

test.each([
  { kind: "team" },
  { name: undefined },
  { name: "n".repeat(41) },
  { displayName: " " },
  { displayName: "Sam\nOwner" },
  { displayName: "\u200B\u200D" },
  { displayName: "\u3164" },
  { displayName: "Sam\u202EayaM" },
  { name: "\u2800" },
  { timeZone: "Mars/Olympus" },
])("refuses %p", async fields => {
  const request = { ...PAIR_REQUEST, kind: "group", name: "Runners", ...fields };
  expect(await getOutcome(callFunction("createGroup", createUserId(), request))).toBe("invalidRequest");
});

test.each(["Tomás", "李", "علی\u200Cرضا", "🏃\u200D♀\uFE0F"])("accepts the displayName %s", async displayName => {
  const request = { ...PAIR_REQUEST, displayName };
  expect(await getOutcome(callFunction("createGroup", createUserId(), request))).toBe("accepted");
});

test("creates a group for each request without a requestId, as in app version 1.0", async () => {
  const userId = createUserId();
  const first = await callFunction("createGroup", userId, { ...PROFILE, kind: "pair" });
  const second = await callFunction("createGroup", userId, { ...PROFILE, kind: "pair" });
  expect(second.groupId).not.toBe(first.groupId);
});

describe("a repeated requestId", () => {
  test("returns the same group and code, also in parallel", async () => {
    const userId = createUserId();
    const [first, second] = await Promise.all([1, 2].map(() => callFunction("createGroup", userId, PAIR_REQUEST)));
    expect(second).toEqual(first);
  });

  test("applies a name that was corrected before the retry", async () => {
    const userId = createUserId();
    const request = { ...PAIR_REQUEST, kind: "group", name: "Runers" };
    const { groupId } = await callFunction("createGroup", userId, request);
    await callFunction("createGroup", userId, { ...request, name: "Runners" });
    expect(await readGroup(groupId)).toMatchObject({ name: "Runners" });
  });

  test("is refused once someone has joined", async () => {
    const userId = createUserId();
    const { code } = await callFunction("createGroup", userId, PAIR_REQUEST);
    await joinGroup(createUserId(), code);
    expect(await getOutcome(callFunction("createGroup", userId, PAIR_REQUEST))).toBe("already-exists");
  });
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
  ["createGroup", PAIR_REQUEST],
  ["joinGroup", { ...PROFILE, code: "ABC234" }],
  ["leaveGroup", { groupId: "group1" }],
  ["renewJoinCode", { groupId: "group1" }],
  ["removeGroupMember", { groupId: "group1", memberId: "user1" }],
  ["reportMemberName", { groupId: "group1", memberId: "user1" }],
])("%s refuses a signed-out caller", async (name, request) => {
  expect(await getOutcome(callFunction(name, null, request))).toBe("unauthenticated");
});
