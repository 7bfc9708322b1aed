import { type CrashReportErrorReason, reportCrashContract } from "@steadyplate/contracts/crashReport";
import { millisecondsInHour } from "date-fns/constants";

import { calculateHmac, type HmacServices } from "../../shared/calculateHmac";
import type { CoreServices } from "../../shared/coreServices";
import { type Callable, createPublicCallable } from "../../shared/createCallable";
import { consumeRateLimits, type RateLimit } from "../../shared/rateLimit";

const CALLER_LIMIT: RateLimit = {
  name: "crashReports",
  maxCount: 20,
  windowMs: millisecondsInHour,
  reason: "rateLimited" satisfies CrashReportErrorReason,
};
const TOTAL_LIMIT: RateLimit = { ...CALLER_LIMIT, maxCount: 1_000 };

export function createCrashReportFunctions(services: CoreServices & HmacServices): Record<string, Callable<unknown>> {
  return {
    [reportCrashContract.name]: createPublicCallable({
      contract: reportCrashContract,
      logger: services.logger,
      options: { maxInstances: 1 },
      handleRequest: async (report, callerNetwork) => {
        await consumeRateLimits(services, [
          [CALLER_LIMIT, { key: calculateHmac(services, [reportCrashContract.name, callerNetwork]) }],
          [TOTAL_LIMIT, { key: "allCallers" }],
        ]);
        services.logger.logError("App crash", report);
        return {};
      },
    }),
  };
}
