import { deleteAccountContract, getAccountStatusContract } from "@steadyplate/contracts/accountDeletion";

import { type Callable, createAuthenticatedCallable, createPublicCallable } from "../../shared/createCallable";
import { checkIsAccountDeleted } from "../../shared/deletionMarker";
import { deleteAccount } from "./deleteAccount";
import type { AccountDeletionServices } from "./services";

export function createAccountDeletionFunctions(services: AccountDeletionServices): Record<string, Callable<unknown>> {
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
    [getAccountStatusContract.name]: createPublicCallable({
      contract: getAccountStatusContract,
      logger: services.logger,
      handleRequest: async ({ userId }) => ({ isDeleted: await checkIsAccountDeleted(services, userId) }),
    }),
  };
}
