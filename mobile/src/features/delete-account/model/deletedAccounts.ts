import { getAccountStatusContract } from "@steadyplate/contracts/accountDeletion";

import { type AccountTask, createAccountStores, createTaskRunner } from "@/shared/account";
import { t } from "@/shared/i18n";
import { combineUnsubscribes, type Unsubscribe } from "@/shared/lib/subscriptions";
import { type Services, subscribeToReachability } from "@/shared/services";
import { showToast } from "@/shared/ui";

import { deleteLocalData } from "./deleteAccountData";
import { listKnownAccounts, setAccountKnown } from "./knownAccounts";
import { createDeletionStatusStore } from "./suspendDuringDeletion";

async function checkIsDeleted({ cloudFunctions }: Services, userId: string): Promise<boolean> {
  return (await cloudFunctions.callFunction(getAccountStatusContract, { userId })).isDeleted;
}

/** Calls `runCheck` now, on resume and on reconnection. */
function startChecks(services: Services, runCheck: () => Promise<void>): Unsubscribe {
  const runner = createTaskRunner(services, runCheck);
  return combineUnsubscribes(runner.stop, subscribeToReachability(services, runner.scheduleRun));
}

/** Signs out once the server confirms a deletion whose reply was lost. `startDeletedAccountCleanup` does the rest. */
export const startDeletionRecovery: AccountTask = (stores, services) =>
  startChecks(services, async () => {
    if (stores.getStore(createDeletionStatusStore).getState() !== "unconfirmed") return;
    const isDeleted = await checkIsDeleted(services, stores.userId);
    if (isDeleted && services.auth.getCurrentUser()?.id === stores.userId) await services.auth.signOut();
  });

/**
 * Erases each signed-out account that the server reports as deleted. Firebase signs a deleted user out, but also a
 * disabled one or one whose tokens were revoked, so a sign-out alone erases nothing.
 */
export function startDeletedAccountCleanup(services: Services, currentUserId: string | undefined): Unsubscribe {
  return startChecks(services, async () => {
    if (currentUserId !== undefined) setAccountKnown(services, currentUserId, true);

    for (const userId of listKnownAccounts(services)) {
      if (userId === currentUserId || !(await checkIsDeleted(services, userId))) continue;
      const isErased = await deleteLocalData(createAccountStores(userId, services), services);
      const erasedKey = currentUserId === undefined ? "erased" : "otherAccountErased";
      showToast({
        message: t(`account.deletion.${isErased ? erasedKey : "filesRemain"}`),
        isError: !isErased,
      });
    }
  });
}
