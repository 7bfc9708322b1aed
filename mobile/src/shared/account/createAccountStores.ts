import type { Services } from "../services";
import { createRecordStorage, type RecordStorage } from "../storage";

export type StoreFactory<Store> = (storage: RecordStorage) => Store;

/** One account's stores, over a storage that no other account opens. */
export interface AccountStores extends Pick<RecordStorage, "runTransaction" | "faultStore" | "clearStorage"> {
  userId: string;
  /** Returns this account's instance of a store, which is created on first use. */
  getStore<Store>(createStore: StoreFactory<Store>): Store;
}

export function createAccountStores(
  userId: string,
  { storageProvider, crashReporter }: Pick<Services, "storageProvider" | "crashReporter">,
): AccountStores {
  const storage = createRecordStorage(storageProvider.openStorage(`account-${userId}`), crashReporter.reportError);
  const { runTransaction, faultStore, clearStorage } = storage;
  const storesByFactory = new Map<StoreFactory<unknown>, unknown>();

  function getStore<Store>(createStore: StoreFactory<Store>): Store {
    if (!storesByFactory.has(createStore)) storesByFactory.set(createStore, createStore(storage));
    return storesByFactory.get(createStore) as Store;
  }

  return { userId, getStore, runTransaction, faultStore, clearStorage };
}
