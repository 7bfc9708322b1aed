import { router } from "expo-router";

import { t } from "@/shared/i18n";
import type { Prompt } from "@/shared/ui";

import { describeFaults } from "./describeFaults";
import { useStorageFaults } from "./useStorageFaults";

const STATUSES_BY_PRIORITY = ["newer", "unreadable", "restored"] as const;

export function useStorageFaultPrompt(): Prompt | null {
  const { faults, dismissFaults } = useStorageFaults();
  const openFaults = faults.filter(fault => !fault.isDismissed);
  const status = STATUSES_BY_PRIORITY.find(candidate => openFaults.some(fault => fault.status === candidate));
  if (status === undefined) return null;

  const shownFaults = openFaults.filter(fault => fault.status === status);
  const restoreAction = { label: t("backup.restore.title"), onPress: () => router.navigate("/restore-backup") };
  return {
    title: t(`storage.fault.${status}.title`),
    message: t(`storage.fault.${status}.message`, { names: describeFaults(shownFaults) }),
    action: status === "unreadable" ? restoreAction : undefined,
    dismissAction: { label: t("storage.fault.dismiss"), onPress: () => dismissFaults(shownFaults) },
  };
}
