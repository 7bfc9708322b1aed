import type { ReactNode } from "react";

import { PERSISTED_STORES } from "@/app/persistedStores";
import { RestoreBackupScreen } from "@/features/back-up-account";

export default function RestoreBackupRoute(): ReactNode {
  return <RestoreBackupScreen persistedStores={PERSISTED_STORES} />;
}
