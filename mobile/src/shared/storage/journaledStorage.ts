import * as z from "zod";

import type { KeyValueStorage } from "../services/storageProvider";

const JOURNAL_KEY = "journal";

const journalSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

/** The new text of each key, or null to remove the key. */
export type Writes = Map<string, string | null>;

export interface TextReader {
  readText(key: string): string | undefined;
  listKeys(): string[];
}

interface JournaledStorage extends TextReader {
  /** Stores all of `writes`, or throws and stores none. */
  commitWrites(writes: Writes): void;
}

/** Returns a view of `reader` in which the result of `getWrites` has been applied. */
export function overlayWrites(reader: TextReader, getWrites: () => Writes | null): TextReader {
  return {
    readText: key => {
      const writes = getWrites();
      return writes?.has(key) ? (writes.get(key) ?? undefined) : reader.readText(key);
    },
    listKeys: () => {
      const writes = getWrites();
      if (writes === null) return reader.listKeys();
      return [...new Set([...reader.listKeys(), ...writes.keys()])].filter(key => writes.get(key) !== null);
    },
  };
}

/**
 * MMKV writes one key atomically, so several writes are committed as one journal record and then applied.
 * A journal left by a kill or a full disk is visible to reads, and is applied before the next write.
 */
export function createJournaledStorage(
  storage: KeyValueStorage,
  reportError: (error: unknown) => void,
): JournaledStorage {
  let hasJournal = storage.getString(JOURNAL_KEY) !== undefined;

  /** Not cached, because the background task's instance may have applied the journal. */
  function readJournal(): Writes | null {
    const text = hasJournal ? storage.getString(JOURNAL_KEY) : undefined;
    if (text === undefined) return null;
    try {
      return new Map(journalSchema.parse(JSON.parse(text)));
    } catch (error) {
      hasJournal = false;
      reportError(error);
      return null;
    }
  }

  function applyWrites(writes: Writes): void {
    for (const [key, text] of writes) {
      if (text === null) storage.remove(key);
      else storage.set(key, text);
    }
  }

  function applyJournal(writes: Writes): void {
    applyWrites(writes);
    storage.remove(JOURNAL_KEY);
    hasJournal = false;
  }

  function commitWrites(writes: Writes): void {
    if (writes.size === 0) return;
    const unappliedWrites = readJournal();
    if (unappliedWrites !== null) applyJournal(unappliedWrites);
    if (writes.size === 1) return applyWrites(writes);

    storage.set(JOURNAL_KEY, JSON.stringify([...writes]));
    hasJournal = true;
    try {
      applyJournal(writes);
    } catch (error) {
      // The commit has succeeded: the journal holds the writes.
      reportError(error);
    }
  }

  const reader: TextReader = { readText: key => storage.getString(key), listKeys: () => storage.getAllKeys() };
  return { ...overlayWrites(reader, readJournal), commitWrites };
}
