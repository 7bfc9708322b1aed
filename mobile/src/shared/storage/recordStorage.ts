import type { ZodType } from "zod";

import type { KeyValueStorage } from "../services/storageProvider";
import { getVersion, type Versioning } from "./decodeItem";
import { type DecodedRecord, decodeListRecord, decodeValueRecord } from "./decodeRecord";
import { serializeEnvelope } from "./envelope";
import { createFaultStore, type FaultStore } from "./faultStore";
import { createTransactionalStorage, type Transactions } from "./transactionalStorage";

const UNREADABLE_KEY_PREFIX = "unreadable/";
/** Marks a key whose unreadable text has been reported, until that text is overwritten. */
const REPORTED_KEY_PREFIX = "reported/";
const REDIRECTED_KEY_PREFIX = "redirected/";
/** Lets reads skip the lookup of a redirected record on a phone that has never had one. */
const HAS_REDIRECTS_KEY = "hasRedirects";

/** Versioned JSON records. A read migrates and validates in memory; the next write stores the current version. */
export interface RecordStorage extends Transactions {
  faultStore: FaultStore;
  /** Returns undefined when the record is absent, unreadable or from a newer version. */
  readRecord<Value>(key: string, schema: ZodType<Value>, versioning?: Versioning): Value | undefined;
  /** Returns the valid items, so that one invalid item does not hide the others. */
  readList<Item>(key: string, itemSchema: ZodType<Item>, versioning?: Versioning): Item[];
  writeRecord(key: string, value: unknown, versioning?: Versioning): void;
  removeRecord(key: string): void;
  hasRecord(key: string): boolean;
  listKeys(prefix: string): string[];
  /** Returns whether `key` has had data that a read could not decode, in this launch or an earlier one. */
  hasUndecodedData(key: string): boolean;
  /** Deletes every record, and discards the later writes of requests in flight. */
  clearStorage(): void;
}

class UnreadableRecordError extends Error {
  override name = "UnreadableRecordError";
}

/**
 * No write destroys a record that a read could not decode. An unreadable one is copied to `unreadable/{key}/{index}`.
 * One from a newer version stays at its key: writes go to `redirected/{key}`, which that version merges into it.
 */
export function createRecordStorage(
  keyValueStorage: KeyValueStorage,
  reportError: (error: unknown) => void,
): RecordStorage {
  const storage = createTransactionalStorage(keyValueStorage, reportError);
  const { readText, writeText, listKeys, ...transactions } = storage;
  const faultStore = createFaultStore(storage);
  const newerKeys = new Set<string>();
  const unreadableTextsByKey = new Map<string, string>();
  let hasRedirects = readText(HAS_REDIRECTS_KEY) !== undefined;

  /** Returns the key that holds the copy of `text`, or else the first free one. */
  function findCopyKey(key: string, text: string): string {
    for (let index = 0; ; index++) {
      const copyKey = `${UNREADABLE_KEY_PREFIX}${key}/${index}`;
      if ((readText(copyKey) ?? text) === text) return copyKey;
    }
  }

  function handleUnreadableRecord(key: string, text: string): void {
    if (unreadableTextsByKey.get(key) === text) return;
    unreadableTextsByKey.set(key, text);
    const copyKey = findCopyKey(key, text);
    if (readText(REPORTED_KEY_PREFIX + key) === copyKey) return;
    faultStore.getState().setFaultStatus(key, "unreadable");
    reportError(new UnreadableRecordError(`Record "${key}" does not match its format`));
    try {
      writeText(copyKey, text);
      writeText(REPORTED_KEY_PREFIX + key, copyKey);
    } catch {
      // A read must not fail on a full disk. replaceText makes the copy before it overwrites the record.
    }
  }

  function handleNewerRecord(key: string): void {
    if (!newerKeys.has(key)) faultStore.getState().setFaultStatus(key, "newer");
    newerKeys.add(key);
  }

  /** Returns the items at `key`, followed by those of later writes that were redirected. */
  function readItems<Item>(key: string, decodeText: (text: string) => DecodedRecord<Item>): Item[] {
    const text = readText(key);
    if (text === undefined) return [];
    const { status, items } = decodeText(text);
    if (status === "unreadable") handleUnreadableRecord(key, text);
    if (status === "newer") handleNewerRecord(key);
    return hasRedirects ? [...items, ...readItems(REDIRECTED_KEY_PREFIX + key, decodeText)] : items;
  }

  function replaceText(key: string, text: string | null): void {
    if (newerKeys.has(key)) {
      hasRedirects = true;
      writeText(HAS_REDIRECTS_KEY, "true");
      return replaceText(REDIRECTED_KEY_PREFIX + key, text);
    }
    const unreadableText = unreadableTextsByKey.get(key);
    if (unreadableText !== undefined) {
      writeText(findCopyKey(key, unreadableText), unreadableText);
      writeText(REPORTED_KEY_PREFIX + key, null);
      storage.runAfterCommit(() => unreadableTextsByKey.delete(key));
    }
    if (hasRedirects) writeText(REDIRECTED_KEY_PREFIX + key, null);
    writeText(key, text);
  }

  return {
    ...transactions,
    faultStore,
    readRecord: (key, itemSchema, versioning) =>
      readItems(key, text => decodeValueRecord({ ...versioning, itemSchema }, text)).at(-1),
    readList: (key, itemSchema, versioning) =>
      readItems(key, text => decodeListRecord({ ...versioning, itemSchema }, text)),
    writeRecord: (key, value, versioning = {}) =>
      storage.runTransaction(() => replaceText(key, serializeEnvelope(getVersion(versioning), value))),
    removeRecord: key => storage.runTransaction(() => replaceText(key, null)),
    hasRecord: key => readText(key) !== undefined,
    listKeys: prefix => listKeys().filter(key => key.startsWith(prefix)),
    hasUndecodedData: key =>
      newerKeys.has(key) || unreadableTextsByKey.has(key) || readText(`${UNREADABLE_KEY_PREFIX}${key}/0`) !== undefined,
  };
}
