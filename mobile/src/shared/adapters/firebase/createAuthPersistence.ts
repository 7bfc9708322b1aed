import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from "firebase/auth";

import type { StorageProvider } from "../../services/storageProvider";

// The React Native build exports this function, but the package's default typings omit it.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function createAuthPersistence(storageProvider: StorageProvider): Persistence {
  const storage = storageProvider.openStorage("firebase-auth");
  const asyncStorage: ReactNativeAsyncStorage = {
    getItem: async key => storage.getString(key) ?? null,
    setItem: async (key, value) => {
      try {
        storage.set(key, value);
      } catch {
        // Firebase rewrites the session at each launch, and never finishes starting if that write fails on a full disk.
      }
    },
    removeItem: async key => storage.remove(key),
  };
  return getReactNativePersistence(asyncStorage);
}
