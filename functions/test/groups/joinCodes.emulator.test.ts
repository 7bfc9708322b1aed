import crypto from "node:crypto";

import { JOIN_CODE_ALPHABET } from "@steadyplate/contracts/groups";
import { millisecondsInWeek } from "date-fns/constants";

import { clearExpiredJoinCodes } from "../../src/features/groups/clearExpiredJoinCodes";
import { generateJoinCode } from "../../src/features/groups/joinCodes";
import { createUserId, firestore } from "../emulators";
import { createPartnerServer, createUserIds, getOutcome, readGroup } from "./groupFixtures";

let server, ownerId, memberId, groupId, code;
beforeEach(async () => {
  // Earlier than the clock of any other test file, so that `clearExpiredJoinCodes` does not clear their codes.
  server = createPartnerServer("2001-01-01T00:00:00Z");
  [ownerId, memberId] = createUserIds(2);
  ({ groupId, code } = await server.createGroup([ownerId, memberId]));
});
afterEach(() => jest.restoreAllMocks());

function renewJoinCode(userId = ownerId) {
  return server.callFunction("renewJoinCode", userId, { groupId });
}

test("codes are 6 characters drawn from 32 unambiguous symbols", () => {
  const codes = Array.from({ length: 1_000 }, generateJoinCode);
  expect(codes.filter(generatedCode => !/^[A-HJ-NP-Z2-9]{6}$/.test(generatedCode))).toEqual([]);
  expect(new Set(codes.join("")).size).toBe(32);
});

test("a generated code that is in use is generated again", async () => {
  const randomInt = jest.spyOn(crypto, "randomInt");
  for (const symbol of code) randomInt.mockReturnValueOnce(JOIN_CODE_ALPHABET.indexOf(symbol));

  const invitation = await server.createGroup();

  expect(randomInt.mock.calls.length).toBeGreaterThan(code.length);
  expect(invitation.code).not.toBe(code);
});

describe("renewJoinCode", () => {
  test("revokes the previous code", async () => {
    await renewJoinCode();
    expect(await getOutcome(server.joinGroup(createUserId(), code))).toBe("codeNotFound");
  });

  test("issues a code that is valid for 7 more days", async () => {
    server.clock.advanceTime(millisecondsInWeek);
    const invitation = await renewJoinCode();
    server.clock.advanceTime(millisecondsInWeek - 1);
    expect(await server.joinGroup(createUserId(), invitation.code)).toEqual({ groupId });
  });

  test.each([
    [19, "accepted"],
    [20, "dailyLimitReached"],
  ])("after %d codes in a day gives %s", async (codeCount, expectedOutcome) => {
    // `createGroup` has already counted one code.
    for (let index = 1; index < codeCount; index++) await renewJoinCode();
    expect(await getOutcome(renewJoinCode())).toBe(expectedOutcome);
  });

  test("refuses an ordinary member", async () => {
    expect(await getOutcome(renewJoinCode(memberId))).toBe("notOwner");
  });

  test("refuses a non-member", async () => {
    expect(await getOutcome(renewJoinCode(createUserId()))).toBe("notMember");
  });
});

describe("clearExpiredJoinCodes", () => {
  function clearCodesAfter(elapsedMs) {
    server.clock.advanceTime(elapsedMs);
    return clearExpiredJoinCodes(server.services);
  }

  test("keeps a code that has not expired", async () => {
    await clearCodesAfter(millisecondsInWeek - 1);
    expect(await server.joinGroup(createUserId(), code)).toEqual({ groupId });
  });

  test("clears an expired code and keeps the members", async () => {
    await clearCodesAfter(millisecondsInWeek);
    expect(await readGroup(groupId)).toMatchObject({ code: null, codeExpiresAt: null, memberIds: [ownerId, memberId] });
  });

  test("leaves the owner able to issue a new code", async () => {
    await clearCodesAfter(millisecondsInWeek);
    const invitation = await renewJoinCode();
    expect(await server.joinGroup(createUserId(), invitation.code)).toEqual({ groupId });
  });

  test("keeps the group's current code when it clears an earlier one", async () => {
    await firestore.collection("joinCodes").add({ groupId, expiresAt: new Date(0) });
    await clearCodesAfter(0);
    expect((await readGroup(groupId)).code).toBe(code);
  });

  test("deletes more than one page of codes", async () => {
    const joinCodes = firestore.collection("joinCodes");
    await Promise.all(Array.from({ length: 101 }, () => joinCodes.add({ groupId: "deleted", expiresAt: new Date(0) })));
    await clearCodesAfter(0);
    expect((await joinCodes.where("groupId", "==", "deleted").get()).size).toBe(0);
  });
});
