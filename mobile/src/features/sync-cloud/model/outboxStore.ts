import * as z from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { RecordStorage } from "@/shared/storage";

const CHANGE_KEY_PREFIX = "cloudSync/outbox/";
/** Lets a launch with an empty outbox skip listing the storage's keys. */
const HAS_CHANGES_KEY = "cloudSync/hasChanges";

/** "insert" marks an item that existed before sync was turned on. It never replaces a record in the cloud. */
const operationSchema = z.enum(["insert", "save", "delete"]);
type Operation = z.infer<typeof operationSchema>;

/** Names a record. Its payload is built from the store when it is sent. */
export interface PendingChange {
  recordId: string;
  operation: Operation;
}

interface OutboxState {
  /** Returns the latest change of each record, by record id. */
  getChanges(): ReadonlyMap<string, PendingChange>;
  addChanges(recordIds: string[], operation: Operation): void;
  /** Keeps a record that has changed again since `changes` was read. */
  removeChanges(changes: PendingChange[]): void;
  clearChanges(): void;
  isTracking(): boolean;
  /** Makes `isTracking` false during `write`, so that downloaded records are not uploaded again. */
  runUntracked(write: () => void): void;
}

/** Stores one key for each change, so the cost of a save does not depend on the number of pending changes. */
export function createOutboxStore(storage: RecordStorage): StoreApi<OutboxState> {
  let loadedChanges: Map<string, PendingChange> | null = null;
  let isTracking = true;

  function readChange(key: string): [string, PendingChange] {
    const recordId = key.slice(CHANGE_KEY_PREFIX.length);
    return [recordId, { recordId, operation: storage.readRecord(key, operationSchema) ?? "save" }];
  }

  function getChanges(): Map<string, PendingChange> {
    loadedChanges ??= new Map(
      storage.readRecord(HAS_CHANGES_KEY, z.boolean()) === false
        ? []
        : storage.listKeys(CHANGE_KEY_PREFIX).sort().map(readChange),
    );
    return loadedChanges;
  }

  return createStore((set, get) => ({
    getChanges,
    addChanges: (recordIds, operation) => {
      if (recordIds.length === 0) return;
      storage.writeRecord(HAS_CHANGES_KEY, true);
      for (const recordId of recordIds) {
        storage.writeRecord(CHANGE_KEY_PREFIX + recordId, operation);
        loadedChanges?.set(recordId, { recordId, operation });
      }
      set({});
    },
    removeChanges: changes => {
      for (const change of changes) {
        if (getChanges().get(change.recordId) !== change) continue;
        storage.removeRecord(CHANGE_KEY_PREFIX + change.recordId);
        getChanges().delete(change.recordId);
      }
      if (getChanges().size === 0) storage.writeRecord(HAS_CHANGES_KEY, false);
      set({});
    },
    clearChanges: () => get().removeChanges([...getChanges().values()]),
    isTracking: () => isTracking,
    runUntracked: write => {
      isTracking = false;
      try {
        write();
      } finally {
        isTracking = true;
      }
    },
  }));
}
