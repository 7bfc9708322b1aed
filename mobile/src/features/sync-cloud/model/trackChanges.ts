import { createStamp, getSyncState } from "@/entities/sync";
import { groupItems } from "@/shared/lib/groupItems";
import { combineUnsubscribes, type Unsubscribe } from "@/shared/lib/subscriptions";

import {
  createUntrackedVersion,
  createVersion,
  editVersion,
  type Fields,
  getLatestStamp,
  isEqual,
  type ItemVersion,
  listFieldNames,
} from "./itemVersion";
import {
  getFirstUnsentStamp,
  getLocalVersion,
  type ItemUpdate,
  type LocalItem,
  readLocalItem,
  saveStamps,
  wasDeletedByUser,
} from "./localItems";
import { createOutboxStore, type PendingChange } from "./outboxStore";
import {
  formatRecordId,
  getIdentityKey,
  getItemAddress,
  getMergeRules,
  type SyncContext,
  type SyncedCollection,
} from "./syncedCollections";

type CollectionChange = SyncedCollection["lastChange"];

/**
 * What a revert, and then a fill, each add to the reverted version's stamp. A user's change adds at least 1, so a
 * concurrent edit or deletion outranks both.
 */
const REVERT_STAMP_INCREMENT = 0.25;

/** What one collection change does to one item. `item` is undefined for a deletion. */
interface ItemWrite {
  itemKey: string;
  recordId: string;
  partitionNames: string[];
  item: Fields | undefined;
}

/** Joins the deletion and the save that make up a move. */
function listItemWrites(collection: SyncedCollection, { savedItems, deletedItems }: CollectionChange): ItemWrite[] {
  const parts = [
    ...savedItems.map(item => ({ address: getItemAddress(collection, item), item: item as Fields })).reverse(),
    ...deletedItems.map(item => ({ address: getItemAddress(collection, item), item: undefined })),
  ];
  return [...groupItems(parts, ({ address }) => getIdentityKey(collection, address)).values()].map(itemParts => {
    // The part that takes effect: the last save, if there is one.
    const [{ address, item }] = itemParts;
    const partitionNames = itemParts.map(part => part.address.partitionName);
    return { itemKey: address.itemKey, recordId: formatRecordId(address), partitionNames, item };
  });
}

function getChangedFields(previousItem: Fields, item: Fields): Fields {
  const changedNames = listFieldNames(previousItem, item).filter(name => !isEqual(previousItem[name], item[name]));
  return Object.fromEntries(changedNames.map(name => [name, item[name]]));
}

function createSavedVersion(
  local: LocalItem,
  previous: ItemVersion | undefined,
  item: Fields,
  stamp: number,
): ItemVersion {
  const rules = getMergeRules(local.collection);
  if (previous?.fields && local.item) return editVersion(previous, getChangedFields(local.item, item), stamp, rules);
  // After a deletion on this phone, an app-filled item comes back through the user's undo.
  if (!rules.isAppFilled?.(item) || local.stampEntry?.deletion === "local") return createVersion(item, stamp);
  if (previous?.isFillable) return createVersion(item, previous.stamp + REVERT_STAMP_INCREMENT);
  return previous ?? createUntrackedVersion(item, rules);
}

function createRevertedVersion(local: LocalItem, replacedStamp: number): ItemVersion {
  const version = createVersion(null, replacedStamp + REVERT_STAMP_INCREMENT);
  return wasDeletedByUser(local) ? version : { ...version, isFillable: true };
}

/** An item from a backup outranks only the deletion that it reverses. */
function createRestoredVersion(local: LocalItem, previous: ItemVersion | undefined, item: Fields): ItemVersion {
  return previous === undefined
    ? createUntrackedVersion(item, getMergeRules(local.collection))
    : createVersion(item, getLatestStamp(previous) + 1);
}

function stampWrite(
  context: SyncContext,
  collection: SyncedCollection,
  { itemKey, recordId, partitionNames, item }: ItemWrite,
  { isRestore, isRevert }: CollectionChange,
): ItemUpdate & { change: PendingChange } {
  const local = readLocalItem(context, collection, itemKey, partitionNames);
  const firstUnsentStamp = getFirstUnsentStamp(context, local);
  const previous = getLocalVersion(local, firstUnsentStamp);
  if (isRestore && item) {
    const version = createRestoredVersion(local, previous, item);
    return { local, item, version, change: { recordId, operation: "insert" } };
  }
  const replacedStamp = getLatestStamp(previous ?? local.stampEntry ?? {});
  const stamp = createStamp(context.stores, context.services.clock, replacedStamp);
  const change: PendingChange = {
    recordId,
    operation: item ? "save" : "delete",
    stamp: Math.min(stamp, firstUnsentStamp),
  };
  if (item) return { local, item, version: createSavedVersion(local, previous, item, stamp), change };
  const version = isRevert ? createRevertedVersion(local, replacedStamp) : createVersion(null, stamp);
  return { local, item, version, change };
}

function trackChange(context: SyncContext, collection: SyncedCollection, change: CollectionChange): void {
  const outbox = context.stores.getStore(createOutboxStore).getState();
  const { replica, hasSyncedBefore } = getSyncState(context.stores);
  // Moves are tracked before the first sync too, because a backup can have taken the item to another phone.
  const writes = listItemWrites(collection, change).filter(
    ({ partitionNames }) => replica !== null || hasSyncedBefore || new Set(partitionNames).size > 1,
  );
  const updates = writes.map(write => {
    const update = stampWrite(context, collection, write, change);
    // An open editor or an undo can name the partition from which another phone has since moved the item.
    const { item: storedItem } = update.local;
    if (storedItem && !write.partitionNames.includes(collection.definition.getPartitionName(storedItem))) {
      outbox.runUntracked(() => collection.deleteItems([storedItem]));
    }
    return update;
  });
  saveStamps(context, updates, change.isRevert ? "revert" : "local");
  outbox.removeChanges(updates.flatMap(({ local }) => local.changes));
  outbox.addChanges(updates.map(update => update.change));
}

/** Stamps each change and adds it to the outbox, in the transaction of the change itself. */
export function trackChanges(context: SyncContext, collections: SyncedCollection[], onChange: () => void): Unsubscribe {
  const outbox = context.stores.getStore(createOutboxStore).getState();
  const unsubscribes = collections.map(collection =>
    collection.subscribeBeforeWrite(change => {
      if (!outbox.isTracking()) return;
      trackChange(context, collection, change);
      onChange();
    }),
  );
  return combineUnsubscribes(...unsubscribes);
}
