import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { millisecondsInDay } from "date-fns/constants";
import { collection, deleteDoc, getDocs, query, setDoc, where } from "firebase/firestore";

import { getLocalDate } from "../../src/shared/getLocalDate";
import {
  getClient,
  getReference,
  GROUP_ACTORS,
  MEMBERS,
  omitField,
  seedGroup,
  testAccessMatrix,
} from "./rulesFixtures";

function getUtcDate(offsetDayCount) {
  return getLocalDate(Date.now() + offsetDayCount * millisecondsInDay, "UTC");
}

const TODAY = getUtcDate(0);
const COLLECTION_PATH = "groups/group1/sharedDays";
const SHARED_DAY = { userId: "owner", date: TODAY, checkedIn: true, scorePoints: 105 };

function writeSharedDay(data, sharedDayId = `${data.userId}_${data.date}`, actor = "owner") {
  return setDoc(getReference(actor, `${COLLECTION_PATH}/${sharedDayId}`), data);
}

beforeEach(seedGroup);

testAccessMatrix({
  path: `${COLLECTION_PATH}/owner_${TODAY}`,
  data: SHARED_DAY,
  changes: { checkedIn: false },
  actors: GROUP_ACTORS,
  allowedActors: { get: MEMBERS, list: MEMBERS, create: ["owner"], update: ["owner"], delete: ["owner"] },
});

test.each([
  { scorePoints: 0 },
  { scorePoints: 135 },
  { scorePoints: 97.5 },
  { hasPace: true },
  { date: getUtcDate(-12) },
  { date: getUtcDate(1) },
])("allows %p", fields => assertSucceeds(writeSharedDay({ ...SHARED_DAY, ...fields })));

test.each([
  { weightKg: 70 },
  { scorePoints: -1 },
  { scorePoints: 136 },
  { scorePoints: NaN },
  { scorePoints: "105" },
  { checkedIn: "true" },
  { hasPace: 1 },
  { date: getUtcDate(-14) },
  { date: getUtcDate(3) },
  { date: "1900-01-01" },
  { date: "2099-12-31" },
  { date: "2027-02-29" },
  { date: "2027-01-00" },
  { date: "2027-13-01" },
  { date: "08-01-2027" },
])("denies %p", fields => assertFails(writeSharedDay({ ...SHARED_DAY, ...fields })));

test.each(Object.keys(SHARED_DAY))("denies a day without %s", fieldName =>
  assertFails(writeSharedDay(omitField(SHARED_DAY, fieldName), `owner_${TODAY}`)),
);

test.each([
  ["otherMember", `otherMember_${TODAY}`],
  ["otherMember", `owner_${TODAY}`],
  ["owner", `otherMember_${TODAY}`],
  ["owner", `owner_${getUtcDate(-1)}`],
  ["owner", "owner"],
])("denies userId %s under the id %s", (userId, sharedDayId) =>
  assertFails(writeSharedDay({ ...SHARED_DAY, userId }, sharedDayId)),
);

test.each(["nonMember", "formerMember"])("%s cannot write a day of their own", userId =>
  assertFails(writeSharedDay({ ...SHARED_DAY, userId }, `${userId}_${TODAY}`, userId)),
);

test("the owner can delete a day that does not exist", () =>
  assertSucceeds(deleteDoc(getReference("owner", `${COLLECTION_PATH}/owner_${TODAY}`))));

test("a member can query a date range", async () => {
  await writeSharedDay(SHARED_DAY);
  await writeSharedDay({ ...SHARED_DAY, date: getUtcDate(-5) });
  const sharedDays = collection(getClient("otherMember"), COLLECTION_PATH);

  const { docs } = await getDocs(
    query(sharedDays, where("date", ">=", getUtcDate(-4)), where("date", "<=", getUtcDate(2))),
  );

  expect(docs.map(snapshot => snapshot.data())).toEqual([SHARED_DAY]);
});
