import {
  createMembershipEditStore,
  getEditedMembership,
  type Group,
  type MembershipEdit,
  selectMembershipEdits,
} from "@/entities/group";
import { useAccountStore, useAccountStores } from "@/shared/account";
import type { Membership } from "@/shared/services/partnerDatabase";
import { useRunSave } from "@/shared/ui";

interface OwnMembership {
  /** Includes the pending edits. Undefined until the membership has loaded. */
  membership: Membership | undefined;
  /** Of all groups. */
  pendingEdits: readonly MembershipEdit[];
  saveEdit: (edit: MembershipEdit) => boolean;
}

export function useOwnMembership(group: Group): OwnMembership {
  const { userId } = useAccountStores();
  const runSave = useRunSave();
  const pendingEdits = useAccountStore(createMembershipEditStore, selectMembershipEdits);
  const saveItems = useAccountStore(createMembershipEditStore, state => state.saveItems);
  return {
    membership: getEditedMembership(group, userId, pendingEdits),
    pendingEdits,
    saveEdit: edit => runSave(() => saveItems([edit])),
  };
}
