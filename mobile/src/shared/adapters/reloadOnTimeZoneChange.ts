import { reloadAppAsync } from "expo";

import { type Services, subscribeToForeground } from "../services";

/**
 * Hermes caches the UTC offset of `Date` for the life of a runtime, and React Native never resets that cache. After
 * travel, entries would get the previous zone's date. `Intl` does report the new zone.
 */
export function reloadOnTimeZoneChange(services: Services): void {
  const initialTimeZone = services.clock.getTimeZone();
  subscribeToForeground(services, () => {
    if (services.clock.getTimeZone() !== initialTimeZone) void reloadAppAsync("The time zone changed");
  });
}
