import * as z from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { RecordStorage } from "@/shared/storage";

const CHANGE_KEY_PREFIX = "cloudSync/outbox/";
/** Lets a launch with an empty outbox skip listing the storage's keys. */
const HAS_CHANGES_KEY = "cloudSync/hasChanges";
const VERSIONING = { version: 2, migrations: { 2: (operation: unknown) => ({ operation }) } };

const storedChangeSchema = z.object({
  /**
   * "merge" offers the phone's version without a new change. So does "insert", for an item from before the first sync
   * or from a backup, which also replaces a tombstone.
   */
  operation: z.enum(["save", "delete", "merge", "insert"]),
  /** The stamp of the first unsent save or deletion. */
  stamp: z.number().optional(),
});

/** Names a record. Its payload is built from the store when it is sent. */
export interface PendingChange extends z.infer<typeof storedChangeSchema> {
  recordId: string;
}

export function isEdit({ operation }: PendingChange): boolean {
  return operation === "save" || operation === "delete";
}

interface OutboxState {
  /** Returns the latest change of each record, by record id. A change keeps its identity until it is replaced. */
  getChanges(): ReadonlyMap<string, PendingChange>;
  /** Reads one key, so that a save with sync off does not load the whole outbox. */
  findChange(recordId: string): PendingChange | undefined;
  addChanges(changes: PendingChange[]): void;
  removeChanges(changes: PendingChange[]): void;
  isTracking(): boolean;
  /** Makes `isTracking` false during `write`, so that downloaded records are not uploaded again. */
  runUntracked(write: () => void): void;
}

/** Stores one key for each change, so the cost of a save does not depend on the number of pending changes. */
export function createOutboxStore(storage: RecordStorage): StoreApi<OutboxState> {
  let loadedChanges: Map<string, PendingChange> | null = null;
  let isTracking = true;

  function readChange(recordId: string): PendingChange | undefined {
    const storedChange = storage.readRecord(CHANGE_KEY_PREFIX + recordId, storedChangeSchema, VERSIONING);
    return storedChange && { recordId, ...storedChange };
  }

  /** In descending order, so that an upload resumes with the newest items. */
  function listStoredIds(): string[] {
    if (storage.readRecord(HAS_CHANGES_KEY, z.boolean()) === false) return [];
    const recordIds = storage.listKeys(CHANGE_KEY_PREFIX).map(key => key.slice(CHANGE_KEY_PREFIX.length));
    return recordIds.sort().reverse();
  }

  function getChanges(): Map<string, PendingChange> {
    loadedChanges ??= new Map(
      listStoredIds().map(recordId => [recordId, readChange(recordId) ?? { recordId, operation: "save" }]),
    );
    return loadedChanges;
  }

  return createStore(set => {
    function updateChanges(changes: PendingChange[], applyChange: (change: PendingChange) => void): void {
      if (changes.length === 0) return;
      storage.runTransaction(() => {
        storage.runOnRollback(() => (loadedChanges = null));
        changes.forEach(applyChange);
        storage.writeRecord(HAS_CHANGES_KEY, loadedChanges === null || loadedChanges.size > 0);
        storage.runAfterCommit(() => set({}));
      });
    }

    return {
      getChanges,
      findChange: recordId => (loadedChanges === null ? readChange(recordId) : loadedChanges.get(recordId)),
      addChanges: changes =>
        updateChanges(changes, ({ recordId, ...storedChange }) => {
          loadedChanges?.set(recordId, { recordId, ...storedChange });
          storage.writeRecord(CHANGE_KEY_PREFIX + recordId, storedChange, VERSIONING);
        }),
      removeChanges: changes =>
        updateChanges(changes, ({ recordId }) => {
          loadedChanges?.delete(recordId);
          storage.removeRecord(CHANGE_KEY_PREFIX + recordId);
        }),
      isTracking: () => isTracking,
      runUntracked: write => {
        isTracking = false;
        try {
          write();
        } finally {
          isTracking = true;
        }
      },
    };
  });
}
