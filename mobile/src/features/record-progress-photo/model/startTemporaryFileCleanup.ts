import { deleteOrphanedPhotoFiles } from "@/entities/progress-photo";
import { type AccountTask, createTaskRunner } from "@/shared/account";

/** Deletes the camera files, picked images, exports and unsaved photos that an earlier run of the app left. */
export const startTemporaryFileCleanup: AccountTask = (stores, services) => {
  const runner = createTaskRunner(services, async () => {
    services.temporaryFiles.deleteLeftoverFiles();
    await deleteOrphanedPhotoFiles(stores, services.photoStore);
  });
  runner.scheduleRun();
  return runner.stop;
};
