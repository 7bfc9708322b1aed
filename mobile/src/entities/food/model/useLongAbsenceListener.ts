import { useEffect, useEffectEvent } from "react";

import { useServices } from "@/shared/services";

const MIN_ABSENCE_MS = 3 * 60 * 60 * 1000;

/** Calls `listener` when the app resumes after so long that the user has left their previous task. */
export function useLongAbsenceListener(listener: () => void): void {
  const { appLifecycle, clock } = useServices();
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    let inactiveSinceMs: number | null = null;
    return appLifecycle.subscribe(state => {
      inactiveSinceMs ??= clock.getTimeMs();
      if (state !== "active") return;
      if (clock.getTimeMs() - inactiveSinceMs >= MIN_ABSENCE_MS) notifyListener();
      inactiveSinceMs = null;
    });
  }, [appLifecycle, clock]);
}
