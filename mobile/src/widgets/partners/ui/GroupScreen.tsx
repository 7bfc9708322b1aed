import { router } from "expo-router";
import type { ReactNode } from "react";

import { getGroupTitle, type Group, useGroups } from "@/entities/group";
import { InvitationSection, LeaveGroupButton, MembersSection, WeightSharingSection } from "@/features/manage-groups";
import { useWeeklyScore } from "@/features/publish-shared-days";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { Button, EmptyState, Screen, ScreenHeader, SectionLabel } from "@/shared/ui";

import { useMemberSummaries } from "../model/useMemberSummaries";
import { ConnectionNotice } from "./ConnectionNotice";
import { Leaderboard } from "./Leaderboard";
import { ScoreInfoButton } from "./ScoreInfoButton";

function returnToPartners(): void {
  router.dismissTo("/partners");
}

function GroupDetail({ group }: { group: Group }): ReactNode {
  const score = useWeeklyScore();
  const members = useMemberSummaries(group, score);
  return (
    <Screen header={<ScreenHeader title={getGroupTitle(group, useAccountStores().userId)} />}>
      <ConnectionNotice />
      {members.length > 1 && (
        <>
          <SectionLabel
            icon="trophy-outline"
            label={t("partners.score.title")}
            trailing={<ScoreInfoButton score={score} />}
          />
          <Leaderboard members={members} currentDate={score.localDate} />
          <WeightSharingSection group={group} />
        </>
      )}
      <InvitationSection group={group} />
      <MembersSection group={group} />
      <LeaveGroupButton group={group} onLeft={returnToPartners} />
    </Screen>
  );
}

export function GroupScreen({ groupId }: { groupId: string }): ReactNode {
  const group = useGroups()?.find(({ id }) => id === groupId);
  if (group) return <GroupDetail key={group.id} group={group} />;
  return (
    <Screen header={<ScreenHeader title={t("common.tabs.partners")} />}>
      <EmptyState
        icon="people-outline"
        title={t("partners.group.unavailable.title")}
        message={t("partners.group.unavailable.message")}
      >
        <Button label={t("partners.group.unavailable.action")} onPress={returnToPartners} />
      </EmptyState>
    </Screen>
  );
}
