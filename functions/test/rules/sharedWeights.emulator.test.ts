import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { deleteDoc, getDoc, setDoc, updateDoc } from "firebase/firestore";

import {
  getReference,
  GROUP_ACTORS,
  MEMBERS,
  omitField,
  seedGroup,
  testAccessMatrix,
  writeAsServer,
} from "./rulesFixtures";

const PATH = "groups/group1/sharedWeights/owner";
const SHARED_WEIGHT = { date: "2027-01-08", weightKg: 70.2 };

function writeSharedWeight(data = SHARED_WEIGHT) {
  return setDoc(getReference("owner", PATH), data);
}

function setViewers(weightViewerIds) {
  return updateDoc(getReference("owner", "groups/group1/memberships/owner"), { weightViewerIds });
}

function removeMemberId(userId) {
  return writeAsServer({ "groups/group1": { memberIds: MEMBERS.filter(memberId => memberId !== userId) } });
}

beforeEach(seedGroup);

testAccessMatrix({
  path: PATH,
  data: SHARED_WEIGHT,
  changes: { weightKg: 70 },
  actors: GROUP_ACTORS,
  allowedActors: { get: ["owner", "permittedViewer"], create: ["owner"], update: ["owner"], delete: ["owner"] },
});

test.each([20, 400])("allows %d kg", weightKg => assertSucceeds(writeSharedWeight({ ...SHARED_WEIGHT, weightKg })));

test.each([
  { weightKg: 19.9 },
  { weightKg: 400.1 },
  { weightKg: NaN },
  { weightKg: "70" },
  { date: "2027-04-31" },
  { date: 20270108 },
  { userId: "otherMember" },
])("denies %p", fields => assertFails(writeSharedWeight({ ...SHARED_WEIGHT, ...fields })));

test.each(Object.keys(SHARED_WEIGHT))("denies a weight without %s", fieldName =>
  assertFails(writeSharedWeight(omitField(SHARED_WEIGHT, fieldName))),
);

describe("with a stored weight", () => {
  beforeEach(() => writeSharedWeight());

  test("adding a viewer grants them access", async () => {
    await setViewers(["otherMember"]);
    expect((await getDoc(getReference("otherMember", PATH))).data()).toEqual(SHARED_WEIGHT);
  });

  test("removing a viewer ends their access", async () => {
    await setViewers(["otherMember"]);
    await assertFails(getDoc(getReference("permittedViewer", PATH)));
  });

  test("a former member has no access even while listed as a viewer", async () => {
    await removeMemberId("permittedViewer");
    await assertFails(getDoc(getReference("permittedViewer", PATH)));
  });

  describe.each([
    ["without viewers", () => setViewers([])],
    ["after leaving", () => removeMemberId("owner")],
  ])("%s", (_description, changeState) => {
    beforeEach(changeState);

    test("the owner cannot write it", () => assertFails(writeSharedWeight()));

    test("the owner can delete it", () => assertSucceeds(deleteDoc(getReference("owner", PATH))));
  });
});
