import { type CrashReportErrorReason, reportCrashContract } from "@steadyplate/contracts/crashReport";
import { millisecondsInHour } from "date-fns/constants";

import type { CoreServices } from "../../shared/coreServices";
import { type Callable, createPublicCallable } from "../../shared/createCallable";
import { consumeRateLimit, type RateLimit } from "../../shared/rateLimit";

/** All callers share one limit, because telling them apart would require storing user ids or IP addresses. */
const REPORT_LIMIT: RateLimit = {
  name: "crashReports",
  maxCount: 100,
  windowMs: millisecondsInHour,
  reason: "rateLimited" satisfies CrashReportErrorReason,
};

export function createCrashReportFunctions(services: CoreServices): Record<string, Callable<unknown>> {
  return {
    [reportCrashContract.name]: createPublicCallable({
      contract: reportCrashContract,
      logger: services.logger,
      options: { maxInstances: 1 },
      handleRequest: async report => {
        await consumeRateLimit(services, REPORT_LIMIT, { key: "allCallers" });
        services.logger.logError("App crash", report);
        return {};
      },
    }),
  };
}
