import { MAX_SYNC_PAYLOAD_BYTES } from "@steadyplate/contracts/syncRecords";

import { getSyncState, refreshClockOffset, type Replica, resetCursor, updateReplica } from "@/entities/sync";
import { reconcileTargets } from "@/entities/targets";
import { APP_VERSION } from "@/shared/config/appVersion";

import { type CloudHead, commitHead, readHead } from "./cloudHead";
import { purgeRecords } from "./deleteCloudCopy";
import { createOutboxStore } from "./outboxStore";
import { pullRecords } from "./pullRecords";
import { createBatch, pushBatch } from "./pushBatch";
import { queueHistory } from "./queueHistory";
import { compareSetups } from "./reconcileSetups";
import { markRestoredPartitions, requestUnreadablePartitions } from "./restoreUnreadablePartitions";
import { createReplica } from "./syncActions";
import { BATCH_SIZE, type SyncRun } from "./syncRun";

/** Returns the id of the account's cloud copy, which is created if there is none. */
async function openCloudCopy(run: SyncRun): Promise<string> {
  for (;;) {
    const head = await readHead(run.cloud);
    if (head === null) {
      const isIncomplete = run.collections.some(collection => collection.listPartitionNames().length > 0);
      await commitHead(run, null, { copyId: run.services.idGenerator.createId(), isDeleted: false, isIncomplete });
    } else if (head.isDeleted) await purgeRecords(run, head);
    else return head.copyId;
  }
}

async function prepareReplica(run: SyncRun): Promise<Replica> {
  const { stores } = run;
  const replica = getSyncState(stores).replica ?? createReplica(stores, await openCloudCopy(run));
  if (!replica.isHistoryQueued) await queueHistory(run);
  const lossyVersions = [replica.skippedInVersion, replica.strippedInVersion];
  if (lossyVersions.some(version => version !== null && version !== APP_VERSION)) resetCursor(stores);
  requestUnreadablePartitions(run);
  return replica;
}

async function downloadUpToHead(run: SyncRun, head: CloudHead): Promise<void> {
  const { stores } = run;
  if (head.payload === getSyncState(stores).replica?.headPayload) {
    // Only this phone's own commit can lie between the cursor and the head, so it is not downloaded again.
    updateReplica(stores, { cursor: head.cursor });
    return;
  }
  await pullRecords(run);
  markRestoredPartitions(run);
  compareSetups(run);
  if (!head.isIncomplete) reconcileTargets(stores, run.services.clock.getCurrentDate());
  updateReplica(stores, {
    headPayload: head.payload,
    isDownloadIncomplete: false,
    isCopyIncomplete: head.isIncomplete,
  });
}

/** Alternates between downloading up to the head and uploading one batch, until no change can be uploaded. */
export async function syncRecords(run: SyncRun): Promise<"synced" | "deletedRemotely"> {
  const { stores } = run;
  await refreshClockOffset(stores, run.services);
  const { copyId } = await prepareReplica(run);
  let doneCount = 0;
  for (;;) {
    const head = await readHead(run.cloud);
    if (head?.copyId !== copyId || head.isDeleted) return "deletedRemotely";
    await downloadUpToHead(run, head);

    const batch = createBatch(run);
    // A batch built from unreadable stamps could overwrite a later version.
    if (requestUnreadablePartitions(run)) continue;
    const totalCount = doneCount + stores.getStore(createOutboxStore).getState().getChanges().size;
    if (totalCount > BATCH_SIZE) run.reportProgress({ phase: "uploading", doneCount, totalCount });
    if (batch.changes.length > 0 && !(await pushBatch(run, head, batch))) continue;
    doneCount += batch.changes.length;
    if (batch.hasMoreChanges) continue;

    if (batch.oversizedCount === 0) return "synced";
    throw new RangeError(`${batch.oversizedCount} pending payloads exceed ${MAX_SYNC_PAYLOAD_BYTES} bytes`);
  }
}
