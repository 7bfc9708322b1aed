import type { SharedDayDocument, SharedWeightDocument } from "@steadyplate/contracts/groups";

import {
  createMembershipEditStore,
  findGroup,
  findMembership,
  type MembershipEdit,
  selectMembershipEdits,
} from "@/entities/group";
import { createPlanStore, type Plan, selectHistory } from "@/entities/profile";
import { createProgressPhotoStore, selectHasPhoto } from "@/entities/progress-photo";
import { type CheckInHistory, checkIsSubscriber, getNextCheckInDate } from "@/entities/subscription";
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
import type { DocumentTarget } from "./writeQueueStore";

export function listPlans(stores: AccountStores): readonly Plan[] {
  return selectHistory(stores.getStore(createPlanStore).getState());
}

function listWeighIns(stores: AccountStores): WeighIn[] {
  return selectRecentWeighIns(stores.getStore(createWeighInStore).getState());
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

/** Returns the membership fields that decide whether the user can be nudged. */
export function buildMembershipUpdate(stores: AccountStores, clock: Clock): MembershipUpdate {
  const history: CheckInHistory = {
    isSubscriber: checkIsSubscriber(stores, clock),
    hasWeighIn: date => hasWeighIn(stores, date),
    hasPhoto: date => selectHasPhoto(stores.getStore(createProgressPhotoStore).getState(), date),
  };
  const nextCheckInDate = getNextCheckInDate(history, clock.getCurrentDate());
  // Null stands for "today", so that the document does not change every day.
  return {
    timeZone: clock.getTimeZone(),
    nextCheckInDate: nextCheckInDate > clock.getCurrentDate() ? nextCheckInDate : null,
  };
}

/** Returns null for a day without a weigh-in, which has no document. */
export function buildSharedDay(stores: AccountStores, date: CalendarDate): SharedDayDocument | null {
  if (!hasWeighIn(stores, date)) return null;
  const { totalPoints } = calculateWeeklyScore(listWeighIns(stores), listPlans(stores), date);
  return { userId: stores.userId, date, checkedIn: true, scorePoints: totalPoints };
}

/** Returns null without viewers, and while the server still lists a viewer whom the user has switched off. */
export function buildSharedWeight(stores: AccountStores, clock: Clock, groupId: string): SharedWeightDocument | null {
  const viewerIds = findOwnMembership(stores, groupId)?.weightViewerIds ?? [];
  if (viewerIds.length === 0 || listPendingEdits(stores, groupId).some(isRevocation)) return null;
  const reading = findLatestReading(listWeighIns(stores), clock.getCurrentDate());
  return reading && { date: reading.date, weightKg: reading.weightKg };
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
