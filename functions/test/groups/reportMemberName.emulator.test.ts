import { createUserId, firestore } from "../emulators";
import { createPartnerServer, createUserIds, getOutcome, updateMembership } from "./groupFixtures";

let server, memberId, reporterId, groupId;
beforeEach(async () => {
  server = createPartnerServer();
  [memberId, reporterId] = createUserIds(2);
  ({ groupId } = await server.createGroup([memberId, reporterId]));
});

function reportName(callerId = reporterId, reportedId = memberId) {
  return server.callFunction("reportMemberName", callerId, { groupId, memberId: reportedId });
}

test("stores the member's and the group's names", async () => {
  await updateMembership(groupId, memberId, { displayName: "Rude name" });
  await reportName();
  const { docs } = await firestore.collection("nameReports").where("groupId", "==", groupId).get();
  expect(docs.map(snapshot => snapshot.data())).toMatchObject([
    { reporterId, memberId, displayName: "Rude name", groupName: "Runners" },
  ]);
});

test("logs only the report's path", async () => {
  await reportName();
  expect(server.services.logger.logError.mock.calls).toEqual([
    ["Name reported", { documentPath: expect.stringMatching(/^nameReports\/\w{20}$/) }],
  ]);
});

test("refuses a caller outside the group", async () => {
  expect(await getOutcome(reportName(createUserId()))).toBe("notMember");
});

test("refuses a memberId outside the group", async () => {
  expect(await getOutcome(reportName(reporterId, createUserId()))).toBe("memberNotFound");
});

test("refuses the 11th report of a day", async () => {
  for (let index = 0; index < 10; index++) await reportName();
  expect(await getOutcome(reportName())).toBe("dailyLimitReached");
});
