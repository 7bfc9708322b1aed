import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import * as z from "zod";

import { type CollectionStore, createCollectionStore, type RecordStorage } from "@/shared/storage";

export const PENDING_FILE_PARTITION_NAME = "all";

const pendingFileSchema = z.object({ date: calendarDateSchema, localPath: z.string() });
export type PendingFile = z.infer<typeof pendingFileSchema>;

/** A write-ahead log of the files that an interrupted save can leave without a record. */
export function createPendingFileStore(storage: RecordStorage): CollectionStore<PendingFile> {
  return createCollectionStore(storage, {
    name: "pendingPhotoFiles",
    itemSchema: pendingFileSchema,
    getPartitionName: () => PENDING_FILE_PARTITION_NAME,
    getItemKey: file => file.localPath,
  });
}
