import { type ReactNode, useState } from "react";

import { DoubleTapGuard } from "@/shared/ui";

import { usePaywallRequest } from "../model/usePaywallRequest";
import { useSubscriptionPhase } from "../model/useSubscriptionPhase";
import { ExistingPlanScreen } from "./ExistingPlanScreen";
import { OffersScreen } from "./OffersScreen";

export function PaywallScreen(): ReactNode {
  const lockReason = usePaywallRequest();
  const phase = useSubscriptionPhase();
  const [areOffersRequested, setAreOffersRequested] = useState(false);
  if (!areOffersRequested && (phase === "awaitingRenewal" || phase === "onHold" || phase === "paused")) {
    return <ExistingPlanScreen phase={phase} onShowOffers={() => setAreOffersRequested(true)} />;
  }
  return (
    <>
      <OffersScreen lockReason={lockReason} />
      {areOffersRequested && <DoubleTapGuard />}
    </>
  );
}
