import { type AccountTask, createTaskRunner } from "@/shared/account";

/** Deletes the camera files, picked images and exports that an earlier session left in the cache directory. */
export const startTemporaryFileCleanup: AccountTask = (_stores, services) => {
  const runner = createTaskRunner(services, async () => services.temporaryFiles.deleteLeftoverFiles());
  runner.scheduleRun();
  return runner.stop;
};
