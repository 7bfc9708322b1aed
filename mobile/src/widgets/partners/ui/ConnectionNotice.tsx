import type { ReactNode } from "react";

import { createListenerStatusStore, reopenListeners } from "@/entities/group";
import { useHasRefusedPartnerWrite, usePendingPartnerWriteCount } from "@/features/publish-shared-days";
import { useAccountStore, useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useIsOnline } from "@/shared/services";
import { Notice } from "@/shared/ui";

/** Shows the cause of stale group data or of unsent writes. */
export function ConnectionNotice(): ReactNode {
  const stores = useAccountStores();
  const isOnline = useIsOnline();
  const hasListenerFailed = useAccountStore(createListenerStatusStore, state => state.hasFailed);
  const isStale = useAccountStore(createListenerStatusStore, state => state.isStale);
  const hasPendingWrite = usePendingPartnerWriteCount() > 0;
  const hasRefusedWrite = useHasRefusedPartnerWrite();

  if (!isOnline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        message={hasPendingWrite ? t("partners.offlineWithChanges") : t("partners.offline")}
      />
    );
  }
  if (hasListenerFailed) {
    return (
      <Notice
        isError
        message={t("partners.loadFailed")}
        action={{ label: t("common.retry"), onPress: () => reopenListeners(stores) }}
      />
    );
  }
  if (isStale) return <Notice icon="cloud-offline-outline" message={t("partners.unreachable")} />;
  return hasRefusedWrite && <Notice icon="sync-outline" message={t("partners.queue.refusedNotice")} />;
}
