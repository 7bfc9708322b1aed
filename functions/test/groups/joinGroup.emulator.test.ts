import { millisecondsInHour, millisecondsInWeek } from "date-fns/constants";

import { createUserId } from "../emulators";
import {
  countOutcomes,
  createPartnerServer,
  createUserIds,
  getOutcome,
  PROFILE,
  readGroup,
  readGroupTree,
  readSubcollection,
  shareWeight,
} from "./groupFixtures";

const WRONG_CODE = "ZZZZZZ";

let server;
beforeEach(() => {
  server = createPartnerServer();
});

test("a joiner is an ordinary member who shares their weight with nobody, whatever the request holds", async () => {
  const [ownerId, userId] = createUserIds(2);
  const { groupId, code } = await server.createGroup([ownerId]);
  const request = { code, displayName: " Maya ", timeZone: "Asia/Tokyo", role: "owner", weightViewerIds: [ownerId] };

  const response = await server.callFunction("joinGroup", userId, request);

  const memberships = await readSubcollection(groupId, "memberships");
  expect(response).toEqual({ groupId });
  expect(memberships[userId]).toMatchObject({
    displayName: "Maya",
    timeZone: "Asia/Tokyo",
    role: "member",
    weightViewerIds: [],
  });
});

test("a code is accepted in lower case and with spaces", async () => {
  const { groupId, code } = await server.createGroup();
  const typedCode = ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase();
  expect(await server.joinGroup(createUserId(), typedCode)).toEqual({ groupId });
});

test.each(["ABC23", "ABC2345", "ABC230", "AB/234"])("refuses the malformed code %s", async code => {
  expect(await getOutcome(server.joinGroup(createUserId(), code))).toBe("invalidRequest");
});

test.each([
  [millisecondsInWeek - 1, "accepted"],
  [millisecondsInWeek, "codeExpired"],
])("joining %d ms after the code was issued gives %s", async (elapsedMs, expectedOutcome) => {
  const { code } = await server.createGroup();
  server.clock.advanceTime(elapsedMs);
  expect(await getOutcome(server.joinGroup(createUserId(), code))).toBe(expectedOutcome);
});

describe("capacity", () => {
  test("9 members and 10 parallel joins give 10 members", async () => {
    const { groupId, code } = await server.createGroup(createUserIds(9));

    const outcomes = await countOutcomes(createUserIds(10).map(userId => server.joinGroup(userId, code)));

    const { group, memberships } = await readGroupTree(groupId);
    expect(outcomes).toEqual({ accepted: 1, groupFull: 9 });
    expect(group.memberIds).toHaveLength(10);
    expect(Object.keys(memberships).sort()).toEqual([...group.memberIds].sort());
  });

  test("9 parallel joins to a new group all succeed", async () => {
    const { groupId, code } = await server.createGroup();
    await Promise.all(createUserIds(9).map(userId => server.joinGroup(userId, code)));
    expect((await readGroup(groupId)).memberIds).toHaveLength(10);
  });

  test.each([
    [1, "accepted"],
    [2, "groupFull"],
  ])("joining a pair of %d gives %s", async (memberCount, expectedOutcome) => {
    const { code } = await server.createGroup(createUserIds(memberCount), "pair");
    expect(await getOutcome(server.joinGroup(createUserId(), code))).toBe(expectedOutcome);
  });
});

test("joining twice changes nothing, even when the group is full", async () => {
  const [ownerId, memberId] = createUserIds(2);
  const { groupId, code } = await server.createGroup([ownerId, memberId], "pair");
  await shareWeight(groupId, ownerId, [memberId]);
  const expectedTree = await readGroupTree(groupId);
  server.clock.advanceTime(1_000);

  await server.callFunction("joinGroup", ownerId, { ...PROFILE, code, displayName: "Renamed" });

  expect(await readGroupTree(groupId)).toEqual(expectedTree);
});

describe("two friends", () => {
  test.each([
    ["pair", "pair", "alreadyPaired"],
    ["pair", "group", "accepted"],
    ["group", "pair", "accepted"],
  ])("who share a %s and form a %s get %s", async (existingKind, newKind, expectedOutcome) => {
    const [userId, partnerId] = createUserIds(2);
    await server.createGroup([userId, partnerId], existingKind);
    const { code } = await server.createGroup([partnerId], newKind);
    expect(await getOutcome(server.joinGroup(userId, code))).toBe(expectedOutcome);
  });

  test("who enter each other's codes in parallel form one pair", async () => {
    const userIds = createUserIds(2);
    const pairs = await Promise.all(userIds.map(userId => server.createGroup([userId], "pair")));
    const calls = [server.joinGroup(userIds[0], pairs[1].code), server.joinGroup(userIds[1], pairs[0].code)];
    expect(await countOutcomes(calls)).toEqual({ accepted: 1, alreadyPaired: 1 });
  });
});

test.each([
  ["pair", "codeNotFound"],
  ["group", "accepted"],
])("the code of a %s that a member has left gives %s", async (kind, expectedOutcome) => {
  const [ownerId, memberId] = createUserIds(2);
  const { groupId, code } = await server.createGroup([ownerId, memberId], kind);
  await server.callFunction("leaveGroup", memberId, { groupId });
  expect(await getOutcome(server.joinGroup(createUserId(), code))).toBe(expectedOutcome);
});

describe("wrong codes", () => {
  let userId, code;
  beforeEach(async () => {
    userId = createUserId();
    ({ code } = await server.createGroup());
  });

  async function submitWrongCodes(attemptCount) {
    for (let index = 0; index < attemptCount; index++) {
      expect(await getOutcome(server.joinGroup(userId, WRONG_CODE))).toBe("codeNotFound");
    }
  }

  test.each([
    [9, "accepted"],
    [10, "tooManyAttempts"],
  ])("the correct code after %d wrong ones gives %s", async (attemptCount, expectedOutcome) => {
    await submitWrongCodes(attemptCount);
    expect(await getOutcome(server.joinGroup(userId, code))).toBe(expectedOutcome);
  });

  test("the limit ends after an hour", async () => {
    await submitWrongCodes(10);
    server.clock.advanceTime(millisecondsInHour);
    expect(await getOutcome(server.joinGroup(userId, code))).toBe("accepted");
  });

  test("the limit does not affect another account", async () => {
    await submitWrongCodes(10);
    expect(await getOutcome(server.joinGroup(createUserId(), code))).toBe("accepted");
  });

  test("a correct code neither adds to the count nor resets it", async () => {
    await submitWrongCodes(9);
    await server.joinGroup(userId, code);
    await submitWrongCodes(1);
    expect(await getOutcome(server.joinGroup(userId, WRONG_CODE))).toBe("tooManyAttempts");
  });

  test("parallel attempts cannot exceed the limit", async () => {
    await submitWrongCodes(8);
    const calls = Array.from({ length: 6 }, () => server.joinGroup(userId, WRONG_CODE));
    expect(await countOutcomes(calls)).toEqual({ codeNotFound: 2, tooManyAttempts: 4 });
  });
});
