import { type CrashReport, type CrashReportErrorReason, reportCrashContract } from "@steadyplate/contracts/crashReport";
import { millisecondsInHour } from "date-fns/constants";

import type { CoreServices } from "../../shared/coreServices";
import { type Callable, type Caller, createPublicCallable } from "../../shared/createCallable";
import { consumeRateLimit, type RateLimit } from "../../shared/rateLimit";

const ACCOUNT_LIMIT: RateLimit = {
  name: "crashReports",
  maxCount: 10,
  windowMs: millisecondsInHour,
  reason: "rateLimited" satisfies CrashReportErrorReason,
};

/** Signed-out callers share one limit, because telling them apart would require storing IP addresses. */
const SIGNED_OUT_LIMIT: RateLimit = { ...ACCOUNT_LIMIT, maxCount: 100 };

async function logCrashReport(services: CoreServices, report: CrashReport, caller: Caller | null): Promise<void> {
  if (caller === null) await consumeRateLimit(services, SIGNED_OUT_LIMIT, { key: "signedOut" });
  else await consumeRateLimit(services, ACCOUNT_LIMIT, { userId: caller.userId });
  services.logger.logError("App crash", report);
}

export function createCrashReportFunctions(services: CoreServices): Record<string, Callable<unknown>> {
  return {
    [reportCrashContract.name]: createPublicCallable({
      contract: reportCrashContract,
      logger: services.logger,
      options: { maxInstances: 1 },
      handleRequest: async (report, caller) => {
        await logCrashReport(services, report, caller);
        return {};
      },
    }),
  };
}
