import { createStamp } from "@/entities/sync";
import { groupItems } from "@/shared/lib/groupItems";

import {
  createUntrackedVersion,
  createVersion,
  editVersion,
  type Fields,
  isEqual,
  isSubset,
  type ItemVersion,
} from "./itemVersion";
import { createOutboxStore, isEdit, type PendingChange } from "./outboxStore";
import { createStampStore, getStampPartitionName, type StampEntry } from "./stampStore";
import { findItem, formatRecordId, getMergeRules, type SyncContext, type SyncedCollection } from "./syncedCollections";

/** The stored state of one item. */
export interface LocalItem {
  collection: SyncedCollection;
  /** Every partition that the item is known to have been in. */
  partitionNames: string[];
  /** The item's record id in each of `partitionNames`. */
  recordIds: string[];
  item: Fields | undefined;
  stampEntry: StampEntry | undefined;
  changes: PendingChange[];
}

/** A new version of `local`. `item` is its decoded form, or undefined for a deletion. */
export interface ItemUpdate {
  local: LocalItem;
  version: ItemVersion;
  item: Fields | undefined;
}

/** Finds an item from partitions that it has been in, even if it has moved since. */
export function readLocalItem(
  { stores }: SyncContext,
  collection: SyncedCollection,
  itemKey: string,
  knownPartitionNames: string[],
): LocalItem {
  const kind = collection.definition.name;
  const stampState = stores.getStore(createStampStore).getState();
  const outbox = stores.getStore(createOutboxStore).getState();
  const stampEntries = knownPartitionNames.flatMap(partitionName => {
    const recordId = formatRecordId({ kind, partitionName, itemKey });
    return stampState.getPartition(getStampPartitionName(recordId)).find(entry => entry.recordId === recordId) ?? [];
  });
  const partitionNames = [
    ...new Set([...knownPartitionNames, ...stampEntries.flatMap(entry => entry.partitionNames ?? [])]),
  ];
  const addresses = partitionNames.map(partitionName => ({ kind, partitionName, itemKey }));
  const recordIds = addresses.map(formatRecordId);
  return {
    collection,
    partitionNames,
    recordIds,
    item: addresses.map(address => findItem(collection, address)).find(item => item !== undefined),
    stampEntry: stampEntries[0],
    changes: recordIds.flatMap(recordId => outbox.findChange(recordId) ?? []),
  };
}

/** Returns the stamp of the first unsent save or deletion, or Infinity. One queued by app version 1.0 counts as new. */
export function getFirstUnsentStamp({ stores, services }: SyncContext, { changes }: LocalItem): number {
  return Math.min(...changes.filter(isEdit).map(({ stamp }) => stamp ?? createStamp(stores, services.clock)));
}

function getVersionWithoutStamps(
  { collection, item, changes }: LocalItem,
  unsentStamp: number,
): ItemVersion | undefined {
  if (item === undefined) {
    return changes.some(({ operation }) => operation === "delete") ? createVersion(null, unsentStamp) : undefined;
  }
  const rules = getMergeRules(collection);
  const version = createUntrackedVersion(item, rules);
  return unsentStamp === Infinity || rules.isAppFilled?.(item)
    ? version
    : editVersion(version, item, unsentStamp, rules);
}

/** Returns undefined for an item that is missing but was not deleted, such as one in an unreadable partition. */
export function getLocalVersion(local: LocalItem, firstUnsentStamp: number): ItemVersion | undefined {
  const { collection, item, stampEntry } = local;
  if (stampEntry === undefined) return getVersionWithoutStamps(local, firstUnsentStamp);
  const { stamp, fieldStamps = {}, canBeMove, isFillable, deletion, unknownFields } = stampEntry;
  if (deletion === undefined) return item && { fields: { ...item, ...unknownFields }, stamp, fieldStamps };
  const isDeleted = item === undefined || (!isFillable && getMergeRules(collection).isAppFilled?.(item));
  return isDeleted ? { ...createVersion(null, stamp), canBeMove, isFillable } : createVersion(item, stamp + 1);
}

function omitIfEmpty<Value>(entries: [string, Value][]): Record<string, Value> | undefined {
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

export function getUnknownFields({ version, item }: ItemUpdate): Fields | undefined {
  if (version.fields === null || version.fields === item) return undefined;
  return omitIfEmpty(Object.entries(version.fields).filter(([name, value]) => !isSubset(value, item?.[name])));
}

export function formatStamps({ partitionNames }: LocalItem, version: ItemVersion): Omit<StampEntry, "recordId"> {
  return {
    stamp: version.stamp,
    fieldStamps: omitIfEmpty(Object.entries(version.fieldStamps)),
    canBeMove: version.canBeMove,
    isFillable: version.isFillable,
    partitionNames: partitionNames.length > 1 ? partitionNames : undefined,
  };
}

export function wasDeletedByUser({ stampEntry }: LocalItem): boolean {
  return stampEntry?.deletion ? !stampEntry.isFillable : stampEntry?.replacesDeletion === true;
}

export function saveStamps({ stores }: SyncContext, updates: ItemUpdate[], origin: StampEntry["deletion"]): void {
  const entries = updates.flatMap(update => {
    const { local, version } = update;
    const deletionOrigin = version.stamp === local.stampEntry?.stamp ? (local.stampEntry.deletion ?? origin) : origin;
    return local.recordIds.map(recordId => ({
      recordId,
      ...formatStamps(local, version),
      deletion: version.fields === null ? deletionOrigin : undefined,
      replacesDeletion: version.fields !== null && wasDeletedByUser(local) ? true : undefined,
      unknownFields: getUnknownFields(update),
    }));
  });
  if (entries.length > 0) stores.getStore(createStampStore).getState().saveItems(entries);
}

function writeUpdates(collection: SyncedCollection, updates: ItemUpdate[], isRevert: boolean | undefined): void {
  const { getPartitionName } = collection.definition;
  const savedItems = updates.flatMap(({ item }) => item ?? []);
  const deletedItems = updates
    .filter(({ local, item }) => local.item && (!item || getPartitionName(item) !== getPartitionName(local.item)))
    .map(({ local }) => local.item);
  collection.changeItems({ savedItems, deletedItems, isRevert });
}

/** Writes the items of `updates` that differ from the stored ones, without tracking them as the user's changes. */
export function saveMergedItems({ stores }: SyncContext, collection: SyncedCollection, updates: ItemUpdate[]): void {
  const changedUpdates = updates.filter(({ local, item }) => !isEqual(local.item, item));
  const outbox = stores.getStore(createOutboxStore).getState();
  for (const [isFillable, groupUpdates] of groupItems(changedUpdates, ({ version }) => version.isFillable)) {
    // The transaction delays the subscribers, whose own writes must be tracked.
    stores.runTransaction(() => outbox.runUntracked(() => writeUpdates(collection, groupUpdates, isFillable)));
  }
}
