import { useEffect, useEffectEvent } from "react";

import { useServices } from "./servicesContext";

/** Calls `listener` each time the app goes to the background. */
export function useBackgroundListener(listener: () => void): void {
  const { appLifecycle } = useServices();
  const handleBackground = useEffectEvent(listener);
  useEffect(
    () =>
      appLifecycle.subscribe(state => {
        if (state === "background") handleBackground();
      }),
    [appLifecycle],
  );
}
