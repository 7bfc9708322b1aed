import { nudgeDocumentSchema } from "@steadyplate/contracts/nudges";
import { millisecondsInHour } from "date-fns/constants";
import { FieldValue } from "firebase-admin/firestore";

import { createUserId, firestore } from "../emulators";
import {
  countOutcomes,
  createPartnerServer,
  createUserIds,
  getOutcome,
  readNudgesTo,
  TODAY,
  updateMembership,
  writeSharedDay,
} from "../groups/groupFixtures";

// The clock starts at 12:00 UTC on TODAY, which is 01:00 on TOMORROW in Auckland.
const YESTERDAY = "2027-01-07";
const TOMORROW = "2027-01-09";

let server, senderId, recipientId, otherMemberId, groupId;
beforeEach(async () => {
  server = createPartnerServer();
  [senderId, recipientId, otherMemberId] = createUserIds(3);
  ({ groupId } = await server.createGroup([senderId, recipientId, otherMemberId]));
});

function sendNudge(fromUserId = senderId, toUserId = recipientId) {
  return server.callFunction("sendNudge", fromUserId, { toUserId });
}

test("returns the date of the nudge", async () => {
  expect(await sendNudge()).toEqual({ date: TODAY });
});

test("stores a nudge for a partner who has not checked in", async () => {
  await sendNudge();

  const snapshot = await firestore.doc(`nudges/${senderId}_${recipientId}_${TODAY}`).get();
  expect(nudgeDocumentSchema.strict().parse(snapshot.data())).toEqual({
    fromUserId: senderId,
    toUserId: recipientId,
    date: TODAY,
    sentAt: server.clock.getTimeMs(),
  });
});

describe("sender and recipient", () => {
  test("refuses a signed-out caller", async () => {
    expect(await getOutcome(sendNudge(null))).toBe("unauthenticated");
  });

  test("refuses the caller as the recipient", async () => {
    expect(await getOutcome(sendNudge(senderId, senderId))).toBe("cannotNudgeSelf");
  });

  test("refuses a non-member as the sender", async () => {
    expect(await getOutcome(sendNudge(createUserId()))).toBe("notPartner");
  });

  test("refuses a partner's partner as the recipient", async () => {
    const nonMemberId = createUserId();
    await server.createGroup([recipientId, nonMemberId], "pair");
    expect(await getOutcome(sendNudge(senderId, nonMemberId))).toBe("notPartner");
  });

  test("refuses a former member as the sender", async () => {
    await server.callFunction("leaveGroup", senderId, { groupId });
    expect(await getOutcome(sendNudge())).toBe("notPartner");
  });
});

describe("check-in state", () => {
  test.each([
    [TODAY, true, "alreadyCheckedIn"],
    [TODAY, false, "accepted"],
    [YESTERDAY, true, "accepted"],
  ])("a shared day on %s with checkedIn %s gives %s", async (date, checkedIn, expectedOutcome) => {
    await writeSharedDay(groupId, recipientId, date, checkedIn);
    expect(await getOutcome(sendNudge())).toBe(expectedOutcome);
  });

  test.each([0, 1])("a check-in published only to the common group at index %d counts", async groupIndex => {
    const pair = await server.createGroup([senderId, recipientId], "pair");
    await writeSharedDay([groupId, pair.groupId].sort()[groupIndex], recipientId);
    expect(await getOutcome(sendNudge())).toBe("alreadyCheckedIn");
  });

  test.each([
    [TOMORROW, "checkInNotDue"],
    [TODAY, "accepted"],
    [YESTERDAY, "accepted"],
    [null, "accepted"],
  ])("a nextCheckInDate of %s gives %s", async (nextCheckInDate, expectedOutcome) => {
    await updateMembership(groupId, recipientId, { nextCheckInDate });
    expect(await getOutcome(sendNudge())).toBe(expectedOutcome);
  });
});

describe("daily limit", () => {
  test("10 parallel calls give one nudge", async () => {
    const outcomes = await countOutcomes(Array.from({ length: 10 }, () => sendNudge()));
    expect(outcomes).toEqual({ accepted: 1, alreadyNudged: 9 });
    expect(await readNudgesTo(recipientId)).toHaveLength(1);
  });

  test("a second common group allows no second nudge", async () => {
    await sendNudge();
    await server.createGroup([senderId, recipientId], "pair");
    expect(await getOutcome(sendNudge())).toBe("alreadyNudged");
  });

  test("the sender can still nudge another partner", async () => {
    await sendNudge();
    expect(await getOutcome(sendNudge(senderId, otherMemberId))).toBe("accepted");
  });

  test("another partner can still nudge the recipient", async () => {
    await sendNudge();
    expect(await getOutcome(sendNudge(otherMemberId))).toBe("accepted");
  });

  test("changing the sender's time zone opens no new day", async () => {
    await sendNudge();
    await updateMembership(groupId, senderId, { timeZone: "Pacific/Auckland" });
    expect(await getOutcome(sendNudge())).toBe("alreadyNudged");
  });
});

describe("with a recipient in Auckland", () => {
  beforeEach(() => updateMembership(groupId, recipientId, { timeZone: "Pacific/Auckland" }));

  test("a check-in on the sender's date does not count", async () => {
    await writeSharedDay(groupId, recipientId, TODAY);
    expect(await sendNudge()).toEqual({ date: TOMORROW });
  });

  test("a check-in on the recipient's date counts", async () => {
    await writeSharedDay(groupId, recipientId, TOMORROW);
    expect(await getOutcome(sendNudge())).toBe("alreadyCheckedIn");
  });

  test.each([
    [22, "alreadyNudged"],
    [23, "accepted"],
  ])("a second nudge %d hours after 01:00 local time gives %s", async (elapsedHours, expectedOutcome) => {
    await sendNudge();
    server.clock.advanceTime(elapsedHours * millisecondsInHour);
    expect(await getOutcome(sendNudge())).toBe(expectedOutcome);
  });
});

test.each([
  ["absent", FieldValue.delete()],
  ["unknown", "Mars/Olympus"],
])("uses UTC when the recipient's timeZone is %s", async (_description, timeZone) => {
  await updateMembership(groupId, recipientId, { timeZone });
  expect(await sendNudge()).toEqual({ date: TODAY });
});
