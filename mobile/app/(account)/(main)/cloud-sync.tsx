import type { ReactNode } from "react";

import { usePendingPartnerWriteCount } from "@/features/publish-shared-days";
import { CloudSyncScreen } from "@/features/sync-cloud";

export default function CloudSyncRoute(): ReactNode {
  return <CloudSyncScreen partnerPendingCount={usePendingPartnerWriteCount()} />;
}
