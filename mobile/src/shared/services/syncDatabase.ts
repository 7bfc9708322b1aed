import type { SyncRecordDocument } from "@steadyplate/contracts/syncRecords";

export { HEAD_RECORD_ID } from "@steadyplate/contracts/syncRecords";

export type SyncRecord = SyncRecordDocument & { id: string };
export type SyncCursor = Pick<SyncRecord, "updatedAt" | "id">;
export type SyncWrite = Omit<SyncRecord, "updatedAt">;

export interface SyncCommit {
  /** Null when the head record must not exist. */
  expectedHeadPayload: string | null;
  writes?: SyncWrite[];
  deletedIds?: string[];
}

/** One user's private sync records. A method rejects with `ConnectionError` when the server is unreachable. */
export interface SyncRecords {
  getHead(): Promise<SyncRecord | null>;
  /** Returns records after `cursor`, ordered by server timestamp and then by id. */
  listRecords(cursor: SyncCursor | null, maxCount: number): Promise<SyncRecord[]>;
  countRecords(cursor: SyncCursor | null): Promise<number>;
  /** Applies `commit` atomically. Returns false, with no change, when the head's payload is not the expected one. */
  commitRecords(commit: SyncCommit): Promise<boolean>;
}

export interface SyncDatabase {
  openRecords(userId: string): SyncRecords;
}
