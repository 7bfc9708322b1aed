import { deleteAccountContract } from "@steadyplate/contracts/accountDeletion";
import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";

import { type Callable, createAuthenticatedCallable } from "../../shared/createCallable";
import { deleteAccount } from "./deleteAccount";
import { deleteOrphanedRecords } from "./deleteUserDocuments";
import type { AccountDeletionServices } from "./services";

export function createAccountDeletionFunctions(
  services: AccountDeletionServices,
): Record<string, Callable<unknown> | ScheduleFunction> {
  return {
    [deleteAccountContract.name]: createAuthenticatedCallable({
      contract: deleteAccountContract,
      logger: services.logger,
      options: { timeoutSeconds: 540 },
      handleRequest: async ({ appleAuthorizationCode }, caller) => {
        await deleteAccount(services, caller, appleAuthorizationCode);
        return {};
      },
    }),
    deleteOrphanedRecords: onSchedule({ schedule: "every 24 hours", timeoutSeconds: 540 }, () =>
      deleteOrphanedRecords(services),
    ),
  };
}
