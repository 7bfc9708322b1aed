import {
  leaveGroupContract,
  removeGroupMemberContract,
  renewJoinCodeContract,
  reportMemberNameContract,
} from "@steadyplate/contracts/groups";

import { getGroupTitle, type Group, listGroups, reopenListeners, saveGroups } from "@/entities/group";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useExclusiveMutation } from "@/shared/lib/useExclusiveMutation";
import { useServices } from "@/shared/services";
import type { Membership } from "@/shared/services/partnerDatabase";
import type { Confirmation } from "@/shared/services/systemUi";
import { showToast } from "@/shared/ui";

import { describeGroupError } from "./describeGroupError";

interface GroupAction {
  isPending: boolean;
  isSuccess: boolean;
  runAction: () => Promise<void>;
}

function useGroupAction(confirmation: Confirmation | null, sendRequest: () => Promise<unknown>): GroupAction {
  const { dialogs } = useServices();
  const { mutate, isPending, isSuccess } = useExclusiveMutation({
    mutationFn: sendRequest,
    onError: error => showToast({ message: describeGroupError(error), isError: true }),
  });
  async function runAction(): Promise<void> {
    if (confirmation === null || (await dialogs.requestConfirmation(confirmation))) mutate();
  }
  return { isPending, isSuccess, runAction };
}

/** Requests confirmation first when renewing would revoke `validCode`. */
export function useRenewCode(groupId: string, validCode: string | null): GroupAction {
  const { cloudFunctions } = useServices();
  const confirmation =
    validCode === null
      ? null
      : {
          title: t("partners.invitation.renewTitle"),
          message: t("partners.invitation.renewMessage", { code: validCode }),
          confirmLabel: t("partners.invitation.renew"),
        };
  return useGroupAction(confirmation, () => cloudFunctions.callFunction(renewJoinCodeContract, { groupId }));
}

export function useRemoveMember(groupId: string, { userId, displayName: name }: Membership): GroupAction {
  const { cloudFunctions } = useServices();
  const confirmation = {
    title: t("partners.members.removeTitle", { name }),
    message: t("partners.members.removeMessage"),
    confirmLabel: t("partners.members.remove"),
    isDestructive: true,
  };
  return useGroupAction(confirmation, async () => {
    await cloudFunctions.callFunction(removeGroupMemberContract, { groupId, memberId: userId });
    showToast({ message: t("partners.members.removed", { name }) });
  });
}

export function useReportName(groupId: string, { userId, displayName: name }: Membership): GroupAction {
  const { cloudFunctions } = useServices();
  const confirmation = {
    title: t("partners.members.reportTitle", { name }),
    message: t("partners.members.reportMessage"),
    confirmLabel: t("partners.members.report"),
  };
  return useGroupAction(confirmation, () =>
    cloudFunctions.callFunction(reportMemberNameContract, { groupId, memberId: userId }),
  );
}

export function useLeaveGroup(group: Group, onLeft: () => void): GroupAction {
  const { cloudFunctions } = useServices();
  const stores = useAccountStores();
  const groupTitle = getGroupTitle(group, stores.userId);
  const confirmation = {
    title: t("partners.leave.title", { groupTitle }),
    message: t("partners.leave.message"),
    confirmLabel: t("partners.leave.confirm"),
    isDestructive: true,
  };
  return useGroupAction(confirmation, async () => {
    await cloudFunctions.callFunction(leaveGroupContract, { groupId: group.id });
    onLeft();
    saveGroups(
      stores,
      listGroups(stores).filter(({ id }) => id !== group.id),
    );
    // A listener that misses this removal would see no change after a rejoin, and never restore the group.
    reopenListeners(stores);
    showToast({ message: t("partners.leave.done", { groupTitle }) });
  });
}
