import type { ReactNode } from "react";

import type { Group } from "@/entities/group";
import { t } from "@/shared/i18n";
import { Button } from "@/shared/ui";

import { useLeaveGroup } from "../model/useGroupActions";

export function LeaveGroupButton({ group, onLeft }: { group: Group; onLeft: () => void }): ReactNode {
  const { isPending, runAction } = useLeaveGroup(group, onLeft);
  return (
    <Button
      variant="destructive"
      icon="exit-outline"
      label={t(`partners.leave.${group.kind}`)}
      isLoading={isPending}
      onPress={runAction}
    />
  );
}
