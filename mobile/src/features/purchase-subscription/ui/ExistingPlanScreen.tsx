import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { Button, EmptyState, Screen, ScreenHeader } from "@/shared/ui";

const PHASE_ICONS = { awaitingRenewal: "time-outline", onHold: "card-outline", paused: "pause-outline" } as const;

interface ExistingPlanScreenProps {
  phase: keyof typeof PHASE_ICONS;
  onShowOffers: () => void;
}

/** Explains the lock to a user whose subscription the store still holds, so that they do not buy a second one. */
export function ExistingPlanScreen({ phase, onShowOffers }: ExistingPlanScreenProps): ReactNode {
  const { billing, externalLinks } = useServices();
  return (
    <Screen
      header={<ScreenHeader isModal title={t("paywall.existingPlan.title")} />}
      footer={
        <>
          <Button
            variant={phase === "awaitingRenewal" ? "secondary" : "primary"}
            label={t("account.manageSubscription")}
            onPress={() => externalLinks.openUrl(billing.managementUrl)}
          />
          <Button variant="link" label={t("paywall.status.seePlans")} onPress={onShowOffers} />
        </>
      }
    >
      <EmptyState
        icon={PHASE_ICONS[phase]}
        title={t(`paywall.existingPlan.${phase}.title`)}
        message={t(`paywall.existingPlan.${phase}.message`)}
      />
    </Screen>
  );
}
