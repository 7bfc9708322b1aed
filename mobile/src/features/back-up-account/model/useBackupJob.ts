import { type PersistedStores, useAccountStores } from "@/shared/account";
import { ArchiveError, type ArchiveErrorReason } from "@/shared/lib/zip/ArchiveError";
import { useServices } from "@/shared/services";
import { type JobRunner, useJobRunner } from "@/shared/ui";

import type { BackupJob } from "./backupJob";

export type JobFailure = ArchiveErrorReason | "failed";
type JobResult<Value> = { status: "succeeded"; value: Value } | { status: JobFailure | "cancelled" };

interface BackupJobRunner extends Omit<JobRunner, "runJob"> {
  runJob<Value>(run: (job: BackupJob) => Promise<Value>): Promise<JobResult<Value>>;
}

export function useBackupJob(persistedStores: PersistedStores): BackupJobRunner {
  const stores = useAccountStores();
  const services = useServices();
  const jobRunner = useJobRunner();

  async function runJob<Value>(run: (job: BackupJob) => Promise<Value>): Promise<JobResult<Value>> {
    const result = await jobRunner.runJob(reportProgress => run({ stores, services, persistedStores, reportProgress }));
    if (result.status !== "failed") return result;
    if (result.error instanceof ArchiveError) return { status: result.error.reason };
    services.crashReporter.reportError(result.error);
    return { status: "failed" };
  }

  return { ...jobRunner, runJob };
}
