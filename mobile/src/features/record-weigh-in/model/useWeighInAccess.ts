import { router } from "expo-router";

import {
  getWeighInPadLockReason,
  type LockReason,
  useCheckInHistory,
  useRunWhenUnlocked,
} from "@/entities/subscription";
import { useCurrentDate } from "@/shared/services";

/** `openPad` opens the paywall first while `lockReason` is set. */
export function useWeighInAccess(): { lockReason: LockReason | null; openPad: () => void } {
  const lockReason = getWeighInPadLockReason(useCheckInHistory(), useCurrentDate());
  const runWhenUnlocked = useRunWhenUnlocked();
  return { lockReason, openPad: () => runWhenUnlocked(lockReason, () => router.navigate("/weigh-in")) };
}
