import type { ReactNode } from "react";

import { getEditedMembership, getGroupTitle, type Group, listPartners, useGroups } from "@/entities/group";
import { formatDateTime, t } from "@/shared/i18n";
import type { Membership } from "@/shared/services/partnerDatabase";
import { RowGroup, SectionLabel, SwitchRow } from "@/shared/ui";

import { useOwnMembership } from "../model/useOwnMembership";

/** Display names are not unique, so a repeated name gets the joining time, which only the server writes. */
function getSwitchTitle({ displayName: name, joinedAt }: Membership, partners: Membership[]): string {
  const sameNameCount = partners.filter(({ displayName }) => displayName.toLowerCase() === name.toLowerCase()).length;
  return sameNameCount > 1
    ? t("partners.sharing.toggleWithJoinTime", { name, time: formatDateTime(joinedAt, "shortDayMonth") })
    : t("partners.sharing.toggle", { name });
}

export function WeightSharingSection({ group }: { group: Group }): ReactNode {
  const groups = useGroups();
  const { membership, pendingEdits, saveEdit } = useOwnMembership(group);
  if (membership === undefined) return null;
  const { userId, joinedAt, weightViewerIds } = membership;
  const partners = listPartners(group, userId);

  function describeAccess(viewerId: string, isOn: boolean): string {
    const isPending = pendingEdits.some(
      edit => edit.kind === "weightAccess" && edit.groupId === group.id && edit.viewerId === viewerId,
    );
    if (isPending) return isOn ? t("partners.sharing.pendingOn") : t("partners.sharing.pendingOff");
    if (isOn) return t("partners.sharing.on");
    // Access is granted for each group, and two people can have several groups in common.
    const sharingGroup = groups?.find(otherGroup =>
      getEditedMembership(otherGroup, userId, pendingEdits)?.weightViewerIds.includes(viewerId),
    );
    return sharingGroup
      ? t("partners.sharing.otherGroup", { groupTitle: getGroupTitle(sharingGroup, userId) })
      : t("partners.sharing.off");
  }

  return (
    <>
      <SectionLabel label={t("partners.sharing.title")} icon="scale-outline" />
      <RowGroup>
        {partners.map(partner => {
          const { userId: viewerId, joinedAt: viewerJoinedAt } = partner;
          const isOn = weightViewerIds.includes(viewerId);
          return (
            <SwitchRow
              key={viewerId}
              icon={isOn ? "eye-outline" : "lock-closed-outline"}
              title={getSwitchTitle(partner, partners)}
              detail={describeAccess(viewerId, isOn)}
              isOn={isOn}
              onChange={hasAccess =>
                saveEdit({ kind: "weightAccess", groupId: group.id, joinedAt, viewerId, viewerJoinedAt, hasAccess })
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
