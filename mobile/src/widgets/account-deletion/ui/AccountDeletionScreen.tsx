import type { ReactNode } from "react";

import { DeletionSummaryScreen, useAccountDeletion } from "@/features/delete-account";
import { ReauthenticationScreen } from "@/features/sign-in";

export function AccountDeletionScreen(): ReactNode {
  const deletion = useAccountDeletion();
  if (deletion.reauthenticationMethod === null) return <DeletionSummaryScreen deletion={deletion} />;
  return (
    <ReauthenticationScreen
      method={deletion.reauthenticationMethod}
      onReauthenticated={deletion.resumeDeletion}
      onBack={deletion.cancelReauthentication}
    />
  );
}
