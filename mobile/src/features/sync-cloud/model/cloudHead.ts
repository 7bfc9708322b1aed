import * as z from "zod";

import { HEAD_RECORD_ID, type SyncCursor, type SyncRecords, type SyncWrite } from "@/shared/services/syncDatabase";

import type { SyncRun } from "./syncRun";

const headFieldsSchema = z.object({
  /** Distinguishes a cloud copy from one that was created after its deletion. */
  copyId: z.string(),
  /** True from the start of a deletion until the head itself is deleted. */
  isDeleted: z.boolean(),
  /** True while a phone is uploading its history. */
  isIncomplete: z.boolean().default(false),
});
type HeadFields = z.infer<typeof headFieldsSchema>;

export interface CloudHead extends HeadFields {
  /** Unique to the commit that wrote it. */
  payload: string;
  cursor: SyncCursor;
}

/** Returns null when the account has no cloud copy. */
export async function readHead(cloud: SyncRecords): Promise<CloudHead | null> {
  const record = await cloud.getHead();
  if (record === null) return null;
  const { id, updatedAt, payload } = record;
  if (payload === null) throw new Error("The payload of the head record is null");
  return { ...headFieldsSchema.parse(JSON.parse(payload)), payload, cursor: { id, updatedAt } };
}

/** Commits `writes` with a new head and returns its payload, or null when the head is no longer `expectedHead`. */
export async function commitHead(
  { cloud, services }: SyncRun,
  expectedHead: CloudHead | null,
  { copyId, isDeleted, isIncomplete }: HeadFields,
  writes: SyncWrite[] = [],
): Promise<string | null> {
  const payload = JSON.stringify({ copyId, isDeleted, isIncomplete, commitId: services.idGenerator.createId() });
  const isCommitted = await cloud.commitRecords({
    expectedHeadPayload: expectedHead?.payload ?? null,
    writes: [...writes, { id: HEAD_RECORD_ID, kind: "head", payload }],
  });
  return isCommitted ? payload : null;
}
