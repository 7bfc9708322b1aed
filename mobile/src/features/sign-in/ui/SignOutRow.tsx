import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { useCurrentUser, useServices } from "@/shared/services";
import { ListRow } from "@/shared/ui";

interface SignOutRowProps {
  hasPendingPartnerWrites: boolean;
  hasPendingSyncChanges: boolean;
}

export function SignOutRow({ hasPendingPartnerWrites, hasPendingSyncChanges }: SignOutRowProps): ReactNode {
  const { auth, dialogs } = useServices();
  const email = useCurrentUser()?.email ?? undefined;

  async function confirmSignOut(): Promise<void> {
    const paragraphs = [
      hasPendingSyncChanges && t("account.signOut.pendingSyncMessage"),
      t(hasPendingPartnerWrites ? "account.signOut.pendingMessage" : "account.signOut.message"),
    ];
    const isConfirmed = await dialogs.requestConfirmation({
      title: t("account.signOut.title"),
      message: paragraphs.filter(Boolean).join("\n\n"),
      confirmLabel: t("account.signOut.label"),
    });
    if (isConfirmed) await auth.signOut();
  }

  return <ListRow icon="log-out-outline" title={t("account.signOut.label")} detail={email} onPress={confirmSignOut} />;
}
