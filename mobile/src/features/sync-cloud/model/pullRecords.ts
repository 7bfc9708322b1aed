import { getSyncState, updateReplica } from "@/entities/sync";
import { HEAD_RECORD_ID, type SyncCursor, type SyncRecord } from "@/shared/services/syncDatabase";

import { applyRecords } from "./applyRecords";
import { deferSetupRecords, isSetupDeferred } from "./reconcileSetups";
import { BATCH_SIZE, type SyncRun } from "./syncRun";

/** Saves the cursor in the same transaction as the records, so that a pull can resume. */
function applyPage(run: SyncRun, page: SyncRecord[]): void {
  const { stores } = run;
  const lastRecord = page.at(-1);
  if (lastRecord === undefined) return;
  const records = page.filter(({ id }) => id !== HEAD_RECORD_ID);
  const deferredRecords = records.filter(({ kind }) => isSetupDeferred(stores, kind));
  const otherRecords = records.filter(({ kind }) => !isSetupDeferred(stores, kind));
  stores.runTransaction(() => {
    deferSetupRecords(stores, deferredRecords);
    applyRecords(run, run.collections, otherRecords);
    updateReplica(stores, { cursor: { updatedAt: lastRecord.updatedAt, id: lastRecord.id } });
    if (page.length === BATCH_SIZE) updateReplica(stores, { isDownloadIncomplete: true });
  });
}

/** Downloads and merges the records after the cursor. */
export async function pullRecords(run: SyncRun): Promise<void> {
  const { stores, cloud } = run;
  const getCursor = (): SyncCursor | null => getSyncState(stores).replica?.cursor ?? null;
  let totalCount: number | undefined;
  for (let doneCount = BATCH_SIZE; ; doneCount += BATCH_SIZE) {
    const page = await cloud.listRecords(getCursor(), BATCH_SIZE);
    applyPage(run, page);
    if (page.length < BATCH_SIZE) return;

    // The head record is not one of the user's items.
    totalCount ??= doneCount + (await cloud.countRecords(getCursor())) - 1;
    run.reportProgress({ phase: "downloading", doneCount, totalCount: Math.max(totalCount, doneCount) });
  }
}
