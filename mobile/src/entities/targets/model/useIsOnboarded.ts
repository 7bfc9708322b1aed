import { createProfileStore, selectHistory, selectProfile, usePlans } from "@/entities/profile";
import { useAccountStore } from "@/shared/account";

import { createTargetsStore } from "./targetsStore";

/** Checks all three records, so that an interrupted or unreadable one leads to onboarding instead of an error. */
export function useIsOnboarded(): boolean {
  const profile = useAccountStore(createProfileStore, selectProfile);
  const plans = usePlans();
  const targetsHistory = useAccountStore(createTargetsStore, selectHistory);
  return profile !== null && plans.length > 0 && targetsHistory.length > 0;
}
