import { millisecondsInHour } from "date-fns/constants";

import { createCrashReportFunctions } from "../../src/features/crash-reports";
import { expectErrorReason } from "../accounts/expectErrorReason";
import { createIsolatedFirestore } from "../accounts/helpers";
import { createTestCoreServices, createUserId, runCallable, runPublicCallable } from "../emulators";

const FRAME = { functionName: "saveMeal", fileName: "main.jsbundle", lineNumber: 1, columnNumber: 48_213 };
const REPORT = { errorClass: "TypeError", stackFrames: [FRAME], appVersion: "1.0.0", osName: "ios", osVersion: "26.1" };

function setUpCrashReports() {
  const services = { ...createTestCoreServices(), firestore: createIsolatedFirestore(), getHmacSecret: () => "secret" };
  const { reportCrash } = createCrashReportFunctions(services);
  return {
    ...services,
    reportCrash,
    sendReport: (userId, report = REPORT) => runCallable(reportCrash, userId, report),
  };
}

test.each([
  ["signed-out", null],
  ["signed-in", createUserId()],
])("logs the report of a %s caller and nothing else", async (_name, userId) => {
  const { logger, sendReport } = setUpCrashReports();
  await sendReport(userId);
  expect(logger.logError.mock.calls).toEqual([["App crash", REPORT]]);
});

test("accepts the largest valid report", async () => {
  const frame = { functionName: "f".repeat(80), fileName: "f".repeat(80), lineNumber: 2e9, columnNumber: 2e9 };
  const report = { ...REPORT, errorClass: "E".repeat(80), stackFrames: Array(30).fill(frame) };
  await expect(setUpCrashReports().sendReport(null, report)).resolves.toEqual({});
});

test.each([
  ["a message", { message: "Weight 70.2 is invalid" }],
  ["a message in errorClass", { errorClass: "Error: weight 70.2 is invalid" }],
  ["an address in a frame", { stackFrames: [{ ...FRAME, functionName: "user@example.com" }] }],
  ["a file path in a frame", { stackFrames: [{ ...FRAME, fileName: "/data/photos/front.jpg" }] }],
  ["text in a version", { osVersion: "Phone of Sam" }],
  ["31 frames", { stackFrames: Array(31).fill(FRAME) }],
])("refuses %s", async (_name, fields) => {
  const { logger, sendReport } = setUpCrashReports();
  await expectErrorReason(sendReport(null, { ...REPORT, ...fields }), "invalidRequest");
  expect(logger.logError).not.toHaveBeenCalled();
});

test("refuses a report over the size limit", async () => {
  const report = { ...REPORT, stackFrames: Array(500).fill(FRAME) };
  await expectErrorReason(setUpCrashReports().sendReport(null, report), "requestTooLarge");
});

test("stores no user id", async () => {
  const userId = createUserId();
  const { firestore, sendReport } = setUpCrashReports();
  await sendReport(userId);
  const { docs } = await firestore.collection("rateLimits").get();
  expect(JSON.stringify(docs.map(document => [document.id, document.data()]))).not.toContain(userId);
});

describe("after 20 reports from one caller", () => {
  let server;
  beforeEach(async () => {
    server = setUpCrashReports();
    for (let index = 0; index < 20; index++) await server.sendReport(null);
  });

  test("refuses that caller", () => expectErrorReason(server.sendReport(null), "rateLimited"));

  test("accepts another caller", () =>
    expect(runPublicCallable(server.reportCrash, REPORT, "198.51.100.1")).resolves.toEqual({}));

  test("accepts that caller an hour later", async () => {
    server.clock.advanceTime(millisecondsInHour);
    await expect(server.sendReport(null)).resolves.toEqual({});
  });
});

test("limits all callers together to 1,000 reports an hour", async () => {
  const { firestore, sendReport } = setUpCrashReports();
  await sendReport(null);
  await firestore.doc("rateLimits/crashReports_allCallers").update({ count: 1_000 });
  await expectErrorReason(sendReport(null), "rateLimited");
});
