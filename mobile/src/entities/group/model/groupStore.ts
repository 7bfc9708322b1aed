import {
  groupDocumentSchema,
  membershipDocumentSchema,
  type SharedDayDocument,
  sharedDayDocumentSchema,
} from "@steadyplate/contracts/groups";
import * as z from "zod";

import { type AccountStores, useAccountStore } from "@/shared/account";
import type { GroupRecord, Membership } from "@/shared/services/partnerDatabase";
import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";

const groupSchema = groupDocumentSchema.extend({
  id: z.string(),
  codeExpiresAt: z.number().nullable(),
  createdAt: z.number(),
  /** Updated only while the group is on screen, so it can disagree with `memberIds`. */
  memberships: z.array(
    membershipDocumentSchema.extend({ userId: z.string(), timeZone: z.string(), joinedAt: z.number() }),
  ),
});
export type Group = z.infer<typeof groupSchema>;

/** The last known pairs and groups, oldest first. The value is null until the server has answered once. */
export function createGroupStore(storage: RecordStorage): ValueStore<Group[] | null> {
  return createValueStore(storage, { key: "groups", schema: z.array(groupSchema).nullable(), defaultValue: null });
}

/** The last known week of each group, by group id. */
export function createSharedDayStore(storage: RecordStorage): ValueStore<Record<string, SharedDayDocument[]>> {
  const schema = z.record(z.string(), z.array(sharedDayDocumentSchema));
  return createValueStore(storage, { key: "sharedDays", schema, defaultValue: {} });
}

export function useGroups(): Group[] | null {
  return useAccountStore(createGroupStore, state => state.value);
}

export function listGroups(stores: AccountStores): Group[] {
  return stores.getStore(createGroupStore).getState().value ?? [];
}

export function findGroup(stores: AccountStores, groupId: string): Group | undefined {
  return listGroups(stores).find(group => group.id === groupId);
}

export function findMembership(group: Group, userId: string): Membership | undefined {
  return group.memberships.find(membership => membership.userId === userId);
}

/** Returns the known memberships of the current members, in joining order. */
export function listMembers(group: Group): Membership[] {
  return group.memberIds.flatMap(memberId => findMembership(group, memberId) ?? []);
}

export function listPartners(group: Group, userId: string): Membership[] {
  return listMembers(group).filter(membership => membership.userId !== userId);
}

/** Replaces the list of groups, and deletes what is stored about any other group. */
export function saveGroups(stores: AccountStores, records: GroupRecord[]): void {
  const groupIds = new Set(records.map(record => record.id));
  if (listGroups(stores).some(group => !groupIds.has(group.id))) {
    const { value, setValue } = stores.getStore(createSharedDayStore).getState();
    setValue(Object.fromEntries(Object.entries(value).filter(([groupId]) => groupIds.has(groupId))));
  }
  const groups = records
    .map(record => ({ ...record, memberships: findGroup(stores, record.id)?.memberships ?? [] }))
    .sort((first, second) => first.createdAt - second.createdAt);
  stores.getStore(createGroupStore).getState().setValue(groups);
}

export function saveMemberships(stores: AccountStores, groupId: string, memberships: Membership[]): void {
  if (findGroup(stores, groupId) === undefined) return;
  const groups = listGroups(stores).map(group => (group.id === groupId ? { ...group, memberships } : group));
  stores.getStore(createGroupStore).getState().setValue(groups);
}

export function saveMembership(stores: AccountStores, groupId: string, membership: Membership): void {
  const memberships = findGroup(stores, groupId)?.memberships ?? [];
  saveMemberships(stores, groupId, [...memberships.filter(({ userId }) => userId !== membership.userId), membership]);
}

export function saveSharedDays(stores: AccountStores, groupId: string, sharedDays: SharedDayDocument[]): void {
  const { value, setValue } = stores.getStore(createSharedDayStore).getState();
  setValue({ ...value, [groupId]: sharedDays });
}
