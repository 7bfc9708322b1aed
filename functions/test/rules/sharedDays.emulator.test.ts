import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { collection, deleteDoc, getDocs, query, setDoc, where } from "firebase/firestore";

import {
  getClient,
  getReference,
  GROUP_ACTORS,
  MEMBERS,
  omitField,
  seedGroup,
  testAccessMatrix,
} from "./rulesFixtures";

const COLLECTION_PATH = "groups/group1/sharedDays";
const SHARED_DAY = { userId: "owner", date: "2027-01-08", checkedIn: true, scorePoints: 105 };

function writeSharedDay(data, sharedDayId = `${data.userId}_${data.date}`, actor = "owner") {
  return setDoc(getReference(actor, `${COLLECTION_PATH}/${sharedDayId}`), data);
}

beforeEach(seedGroup);

testAccessMatrix({
  path: `${COLLECTION_PATH}/owner_2027-01-08`,
  data: SHARED_DAY,
  changes: { checkedIn: false },
  actors: GROUP_ACTORS,
  allowedActors: { get: MEMBERS, list: MEMBERS, create: ["owner"], update: ["owner"], delete: ["owner"] },
});

test.each([{ scorePoints: 0 }, { scorePoints: 135 }, { scorePoints: 97.5 }, { date: "2028-02-29" }])(
  "allows %p",
  fields => assertSucceeds(writeSharedDay({ ...SHARED_DAY, ...fields })),
);

test.each([
  { weightKg: 70 },
  { scorePoints: -1 },
  { scorePoints: 136 },
  { scorePoints: NaN },
  { scorePoints: "105" },
  { checkedIn: "true" },
  { date: "2027-02-29" },
  { date: "2027-01-00" },
  { date: "2027-13-01" },
  { date: "08-01-2027" },
])("denies %p", fields => assertFails(writeSharedDay({ ...SHARED_DAY, ...fields })));

test.each(Object.keys(SHARED_DAY))("denies a day without %s", fieldName =>
  assertFails(writeSharedDay(omitField(SHARED_DAY, fieldName), "owner_2027-01-08")),
);

test.each([
  ["otherMember", "otherMember_2027-01-08"],
  ["otherMember", "owner_2027-01-08"],
  ["owner", "otherMember_2027-01-08"],
  ["owner", "owner_2027-01-09"],
  ["owner", "owner"],
])("denies userId %s under the id %s", (userId, sharedDayId) =>
  assertFails(writeSharedDay({ ...SHARED_DAY, userId }, sharedDayId)),
);

test.each(["stranger", "formerMember"])("%s cannot write a day of their own", userId =>
  assertFails(writeSharedDay({ ...SHARED_DAY, userId }, `${userId}_2027-01-08`, userId)),
);

test("the owner can delete a day that does not exist", () =>
  assertSucceeds(deleteDoc(getReference("owner", `${COLLECTION_PATH}/owner_2027-01-08`))));

test("a member can query a date range", async () => {
  await writeSharedDay(SHARED_DAY);
  await writeSharedDay({ ...SHARED_DAY, date: "2027-01-03" });
  const sharedDays = collection(getClient("otherMember"), COLLECTION_PATH);

  const { docs } = await getDocs(
    query(sharedDays, where("date", ">=", "2027-01-04"), where("date", "<=", "2027-01-10")),
  );

  expect(docs.map(snapshot => snapshot.data())).toEqual([SHARED_DAY]);
});
