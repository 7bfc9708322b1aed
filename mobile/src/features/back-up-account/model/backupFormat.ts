import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import * as z from "zod";

import type { ProgressPhoto } from "@/entities/progress-photo";

export const APP_ID = "steadyplate";
export const ARCHIVE_VERSION = 1;
export const MANIFEST_ENTRY_NAME = "manifest.json";

/** Below 2^32, so that no archive needs ZIP64. */
export const MAX_ARCHIVE_BYTE_COUNT = 4_000_000_000;
export const MAX_STORE_BYTE_COUNT = 200_000_000;
export const MAX_PHOTO_BYTE_COUNT = 20_000_000;
export const MAX_LINE_LENGTH = 1_000_000;

/** The fields that every archive version has. */
export const manifestHeaderSchema = z.object({ app: z.literal(APP_ID), archiveVersion: z.int() });

export const manifestSchema = manifestHeaderSchema.extend({
  userId: z.string(),
  date: calendarDateSchema,
  /** The version of each store's items, by store name. */
  storeVersions: z.record(z.string(), z.int().positive()),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** The entry has one item on each line, as JSON. */
export function getStoreEntryName(storeName: string): string {
  return `stores/${storeName}.jsonl`;
}

export function getPhotoEntryName({ date, pose }: ProgressPhoto): string {
  return `photos/${date}_${pose}.jpg`;
}
