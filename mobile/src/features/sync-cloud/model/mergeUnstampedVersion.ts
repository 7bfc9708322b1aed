import type { MergeRules } from "@/shared/storage";

import {
  createVersion,
  expandFieldGroups,
  type Fields,
  getFieldStamp,
  getLaterVersion,
  getLatestStamp,
  isSubset,
  type ItemVersion,
  listFieldNames,
} from "./itemVersion";

interface UnstampedMerge {
  local: ItemVersion;
  /** Local changes from this stamp on have not been uploaded. Infinity when there are none. */
  firstUnsentStamp: number;
  /** Stamped as a whole with the server's time of its upload. */
  remote: ItemVersion;
  /** The payload of `remote` before migration. */
  sentFields: Fields;
}

/**
 * Merges a record of app version 1.0, which has no stamps and lacks the fields that 1.0 does not know. Those fields
 * are kept, and so are unsent local changes, which by the rule of 1.0 win because they reach the server later.
 */
export function mergeUnstampedVersion(
  { local, firstUnsentStamp, remote, sentFields }: UnstampedMerge,
  rules: MergeRules<unknown>,
): ItemVersion {
  const { fields: localFields } = local;
  const unsentStamp = Math.max(getLatestStamp(local), remote.stamp + 1);
  const differingNames = Object.keys(sentFields).filter(name => !isSubset(sentFields[name], localFields?.[name]));

  if (
    localFields === null ||
    remote.fields === null ||
    (differingNames.length > 0 && rules.canMergeFields?.(localFields, remote.fields) === false)
  ) {
    if (remote.canBeMove) return getLaterVersion(local, remote);
    return getLatestStamp(local) >= firstUnsentStamp ? createVersion(localFields, unsentStamp) : remote;
  }

  const changedNames = expandFieldGroups(differingNames, rules);
  const fields = { ...localFields };
  const fieldStamps: ItemVersion["fieldStamps"] = {};
  for (const name of listFieldNames(localFields, local.fieldStamps, remote.fields)) {
    if (getFieldStamp(local, name) >= firstUnsentStamp) fieldStamps[name] = unsentStamp;
    else if (changedNames.includes(name)) fields[name] = remote.fields[name];
  }
  return { fields, stamp: remote.stamp, fieldStamps };
}
