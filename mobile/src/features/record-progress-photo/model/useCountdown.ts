import { useEffect, useEffectEvent, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { useBackgroundListener } from "@/shared/services/useBackgroundListener";

const TICK_INTERVAL_MS = 1000;

interface Countdown {
  /** Null while no countdown is running. */
  remainingSeconds: number | null;
  startCountdown: (seconds: number) => void;
  cancelCountdown: () => void;
}

/** Leaving the app cancels the countdown, so that no photo is taken on return. */
export function useCountdown(onComplete: () => void): Countdown {
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);
  const handleTick = useEffectEvent((seconds: number) => {
    setRemainingSeconds(seconds === 0 ? null : seconds);
    if (seconds === 0) onComplete();
  });

  useEffect(() => {
    if (remainingSeconds === null) return undefined;
    AccessibilityInfo.announceForAccessibility(String(remainingSeconds));
    const timeoutId = setTimeout(() => handleTick(remainingSeconds - 1), TICK_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [remainingSeconds]);

  function cancelCountdown(): void {
    setRemainingSeconds(null);
  }
  useBackgroundListener(cancelCountdown);

  return { remainingSeconds, startCountdown: setRemainingSeconds, cancelCountdown };
}
