import { t } from "@/shared/i18n";
import { showToast } from "@/shared/ui";

import { createSyncTask } from "../model/createSyncTask";

export const startCloudSync = createSyncTask(event =>
  showToast({ message: t(`sync.toast.${event}`), isError: event !== "deleted" }),
);
