import type { ZodType } from "zod";

import { getCompiledSchema } from "./getCompiledSchema";

export const FIRST_VERSION = 1;

export interface Versioning {
  /** The version that this app writes. Defaults to 1. */
  version?: number;
  /** `migrations[n]` converts one item from version `n - 1` to version `n`. It may throw for an invalid item. */
  migrations?: Record<number, (item: unknown) => unknown>;
}

export interface ItemFormat<Item> extends Versioning {
  itemSchema: ZodType<Item>;
}

type DecodeResult<Item> = { status: "decoded"; item: Item } | { status: "newer" } | { status: "unreadable" };

export function getVersion({ version = FIRST_VERSION }: Versioning): number {
  return version;
}

/** Migrates and validates an item from storage, the cloud copy or a backup file. It never throws. */
export function decodeItem<Item>(
  format: ItemFormat<Item>,
  storedVersion: number,
  storedItem: unknown,
): DecodeResult<Item> {
  if (storedVersion > getVersion(format)) return { status: "newer" };
  try {
    let item = storedItem;
    for (let version = storedVersion; version < getVersion(format); version++) {
      const migrateItem = format.migrations?.[version + 1];
      if (migrateItem === undefined) return { status: "unreadable" };
      item = migrateItem(item);
    }
    return { status: "decoded", item: getCompiledSchema(format.itemSchema).parse(item) };
  } catch {
    return { status: "unreadable" };
  }
}
