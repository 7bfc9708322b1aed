import * as z from "zod";

import type { KeyValueStorage } from "../services/storageProvider";

const FORMAT_VERSION = 1;
const UNREADABLE_KEY_PREFIX = "unreadable/";

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });
const listSchema = z.array(z.unknown());

/** Versioned JSON records that are validated on read. */
export interface RecordStorage {
  /** Returns undefined when the record is absent or unreadable. */
  readRecord<Value>(key: string, schema: z.ZodType<Value>): Value | undefined;
  /** Returns the valid items, so that one invalid item does not hide the others. */
  readList<Item>(key: string, itemSchema: z.ZodType<Item>): Item[];
  writeRecord(key: string, value: unknown): void;
  removeRecord(key: string): void;
  listKeys(prefix: string): string[];
  /** Returns whether a read has ever found the record at `key`, or one of its items, unreadable. */
  hasUnreadableBackup(key: string): boolean;
}

class UnreadableRecordError extends Error {
  override name = "UnreadableRecordError";
}

/** An unreadable record is copied to `unreadable/{key}/{index}` before its key is reused, and passed to `reportError`. */
export function createRecordStorage(storage: KeyValueStorage, reportError: (error: Error) => void): RecordStorage {
  function listKeys(prefix: string): string[] {
    return storage.getAllKeys().filter(key => key.startsWith(prefix));
  }

  function writeRecord(key: string, value: unknown): void {
    storage.set(key, JSON.stringify({ version: FORMAT_VERSION, value }));
  }

  function backUpUnreadableRecord(key: string): void {
    const backupPrefix = `${UNREADABLE_KEY_PREFIX}${key}/`;
    storage.set(backupPrefix + listKeys(backupPrefix).length, storage.getString(key) ?? "");
    reportError(new UnreadableRecordError(`Record "${key}" does not match format version ${FORMAT_VERSION}`));
  }

  function hasUnreadableBackup(key: string): boolean {
    return listKeys(`${UNREADABLE_KEY_PREFIX}${key}/`).length > 0;
  }

  function readRecord<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    const text = storage.getString(key);
    if (text === undefined) return undefined;
    try {
      return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
    } catch {
      backUpUnreadableRecord(key);
      storage.remove(key);
      return undefined;
    }
  }

  function readList<Item>(key: string, itemSchema: z.ZodType<Item>): Item[] {
    const results = (readRecord(key, listSchema) ?? []).map(item => itemSchema.safeParse(item));
    const items = results.filter(result => result.success).map(result => result.data);
    if (items.length < results.length) {
      backUpUnreadableRecord(key);
      writeRecord(key, items);
    }
    return items;
  }

  return { readRecord, readList, writeRecord, removeRecord: key => storage.remove(key), listKeys, hasUnreadableBackup };
}
