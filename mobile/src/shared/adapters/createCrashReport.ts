import {
  type CrashReport,
  crashReportSchema,
  MAX_STACK_FRAME_COUNT,
  stackFrameSchema,
} from "@steadyplate/contracts/crashReport";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { parse as parseStack } from "stacktrace-parser";

/** `location` is a file path, or a URL with a query. */
function getBaseName(location: string | null): string | undefined {
  return location?.split(/[?&]/)[0]?.split("/").filter(Boolean).at(-1);
}

function extractStackFrames(error: Error): CrashReport["stackFrames"] {
  // The message can quote user content, including text shaped like a stack frame.
  const frameLines = (error.stack ?? "").replace(error.message, "");
  // The parser would read the prefix of Hermes's bytecode locations as part of the function name.
  return parseStack(frameLines.replaceAll("(address at ", "("))
    .flatMap(
      frame =>
        stackFrameSchema.safeParse({
          functionName: stackFrameSchema.shape.functionName.catch("?").parse(frame.methodName.split(" ").at(-1)),
          fileName: getBaseName(frame.file),
          lineNumber: frame.lineNumber,
          columnNumber: frame.column,
        }).data ?? [],
    )
    .slice(0, MAX_STACK_FRAME_COUNT);
}

/** Copies only the class name and stack frames of `error`. Its message and properties can hold personal data. */
export function createCrashReport(error: unknown): CrashReport {
  const { errorClass, appVersion, osVersion } = crashReportSchema.shape;
  const isError = error instanceof Error;
  return {
    errorClass: errorClass.catch("Error").parse(isError ? error.name : typeof error),
    stackFrames: isError ? extractStackFrames(error) : [],
    appVersion: appVersion.catch("0").parse(Constants.expoConfig?.version),
    osName: Platform.OS,
    osVersion: osVersion.catch("0").parse(String(Platform.Version)),
  };
}
