import * as z from "zod";

import { parseJson } from "@/shared/lib/parseJson";
import type { SyncRecord, SyncWrite } from "@/shared/services/syncDatabase";
import { decodeItem, getCompiledSchema, getVersion } from "@/shared/storage";

import { APP_FILLED_STAMP, type Fields, isSubset, type ItemVersion } from "./itemVersion";
import { formatStamps, type LocalItem } from "./localItems";
import { stampsSchema } from "./stampStore";
import {
  formatRecordId,
  getItemAddress,
  getMergeRules,
  type ItemAddress,
  parseRecordId,
  type SyncedCollection,
} from "./syncedCollections";

const UNSTAMPED_FORMAT_VERSION = 1;

const metadataSchema = stampsSchema.extend({
  /** The format version of the payload. */
  version: z.int(),
  /** Marks the tombstone that a moved item leaves in a former partition. */
  isMoved: z.boolean().optional(),
});

export interface DecodedRecord {
  address: ItemAddress;
  /** The partitions that the writer knew the item to have been in. */
  partitionNames: string[];
  /** Null for the tombstone of a move, whose commit also holds the item's live record. */
  version: ItemVersion | null;
  /** The decoded fields of a live record. */
  item?: Fields;
  /** The payload as it was sent, for a record that has no stamps and that the app did not fill in. Else null. */
  unstampedFields: Fields | null;
}

export type DecodeFailure = "newer" | "unreadable";

/** App version 1.0 writes no metadata, so the time of the upload stands in for its stamps. */
function parseMetadata({ metadata, updatedAt }: SyncRecord): z.infer<typeof metadataSchema> | undefined {
  if (metadata !== undefined) return getCompiledSchema(metadataSchema).safeParse(parseJson(metadata)).data;
  return {
    version: UNSTAMPED_FORMAT_VERSION,
    stamp: updatedAt.seconds * 1000 + Math.ceil(updatedAt.nanoseconds / 1e6),
  };
}

export function decodeRecord(collection: SyncedCollection, record: SyncRecord): DecodedRecord | DecodeFailure {
  const metadata = parseMetadata(record);
  if (metadata === undefined) return "unreadable";
  const address = parseRecordId(record.id);
  const { stamp, fieldStamps = {}, partitionNames = [address.partitionName] } = metadata;
  const rules = getMergeRules(collection);
  const isStamped = record.metadata !== undefined;
  if (record.payload === null) {
    const canBeMove = isStamped ? metadata.canBeMove : rules.isKeyGlobal;
    const version = metadata.isMoved
      ? null
      : { fields: null, stamp, fieldStamps, canBeMove, isFillable: metadata.isFillable };
    return { address, partitionNames, version, unstampedFields: isStamped ? null : {} };
  }

  const sentFields = parseJson(record.payload) as Fields;
  const result = decodeItem(collection.definition, metadata.version, sentFields);
  if (result.status !== "decoded") return result.status;
  const item = result.item as Fields;
  if (formatRecordId(getItemAddress(collection, item)) !== record.id) return "unreadable";

  // Decoding strips the fields that a later app version has added to the same format version.
  const isStripped = metadata.version === getVersion(collection.definition) && !isSubset(sentFields, item);
  const fields = isStripped ? { ...item, ...sentFields } : item;
  const isAppFilled = !isStamped && rules.isAppFilled?.(item);
  return {
    address,
    partitionNames,
    item,
    version: { fields, stamp: isAppFilled ? APP_FILLED_STAMP : stamp, fieldStamps },
    unstampedFields: isStamped || isAppFilled ? null : sentFields,
  };
}

/** Returns one write for each record id that the item has had, so that at most one of them is live. */
export function encodeRecords(local: LocalItem, version: ItemVersion): SyncWrite[] {
  const { collection, recordIds } = local;
  const liveRecordId = version.fields && formatRecordId(getItemAddress(collection, version.fields));
  const metadata = { version: getVersion(collection.definition), ...formatStamps(local, version) };
  return recordIds.map(id => ({
    id,
    kind: collection.definition.name,
    payload: id === liveRecordId ? JSON.stringify(version.fields) : null,
    metadata: JSON.stringify(liveRecordId === null || id === liveRecordId ? metadata : { ...metadata, isMoved: true }),
  }));
}
