import type { SharedDayDocument, SharedWeightDocument } from "@steadyplate/contracts/groups";

import {
  createMembershipEditStore,
  findGroup,
  findMembership,
  type MembershipEdit,
  selectMembershipEdits,
} from "@/entities/group";
import { createPlanStore, type Plan, selectHistory } from "@/entities/profile";
import { getCheckInHistory, getNextCheckInDate } from "@/entities/subscription";
import {
  createWeighInStore,
  findLatestReading,
  selectHasWeighIn,
  selectRecentWeighIns,
  type WeighIn,
} from "@/entities/weight";
import type { AccountStores } from "@/shared/account";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import type { Membership, MembershipUpdate } from "@/shared/services/partnerDatabase";
import type { Clock } from "@/shared/services/system";

import { calculateWeeklyScore } from "./weeklyScore";
import { readWeightSharing } from "./weightSharingStore";
import type { DocumentTarget } from "./writeQueueStore";

export function listPlans(stores: AccountStores): readonly Plan[] {
  return selectHistory(stores.getStore(createPlanStore).getState());
}

function listWeighIns(stores: AccountStores): WeighIn[] {
  return selectRecentWeighIns(stores.getStore(createWeighInStore).getState());
}

export function findLatestWeighIn(stores: AccountStores, clock: Clock): SharedWeightDocument | null {
  const reading = findLatestReading(listWeighIns(stores), clock.getCurrentDate());
  return reading && { date: reading.date, weightKg: reading.weightKg };
}

function hasWeighIn(stores: AccountStores, date: CalendarDate): boolean {
  return selectHasWeighIn(stores.getStore(createWeighInStore).getState(), date);
}

export function listPendingEdits(stores: AccountStores, groupId: string): MembershipEdit[] {
  return selectMembershipEdits(stores.getStore(createMembershipEditStore).getState()).filter(
    edit => edit.groupId === groupId,
  );
}

export function isRevocation(edit: MembershipEdit): boolean {
  return edit.kind === "weightAccess" && !edit.hasAccess;
}

export function findOwnMembership(stores: AccountStores, groupId: string): Membership | undefined {
  const group = findGroup(stores, groupId);
  return group && findMembership(group, stores.userId);
}

export function getRevocationStamp(stores: AccountStores, groupId: string): number {
  return findOwnMembership(stores, groupId)?.weightRevocationStamp ?? 0;
}

/** Returns the membership fields that decide whether the user can be nudged. */
export function buildMembershipUpdate(stores: AccountStores, clock: Clock): MembershipUpdate {
  const history = getCheckInHistory(stores, clock);
  const nextCheckInDate = getNextCheckInDate(history, clock.getCurrentDate());
  // Null represents the current date, so that the document does not change every day.
  return {
    timeZone: clock.getTimeZone(),
    nextCheckInDate: nextCheckInDate > clock.getCurrentDate() ? nextCheckInDate : null,
  };
}

/** Returns null for a day without a weigh-in, which has no document. */
export function buildSharedDay(stores: AccountStores, date: CalendarDate): SharedDayDocument | null {
  if (!hasWeighIn(stores, date)) return null;
  const { totalPoints, hasPace } = calculateWeeklyScore(listWeighIns(stores), listPlans(stores), date);
  return { userId: stores.userId, date, checkedIn: true, scorePoints: totalPoints, hasPace };
}

/**
 * Returns null without viewers, while the server still lists a viewer whom the user has switched off, and when the
 * latest reading is from before sharing began.
 */
export function buildSharedWeight(stores: AccountStores, clock: Clock, groupId: string): SharedWeightDocument | null {
  const membership = findOwnMembership(stores, groupId);
  if (!membership?.weightViewerIds.length || listPendingEdits(stores, groupId).some(isRevocation)) return null;
  const reading = findLatestWeighIn(stores, clock);
  const startDates = [membership.weightStartDate, readWeightSharing(stores, groupId).startDate];
  return reading && startDates.every(date => date === undefined || reading.date >= date) ? reading : null;
}

function buildPayload(stores: AccountStores, clock: Clock, target: DocumentTarget): object | null {
  if (target.kind === "sharedDay") return buildSharedDay(stores, target.date);
  return target.kind === "sharedWeight"
    ? buildSharedWeight(stores, clock, target.groupId)
    : buildMembershipUpdate(stores, clock);
}

/**
 * Identifies what `target` should hold now, or returns null when it should not exist.
 * It includes the joining time, because leaving a group deletes the user's documents.
 */
export function calculateFingerprint(stores: AccountStores, clock: Clock, target: DocumentTarget): string | null {
  const payload = buildPayload(stores, clock, target);
  return payload && JSON.stringify([findOwnMembership(stores, target.groupId)?.joinedAt, payload]);
}
