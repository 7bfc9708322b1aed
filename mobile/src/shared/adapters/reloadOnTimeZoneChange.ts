import { reloadAppAsync } from "expo";

import { unsavedInputCounter } from "../lib/unsavedInput";
import { type Services, subscribeToForeground } from "../services";

/**
 * Hermes caches the UTC offset of `Date` for the life of a runtime, and React Native never resets that cache. After
 * travel, entries would get the previous zone's date. `Intl` does report the new zone. The reload waits until
 * no screen holds unsaved input.
 */
export function reloadOnTimeZoneChange(services: Services): void {
  const initialTimeZone = services.clock.getTimeZone();

  function reloadIfNeeded(): void {
    if (unsavedInputCounter.getState() > 0 || services.clock.getTimeZone() === initialTimeZone) return;
    void reloadAppAsync("The time zone changed");
  }

  subscribeToForeground(services, reloadIfNeeded);
  // The counter passes through 0 within one commit when a form replaces another.
  unsavedInputCounter.subscribe(() => setTimeout(reloadIfNeeded));
}
