import type { AccountStores } from "@/shared/account";
import { combineUnsubscribes, type Unsubscribe } from "@/shared/lib/subscriptions";

import { createOutboxStore } from "./outboxStore";
import { createRecordId, listSyncedCollections } from "./syncedCollections";
import { BATCH_SIZE, type SyncRun } from "./syncRun";
import { getSyncState, updateReplica } from "./syncStateStore";

/** Adds each change to the outbox before the store writes it, so an interruption between the two loses nothing. */
export function trackChanges(stores: AccountStores, onChange: () => void): Unsubscribe {
  const outbox = stores.getStore(createOutboxStore).getState();
  const unsubscribes = listSyncedCollections(stores).map(collection =>
    collection.subscribeBeforeWrite(({ savedItems, deletedItems }) => {
      if (getSyncState(stores).replica === null || !outbox.isTracking()) return;
      const getRecordId = (item: unknown): string => createRecordId(collection, item);
      outbox.addChanges(savedItems.map(getRecordId), "save");
      outbox.addChanges(deletedItems.map(getRecordId), "delete");
      onChange();
    }),
  );
  return combineUnsubscribes(...unsubscribes);
}

/** Adds every stored item to the outbox. It is safe to repeat after an interruption. */
export async function queueHistory({ stores, reportProgress, yieldToEventLoop }: SyncRun): Promise<void> {
  const outbox = stores.getStore(createOutboxStore).getState();
  const partitions = listSyncedCollections(stores).flatMap(collection =>
    collection.listPartitionNames().map(partitionName => ({ collection, partitionName })),
  );
  let itemCountSinceYield = 0;
  for (const [index, { collection, partitionName }] of partitions.entries()) {
    const recordIds = collection.getPartition(partitionName).map(item => createRecordId(collection, item));
    const unqueuedIds = recordIds.filter(recordId => !outbox.getChanges().has(recordId));
    outbox.addChanges(unqueuedIds, "insert");
    itemCountSinceYield += recordIds.length;
    if (itemCountSinceYield < BATCH_SIZE) continue;
    itemCountSinceYield = 0;
    reportProgress({ phase: "preparing", doneCount: index + 1, totalCount: partitions.length });
    await yieldToEventLoop();
  }
  updateReplica(stores, { isHistoryQueued: true });
}
