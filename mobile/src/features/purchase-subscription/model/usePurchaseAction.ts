import type { UseMutationResult } from "@tanstack/react-query";

import { type AccountStores, useAccountStores } from "@/shared/account";
import { useExclusiveMutation } from "@/shared/lib/useExclusiveMutation";
import { ConnectionError, type Services, useServices } from "@/shared/services";

import type { PurchaseOutcome } from "./purchaseActions";

type PurchaseAction = (stores: AccountStores, services: Services) => Promise<PurchaseOutcome | null>;

/** Runs a purchase, a restore or a check. A failure is also an outcome, so the mutation has no error state. */
export function usePurchaseAction(): UseMutationResult<PurchaseOutcome | null, never, PurchaseAction> {
  const stores = useAccountStores();
  const services = useServices();
  return useExclusiveMutation({
    mutationFn: runAction =>
      runAction(stores, services).catch((error): PurchaseOutcome => {
        if (error instanceof ConnectionError) return "offline";
        services.crashReporter.reportError(error);
        return "unexpected";
      }),
  });
}
