export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  clearAll(): void;
}

export interface StorageProvider {
  /** Returns the same storage for the same `storageId`. */
  openStorage(storageId: string): KeyValueStorage;
}
