import {
  type CrashReport,
  crashReportSchema,
  MAX_STACK_FRAME_COUNT,
  reportCrashContract,
  stackFrameSchema,
} from "@steadyplate/contracts/crashReport";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { parse as parseStack } from "stacktrace-parser";

import type { CloudFunctions } from "../services/cloudFunctions";
import type { CrashReporter } from "../services/system";

const MAX_REPORTS_PER_LAUNCH = 10;

function extractStackFrames(error: Error): CrashReport["stackFrames"] {
  // The message can quote user content, including text shaped like a stack frame.
  return parseStack((error.stack ?? "").replace(error.message, ""))
    .slice(0, MAX_STACK_FRAME_COUNT)
    .flatMap(
      frame =>
        stackFrameSchema.safeParse({
          functionName: frame.methodName.split(" ").at(-1),
          fileName: frame.file?.split(/[?&]/)[0]?.split("/").filter(Boolean).at(-1)?.split(" ").at(-1),
          lineNumber: frame.lineNumber,
          columnNumber: frame.column,
        }).data ?? [],
    );
}

function createCrashReport(error: unknown): CrashReport {
  const isError = error instanceof Error;
  return {
    errorClass: crashReportSchema.shape.errorClass.catch("Error").parse(isError ? error.name : typeof error),
    stackFrames: isError ? extractStackFrames(error) : [],
    appVersion: Constants.expoConfig?.version ?? "0",
    osName: Platform.OS,
    osVersion: String(Platform.Version),
  };
}

export function createCrashReporter(cloudFunctions: CloudFunctions): CrashReporter {
  let reportCount = 0;
  return {
    reportError: error => {
      if (++reportCount > MAX_REPORTS_PER_LAUNCH) return;
      // A report that cannot be delivered is dropped: reporting that failure would loop.
      cloudFunctions.callFunction(reportCrashContract, createCrashReport(error)).catch(() => undefined);
    },
  };
}
