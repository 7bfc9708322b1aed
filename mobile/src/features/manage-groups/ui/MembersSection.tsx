import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { type Group, listPartners } from "@/entities/group";
import { t } from "@/shared/i18n";
import type { Membership } from "@/shared/services/partnerDatabase";
import { IconButton, ListRow, RowGroup, SectionLabel } from "@/shared/ui";

import { useRemoveMember, useReportName } from "../model/useGroupActions";
import { useOwnMembership } from "../model/useOwnMembership";
import { RenameSheet } from "./RenameSheet";

interface MemberRowProps {
  groupId: string;
  member: Membership;
  canRemove: boolean;
}

function MemberRow({ groupId, member, canRemove }: MemberRowProps): ReactNode {
  const report = useReportName(groupId, member);
  const removal = useRemoveMember(groupId, member);
  const name = member.displayName;
  const roleLabel = member.role === "owner" ? t("partners.member.owner") : undefined;
  return (
    <ListRow
      icon="person-outline"
      title={name}
      detail={report.isSuccess ? t("partners.members.reported") : roleLabel}
      trailing={
        <View style={styles.actions}>
          <IconButton
            icon={report.isSuccess ? "flag" : "flag-outline"}
            color="secondaryText"
            label={t("partners.members.reportNamed", { name })}
            isDisabled={report.isPending || report.isSuccess}
            onPress={report.runAction}
          />
          {canRemove && (
            <IconButton
              icon="remove-circle-outline"
              color="secondaryText"
              label={t("partners.members.removeNamed", { name })}
              isDisabled={removal.isPending}
              onPress={removal.runAction}
            />
          )}
        </View>
      }
    />
  );
}

export function MembersSection({ group }: { group: Group }): ReactNode {
  const { membership, saveEdit } = useOwnMembership(group);
  const [isRenaming, setIsRenaming] = useState(false);
  if (membership === undefined) return null;
  const isOwner = membership.role === "owner";

  return (
    <>
      <SectionLabel label={t("partners.members.title")} icon="people-outline" />
      <RowGroup>
        <ListRow
          icon="person"
          title={membership.displayName}
          detail={isOwner ? t("partners.member.youAsOwner") : t("partners.member.you")}
          trailing={
            <IconButton
              icon="create-outline"
              color="accentText"
              label={t("partners.members.rename")}
              onPress={() => setIsRenaming(true)}
            />
          }
        />
        {listPartners(group, membership.userId).map(partner => (
          <MemberRow key={partner.userId} groupId={group.id} member={partner} canRemove={isOwner} />
        ))}
      </RowGroup>
      {isRenaming && (
        <RenameSheet
          displayName={membership.displayName}
          onSave={displayName =>
            saveEdit({ kind: "displayName", groupId: group.id, joinedAt: membership.joinedAt, displayName })
          }
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: "row" } });
