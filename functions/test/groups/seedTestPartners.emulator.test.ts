import { sharedDayDocumentSchema } from "@steadyplate/contracts/groups";

import { createTestPartnerFunctions } from "../../dev/partners";
import { createUserId, runCallable } from "../emulators";
import {
  createPartnerServer,
  readGroup,
  readGroupTree,
  readNudgesTo,
  readSubcollection,
  TODAY,
  updateMembership,
} from "./groupFixtures";

const { services, callFunction, joinGroup } = createPartnerServer();

let userId, pairId, groupId;

function seedTestPartners() {
  return runCallable(createTestPartnerFunctions(services).seedTestPartners, userId, { timeZone: "Europe/Berlin" });
}

beforeEach(async () => {
  userId = createUserId();
  ({ pairId, groupId } = await seedTestPartners());
});

test("the friend in the pair shares their weight with the caller", async () => {
  const { group, memberships, sharedWeights } = await readGroupTree(pairId);
  const [, partnerId] = group.memberIds;
  expect(memberships[partnerId].weightViewerIds).toEqual([userId]);
  expect(sharedWeights).toEqual({ [partnerId]: { date: TODAY, weightKg: 68.4 } });
});

test("the group has days from Monday through today", async () => {
  const sharedDays = Object.values(await readSubcollection(groupId, "sharedDays"));
  const dates = new Set(sharedDays.map(sharedDay => sharedDayDocumentSchema.parse(sharedDay).date));
  expect([...dates]).toEqual(["2027-01-04", "2027-01-05", "2027-01-06", "2027-01-07", TODAY]);
});

test("some partners have checked in today and some have not", async () => {
  const sharedDays = Object.values(await readSubcollection(groupId, "sharedDays"));
  const checkIns = sharedDays.filter(({ date }) => date === TODAY).map(({ checkedIn }) => checkedIn);
  expect(checkIns.sort()).toEqual([false, false, true, true]);
});

test("the caller has one nudge for today", async () => {
  expect(await readNudgesTo(userId)).toMatchObject([{ date: TODAY }]);
});

test("another account can join with the group's code", async () => {
  expect(await joinGroup(createUserId(), (await readGroup(groupId)).code)).toEqual({ groupId });
});

test("a second call keeps the caller's changes", async () => {
  await updateMembership(groupId, userId, { displayName: "Renamed" });
  await callFunction("removeGroupMember", userId, { groupId, memberId: (await readGroup(groupId)).memberIds[1] });
  const expectedTree = await readGroupTree(groupId);

  expect(await seedTestPartners()).toEqual({ pairId, groupId });
  expect(await readGroupTree(groupId)).toEqual(expectedTree);
});
