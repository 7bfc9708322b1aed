import * as z from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { FIRST_VERSION } from "./decodeItem";
import { parseEnvelope, serializeEnvelope } from "./envelope";
import type { TransactionalStorage } from "./transactionalStorage";

const FAULTS_KEY = "storageFaults";

const faultSchema = z.object({
  /** The key of a value store, or `{name}/{partitionName}` for a collection. */
  key: z.string(),
  /** "restored" is an unreadable record whose items have been downloaded again. */
  status: z.enum(["unreadable", "restored", "newer"]),
  isDismissed: z.boolean(),
});
export type StorageFault = z.infer<typeof faultSchema>;

export function parseFaultKey({ key }: StorageFault): { storeName: string; partitionName: string } {
  const [storeName = "", ...partitionParts] = key.split("/");
  return { storeName, partitionName: partitionParts.join("/") };
}

interface FaultState {
  /** Returns at most one fault for each key. The array keeps its identity until a fault changes. */
  listFaults(): readonly StorageFault[];
  setFaultStatus(key: string, status: StorageFault["status"]): void;
  dismissFaults(faults: readonly StorageFault[]): void;
}
export type FaultStore = StoreApi<FaultState>;

/** Holds the records that reads could not decode. No method throws, because reads call them. */
export function createFaultStore(storage: TransactionalStorage): FaultStore {
  let faults: readonly StorageFault[] | null = null;

  function listFaults(): readonly StorageFault[] {
    faults ??= z.array(faultSchema).safeParse(parseEnvelope(storage.readText(FAULTS_KEY) ?? "null")?.value).data ?? [];
    return faults;
  }

  return createStore(set => {
    function saveFaults(newFaults: StorageFault[]): void {
      faults = newFaults;
      // A read during a React render must not update other components synchronously.
      void Promise.resolve().then(() => set({}));
      try {
        // A newer record is detected again by each launch that cannot read it.
        const persistedFaults = newFaults.filter(({ status }) => status !== "newer");
        storage.writeText(FAULTS_KEY, serializeEnvelope(FIRST_VERSION, persistedFaults));
      } catch {
        // On a full disk the faults last until the app closes.
      }
    }

    return {
      listFaults,
      setFaultStatus: (key, status) =>
        saveFaults([...listFaults().filter(fault => fault.key !== key), { key, status, isDismissed: false }]),
      dismissFaults: dismissedFaults =>
        saveFaults(
          listFaults().map(fault => (dismissedFaults.includes(fault) ? { ...fault, isDismissed: true } : fault)),
        ),
    };
  });
}
