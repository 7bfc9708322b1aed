import { useEffect } from "react";

import { useAccountStore, useAccountStores } from "@/shared/account";
import { useClockValue, useServices } from "@/shared/services";

import { startQuotaRefresh } from "./lostScans";
import { countRemainingScans, createScanQuotaStore } from "./scanQuotaStore";

/** Returns the last known count at once, and the server's when it replies. */
export function useRemainingScanCount(): number {
  const services = useServices();
  const stores = useAccountStores();
  const quota = useAccountStore(createScanQuotaStore, state => state.value);
  useEffect(() => startQuotaRefresh(stores, services), [stores, services]);
  return useClockValue(clock => countRemainingScans(quota, clock.getTimeMs()));
}
