import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useGroups } from "@/entities/group";
import { useServices } from "@/shared/services";
import { useUnsavedChangesGuard } from "@/shared/ui";

const GROUP_LISTENER_TIMEOUT_MS = 5000;

/** Replaces the form with the created or joined group once the listener has it, or closes the form after a timeout. */
export function useNavigateToGroup(groupId: string | undefined, hasUnsavedChanges: boolean): void {
  const { haptics } = useServices();
  const leaveForm = useUnsavedChangesGuard(hasUnsavedChanges);
  const isGroupKnown = useGroups()?.some(group => group.id === groupId) ?? false;

  const finishRequest = useEffectEvent(() => {
    haptics.playSuccess();
    leaveForm();
    if (isGroupKnown) router.push(`/groups/${groupId}`);
  });
  useEffect(() => {
    if (groupId === undefined) return;
    const timeoutId = setTimeout(() => finishRequest(), isGroupKnown ? 0 : GROUP_LISTENER_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [groupId, isGroupKnown]);
}
