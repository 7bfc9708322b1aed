import type { AccountStores, PersistedStores } from "@/shared/account";
import type { Services } from "@/shared/services";
import type { CollectionState, ItemFormat, ValueState } from "@/shared/storage";

/** The inputs of creating, previewing or restoring a backup. */
export interface BackupJob {
  stores: AccountStores;
  services: Services;
  persistedStores: Pick<PersistedStores, "synced" | "backedUp">;
  /** Takes a `fraction` from 0 to 1, or none if it is unchanged. Yields to the UI, and rejects after a cancellation. */
  reportProgress(fraction?: number): Promise<void>;
}

export interface BackupStore {
  name: string;
  format: ItemFormat<unknown>;
  state: CollectionState<unknown> | ValueState<unknown>;
}

export function listBackupStores({ stores, persistedStores }: BackupJob): BackupStore[] {
  return [...persistedStores.synced, ...persistedStores.backedUp].map(createStore => {
    const state = stores.getStore<{ getState(): BackupStore["state"] }>(createStore).getState();
    const { definition } = state;
    return "key" in definition
      ? { name: definition.key, format: { ...definition, itemSchema: definition.schema }, state }
      : { name: definition.name, format: definition, state };
  });
}
