import { router } from "expo-router";
import type { ReactNode } from "react";

import { GOAL_STORE_NAMES } from "@/entities/targets";
import { t } from "@/shared/i18n";
import { parseFaultKey, type StorageFault } from "@/shared/storage";
import { Button, EmptyState, Screen } from "@/shared/ui";

import { describeFaults } from "../model/describeFaults";
import { useStorageFaults } from "../model/useStorageFaults";

function filterGoalFaults(faults: StorageFault[], status: StorageFault["status"]): StorageFault[] {
  return faults.filter(fault => fault.status === status && GOAL_STORE_NAMES.includes(parseFaultKey(fault).storeName));
}

/** Withholds onboarding while the goal is from a newer version, because new answers would replace it after the update. */
export function UpdateGate({ children }: { children: ReactNode }): ReactNode {
  const goalFaults = filterGoalFaults(useStorageFaults().faults, "newer");
  if (goalFaults.length === 0) return children;
  return (
    <Screen>
      <EmptyState
        icon="arrow-up-circle-outline"
        title={t("storage.fault.newer.title")}
        message={t("storage.fault.newer.gateMessage")}
      />
    </Screen>
  );
}

/** Explains why an onboarded user is led to onboarding again. */
export function UnreadableGoalGate({ children }: { children: ReactNode }): ReactNode {
  const { faults, dismissFaults } = useStorageFaults();
  const goalFaults = filterGoalFaults(faults, "unreadable").filter(fault => !fault.isDismissed);
  if (goalFaults.length === 0) return children;
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t("storage.fault.unreadable.title")}
        message={t("storage.fault.unreadable.gateMessage", { names: describeFaults(goalFaults) })}
      >
        <Button label={t("storage.fault.setUpAgain")} onPress={() => dismissFaults(goalFaults)} />
        <Button
          variant="secondary"
          label={t("backup.restore.title")}
          onPress={() => router.navigate("/restore-backup")}
        />
      </EmptyState>
    </Screen>
  );
}
