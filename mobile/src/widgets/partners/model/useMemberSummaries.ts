import type { SharedWeightDocument } from "@steadyplate/contracts/groups";
import { isCheckInDue } from "@steadyplate/contracts/nudges";
import { usePathname } from "expo-router";
import { useEffect, useState, useSyncExternalStore } from "react";

import {
  createSharedDayStore,
  getDateInTimeZone,
  type Group,
  listMembers,
  type MemberWeek,
  subscribeToGroupDetails,
  summarizeMemberWeek,
} from "@/entities/group";
import { useAccountStore, useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useClockValue, useServices } from "@/shared/services";
import type { Membership } from "@/shared/services/partnerDatabase";

/** Every time zone's day starts at a multiple of this interval. */
const MS_PER_QUARTER_HOUR = 900_000;

export interface MemberSummary {
  membership: Membership;
  isCurrentUser: boolean;
  /** The display name, or "You". */
  label: string;
  week: MemberWeek;
  status: "checkedIn" | "notCheckedIn" | "doneForWeek";
  weight: SharedWeightDocument | null;
}

type WeightsByUserId = Record<string, SharedWeightDocument | null>;

/** The tab counts as visible under a group's screens, because reopening its listeners would read every document again. */
function useIsPartnerScreenVisible(): boolean {
  const { appLifecycle } = useServices();
  const pathname = usePathname();
  const lifecycleState = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.getState);
  return lifecycleState !== "background" && (pathname === "/partners" || pathname.startsWith("/groups/"));
}

/** Keeps the stored group current while it is visible. The returned weights exist only in this component's state. */
function useGroupDetails(groupId: string): WeightsByUserId {
  const services = useServices();
  const stores = useAccountStores();
  const isVisible = useIsPartnerScreenVisible();
  const [weights, setWeights] = useState<WeightsByUserId>({});
  useEffect(() => {
    if (!isVisible) return;
    return subscribeToGroupDetails(stores, services, groupId, (partnerId, weight) =>
      setWeights(previousWeights => ({ ...previousWeights, [partnerId]: weight })),
    );
  }, [stores, services, groupId, isVisible]);
  return weights;
}

/** Returns the group's members in joining order. `ownWeek` comes from the phone, so it includes queued check-ins. */
export function useMemberSummaries(group: Group, ownWeek: MemberWeek): MemberSummary[] {
  const stores = useAccountStores();
  const weights = useGroupDetails(group.id);
  const sharedDays = useAccountStore(createSharedDayStore, state => state.value[group.id]) ?? [];
  const timeMs = useClockValue(clock => Math.floor(clock.getTimeMs() / MS_PER_QUARTER_HOUR) * MS_PER_QUARTER_HOUR);

  return listMembers(group).map(membership => {
    const { userId, displayName, timeZone, nextCheckInDate } = membership;
    const isCurrentUser = userId === stores.userId;
    const memberDays = sharedDays.filter(day => day.userId === userId);
    const week = isCurrentUser ? ownWeek : summarizeMemberWeek(memberDays, getDateInTimeZone(timeMs, timeZone));
    const dueStatus = isCheckInDue(nextCheckInDate, week.localDate) ? "notCheckedIn" : "doneForWeek";
    return {
      membership,
      isCurrentUser,
      label: isCurrentUser ? t("partners.member.you") : displayName,
      week,
      status: week.isCheckedInToday ? "checkedIn" : dueStatus,
      weight: weights[userId] ?? null,
    };
  });
}
