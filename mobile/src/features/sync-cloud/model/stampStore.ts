import * as z from "zod";

import { type CollectionStore, createCollectionStore, type RecordStorage } from "@/shared/storage";

/** What the phone and the cloud keep beside an item. An empty member is left out, because most items have none. */
export const stampsSchema = z.object({
  stamp: z.number(),
  fieldStamps: z.record(z.string(), z.number()).optional(),
  canBeMove: z.boolean().optional(),
  isFillable: z.boolean().optional(),
  /** Every partition that a moved item has been in. */
  partitionNames: z.array(z.string()).optional(),
});

const stampEntrySchema = stampsSchema.extend({
  recordId: z.string(),
  /** What deleted the item: the user on this phone, a revert on this phone, or another phone. */
  deletion: z.enum(["local", "revert", "remote"]).optional(),
  /** Whether the item was saved over the user's deletion, which a revert must then put back. */
  replacesDeletion: z.boolean().optional(),
  /** The cloud's values of the fields that this app version strips, wholly or in part. */
  unknownFields: z.record(z.string(), z.unknown()).optional(),
});
export type StampEntry = z.infer<typeof stampEntrySchema>;

export function getStampPartitionName(recordId: string): string {
  return recordId.slice(0, recordId.lastIndexOf(":"));
}

/** Has one partition for each synced partition. A moved item has the same entry under each id that it has had. */
export function createStampStore(storage: RecordStorage): CollectionStore<StampEntry> {
  return createCollectionStore(storage, {
    name: "cloudSync/stamps",
    itemSchema: stampEntrySchema,
    getPartitionName: entry => getStampPartitionName(entry.recordId),
    getItemKey: entry => entry.recordId,
  });
}
