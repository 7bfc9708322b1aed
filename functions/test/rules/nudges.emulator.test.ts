import { assertFails } from "@firebase/rules-unit-testing";
import { collection, getDocs, query, where } from "firebase/firestore";

import { getClient, GROUP_ACTORS, seedGroup, testAccessMatrix, writeAsServer } from "./rulesFixtures";

const PATH = "nudges/owner_otherMember_2027-01-08";
const NUDGE = { fromUserId: "owner", toUserId: "otherMember", date: "2027-01-08", sentAt: new Date(0) };

beforeEach(seedGroup);

testAccessMatrix({ path: PATH, data: NUDGE, actors: GROUP_ACTORS, allowedActors: { get: ["owner", "otherMember"] } });

describe.each(["fromUserId", "toUserId"])("a query by %s and date", fieldName => {
  function queryNudges(actor) {
    const nudges = collection(getClient(actor), "nudges");
    return getDocs(query(nudges, where(fieldName, "==", NUDGE[fieldName]), where("date", ">=", "2027-01-07")));
  }

  beforeEach(() => writeAsServer({ [PATH]: NUDGE }));

  test("is allowed for that user", async () => {
    expect((await queryNudges(NUDGE[fieldName])).size).toBe(1);
  });

  test.each(GROUP_ACTORS.filter(actor => actor !== NUDGE[fieldName]))("is denied for %s", actor =>
    assertFails(queryNudges(actor)),
  );
});
