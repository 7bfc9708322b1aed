import { deleteOrphanedPhotoFiles } from "@/entities/progress-photo";
import { type AccountTask, createTaskRunner } from "@/shared/account";

import { deleteExpiredDraftFile } from "./storedPhotoDraft";

/** Deletes the camera files, picked images, exports and unsaved photos that an earlier run left, except a recent draft. */
export const startTemporaryFileCleanup: AccountTask = (stores, services) => {
  const runner = createTaskRunner(services, async () => {
    services.temporaryFiles.deleteLeftoverFiles();
    await deleteOrphanedPhotoFiles(stores, services.photoStore);
    await deleteExpiredDraftFile(stores, services);
  });
  runner.scheduleRun();
  return runner.stop;
};
