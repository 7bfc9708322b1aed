import type { Services } from "../services";
import { createRecordStorage, type RecordStorage } from "../storage";

export type StoreFactory<Store> = (storage: RecordStorage) => Store;

/** One account's stores, over a storage that no other account opens. */
export interface AccountStores {
  userId: string;
  /** Returns this account's instance of a store, which is created on first use. */
  getStore<Store>(createStore: StoreFactory<Store>): Store;
  /** Deletes everything that the stores have persisted. */
  clearStorage(): void;
}

export function createAccountStores(
  userId: string,
  { storageProvider, crashReporter }: Pick<Services, "storageProvider" | "crashReporter">,
): AccountStores {
  const keyValueStorage = storageProvider.openStorage(`account-${userId}`);
  const storage = createRecordStorage(keyValueStorage, crashReporter.reportError);
  const storesByFactory = new Map<StoreFactory<unknown>, unknown>();

  function getStore<Store>(createStore: StoreFactory<Store>): Store {
    if (!storesByFactory.has(createStore)) storesByFactory.set(createStore, createStore(storage));
    return storesByFactory.get(createStore) as Store;
  }

  return { userId, getStore, clearStorage: () => keyValueStorage.clearAll() };
}
