import { useQuery } from "@tanstack/react-query";
import { useId, useState } from "react";

import { useAccountStore } from "@/shared/account";
import { useServices } from "@/shared/services";
import type { Offer } from "@/shared/services/billing";

import { sortOffers } from "./offerPricing";
import { checkOpenPurchase, createOpenPurchaseStore, isIncomplete } from "./openPurchase";
import { type PurchaseOutcome, purchasePlan, restorePurchases } from "./purchaseActions";
import { usePurchaseAction } from "./usePurchaseAction";

export interface Paywall {
  offersStatus: "pending" | "error" | "success";
  offers: Offer[];
  /** Undefined while a purchase is incomplete, so that the user cannot pay twice. */
  selectedOffer: Offer | undefined;
  incompletePurchaseState: "pending" | "unverified" | null;
  /** The result of the last action, unless it left the purchase incomplete. */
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
  // Each visit has its own query: prices and eligibility change, and an earlier request can still be unanswered.
  const visitId = useId();
  const offersQuery = useQuery({ queryKey: ["offers", visitId], queryFn: () => billing.getOffers(), gcTime: 0 });
  const offers = sortOffers(offersQuery.data ?? []);
  const [selectedPlan, setSelectedPlan] = useState<Offer["plan"] | null>(null);
  const openPurchaseState = useAccountStore(createOpenPurchaseStore, state => state.value?.state);
  const action = usePurchaseAction();

  // A purchase is also unverified during its first verification, which is no failure.
  const isFirstAttempt = action.isPending && action.variables !== checkOpenPurchase;
  const incompletePurchaseState = isIncomplete(openPurchaseState) && !isFirstAttempt ? openPurchaseState : null;

  return {
    offersStatus: offersQuery.status,
    offers,
    selectedOffer: incompletePurchaseState
      ? undefined
      : (offers.find(({ plan }) => plan === selectedPlan) ?? offers[0]),
    incompletePurchaseState,
    outcome: isIncomplete(action.data) ? null : (action.data ?? null),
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
