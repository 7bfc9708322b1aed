import type {
  GroupDocument,
  MembershipDocument,
  SharedDayDocument,
  SharedWeightDocument,
} from "@steadyplate/contracts/groups";
import type { NudgeDocument } from "@steadyplate/contracts/nudges";

import type { CalendarDate } from "../lib/calendarDate";
import type { Unsubscribe } from "../lib/subscriptions";

export type GroupRecord = GroupDocument & { id: string };
export type Membership = MembershipDocument & { userId: string };
export type MembershipUpdate = Partial<Omit<MembershipDocument, "weightViewerIds" | "role" | "joinedAt">>;

export interface MemberKey {
  groupId: string;
  userId: string;
}

export interface Observer<Value> {
  /** Receives only values that the server has confirmed, so it is not called offline. */
  onValue(value: Value): void;
  /** The server is unreachable. `onValue` is called again after reconnection. */
  onStale?(): void;
  /** The rules have ended the subscription, such as after the user's removal from a group. */
  onAccessDenied(): void;
  /** Any other failure. */
  onError(error: unknown): void;
}

/**
 * The Firestore documents that partners share. A promise rejects with `ConnectionError` when the server is
 * unreachable, and the write is then not resent. Any other rejection is a refusal.
 */
export interface PartnerDatabase {
  subscribeToGroups(userId: string, observer: Observer<GroupRecord[]>): Unsubscribe;
  subscribeToMemberships(groupId: string, observer: Observer<Membership[]>): Unsubscribe;
  subscribeToSharedDays(groupId: string, startDate: CalendarDate, observer: Observer<SharedDayDocument[]>): Unsubscribe;
  subscribeToSharedWeight(member: MemberKey, observer: Observer<SharedWeightDocument | null>): Unsubscribe;
  subscribeToNudges(toUserId: string, date: CalendarDate, observer: Observer<NudgeDocument[]>): Unsubscribe;
  listNudges(toUserId: string, date: CalendarDate): Promise<NudgeDocument[]>;
  /** Bypasses every cache. Resolves to null when `member` or the signed-in user is not in the group. */
  getMembership(member: MemberKey): Promise<Membership | null>;
  updateMembership(member: MemberKey, update: MembershipUpdate): Promise<void>;
  /** Adds or removes one entry of `weightViewerIds`, in one write with `update`. The other entries stay as they are. */
  setWeightAccess(member: MemberKey, viewerId: string, hasAccess: boolean, update: MembershipUpdate): Promise<void>;
  /** Null deletes the document. */
  writeSharedDay(member: MemberKey, date: CalendarDate, sharedDay: SharedDayDocument | null): Promise<void>;
  /** Null deletes the document. */
  writeSharedWeight(member: MemberKey, sharedWeight: SharedWeightDocument | null): Promise<void>;
}
