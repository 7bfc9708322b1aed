import { deleteAccountContract } from "@steadyplate/contracts/accountDeletion";

import { deleteAllPhotoFiles } from "@/entities/progress-photo";
import type { AccountStores } from "@/shared/account";
import { CloudFunctionError, type Services } from "@/shared/services";
import { AccountMismatchError } from "@/shared/services/auth";

import { setAccountKnown } from "./knownAccounts";
import { createDeletionStatusStore } from "./suspendDuringDeletion";

/** Years of synced records take longer to delete than the default timeout allows. */
const DELETION_TIMEOUT_MS = 120_000;

export function getRefusalReason(error: unknown): unknown {
  return error instanceof CloudFunctionError ? error.details.reason : null;
}

export async function deleteServerData(
  stores: AccountStores,
  { auth, cloudFunctions }: Services,
  appleAuthorizationCode: string | undefined,
): Promise<void> {
  if (auth.getCurrentUser()?.id !== stores.userId) throw new AccountMismatchError("The signed-in user has changed");
  const statusStore = stores.getStore(createDeletionStatusStore);
  statusStore.setState("deleting");
  try {
    await cloudFunctions.callFunction(
      deleteAccountContract,
      { appleAuthorizationCode },
      { timeoutMs: DELETION_TIMEOUT_MS },
    );
  } catch (error) {
    statusStore.setState(getRefusalReason(error) ? "idle" : "unconfirmed");
    throw error;
  }
}

/** Returns false when some data remains. */
export async function deleteLocalData(stores: AccountStores, services: Services): Promise<boolean> {
  try {
    stores.clearStorage();
    await deleteAllPhotoFiles(services.photoStore, stores.userId);
    // Another account's sign-in has already deleted the temporary files, and can be using new ones.
    const user = services.auth.getCurrentUser();
    if (user === null || user.id === stores.userId) services.temporaryFiles.deleteLeftoverFiles();
    setAccountKnown(services, stores.userId, false);
    return true;
  } catch (error) {
    services.crashReporter.reportError(error);
    return false;
  }
}
