import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { Button, EmptyState, Notice, Screen } from "@/shared/ui";

import { useVault } from "../model/useVault";
import { AppSwitcherCover } from "./AppSwitcherCover";

interface LockedScreenProps {
  header: ReactNode;
  isTab?: boolean;
  /** A button for something that works without unlocking. */
  secondaryAction?: ReactNode;
}

export function LockedScreen({ header, isTab, secondaryAction }: LockedScreenProps): ReactNode {
  const { failure, isAuthenticating, unlockVault } = useVault();
  const hasDeviceLock = failure !== "noDeviceLock";
  return (
    <Screen header={header} isTab={isTab}>
      <EmptyState
        icon={hasDeviceLock ? "lock-closed-outline" : "keypad-outline"}
        title={t(hasDeviceLock ? "photos.vault.lockedTitle" : "photos.vault.noLockTitle")}
        message={t(hasDeviceLock ? "photos.vault.lockedMessage" : "photos.vault.noDeviceLock")}
      >
        {failure === "failed" && <Notice isError message={t("photos.vault.failed")} />}
        <Button
          label={t(hasDeviceLock ? "photos.vault.unlock" : "common.retry")}
          icon={hasDeviceLock ? "lock-open-outline" : undefined}
          isLoading={isAuthenticating}
          onPress={unlockVault}
        />
        {secondaryAction}
      </EmptyState>
    </Screen>
  );
}

/** Mounts `children` only while the vault is unlocked. State that must persist across a lock belongs in the parent. */
export function VaultGate({ children, ...lockedScreenProps }: LockedScreenProps & { children: ReactNode }): ReactNode {
  const { isUnlocked } = useVault();
  // The cover stays mounted on locking, because the system can take its snapshot before the locked screen is drawn.
  return <AppSwitcherCover>{isUnlocked ? children : <LockedScreen {...lockedScreenProps} />}</AppSwitcherCover>;
}
