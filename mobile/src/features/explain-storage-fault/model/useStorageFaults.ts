import { useStore } from "zustand";

import { useAccountStores } from "@/shared/account";
import { findStoreLabel } from "@/shared/i18n";
import { parseFaultKey, type StorageFault } from "@/shared/storage";

/** Returns the faults of the stores whose contents users see. */
export function useStorageFaults(): { faults: StorageFault[]; dismissFaults: (faults: StorageFault[]) => void } {
  const { faultStore } = useAccountStores();
  const faults = useStore(faultStore, state => state.listFaults());
  return {
    faults: faults.filter(fault => findStoreLabel(parseFaultKey(fault).storeName) !== null),
    dismissFaults: faultStore.getState().dismissFaults,
  };
}
