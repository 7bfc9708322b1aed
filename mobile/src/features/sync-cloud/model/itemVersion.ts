import type { MergeRules } from "@/shared/storage";

export type Fields = Record<string, unknown>;

/** The stamp of an item that the app filled in, which is lower than that of every other version. */
export const APP_FILLED_STAMP = 0;
/** The stamp of an item that was saved while changes were not tracked. */
const UNTRACKED_STAMP = 1;

/** One state of an item, with the stamps that order it against other states. */
export interface ItemVersion {
  /** Null for a deleted item. It includes the fields that this app version does not know. */
  fields: Fields | null;
  /** The stamp of the creation or deletion. It applies to every field, present or not, that has none of its own. */
  stamp: number;
  fieldStamps: Record<string, number>;
  /**
   * Marks a deletion by app version 1.0, which moves an item by deleting it and saving a copy with a new key.
   * No edit outranks such a deletion, because the item would then exist twice.
   */
  canBeMove?: boolean;
  /** Marks a deletion that an app-filled item may replace, because it only reverts a save. */
  isFillable?: boolean;
}

function isObject(value: unknown): value is Fields {
  return typeof value === "object" && value !== null;
}

/** Returns whether the JSON value `whole` equals `part`, apart from additional object keys at any depth. */
export function isSubset(part: unknown, whole: unknown): boolean {
  if (part === undefined || part === whole) return true;
  if (!isObject(part) || !isObject(whole)) return false;
  if (Array.isArray(part) && part.length !== whole.length) return false;
  for (const key in part) if (!isSubset(part[key], whole[key])) return false;
  return true;
}

export function isEqual(first: unknown, second: unknown): boolean {
  return isSubset(first, second) && isSubset(second, first);
}

export function listFieldNames(...objects: Fields[]): string[] {
  return [...new Set(objects.flatMap(object => Object.keys(object)))];
}

export function getFieldStamp({ stamp, fieldStamps }: ItemVersion, fieldName: string): number {
  return fieldStamps[fieldName] ?? stamp;
}

export function getLatestStamp({ stamp = 0, fieldStamps = {} }: Partial<ItemVersion>): number {
  return Math.max(stamp, ...Object.values(fieldStamps));
}

export function createVersion(fields: Fields | null, stamp: number): ItemVersion {
  return { fields, stamp, fieldStamps: {} };
}

export function createUntrackedVersion(item: Fields, rules: MergeRules<unknown>): ItemVersion {
  return createVersion(item, rules.isAppFilled?.(item) ? APP_FILLED_STAMP : UNTRACKED_STAMP);
}

/** Returns `fieldNames` with the other fields of their groups. */
export function expandFieldGroups(fieldNames: string[], { fieldGroups = [] }: MergeRules<unknown>): string[] {
  return fieldNames.flatMap(name => fieldGroups.find(group => group.includes(name)) ?? name);
}

/** Returns `version` with `changedFields`, whose groups get `stamp`. An undefined value removes its field. */
export function editVersion(
  version: ItemVersion,
  changedFields: Fields,
  stamp: number,
  rules: MergeRules<unknown>,
): ItemVersion {
  const newStamps = expandFieldGroups(Object.keys(changedFields), rules).map(name => [name, stamp]);
  return {
    fields: { ...version.fields, ...changedFields },
    stamp: version.stamp,
    fieldStamps: { ...version.fieldStamps, ...Object.fromEntries(newStamps) },
  };
}

/** Returns the version that was changed last, or the cloud's on a tie, so that all phones converge. */
export function getLaterVersion(local: ItemVersion, remote: ItemVersion): ItemVersion {
  if (!local.canBeMove && !remote.canBeMove) return getLatestStamp(local) > getLatestStamp(remote) ? local : remote;
  const laterVersion = local.stamp > remote.stamp ? local : remote;
  return laterVersion.fields === null ? { ...laterVersion, canBeMove: true } : laterVersion;
}

/** Takes each field from the version that changed it last. Between an edit and a deletion, the later one wins. */
export function mergeVersions(local: ItemVersion, remote: ItemVersion, rules: MergeRules<unknown>): ItemVersion {
  if (
    local.fields === null ||
    remote.fields === null ||
    rules.canMergeFields?.(local.fields, remote.fields) === false
  ) {
    return getLaterVersion(local, remote);
  }
  const stamp = Math.max(local.stamp, remote.stamp);
  const fields: Fields = {};
  const fieldStamps: ItemVersion["fieldStamps"] = {};
  for (const name of listFieldNames(remote.fields, local.fields, remote.fieldStamps, local.fieldStamps)) {
    const source = getFieldStamp(local, name) > getFieldStamp(remote, name) ? local : remote;
    fields[name] = source.fields?.[name];
    if (getFieldStamp(source, name) > stamp) fieldStamps[name] = getFieldStamp(source, name);
  }
  return { fields, stamp, fieldStamps };
}
