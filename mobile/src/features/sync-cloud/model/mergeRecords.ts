import {
  APP_FILLED_STAMP,
  createVersion,
  type Fields,
  getLaterVersion,
  getLatestStamp,
  isEqual,
  type ItemVersion,
  mergeVersions,
} from "./itemVersion";
import { getLocalVersion, type ItemUpdate, type LocalItem } from "./localItems";
import { mergeUnstampedVersion } from "./mergeUnstampedVersion";
import { isEdit, type PendingChange } from "./outboxStore";
import type { DecodedRecord } from "./recordFormat";
import { getMergeRules } from "./syncedCollections";

export interface MergeResult extends ItemUpdate {
  /** Replaces `local.changes`. It is empty when the cloud already holds `version`. */
  changes: PendingChange[];
}

interface MergeState {
  version: ItemVersion | undefined;
  firstUnsentStamp: number;
}

function mergeRecord(
  { collection, changes }: LocalItem,
  { version: local, firstUnsentStamp }: MergeState,
  remote: ItemVersion,
  sentFields: Fields | null,
): ItemVersion {
  if (local === undefined) return remote;
  const rules = getMergeRules(collection);
  const merged =
    sentFields === null
      ? mergeVersions(local, remote, rules)
      : mergeUnstampedVersion({ local, firstUnsentStamp, remote, sentFields }, rules);
  const isInserted = local.stamp !== APP_FILLED_STAMP && changes.some(({ operation }) => operation === "insert");
  if (isInserted && (merged.fields === null || rules.isAppFilled?.(merged.fields))) {
    return createVersion(local.fields, getLatestStamp(merged) + 1);
  }
  if (merged.fields === null) return merged;
  return collection.definition.itemSchema.safeParse(merged.fields).success ? merged : getLaterVersion(local, remote);
}

function parseItem({ collection }: LocalItem, { fields }: ItemVersion): Fields | undefined {
  return fields === null ? undefined : (collection.definition.itemSchema.parse(fields) as Fields);
}

function listRemainingChanges({ changes, recordIds }: LocalItem, firstUnsentStamp: number): PendingChange[] {
  if (changes.length === 0) return recordIds.slice(0, 1).map(recordId => ({ recordId, operation: "merge" }));
  return changes.map(change => (isEdit(change) ? { ...change, stamp: firstUnsentStamp } : change));
}

/** Merges the records of one item, oldest first. Returns null when neither side has a version of it. */
export function mergeRecords(local: LocalItem, firstUnsentStamp: number, records: DecodedRecord[]): MergeResult | null {
  const state: MergeState = { version: getLocalVersion(local, firstUnsentStamp), firstUnsentStamp };
  let needsUpload = local.changes.length > 0;
  for (const { version: remote, unstampedFields, partitionNames } of records) {
    if (remote === null) continue;
    state.version = mergeRecord(local, state, remote, unstampedFields);
    // An unstamped record gives its stamp to every field but the unsent ones.
    if (unstampedFields !== null) state.firstUnsentStamp = Math.max(state.firstUnsentStamp, remote.stamp + 1);
    needsUpload = !isEqual(state.version, remote) || local.partitionNames.length > partitionNames.length;
  }

  const { version } = state;
  if (version === undefined) return null;
  const item = records.find(record => record.version === version)?.item ?? parseItem(local, version);
  return { local, version, item, changes: needsUpload ? listRemainingChanges(local, state.firstUnsentStamp) : [] };
}
