import { deleteAccountContract } from "@steadyplate/contracts/accountDeletion";

import { deleteAllPhotoFiles } from "@/entities/progress-photo";
import type { AccountStores } from "@/shared/account";
import type { Services } from "@/shared/services";
import { AccountMismatchError } from "@/shared/services/auth";

import { createIsDeletingStore } from "./suspendDuringDeletion";

/** Years of synced records take longer to delete than the default timeout allows. */
const DELETION_TIMEOUT_MS = 120_000;

export async function deleteServerData(
  stores: AccountStores,
  { auth, cloudFunctions }: Services,
  appleAuthorizationCode: string | undefined,
): Promise<void> {
  if (auth.getCurrentUser()?.id !== stores.userId) throw new AccountMismatchError("The signed-in user has changed");
  const isDeletingStore = stores.getStore(createIsDeletingStore);
  isDeletingStore.setState(true);
  try {
    await cloudFunctions.callFunction(
      deleteAccountContract,
      { appleAuthorizationCode },
      { timeoutMs: DELETION_TIMEOUT_MS },
    );
  } catch (error) {
    isDeletingStore.setState(false);
    throw error;
  }
}

/** Returns false when some data remains. */
export async function deleteLocalData(stores: AccountStores, services: Services): Promise<boolean> {
  try {
    stores.clearStorage();
    await deleteAllPhotoFiles(services.photoStore, stores.userId);
    services.temporaryFiles.deleteLeftoverFiles();
    return true;
  } catch (error) {
    services.crashReporter.reportError(error);
    return false;
  }
}
