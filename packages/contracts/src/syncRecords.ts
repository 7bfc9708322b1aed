import * as z from "zod";

/** The limit on `payload` in UTF-8 bytes, which firestore.rules enforces. */
export const MAX_SYNC_PAYLOAD_BYTES = 131_072;

/** Firestore's limit on a document id in UTF-8 bytes. */
export const MAX_RECORD_ID_BYTES = 1_500;

/** Every commit rewrites this record. Its id sorts after all other ids, so it is always last in cursor order. */
export const HEAD_RECORD_ID = "~head";

/** `users/{userId}/records/{recordId}`, which only its owner can read or write. */
export const syncRecordDocumentSchema = z.object({
  kind: z.string().min(1).max(32),
  /** JSON text, or null for a tombstone. */
  payload: z.string().nullable(),
  /** JSON text with the payload's format version and change stamps. The head and records of version 1.0 have none. */
  metadata: z.string().optional(),
  /** The server timestamp at full precision, since a rounded cursor would repeat or skip records. */
  updatedAt: z.object({ seconds: z.int(), nanoseconds: z.int() }),
});
export type SyncRecordDocument = z.infer<typeof syncRecordDocumentSchema>;
