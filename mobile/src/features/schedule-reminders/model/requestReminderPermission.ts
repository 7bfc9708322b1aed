import type { AccountStores } from "@/shared/account";
import type { Services } from "@/shared/services";

import { createPermissionStore } from "./reminderStores";

/** Does nothing while an earlier request is open. */
export function requestReminderPermission(stores: AccountStores, { crashReporter, notifications }: Services): void {
  const permissionStore = stores.getStore(createPermissionStore);
  if (permissionStore.getState().isRequesting) return;
  permissionStore.setState({ isRequesting: true });
  notifications
    .requestPermission()
    .then(permission => permissionStore.setState({ permission }), crashReporter.reportError)
    .finally(() => permissionStore.setState({ isRequesting: false }));
}
