import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useAccountStore } from "@/shared/account";
import { useServices } from "@/shared/services";
import type { Offer } from "@/shared/services/billing";

import { sortOffers } from "./offerPricing";
import { checkOpenPurchase, createOpenPurchaseStore } from "./openPurchase";
import { type PurchaseOutcome, purchasePlan, restorePurchases } from "./purchaseActions";
import { usePurchaseAction } from "./usePurchaseAction";

export interface Paywall {
  offersStatus: "pending" | "error" | "success";
  offers: Offer[];
  selectedOffer: Offer | undefined;
  /** The state of the open purchase, or else the result of the last action. */
  outcome: PurchaseOutcome | null;
  isBusy: boolean;
  isRestoring: boolean;
  selectPlan: (plan: Offer["plan"]) => void;
  reloadOffers: () => void;
  purchaseOffer: (offer: Offer) => void;
  restorePurchases: () => void;
  checkOpenPurchase: () => void;
}

export function usePaywall(): Paywall {
  const { billing, haptics } = useServices();
  // Prices and free week eligibility can change, so offers are not cached between visits.
  const offersQuery = useQuery({ queryKey: ["offers"], queryFn: () => billing.getOffers(), gcTime: 0 });
  const offers = sortOffers(offersQuery.data ?? []);
  const [selectedPlan, setSelectedPlan] = useState<Offer["plan"] | null>(null);
  const openPurchaseState = useAccountStore(createOpenPurchaseStore, state => state.value?.state);
  const action = usePurchaseAction();

  function getOutcome(): PurchaseOutcome | null {
    // A purchase is also unverified during its first verification, which is no failure.
    if (action.isPending && action.variables !== checkOpenPurchase) return null;
    if (openPurchaseState === "pending" || openPurchaseState === "unverified") return openPurchaseState;
    const isOutdated = action.data === "pending" || action.data === "unverified";
    return isOutdated ? null : (action.data ?? null);
  }

  return {
    offersStatus: offersQuery.status,
    offers,
    selectedOffer: offers.find(({ plan }) => plan === selectedPlan) ?? offers[0],
    outcome: getOutcome(),
    isBusy: action.isPending,
    isRestoring: action.isPending && action.variables === restorePurchases,
    selectPlan: plan => {
      haptics.playSelection();
      setSelectedPlan(plan);
    },
    reloadOffers: () => void offersQuery.refetch(),
    purchaseOffer: ({ plan }) => action.mutate((stores, services) => purchasePlan(stores, services, plan)),
    restorePurchases: () => action.mutate(restorePurchases),
    checkOpenPurchase: () => action.mutate(checkOpenPurchase),
  };
}
