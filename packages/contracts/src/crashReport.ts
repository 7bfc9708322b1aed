import * as z from "zod";

import { defineContract } from "./callable";

export const MAX_STACK_FRAME_COUNT = 30;

// No field admits a space, `@`, `/` or `:`, so none can hold a message, an address, a URL or a file path.
const identifierSchema = z.string().regex(/^[\w$.<>?]{1,80}$/);
const versionSchema = z.string().regex(/^\d[\w.+-]{0,31}$/);

export const stackFrameSchema = z.strictObject({
  functionName: identifierSchema,
  /** The base name, such as `main.jsbundle`. */
  fileName: z.string().regex(/^[\w.-]{1,80}$/),
  lineNumber: z.int32().nonnegative(),
  /** The bytecode offset on Hermes. */
  columnNumber: z.int32().nonnegative(),
});

export const crashReportSchema = z.strictObject({
  errorClass: identifierSchema,
  stackFrames: z.array(stackFrameSchema).max(MAX_STACK_FRAME_COUNT),
  appVersion: versionSchema,
  /** `Platform.OS`, which selects the source map. */
  osName: z.string().regex(/^[a-z]{1,10}$/),
  osVersion: versionSchema,
});
export type CrashReport = z.infer<typeof crashReportSchema>;

export type CrashReportErrorReason = "rateLimited";

/** Works signed out. */
export const reportCrashContract = defineContract({
  name: "reportCrash",
  requestSchema: crashReportSchema,
  responseSchema: z.object({}),
  maxRequestBytes: 8_192,
});
