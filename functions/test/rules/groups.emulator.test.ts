import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  arrayUnion,
  collection,
  collectionGroup,
  deleteField,
  getDocs,
  query,
  updateDoc,
  where,
} from "firebase/firestore";

import { getClient, getReference, GROUP_ACTORS, MEMBERS, seedGroup, testAccessMatrix } from "./rulesFixtures";

beforeEach(seedGroup);

describe("groups", () => {
  function queryGroups(actor, constraint) {
    return getDocs(query(collection(getClient(actor), "groups"), constraint));
  }

  testAccessMatrix({
    path: "groups/group1",
    data: { kind: "group", name: "Runners", memberIds: MEMBERS },
    changes: { memberIds: arrayUnion("nonMember") },
    actors: GROUP_ACTORS,
    allowedActors: { get: MEMBERS },
  });

  test("a user can query their own groups", async () => {
    const { docs } = await queryGroups("owner", where("memberIds", "array-contains", "owner"));
    expect(docs.map(snapshot => snapshot.id)).toEqual(["group1"]);
  });

  test.each(["signedOut", "nonMember", "otherMember"])("%s cannot query another user's groups", actor =>
    assertFails(queryGroups(actor, where("memberIds", "array-contains", "owner"))),
  );

  test("a group cannot be found by its code", () =>
    assertFails(queryGroups("nonMember", where("code", "==", "ABC234"))));

  test.each(["memberships", "sharedDays", "sharedWeights"])("%s cannot be queried across groups", collectionId =>
    assertFails(getDocs(collectionGroup(getClient("owner"), collectionId))),
  );
});

describe("memberships", () => {
  const path = "groups/group1/memberships/owner";

  testAccessMatrix({
    path,
    data: { displayName: "Sam", weightViewerIds: [], role: "member", joinedAt: new Date(0) },
    changes: { weightViewerIds: ["otherMember"] },
    actors: GROUP_ACTORS,
    allowedActors: { get: MEMBERS, list: MEMBERS, update: ["owner"] },
  });

  test.each([
    ["a displayName of 40 characters", { displayName: "n".repeat(40) }],
    ["a displayName of 40 emoji", { displayName: "🏃".repeat(40) }],
    ["a displayName with a zero-width non-joiner", { displayName: "علی\u200Cرضا" }],
    ["a leap day as nextCheckInDate", { nextCheckInDate: "2028-02-29" }],
    ["every other member as a viewer", { weightViewerIds: arrayUnion("otherMember") }],
    ["no viewers", { weightViewerIds: [] }],
    ["a timeZone", { timeZone: "America/Argentina/Buenos_Aires" }],
    ["a nextCheckInDate", { nextCheckInDate: "2027-01-11" }],
    ["a weightStartDate", { weightStartDate: "2027-01-06" }],
    ["a weightRevocationStamp", { weightRevocationStamp: 1_799_000_000_000 }],
    ["a null nextCheckInDate", { nextCheckInDate: null }],
    ["deleting the optional fields", { timeZone: deleteField(), nextCheckInDate: deleteField() }],
  ])("allows %s", (_description, changes) => assertSucceeds(updateDoc(getReference("owner", path), changes)));

  test.each([
    ["a role", { role: "owner" }],
    ["deleting role", { role: deleteField() }],
    ["a joinedAt", { joinedAt: new Date(1) }],
    ["an extra field", { weightKg: 70 }],
    ["a blank displayName", { displayName: "  " }],
    ["a displayName of 41 characters", { displayName: "n".repeat(41) }],
    ["a displayName with a line break", { displayName: "Sam\nOwner" }],
    ["a displayName of zero-width characters", { displayName: "\u200B\u200D" }],
    ["a displayName of a Hangul filler", { displayName: "\u3164" }],
    ["a displayName with a direction override", { displayName: "Sam\u202EayaM" }],
    ["a numeric displayName", { displayName: 7 }],
    ["deleting displayName", { displayName: deleteField() }],
    ["a non-member as a viewer", { weightViewerIds: arrayUnion("nonMember") }],
    ["the owner as their own viewer", { weightViewerIds: ["owner"] }],
    ["a duplicate viewer", { weightViewerIds: ["otherMember", "otherMember"] }],
    ["weightViewerIds as a map", { weightViewerIds: { otherMember: true } }],
    ["deleting weightViewerIds", { weightViewerIds: deleteField() }],
    ["a timeZone of 65 characters", { timeZone: "Z".repeat(65) }],
    ["a numeric timeZone", { timeZone: 1 }],
    ["a malformed nextCheckInDate", { nextCheckInDate: "11/01/2027" }],
    ["a malformed weightStartDate", { weightStartDate: "today" }],
    ["a fractional weightRevocationStamp", { weightRevocationStamp: 1.5 }],
  ])("denies %s", (_description, changes) => assertFails(updateDoc(getReference("owner", path), changes)));

  test("denies a grant that was sent before the latest revocation", async () => {
    await updateDoc(getReference("owner", path), { weightViewerIds: [], weightRevocationStamp: 2 });
    const grant = { weightViewerIds: arrayUnion("otherMember"), weightRevocationStamp: 1 };
    await assertFails(updateDoc(getReference("owner", path), grant));
  });
});
