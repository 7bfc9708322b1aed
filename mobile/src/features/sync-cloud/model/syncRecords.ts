import { MAX_SYNC_PAYLOAD_BYTES } from "@steadyplate/contracts/syncRecords";

import { APP_VERSION } from "@/shared/config/appVersion";

import { commitHead, readHead } from "./cloudHead";
import { purgeRecords } from "./deleteCloudCopy";
import { createOutboxStore } from "./outboxStore";
import { pullRecords } from "./pullRecords";
import { createBatch, pushBatch } from "./pushBatch";
import { createReplica } from "./syncActions";
import { BATCH_SIZE, type SyncRun } from "./syncRun";
import { getSyncState, type Replica, resetCursor, updateReplica } from "./syncStateStore";
import { queueHistory } from "./trackChanges";

/** Returns the id of the account's cloud copy, which is created if there is none. */
async function openCloudCopy(run: SyncRun): Promise<string> {
  for (;;) {
    const head = await readHead(run.cloud);
    if (head === null) await commitHead(run, null, { copyId: run.services.idGenerator.createId(), isDeleted: false });
    else if (head.isDeleted) await purgeRecords(run, head);
    else return head.copyId;
  }
}

async function prepareReplica(run: SyncRun): Promise<Replica> {
  const { stores } = run;
  const replica = getSyncState(stores).replica ?? createReplica(stores, await openCloudCopy(run));
  if (!replica.isHistoryQueued) await queueHistory(run);
  if (replica.skippedInVersion !== null && replica.skippedInVersion !== APP_VERSION) resetCursor(stores);
  return replica;
}

/** Alternates between catching up with the cloud and uploading one batch, until nothing is left to upload. */
export async function syncRecords(run: SyncRun): Promise<"synced" | "deletedRemotely"> {
  const { stores } = run;
  const outbox = stores.getStore(createOutboxStore).getState();
  const { copyId } = await prepareReplica(run);
  let doneCount = 0;
  let isCursorReset: boolean;
  do {
    const head = await readHead(run.cloud);
    if (head?.copyId !== copyId || head.isDeleted) return "deletedRemotely";

    if (head.payload === getSyncState(stores).replica?.headPayload) {
      // Only this phone's own commit can lie between the cursor and the head, so it is not downloaded again.
      updateReplica(stores, { cursor: head.cursor });
    } else {
      await pullRecords(run);
      updateReplica(stores, { headPayload: head.payload });
    }

    const batch = createBatch(stores);
    const pendingCount = outbox.getChanges().size;
    if (pendingCount === 0) break;
    if (batch.changes.length === 0) {
      throw new RangeError(`${pendingCount} pending payloads exceed ${MAX_SYNC_PAYLOAD_BYTES} bytes`);
    }

    const totalCount = doneCount + pendingCount;
    if (totalCount > BATCH_SIZE) run.reportProgress({ phase: "uploading", doneCount, totalCount });
    if (await pushBatch(run, head, batch)) doneCount += batch.changes.length;
    isCursorReset = getSyncState(stores).replica?.cursor === null;
  } while (outbox.getChanges().size > 0 || isCursorReset);
  return "synced";
}
