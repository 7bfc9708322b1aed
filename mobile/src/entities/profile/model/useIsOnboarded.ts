import { useAccountStore } from "@/shared/account";

import { selectHistory } from "./datedHistory";
import { usePlans } from "./planStore";
import { createProfileStore, selectProfile } from "./profileStore";
import { createTargetsStore } from "./targetsStore";

/** Checks all three records, so that an interrupted or unreadable one leads to onboarding instead of an error. */
export function useIsOnboarded(): boolean {
  const profile = useAccountStore(createProfileStore, selectProfile);
  const plans = usePlans();
  const targetsHistory = useAccountStore(createTargetsStore, selectHistory);
  return profile !== null && plans.length > 0 && targetsHistory.length > 0;
}
