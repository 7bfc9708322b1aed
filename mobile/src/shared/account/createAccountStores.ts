import type { Services } from "../services";
import { createRecordStorage, type RecordStorage } from "../storage";

export type StoreFactory<Store> = (storage: RecordStorage) => Store;

/** One account's stores, over a storage that no other account opens. */
export interface AccountStores {
  userId: string;
  /** Returns this account's instance of a store, which is created on first use. */
  getStore<Store>(createStore: StoreFactory<Store>): Store;
  /** Deletes everything that the stores have persisted, and discards the later writes of requests in flight. */
  clearStorage(): void;
}

export function createAccountStores(
  userId: string,
  { storageProvider, crashReporter }: Pick<Services, "storageProvider" | "crashReporter">,
): AccountStores {
  const keyValueStorage = storageProvider.openStorage(`account-${userId}`);
  const recordStorage = createRecordStorage(keyValueStorage, crashReporter.reportError);
  let isCleared = false;
  const storage: RecordStorage = {
    ...recordStorage,
    writeRecord: (key, value) => {
      if (!isCleared) recordStorage.writeRecord(key, value);
    },
  };
  const storesByFactory = new Map<StoreFactory<unknown>, unknown>();

  function getStore<Store>(createStore: StoreFactory<Store>): Store {
    if (!storesByFactory.has(createStore)) storesByFactory.set(createStore, createStore(storage));
    return storesByFactory.get(createStore) as Store;
  }

  function clearStorage(): void {
    isCleared = true;
    keyValueStorage.clearAll();
  }

  return { userId, getStore, clearStorage };
}
