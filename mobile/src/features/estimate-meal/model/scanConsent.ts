import * as z from "zod";

import type { AccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import type { Services } from "@/shared/services";
import { createValueStore, type RecordStorage, trySetValue, type ValueStore } from "@/shared/storage";

export function createScanConsentStore(storage: RecordStorage): ValueStore<boolean> {
  return createValueStore(storage, { key: "scanConsent", schema: z.boolean(), defaultValue: false });
}

/** Resolves to whether meals may be sent for estimation. It asks until the account has agreed once. */
export async function requestScanConsent(
  stores: AccountStores,
  { crashReporter, dialogs }: Services,
): Promise<boolean> {
  const consentStore = stores.getStore(createScanConsentStore);
  if (consentStore.getState().value) return true;
  const hasConsent = await dialogs.requestConfirmation({
    title: t("legal.scanConsent.title"),
    message: t("legal.scanConsent.message"),
    confirmLabel: t("legal.scanConsent.confirm"),
    cancelLabel: t("legal.scanConsent.cancel"),
  });
  if (hasConsent) trySetValue(consentStore, true, crashReporter);
  return hasConsent;
}
