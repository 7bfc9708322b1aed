import { getSyncState, updateReplica } from "@/entities/sync";

import { createOutboxStore } from "./outboxStore";
import { formatRecordId, getItemAddress } from "./syncedCollections";
import { BATCH_SIZE, type SyncRun } from "./syncRun";

/**
 * Adds every stored item to the outbox, newest first, so that an unfinished upload holds the recent ones.
 * It is safe to repeat after an interruption.
 */
export async function queueHistory({ stores, collections, reportProgress, yieldToEventLoop }: SyncRun): Promise<void> {
  const outbox = stores.getStore(createOutboxStore).getState();
  const operation = getSyncState(stores).hasSyncedBefore ? "merge" : "insert";
  const partitions = collections.flatMap(collection =>
    collection
      .listPartitionNames()
      .map(partitionName => ({ collection, partitionName }))
      .reverse(),
  );
  let itemCountSinceYield = 0;
  for (const [index, { collection, partitionName }] of partitions.entries()) {
    const recordIds = collection
      .getPartition(partitionName)
      .map(item => formatRecordId(getItemAddress(collection, item)));
    const unqueuedIds = recordIds.filter(recordId => !outbox.getChanges().has(recordId)).reverse();
    outbox.addChanges(unqueuedIds.map(recordId => ({ recordId, operation })));
    itemCountSinceYield += recordIds.length;
    if (itemCountSinceYield < BATCH_SIZE) continue;
    itemCountSinceYield = 0;
    reportProgress({ phase: "preparing", doneCount: index + 1, totalCount: partitions.length });
    await yieldToEventLoop();
  }
  updateReplica(stores, { isHistoryQueued: true, isHistoryUploaded: partitions.length === 0 });
}
