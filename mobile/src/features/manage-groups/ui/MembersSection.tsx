import { type ReactNode, useState } from "react";

import { type Group, listPartners } from "@/entities/group";
import { t } from "@/shared/i18n";
import type { Membership } from "@/shared/services/partnerDatabase";
import { IconButton, ListRow, RowGroup, SectionLabel } from "@/shared/ui";

import { useRemoveMember } from "../model/useGroupActions";
import { useOwnMembership } from "../model/useOwnMembership";
import { RenameSheet } from "./RenameSheet";

function RemoveMemberButton({ groupId, member }: { groupId: string; member: Membership }): ReactNode {
  const { isPending, runAction } = useRemoveMember(groupId, member);
  const label = t("partners.members.removeNamed", { name: member.displayName });
  return (
    <IconButton
      icon="remove-circle-outline"
      color="secondaryText"
      label={label}
      isDisabled={isPending}
      onPress={runAction}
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
          <ListRow
            key={partner.userId}
            icon="person-outline"
            title={partner.displayName}
            detail={partner.role === "owner" ? t("partners.member.owner") : undefined}
            trailing={isOwner && <RemoveMemberButton groupId={group.id} member={partner} />}
          />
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
