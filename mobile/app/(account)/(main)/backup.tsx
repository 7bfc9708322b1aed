import type { ReactNode } from "react";

import { PERSISTED_STORES } from "@/app/persistedStores";
import { CreateBackupScreen } from "@/features/back-up-account";

export default function CreateBackupRoute(): ReactNode {
  return <CreateBackupScreen persistedStores={PERSISTED_STORES} />;
}
