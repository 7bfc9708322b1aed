import { createMMKV } from "react-native-mmkv";

import type { KeyValueStorage, StorageProvider } from "../services/storageProvider";

/** Relies on the operating system's encryption: with a lost `encryptionKey`, MMKV would open as empty. */
export function createMmkvStorageProvider(): StorageProvider {
  const storagesById = new Map<string, KeyValueStorage>();
  return {
    openStorage: id => {
      const storage = storagesById.get(id) ?? createMMKV({ id, recoveryStrategy: "recover-on-error" });
      storagesById.set(id, storage);
      return storage;
    },
  };
}
