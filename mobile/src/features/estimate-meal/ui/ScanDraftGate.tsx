import { type ReactNode, useState } from "react";

import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useCurrentDate, useServices } from "@/shared/services";
import { Button, EmptyState, Screen, ScreenHeader } from "@/shared/ui";

import { createScanDraftStore, deleteScanDraft, type ScanDraft } from "../model/scanDraft";
import { describeScanDraft } from "../model/useScanDraftPrompt";

interface ScanDraftGateProps {
  /** Continues a stored draft without asking. */
  shouldResume: boolean;
  renderScan: (draft: ScanDraft | null) => ReactNode;
}

/** Asks whether to continue a stored draft, which a new scan would replace. */
export function ScanDraftGate({ shouldResume, renderScan }: ScanDraftGateProps): ReactNode {
  const services = useServices();
  const stores = useAccountStores();
  const currentDate = useCurrentDate();
  const [draft, setDraft] = useState(() => stores.getStore(createScanDraftStore).getState().value);
  const [isResumed, setIsResumed] = useState(shouldResume);
  if (draft === null || isResumed) return renderScan(draft);

  function discardDraft(): void {
    deleteScanDraft(stores, services);
    setDraft(null);
  }

  return (
    <Screen header={<ScreenHeader isModal title={t("meal.titles.photo")} />}>
      <EmptyState icon="restaurant-outline" {...describeScanDraft(draft, currentDate)}>
        <Button label={t("meal.draft.continue")} onPress={() => setIsResumed(true)} />
        <Button variant="link" label={t("meal.draft.startAgain")} onPress={discardDraft} />
      </EmptyState>
    </Screen>
  );
}
