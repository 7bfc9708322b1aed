import { type CrashReport, crashReportSchema, reportCrashContract } from "@steadyplate/contracts/crashReport";

import { CloudFunctionError } from "../services";
import type { CloudFunctions } from "../services/cloudFunctions";
import type { StorageProvider } from "../services/storageProvider";
import type { CrashReporter } from "../services/system";
import { createRecordStorage } from "../storage";
import { createCrashReport } from "./createCrashReport";

const MAX_STORED_REPORT_COUNT = 10;
const MAX_NEW_REPORTS_PER_LAUNCH = 10;
const STORAGE_KEY = "unsentReports";

/** Reporting a failure of the reporter would loop. */
function ignoreError(): void {}

/** Stores each report before sending it, because a fatal error ends the process. The next launch sends what is left. */
export function createCrashReporter(cloudFunctions: CloudFunctions, storageProvider: StorageProvider): CrashReporter {
  const storage = createRecordStorage(storageProvider.openStorage("crash-reports"), ignoreError);
  let unsentReports = storage.readList(STORAGE_KEY, crashReportSchema);
  let newReportCount = 0;

  function saveUnsentReports(reports: CrashReport[]): void {
    unsentReports = reports.slice(-MAX_STORED_REPORT_COUNT);
    try {
      storage.writeRecord(STORAGE_KEY, unsentReports);
    } catch {
      // On a full disk the report is still sent.
    }
  }

  async function sendReport(report: CrashReport): Promise<void> {
    try {
      await cloudFunctions.callFunction(reportCrashContract, report);
    } catch (error) {
      const isInvalidReport = error instanceof CloudFunctionError && error.status === "INVALID_ARGUMENT";
      if (!isInvalidReport) return;
    }
    saveUnsentReports(unsentReports.filter(unsentReport => unsentReport !== report));
  }

  async function saveAndSendReport(error: unknown): Promise<void> {
    const report = createCrashReport(error);
    saveUnsentReports([...unsentReports, report]);
    if (++newReportCount <= MAX_NEW_REPORTS_PER_LAUNCH) await sendReport(report);
  }

  unsentReports.forEach(report => void sendReport(report));
  return { reportError: error => void saveAndSendReport(error).catch(ignoreError) };
}
