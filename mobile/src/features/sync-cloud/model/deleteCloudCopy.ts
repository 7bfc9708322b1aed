import { getSyncState } from "@/entities/sync";
import { HEAD_RECORD_ID } from "@/shared/services/syncDatabase";

import { type CloudHead, commitHead, readHead } from "./cloudHead";
import { resetSync } from "./syncActions";
import { BATCH_SIZE, type SyncRun } from "./syncRun";

/** Deletes the records of a copy whose head is marked as deleted, and the head last, so that any phone can resume. */
export async function purgeRecords({ cloud, reportProgress }: SyncRun, head: CloudHead): Promise<void> {
  // The head record is not one of the user's items.
  const totalCount = (await cloud.countRecords(null)) - 1;
  for (let doneCount = BATCH_SIZE; ; doneCount += BATCH_SIZE) {
    const deletedIds = (await cloud.listRecords(null, BATCH_SIZE)).map(({ id }) => id);
    const isCommitted = await cloud.commitRecords({ expectedHeadPayload: head.payload, deletedIds });
    if (!isCommitted || deletedIds.includes(HEAD_RECORD_ID)) return;
    reportProgress({ phase: "deleting", doneCount, totalCount });
  }
}

/** Deletes the copy that this phone synced with, but not one that another phone has created since. */
export async function deleteCloudCopy(run: SyncRun): Promise<void> {
  const copyId = getSyncState(run.stores).replica?.copyId;
  let head = await readHead(run.cloud);
  while (head !== null && head.copyId === copyId) {
    // Marking the head first makes every later commit of another phone fail.
    if (head.isDeleted) await purgeRecords(run, head);
    else await commitHead(run, head, { ...head, isDeleted: true });
    head = await readHead(run.cloud);
  }
  resetSync(run.stores, { hasSyncedBefore: true });
}
