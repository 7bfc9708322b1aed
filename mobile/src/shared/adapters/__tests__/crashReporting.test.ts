import { crashReportSchema, reportCrashContract } from "@steadyplate/contracts/crashReport";
import { AxiosError } from "axios";

import { createTestServices } from "../../../../test/createTestServices";
import { CloudFunctionError, ConnectionError } from "../../services";
import { createCrashReport } from "../createCrashReport";
import { createCrashReporter } from "../createCrashReporter";
import { reportUncaughtErrors } from "../reportUncaughtErrors";

const PERSONAL_TEXT = "anna@example.com weighs 70.2";
const IOS_FRAME =
  "at saveMeal (address at /var/containers/Bundle/Application/1F2E/Steadyplate.app/main.jsbundle:1:2345)";

function createHermesError(message, frameLines) {
  return Object.assign(new TypeError(message), { stack: [`TypeError: ${message}`, ...frameLines].join("\n    ") });
}

function flushPromises() {
  return new Promise(resolve => setTimeout(resolve));
}

describe("a report", () => {
  test("holds the error class and Hermes frames without their directories", () => {
    const error = createHermesError(PERSONAL_TEXT, [
      IOS_FRAME,
      "at forEach (native)",
      "at anonymous (address at index.android.bundle:1:99)",
    ]);
    expect(createCrashReport(error)).toMatchObject({
      errorClass: "TypeError",
      stackFrames: [
        { functionName: "saveMeal", fileName: "main.jsbundle", lineNumber: 1, columnNumber: 2345 },
        { functionName: "anonymous", fileName: "index.android.bundle", lineNumber: 1, columnNumber: 99 },
      ],
    });
  });

  test.each([
    ["a message", new Error(PERSONAL_TEXT)],
    ["a message shaped like a frame", createHermesError("note:\n    at anna (anna.txt:70:2)", [IOS_FRAME])],
    ["an error name", Object.assign(new Error(), { name: PERSONAL_TEXT })],
    ["an axios error", new AxiosError(PERSONAL_TEXT, "ERR_NETWORK", { url: "/search?q=anna", data: PERSONAL_TEXT })],
    ["a thrown string", PERSONAL_TEXT],
    ["a thrown object", { name: "anna", stack: "at anna (anna.txt:70:2)" }],
    ["a long stack", createHermesError(PERSONAL_TEXT, Array(100).fill(IOS_FRAME))],
  ])("is valid and omits the personal data in %s", (_name, error) => {
    expect(JSON.stringify(crashReportSchema.parse(createCrashReport(error)))).not.toContain("anna");
  });
});

describe("delivery", () => {
  function createPhone() {
    const { cloudFunctions, network, storageProvider } = createTestServices();
    const receivedClasses = [];
    cloudFunctions.setHandler(reportCrashContract, ({ errorClass }) => {
      receivedClasses.push(errorClass);
      return {};
    });
    async function runLaunch(errors = [], launchFunctions = cloudFunctions) {
      errors.forEach(createCrashReporter(launchFunctions, storageProvider).reportError);
      await flushPromises();
    }
    return { network, storageProvider, receivedClasses, runLaunch };
  }

  test("a delivered report is not sent again", async () => {
    const { receivedClasses, runLaunch } = createPhone();
    await runLaunch([new RangeError()]);
    await runLaunch();
    expect(receivedClasses).toEqual(["RangeError"]);
  });

  test("the report of a fatal error is sent at the next launch", async () => {
    const { storageProvider, receivedClasses, runLaunch } = createPhone();
    const endedProcessFunctions = { callFunction: () => new Promise(() => undefined) };
    createCrashReporter(endedProcessFunctions, storageProvider).reportError(new RangeError());
    await runLaunch();
    expect(receivedClasses).toEqual(["RangeError"]);
  });

  test("offline, the ten latest reports are kept", async () => {
    const { network, receivedClasses, runLaunch } = createPhone();
    network.setOnline(false);
    await runLaunch([...Array(20).fill(new TypeError()), new RangeError()]);
    network.setOnline(true);
    await runLaunch();
    expect(receivedClasses).toEqual([...Array(9).fill("TypeError"), "RangeError"]);
  });

  test("one launch sends at most ten new reports", async () => {
    const { receivedClasses, runLaunch } = createPhone();
    await runLaunch(Array(50).fill(new TypeError()));
    expect(receivedClasses).toHaveLength(10);
  });

  test.each([
    ["RESOURCE_EXHAUSTED", 1],
    ["INVALID_ARGUMENT", 0],
  ])("a report refused with %s is sent %d more times", async (status, expectedCount) => {
    const { receivedClasses, runLaunch } = createPhone();
    await runLaunch([new Error()], {
      callFunction: () => Promise.reject(new CloudFunctionError("reportCrash", status)),
    });
    await runLaunch();
    expect(receivedClasses).toHaveLength(expectedCount);
  });

  test("a report is sent when the disk is full", async () => {
    const { storageProvider, receivedClasses, runLaunch } = createPhone();
    storageProvider.openStorage("crash-reports").set = () => {
      throw new Error("ENOSPC");
    };
    await runLaunch([new RangeError()]);
    expect(receivedClasses).toEqual(["RangeError"]);
  });
});

describe("reportUncaughtErrors", () => {
  const originalErrorUtils = globalThis.ErrorUtils;
  afterEach(() => Object.assign(globalThis, { ErrorUtils: originalErrorUtils, HermesInternal: undefined }));

  function installHandlers() {
    const runtime = { events: [] };
    globalThis.ErrorUtils = {
      getGlobalHandler: () => (error, isFatal) => runtime.events.push(["default", error, isFatal]),
      setGlobalHandler: handler => (runtime.handleError = handler),
    };
    globalThis.HermesInternal = {
      enablePromiseRejectionTracker: options => (runtime.handleRejection = options.onUnhandled),
    };
    reportUncaughtErrors({ reportError: error => runtime.events.push(["report", error]) });
    return runtime;
  }

  test("a fatal error is reported before the default handler runs", () => {
    const runtime = installHandlers();
    const error = new RangeError();
    runtime.handleError(error, true);
    expect(runtime.events).toEqual([
      ["report", error],
      ["default", error, true],
    ]);
  });

  test("an unhandled rejection is reported", () => {
    const runtime = installHandlers();
    const error = new RangeError();
    runtime.handleRejection(1, error);
    expect(runtime.events).toEqual([["report", error]]);
  });

  test("an unhandled connection error is not reported", () => {
    const runtime = installHandlers();
    runtime.handleRejection(1, new ConnectionError());
    expect(runtime.events).toEqual([]);
  });
});
