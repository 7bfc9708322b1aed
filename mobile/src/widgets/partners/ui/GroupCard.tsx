import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getGroupTitle, type Group, type MemberWeek } from "@/entities/group";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { Icon, RowGroup, spacing, Text, Touchable } from "@/shared/ui";

import { type MemberSummary, useMemberSummaries } from "../model/useMemberSummaries";
import { PartnerRow } from "./PartnerRow";

function describeGroup({ kind, memberIds }: Group, loadedMembers: MemberSummary[]): string {
  const memberCount = memberIds.length;
  if (memberCount === 1) return t("partners.group.waiting");
  if (loadedMembers.length < memberCount) return t("partners.group.memberCount", { memberCount });
  if (kind === "pair") {
    const isShared = loadedMembers.some(member => member.isCurrentUser && member.membership.weightViewerIds.length > 0);
    return isShared ? t("partners.group.weightShared") : t("partners.group.weightPrivate");
  }
  const checkedInCount = loadedMembers.filter(member => member.week.isCheckedInToday).length;
  return t("partners.group.checkedInCount", { checkedInCount, memberCount });
}

export function GroupCard({ group, ownWeek }: { group: Group; ownWeek: MemberWeek }): ReactNode {
  const members = useMemberSummaries(group, ownWeek);
  const title = getGroupTitle(group, useAccountStores().userId);
  const description = describeGroup(group, members);
  return (
    <RowGroup>
      <Touchable
        aria-label={`${title}, ${description}`}
        accessibilityHint={t("partners.group.openHint")}
        onPress={() => router.navigate(`/groups/${group.id}`)}
        style={styles.header}
      >
        <View style={styles.titles}>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" color="secondaryText">
            {description}
          </Text>
        </View>
        <Icon name="chevron-forward" color="accentText" />
      </Touchable>
      {members
        .filter(member => !member.isCurrentUser)
        .map(member => (
          <PartnerRow key={member.membership.userId} member={member} currentDate={ownWeek.localDate} />
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
});
