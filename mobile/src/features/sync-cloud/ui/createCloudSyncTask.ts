import type { AccountTask, PersistedStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { showToast } from "@/shared/ui";

import { createSyncTask } from "../model/createSyncTask";

export function createCloudSyncTask(syncedStores: PersistedStores["synced"]): AccountTask {
  return createSyncTask(syncedStores, event =>
    showToast({ message: t(`sync.toast.${event}`), isError: event !== "deleted" }),
  );
}
