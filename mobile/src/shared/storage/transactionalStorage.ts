import type { KeyValueStorage } from "../services/storageProvider";
import { createJournaledStorage, overlayWrites, type TextReader, type Writes } from "./journaledStorage";

export interface Transactions {
  /**
   * Stores every write of the synchronous function `write`, or throws and stores none. Reads inside it see its writes,
   * and subscribers are called after the commit. A nested call commits with the outermost one.
   */
  runTransaction<Result>(write: () => Result): Result;
  /** Calls `callback` after the open transaction commits, or at once if none is open. Its error is only reported. */
  runAfterCommit(callback: () => void): void;
  /** Calls `callback` if the open transaction fails, to undo a change in memory. */
  runOnRollback(callback: () => void): void;
}

export interface TransactionalStorage extends TextReader, Transactions {
  /** A null `text` removes the key. */
  writeText(key: string, text: string | null): void;
  /** Deletes every key, and discards all later writes. */
  clearStorage(): void;
}

interface Transaction {
  writes: Writes;
  commitCallbacks: (() => void)[];
  rollbackCallbacks: (() => void)[];
}

export function createTransactionalStorage(
  keyValueStorage: KeyValueStorage,
  reportError: (error: unknown) => void,
): TransactionalStorage {
  const storage = createJournaledStorage(keyValueStorage, reportError);
  let openTransaction: Transaction | null = null;
  let isCleared = false;

  function runAfterCommit(callback: () => void): void {
    try {
      if (openTransaction === null) callback();
      else openTransaction.commitCallbacks.push(callback);
    } catch (error) {
      reportError(error);
    }
  }

  function runOnRollback(callback: () => void): void {
    openTransaction?.rollbackCallbacks.push(callback);
  }

  function runTransaction<Result>(write: (writes: Writes) => Result): Result {
    const outerTransaction = openTransaction;
    const transaction: Transaction = outerTransaction ?? {
      writes: new Map(),
      commitCallbacks: [],
      rollbackCallbacks: [],
    };
    const { writes, commitCallbacks, rollbackCallbacks } = transaction;
    const outerCommitCount = commitCallbacks.length;
    const outerRollbackCount = rollbackCallbacks.length;
    openTransaction = transaction;
    try {
      const result = write(writes);
      if (outerTransaction === null && !isCleared) storage.commitWrites(writes);
      return result;
    } catch (error) {
      for (const undoChange of rollbackCallbacks.splice(outerRollbackCount).reverse()) undoChange();
      commitCallbacks.splice(outerCommitCount);
      throw error;
    } finally {
      openTransaction = outerTransaction;
      if (outerTransaction === null) commitCallbacks.forEach(runAfterCommit);
    }
  }

  function writeText(key: string, text: string | null): void {
    runTransaction(writes => {
      const previousText = writes.get(key);
      runOnRollback(() => (previousText === undefined ? writes.delete(key) : writes.set(key, previousText)));
      writes.set(key, text);
    });
  }

  function clearStorage(): void {
    isCleared = true;
    keyValueStorage.clearAll();
  }

  const reader = overlayWrites(storage, () => openTransaction?.writes ?? null);
  return { ...reader, writeText, clearStorage, runTransaction, runAfterCommit, runOnRollback };
}
